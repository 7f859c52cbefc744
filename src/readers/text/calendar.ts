import type { Doubt } from "../../domain/intake/finding";
import { daysBetween, type IsoDate, makeDate, weekdayOf } from "../../domain/time/dates";
import { textOf } from "./layout/rows";
import { cheapest, present } from "./lists";
import type { DateToken, Page } from "./page";

export interface ReadingContext {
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

type Order = "day-first" | "month-first";

/** A trip that began a few days ago is likelier than one a year ahead. */
const PAST_DAY_COST = 6;
const LOOSE_YEAR_REACH = 2;
/** A receipt or a change may be sent when part of the trip is over. */
const RECEIPT_DELAY_DAYS = 21;
const YEAR_DAYS = 366;
/** Wide enough to hold a 29 February. */
const YEAR_STEPS = [0, 1, -1, 2, -2];

const yearOf = (date: IsoDate) => Number(date.slice(0, 4));

function remoteness(date: IsoDate, anchor: IsoDate): number {
  const days = daysBetween(anchor, date);
  return days < 0 ? -days * PAST_DAY_COST : days;
}

const fitsWeekday = (token: DateToken, date: IsoDate) => token.weekdays?.includes(weekdayOf(date)) ?? true;

const printedYear = ({ year, isYearLoose }: DateToken, anchor: IsoDate) =>
  year && isYearLoose && Math.abs(year - yearOf(anchor)) > LOOSE_YEAR_REACH ? undefined : year;

/** The days that a token can mean, the nearest to the anchor first. */
function candidatesOf(token: DateToken, order: Order, anchor: IsoDate): IsoDate[] {
  const isSwapped = token.order === "either" && order === "month-first";
  const [month, day] = isSwapped ? [token.day, token.month] : [token.month, token.day];
  const printed = printedYear(token, anchor);
  const years = printed ? [printed] : YEAR_STEPS.map((step) => yearOf(anchor) + step);
  return years
    .flatMap((year) => makeDate(year, month, day) ?? [])
    .sort((a, b) => remoteness(a, anchor) - remoteness(b, anchor));
}

function orderOf(page: Page, anchor: IsoDate): { order: Order; isGuess: boolean } {
  const orders: Order[] = ["day-first", "month-first"];
  const open = page.dates.filter((token) => token.order === "either");
  const nearest = (token: DateToken, order: Order) => candidatesOf(token, order, anchor)[0] ?? anchor;
  const spelled = new Set([
    anchor,
    ...page.dates.filter((token) => !token.order).map((token) => nearest(token, "day-first")),
  ]);
  const proofs: ((order: Order) => boolean)[] = [
    (order) =>
      page.dates.some(
        (token) => token.order === order && (token.year !== undefined || open.every(({ year }) => !year)),
      ),
    (order) => open.every((token) => fitsWeekday(token, nearest(token, order))),
    (order) => open.some((token) => spelled.has(nearest(token, order))),
    (order) => page.languages.some((language) => language.dateOrder === order),
  ];
  for (const proof of proofs) {
    const [order, other] = orders.filter(proof);
    if (order && !other) return { order, isGuess: false };
  }
  const usual: Order =
    page.prices.some(({ money }) => money.currency === "USD") ||
    page.times.some((time) => /m\.?$/i.test(textOf(time.line, time)))
      ? "month-first"
      : "day-first";
  const cost = (order: Order) => {
    const days = open.map((token) => remoteness(nearest(token, order), anchor));
    return days.reduce((worst, count) => Math.max(worst, count), 0) * (order === usual ? 1 : 2);
  };
  return { order: cheapest(orders, cost) ?? usual, isGuess: true };
}

export function calendarOf(page: Page, { today, sentOn }: ReadingContext): Calendar {
  const received = sentOn ?? today;
  const { order, isGuess } = orderOf(page, received);
  const dated = page.dates.filter((token) => printedYear(token, received));
  const dateOfToken = (token?: DateToken) => token && candidatesOf(token, order, received)[0];
  // Nothing is sold more than a year ahead, so any full date of the booking settles the years of the rest.
  const bookedOn = dateOfToken(dated.find(({ role }) => role === "issued")) ?? sentOn;
  const stated =
    bookedOn ??
    dated.map(dateOfToken).find((date) => date && Math.abs(daysBetween(received, date)) < YEAR_DAYS);
  const anchor = stated ?? today;
  const isAnchorBorneOut =
    stated ||
    page.dates.some(
      (token) =>
        token.weekdays && fitsWeekday(token, candidatesOf(token, order, anchor)[0] ?? anchor) && !token.year,
    );

  const read: Calendar = (token) => {
    const all = candidatesOf(token, order, anchor);
    // Nothing is booked for a day that has passed.
    const candidates =
      bookedOn && all.length > 1
        ? all.filter((date) => daysBetween(bookedOn, date) >= -RECEIPT_DELAY_DAYS)
        : all;
    const fitting = candidates.find(
      (date) =>
        fitsWeekday(token, date) &&
        (candidates.length === 1 || Math.abs(daysBetween(anchor, date)) < YEAR_DAYS),
    );
    const date = fitting ?? candidates[0] ?? anchor;
    const written = textOf(token.line, token);
    const isYearKnown = printedYear(token, anchor) || isAnchorBorneOut || (token.weekdays && fitting);
    return {
      date,
      doubts: present<Doubt>(
        !isYearKnown && { about: "year", reason: `"${written}" has no year, so ${yearOf(date)} is a guess.` },
        token.order === "either" &&
          isGuess && {
            about: "day-month-order",
            reason: `"${written}" was read with the ${order === "day-first" ? "day" : "month"} first, but could be the other way round.`,
          },
        !fitsWeekday(token, date) && {
          about: "reading",
          reason: `The weekday in "${written}" does not match its date.`,
        },
      ),
    };
  };
  const readings = new Map(page.dates.map((token) => [token, read(token)]));
  return (token) => readings.get(token) as DateReading;
}
