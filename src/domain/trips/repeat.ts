import { pick } from "es-toolkit/object/pick";
import { restoreAlerts } from "../alerts/recompute";
import { durationMs, endOf, startInstant, startOf } from "../events/span";
import { newId } from "../ids";
import type { TripEvent } from "../records/event";
import { freshRecord } from "../records/fresh-record";
import { emptyTripRecord, type TripRecord } from "../records/library";
import {
  addDays,
  dateOf,
  daysBetween,
  type Instant,
  type IsoDate,
  timeOf,
  type ZonedTime,
} from "../time/dates";
import { instantOf, stampAt } from "../time/zones";

/** What is kept is listed, so that nothing of the old booking can slip through. */
const KEPT_FIELDS = [
  "type",
  "kind",
  "title",
  "startTimeZone",
  "endTimeZone",
  "origin",
  "destination",
  "number",
  "terminal",
  "locationText",
  "address",
  "airportIdent",
  "notes",
] as const;

/** The same wall time, whatever the season does to the offset. */
function later({ at, zone }: ZonedTime, days: number): string {
  const [date, time] = [addDays(dateOf(at), days), timeOf(at)];
  return time ? stampAt(instantOf({ at: `${date}T${time}`, zone }), zone) : date;
}

function repeatedEvent(old: TripEvent, tripId: string, days: number, now: Instant): TripEvent {
  const end = endOf(old);
  const event = {
    ...pick(old, KEPT_FIELDS),
    ...freshRecord(now),
    tripId,
    ticketIds: [],
    startAt: later(startOf(old), days),
    endAt: end && later(end, days),
  };
  // Where only one end changes its clocks, the old arrival time can fall before the departure.
  if (end && (durationMs(event) ?? 0) < 0)
    event.endAt = stampAt(startInstant(event) + (durationMs(old) ?? 0), end.zone);
  return event;
}

/** A trip's plan on new dates, without its documents, references, seats and costs. Offset alerts come along. */
export function repeatedTrip(old: TripRecord, startDate: IsoDate, now: Instant): TripRecord {
  const { destination, homeTimeZone, note, endDate } = old.trip;
  const days = daysBetween(old.trip.startDate, startDate);
  const record = emptyTripRecord({
    ...freshRecord(now),
    destination,
    homeTimeZone,
    note,
    startDate,
    endDate: addDays(endDate, days),
    isFavorite: false,
  });
  for (const oldEvent of old.events) {
    const event = repeatedEvent(oldEvent, record.trip.id, days, now);
    record.events.push(event);
    for (const alert of old.alerts.filter(
      ({ eventId, mode }) => eventId === oldEvent.id && mode === "offset",
    )) {
      record.alerts.push({ ...alert, id: newId(), eventId: event.id, state: "scheduled" });
    }
  }
  restoreAlerts(record, now);
  return record;
}
