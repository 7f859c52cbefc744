import { newId } from "../ids";
import type { Alert } from "../records/alert";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { Refusal } from "../refusal";
import { type Instant, isoInstant } from "../time/dates";
import { type AlertTiming, beforeStart, fireInstant, isUpcoming, storedInstant } from "./alert-time";

export const MAX_ALERTS_PER_EVENT = 10;
export const TOO_MANY_ALERTS = `An event can have at most ${MAX_ALERTS_PER_EVENT} alerts`;
export const ALERT_PASSED = "Alert time has passed";

/** Soonest first. */
export const alertsOf = (record: TripRecord, eventId: string): Alert[] =>
  record.alerts
    .filter((alert) => alert.eventId === eventId)
    .sort((a, b) => storedInstant(a) - storedInstant(b));

export const hasUpcomingAlert = (record: TripRecord, eventId: string, now: Instant): boolean =>
  record.alerts.some((alert) => alert.eventId === eventId && isUpcoming(alert, now));

/** Adds an alert to a draft record, or replaces the one with its id. */
export function putAlert(
  record: TripRecord,
  event: TripEvent,
  chosen: AlertTiming & Pick<Alert, "id" | "state">,
  now: Instant,
): void {
  const fireAt = fireInstant(chosen, event);
  if (fireAt === undefined)
    throw new Refusal("This event has no time to count back from", "Set the alert for a date and time.");
  if (fireAt <= now) throw new Refusal(ALERT_PASSED);
  const others = record.alerts.filter(({ id }) => id !== chosen.id);
  if (others.filter(({ eventId }) => eventId === event.id).length >= MAX_ALERTS_PER_EVENT)
    throw new Refusal(TOO_MANY_ALERTS, "Delete one to make room.");
  record.alerts = [...others, { ...chosen, eventId: event.id, fireAtUtc: isoInstant(fireAt) }];
}

/** Gives a new event its first alert, unless it has no time or the alert's time has passed. */
export function addDefaultAlert(
  record: TripRecord,
  event: TripEvent,
  offsetMinutes: number,
  now: Instant,
): void {
  const timing = beforeStart(event, offsetMinutes);
  if ((fireInstant(timing, event) ?? now) > now)
    putAlert(record, event, { ...timing, id: newId(), state: "scheduled" }, now);
}
