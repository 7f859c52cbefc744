import { uniq } from "es-toolkit/array/uniq";
import { fold } from "../fold";

// Search scans for substrings instead of keeping an index of words: Japanese and Chinese have no spaces,
// people remember the middle of a reference, and a scan needs no time to build.

const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027\u2192\u3001-\u3003\u300c-\u3011\u30fb]+/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const SHORT_WORD = /^[a-z]{1,3}$/;
const SNIPPET = { before: 24, length: 110 };

/** Text in the form that is searched, each word after a space. */
export const searchable = (...texts: (string | undefined)[]): string =>
  ` ${fold(texts.join(" "))}`
    .replace(SEPARATORS, " ")
    .replace(/[\u30a1-\u30f6]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));

/** What must all be found. A few Latin letters must begin a word, or they would match nearly everything. */
export const needlesOf = (query: string): string[] =>
  searchable(query)
    .split(" ")
    .filter(Boolean)
    .map((word) => (SHORT_WORD.test(word) ? ` ${word}` : word));

/** A ticket's words, each once, which keeps thousands of them small enough to scan on every keystroke. */
export const distinctWords = (text: string): string => uniq(searchable(text).split(" ")).join(" ");

/** The stretch of `text` around the first needle that it holds. */
export function snippetOf(text: string, needles: string[]): string | undefined {
  for (const spacedLine of text.split("\n")) {
    const line = spacedLine.replace(/\s+/g, " ").trim();
    const words = searchable(line);
    const needle = needles.find((candidate) => words.includes(candidate));
    if (!needle) continue;
    if (line.length <= SNIPPET.length) return line;
    const start = Math.max(
      0,
      Math.max(fold(line).indexOf(needle.trim()), words.indexOf(needle)) - SNIPPET.before,
    );
    return `${start > 0 ? "…" : ""}${line.slice(start, start + SNIPPET.length)}`;
  }
  return undefined;
}
