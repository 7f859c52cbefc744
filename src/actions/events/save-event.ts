import { addDefaultAlert } from "../../domain/alerts/event-alerts";
import { editEvent } from "../../domain/events/edit-event";
import type { EventDetails } from "../../domain/events/event-form";
import type { TripEvent } from "../../domain/records/event";
import { freshRecord } from "../../domain/records/fresh-record";
import { requireEvent, requireTrip, type TripRecord } from "../../domain/records/library";
import type { Needs } from "../app-context";

type Saver = Needs<"store" | "clock">;

/** A document may have been deleted in another tab while the editor was open. */
const stillThere = ({ attachments }: TripRecord, ticketIds: string[]) =>
  ticketIds.filter((ticketId) => attachments.some(({ id }) => id === ticketId));

/** Resolves to the new event's id. */
export async function createEvent(
  { store, clock }: Saver,
  tripId: string,
  details: EventDetails,
  { withAlert = false } = {},
): Promise<string> {
  const now = clock.now();
  const fresh = freshRecord(now);
  await store.commit((library) => {
    const record = requireTrip(library, tripId);
    const event = { ...details, ...fresh, tripId, ticketIds: stillThere(record, details.ticketIds) };
    record.events.push(event);
    if (withAlert) addDefaultAlert(record, event, library.settings.defaultOffsetMinutes, now);
  });
  return fresh.id;
}

/** Saves the traveler's own edits. Resolves to what they must be told of the event's alerts, if anything. */
export async function updateEvent(
  { store, clock }: Saver,
  { id, tripId }: Pick<TripEvent, "id" | "tripId">,
  changes: Partial<EventDetails>,
): Promise<string | undefined> {
  let notice: string | undefined;
  await store.commit((library) => {
    const record = requireTrip(library, tripId);
    const event = requireEvent(record, id);
    const editedFields = [...new Set([...(event.editedFields ?? []), ...Object.keys(changes)])];
    const ticketIds = stillThere(record, changes.ticketIds ?? event.ticketIds);
    notice = editEvent(record, event, { ...changes, ticketIds, editedFields }, clock.now());
  });
  return notice;
}
