/** "PDF · 120 KB · 4 codes", from those of the facts that are known. */
export const joinFacts = (...facts: (string | false | 0 | undefined)[]): string =>
  facts.filter(Boolean).join(" · ");
