import {
  type AttachmentRef,
  nameProblem,
  removeAttachment,
  requireAttachment,
} from "../../domain/documents/attachments";
import { requireHolder, requireTrip } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { isoInstant } from "../../domain/time/dates";
import type { Needs } from "../app-context";

export async function renameDocument(
  { store }: Needs<"store">,
  ref: AttachmentRef,
  typed: string,
): Promise<void> {
  const problem = nameProblem(typed);
  if (problem) throw new Refusal(problem);
  await store.commit((library) => {
    requireAttachment(library, ref).fileName = typed.trim();
  });
}

/** Makes a document the ticket of exactly these events. */
export const linkDocument = (
  { store, clock }: Needs<"store" | "clock">,
  ref: AttachmentRef,
  eventIds: string[],
) =>
  store.commit((library) => {
    const { id } = requireAttachment(library, ref);
    for (const event of requireTrip(library, ref.tripId).events) {
      const isWanted = eventIds.includes(event.id);
      if (isWanted === event.ticketIds.includes(id)) continue;
      event.ticketIds = isWanted ? [...event.ticketIds, id] : event.ticketIds.filter((other) => other !== id);
      event.updatedAt = isoInstant(clock.now());
    }
  });

export const deleteDocument = ({ store }: Needs<"store">, { id, tripId }: AttachmentRef) =>
  store.commit((library) => removeAttachment(requireHolder(library, tripId), id));
