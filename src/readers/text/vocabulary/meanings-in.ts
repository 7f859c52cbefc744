import { wordsOf } from "../words";
import { LANGUAGES } from "./all-languages";
import { type Meaning, SMALL_WORDS } from "./language";
import { labelsIn } from "./lexicon";

export type { Meaning };

/** What the words of a label mean, in any language, from left to right. */
export const meaningsIn = (text: string): Meaning[] =>
  labelsIn({ text, words: wordsOf(text) }, LANGUAGES)
    .flatMap((label) => label.meanings)
    .filter((meaning) => !SMALL_WORDS.includes(meaning));
