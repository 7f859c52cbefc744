import type { TripEvent } from "../records/event";
import { dateOf, HOUR_MS, hasTime, type Instant, type IsoDate } from "../time/dates";
import { endOfDay, instantOf } from "../time/zones";
import { isJourney, isStay } from "./category";
import { durationMs, endInstant, endOf, placedStart, startInstant } from "./span";

export type TimelineItem = { key: string } & (
  | { kind: "day"; date: IsoDate }
  | { kind: "event"; event: TripEvent }
  /** A check-out, or a hire car's return. */
  | { kind: "stay-end"; event: TripEvent }
  | { kind: "layover"; ms: number; place?: string }
  | { kind: "now" }
);

interface Stop {
  kind: "event" | "stay-end";
  event: TripEvent;
  date: IsoDate;
  from: Instant;
  until: Instant;
}

const LONGEST_LAYOVER_MS = 12 * HOUR_MS;

function stopsOf(event: TripEvent): Stop[] {
  const date = dateOf(event.startAt);
  if (!isStay(event))
    return [{ kind: "event", event, date, from: instantOf(placedStart(event)), until: endInstant(event) }];
  // With no times given, one checks in after the day's travel and out before it.
  const checkIn = hasTime(event.startAt) ? startInstant(event) : endOfDay(date, event.startTimeZone) - 1;
  const start: Stop = { kind: "event", event, date, from: checkIn, until: checkIn };
  const end = endOf(event);
  if (!end) return [start];
  const from = Math.max(instantOf(end) - 1, checkIn);
  return [start, { kind: "stay-end", event, date: dateOf(end.at), from, until: endInstant(event) }];
}

function layoverBetween(before: Stop | undefined, after: Stop): TimelineItem | undefined {
  if (!before || !isJourney(before.event) || !isJourney(after.event)) return undefined;
  const { origin, destination } = before.event;
  const isReturn = origin && origin.name === after.event.destination?.name;
  const ms = after.from - before.until;
  const isTimed = durationMs(before.event) !== undefined && hasTime(after.event.startAt);
  if (isReturn || !isTimed || ms < 0 || ms > LONGEST_LAYOVER_MS) return undefined;
  return { key: `layover:${after.event.id}`, kind: "layover", ms, place: destination?.name };
}

/** Sorted by instant and grouped by local day. With `now`, a marker stands before the first thing not yet over. */
export function timeline(events: readonly TripEvent[], now?: Instant): TimelineItem[] {
  const stops = events.flatMap(stopsOf).sort((a, b) => a.from - b.from);
  const hasBegun = now !== undefined && stops.some(({ from }) => from <= now);
  const current = hasBegun ? stops.find(({ until }) => until > now) : undefined;
  const isOnLaterDay =
    hasBegun && current && now < instantOf({ at: current.date, zone: current.event.startTimeZone });
  return stops.flatMap((stop, index) => {
    const key = `${stop.kind}:${stop.event.id}`;
    const day =
      stop.date !== stops[index - 1]?.date && ({ key: `day:${key}`, kind: "day", date: stop.date } as const);
    const marker = stop === current && ({ key: "now", kind: "now" } as const);
    const items: (TimelineItem | false | undefined)[] = [
      layoverBetween(stops[index - 1], stop),
      ...(isOnLaterDay ? [marker, day] : [day, marker]),
      { key, kind: stop.kind, event: stop.event },
    ];
    return items.flatMap((item) => item || []);
  });
}
