import { airportByCode } from "../../../domain/places/airports";
import { LARGE } from "../places/airport-index";
import { COMMON_WORDS } from "../tokens/airport-mentions";
import { AIRLINES } from "../vocabulary/airlines";
import { monthNamed } from "../vocabulary/calendar-names";
import type { Language } from "../vocabulary/language";
import { labelsIn, languagesOf } from "../vocabulary/lexicon";
import { LETTERS, wordsOf } from "../words";

const MAX_NOTE_LENGTH = 600;
/** A phone's keyboard gives the first letter of a line or a sentence its capital by itself. */
const TYPED_CAPITAL = /(?<!^|[.!?] )[A-Z]/m;
const WORD = new RegExp(`[${LETTERS}\\d]+(?=( \\d{2,4}(?![\\d:.]))?)`, "g");

function capitalised(word: string, numberAfter: string | undefined, languages: Language[]): string {
  const upper = word.toUpperCase();
  if (/\d/.test(word)) return /^\d+(?:[a-z]{1,2}|[hu]\d\d)$/.test(word) ? word : upper;
  if (labelsIn({ text: word, words: wordsOf(word) }, languages).length > 0 && !monthNamed(word, languages))
    return word;
  const isCode =
    (numberAfter && upper in AIRLINES) || (airportByCode(upper)?.size === LARGE && !COMMON_WORDS.has(upper));
  return isCode ? upper : upper.charAt(0) + word.slice(1);
}

/** Codes and names are known by their capitals, so a note that was typed without any is given them. */
export function withCapitals(text: string): string {
  if (text.length > MAX_NOTE_LENGTH || TYPED_CAPITAL.test(text)) return text;
  const languages = languagesOf([{ text, words: wordsOf(text) }]);
  return text.replace(WORD, (word, numberAfter?: string) => capitalised(word, numberAfter, languages));
}
