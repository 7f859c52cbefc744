import type { Doubt } from "../../domain/intake/finding";
import { daysBetween, type IsoDate } from "../../domain/time/dates";
import { yearOf } from "../infer-year";
import { candidatesOf, fitsWeekday, type Order, printedYear } from "./date-candidates";
import { orderOf } from "./date-order";
import { textOf } from "./layout/rows";
import { present } from "./lists";
import type { DateToken, Page } from "./page";

export interface KnownDates {
  today: IsoDate;
  /** The date of the e-mail that the text came in. */
  sentOn?: IsoDate;
  /** The day that the document's barcode states. It stands in where the text prints none. */
  travelDay?: IsoDate;
}

export interface DateReading {
  date: IsoDate;
  doubts: Doubt[];
}

/** Gives a printed date its year and its order of day and month, by what the whole document shows. */
export type Calendar = (token: DateToken) => DateReading;

/** A receipt or a change may be sent when part of the trip is over. */
const RECEIPT_DELAY_DAYS = 21;
const YEAR_DAYS = 366;
const OLD_DATE_YEARS = 5;

/** The day that dates without a year are taken to be near. Nothing is sold more than a year ahead. */
interface Anchor {
  date: IsoDate;
  /** Absent when nothing in the document bears it out. */
  basis?: "booking" | "trip" | "weekday";
}

function anchorOf({ dates }: Page, order: Order, { today, sentOn }: KnownDates): Anchor {
  const nearest = (token?: DateToken) => token && candidatesOf(token, order, sentOn ?? today)[0];
  const full = dates.filter((token) => printedYear(token, sentOn ?? today));
  const bookedOn = nearest(full.find(({ role }) => role === "issued")) ?? sentOn;
  if (bookedOn) return { date: bookedOn, basis: "booking" };
  const short = dates.filter(({ year }) => !year);
  const shortDays = new Set(short.map(({ month, day }) => `${month}/${day}`));
  const repeated = nearest(full.find(({ month, day }) => shortDays.has(`${month}/${day}`)));
  if (repeated) return { date: repeated, basis: "trip" };
  const recent = full
    .filter(({ role }) => role !== "aside")
    .map(nearest)
    .find((date) => date && Math.abs(daysBetween(today, date)) < YEAR_DAYS);
  if (recent) return { date: recent < today ? recent : today, basis: "trip" };
  const hasFittingWeekday = short.some(
    (token) => token.weekdays && fitsWeekday(token, nearest(token) ?? today),
  );
  return { date: today, basis: hasFittingWeekday ? "weekday" : undefined };
}

function dayOf(token: DateToken, order: Order, anchor: Anchor): IsoDate {
  const all = candidatesOf(token, order, anchor.date);
  const earliest = anchor.basis === "booking" ? -RECEIPT_DELAY_DAYS : -YEAR_DAYS;
  const possible = all.filter(
    (date) => daysBetween(anchor.date, date) >= earliest && daysBetween(anchor.date, date) < YEAR_DAYS,
  );
  return possible.find((date) => fitsWeekday(token, date)) ?? possible[0] ?? all[0] ?? anchor.date;
}

/** Beside dates of about now, one from many years ago is a birthday or the small print's, even with no label. */
export function setOldDatesAside({ dates }: Page, { today, sentOn = today }: KnownDates): void {
  const ageOf = ({ year, isYearLoose }: DateToken) =>
    year && !isYearLoose ? yearOf(sentOn) - year : undefined;
  if (!dates.some((date) => ageOf(date) === 0 || ageOf(date) === -1)) return;
  for (const date of dates)
    if ((ageOf(date) ?? 0) > OLD_DATE_YEARS && date.role !== "departure") date.role = "aside";
}

export function calendarOf(page: Page, context: KnownDates): Calendar {
  const { order, isGuess } = orderOf(page, context.sentOn ?? context.today);

  const anchor = anchorOf(page, order, context);
  const read: Calendar = (token) => {
    const date = dayOf(token, order, anchor);
    const written = textOf(token.line, token);
    const isYearKnown =
      printedYear(token, anchor.date) || anchor.basis || (token.weekdays && fitsWeekday(token, date));
    const first = order === "day-first" ? "day" : "month";
    const doubts = present<Doubt>(
      !isYearKnown && { about: "year", reason: `"${written}" has no year, so ${yearOf(date)} is a guess.` },
      isGuess &&
        token.order === "either" && {
          about: "day-month-order",
          reason: `"${written}" was read with the ${first} first, but could be the other way round.`,
        },
      !fitsWeekday(token, date) && {
        about: "time",
        reason: `The weekday in "${written}" does not match its date.`,
      },
    );
    return { date, doubts };
  };
  const readings = new Map(page.dates.map((token) => [token, read(token)]));
  return (token) => readings.get(token) as DateReading;
}
