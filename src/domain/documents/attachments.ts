import type { Attachment } from "../records/attachment";
import { MAX_LINE_LENGTH } from "../records/fields";
import { findTrip, type Library, type TripRecord, VAULT_ID, type Vault } from "../records/library";
import { Refusal } from "../refusal";
import { thumbnailPath } from "./paths";

export type AttachmentRef = Pick<Attachment, "id" | "tripId">;

export const findAttachment = (library: Library, { id, tripId }: AttachmentRef): Attachment | undefined =>
  (tripId === VAULT_ID ? library.vault : findTrip(library, tripId))?.attachments.find(
    (other) => other.id === id,
  );

export function requireAttachment(library: Library, ref: AttachmentRef): Attachment {
  const attachment = findAttachment(library, ref);
  if (!attachment) throw new Refusal("This document no longer exists");
  return attachment;
}

export function nameProblem(typed: string): string | undefined {
  const { length } = typed.trim();
  if (length === 0) return "Enter a name";
  return length > MAX_LINE_LENGTH ? `A name can have at most ${MAX_LINE_LENGTH} characters` : undefined;
}

/** Whether a document is the trip's cover, an event's ticket or an expense's receipt. */
export const isInUse = ({ trip, events, expenses }: TripRecord, attachmentId: string): boolean =>
  trip.coverAttachmentId === attachmentId ||
  events.some(({ ticketIds }) => ticketIds.includes(attachmentId)) ||
  expenses.some(({ receiptId }) => receiptId === attachmentId);

/** Takes an attachment, and every mention of it, out of a draft. The commit then deletes its files. */
export function removeAttachment(holder: TripRecord | Vault, attachmentId: string): void {
  const drop = (ids: string[]) => {
    while (ids.includes(attachmentId)) ids.splice(ids.indexOf(attachmentId), 1);
  };
  holder.attachments = holder.attachments.filter(({ id }) => id !== attachmentId);
  if ("documents" in holder) {
    for (const { scanIds } of holder.documents) drop(scanIds);
    return;
  }
  for (const { ticketIds } of holder.events) drop(ticketIds);
  for (const expense of holder.expenses) if (expense.receiptId === attachmentId) delete expense.receiptId;
  if (holder.trip.coverAttachmentId === attachmentId) delete holder.trip.coverAttachmentId;
}

/** The path of a small picture for lists and covers. A file that could not be rendered has nothing there. */
export const thumbnailOf = ({ kind, localPath, prepared }: Attachment): string | undefined =>
  prepared && localPath && (kind === "pdf" || kind === "image") ? thumbnailPath(localPath) : undefined;
