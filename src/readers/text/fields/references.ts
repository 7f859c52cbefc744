import { isJourney } from "../../../domain/events/category";
import { type Draft, linesFrom } from "../draft";
import { cheapest } from "../lists";
import type { Line } from "../page";
import { airportNamesIn } from "../places/airport-index";
import { LANGUAGES } from "../vocabulary/all-languages";
import type { Meaning } from "../vocabulary/language";
import { labelsIn, means } from "../vocabulary/lexicon";
import { LETTERS, wordsOf } from "../words";
import { fieldsIn } from "./label-values";

export interface Reference {
  code: string;
  line: Line;
  /** How surely its label calls it the booking's reference. */
  rank: number;
}

const RANKS: [Meaning, number][] = [
  ["carrierReference", 3],
  ["reference", 2],
  ["order", 1],
];
/** Outranks any label, since an airline takes nothing else at check-in. */
const LOCATOR_RANK = 3;
const LOCATOR = /^[A-Z\d]{6}$/;
const CODE = new RegExp(
  `(?<![${LETTERS}\\d])(?:[A-Z\\d]{2}/)?(\\d{3,4}(?:[ .]\\d{3,4}){2,3}|[A-Z\\d][A-Z\\d-]{3,22}[A-Z\\d])(?![${LETTERS}\\d@]|[.,:/]\\d)`,
);
const DATE = /^\d{4}-\d\d-\d\d$|^\d\d-\d\d-\d{4}$|^\d\d-?[A-Z]{3}-?(\d\d){0,2}$/;
const MAX_WORDS_BEFORE = 4;
const MAX_LETTERS_ONLY = 10;
/** Reservation systems print it unlabelled: after the airline on a segment, or in the header. */
const TERSE =
  /(?:\b[A-Z\d]{2}\/|\/DC[A-Z\d]{2}\*|^\s*RP\/.* )([A-Z\d]{6})(?: \/E)?$|^([A-Z\d]{6})\/[A-Z\d]{2} /;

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

export function referencesIn(lines: Line[]): Reference[] {
  const labelled = RANKS.flatMap(([meaning, rank]) =>
    fieldsIn(lines, lines, meaning, (text) => codeIn(text, meaning !== "order")).map(({ value, line }) => ({
      code: value,
      line,
      rank,
    })),
  );
  const terse = lines.flatMap((line) => {
    const [, last, first] = (line.dates.length > 0 && TERSE.exec(line.text)) || [];
    const code = last ?? first;
    return code ? { code, line, rank: line.services.length > 0 ? 2 : 1 } : [];
  });
  return [...labelled, ...terse].sort((a, b) => a.line.index - b.line.index);
}

/** The best-ranked references for one type of draft. In an agency's itinerary, the hotel's number stands by the hotel. */
function referencesFor({ finding }: Draft, drafts: Draft[], references: Reference[]): Reference[] {
  const ofItsType = references.filter(
    ({ line }) => cheapest(drafts, (draft) => linesFrom(draft, line))?.finding.type === finding.type,
  );
  const eligible = ofItsType.length > 0 ? ofItsType : references;
  const isLocator = (code: string) =>
    isJourney(finding) && LOCATOR.test(code) && (finding.type === "flight" || /\D/.test(code));
  const rankOf = ({ code, rank }: Reference) => rank + (isLocator(code) ? LOCATOR_RANK : 0);
  const top = eligible.reduce((highest, reference) => Math.max(highest, rankOf(reference)), 0);
  return eligible.filter((reference) => rankOf(reference) === top);
}

/** The booking reference of each draft. The drafts are in the order of the page. */
export function referencesOf(drafts: Draft[], references: Reference[]): (string | undefined)[] {
  const byType = new Map<string, { best: Reference[]; comeFirst: boolean }>();
  return drafts.map((draft) => {
    const best = byType.get(draft.finding.type)?.best ?? referencesFor(draft, drafts, references);
    // Where each leg has its own, they all stand on the same side of their legs as the first does.
    const comeFirst =
      byType.get(draft.finding.type)?.comeFirst ?? (best[0]?.line.index ?? 0) <= draft.firstLine;
    byType.set(draft.finding.type, { best, comeFirst });
    const own = comeFirst
      ? best.filter(({ line }) => line.index <= draft.lastLine).pop()
      : best.find(({ line }) => line.index >= draft.firstLine);
    return (own ?? best.at(-1))?.code;
  });
}
