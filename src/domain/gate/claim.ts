import { isJourney, isStay, placeLabel } from "../events/category";
import { endInstant, startInstant } from "../events/span";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { dateOf, HOUR_MS, hasTime, type Instant } from "../time/dates";
import { endOfDay } from "../time/zones";

/** How long after its start a departure may still be waiting, and an event with no end may still admit. */
export const DELAY_ALLOWANCE_MS = 3 * HOUR_MS;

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

/** A boarding pass tells no time, so the connections of one day are put in order by where they meet. */
function untimedDeparture(event: TripEvent, earlier: readonly TripEvent[]): Instant {
  const place = earlier.indexOf(event);
  const feeder = earlier.find(
    (other, index) =>
      other !== event &&
      isJourney(other) &&
      dateOf(other.startAt) === event.startAt &&
      leadsTo(other, event) &&
      // On a day trip each leg leads to the other, and the one entered first goes first.
      (index < place ||
        !earlier.some((onward) => dateOf(onward.startAt) === event.startAt && leadsTo(event, onward))),
  );
  const midnight = startInstant(event);
  if (!feeder) return midnight;
  const rest = earlier.filter((other) => other !== event);
  return Math.max(
    midnight,
    1 + (hasTime(feeder.startAt) ? startInstant(feeder) : untimedDeparture(feeder, rest)),
  );
}

export function claimOf(record: TripRecord, event: TripEvent): Claim {
  const isTimed = hasTime(event.startAt);
  const isDeparture = isJourney(event);
  const start = isDeparture && !isTimed ? untimedDeparture(event, record.events) : startInstant(event);
  const end = endInstant(event);
  const claim = { record, event, isTimed, start, hasTicket: event.ticketIds.length > 0 };
  if (isStay(event)) {
    const done = endOfDay(dateOf(event.startAt), event.startTimeZone) + DELAY_ALLOWANCE_MS;
    return { ...claim, role: "stay", done, until: Math.max(end, start + DELAY_ALLOWANCE_MS) };
  }
  const done = end > start ? end : undefined;
  const until = done && !isDeparture ? done : Math.max(end, start + DELAY_ALLOWANCE_MS);
  return { ...claim, role: isDeparture ? "departure" : "appointment", done, until };
}
