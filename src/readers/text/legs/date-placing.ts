import { meanBy } from "es-toolkit/math/meanBy";
import { cheapest, groupBy } from "../lists";
import { type DateToken, inSameColumn, linesApart, type Token, tokensAround } from "../page";
import { mentions } from "../tokens/labels";
import { means } from "../vocabulary/lexicon";
import { type Leg, shapeOf } from "./leg";
import { isLabelledOtherwise } from "./scoring";

/** In lines of distance. */
const COST = {
  sameLine: -9,
  after: 0.1,
  below: 0.5,
  pastLeg: 2,
  otherColumn: 0.4,
  prose: 4,
  labelled: -1.5,
  otherLabel: 8,
  underArrival: 1.5,
  perWordOfDifference: 0.75,
  placedAsBefore: -8,
  perCharacter: 0.001,
};
export const DATE_REACH = { count: 6, lines: 80 };
/** How far past its last token a leg's date may stand, where other legs follow. */
export const TRAILING_LINES = 6;

export const anchorOf = (leg: Leg): Token => leg.departs ?? leg.service ?? leg.first;

function distanceCost(date: DateToken, time: Token): number {
  if (date.line === time.line) {
    return (
      COST.sameLine +
      Math.abs(time.start - date.start) * COST.perCharacter +
      (date.start > time.start ? COST.after : 0)
    );
  }
  const lines = date.line.depth - time.line.depth;
  return (
    Math.abs(lines) +
    (lines > 0 ? COST.below : 0) +
    (inSameColumn(date, time) ? 0 : COST.otherColumn) +
    (date.line.isProse ? COST.prose : 0)
  );
}

/** `usualOffset` is how many lines from its departure the leg before had its date. */
export function departureCost(date: DateToken, leg: Leg, usualOffset?: number): number {
  const anchor = anchorOf(leg);
  return (
    distanceCost(date, anchor) +
    (date.role === "departure" ? COST.labelled : 0) +
    (date.role === "arrival" ? (date.isRoleFromAbove ? COST.underArrival : COST.otherLabel) : 0) +
    (isLabelledOtherwise(date) ? COST.otherLabel : 0) +
    (date.line.index > leg.last.line.index ? COST.pastLeg : 0) +
    (date.line.index - anchor.line.index === usualOffset ? COST.placedAsBefore : 0)
  );
}

interface Placing {
  leg: Leg;
  date: DateToken;
}

const placingsOf = (leg: Leg, dates: DateToken[]): Placing[] =>
  tokensAround(dates, anchorOf(leg), DATE_REACH)
    .filter(
      ({ line }) =>
        line.index >= leg.first.line.index - TRAILING_LINES &&
        line.index <= leg.last.line.index + TRAILING_LINES,
    )
    .map((date) => ({ leg, date }));

/** A sentence above the first leg may hold a date just where the others have their neighbours', so unlike lines cost more. */
function sharedCost(placings: Placing[]): number {
  const lengths = placings.map(({ date }) => date.line.words.length).sort((a, b) => a - b);
  const difference = (lengths.at(-1) ?? 0) - (lengths[0] ?? 0);
  const mean = meanBy(placings, ({ date, leg }) => departureCost(date, leg));
  return mean + Math.min(difference * COST.perWordOfDifference, COST.prose);
}

/** For legs that are printed alike, the number of lines from its departure at which every one has a date. */
export function sharedOffsets(legs: Leg[], dates: DateToken[]): Map<Leg, number> {
  const shared = new Map<Leg, number>();
  for (const alike of groupBy(legs, (leg) => shapeOf(leg).order).values()) {
    if (alike.length === 1) continue;
    const byOffset = groupBy(
      alike.flatMap((leg) => placingsOf(leg, dates)),
      ({ leg, date }) => date.line.index - anchorOf(leg).line.index,
    );
    const servesAll = (placings: Placing[]) => new Set(placings.map(({ leg }) => leg)).size === alike.length;
    const best = cheapest(byOffset, ([, placings]) =>
      servesAll(placings) ? sharedCost(placings) : Infinity,
    );
    if (best) for (const leg of alike) shared.set(leg, best[0]);
  }
  return shared;
}

/** "Return: Monday 10 June" under the last leg of the way out. */
export const headsNextJourney = ({ line }: DateToken, leg: Leg): boolean =>
  line.index > leg.last.line.index && means(line.labels[0], "inbound");

export const isLabelledBelow = ({ role, line }: DateToken, leg: Leg): boolean =>
  (role === "date" || role === "departure") && line.index === leg.last.line.index + 1;

/** It is below a leg, and among the lines of the next or labelled in that one's heading. */
export const opensNextLeg = (date: DateToken, leg: Leg, next: Leg): boolean =>
  date.line.index > leg.last.line.index &&
  (date.line.index >= next.first.line.index ||
    (date.role === "arrival" &&
      mentions(date.line, "departure") &&
      linesApart(date, next.first) <= linesApart(date, leg.last)));
