// Single values, for readers that know which field they hold: a pass's, or a calendar entry's.

import type { IsoDate } from "../../domain/time/dates";
import { calendarOf, type DateReading } from "./calendar";
import { clockText } from "./draft";
import { isLabelledReference, referencesIn } from "./fields/references";
import { cleanLines } from "./layout/clean-text";
import { cheapest } from "./lists";
import { roleBefore } from "./tokens/roles-beside";
import { scanValues } from "./tokens/scan-page";
import { endOfRange } from "./tokens/times";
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

/** When something starts, and when it ends if that is given too: "Doors 19:00, show 20:00 - 22:30". */
export function hoursIn(text: string): { time?: string; until?: string } {
  const { times } = scan(text);
  const time = times.find((other) => roleBefore(other, "times") !== "doors") ?? times[0];
  const until = time && endOfRange(time);
  return { time: time && clockText(time), until: until && clockText(until) };
}

export const referenceIn = (text: string): string | undefined =>
  cheapest(referencesIn(scan(text).lines).filter(isLabelledReference), ({ rank }) => -rank)?.code;

export const trainNumberIn = (text: string): string | undefined =>
  scan(text).services.find(({ numbers }) => numbers.train)?.numbers.train;

/** Only one that a label, an airline's name or a known code vouches for. */
export const flightNumberIn = (text: string): string | undefined =>
  scan(text).services.find(({ numbers, isSure }) => isSure && numbers.flight)?.numbers.flight;

/** The code of the first airline that the text names. */
export const airlineIn = (text: string): string | undefined => scan(text).lines[0]?.airline;
