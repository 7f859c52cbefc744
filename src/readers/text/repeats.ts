import { categoryOf, isJourney, isStay } from "../../domain/events/category";
import { hasDoubt } from "../../domain/intake/finding";
import { dateOf, hasTime } from "../../domain/time/dates";
import { type Draft, routeOf } from "./draft";
import { cheapest, groupBy, present } from "./lists";

const completeness = ({ finding }: Draft) =>
  present<unknown>(
    hasTime(finding.start),
    finding.end,
    finding.end !== undefined && hasTime(finding.end),
    finding.number,
    finding.origin,
    finding.destination,
  ).length;

const agree = (a?: string, b?: string) => !a || !b || a.startsWith(b) || b.startsWith(a);

/** A subject line, a receipt or a second traveler's ticket tells of the same thing again, often with less. */
function repeats(lesser: Draft, fuller: Draft): boolean {
  const [a, b] = [lesser.finding, fuller.finding];
  if (a.cancelled !== b.cancelled && a.end) return false;
  if (!isJourney(a) || !isJourney(b))
    return categoryOf(a) === categoryOf(b) && agree(a.start, b.start) && agree(a.end, b.end);
  if (a.number && a.number === b.number && (!a.end || a.start === b.start)) return true;
  if (!hasTime(a.start)) return routeOf(lesser) === routeOf(fuller);
  return a.start === b.start && agree(a.end, b.end);
}

/** "Stockholm 18:10 - Cape Town 11:30" above the two flights that make it up. */
function withoutSummaries(drafts: Draft[]): Draft[] {
  const journeys = drafts.filter(({ finding }) => isJourney(finding));
  const byStart = groupBy(journeys, ({ finding }) => finding.start);
  const byArrivalTime = groupBy(journeys, ({ finding }) => finding.end?.slice(11));
  return drafts.filter((draft) => {
    const { start, end } = draft.finding;
    const opens = byStart
      .get(start)
      ?.some(({ finding }) => finding.end !== end && finding.cancelled === draft.finding.cancelled);
    const closes = end && byArrivalTime.get(end.slice(11))?.some(({ finding }) => finding.start !== start);
    return !(opens && closes);
  });
}

/** Beside whole legs, a scrap with no arrival is a mention of one of them, unless it has a number of its own. */
function withoutScraps(drafts: Draft[]): Draft[] {
  const isWhole = ({ finding }: Draft) => Boolean(finding.end && finding.origin && finding.destination);
  const whole = drafts.filter(isWhole);
  const hasStay = drafts.some(({ finding }) => isStay(finding));
  const numbers = new Set(whole.map(({ finding }) => finding.number));
  const routes = new Set(whole.map(routeOf));
  return drafts.filter((draft) => {
    const { number, end, origin, destination } = draft.finding;
    if (!isJourney(draft.finding) || isWhole(draft)) return true;
    // A hotel's directions and a hire car's "arriving on" name trains and flights too.
    if (whole.length === 0)
      return !hasStay || draft.doubts.every(({ about }) => about !== "reading" && about !== "place");
    if (!origin && !destination && whole.every(({ finding }) => finding.type !== draft.finding.type))
      return false;
    return (
      number &&
      (end || (origin && destination && !hasDoubt(draft, "reading"))) &&
      !numbers.has(number) &&
      !routes.has(routeOf(draft))
    );
  });
}

function absorb(fuller: Draft, repeat: Draft): void {
  fuller.finding = { ...repeat.finding, ...fuller.finding };
  fuller.reference = cheapest(present(fuller.reference, repeat.reference), ({ linesAway }) => linesAway);
}

/** One draft for each thing booked, in the order of the page. What a repeat adds is kept. */
export function withoutRepeats(drafts: Draft[]): Draft[] {
  const kept = [...groupBy(drafts, ({ finding }) => dateOf(finding.start)).values()].flatMap((sameDay) => {
    const distinct: Draft[] = [];
    for (const draft of sameDay.sort(
      (a, b) => completeness(b) - completeness(a) || a.doubts.length - b.doubts.length,
    )) {
      const fuller = distinct.find((other) => repeats(draft, other));
      if (fuller) absorb(fuller, draft);
      else distinct.push({ ...draft });
    }
    return distinct;
  });
  return withoutScraps(withoutSummaries(kept)).sort((a, b) => a.firstLine - b.firstLine);
}
