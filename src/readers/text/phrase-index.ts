import type { Span, Word } from "./words";

export interface PhraseMatch<T> extends Span {
  values: T[];
}

/** Room for " - " or ". " between the words of one phrase. */
const MAX_WORD_GAP = 3;

/** Looks up phrases of one or more words, in time that does not depend on how many it holds. */
export class PhraseIndex<T> {
  /** Every beginning of a phrase is a key too, with no values. */
  private readonly entries = new Map<string, T[]>();

  add(keys: string[], value: T): void {
    let phrase = "";
    for (const key of keys) {
      phrase += ` ${key}`;
      if (!this.entries.has(phrase)) this.entries.set(phrase, []);
    }
    const values = this.entries.get(phrase);
    if (values && !values.includes(value)) values.push(value);
  }

  /** The longest phrases among the words of a text, from left to right. None runs from one cell into the next. */
  find(text: string, words: Word[]): PhraseMatch<T>[] {
    const matches: PhraseMatch<T>[] = [];
    let reached = 0;
    words.forEach((word, first) => {
      const match = word.start >= reached ? this.longestAt(text, words, first) : undefined;
      if (!match) return;
      matches.push({ start: word.start, end: match.end, values: match.values });
      reached = match.end;
    });
    return matches;
  }

  private longestAt(text: string, words: Word[], first: number) {
    let longest: { end: number; values: T[] } | undefined;
    let phrase = "";
    for (let at = first, word = words[at]; word; word = words[++at]) {
      const gap = at > first ? text.slice(words[at - 1]?.end, word.start) : "";
      if (gap.length > MAX_WORD_GAP || gap.includes("\t") || gap.includes("  ") || gap.includes(":")) break;
      phrase += ` ${word.key}`;
      const values = this.entries.get(phrase);
      if (!values) break;
      if (values.length > 0) longest = { end: word.end, values };
    }
    return longest;
  }
}
