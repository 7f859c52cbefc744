import { isJourney } from "../../../domain/events/category";
import { type Draft, linesFrom, nearestDraft } from "../draft";
import { cellAt } from "../layout/rows";
import { countLeading } from "../lists";
import type { Line } from "../page";
import { airportNamesIn } from "../places/airport-index";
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

const CARRIER_RANK = 3;
const RANKS: [Meaning, number][] = [
  ["carrierReference", CARRIER_RANK],
  ["reference", 2],
  ["order", 1],
];
/** Outranks any label, since an airline takes nothing else at check-in. */
const LOCATOR_RANK = 3;
const LOCATOR = /^[A-Z\d]{6}$/;
const GROUPED_DIGITS = "\\d{3,4}(?:[ .]\\d{3,4}){2,3}";
const CAPITALS = "[A-Z\\d][A-Z\\d-]{3,22}[A-Z\\d](?:(?<=-\\d{1,20})/[A-Z\\d]{1,6})?";
const MIXED_CASE = "(?=[A-Za-z]{0,10}\\d)[A-Za-z\\d]{6,20}$";
const CODE = new RegExp(
  `(?<![${LETTERS}\\d])(?:[A-Z\\d]{2}/)?(${GROUPED_DIGITS}|${CAPITALS}|^${MIXED_CASE}|^\\d{4}$)(?![${LETTERS}\\d@:]|[.,/]\\d)`,
);
const DATE = /^\d{4}-\d\d-\d\d$|^\d\d-\d\d-\d{4}$|^\d\d-?[A-Z]{3}-?(\d\d){0,2}$/;
const MAX_WORDS_BEFORE = 4;
const MAX_WEAK_CAPTION_WORDS = 3;
const MAX_LETTERS_ONLY = 10;
/** Reservation systems print it unlabelled: after the airline on a segment, or in the header. */
const TERSE =
  /(?:\b[A-Z\d]{2}\/|\/DC[A-Z\d]{2}\*|^\s*RP\/.* )([A-Z\d]{6})(?: \/E)?$|^([A-Z\d]{6})\/[A-Z\d]{2} /;

const NUMBERED = /^\s*(?:N[°o]\.?|Nr\.?|#) ?([A-Z]{0,4}\d{5,})$/;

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
  if (!code || DATE.test(code)) return undefined;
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
  const standsAlone = !/^ [A-Z]{2}|^\//.test(text.slice(match.index + match[0].length));
  return standsAlone && !isWord(code) && (isLabelSure || LOCATOR.test(code)) ? code : undefined;
}

/** A word such as "booking" labels a code on another line only when little else stands with it. */
const isWeakLabelClear = ({ value, line, label }: Field<string>) =>
  line.text.includes(value) || cellAt(line, label).words.length <= MAX_WEAK_CAPTION_WORDS;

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
  return [...labelled, ...terse, ...alone].sort((a, b) => a.line.index - b.line.index);
}

/** One ticket covers a train and the bus that it connects with. */
const sellerOf = ({ finding }: Draft) =>
  isJourney(finding) && finding.type !== "flight" ? "train" : finding.type;

/** The best-ranked references for a draft's seller. In an agency's itinerary, the hotel's number stands by the hotel. */
function referencesFor(draft: Draft, drafts: Draft[], references: Reference[]): Reference[] {
  const { finding } = draft;
  const own = references.filter(
    ({ line }) => sellerOf(nearestDraft(drafts, line) ?? draft) === sellerOf(draft),
  );
  const eligible = own.length > 0 ? own : references;
  const isLocator = (code: string) =>
    isJourney(finding) && LOCATOR.test(code) && (finding.type === "flight" || /\D/.test(code));
  const rankOf = ({ code, rank }: Reference) => rank + (isLocator(code) ? LOCATOR_RANK : 0);
  const top = eligible.reduce((highest, reference) => Math.max(highest, rankOf(reference)), 0);
  return eligible.filter((reference) => rankOf(reference) === top);
}

/** The booking reference of each draft. The drafts are in the order of the page. */
export function referencesOf(drafts: Draft[], references: Reference[]): Draft["reference"][] {
  const bySeller = new Map<string, { best: Reference[]; comeFirst: boolean }>();
  return drafts.map((draft) => {
    const best = bySeller.get(sellerOf(draft))?.best ?? referencesFor(draft, drafts, references);
    // Where each leg has its own, they all stand on the same side of their legs as the first does.
    const comeFirst =
      bySeller.get(sellerOf(draft))?.comeFirst ?? (best[0]?.line.index ?? 0) <= draft.firstLine;
    bySeller.set(sellerOf(draft), { best, comeFirst });
    const own = comeFirst
      ? best[countLeading(best, ({ line }) => line.index <= draft.lastLine) - 1]
      : best[countLeading(best, ({ line }) => line.index < draft.firstLine)];
    const reference = own ?? best.at(-1);
    return reference && { code: reference.code, linesAway: linesFrom(draft, reference.line) };
  });
}
