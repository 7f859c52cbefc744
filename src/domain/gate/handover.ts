import { DAY_MS, HOUR_MS, type Instant } from "../time/dates";
import { alightingMs, type Claim } from "./claim";
import { CODE_LEAD_MS } from "./glance";

/** This long before its start, the traveler may be on the way to an event. */
const APPROACH_MS = 3 * HOUR_MS;
const NEVER = Number.POSITIVE_INFINITY;

const due = ({ start }: Claim): Instant => start - CODE_LEAD_MS;

const approach = ({ start, isTimed }: Claim): Instant => (isTimed ? start - APPROACH_MS : start);

/** What needs no showing makes way for a ticket as soon as it has begun. */
const makeWayForTicket = (holder: Claim, next: Claim): Instant =>
  Math.min(approach(next), Math.max(holder.start, due(next)));

function fromStay(stay: Claim, next: Claim): Instant {
  const checkedIn = next.start <= stay.until + DAY_MS ? (stay.done ?? NEVER) : NEVER;
  if (next.role === "departure") return Math.min(checkedIn, due(next));
  if (next.role === "stay") return Math.max(approach(next), (stay.start + next.start) / 2);
  return Math.min(checkedIn, next.hasTicket ? makeWayForTicket(stay, next) : approach(next));
}

function fromDeparture(departure: Claim, next: Claim): Instant {
  const { done, hasTicket, isTimed } = departure;
  if (next.role === "appointment" && hasTicket && !next.hasTicket) return NEVER;
  if (!isTimed) return next.isTimed ? approach(next) : NEVER;
  if (next.isTimed && !(done && done <= next.start)) return halfway(departure, next);
  if (!done) return NEVER;
  const alighted = Math.min(done + alightingMs(departure), approach(next));
  return Math.max(done, alighted, due(next));
}

function fromAppointment(appointment: Claim, next: Claim): Instant {
  if (next.hasTicket && !appointment.hasTicket) return makeWayForTicket(appointment, next);
  const isLesser = !next.isTimed || (appointment.hasTicket && !next.hasTicket);
  if (next.role === "appointment" && isLesser) return NEVER;
  return appointment.isTimed ? halfway(appointment, next) : approach(next);
}

/** For two that overlap, or when the first has no known end. */
const halfway = (holder: Claim, next: Claim): Instant =>
  holder.start === next.start ? NEVER : Math.max((holder.start + next.start) / 2, approach(next));

/** When `next`, which starts no earlier, takes the Next card from `holder` though that is not over. */
export function handover(holder: Claim, next: Claim): Instant {
  if (holder.role === "stay") return fromStay(holder, next);
  if (next.role === "stay") return NEVER;
  return holder.role === "departure" ? fromDeparture(holder, next) : fromAppointment(holder, next);
}
