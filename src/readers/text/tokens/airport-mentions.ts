import { type Airport, airportByCode } from "../../../domain/places/airports";
import { cellAt, textOf } from "../layout/rows";
import type { AirportToken, Line } from "../page";
import { airportNamesIn, airportsByCity, LARGE, SCHEDULED } from "../places/airport-index";
import { isCapitalised, overlaps, type Span, type Word } from "../words";
import { inLineOrder, isUnread } from "./claim";
import { mentions } from "./labels";

export interface Mention extends AirportToken {
  isCity?: boolean;
}

export const STRENGTH = { certain: 3, largeCode: 2.5, large: 2, small: 1.5, faint: 0.5 };

/** Codes of airports that tickets far more often use for something else. */
export const COMMON_WORDS = new Set(
  (
    "THE AND FOR YOU ARE NOT ALL ANY ONE TWO PER VIA NON NEW OUT AIR BAG TAX VAT FEE PAX ADT CHD INF MRS REF PNR " +
    "TKT ETA ETD STD STA DEP ARR SEQ PIN APP PDF FAQ TEL FAX CAR BUS ICE TGV SAS KLM TAP ANA JAL LOT ITA USA UAE " +
    "EUR USD GBP CHF SEK NOK DKK CAD AUD GMT UTC CET EST PST CST MST EDT PDT CDT BST MON TUE WED THU FRI SAT SUN " +
    "JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC SAN LOS LAS DEL DES DER DEN VON NET MIN MAX HRS NUC NVA END"
  ).split(" "),
);

const isInLabel = (line: Line, span: Span) =>
  line.labels.some((label) => label.start <= span.start && label.end >= span.end);

const isCode = (text: string) => /^[A-Z]{3}$/.test(text) && (airportByCode(text)?.size ?? 0) >= SCHEDULED;

function namedIn(line: Line): Mention[] {
  // People are called Charlotte and Austin too.
  if (
    mentions(line, "traveler", "honorific") &&
    !mentions(line, "from", "to") &&
    line.cells.length <= 2 &&
    !/\d/.test(line.text)
  )
    return [];
  const words = line.words.filter((word) => isUnread(line, word));
  return airportNamesIn(line.text, words)
    .filter((name) => isCapitalised(textOf(line, name)) && !isInLabel(line, name))
    .filter((name) => !isCode(textOf(line, name)))
    .map(({ isCity, ...name }) => {
      const strength =
        name.airports[0]?.size === LARGE ? STRENGTH.large : isCity ? STRENGTH.small : STRENGTH.faint;
      return { ...name, line, isCity, strength };
    });
}

/** The smallest towns share their names with too much else to count away from a flight number or a time. */
function airfieldsIn(line: Line, names: Mention[]): Mention[] {
  if (line.services.length + line.times.length === 0) return [];
  return line.words.flatMap(({ text, start, end }) => {
    const airports = airportsByCity().get(text);
    const isFree =
      airports &&
      isUnread(line, { start, end }) &&
      ![...names, ...line.labels].some((other) => overlaps(other, { start, end }));
    return isFree ? { line, start, end, airports, strength: STRENGTH.faint } : [];
  });
}

/** "DEL-BOM", "SFO to SAN" or "08:00 SAN". */
function isInRoute({ text, times }: Line, { start, end }: Span): boolean {
  if (end === text.length && times.some((time) => time.end === start - 1)) return true;
  const partners = [
    /\b([A-Z]{3}) ?(?:[-→]|to) ?$/.exec(text.slice(0, start)),
    /^ ?(?:[-→]|to) ?([A-Z]{3})\b/.exec(text.slice(end)),
  ];
  return partners.some((match) => match?.[1] && isCode(match[1]) && !COMMON_WORDS.has(match[1]));
}

/** 0 for a code that counts only if a name beside it vouches for it. */
function codeStrength(line: Line, word: Word, airport: Airport): number {
  const isBracketed = /^[([].{3}[)\]]$/.test(line.text.slice(Math.max(0, word.start - 1), word.end + 1));
  const isAmongCodes = cellAt(line, word).words.every(
    (other) => other.text.length <= 3 || !isUnread(line, other),
  );
  if (COMMON_WORDS.has(word.text) || isInLabel(line, word)) {
    return airport.size === LARGE && (isBracketed || isAmongCodes || isInRoute(line, word))
      ? STRENGTH.large
      : 0;
  }
  if (airport.size < SCHEDULED) return isBracketed ? STRENGTH.large : isAmongCodes ? STRENGTH.small : 0;
  if (isBracketed) return STRENGTH.certain;
  return airport.size === LARGE ? STRENGTH.largeCode : STRENGTH.small;
}

function codesIn(line: Line, names: Mention[]): Mention[] {
  const mention = (airport: Airport, start: number, strength: number): Mention => ({
    line,
    start,
    end: start + 3,
    airports: [airport],
    isCode: true,
    strength,
  });
  return line.words.flatMap((word): Mention[] => {
    if (!/^([A-Z]{3}){1,2}$/.test(word.text) || !isUnread(line, word)) return [];
    const touchesDigit = /\d/.test(line.unread.charAt(word.start - 1) + line.unread.charAt(word.end));
    if (touchesDigit || names.some((name) => overlaps(name, word))) return [];
    const [first, second] = [word.text.slice(0, 3), word.text.slice(3)].map(airportByCode);
    if (first && word.text.length === 3) return [mention(first, word.start, codeStrength(line, word, first))];
    // Reservation systems run the two codes together: LHRJFK.
    if (
      !first ||
      !second ||
      first.size + second.size < LARGE ||
      isInLabel(line, word) ||
      line.dates.length === 0 ||
      line.services.length === 0
    )
      return [];
    return [
      mention(first, word.start, STRENGTH.largeCode),
      mention(second, word.start + 3, STRENGTH.largeCode),
    ];
  });
}

/** Every code, city and airport name on a line, each taken by itself. */
export function airportMentionsOn(line: Line): Mention[] {
  const names = namedIn(line);
  return inLineOrder([...names, ...airfieldsIn(line, names), ...codesIn(line, names)]);
}
