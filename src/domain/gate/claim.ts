import { isJourney, isStay, placeLabel } from "../events/category";
import { endInstant, placedStart } from "../events/span";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { dateOf, HOUR_MS, hasTime, type Instant } from "../time/dates";
import { endOfDay, instantOf } from "../time/zones";

/** How long after its start a departure may still be waiting, and an event with no end may still admit. */
const DELAY_ALLOWANCE_MS = 3 * HOUR_MS;

/** A ride's ticket is still asked for after its scheduled arrival: on a late train, and at the exit barrier. */
const ALIGHTING_MS = HOUR_MS / 2;

export const alightingMs = ({ event, hasTicket }: Pick<Claim, "event" | "hasTicket">): number =>
  hasTicket && isJourney(event) && event.type !== "flight" ? ALIGHTING_MS : 0;

/** An event's claim to the Next card. */
export interface Claim {
  record: TripRecord;
  event: TripEvent;
  role: "departure" | "appointment" | "stay";
  hasTicket: boolean;
  isTimed: boolean;
  start: Instant;
  /** When it stops being the thing at hand, if that is known: its end, or the night after a stay's check-in. */
  done?: Instant;
  /** When the claim lapses. */
  until: Instant;
}

const leadsTo = ({ destination }: TripEvent, { origin }: TripEvent): boolean =>
  Boolean(destination && origin && placeLabel(destination) === placeLabel(origin));

/** The journeys of one day that lead up to `event`, in travelling order. */
function feedersOf(event: TripEvent, tripEvents: readonly TripEvent[]): TripEvent[] {
  const journeys = tripEvents.filter((other) => dateOf(other.startAt) === event.startAt && isJourney(other));
  const feederOf = (leg: TripEvent) => journeys.find((other) => leadsTo(other, leg));
  const chain = [event];
  let feeder = feederOf(event);
  for (; feeder && !chain.includes(feeder); feeder = feederOf(feeder)) chain.unshift(feeder);
  // A day trip goes round in a circle, which begins with the leg that was entered first.
  const first = feeder && journeys.find((journey) => chain.includes(journey));
  return chain.slice(first ? chain.indexOf(first) : 0, -1);
}

/** A boarding pass tells no time, so a connection is placed just after the legs that lead to it. */
function untimedDeparture(event: TripEvent, tripEvents: readonly TripEvent[]): Instant {
  const feeders = feedersOf(event, tripEvents);
  return Math.max(...[event, ...feeders].map(placedStart).map(instantOf)) + feeders.length;
}

export function claimOf(record: TripRecord, event: TripEvent): Claim {
  const isTimed = hasTime(placedStart(event).at);
  const isDeparture = isJourney(event);
  const start =
    isDeparture && !isTimed ? untimedDeparture(event, record.events) : instantOf(placedStart(event));
  const end = endInstant(event);
  const claim = { record, event, isTimed, start, hasTicket: event.ticketIds.length > 0 };
  if (isStay(event)) {
    const done = endOfDay(dateOf(event.startAt), event.startTimeZone) + DELAY_ALLOWANCE_MS;
    return { ...claim, role: "stay", done, until: Math.max(end, start + DELAY_ALLOWANCE_MS) };
  }
  const done = end > start && (event.endAt || !isTimed) ? end : undefined;
  const until = done && !isDeparture ? done : Math.max(end + alightingMs(claim), start + DELAY_ALLOWANCE_MS);
  return { ...claim, role: isDeparture ? "departure" : "appointment", done, until };
}
