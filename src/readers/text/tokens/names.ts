import { type Cell, textOf } from "../layout/rows";
import type { Line, PlaceToken } from "../page";
import { zonesOfPlace } from "../places/zone-of-place";
import type { Meaning } from "../vocabulary/language";
import { means } from "../vocabulary/lexicon";
import { isCapitalised, isJapanese, type Word } from "../words";
import { isUnread } from "./claim";
import { labelOn } from "./labels";

const STRENGTH = { any: 0.5, station: 1.5, town: 1.5 };
const MAX_NAME_LENGTH = 60;
const NAME_BREAK = /[→>:;!@【】]| -|- | \/ /;
/** These end a name, where other words of the vocabulary may be part of one. */
const BREAKING: Meaning[] = [
  "departure",
  "arrival",
  "to",
  "from",
  "platform",
  "seat",
  "coach",
  "train",
  "bus",
  "outbound",
  "inbound",
  "clock",
  "date",
  "time",
  "duration",
];
const PREPOSITIONS = ["on", "is", "has", "with", "for", "via", "den", "mit", "op", "il", "el"];

function breaksName(line: Line, word: Word, before?: Word): boolean {
  if (!isUnread(line, word) || /^\d/.test(word.text) || PREPOSITIONS.includes(word.text)) return true;
  // The "de" of "Santiago de Compostela" is no label.
  if (
    word.key === "de" &&
    before &&
    isCapitalised(before.text) &&
    !labelOn(line, before) &&
    isUnread(line, before)
  )
    return false;
  const label = labelOn(line, word);
  return means(label, ...BREAKING) && !means(label, "station");
}

function phrasesOf(line: Line, cell: Cell): Word[][] {
  const phrases: Word[][] = [[]];
  cell.words.forEach((word, index) => {
    const before = cell.words[index - 1];
    const gap = line.unread.slice(before?.end ?? word.start, word.start);
    const endsSentence = gap === ". " && (before?.text.length ?? 0) > 3;
    const joinsTowns =
      (gap === "-" || (before && means(labelOn(line, before), "station"))) &&
      !means(labelOn(line, word), "station") &&
      [phrases.at(-1)?.[0], word].every((end) => end && zonesOfPlace(end.text).length > 0);
    const isBreak = breaksName(line, word, before);
    if (isBreak || endsSentence || joinsTowns || NAME_BREAK.test(gap)) phrases.push([]);
    if (!isBreak) phrases.at(-1)?.push(word);
  });
  return phrases;
}

function nameOf(line: Line, phrase: Word[]): PlaceToken[] {
  const isStationWord = (word: Word) => means(labelOn(line, word), "station");
  const proper = phrase.filter(
    (word) =>
      isStationWord(word) || (isJapanese(word.text) ? !labelOn(line, word) : isCapitalised(word.text)),
  );
  const first = proper.find((word) => isCapitalised(word.text));
  const last = proper.at(-1);
  const hasOwnWord = proper.some(
    // Porto is a town, and Italian for a harbour.
    (word) =>
      labelOn(line, word)
        ? isStationWord(word) && zonesOfPlace(word.text).length > 0
        : word.text.length > 2 || isJapanese(word.text),
  );
  if (!first || !last || !hasOwnWord || last.end - first.start > MAX_NAME_LENGTH) return [];
  const written = line.text.slice(first.start, last.end);
  // That is an address.
  if (/,.*,/.test(written)) return [];
  const closing = /\([^)]*$/.test(written) ? ")" : /\.[a-z]$/i.test(written) ? "." : undefined;
  const span = { start: first.start, end: last.end + Number(line.text.charAt(last.end) === closing) };
  const strength =
    STRENGTH.any +
    (proper.some(isStationWord) ? STRENGTH.station : 0) +
    (zonesOfPlace(textOf(line, span)).length > 0 ? STRENGTH.town : 0);
  return [{ ...span, line, strength }];
}

/** The capitalised phrases that are left once values and labels are taken out. No list holds every station. */
export const findNames = (line: Line): PlaceToken[] =>
  line.cells.flatMap((cell) => phrasesOf(line, cell)).flatMap((phrase) => nameOf(line, phrase));

/** It has a town or a word such as "station" in it. */
export const isKnownPlace = (name: PlaceToken): boolean => name.strength > STRENGTH.any;
