import { fold } from "../fold";

// Words that one document adds to a station's, hotel's or person's name and the next leaves out.
const OPTIONAL_WORDS = new Set(
  "hbf hauptbahnhof hb bahnhof hl n hlavni nadrazi central centraal centrale station gare city hotel the mr mrs ms dr hr fr".split(
    " ",
  ),
);

const wordsOf = (name: string) =>
  fold(name)
    // Codes and reservation systems spell ü as ue.
    .replace(/([aou])e/g, "$1")
    .split(/[\s\-–_/(),.:'’+&|]+/)
    .filter((word) => word && !OPTIONAL_WORDS.has(word));

/** Whatever their case, accents and word order, and though one is cut short or says less. */
export function isSameName(a: string, b: string): boolean {
  const [fewer = [], more = []] = [wordsOf(a), wordsOf(b)].sort((x, y) => x.length - y.length);
  if (fewer.length === 0) return a === b;
  return fewer.every((word) => more.some((other) => other.startsWith(word) || word.startsWith(other)));
}
