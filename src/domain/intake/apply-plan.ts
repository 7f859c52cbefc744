import { union } from "es-toolkit/array/union";
import { addDefaultAlert } from "../alerts/event-alerts";
import { changedFields } from "../changes";
import { editEvent, removeEvent } from "../events/edit-event";
import type { Attachment } from "../records/attachment";
import { freshRecord } from "../records/fresh-record";
import {
  emptyTripRecord,
  type Library,
  requireEvent,
  requireTrip,
  type TripRecord,
} from "../records/library";
import { hasTime, type Instant, isoInstant } from "../time/dates";
import type { BookedEvent } from "./booked-event";
import { type TripPlan, takesEffect } from "./plan";
import { type Step, storedIdIn } from "./plan-steps";
import type { ReviewFile } from "./review";

function recordFor(library: Library, { tripId, stored, details }: TripPlan, now: Instant): TripRecord {
  if (!stored)
    library.trips.unshift(
      emptyTripRecord({ ...freshRecord(now), ...details, id: tripId, isFavorite: false }),
    );
  const record = requireTrip(library, tripId);
  Object.assign(record.trip, details, { updatedAt: isoInstant(now) });
  return record;
}

function editedFieldsOf({ before, item }: Step): string[] | undefined {
  const fields = union(before?.editedFields ?? [], Object.keys(item.edits ?? {}));
  return fields.length > 0 ? fields : undefined;
}

/** Carries a plan out in a draft library. `staged` holds its new files. Gives what to tell of moved alerts. */
export function applyPlan(
  library: Library,
  plan: TripPlan,
  staged: ReadonlyMap<ReviewFile, Attachment>,
  now: Instant,
): string[] {
  const record = recordFor(library, plan, now);
  const { defaultOffsetMinutes } = library.settings;
  record.attachments.push(...plan.newFiles.flatMap((file) => staged.get(file) ?? []));

  return plan.steps.filter(takesEffect).flatMap((step) => {
    const { before, after, voidTicketIds } = step;
    const newIds = step.newTickets.flatMap((file) => storedIdIn(record, file) ?? staged.get(file)?.id ?? []);
    const editedFields = editedFieldsOf(step);
    if (!before) {
      const event = { ...after, ...freshRecord(now), tripId: plan.tripId, ticketIds: newIds, editedFields };
      record.events.push(event);
      addDefaultAlert(record, event, defaultOffsetMinutes, now);
      return [];
    }
    if (step.action === "remove") {
      removeEvent(record, before.id);
      return [];
    }
    const event = requireEvent(record, before.id);
    const keptIds = before.ticketIds.filter((id) => !voidTicketIds.includes(id));
    const changes = changedFields<BookedEvent>(before, after);
    // Among tickets of one rank the first is shown, which must be the latest.
    const ticketIds = [...newIds, ...keptIds];
    const notice = editEvent(
      record,
      event,
      { ...changes, boardingAt: after.boardingAt, ticketIds, editedFields },
      now,
    );
    const hasAlert = record.alerts.some(({ eventId }) => eventId === event.id);
    if (!hasTime(before.startAt) && !hasAlert) addDefaultAlert(record, event, defaultOffsetMinutes, now);
    return notice ?? [];
  });
}
