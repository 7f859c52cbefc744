import { airportByCode } from "../../../domain/places/airports";
import { airportNamesIn } from "../places/airport-index";
import { AIRLINES } from "../vocabulary/airlines";
import { LANGUAGES } from "../vocabulary/all-languages";
import { monthNamed, weekdaysNamed } from "../vocabulary/calendar-names";
import type { Meaning } from "../vocabulary/language";
import { english } from "../vocabulary/languages/english";
import { labelsIn, means } from "../vocabulary/lexicon";
import { wordsOf } from "../words";

const GLUED_DAY_AND_HOUR = /\b([A-Z][a-z]{2,8}) (\d{2,4})(:\d\d ?[AP]M)/g;
/** Each matches the end of a value or a word that something else follows with no space between. */
const GLUED_ENDS = [
  // AIRPORTLH11714:20, and then LH11714:20
  /[A-Z\d](?=[A-Z]{2}\d{5,6}:\d\d)/g,
  /\b[A-Z]{2} ?\d{3,4}(?=\d\d:\d\d)/g,
  // 03May202704May2027 and Airport, DELH 117
  /[a-z]20\d\d(?=\d\d[A-Z][a-z]{2}20)|[a-z], [A-Z]{2}(?=[A-Z]{2} \d{3,4}(?!\d))/g,
  // #117AUS 08:15PMBOS 11:10PM
  /(?:\d{3}|\d ?[AP]M)(?=[A-Z]{3} \d\d?:\d\d)/g,
  // 07:2509:05 and 3 May 202709:05
  /(?:(?<![:+-])\d\d:\d\d|[a-z,] 20\d\d|\d[./]\d\d[./]20\d\d|\d ?[AP]M)(?=\d\d?:\d\d)/g,
  // 09:051h 40m
  /\d:\d\d(?=\d\d?h ?\d)/g,
  // 10:25 AMHeathrow, 3 May 2027Friday and UA924Class
  /(?:\d ?[AP]M|[ ./]20\d\d|\b[A-Z][A-Z\d] ?\d{2,4})(?=[A-Z][a-zà-ÿ]{2,}(?![a-z]*\d))/g,
  // K7QX2MYour and DCDeparts
  /(?:[A-Z\d][A-Z]|[A-Z]\d{1,4})(?=[A-Z][a-zà-ÿ]{3}(?![A-Za-z]*\d))/g,
  // referenceK7QX2M and Fri14May27
  /[a-z]{4}(?=[A-Z][A-Z\d]{5}\b)|\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)(?=\d\d? ?[A-Z][a-z]{2})/g,
  // EconomyUA 15, 6:15 AMUA 15 and Boeing 767UA 15
  /(?:[a-z]{3}|\d ?[AP]M|[a-z] [AE]?[137]\d\d)(?=[A-Z]{2} ?\d{2,4}(?:\b|[A-Z][a-z]{3}))/g,
];

const GLUED_WORDS = /(?:[A-ZÀ-Þ][a-zß-ÿ]+){2,}/g;
const GLUED_AIRPORT = /\b([A-Z]{3})(?=([A-Z]{2})\d{3,4}\b)/g;
/** Other words may be half of a name, as in FlixBus and InterCity. */
const FIELD_LABELS: Meaning[] = [
  "departure",
  "arrival",
  "from",
  "to",
  "date",
  "clock",
  "terminal",
  "duration",
];
/** Shorter ones begin names, as in DeKalb. */
const WHOLE_LABEL = /^(To|.{3,})$/;
const TELLING_LENGTH = 6;

const standsApart = (text = "") =>
  (WHOLE_LABEL.test(text) &&
    means(labelsIn({ text, words: wordsOf(text) }, LANGUAGES)[0], ...FIELD_LABELS)) ||
  (text.length >= TELLING_LENGTH && weekdaysNamed(text, LANGUAGES).length > 0);

const isAirportName = (text = "") =>
  text.length >= TELLING_LENGTH && airportNamesIn(text, wordsOf(text)).length > 0;

/** FromDublinToLondon, DublinMonday and DublinEconomy. */
const withLabelsApart = (line: string) =>
  line.replace(GLUED_WORDS, (glued) =>
    glued
      .split(/(?=[A-ZÀ-Þ])/)
      .map((word, index, words) =>
        index > 0 && (standsApart(words[index - 1]) || standsApart(word) || isAirportName(words[index - 1]))
          ? ` ${word}`
          : word,
      )
      .join(""),
  );

/** AMSKL1127. */
const withAirportsApart = (line: string) =>
  line.replace(GLUED_AIRPORT, (code, _, airline: string) =>
    airportByCode(code) && airline in AIRLINES ? `${code}  ` : code,
  );

/** In "May 36:00 PM", a day that the line has already named decides. */
const withDayAndHourApart = (line: string) =>
  line.replace(GLUED_DAY_AND_HOUR, (glued, month: string, digits: string, minutes: string, at: number) => {
    const before = line.slice(0, at);
    if (!monthNamed(month, [english]) || /\d\S{0,2} $/.test(before)) return glued;
    const splits = [1, 2]
      .map((length) => ({ day: digits.slice(0, length), hour: digits.slice(length) }))
      .filter(({ day, hour }) => Number(day) <= 31 && /^(0?[1-9]|1[0-2])$/.test(hour));
    const named: string[] = before.match(/\d+/g) ?? [];
    const split = splits.length === 1 ? splits[0] : splits.find(({ day }) => named.includes(day));
    return split ? `${month} ${split.day} ${split.hour}${minutes}` : glued;
  });

/** Copying a web page, or a mailer's plain version of one, runs its elements together. This parts them. */
export const unglue = (line: string): string =>
  GLUED_ENDS.reduce(
    (parted, end) => parted.replace(end, "$&  "),
    withAirportsApart(withDayAndHourApart(withLabelsApart(line))),
  );
