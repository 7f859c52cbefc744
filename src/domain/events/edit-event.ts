import { recomputeAlerts } from "../alerts/recompute";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { type Instant, isoInstant } from "../time/dates";

/** Changes an event in a draft record, with all that follows from it. Gives what to tell of its alerts. */
export function editEvent(
  record: TripRecord,
  event: TripEvent,
  changes: Partial<TripEvent>,
  now: Instant,
): string | undefined {
  // Both were true of the old values only.
  if ("costAmount" in changes || "costCurrency" in changes) delete event.settled;
  if (changes.startAt && !changes.startAt.startsWith(event.startAt)) delete event.boardingAt;
  Object.assign(event, changes, { updatedAt: isoInstant(now) });
  return recomputeAlerts(record, event, now).notice;
}

/** Takes an event, with its alerts, out of a draft record. Its tickets stay among the trip's documents. */
export function removeEvent(record: TripRecord, eventId: string): void {
  record.events = record.events.filter(({ id }) => id !== eventId);
  record.alerts = record.alerts.filter((alert) => alert.eventId !== eventId);
}
