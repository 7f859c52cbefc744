// Single values, for readers that know which field they hold: a pass's, or a calendar entry's.
import type { IsoDate } from "../../domain/time/dates";
import { calendarOf, type DateReading } from "./calendar";
import { clockText } from "./draft";
import { referencesIn } from "./fields/references";
import { cleanLines } from "./layout/clean-text";
import { cheapest } from "./lists";
import { scanValues } from "./tokens/scan-page";
import { LANGUAGES } from "./vocabulary/all-languages";
import { languagesOf } from "./vocabulary/lexicon";

// Too few words to tell the language by.
const scan = (text: string) => scanValues(cleanLines(text), LANGUAGES);

/** A missing year is the one that brings the date nearest to `near`. */
export function datesIn(text: string, near: IsoDate): DateReading[] {
  const page = scan(text);
  return page.dates.map(calendarOf({ ...page, languages: languagesOf(page.lines) }, { today: near }));
}

/** As `14:05`. */
export const timesIn = (text: string): string[] => scan(text).times.map(clockText);

export const referenceIn = (text: string): string | undefined =>
  cheapest(referencesIn(scan(text).lines), ({ rank }) => -rank)?.code;

export const trainNumberIn = (text: string): string | undefined =>
  scan(text).services.find(({ numbers }) => numbers.train)?.numbers.train;
