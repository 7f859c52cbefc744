import { rowsOf } from "../layout/rows";
import { type Line, linesBetween, type Page, type Tokens } from "../page";
import { checkLimit } from "../text-limits";
import type { Language } from "../vocabulary/language";
import { labelsIn, languagesOf } from "../vocabulary/lexicon";
import { findAirports } from "./airports";
import { isCaptionLine } from "./captions";
import { inLineOrder, strikeOut } from "./claim";
import { claimDates, claimLooseDates } from "./dates";
import { isMerePreposition } from "./labels";
import { findNames } from "./names";
import { claimPrices } from "./prices";
import { assignRoles } from "./roles";
import { airlinesIn, claimServices } from "./services";
import { claimDurations, claimTimes } from "./times";

/** A station is looked for only this many lines from a time. */
const NAME_REACH = 8;

const MESSAGE_LINES = 8;

const noTokens = (): Tokens => ({
  dates: [],
  times: [],
  durations: [],
  prices: [],
  services: [],
  airports: [],
  names: [],
});

const tokensOf = (lines: Line[]): Tokens => ({
  dates: lines.flatMap((line) => line.dates),
  times: lines.flatMap((line) => line.times),
  durations: lines.flatMap((line) => line.durations),
  prices: lines.flatMap((line) => line.prices),
  services: lines.flatMap((line) => line.services),
  airports: lines.flatMap((line) => line.airports),
  names: lines.flatMap((line) => line.names),
});

/** The surer patterns go first, so that 12.05.2027 is never a time, nor 12.50 EUR. */
function claimValues(lines: Line[], languages: Language[]): void {
  const crown = languages.find((language) => language.crown)?.crown;
  const usesColons =
    !languages.some(({ writesTimesWithDot }) => writesTimesWithDot) &&
    lines.flatMap(({ text }) => text.match(/\d:\d\d(?!:)/g) ?? []).length > 1;
  const airlines = lines.map(airlinesIn);
  let airline = airlines.flat()[0]?.airline;
  for (const line of lines) {
    const named = airlines[line.index] ?? [];
    airline = named[0]?.airline ?? airline;
    if (/\d|noon/i.test(line.text)) {
      line.dates = claimDates(line, languages);
      line.prices = claimPrices(line, crown);
      line.durations = claimDurations(line);
      line.times = claimTimes(line, usesColons);
      line.services = claimServices(line, { above: lines[line.index - 1], airline });
    }
    // Brussels Airlines is no place.
    for (const { start, end } of named) {
      strikeOut(line, { start, end });
      line.labels = inLineOrder([...line.labels, { start, end, meanings: ["aviation"] }]);
    }
  }
}

/** Recognises the labels, dates, times, prices and numbers. The languages are found, unless they are given. */
export function scanValues(texts: string[], given?: Language[]): Page {
  checkLimit(texts.filter(Boolean).length, "lines");
  const rows = rowsOf(texts);
  const languages = given ?? languagesOf(rows);
  const lines = rows.map((row) => {
    const line: Line = Object.assign(row, noTokens(), {
      labels: labelsIn(row, languages),
      unread: row.text,
      isCaption: false,
    });
    line.labels = line.labels.map((label) =>
      isMerePreposition(line, label) ? { ...label, meanings: ["filler"] } : label,
    );
    line.isCaption = isCaptionLine(line);
    return line;
  });
  claimValues(lines, languages);
  if (lines.length <= MESSAGE_LINES && lines.every(({ dates }) => dates.length === 0)) {
    for (const line of lines) line.dates = claimLooseDates(line);
  }
  return { lines, languages, ...tokensOf(lines) };
}

/** Also recognises the places, and what each thing is labelled as. Nothing when the page has no date. */
export function scanPage(texts: string[]): Page | undefined {
  const { lines, languages, dates, times, services } = scanValues(texts);
  if (dates.length === 0) return undefined;
  checkLimit(dates.length + times.length + services.length, "values");
  for (const airport of findAirports(lines)) airport.line.airports.push(airport);
  for (const line of lines) {
    const near = linesBetween(lines, line.index - NAME_REACH, line.index + NAME_REACH);
    if (near.some(({ times }) => times.length > 0)) line.names = findNames(line);
  }
  assignRoles(lines);
  return { lines, languages, ...tokensOf(lines) };
}
