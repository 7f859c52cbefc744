import { LANGUAGES } from "../text/vocabulary/all-languages";
import { labelsIn, means } from "../text/vocabulary/lexicon";
import type { Meaning } from "../text/vocabulary/meanings-in";
import { wordsOf } from "../text/words";

const ARROW = /-{1,2}>|=>|[→➔➞➡⟶✈>]| [-–—/] /;
// Shorter ones begin names: La Rochelle, Den Haag.
const SHORTEST_LEAD_IN = 4;

const wordMeans = (text: string, ...meanings: Meaning[]) =>
  means(labelsIn({ text, words: wordsOf(text) }, LANGUAGES)[0], ...meanings);

function wordsAround(headline: string): [before: string[], after: string[]] {
  const words = headline.replace(ARROW, " → ").split(/\s+/);
  const middle = words.includes("→") ? words.indexOf("→") : words.findIndex((word) => wordMeans(word, "to"));
  if (middle >= 0) return [words.slice(0, middle), words.slice(middle + 1)];
  const halves = headline.split(/-(?=[A-Z])/);
  return halves.length === 2 ? wordsAround(halves.join("→")) : [words, []];
}

/** The two ends in "Train 9020: London → Paris", "Flight from Oslo to Rome" or "Vol pour Nice". Either may be empty. */
export function headlineRoute(headline: string): [from: string, to: string] {
  const [before, after] = wordsAround(headline);
  const isService = (word: string) =>
    /\d|:$/.test(word) || wordMeans(word, "flight", "train", "bus", "ferry");
  const rest = before.slice(before.map(isService).lastIndexOf(true) + 1);
  const start = rest.findIndex(
    (word) => !wordMeans(word, "from") && !(word.length >= SHORTEST_LEAD_IN && wordMeans(word, "filler")),
  );
  return [
    start < 0 ? "" : rest.slice(start).join(" "),
    after.join(" ").replace(/\s*(\([^()]*\d.*|[,|].*)$/, ""),
  ];
}
