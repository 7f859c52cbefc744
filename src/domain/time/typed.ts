import { fold } from "../fold";
import { addDays, daysBetween, type IsoDate, makeDate, twoDigits } from "./dates";

export interface DateHabits {
  /** How the device's locale orders `05/10/2027`. */
  order: "dmy" | "mdy" | "ymd";
  /** The locale's names of each month, January first. */
  monthNames: string[][];
}

const ENGLISH_MONTHS =
  "january february march april may june july august september october november december".split(" ");
const MAX_TYPED_LENGTH = 60;
// A date without a year is taken to lie ahead, unless it has only just passed.
const RECENT_DAYS = 45;

function monthNamed(word: string, habits: DateHabits): number | undefined {
  const fits = (name: string) => name === word || (word.length >= 3 && name.startsWith(word));
  const local = habits.monthNames.findIndex((names) => names.map(fold).some(fits));
  const index = local >= 0 ? local : ENGLISH_MONTHS.findIndex(fits);
  return index >= 0 ? index + 1 : undefined;
}

function dateFrom(year: string | undefined, month: number, day: number, near: IsoDate): IsoDate | undefined {
  if (year) return makeDate(Number(year.length === 2 ? `20${year}` : year), month, day);
  const nearYear = Number(near.slice(0, 4));
  return [nearYear - 1, nearYear, nearYear + 1]
    .map((candidate) => makeDate(candidate, month, day))
    .find((date) => date && daysBetween(near, date) >= -RECENT_DAYS);
}

/** Reads `2027-05-10`, `10.5.27`, `10 May`, `May 10th, 2027`, `10MAY27` or `2027年5月10日`. */
export function parseTypedDate(text: string, habits: DateHabits, near: IsoDate): IsoDate | undefined {
  if (text.length > MAX_TYPED_LENGTH) return undefined;
  const plain = fold(text)
    .trim()
    .replace(/^(20\d\d)([01]\d)(\d\d)$/, "$1-$2-$3");
  const numbers: string[] = plain.match(/\d+/g) ?? [];
  const yearFirst =
    numbers[0]?.length === 4 || (habits.order === "ymd" && numbers.length === 3 && numbers[2]?.length !== 4);
  const year = yearFirst ? numbers.shift() : undefined;
  // The last such word, since a weekday before it can look like a month: "mar. 11 mai".
  const named = plain
    .split(/[\d\s.,/-]+/)
    .flatMap((word) => monthNamed(word, habits) ?? [])
    .pop();
  const [first, second, third] = numbers;
  if (numbers.length > (named ? 2 : 3) - Number(yearFirst)) return undefined;
  if (named) return dateFrom(year ?? second, named, Number(first), near);
  const monthFirst = dateFrom(year ?? third, Number(first), Number(second), near);
  if (yearFirst) return monthFirst;
  const dayFirst = dateFrom(third, Number(second), Number(first), near);
  // Nobody who writes dates with dots puts the month first.
  return habits.order === "dmy" || plain.includes(".") ? (dayFirst ?? monthFirst) : (monthFirst ?? dayFirst);
}

/** For a plan: a date without a year is the next such day, even if it has only just passed. */
export const parseComingDate: typeof parseTypedDate = (text, habits, today) =>
  parseTypedDate(text, habits, addDays(today, RECENT_DAYS));

/** Reads `8:05`, `0805`, `8.05`, `20h05`, `8 pm` or `8時5分` as `HH:mm`. */
export function parseTypedTime(text: string): string | undefined {
  const plain = fold(text)
    .replace(/\s/g, "")
    .replace(/時(\d)分/, ":0$1");
  const match = /^(\d{1,2})(?:[:.,h時]?(\d\d))?(?::00)?(?:h|uhr|時|分|([ap])\.?m?\.?)?$/.exec(plain);
  if (!match) return undefined;
  const [, typedHour, minute = "00", half] = match;
  const hour = Number(typedHour);
  if (Number(minute) > 59 || hour > (half ? 12 : 23) || (half && hour === 0)) return undefined;
  return `${twoDigits(half ? (hour % 12) + (half === "p" ? 12 : 0) : hour)}:${minute}`;
}
