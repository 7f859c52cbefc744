import { categoryOf, isJourney, isStay } from "../events/category";
import type { Place } from "../records/event";
import { dateOf, hasTime, timeOf } from "../time/dates";
import { type Finding, hasDoubt } from "./finding";
import { isSameName } from "./same-name";

/** What tells one leg or stay from another. A stored event is compared by its wall times. */
export type Booking = Pick<
  Finding,
  | "type"
  | "kind"
  | "title"
  | "start"
  | "end"
  | "origin"
  | "destination"
  | "number"
  | "locationText"
  | "bookingRef"
  | "doubts"
>;

/** True when two values agree, false when they conflict, and nothing when either is missing. */
type Agreement = boolean | undefined;

const agree = <T>(
  a: T | undefined,
  b: T | undefined,
  same = (x: T, y: T): Agreement => x === y,
): Agreement => (a && b ? same(a, b) : undefined);

/** A reference or a number as it is compared. */
export const plainCode = (text: string): string => text.toUpperCase().replace(/[\s.-]/g, "");

export const isOnlyCode = (place: Place): boolean => place.name === place.code;

export const placesAgree = (first: Place | undefined, second: Place | undefined): Agreement =>
  agree(first, second, (a, b) => {
    if (a.code && a.code.length === b.code?.length) return a.code === b.code;
    return isOnlyCode(a) || isOnlyCode(b) ? undefined : isSameName(a.name, b.name);
  });

function isSameFlightNumber(a: string, b: string): boolean {
  const [first, second] = [a, b].map((number) => /^([A-Z]{3}|..)0*(.*)$/.exec(plainCode(number)) ?? []);
  // An airline has a code of two letters and one of three: U2 and EZY.
  return (
    first?.[2] === second?.[2] && (first?.[1] === second?.[1] || first?.[1]?.length !== second?.[1]?.length)
  );
}

const isSameTrainNumber = (a: string, b: string) =>
  (/[1-9]\d*/.exec(a)?.[0] ?? a) === (/[1-9]\d*/.exec(b)?.[0] ?? b);

function isSameDay(a: Booking, b: Booking): boolean {
  if (!a.doubts && !b.doubts) return dateOf(a.start) === dateOf(b.start);
  const [year, month, day] = dateOf(a.start).split("-");
  const written = hasDoubt(a, "year") || hasDoubt(b, "year") ? `${year}${b.start.slice(4)}` : b.start;
  const mayBeSwapped = hasDoubt(a, "day-month-order") || hasDoubt(b, "day-month-order");
  return (
    written.startsWith(`${year}-${month}-${day}`) ||
    (mayBeSwapped && written.startsWith(`${year}-${day}-${month}`))
  );
}

const namesOf = ({ title, locationText }: Booking) => [title, locationText].flatMap((name) => name || []);

function timesAgree(a: Booking, b: Booking): Agreement {
  const time = agree(timeOf(a.start), timeOf(b.start));
  // A guessed time that differs from a sure one shows only that the guess was wrong.
  return time || hasDoubt(a, "time") === hasDoubt(b, "time") ? time : undefined;
}

function compare(a: Booking, b: Booking) {
  const names = namesOf(a).flatMap((name) => namesOf(b).map((other) => isSameName(name, other)));
  return {
    time: timesAgree(a, b),
    end: agree(a.end, b.end, (x, y) => (hasTime(x) && hasTime(y) ? timeOf(x) === timeOf(y) : undefined)),
    from: placesAgree(a.origin, b.origin),
    to: placesAgree(a.destination, b.destination),
    number: agree(
      a.number,
      b.number,
      a.type === "flight" || b.type === "flight" ? isSameFlightNumber : isSameTrainNumber,
    ),
    name: names.length > 0 ? names.includes(true) : undefined,
    reference: agree(a.bookingRef, b.bookingRef, (x, y) => plainCode(x) === plainCode(y)),
  };
}

function isSameLeg(a: Booking, b: Booking): boolean {
  const { time, end, from, to, number, reference } = compare(a, b);
  const isFlight = a.type === "flight";
  // Stations have other names in other languages, so the timetable outweighs them.
  if (from === false || to === false) return Boolean(!isFlight && time && (number ?? end));
  // An airline flies a number once a day, while a local train's line runs all day.
  if (number && isFlight) return true;
  if (time === false) return false;
  // A codeshare has two numbers.
  if (number === false) return Boolean(time && from && to);
  return Boolean(
    number ||
      (from && to) ||
      (time ? from || to || end || reference : reference && (from || to || !(a.origin || b.origin))),
  );
}

/** The same leg, stay or event on the same day, whoever travels and under whichever reference. */
export function isSameBooking(a: Booking, b: Booking): boolean {
  if (!isSameDay(a, b)) return false;
  // Only a flight or a stay remains itself at another hour. This spares a long list the comparing of names.
  if (timesAgree(a, b) === false && a.type !== "flight" && !isStay(a)) return false;
  const { time, end, number, name, reference } = compare(a, b);
  // A calendar calls a dinner an event, and an airline calls a train a flight.
  if (categoryOf(a) !== categoryOf(b))
    return Boolean((number && time !== false) || (time && (name || (reference && end !== false))));
  if (isJourney(a)) return isSameLeg(a, b);
  if (isStay(a)) return Boolean(name || reference || (name === undefined && reference === undefined));
  return Boolean(name || (time ? reference || name === undefined : reference && name === undefined));
}

/**
 * `later` may replace `earlier`, as a change or a cancellation does: the same reference for the same route or
 * place, on any day. Ask only once no event is the same booking, since one reference can cover a route twice.
 */
export function isRebookingOf(later: Booking, earlier: Booking): boolean {
  if (categoryOf(later) !== categoryOf(earlier)) return false;
  const { from, to, name, reference } = compare(later, earlier);
  return Boolean(reference && (isJourney(later) ? from && to : name !== false));
}

/** For two readings of one file, which need less in common: nothing in them says that they are two things. */
export function mayBeSameBooking(a: Booking, b: Booking): boolean {
  if (!isSameDay(a, b)) return false;
  const { time, from, to, number } = compare(a, b);
  if (categoryOf(a) !== categoryOf(b)) return Boolean(time && !isStay(a) && !isStay(b));
  if (!isJourney(a) || (number && time !== false && !placesAgree(a.destination, b.origin))) return true;
  const agreements = [time, from, to, number];
  return agreements.filter((it) => it === false).length <= agreements.filter((it) => it).length / 2;
}
