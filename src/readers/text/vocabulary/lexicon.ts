import { uniq } from "es-toolkit/array/uniq";
import { lazy } from "../../../domain/lazy";
import { PhraseIndex } from "../phrase-index";
import { entriesOf, isJapanese, keyOf, keysOf, type Span, type Word } from "../words";
import { LANGUAGES } from "./all-languages";
import { BRANDS } from "./brands";
import type { Language, Meaning } from "./language";
import { english } from "./languages/english";

/** A phrase of the vocabulary, where it stands in a line. */
export interface Label extends Span {
  meanings: Meaning[];
}

interface Worded {
  text: string;
  words: Word[];
}

/** Shorter words mean other things in other languages: "tag" is a train in Swedish and a day in German. */
const UNMISTAKABLE_LENGTH = 7;
const TELLING_LENGTH = 3;
/** A language is in use with this share of the leading one's phrases. Beside English small print, a few are enough. */
const IN_USE = { share: 0.4, atLeast: 2, besideEnglish: 4 };

const lexicon = lazy(() => {
  const index = new PhraseIndex<{ meaning: Meaning; language: Language }>();
  for (const language of LANGUAGES) {
    for (const [meaning, phrases] of Object.entries(language.phrases) as [Meaning, string][]) {
      const sense = { meaning, language };
      for (const phrase of entriesOf(keyOf(phrases))) index.add(keysOf(phrase), sense);
    }
  }
  for (const [meaning, names] of Object.entries(BRANDS) as [Meaning, string][]) {
    for (const name of entriesOf(names)) index.add(keysOf(name), { meaning, language: english });
  }
  return index;
});

export const means = (label: Label | undefined, ...meanings: Meaning[]): boolean =>
  label?.meanings.some((meaning) => meanings.includes(meaning)) ?? false;

export function labelsIn({ text, words }: Worded, languages: Language[]): Label[] {
  return lexicon()
    .find(text, words)
    .map(({ start, end, values }) => {
      const spoken = values.filter(({ language }) => languages.includes(language));
      const senses =
        spoken.length === 0 && (end - start >= UNMISTAKABLE_LENGTH || isJapanese(text.charAt(start)))
          ? values
          : spoken;
      return { start, end, meanings: uniq(senses.map(({ meaning }) => meaning)) };
    })
    .filter(({ meanings }) => meanings.length > 0);
}

/** The languages of a text, the main one first. English is always among them, as it is on most tickets. */
export function languagesOf(lines: Worded[]): Language[] {
  const phrasesSeen = new Map(LANGUAGES.map((language) => [language, new Set<string>()]));
  for (const { text, words } of lines) {
    for (const { start, end, values } of lexicon().find(text, words)) {
      const phrase = text.slice(start, end).toLowerCase();
      if (phrase.length < TELLING_LENGTH && !isJapanese(phrase)) continue;
      const speakers = values.map(({ language }) => language);
      for (const language of speakers.includes(english) ? [english] : speakers)
        phrasesSeen.get(language)?.add(phrase);
    }
  }
  const count = (language: Language) => phrasesSeen.get(language)?.size ?? 0;
  const leader = Math.max(...LANGUAGES.filter((language) => language !== english).map(count));
  const needed = Math.max(
    IN_USE.atLeast,
    IN_USE.share * leader,
    Math.min(IN_USE.besideEnglish, IN_USE.share * count(english)),
  );
  return LANGUAGES.filter((language) => language === english || count(language) >= needed).sort(
    (a, b) => count(b) - count(a),
  );
}
