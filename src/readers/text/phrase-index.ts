import type { Span, Word } from "./words";

interface PhraseMatch<T> extends Span {
  values: T[];
}

/** The phrases that begin with the words that lead here. */
interface Branch<T> {
  values?: T[];
  next?: Map<string, Branch<T>>;
}

/** Room for " - " or ". " between the words of one phrase, but not for a new cell or a colon. */
const PHRASE_BREAK = /.{4}|[\t:]| {2}/;

/** Looks up phrases of one or more words, in time that does not depend on how many it holds. */
export class PhraseIndex<T> {
  private readonly root: Branch<T> = {};

  add(keys: string[], value: T): void {
    let branch = this.root;
    for (const key of keys) {
      branch.next ??= new Map();
      const next = branch.next.get(key) ?? {};
      branch.next.set(key, next);
      branch = next;
    }
    branch.values ??= [];
    if (!branch.values.includes(value)) branch.values.push(value);
  }

  /** The longest phrases among the words of a text, from left to right. */
  find(text: string, words: Word[]): PhraseMatch<T>[] {
    const matches: PhraseMatch<T>[] = [];
    let reached = 0;
    words.forEach((word, first) => {
      const match = word.start >= reached && this.longestAt(text, words, first);
      if (!match) return;
      matches.push(match);
      reached = match.end;
    });
    return matches;
  }

  private longestAt(text: string, words: Word[], first: number): PhraseMatch<T> | undefined {
    let longest: PhraseMatch<T> | undefined;
    let branch: Branch<T> | undefined = this.root;
    for (let at = first, word = words[at]; word; word = words[++at]) {
      branch = branch.next?.get(word.key);
      if (!branch || (at > first && PHRASE_BREAK.test(text.slice(words[at - 1]?.end, word.start)))) break;
      if (branch.values)
        longest = { start: (words[first] as Word).start, end: word.end, values: branch.values };
    }
    return longest;
  }
}
