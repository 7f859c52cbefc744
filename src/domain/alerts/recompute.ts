import type { Alert } from "../records/alert";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { dateOf, type Instant, isoInstant, MINUTE_MS, timeOf } from "../time/dates";
import { instantOf, stampAt } from "../time/zones";
import { anchorOf, atTime, fireInstant, isUpcoming, storedInstant } from "./alert-time";
import { describeOffset } from "./offset";

interface Recomputed {
  /** Alerts that were still to come, and that the edit moved into the past. */
  passed: Alert[];
  /** What the traveler must be told, if anything. */
  notice?: string;
}

/** An offset whose event lost its time keeps its time of day, and follows the event to its new date. */
function pinned(alert: Alert, event: TripEvent): Alert {
  const { id, eventId, state, offsetMinutes = 0 } = alert;
  const anchor = alert.mode === "offset" ? anchorOf(alert, event) : undefined;
  const zone = anchor?.zone ?? alert.timeZone;
  const offsetMs = offsetMinutes * MINUTE_MS;
  const formerTime = timeOf(stampAt(storedInstant(alert) + offsetMs, alert.timeZone));
  const fireAt = anchor
    ? instantOf({ at: `${dateOf(anchor.at)}T${formerTime}`, zone }) - offsetMs
    : storedInstant(alert);
  return {
    id,
    eventId,
    state,
    ...atTime({ at: stampAt(fireAt, zone), zone }),
    fireAtUtc: isoInstant(fireAt),
  };
}

function following(alert: Alert, event: TripEvent): Alert {
  const fireAt = fireInstant(alert, event);
  if (fireAt === undefined) return pinned(alert, event);
  const timeZone = (alert.mode === "offset" && anchorOf(alert, event)?.zone) || alert.timeZone;
  const isUnmoved = fireAt === storedInstant(alert) && timeZone === alert.timeZone;
  return isUnmoved ? alert : { ...alert, timeZone, fireAtUtc: isoInstant(fireAt) };
}

function sentence(alerts: Alert[], event: TripEvent, ofOne: string, ofMany: string): string[] {
  if (alerts.length === 0) return [];
  const offsets = alerts.map(({ offsetMinutes = 0 }) => `“${describeOffset(offsetMinutes)}”`).join(", ");
  const [subject, predicate] = alerts.length === 1 ? ["alert", ofOne] : ["alerts", ofMany];
  return [`The ${subject} ${offsets} for ${event.title} ${predicate}.`];
}

/** Moves the offset alerts in a draft record along with their edited event. Absolute alerts stay. */
export function recomputeAlerts(record: TripRecord, event: TripEvent, now: Instant): Recomputed {
  const passed: Alert[] = [];
  const fixed: Alert[] = [];
  record.alerts.forEach((before, index) => {
    const after = before.eventId === event.id ? following(before, event) : before;
    if (after === before) return;
    if (storedInstant(after) > now) {
      if (after.state !== "blocked") after.state = "scheduled";
      if (after.mode !== before.mode) fixed.push({ ...before });
    } else if (isUpcoming(before, now)) {
      after.state = "cancelled";
      passed.push({ ...before });
    }
    record.alerts[index] = after;
  });
  const untimed = "a fixed time, as there is no longer a time to count back from";
  const notice = [
    ...sentence(
      passed,
      event,
      "is now in the past and will not fire",
      "are now in the past and will not fire",
    ),
    ...sentence(fixed, event, `now has ${untimed}`, `now have ${untimed}`),
  ].join(" ");
  return { passed, notice: notice || undefined };
}

/** Readies an imported record's alerts: only those still in the future are scheduled again. */
export function restoreAlerts(record: TripRecord, now: Instant): void {
  const events = new Map(record.events.map((event) => [event.id, event]));
  record.alerts = record.alerts.flatMap(({ notificationId: _ofAnotherDevice, ...imported }) => {
    const event = events.get(imported.eventId);
    if (!event) return [];
    const alert = following(imported, event);
    if (alert.state !== "cancelled") alert.state = storedInstant(alert) > now ? "scheduled" : "fired";
    return alert;
  });
}
