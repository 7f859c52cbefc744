import { daysBetween, type IsoDate, makeDate, weekdayOf } from "../../domain/time/dates";
import { yearOf } from "../infer-year";
import type { DateToken } from "./page";

export type Order = "day-first" | "month-first";

/** A trip that began a few days ago is likelier than one a year ahead. */
const PAST_DAY_COST = 6;
const LOOSE_YEAR_REACH = 2;
/** Wide enough to hold a 29 February. */
const YEAR_STEPS = [0, 1, -1, 2, -2];

export function remoteness(date: IsoDate, anchor: IsoDate): number {
  const days = daysBetween(anchor, date);
  return days < 0 ? -days * PAST_DAY_COST : days;
}

export const fitsWeekday = (token: DateToken, date: IsoDate) =>
  token.weekdays?.includes(weekdayOf(date)) ?? true;

export const printedYear = ({ year, isYearLoose }: DateToken, anchor: IsoDate) =>
  year && isYearLoose && Math.abs(year - yearOf(anchor)) > LOOSE_YEAR_REACH ? undefined : year;

/** The days that a token can mean, the nearest to the anchor first. */
export function candidatesOf(token: DateToken, order: Order, anchor: IsoDate): IsoDate[] {
  const isSwapped = token.order === "either" && order === "month-first";
  const [month, day] = isSwapped ? [token.day, token.month] : [token.month, token.day];
  const printed = printedYear(token, anchor);
  const years = printed ? [printed] : YEAR_STEPS.map((step) => yearOf(anchor) + step);
  return years
    .flatMap((year) => makeDate(year, month, day) ?? [])
    .sort((a, b) => remoteness(a, anchor) - remoteness(b, anchor));
}
