import { defaultTitle, isJourney } from "../events/category";
import type { EventDetails } from "../events/event-form";
import { endsInOrder } from "../events/span";
import { airportByCode } from "../places/airports";
import type { TripEvent } from "../records/event";
import { MAX_LINE_LENGTH } from "../records/fields";
import { hasTime, timeOf, wallOf } from "../time/dates";
import { instantOf, stampAt, stampsOf, zoneCity } from "../time/zones";
import type { Finding } from "./finding";
import type { Booking } from "./same-booking";

/** What a booking decides of an event. */
export type BookedEvent = Omit<EventDetails, "ticketIds"> & Pick<TripEvent, "boardingAt">;

/** Earlier first. A time that the clocks skip lands just after the jump. */
export function stampsFor(wall: string, zone: string): string[] {
  if (!hasTime(wall)) return [wall];
  const passes = stampsOf(wall, zone);
  return passes.length > 0 ? passes : [stampAt(instantOf({ at: wall, zone }), zone)];
}

export const titleFor = (event: Parameters<typeof defaultTitle>[0]): string =>
  defaultTitle(event).slice(0, MAX_LINE_LENGTH);

/** `startTimeZone` is the finding's own, or the best guess where it has none. */
export function bookedEvent(finding: Finding, startTimeZone: string): BookedEvent {
  const { type, kind, origin, destination, number, terminal, gate, seat, locationText, address } = finding;
  const { start, end, boarding, bookingRef, cost } = finding;
  const endTimeZone = finding.endZone ?? (end && startTimeZone);
  // Of a repeated hour the first pass is taken: too early is better than too late.
  const [startAt = start] = stampsFor(start, startTimeZone);
  const endAt = (end && endTimeZone ? stampsFor(end, endTimeZone) : []).find((at) =>
    endsInOrder({ startAt, startTimeZone, endAt: at, endTimeZone }),
  );
  // A journey's own title only repeats its route, and would not follow a change.
  const title = isJourney(finding) && destination ? undefined : finding.title;
  return {
    ...{ type, kind, origin, destination, number, terminal, gate, seat, locationText, address, bookingRef },
    title: title ?? titleFor(finding),
    startAt,
    startTimeZone,
    endAt,
    endTimeZone: endAt || endTimeZone !== startTimeZone ? endTimeZone : undefined,
    boardingAt: boarding && stampsFor(boarding, startTimeZone)[0],
    airportIdent: type === "flight" && origin?.code ? airportByCode(origin.code)?.ident : undefined,
    costAmount: cost?.amount,
    costCurrency: cost?.currency,
  };
}

function clockChangeNote(wall: string | undefined, zone: string): string[] {
  if (!wall || !hasTime(wall)) return [];
  const [first = wall, second] = stampsFor(wall, zone);
  if (second) return [`${timeOf(wall)} comes twice that night. Edit the item to choose which.`];
  return wallOf(first) === wall
    ? []
    : [`${timeOf(wall)} does not exist that night, so ${timeOf(first)} was taken.`];
}

/** What had to be assumed to put a finding's times on the clock. */
export function assumptionsOf({ start, end, startZone }: Finding, event: BookedEvent): string[] {
  const isZoneGuessed = !startZone && [start, end].some((wall) => wall && hasTime(wall));
  return [
    ...(isZoneGuessed ? [`${zoneCity(event.startTimeZone)} time was taken.`] : []),
    ...clockChangeNote(start, event.startTimeZone),
    ...clockChangeNote(end, event.endTimeZone ?? event.startTimeZone),
  ];
}

/** A booking with an event's fields laid over it. */
export const bookingWith = (booking: Booking, fields: Partial<BookedEvent> = {}): Booking => ({
  ...booking,
  ...fields,
  start: wallOf(fields.startAt ?? booking.start),
  end: "endAt" in fields ? fields.endAt && wallOf(fields.endAt) : booking.end,
});

export const bookingOf = (event: BookedEvent): Booking =>
  bookingWith({ type: event.type, start: event.startAt }, event);
