import { fold } from "../fold";

interface Naming<T> {
  /** The main name first. */
  names(item: T): string[];
  /** Lifts an item above others that match as well. */
  weight?(item: T): number;
}

const spaced = (text: string) =>
  ` ${fold(text)
    .replace(/[\s\-–_/(),.'’]+/g, " ")
    .trim()}`;

/** Finds the items in whose names every typed word begins a word, best first, whatever the accents or case. */
export function nameSearch<T>(items: readonly T[], { names, weight }: Naming<T>): (query: string) => T[] {
  const entries = items.map((item) => ({
    item,
    text: `${spaced(names(item).join(" "))} `,
    weight: weight?.(item) ?? 0,
  }));
  return (query) => {
    const typed = spaced(query);
    const words = typed.trim().split(" ");
    return entries
      .filter(({ text }) => words.every((word) => text.includes(` ${word}`)))
      .map(({ item, text, weight }) => ({
        item,
        score: weight + Number(text.startsWith(typed)) + Number(text.includes(`${typed} `)),
      }))
      .sort((a, b) => b.score - a.score)
      .map(({ item }) => item);
  };
}
