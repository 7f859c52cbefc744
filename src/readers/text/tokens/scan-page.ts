import { mapInTurns } from "../../../domain/intake/in-turns";
import { type Row, rowsOf } from "../layout/rows";
import { type Line, linesBetween, type Page, type Tokens } from "../page";
import { checkLimit } from "../text-limits";
import type { Language } from "../vocabulary/language";
import { labelsIn, languagesOf } from "../vocabulary/lexicon";
import { findAirports } from "./airports";
import { isCaptionLine, isMenu } from "./captions";
import { inLineOrder, strikeOut } from "./claim";
import { claimDates, claimLooseDates } from "./dates";
import { isMerePreposition } from "./labels";
import { findNames } from "./names";
import { claimPrices } from "./prices";
import { assignRoles } from "./roles";
import { airlinesIn, claimServices } from "./services";
import { claimDurations, claimTimes } from "./times";

/** A station is looked for only this many lines from a date or a time. */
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

function lineOf(row: Row, languages: Language[]): Line {
  const line: Line = Object.assign(row, noTokens(), {
    labels: labelsIn(row, languages),
    unread: row.text,
    isCaption: false,
  });
  if (isMenu(line)) line.labels = [];
  line.labels = line.labels.map((label) =>
    isMerePreposition(line, label) ? { ...label, meanings: ["filler"] } : label,
  );
  line.isCaption = isCaptionLine(line);
  return line;
}

/** To be called for each line, from the top. The surer patterns go first, so that 12.05.2027 is never a time. */
function valueClaimer(lines: Line[], languages: Language[]): (line: Line) => void {
  const crown = languages.find((language) => language.crown)?.crown;
  const usesColons =
    !languages.some(({ writesTimesWithDot }) => writesTimesWithDot) &&
    lines.flatMap(({ text }) => text.match(/\d:\d\d(?!:)/g) ?? []).length > 1;
  const firstNaming = lines.find((line) => airlinesIn(line).length > 0);
  return (line) => {
    const above = lines[line.index - 1];
    const named = airlinesIn(line);
    line.airline =
      named[0]?.airline ?? above?.airline ?? (firstNaming && airlinesIn(firstNaming)[0]?.airline);
    if (/\d|noon/i.test(line.text)) {
      line.dates = claimDates(line, languages);
      line.prices = claimPrices(line, crown);
      line.durations = claimDurations(line);
      line.times = claimTimes(line, usesColons);
      line.services = claimServices(line, above);
    }
    // Brussels Airlines is no place.
    for (const { start, end } of named) {
      strikeOut(line, { start, end });
      line.labels = inLineOrder([...line.labels, { start, end, meanings: ["aviation"] }]);
    }
  };
}

function pageOf(lines: Line[], languages: Language[]): Page {
  if (lines.length <= MESSAGE_LINES && lines.every(({ dates }) => dates.length === 0)) {
    for (const line of lines) line.dates = claimLooseDates(line);
  }
  return { lines, languages, ...tokensOf(lines) };
}

/** Recognises the labels, dates, times, prices and numbers of a short text. Its languages are found, unless given. */
export function scanValues(texts: string[], given?: Language[]): Page {
  const rows = rowsOf(texts);
  const languages = given ?? languagesOf(rows);
  const lines = rows.map((row) => lineOf(row, languages));
  lines.forEach(valueClaimer(lines, languages));
  return pageOf(lines, languages);
}

/** Also recognises its airports. */
export function scanPage(texts: string[]): Page {
  const page = scanValues(texts);
  return { ...page, airports: findAirports(page.lines) };
}

/** Recognises a document's values and places, and what each is labelled as. Nothing when it has no date. */
export async function scanDocument(texts: string[]): Promise<Page | undefined> {
  const rows = rowsOf(texts);
  const languages = languagesOf(rows);
  const lines = await mapInTurns(rows, "lines", (row) => lineOf(row, languages));
  await mapInTurns(lines, "lines", valueClaimer(lines, languages));
  const { dates, times, services } = pageOf(lines, languages);
  if (dates.length === 0) return undefined;
  checkLimit(dates.length + times.length + services.length, "values");
  for (const airport of findAirports(lines)) airport.line.airports.push(airport);
  await mapInTurns(lines, "lines", (line) => {
    const near = linesBetween(lines, line.index - NAME_REACH, line.index + NAME_REACH);
    if (near.some(({ times, dates }) => times.length + dates.length > 0)) line.names = findNames(line);
    assignRoles(line, lines);
  });
  return { lines, languages, ...tokensOf(lines) };
}
