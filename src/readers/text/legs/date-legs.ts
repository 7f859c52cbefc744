import type { Doubt } from "../../../domain/intake/finding";
import { addDays, daysBetween, type IsoDate } from "../../../domain/time/dates";
import type { Calendar, DateReading } from "../calendar";
import type { Reading } from "../draft";
import { cheapest, groupBy } from "../lists";
import { type DateToken, inSameColumn, linesApart, positionOf, type Token, tokensAround } from "../page";
import { keysOf } from "../words";
import { type FlightTime, flightTime } from "./flight-time";
import { type Leg, type Stop, shapeOf } from "./leg";
import { isLabelledOtherwise, MAX_DAYS_UNDER_WAY, mayBeOfALeg } from "./scoring";

export interface DatedLeg extends Leg {
  date: IsoDate;
  arrivalDate: IsoDate;
  dateDoubts: Doubt[];
  flight?: FlightTime;
}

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
const DATE_REACH = { count: 6, lines: 80 };
/** How far past its last token a leg's date may stand, where other legs follow. */
const TRAILING_LINES = 6;

const NO_DATE: Doubt = { about: "reading", reason: "No date was found for this leg, so its day is a guess." };

const anchorOf = (leg: Leg): Token => leg.departs ?? leg.service ?? leg.first;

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
function departureCost(date: DateToken, leg: Leg, usualOffset?: number): number {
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

function arrivalOf(leg: Leg, date: IsoDate, printed?: IsoDate): Pick<DatedLeg, "arrivalDate" | "flight"> {
  const { departs, arrives, from, to } = leg;
  if (!departs || !arrives) return { arrivalDate: date };
  if (from?.airport && to?.airport) {
    const flight = flightTime(
      { airport: from.airport, minutes: departs.minutes },
      { airport: to.airport, minutes: arrives.minutes },
      date,
    );
    return { flight, arrivalDate: addDays(date, flight.daysLater) };
  }
  if (printed && printed > date) return { arrivalDate: printed };
  return { arrivalDate: addDays(date, arrives.daysLater ?? Number(arrives.minutes < departs.minutes)) };
}

function departureDateAmong(
  dates: DateToken[],
  leg: Leg,
  calendar: Calendar,
  usualOffset?: number,
): DateToken | undefined {
  const nearest = cheapest(dates, (date) => departureCost(date, leg, usualOffset));
  const twin = nearest && dates[dates.indexOf(nearest) - 1];
  if (!nearest || !twin || nearest.role === "departure") return nearest;
  // Of an overnight leg's two dates, the arrival's may be the nearer.
  return linesApart(twin, nearest) <= TRAILING_LINES &&
    calendar(twin).date !== calendar(nearest).date &&
    arrivalOf(leg, calendar(twin).date).arrivalDate === calendar(nearest).date
    ? twin
    : nearest;
}

/** It is labelled so, or stands to the arrival as the departure's date stands to the departure. */
function arrivalDateAmong(
  dates: DateToken[],
  own: DateToken,
  leg: Leg,
  calendar: Calendar,
): DateToken | undefined {
  const offset = own.line.index - anchorOf(leg).line.index;
  return dates.find((date) => {
    const days = daysBetween(calendar(own).date, calendar(date).date);
    const isPlaced = date.role === "arrival" || date.line.index - offset === leg.arrives?.line.index;
    return isPlaced && positionOf(date) > positionOf(own) && days >= 0 && days <= MAX_DAYS_UNDER_WAY;
  });
}

/** A leg with no date of its own leaves on the day of its summary, or as soon as it can after the leg before. */
function followingOn(leg: Leg, before: DatedLeg): DateReading | undefined {
  const doubts = before.dateDoubts;
  if (leg.departs?.minutes === before.departs?.minutes || leg.from?.name === before.from?.name)
    return { date: before.date, doubts };
  const isNextDay = (leg.departs?.minutes ?? Infinity) < ((before.arrives ?? before.departs)?.minutes ?? 0);
  const date = addDays(before.arrivalDate, Number(isNextDay));
  const townOf = (stop?: Stop) => keysOf(stop?.name ?? "")[0];
  const connects = townOf(leg.from) === townOf(before.to);
  // With no date, no number and no link to the journey, these are other times, such as opening hours.
  if (!connects && !leg.service && leg.departs?.role !== "departure") return undefined;
  const isWayBack = leg.to?.name === before.from?.name;
  return { date, doubts: connects && !isWayBack ? doubts : [NO_DATE] };
}

/** For legs that are printed alike, the number of lines from its departure at which every one has a date. */
function sharedOffsets(legs: Leg[], dates: DateToken[]): Map<Leg, number> {
  const shared = new Map<Leg, number>();
  for (const alike of groupBy(legs, (leg) => shapeOf(leg).order).values()) {
    const placings = alike.flatMap((leg) =>
      tokensAround(dates, anchorOf(leg), DATE_REACH)
        .filter(
          ({ line }) =>
            line.index >= leg.first.line.index - TRAILING_LINES &&
            line.index <= leg.last.line.index + TRAILING_LINES,
        )
        .map((date) => ({
          leg,
          offset: date.line.index - anchorOf(leg).line.index,
          cost: departureCost(date, leg),
          words: date.line.words.length,
        })),
    );
    const [offset] =
      cheapest(
        groupBy(placings, ({ offset }) => offset),
        ([, found]) => {
          if (new Set(found.map(({ leg }) => leg)).size < alike.length) return Infinity;
          // A sentence above the first leg may hold a date just where the others have their neighbours'.
          const words = found.map((placing) => placing.words).sort((a, b) => a - b);
          const difference = (words.at(-1) ?? 0) - (words[0] ?? 0);
          return (
            found.reduce((sum, { cost }) => sum + cost, 0) / found.length +
            Math.min(difference * COST.perWordOfDifference, COST.prose)
          );
        },
      ) ?? [];
    if (offset !== undefined && alike.length > 1) for (const leg of alike) shared.set(leg, offset);
  }
  return shared;
}

/** Gives each leg its days, from the top of the page down. A leg for which there is no date is left out. */
export function dateLegs(legs: Leg[], { dates: all, calendar }: Reading): DatedLeg[] {
  const ofLegs = all.filter(mayBeOfALeg);
  // A ticket may print no day but the one on which it is valid.
  const dates = ofLegs.length > 0 ? ofLegs : all.filter(({ role }) => role !== "issued");
  const dated: DatedLeg[] = [];
  const used = new Set<DateToken | undefined>();
  const shared = sharedOffsets(legs, dates);
  let usualOffset: number | undefined;
  let trailingLines = legs.length > 1 ? TRAILING_LINES : DATE_REACH.lines;
  legs.forEach((leg, index) => {
    const [before, next] = [dated.at(-1), legs[index + 1]];
    const opening = before ? positionOf(before.arrives ?? anchorOf(before)) : -1;
    const closing = next ? positionOf(anchorOf(next)) : Infinity;
    const near = tokensAround(dates, anchorOf(leg), DATE_REACH).filter(
      (date) =>
        !used.has(date) &&
        positionOf(date) > opening &&
        positionOf(date) < closing &&
        (date.line !== before?.last.line || date.line === leg.first.line),
    );
    usualOffset = shared.get(leg) ?? usualOffset;
    const lastLine = leg.last.line.index + (shared.has(leg) ? TRAILING_LINES : trailingLines);
    const own = departureDateAmong(
      near.filter((date) => date.line.index <= lastLine),
      leg,
      calendar,
      usualOffset,
    );
    const start = own ? calendar(own) : before && followingOn(leg, before);
    if (!start) return;
    if (own) usualOffset = own.line.index - anchorOf(leg).line.index;
    // Where the first leg has its date above it, a date below a leg heads the next one.
    if (!before && (usualOffset ?? 0) < 0) trailingLines = 0;
    const printed = own && arrivalDateAmong(near, own, leg, calendar);
    used.add(own).add(printed);
    dated.push({
      ...leg,
      date: start.date,
      dateDoubts: start.doubts,
      ...arrivalOf(leg, start.date, printed && calendar(printed).date),
    });
  });
  return dated;
}
