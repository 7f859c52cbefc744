import type { TicketLabel } from "../records/attachment";
import type { TripEvent } from "../records/event";
import { timeOf } from "../time/dates";
import { agreementWith } from "./leg-match";

/** The day outweighs the route and the number together: a commuter's tickets differ in nothing else. */
const SAME_DAY_POINTS = 5;

/** A page may not tell its year. */
const monthAndDay = (at: string) => at.slice(5, 10);

/** How well what is printed beside a code fits an event. It is 0 when nothing is known or nothing fits. */
const coverage = (label: TicketLabel | undefined, event: TripEvent): number =>
  Math.max(
    0,
    ...(label?.covers ?? []).map(
      (ride) =>
        agreementWith(ride)(event) +
        Number(timeOf(ride.start) === timeOf(event.startAt)) +
        (monthAndDay(ride.start) === monthAndDay(event.startAt) ? SAME_DAY_POINTS : 0),
    ),
  );

/**
 * The codes of one document, the best for this event first. One is left out only when it fits another
 * event better and this event has a better one, so a misread page never costs a traveler their ticket.
 */
export function coveringFirst<Coded extends { label?: TicketLabel }>(
  codes: Coded[],
  event: TripEvent,
  tripEvents: readonly TripEvent[],
): Coded[] {
  const fitted = codes
    .map((code) => ({ code, fit: coverage(code.label, event) }))
    .sort((a, b) => b.fit - a.fit);
  return fitted
    .filter(
      ({ code, fit }) =>
        fit === fitted[0]?.fit || !tripEvents.some((other) => coverage(code.label, other) > fit),
    )
    .map(({ code }) => code);
}
