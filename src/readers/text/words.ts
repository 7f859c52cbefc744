import { fold } from "../../domain/fold";

/** A stretch of one line, with `end` just past it. */
export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  text: string;
  /** Without case or accents. */
  key: string;
}

/** For use inside a character class. */
export const LETTERS = "A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ";
export const JAPANESE = "ぁ-ヺー一-鿿々";

// Japanese has no spaces, so each of its characters counts as a word.
const WORD = new RegExp(`[${LETTERS}]+|\\d+|[${JAPANESE}]`, "g");
const JAPANESE_CHARACTER = new RegExp(`[${JAPANESE}]`);
const PAST_ASCII = /[^ -~]/;

// Folding is slow, and few words need it.
export const keyOf = (text: string): string => (PAST_ASCII.test(text) ? fold(text) : text.toLowerCase());

export const keysOf = (text: string): string[] => keyOf(text).match(WORD) ?? [];

export function wordsOf(text: string): Word[] {
  let end = 0;
  return (text.match(WORD) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { text: word, key: keyOf(word), start, end };
  });
}

export const isJapanese = (text: string): boolean => JAPANESE_CHARACTER.test(text);

/** Begins as a name does: with a capital, or in a script that has none. */
export function isCapitalised(text: string): boolean {
  const first = text.charAt(0);
  return first !== first.toLowerCase() || isJapanese(first);
}

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const entriesOf = (list: string): string[] => (list ? list.split(", ") : []);
