import { wordsOf } from "../words";
import { LANGUAGES } from "./all-languages";
import type { Meaning } from "./language";
import { labelsIn } from "./lexicon";

export type { Meaning };

const GRAMMAR: Meaning[] = ["filler", "clock", "conditional"];

/** What the words of a label mean, in any language, from left to right. */
export const meaningsIn = (text: string): Meaning[] =>
  labelsIn({ text, words: wordsOf(text) }, LANGUAGES)
    .flatMap((label) => label.meanings)
    .filter((meaning) => !GRAMMAR.includes(meaning));
