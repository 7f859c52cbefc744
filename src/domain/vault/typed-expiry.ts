import { fold } from "../fold";
import { type IsoDate, isIsoDate } from "../time/dates";
import { type DateHabits, parseTypedDate } from "../time/typed";

/** A date that was typed without a year lands near this one, and so gives itself away. */
const NO_YEAR = "1001-01-01";
const EARLIEST_EXPIRY = "1900";
const LONE_MONTH = /^[\s.,/年-]*(\d\d?|[^\d\s.,/年月-]+)[\s.,/月-]*$/;
const MOST_YEARS_AHEAD = 50;

const endOfMonth = (date: IsoDate) =>
  [31, 30, 29, 28].map((day) => `${date.slice(0, 8)}${day}`).find(isIsoDate);

/** An expiry can lie years away on either side, so its year is never guessed. `05/2031` means that month's end. */
export function parseTypedExpiry(text: string, habits: DateHabits, today: IsoDate): IsoDate | undefined {
  const plain = fold(text);
  const fullYear = /\d{4}/.exec(plain)?.[0];
  const date = parseTypedDate(plain, habits, NO_YEAR);
  if (!date) {
    const month = fullYear && LONE_MONTH.exec(plain.replace(fullYear, ""))?.[1];
    const firstOfMonth = month && parseTypedDate(`${fullYear} ${month} 1`, habits, today);
    return firstOfMonth ? endOfMonth(firstOfMonth) : undefined;
  }
  if (date < EARLIEST_EXPIRY) return undefined;
  const isLastCentury =
    !fullYear && Number.parseInt(date, 10) > Number.parseInt(today, 10) + MOST_YEARS_AHEAD;
  return isLastCentury ? `19${date.slice(2)}` : date;
}
