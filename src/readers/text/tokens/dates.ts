import { makeDate } from "../../../domain/time/dates";
import type { DateToken, Line, Token } from "../page";
import { LANGUAGES } from "../vocabulary/all-languages";
import { monthNamed, weekdaysNamed } from "../vocabulary/calendar-names";
import type { Language } from "../vocabulary/language";
import { english } from "../vocabulary/languages/english";
import { isCapitalised, isJapanese, LETTERS, type Span } from "../words";
import { claim, inLineOrder, isUnread, strikeOut } from "./claim";
import { isLabelled } from "./labels";

type WrittenDate = Omit<DateToken, keyof Token>;

const LEAP_YEAR = 2000;
const ABBREVIATION_LENGTH = 4;
const YEAR = "(?:19|20)\\d\\d";
const MONTH = `([${LETTERS}]{3,12})(?![${LETTERS}])`;
const ORDINAL = "(?:st|nd|rd|th|er|o|°|:e)?";
/** Rules out a number that is an hour, or part of a longer figure. */
const NOT_A_TIME = "(?!\\d|[:.h]\\d| ?[ap]\\.?m\\b)";

const YEAR_FIRST = new RegExp(
  `(?<![\\d./])(${YEAR})([-/.]) ?(\\d\\d?)\\2 ?(\\d\\d?)(?!\\d)(?:T(?=\\d))?`,
  "g",
);
const YEAR_MONTH_DAY = new RegExp(
  `(?<![A-Z\\d]|\\d,? |\\b[A-Z]{2} )(${YEAR})[ /-]${MONTH}\\.?[ /-](\\d\\d?)${NOT_A_TIME}`,
  "gi",
);
const UNSEPARATED = /\b(20\d\d)(\d\d)(\d\d)\b/g;
const IN_JAPANESE = new RegExp(`(?:(${YEAR}) ?年 ?)?(\\d\\d?) ?月 ?(\\d\\d?) ?日`, "g");
const YEAR_LAST = new RegExp(
  `(?<!\\d|\\d[.:/])(\\d\\d?)([-.]| ?/) ?(\\d\\d?)\\2(?: ?(${YEAR})|(\\d\\d))(?!\\d|[.:/]\\d)`,
  "g",
);
/** As reservation systems write it: 03MAY, 03MAY27. In "03MAY 2030 2145" there is no year, only times. */
const COMPACT =
  /(?<![A-Z\d]|\d[:.])(\d\d?)([A-Z]{3})(20\d\d|\d\d)?(?![A-Z\d])(?:[ .](20\d\d)(?! {0,3}[#+]?\d{4}|\d))?/gi;
const MONTH_DAY_YEAR = new RegExp(
  `(?<![${LETTERS}\\d])${MONTH}\\.?[ /-]{0,2}(\\d\\d?)${ORDINAL}(?: ?- ?\\d\\d?)?[ ,/-]{1,3}(${YEAR})(?!\\d)`,
  "gi",
);
const DAY_MONTH = new RegExp(
  `(?<![A-Z\\d]|\\d[:.,])(\\d\\d?)${ORDINAL}(?:\\.? {0,2}|[-/\\t]| - (?=\\S+ - ${YEAR}))(?:de |of )?${MONTH}\\.?` +
    `(?:(?:[ ,/\\t-]{1,3}|,? del? )(${YEAR})(?!\\d)|([ /.-]| ?['’])(\\d\\d)${NOT_A_TIME}(?! [${LETTERS}]{3,9} 20))?`,
  "gi",
);
const MONTH_DAY = new RegExp(`(?<![${LETTERS}])${MONTH}\\.? ?(\\d\\d?)${ORDINAL}${NOT_A_TIME}`, "gi");
const WITHOUT_YEAR = /(?<![\d/]|\d[.:,])(\d\d?)(?:\. ?(\d\d?)\.|([/.-])(\d\d?))(?![\d/]|[.,:]\d)/g;
const RANGE_OPENING = new RegExp(`(?<![\\d:.${LETTERS}])(\\d\\d?)\\.? ?(?:-|→|to|bis|au|al|a|t/m) ?$`);
const RANGE_CLOSING = /^\D+\d\d?(?:st|nd|rd|th)? ?- ?(\d\d?)(?![\d:.]| ?[ap]m| [a-z]{3})/i;
/** Come between a weekday and its date. */
const LINKING_WORDS = ["the", "den", "der", "d", "le", "feira", "dia", "de"];

function validDate(
  year: string | undefined,
  month: number | undefined,
  day: number,
): WrittenDate | undefined {
  const fullYear = year === undefined ? undefined : Number(year.padStart(4, "20"));
  return month && makeDate(fullYear ?? LEAP_YEAR, month, day) ? { year: fullYear, month, day } : undefined;
}

function dateInFigures(first: number, second: number, mark: string, year?: string): WrittenDate | undefined {
  const dayFirst = validDate(year, second, first);
  // No country puts the month first and then a full stop.
  if (mark === "." || first === second) return dayFirst;
  const monthFirst = validDate(year, first, second);
  if (dayFirst) return { ...dayFirst, order: monthFirst ? "either" : "day-first" };
  return monthFirst && { ...monthFirst, order: "month-first" };
}

function weekdayBeside(line: Line, date: Span, languages: Language[]) {
  const before = line.words
    .filter((word) => word.end <= date.start && !LINKING_WORDS.includes(word.key))
    .pop();
  const after = line.words.find((word) => word.start >= date.end);
  const isBracketed = after && /^ ?\($/.test(line.text.slice(date.end, after.start));
  // The 日 that ends a Japanese label is "day", not Sunday.
  return [isBracketed ? after : undefined, before && !isJapanese(before.text) ? before : undefined].flatMap(
    (word) => {
      if (!word || !isUnread(line, word)) return [];
      const weekdays = weekdaysNamed(
        word.text,
        word.text.length > ABBREVIATION_LENGTH ? LANGUAGES : languages,
      );
      return weekdays.length > 0 ? { word, weekdays } : [];
    },
  )[0];
}

function withWeekday(date: DateToken, languages: Language[]): DateToken {
  const found = weekdayBeside(date.line, date, languages);
  if (!found) return date;
  const span = { start: Math.min(date.start, found.word.start), end: Math.max(date.end, found.word.end) };
  strikeOut(date.line, span);
  return { ...date, ...span, weekdays: found.weekdays };
}

/** Both days of "12-15 May" and of "May 12-15". */
function withRange(date: DateToken): DateToken[] {
  const { line, start, end } = date;
  const opening = RANGE_OPENING.exec(line.unread.slice(0, start));
  const firstDay = Number(opening?.[1]);
  if (opening && firstDay > 0 && firstDay < date.day && /\d/.test(line.text.charAt(start))) {
    const first = { ...date, day: firstDay, start: opening.index, end: start };
    if (!isLabelled(line, first, "flight", "train", "terminal", "gate", "platform")) return [first, date];
  }
  const lastDay = Number(RANGE_CLOSING.exec(line.text.slice(start))?.[1]);
  const isRange = lastDay > date.day && validDate(undefined, date.month, lastDay);
  return isRange ? [date, { ...date, day: lastDay, start: end - 1 }] : [date];
}

export function claimDates(line: Line, languages: Language[]): DateToken[] {
  // With no year beside it, only the text's own languages count: "2 out of 3" is no day in October.
  const monthOf = (name = "", year?: string) =>
    monthNamed(name, year || name.length > ABBREVIATION_LENGTH ? [...languages, ...LANGUAGES] : languages);
  const dates: DateToken[] = [
    ...claim(line, YEAR_FIRST, ([year, , month, day]) => validDate(year, Number(month), Number(day))),
    ...claim(line, UNSEPARATED, ([year, month, day], span) =>
      isLabelled(line, span, "date", "departure", "arrival")
        ? validDate(year, Number(month), Number(day))
        : undefined,
    ),
    ...claim(line, IN_JAPANESE, ([year, month, day]) => validDate(year, Number(month), Number(day))),
    ...claim(line, YEAR_LAST, ([first, mark = "", second, year, shortYear]) =>
      dateInFigures(Number(first), Number(second), mark, year ?? shortYear),
    ),
    ...claim(line, COMPACT, ([day, month, year, spacedYear]) => {
      const date = validDate(year ?? spacedYear, monthOf(month, year ?? spacedYear), Number(day));
      return date && { ...date, isYearLoose: spacedYear !== undefined };
    }),
    ...claim(line, MONTH_DAY_YEAR, ([month, day, year]) =>
      validDate(year, monthOf(month, year), Number(day)),
    ),
    ...claim(line, YEAR_MONTH_DAY, ([year, month, day]) =>
      validDate(year, monthOf(month, year), Number(day)),
    ),
    ...claim(line, DAY_MONTH, ([day, month, year, mark, shortYear]) => {
      const date = validDate(year ?? shortYear, monthOf(month, year ?? shortYear), Number(day));
      return date && { ...date, isYearLoose: mark === " " };
    }),
    ...claim(line, MONTH_DAY, ([month = "", day]) =>
      isCapitalised(month) ? validDate(undefined, monthNamed(month, [english]), Number(day)) : undefined,
    ),
    ...claim(line, WITHOUT_YEAR, ([first = "", dotted, mark = ".", second = dotted ?? ""], span) => {
      // "1/2" is a page, "24/7" a promise and "10.05" a time, unless a weekday or a label says otherwise.
      const precedesTime = /^\s+\d\d:\d\d/.test(line.text.slice(span.end));
      const isDateShaped =
        dotted || ((mark === "/" || (mark === "." && precedesTime)) && first.length + second.length === 4);
      const isVouchedFor = () => weekdayBeside(line, span, languages) || isLabelled(line, span, "date");
      return isDateShaped || isVouchedFor() ? dateInFigures(Number(first), Number(second), mark) : undefined;
    }),
  ];
  return inLineOrder(dates)
    .flatMap(withRange)
    .map((date) => withWeekday(date, languages));
}

/** "8/3" is a date after all where a short text has no other. */
export const claimLooseDates = (line: Line): DateToken[] =>
  claim(line, WITHOUT_YEAR, ([first, , mark, second]) =>
    mark === "/" ? dateInFigures(Number(first), Number(second), mark) : undefined,
  );
