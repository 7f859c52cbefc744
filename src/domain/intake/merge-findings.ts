import { isJourney } from "../events/category";
import { daysBetween } from "../time/dates";
import type { Finding } from "./finding";
import { mapInTurns } from "./in-turns";
import { mergePair, withoutBlanks } from "./merge-pair";
import { isSameBooking, mayBeSameBooking, placesAgree } from "./same-booking";

function mergeInto(merged: Finding[], finding: Finding): void {
  const same = merged.find((known) => isSameBooking(known, finding));
  if (same) merged[merged.indexOf(same)] = mergePair(same, finding);
  else merged.push(finding);
}

/** One finding for each leg, stay or event. Where two conflict, the earlier in the list wins. */
export function mergeFindings(findings: readonly Finding[]): Finding[] {
  const merged: Finding[] = [];
  for (const finding of findings) mergeInto(merged, finding);
  return withTotalsOnce(merged);
}

/** The same for a file, which may hold hundreds. */
async function mergeInTurns(findings: readonly Finding[]): Promise<Finding[]> {
  const merged: Finding[] = [];
  await mapInTurns(findings, "findings", (finding) => mergeInto(merged, finding));
  return withTotalsOnce(merged);
}

/** Every file of a booking repeats its total, and each puts it on the first leg that it lists. */
function withTotalsOnce(findings: Finding[]): Finding[] {
  const counted = new Set<string>();
  return findings.map((finding) => {
    const { cost, ...unpriced } = finding;
    if (!cost || !finding.bookingRef) return finding;
    const total = `${finding.bookingRef} ${cost.amount} ${cost.currency}`;
    if (counted.has(total)) return unpriced;
    counted.add(total);
    return finding;
  });
}

/** The legs, two or more, that take a traveler along a ticket that names only its two ends. */
function legsAlong(ticket: Finding, findings: Finding[]): Finding[] {
  if (!isJourney(ticket) || ticket.number) return [];
  const legs = findings
    .filter((leg) => isJourney(leg) && [0, 1].includes(daysBetween(ticket.start, leg.start)))
    .sort((a, b) => (a.start < b.start ? -1 : 1));
  const first = legs.findIndex((leg) => leg.start === ticket.start || placesAgree(leg.origin, ticket.origin));
  const last = legs.findIndex(
    (leg) => (leg.end && leg.end === ticket.end) || placesAgree(leg.destination, ticket.destination),
  );
  return first >= 0 && last > first ? legs.slice(first, last + 1) : [];
}

function onTicket(ticket: Finding, leg: Finding, at: number): Finding {
  const { bookingRef, travelers, cancelled } = ticket;
  const cost = at === 0 ? ticket.cost : undefined;
  return { ...leg, ...withoutBlanks({ ...leg, bookingRef, travelers, cancelled, cost }) };
}

/**
 * Merges what one file states for machines, in codes, passes, calendars and markup, with what was read from
 * its text. The first is exact but often partial, so it wins and the second fills it in.
 */
export async function mergeReadings(
  stated: readonly Finding[],
  printed: readonly Finding[],
): Promise<Finding[]> {
  let unclaimed = await mergeInTurns(printed);
  const claim = (findings: Finding[]) => {
    unclaimed = unclaimed.filter((finding) => !findings.includes(finding));
    return findings;
  };
  const claimOne = (finding: Finding, fits: typeof isSameBooking) =>
    claim(unclaimed.filter((reading) => fits(finding, reading)).slice(0, 1))[0];
  // Sure matches are claimed first, so that a loose one cannot take another leg's reading.
  const pairs = await mapInTurns(await mergeInTurns(stated), "findings", (finding) => ({
    finding,
    sure: claimOne(finding, isSameBooking),
  }));
  const filled = await mapInTurns(pairs, "findings", ({ finding, sure }) => {
    const legs = sure ? [] : claim(legsAlong(finding, unclaimed));
    if (legs.length > 0) return legs.map((leg, at) => onTicket(finding, leg, at));
    const reading = sure ?? claimOne(finding, mayBeSameBooking);
    // The text is about the same people, however differently it spells them.
    return reading
      ? mergePair(finding, { ...reading, travelers: finding.travelers ?? reading.travelers })
      : finding;
  });
  return mergeInTurns([...filled.flat(), ...unclaimed]);
}
