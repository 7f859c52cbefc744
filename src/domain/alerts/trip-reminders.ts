import { categoryOf } from "../events/category";
import { endOf, startInstant, startOf } from "../events/span";
import { gateName } from "../events/wording";
import type { Format } from "../format";
import { joinFacts } from "../join-facts";
import type { Alert } from "../records/alert";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { DAY_MS, hasTime, type Instant, isoInstant } from "../time/dates";
import { endOfDay } from "../time/zones";
import { alertRoutes } from "./alert-routes";
import { anchorOf, fireInstant, storedInstant } from "./alert-time";
import { notificationId, type Reminder } from "./planned-notification";
import { describeTime, momentName, withoutSecret } from "./wording";

// Further back than any zone's offset and any late delivery reach together.
const LONG_PAST_MS = 2 * DAY_MS;

interface AlertReminder extends Reminder {
  alert: Alert;
  event: TripEvent;
  /** Its stored time no longer follows from the event, as when a country changes its clocks' rules. */
  hasDrifted: boolean;
}

function bodyAt(fireAt: Instant, event: TripEvent, format: Format): string {
  const end = endOf(event);
  const startedAt = hasTime(event.startAt)
    ? startInstant(event)
    : endOfDay(event.startAt, event.startTimeZone);
  if (end && fireAt > startedAt) return `${momentName(event, true)} ${describeTime(end, format)}`;
  return joinFacts(
    `${momentName(event)} ${describeTime(startOf(event), format)}`,
    event.terminal && `Terminal ${event.terminal}`,
    event.gate && `${gateName(categoryOf(event))} ${event.gate}`,
  );
}

function reminderOf(alert: Alert, event: TripEvent): AlertReminder {
  const derived = fireInstant(alert, event);
  const fireAt = derived ?? storedInstant(alert);
  return {
    id: notificationId(alert.id, fireAt),
    fireAt,
    alert,
    event,
    hasDrifted: derived !== storedInstant(alert),
    content: (format) => ({
      title: withoutSecret(event.title, event.bookingRef),
      body: bodyAt(fireAt, event, format),
      path: alertRoutes.ticket(event),
      isUrgent: true,
    }),
  };
}

// A commit leaves other trips' records as they are, so their zone arithmetic is done once.
const worked = new WeakMap<TripRecord, { since: string; reminders: AlertReminder[] }>();

function remindersSince(since: string, record: TripRecord): AlertReminder[] {
  const known = worked.get(record);
  if (known && known.since <= since) return known.reminders;
  const events = new Map(record.events.map((event) => [event.id, event]));
  const reminders = record.alerts.flatMap((alert) => {
    const event = events.get(alert.eventId);
    if (!event) return [];
    const isLongPast = alert.fireAtUtc < since && (anchorOf(alert, event)?.at ?? "") < since;
    return isLongPast ? [] : reminderOf(alert, event);
  });
  worked.set(record, { since, reminders });
  return reminders;
}

/** A reminder for each alert that is not long past, at the time that its event gives it. */
export function tripReminders(trips: TripRecord[], now: Instant): AlertReminder[] {
  const since = isoInstant(now - LONG_PAST_MS);
  return trips.flatMap((record) => remindersSince(since, record));
}
