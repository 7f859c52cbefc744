import { maxBy } from "es-toolkit/array/maxBy";
import { fold } from "../fold";
import { oncePer } from "../once-per";
import type { TicketLabel } from "../records/attachment";
import type { Place, TripEvent } from "../records/event";

export type Leg = NonNullable<TicketLabel["legs"]>[number];

const FULL_AGREEMENT = 3;

const plain = (text = "") => fold(text).replace(/[\s().,'-]/g, "");
const plainNumber = (number?: string) => plain(number).replace(/(^|\D)0+/g, "$1");
const spellings = (place?: Place) => [plain(place?.code), plain(place?.name)];

// Every leg is held against every event of its trip, and folding text is the slow part of that.
const marksOf = oncePer((event: TripEvent) => [
  spellings(event.origin),
  spellings(event.destination),
  [plainNumber(event.number)],
]);

/** Counts how many of the leg's origin, destination and number an event shares. A codeshare has another number. */
export function agreementWith({ from, to, number }: Leg): (event: TripEvent) => number {
  const legMarks = [plain(from), plain(to), plainNumber(number)];
  return (event) => legMarks.filter((mark, at) => mark && marksOf(event)[at]?.includes(mark)).length;
}

/**
 * The leg of a code that is this event. "elsewhere" when every leg suits another of the trip's events better,
 * and nothing when the code does not tell.
 */
export function legFor(
  legs: readonly Leg[],
  event: TripEvent,
  tripEvents: readonly TripEvent[],
): Leg | "elsewhere" | undefined {
  const open = legs.flatMap((leg) => {
    const agreementOf = agreementWith(leg);
    const agreement = agreementOf(event);
    const isTaken = agreement < FULL_AGREEMENT && tripEvents.some((other) => agreementOf(other) > agreement);
    return isTaken ? [] : [{ leg, agreement }];
  });
  const best = maxBy(open, ({ agreement }) => agreement);
  if (!best) return legs.length > 0 ? "elsewhere" : undefined;
  return best.agreement > 0 ? best.leg : undefined;
}
