import { minBy } from "es-toolkit/array/minBy";
import type { Doubt } from "../domain/intake/finding";
import { addDays, daysBetween, type IsoDate } from "../domain/time/dates";

export interface InferredDate {
  date: IsoDate;
  doubt?: Doubt;
}

/** A day that comes round each year. Nothing in a year that lacks it. */
export type YearlyDay = (year: number) => IsoDate | undefined;

/** A date of issue as ticket codes abbreviate it. */
export interface ShortIssueDate {
  lastDigitOfYear: number;
  dayOfYear: number;
}

export const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));

export const dayOfYear =
  (day: number): YearlyDay =>
  (year) => {
    const date = addDays(`${year}-01-01`, day - 1);
    return yearOf(date) === year ? date : undefined;
  };

const datesAround = (day: YearlyDay, date: IsoDate) =>
  [-1, 0, 1].flatMap((step) => day(yearOf(date) + step) ?? []);

const nearestTo = (anchor: IsoDate, dates: IsoDate[]): IsoDate | undefined =>
  minBy(dates, (date) => Math.abs(daysBetween(anchor, date)));

/** A ticket is issued in its issuer's zone, where it can already be the day after the journey's. */
export const firstSinceIssue = (day: YearlyDay, issuedOn: IsoDate): IsoDate | undefined =>
  datesAround(day, issuedOn).find((date) => daysBetween(issuedOn, date) >= -1);

/** In the latest year with that last digit, up to next year. */
export function issueDate(issued: ShortIssueDate, today: IsoDate): IsoDate | undefined {
  const nextYear = yearOf(today) + 1;
  return dayOfYear(issued.dayOfYear)(nextYear - ((nextYear - issued.lastDigitOfYear) % 10));
}

/** The year follows from the date of issue. Without one it is a guess, and says so. */
export function inferYear(day: YearlyDay, today: IsoDate, issuedOn?: IsoDate): InferredDate | undefined {
  const sinceIssue = issuedOn && firstSinceIssue(day, issuedOn);
  if (sinceIssue) return { date: sinceIssue };
  const date = nearestTo(today, datesAround(day, today));
  if (!date) return undefined;
  return {
    date,
    doubt: { about: "year", reason: `The ticket's code has no year, so ${yearOf(date)} is a guess.` },
  };
}
