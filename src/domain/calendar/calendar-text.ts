import ICAL from "ical.js";
import { isUpcoming, storedInstant } from "../alerts/alert-time";
import { isStay } from "../events/category";
import { endInstant, startInstant } from "../events/span";
import type { Format } from "../format";
import type { Alert } from "../records/alert";
import type { TripEvent } from "../records/event";
import type { Trip } from "../records/trip";
import { addDays, dateOf, hasTime, type Instant, type IsoDate, isoInstant } from "../time/dates";
import { entryLocation, entryNotes } from "./entry-details";

/** The shapes of jCal (RFC 7265), which ical.js escapes and folds. */
type Property = [name: string, parameters: object, valueType: string, value: string | number];
type Component = [name: string, properties: Property[], children: Component[]];

const UID_DOMAIN = "travel-document-organizer";
// Counting seconds from here keeps SEQUENCE within its 32 bits until 2088.
const SEQUENCE_EPOCH = Date.UTC(2020, 0, 1);

function text(name: string, value: string | undefined): Property[] {
  // ical.js escapes only "\n", and a lenient reader would start a new property at any other line break.
  const plain = value?.replace(/\r\n?|[\u0085\u2028\u2029]/g, "\n").replace(/[^\t\n -~\u00a0-\uffff]/g, "");
  return plain ? [[name, {}, "text", plain]] : [];
}

// UTC needs no zone definitions, so every calendar reads the same instant whatever rules it knows.
const utc = (name: string, instant: Instant): Property => [
  name,
  {},
  "date-time",
  `${isoInstant(instant).slice(0, 19)}Z`,
];

const wholeDays = (first: IsoDate, last: IsoDate): Property[] => [
  ["dtstart", {}, "date", first],
  // The end is exclusive. Across the date line, the last local day can lie before the first.
  ["dtend", {}, "date", addDays(last > first ? last : first, 1)],
];

/** The same UID with a higher SEQUENCE makes a calendar update its entry, and not add a second. */
function identity(kind: string, { id, updatedAt }: Trip | TripEvent, now: Instant): Property[] {
  return [
    ...text("uid", `${kind}-${id}@${UID_DOMAIN}`),
    ["sequence", {}, "integer", Math.max(0, Math.floor((now - SEQUENCE_EPOCH) / 1000))],
    utc("dtstamp", now),
    utc("last-modified", Date.parse(updatedAt)),
  ];
}

function span(event: TripEvent): Property[] {
  const { startAt, endAt = startAt } = event;
  if (!hasTime(startAt)) return wholeDays(startAt, dateOf(endAt));
  const start = startInstant(event);
  // A bare end date on the day of the start says nothing of how long it lasts.
  const end = endAt === dateOf(startAt) ? start : endInstant(event);
  return end > start ? [utc("dtstart", start), utc("dtend", end)] : [utc("dtstart", start)];
}

function alarm(alert: Alert, event: TripEvent): Component {
  // Many calendars ignore RELATED=END, so a check-out's alarm is given as an instant.
  const trigger: Property =
    alert.mode === "offset" && !alert.beforeEnd
      ? ["trigger", {}, "duration", `-PT${alert.offsetMinutes}M`]
      : utc("trigger", storedInstant(alert));
  return [
    "valarm",
    [...text("action", "DISPLAY"), ...text("description", event.title || "Alert"), trigger],
    [],
  ];
}

function eventEntry(event: TripEvent, alerts: Alert[], now: Instant, format: Format): Component {
  const leavesTimeFree = isStay(event) || !hasTime(event.startAt);
  const properties = [
    ...identity("event", event, now),
    ...span(event),
    ...text("summary", event.title),
    ...text("location", entryLocation(event)),
    ...text("description", entryNotes(event, format)),
    ...text("transp", leavesTimeFree ? "TRANSPARENT" : "OPAQUE"),
  ];
  const upcoming = alerts.filter((alert) => alert.eventId === event.id && isUpcoming(alert, now));
  return ["vevent", properties, upcoming.map((alert) => alarm(alert, event))];
}

function tripEntry(trip: Trip, now: Instant): Component {
  const properties = [
    ...identity("trip", trip, now),
    ...wholeDays(trip.startDate, trip.endDate),
    ...text("summary", trip.destination),
    ...text("transp", "TRANSPARENT"),
  ];
  return ["vevent", properties, []];
}

interface CalendarContent {
  /** Gets an all-day entry of its own. */
  trip?: Trip;
  events: TripEvent[];
  alerts: Alert[];
}

/** The text of an .ics file. */
export function calendarText(
  { trip, events, alerts }: CalendarContent,
  now: Instant,
  format: Format,
): string {
  const calendar: Component = [
    "vcalendar",
    [...text("version", "2.0"), ...text("prodid", "-//Travel Document Organizer//EN")],
    [
      ...(trip ? [tripEntry(trip, now)] : []),
      ...events.map((event) => eventEntry(event, alerts, now, format)),
    ],
  ];
  return ICAL.stringify(calendar);
}
