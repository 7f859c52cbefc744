import type { TripRecord } from "../records/library";
import { addDays, dateOf, type Instant, isoInstant, wallMs } from "../time/dates";
import { type Claim, claimOf } from "./claim";
import { handover } from "./handover";

/** A stretch of time in which the Next card shows one event. */
interface Turn {
  claim: Claim;
  from: Instant;
  until: Instant;
}

/** More than any zone is from UTC, with the time that an event is shown before and after. */
const MARGIN_DAYS = 2;
const EVENTS_AHEAD = 100;
const ROLE_ORDER: Claim["role"][] = ["stay", "departure", "appointment"];

/** The claims that decide the card from `from` to `until`. Chosen by date, since instants are slow for thousands. */
function claimsAround(trips: readonly TripRecord[], now: Instant) {
  const today = dateOf(isoInstant(now));
  const [firstDay, soon] = [addDays(today, -MARGIN_DAYS), addDays(today, MARGIN_DAYS)];
  const coming = trips.flatMap((record) =>
    record.events
      .filter((event) => (event.endAt ?? event.startAt) >= firstDay)
      .map((event) => ({ record, event })),
  );
  const horizon = coming
    .map(({ event }) => event.startAt)
    .filter((startAt) => startAt >= soon)
    .sort()[EVENTS_AHEAD];
  const lastDay = horizon && addDays(dateOf(horizon), MARGIN_DAYS);
  const claims = coming
    .filter(({ event }) => !lastDay || event.startAt < lastDay)
    .map(({ record, event }) => claimOf(record, event))
    .sort(
      (a, b) =>
        a.start - b.start ||
        ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role) ||
        Number(b.hasTicket) - Number(a.hasTicket),
    );
  return { claims, from: wallMs(today), until: horizon ? wallMs(dateOf(horizon)) : Number.POSITIVE_INFINITY };
}

/** The earliest claim not yet over holds the card, until it hands over to a later one. */
function turnAt(claims: readonly Claim[], now: Instant, bounds: Omit<Turn, "claim">): Turn | undefined {
  let { from, until } = bounds;
  function hasPassed(instant: Instant): boolean {
    if (instant <= now) from = Math.max(from, instant);
    else until = Math.min(until, instant);
    return instant <= now;
  }
  let holder: Claim | undefined;
  for (const claim of claims) {
    if (!hasPassed(claim.until) && (!holder || hasPassed(handover(holder, claim)))) holder = claim;
  }
  return holder && now < until ? { claim: holder, from, until } : undefined;
}

/** What the Next card shows from now on, at most `limit` turns of it. */
export function turnsFrom(trips: readonly TripRecord[], now: Instant, limit: number): Turn[] {
  const { claims, ...bounds } = claimsAround(trips, now);
  const turns: Turn[] = [];
  for (let turn = turnAt(claims, now, bounds); turn; turn = turnAt(claims, turn.until, bounds)) {
    const last = turns[turns.length - 1];
    if (last?.claim === turn.claim) last.until = turn.until;
    else if (turns.length < limit) turns.push(turn);
    else break;
  }
  return turns;
}

export function nextClaim(
  trips: readonly TripRecord[],
  now: Instant,
  counts: (claim: Claim) => boolean = () => true,
): Claim | undefined {
  const { claims, ...bounds } = claimsAround(trips, now);
  return turnAt(claims.filter(counts), now, bounds)?.claim;
}
