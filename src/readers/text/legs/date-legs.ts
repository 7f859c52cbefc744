import type { Doubt } from "../../../domain/intake/finding";
import { addDays, daysBetween, type IsoDate } from "../../../domain/time/dates";
import type { Calendar, DateReading } from "../calendar";
import type { Reading } from "../draft";
import { cheapest, present } from "../lists";
import { type DateToken, type Line, linesApart, linesBetween, positionOf, tokensAround } from "../page";
import { DAY_MINUTES } from "../tokens/times";
import { keysOf } from "../words";
import {
  anchorOf,
  DATE_REACH,
  departureCost,
  headsNextJourney,
  isLabelledBelow,
  opensNextLeg,
  sharedOffsets,
  TRAILING_LINES,
} from "./date-placing";
import { type FlightTime, flightTime } from "./flight-time";
import type { Leg, Stop } from "./leg";
import { MAX_DAYS_UNDER_WAY, mayBeOfALeg } from "./scoring";

export interface DatedLeg extends Leg {
  date: IsoDate;
  arrivalDate: IsoDate;
  dateDoubts: Doubt[];
  /** Its day is printed before any other part of it. */
  isDatedAbove: boolean;
  flight?: FlightTime;
}

const NO_DATE: Doubt = { about: "reading", reason: "No date was found for this leg, so its day is a guess." };

const LATE_ARRIVAL: Doubt = {
  about: "time",
  reason: "The printed day of arrival does not fit the flight's times.",
};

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
  return { arrivalDate: addDays(date, Number(arrives.minutes < departs.minutes)) };
}

function departureDateAmong(
  dates: DateToken[],
  leg: Leg,
  calendar: Calendar,
  usualOffset?: number,
): DateToken | undefined {
  const nearest = cheapest(dates, (date) => departureCost(date, leg, usualOffset));
  const twin = nearest && dates[dates.indexOf(nearest) - 1];
  if (!nearest || !twin || (nearest.role === "departure" && !nearest.isRoleFromAbove)) return nearest;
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

const townOf = (stop?: Stop) => keysOf(stop?.name ?? "")[0];

/** Only the printed length of a layover tells 25 hours from one. */
function waitsOverADay({ departs }: Leg, { arrives }: Leg, lines: Line[]): boolean {
  if (!departs || !arrives) return false;
  const wait = DAY_MINUTES + ((departs.minutes - arrives.minutes + DAY_MINUTES) % DAY_MINUTES);
  return linesBetween(lines, arrives.line.index, departs.line.index).some(({ durations }) =>
    durations.some(({ minutes }) => minutes === wait),
  );
}

/** A leg with no date of its own leaves on the day of its summary, or as soon as it can after the leg before. */
function followingOn(leg: Leg, before: DatedLeg, lines: Line[]): DateReading | undefined {
  const doubts = before.dateDoubts;
  if (leg.departs?.minutes === before.departs?.minutes || leg.from?.name === before.from?.name)
    return { date: before.date, doubts };
  const isNextDay = (leg.departs?.minutes ?? Infinity) < ((before.arrives ?? before.departs)?.minutes ?? 0);
  const date = addDays(before.arrivalDate, Number(isNextDay) + Number(waitsOverADay(leg, before, lines)));
  const connects = townOf(leg.from) === townOf(before.to);
  // With no date, no number and no link to the journey, these are other times, such as opening hours.
  if (!connects && !leg.service && leg.departs?.role !== "departure") return undefined;
  const isWayBack = leg.to?.name === before.from?.name;
  return { date, doubts: connects && !isWayBack ? doubts : [NO_DATE] };
}

/** Where a day heads its legs, a date below a connection's departure is that of its arrival, or of the next leg. */
function isPastConnection(
  date: DateToken,
  leg: Leg,
  { before, next }: { before?: DatedLeg; next?: Leg },
  { calendar, lines }: Reading,
): boolean {
  if (!before?.isDatedAbove || date.role || date.line.index <= anchorOf(leg).line.index) return false;
  if (townOf(leg.from) !== townOf(before.to) || townOf(leg.to) === townOf(before.from)) return false;
  if (date.line.index > leg.last.line.index) return next !== undefined;
  const start = followingOn(leg, before, lines);
  return start !== undefined && arrivalOf(leg, start.date).arrivalDate === calendar(date).date;
}

/** Gives each leg its days, from the top of the page down. A leg for which there is no date is left out. */
export function dateLegs(legs: Leg[], reading: Reading): DatedLeg[] {
  const { dates: all, calendar, lines } = reading;
  const ofLegs = all.filter(mayBeOfALeg);
  // A ticket may print no day but the one on which it is valid.
  const dates =
    ofLegs.length > 0 ? ofLegs : all.filter(({ role }) => role !== "issued").slice(0, legs.length);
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
        (date.line !== before?.last.line || date.line === leg.first.line) &&
        !headsNextJourney(date, leg),
    );
    usualOffset = shared.get(leg) ?? usualOffset;
    const lastLine = leg.last.line.index + (shared.has(leg) ? TRAILING_LINES : trailingLines);
    const nearest = departureDateAmong(
      near.filter((date) => date.line.index <= lastLine || (!next && isLabelledBelow(date, leg))),
      leg,
      calendar,
      usualOffset,
    );
    const own = nearest && isPastConnection(nearest, leg, { before, next }, reading) ? undefined : nearest;
    const start = own ? calendar(own) : before && followingOn(leg, before, lines);
    if (!start) return;
    if (own) usualOffset = own.line.index - anchorOf(leg).line.index;
    // Where the first leg has its date above it, a date below a leg heads the next one.
    if (!before && (usualOffset ?? 0) < 0) trailingLines = 0;

    const printed =
      own &&
      arrivalDateAmong(
        near.filter((date) => !next || !opensNextLeg(date, leg, next)),
        own,
        leg,
        calendar,
      );
    used.add(own).add(printed);
    const printedDay = printed
      ? calendar(printed).date
      : leg.arrives?.daysLater
        ? addDays(start.date, leg.arrives.daysLater)
        : undefined;

    const arrival = arrivalOf(leg, start.date, printedDay);
    const dateDoubts = present(
      ...start.doubts,
      ofLegs.length === 0 && own && NO_DATE,
      printedDay !== undefined && printedDay > arrival.arrivalDate && LATE_ARRIVAL,
    );
    const isDatedAbove = !own || own.line.index < leg.first.line.index;
    dated.push({ ...leg, date: start.date, dateDoubts, isDatedAbove, ...arrival });
  });
  return dated;
}
