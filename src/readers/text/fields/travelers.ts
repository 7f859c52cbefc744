import { uniqBy } from "es-toolkit/array/uniqBy";
import { personName } from "../../spelling";
import { cellAt, cellInColumn, textOf } from "../layout/rows";
import { type Line, linesBetween, type Page } from "../page";
import { labelsOn } from "../tokens/labels";
import type { Language } from "../vocabulary/language";
import { labelsIn, means } from "../vocabulary/lexicon";
import { isCapitalised, JAPANESE, keysOf, LETTERS, wordsOf } from "../words";
import { type Field, fieldsIn, isSetAsLabel } from "./label-values";

const NAME = new RegExp(
  `^(?:\\d\\d?[.):] ?)?([${LETTERS}${JAPANESE}][${LETTERS}${JAPANESE} ,./'’-]{3,60}?)(?: ?様| ?\\(.*| - .*|,)?$`,
);
/** "1.SILVA/ANA MRS", as reservation systems list them. */
const LISTED_NAME = /(?<=(?:^|\s)\d\.\d?)[A-Z][A-Z'-]{1,30}\/[A-Z]{2,20}(?: [A-Z]{2,20}){0,3}/g;
/** Tickets run the title into the given name: HALLORAN/PETRAMS. */
const GLUED_TITLE = /(?<=\/[A-Z ]{4,30})(MRS|MSTR|MISS|MR|MS)$/;
const MAX_LIST_LINES = 9;
const MAX_NAME_WORDS = 6;
const MAX_TRAVELERS = 20;
/** "de" and "van" are parts of names. */
const SHORT_WORD = 3;

function nameIn(text: string, languages: Language[]): string | undefined {
  const written = NAME.exec(text)?.[1]?.replace(GLUED_TITLE, "");
  if (!written) return undefined;
  const labels = labelsIn({ text: written, words: wordsOf(written) }, languages);
  const titles = labels.filter((label) => means(label, "honorific"));
  if (labels.some((label) => !titles.includes(label) && label.end - label.start > SHORT_WORD))
    return undefined;
  const bare = titles.reduceRight(
    (rest, { start, end }) => rest.slice(0, start) + rest.slice(end).replace(/^\./, ""),
    written,
  );
  const parts = bare.split(/[ /,]+/).filter(Boolean);
  const isName =
    parts.length >= 2 &&
    parts.length <= MAX_NAME_WORDS &&
    parts.every((part) => isCapitalised(part) || part.length <= SHORT_WORD);
  return isName ? personName(bare) : undefined;
}

/** "Ana Silva, Rui Silva" is two people, and "Silva, Ana" is one. */
function namesIn(text: string, languages: Language[]): string[] | undefined {
  const listed = text.split(/, | & | and |; /).flatMap((part) => nameIn(part, languages) ?? []);
  const whole = nameIn(text, languages);
  return listed.length > 0 ? listed : whole ? [whole] : undefined;
}

/** One name to a line, down to the first line that has none or is set apart. */
function namesUnder({ line, label }: Field<unknown>, { lines, languages }: Page): string[] {
  const names: string[] = [];
  for (const below of line.isCaption
    ? linesBetween(lines, line.index + 1, line.index + MAX_LIST_LINES)
    : []) {
    const cell = cellInColumn(below, cellAt(line, label));
    const isSetApart = names.length > 0 && below.isAfterGap;
    const name = cell && !isSetApart && below.airports.length === 0 && nameIn(textOf(below, cell), languages);
    if (!name) break;
    names.push(name);
  }
  return names;
}

const namesSomethingElse = ({ line, label }: Field<unknown>) =>
  labelsOn(line, { start: cellAt(line, label).start, end: label.start }).some((other) =>
    means(other, "hotel", "event", "restaurant", "train"),
  );

/** Names under a label, after a title, or in a reservation system's list. */
export function travelersIn(page: Page): string[] | undefined {
  const { lines, languages } = page;
  const labelled = fieldsIn(lines, lines, "traveler", (text) => namesIn(text, languages))
    .filter((field) => isSetAsLabel(field) && !namesSomethingElse(field))
    .flatMap((field) => [...field.value, ...namesUnder(field, page)]);
  const titled = (line: Line) =>
    line.labels
      .filter((label) => means(label, "honorific"))
      .flatMap((label) => nameIn(textOf(line, cellAt(line, label)), languages) ?? []);
  const listed = (line: Line) =>
    (line.text.match(LISTED_NAME) ?? []).flatMap((name) => personName(name) ?? []);
  const names = [...labelled, ...lines.flatMap(titled), ...lines.flatMap(listed)];
  const people = uniqBy(names, (name) => keysOf(name).sort().join(" "));
  return people.length > 0 ? people.slice(0, MAX_TRAVELERS) : undefined;
}
