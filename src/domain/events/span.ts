import type { TripEvent } from "../records/event";
import { hasTime, type Instant, type ZonedTime } from "../time/dates";
import { endOfDay, instantOf } from "../time/zones";

export type Timed = Pick<TripEvent, "startAt" | "startTimeZone" | "endAt" | "endTimeZone">;

export const startOf = (event: Timed): ZonedTime => ({ at: event.startAt, zone: event.startTimeZone });

export const endOf = (event: Timed): ZonedTime | undefined =>
  event.endAt ? { at: event.endAt, zone: event.endTimeZone ?? event.startTimeZone } : undefined;

export const startInstant = (event: Timed): Instant => instantOf(startOf(event));

/** Many passes tell a boarding time and no departure. That is enough to place the flight within its day. */
export const placedStart = (event: Timed & Pick<TripEvent, "boardingAt">): ZonedTime => ({
  at: hasTime(event.startAt) ? event.startAt : (event.boardingAt ?? event.startAt),
  zone: event.startTimeZone,
});

/** A bare date lasts its local day. A timed event with no end ends as it starts. */
export function endInstant(event: Timed): Instant {
  const last = endOf(event) ?? startOf(event);
  return hasTime(last.at) ? instantOf(last) : endOfDay(last.at, last.zone);
}

/** A bare date ends as the next day begins, which is not part of it. */
export const endsInOrder = (times: Timed): boolean =>
  endInstant(times) - startInstant(times) >= (times.endAt && !hasTime(times.endAt) ? 1 : 0);

/** Known only when both ends have a time. */
export const durationMs = (event: Timed): number | undefined =>
  hasTime(event.startAt) && event.endAt && hasTime(event.endAt)
    ? endInstant(event) - startInstant(event)
    : undefined;

/** By instant, since the clocks can show an earlier time on landing than they did at take-off. */
export const inTimeOrder = <T extends Timed>(events: readonly T[]): T[] =>
  events
    .map((event) => ({ event, start: startInstant(event) }))
    .sort((a, b) => a.start - b.start)
    .map(({ event }) => event);
