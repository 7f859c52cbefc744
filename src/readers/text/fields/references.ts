import { flightNumber } from "../../spelling";
import { cellAt, textOf } from "../layout/rows";
import { type Line, linesBetween } from "../page";
import { airportNamesIn } from "../places/airport-index";
import { isUnread } from "../tokens/claim";
import { mentions } from "../tokens/labels";
import { LANGUAGES } from "../vocabulary/all-languages";
import type { Meaning } from "../vocabulary/language";
import { labelsIn, means } from "../vocabulary/lexicon";
import { LETTERS, wordsOf } from "../words";
import { type Field, fieldsIn } from "./label-values";

export interface Reference {
  code: string;
  line: Line;
  /** How surely its label calls it the booking's reference. */
  rank: number;
}

export const CARRIER_RANK = 3;
/** Below zero, a code has no label of its own and only looks like a reference. */
export const NEAR_LABEL_RANK = -1;
const UNLABELLED_RANK = -2;
const RANKS: [Meaning, number][] = [
  ["carrierReference", CARRIER_RANK],
  ["reference", 2],
  ["order", 1],
  ["agencyReference", 0],
];
export const LOCATOR = /^[A-Z\d]{6}$/;
const GROUPED_DIGITS = "\\d{3,4}(?:[ .]\\d{3,4}){2,3}";
const CAPITALS = "[A-Z\\d][A-Z\\d-]{3,22}[A-Z\\d](?:(?<=-\\d{1,20})/[A-Z\\d]{1,6})?";
const MIXED_CASE = "(?=[A-Za-z]{0,10}\\d)[A-Za-z\\d]{6,20}$";
const CODE = new RegExp(
  `(?<![${LETTERS}\\d])(?:[A-Z\\d]{2}/)?(${GROUPED_DIGITS}|${CAPITALS}|^${MIXED_CASE}|^\\d{4}$)(?![${LETTERS}\\d@]|[.,:/]\\d|(?<=[A-Z]{5}):)`,
);
const DATE = /^\d{4}-\d\d-\d\d$|^\d\d-\d\d-\d{4}$|^\d\d-?[A-Za-z]{3}-?(\d\d){0,2}$/;
const AIR_TICKET_NUMBER = /^\d{3}-\d{10}$/;
const MAX_WORDS_BEFORE = 4;
const MAX_WEAK_CAPTION_WORDS = 3;
const MAX_LETTERS_ONLY = 10;
/** Reservation systems print it unlabelled: after the airline on a segment, or in the header. */
const TERSE =
  /(?:\b[A-Z\d]{2}\/|\/DC[A-Z\d]{2}\*|^\s*RP\/.* )([A-Z\d]{6})(?: \/E)?$|^([A-Z\d]{6})\/[A-Z\d]{2} /;

/** 2X23KG is a baggage allowance. */
const LOOSE_LOCATOR = /(?<![^\s(#:])[A-Z\d]{6,7}(?<!\dKG|[A-Z]{7})(?![^\s).,])/g;
/** Unlike a name or a word in capitals. */
const UNSPEAKABLE = /[^AEIOUY]{4}|Q[^U]/;
const GUESS_REACH = 4;

const NUMBERED = /^\s*(?:N[°o]\.?|Nr\.?|#) ?([A-Z]{0,4}\d{5,})$/;

export const isLabelledReference = ({ rank }: Reference): boolean => rank >= 0;

function isWord(code: string): boolean {
  const worded = { text: code, words: wordsOf(code) };
  return (
    code.length > MAX_LETTERS_ONLY ||
    code.includes("-") ||
    labelsIn(worded, LANGUAGES).length > 0 ||
    airportNamesIn(code, worded.words).length > 0
  );
}

function codeIn(text: string, isLabelSure: boolean): string | undefined {
  const match = CODE.exec(text);
  const code = match?.[1];
  if (!code || DATE.test(code) || AIR_TICKET_NUMBER.test(code)) return undefined;
  const lead = text.slice(0, match.index);
  const words = wordsOf(lead);
  const labels = labelsIn({ text: lead, words }, LANGUAGES);
  if (
    words.length > MAX_WORDS_BEFORE ||
    labels.some((label) => means(label, "flight", "train", "otherNumber", "total"))
  )
    return undefined;
  if (!isLabelSure && words.length > labels.length) return undefined;
  if (/\d/.test(code)) return code;
  const endsName = /[A-Z]{2} $/.test(lead) && labels.length === 0;
  const standsAlone = !endsName && !/^ [A-Z]{2}|^\//.test(text.slice(match.index + match[0].length));
  return standsAlone && !isWord(code) && (isLabelSure || LOCATOR.test(code)) ? code : undefined;
}

/** A word such as "booking" labels a code on another line only when little else stands with it. */
const isWeakLabelClear = ({ value, line, label }: Field<string>) =>
  line.text.includes(value) || cellAt(line, label).words.length <= MAX_WEAK_CAPTION_WORDS;

/** "Alaska Airlines HLKDPV", as agencies list them. */
function afterAirline(line: Line): Reference | [] {
  const [label] = line.labels;
  const code = line.unread.slice(label?.end).replace(/^[\s:-]+/, "");
  const isOwn =
    label && means(label, "aviation") && !isUnread(line, label) && LOCATOR.test(code) && codeIn(code, true);
  return isOwn ? { code, line, rank: CARRIER_RANK } : [];
}

/** The codes that have a locator's shape, on a line of their own or near a word for a booking. */
function guessedIn(lines: Line[]): Reference[] {
  return lines.flatMap((line) => {
    const isAnnounced = linesBetween(lines, line.index - GUESS_REACH, line.index).some((above) =>
      mentions(above, "carrierReference", "reference"),
    );
    const isLikely =
      isAnnounced ||
      mentions(line, "subject", "booking", "order") ||
      (line.dates.length === 0 &&
        line.cells.some((cell) => textOf(line, cell).match(LOOSE_LOCATOR)?.[0] === textOf(line, cell)));
    return (isLikely ? (line.unread.match(LOOSE_LOCATOR) ?? []) : [])
      .filter((code) =>
        /\d/.test(code)
          ? /[A-Z]/.test(code) && (isAnnounced || !flightNumber(code))
          : isAnnounced && UNSPEAKABLE.test(code),
      )
      .map((code) => ({ code, line, rank: isAnnounced ? NEAR_LABEL_RANK : UNLABELLED_RANK }));
  });
}

export function referencesIn(lines: Line[]): Reference[] {
  const labelled = RANKS.flatMap(([meaning, rank]) =>
    fieldsIn(lines, lines, meaning, (text) => codeIn(text, meaning !== "order"))
      .filter((field) => meaning !== "order" || isWeakLabelClear(field))
      .map(({ value, line }) => ({
        code: value,
        line,
        rank: mentions(line, "aviation") && LOCATOR.test(value) ? CARRIER_RANK : rank,
      })),
  );
  const terse = lines.flatMap((line) => {
    const [, last, first] = (line.dates.length > 0 && TERSE.exec(line.text)) || [];
    const code = last ?? first;
    return code ? { code, line, rank: line.services.length > 0 ? 2 : 1 } : [];
  });
  const alone = lines.flatMap((line) => {
    const below = lines[line.index + 1];
    const isAboveLabel =
      below?.isCaption &&
      mentions(below, "reference") &&
      LOCATOR.test(line.text.trim()) &&
      codeIn(line.text, true);
    const code = isAboveLabel ? line.text.trim() : NUMBERED.exec(line.text)?.[1];
    return code ? { code, line, rank: 0 } : [];
  });
  const found = [...labelled, ...terse, ...alone, ...lines.flatMap(afterAirline)];
  const known = new Set(found.map(({ code }) => code));
  const guesses = guessedIn(lines).filter(({ code }) => !known.has(code));
  return [...found, ...guesses].sort((a, b) => a.line.index - b.line.index);
}
