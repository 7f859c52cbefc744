import { sumBy } from "es-toolkit/math/sumBy";
import { daysBetween } from "../../../domain/time/dates";
import type { Calendar } from "../calendar";
import { isOfTheTrip, type Reading } from "../draft";
import { inSameColumn, type Line, type PlaceToken, positionOf, type TimeToken, type Token } from "../page";
import { isLabelled } from "../tokens/labels";
import { MAX_TIME_GAP } from "../tokens/times";
import type { Role } from "../vocabulary/language";
import type { Extent, Times } from "./leg";

/** What speaks for and against a reading, whatever its mode. */
const POINTS = {
  bothTimes: 3,
  timesOnOneLine: 0.5,
  labelAgrees: 1,
  labelContradicts: -4,
  headingContradicts: -2,
  labelledOtherwise: -2,
  mixedNotation: -3,
  passedOver: -1.5,
  parallel: 1,
  perLine: -0.15,
};
const TIME_REACH = { count: 3, lines: 14 };
const MAX_PLACES_PASSED = 4;
export const MAX_DAYS_UNDER_WAY = 3;
const MAX_CHECK_IN_MINUTES = 75;
const FULL_STRENGTH = 3;
const NOT_OF_A_LEG: (Role | undefined)[] = ["boarding", "checkIn", "checkOut", "pickUp", "dropOff", "doors"];

const MAY_BE_HEADINGS: (Role | undefined)[] = ["checkIn", "aside", "previous"];

export interface ScoredTimes extends Times {
  departs: TimeToken;
  score: number;
}

export interface PlacePair<T> {
  from?: T;
  to?: T;
  score: number;
}

/** "Until 3 May, 23:59", but not the end of "10:00 until 12:00". */
function isDeadline(token: Token): boolean {
  const { line } = token;
  const date = line.dates.find(({ end }) => end <= token.start && token.start - end <= MAX_TIME_GAP);
  return isLabelled(line, date ?? token, "until") && line.times.every(({ start }) => start >= token.start);
}

export const isLabelledOtherwise = (token?: Token): boolean =>
  token !== undefined && (!isOfTheTrip(token) || NOT_OF_A_LEG.includes(token.role) || isDeadline(token));

/** A label further up counts against a time without ruling it out, unless it says that it is for boarding. */
export const mayBeOfALeg = (token: Token): boolean =>
  !isLabelledOtherwise(token) || (token.isRoleFromAbove === true && MAY_BE_HEADINGS.includes(token.role));

const isLeaving = (token?: Token) => token?.role === "departure" || token?.role === "from";
const isReaching = (token?: Token) => token?.role === "arrival" || token?.role === "to";

const contradiction = (token?: Token) =>
  token?.isRoleFromAbove ? POINTS.headingContradicts : POINTS.labelContradicts;

const directionPoints = (start: Token, end?: Token) =>
  (Number(isLeaving(start)) + Number(isReaching(end))) * POINTS.labelAgrees +
  (isReaching(start) ? contradiction(start) : 0) +
  (isLeaving(end) ? contradiction(end) : 0) +
  [start, end].filter((token) => isLabelledOtherwise(token) && token?.role !== "previous").length *
    POINTS.labelledOtherwise;

const areRowsOfTwoLegs = (...lines: [Line, Line]) =>
  lines[0] !== lines[1] && lines.every(({ services, times }) => services.length === 1 && times.length > 1);

const isPlainlyDeparture = (time: TimeToken) =>
  time.line.times.length === 1 &&
  !time.line.isProse &&
  time.role === "departure" &&
  isLabelled(time.line, time, "departure");

/** Times on these two lines may be the two ends of one leg. */
function mayPair(upper: Line, lower: Line, calendar: Calendar): boolean {
  if (lower.index - upper.index > TIME_REACH.lines) return false;
  if (areRowsOfTwoLegs(upper, lower)) return false;
  const [first, second] = [upper, lower].map(({ dates }) => (dates.length === 1 ? dates[0] : undefined));
  if (upper === lower || !first || !second) return true;
  // Rows that each have a date and a price are entries of a statement or a list of offers.
  if (upper.prices.length > 0 && lower.prices.length > 0) return false;
  return Math.abs(daysBetween(calendar(first).date, calendar(second).date)) <= MAX_DAYS_UNDER_WAY;
}

/** In a row, such a time between the departure and the arrival is when check-in closes. */
const isShortlyBefore = (time: TimeToken, departs: TimeToken) =>
  time.minutes < departs.minutes && departs.minutes - time.minutes <= MAX_CHECK_IN_MINUTES;

/** Each time as a departure: alone, and with each of the next few as its arrival. */
export function timePairs({ times: all, calendar }: Reading): ScoredTimes[] {
  const times = all.filter(mayBeOfALeg);
  return times.flatMap((departs, index) => [
    { departs, score: directionPoints(departs) },
    ...times.slice(index + 1, index + 1 + TIME_REACH.count).flatMap((arrives, count, following) => {
      if (!mayPair(departs.line, arrives.line, calendar) || isPlainlyDeparture(arrives)) return [];
      const passed = following.slice(0, count).filter((time) => !isShortlyBefore(time, departs)).length;
      const notation = departs.notation === arrives.notation ? 0 : POINTS.mixedNotation;
      const score =
        POINTS.bothTimes +
        directionPoints(departs, arrives) +
        notation +
        passed * POINTS.passedOver +
        (departs.line === arrives.line ? POINTS.timesOnOneLine : 0);
      return { departs, arrives, score };
    }),
  ]);
}

/** Each place as an origin with each of the next few as its destination, and alone where a label says which it is. */
export function placePairs<T extends PlaceToken>(
  places: T[],
  isSame: (a: T, b: T) => boolean,
): PlacePair<T>[] {
  return places.flatMap((from, index) => {
    const following = places.slice(index + 1, index + 2 + MAX_PLACES_PASSED);
    const pairs = following.flatMap((to, count): PlacePair<T>[] => {
      if (isSame(from, to)) return [];
      const passed = following.slice(0, count).filter((other) => !isSame(other, from) && !isSame(other, to));
      const passedStrength = sumBy(passed, ({ strength }) => strength) / FULL_STRENGTH;
      const score = from.strength + to.strength + passedStrength * POINTS.passedOver;
      // "To Paris from London".
      const isReversed =
        from.role === "to" && from.line === to.line && isLeaving(to) && !isLeaving(places[index - 1]);
      return [
        isReversed ? { from: to, to: from, score } : { from, to, score: score + directionPoints(from, to) },
      ];
    });
    if (isLeaving(from)) pairs.push({ from, score: from.strength });
    if (isReaching(from)) pairs.push({ to: from, score: from.strength });
    return pairs;
  });
}

/** A document sets the destination by the arrival just as it sets the origin by the departure. */
export function parallelPoints({ departs, arrives }: Times, { from, to }: PlacePair<Token>): number {
  if (!departs || !arrives || !from || !to) return 0;
  const isLevel = from.line.index - departs.line.index === to.line.index - arrives.line.index;
  const isSameSide = positionOf(from) < positionOf(departs) === positionOf(to) < positionOf(arrives);
  const isAligned =
    departs.line === arrives.line
      ? inSameColumn(from, departs) === inSameColumn(to, arrives)
      : inSameColumn(from, to);
  return (POINTS.parallel * (Number(isLevel) + Number(isSameSide) + Number(isAligned))) / 3;
}

export const spreadPoints = ({ first, last }: Extent): number =>
  (last.line.depth - first.line.depth) * POINTS.perLine;
