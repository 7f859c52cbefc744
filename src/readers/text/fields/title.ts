import { textOf } from "../layout/rows";
import { cheapest, groupBy } from "../lists";
import type { Line } from "../page";
import { isUnread } from "../tokens/claim";
import { isLabelled, isSmallWord, labelOn, mentions } from "../tokens/labels";
import type { Meaning } from "../vocabulary/language";
import { means } from "../vocabulary/lexicon";
import { isCapitalised, keyOf, type Word } from "../words";
import { addressOn, labelledText } from "./address";

const POINTS = {
  kindWord: 4,
  introduced: 2.5,
  wholeLine: 1,
  aboveAddress: 2,
  repeat: 0.75,
  loneWord: -1,
  headline: 1,
  venue: -3,
  perLine: -0.05,
};
const MAX_REPEATS = 3;
/** Lead up to a name, as in "your stay at". */
const INTRODUCING = [
  "at",
  "im",
  "bei",
  "chez",
  "au",
  "a",
  "en",
  "no",
  "na",
  "presso",
  "da",
  "bij",
  "pa",
  "hos",
  "for",
  "fur",
  "pour",
  "see",
];
const JOINING = [
  "de",
  "del",
  "la",
  "le",
  "du",
  "des",
  "di",
  "da",
  "do",
  "of",
  "the",
  "by",
  "am",
  "an",
  "der",
  "and",
  "v",
  "vs",
  "zum",
  "zur",
];
const PAPERWORK: Meaning[] = [
  "booking",
  "order",
  "reference",
  "traveler",
  "honorific",
  "total",
  "price",
  "checkIn",
  "checkOut",
  "pickUp",
  "dropOff",
  "aside",
  "cancelled",
  "subject",
  "address",
  "date",
  "time",
];

function capitalisedRuns(line: Line, kind: Meaning): Word[][] {
  return line.cells.flatMap(({ words }) => {
    const runs: Word[][] = [[]];
    words.forEach((word, index) => {
      const run = runs.at(-1) ?? [];
      const isJoining =
        run.length > 0 &&
        JOINING.includes(word.text) &&
        isCapitalised(words.slice(index).find(({ text }) => !JOINING.includes(text))?.text ?? "");
      // United is a football club too.
      const isFree = isUnread(line, word) || means(labelOn(line, word), "aviation");
      const belongs =
        isFree &&
        (isCapitalised(word.text) || isJoining || (index === 0 && means(labelOn(line, word), "hotel"))) &&
        !means(labelOn(line, word), ...PAPERWORK);
      const gap = line.text.slice(words[index - 1]?.end, word.start);
      // An act and its show make one title. A lone word before a colon is more likely a label.
      const followsAct =
        kind === "event" &&
        run.length === index &&
        !run.slice(-1).some((last) => labelOn(line, last)) &&
        (gap === " - " || (gap === ": " && index > 1));
      const isSetOff = !followsAct && /[,:!?(【】]| - |\. /.test(gap);
      if (belongs && !isSetOff) run.push(word);
      else runs.push(belongs ? [word] : []);
    });
    return runs.filter((run) => run.some((word) => word.text.length > 1 && !labelOn(line, word)));
  });
}

function titleOf(words: Word[], line: Line, lines: Line[], kind: Meaning) {
  const [above, below] = [lines[line.index - 1], lines[line.index + 1]];
  if (above?.isCaption && mentions(above, "traveler")) return [];
  const span = { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
  const before = line.words.filter((word) => word.end <= span.start).pop();
  const lead = before && labelOn(line, before);
  const isOtherField =
    lead &&
    !isSmallWord(lead) &&
    !means(lead, "subject", "booking") &&
    /:|\t| {2}/.test(line.text.slice(lead.end, span.start));
  const isPartOfCode = /\d/.test(line.text.charAt(span.start - 1) + line.text.charAt(span.end));
  const isReference = isLabelled(line, span, "reference");
  const isGreeting = line.text.endsWith(",");
  if (isOtherField || isPartOfCode || isReference || isGreeting || (before && addressOn(line))) return [];
  const points =
    (words.some((word) => means(labelOn(line, word), kind)) ? POINTS.kindWord : 0) +
    (before && INTRODUCING.includes(before.key) ? POINTS.introduced : 0) +
    (words.length === line.words.length ? POINTS.wholeLine : 0) +
    (below && kind !== "event" && addressOn(below) && !addressOn(line) ? POINTS.aboveAddress : 0) +
    (kind === "event" && line.index === 0 ? POINTS.headline : 0) +
    (kind === "event" && mentions(line, "hall") ? POINTS.venue : 0) +
    (words.length === 1 ? POINTS.loneWord : 0);
  return { text: textOf(line, span), line, points };
}

/** The name of the hotel, restaurant or show: by its label, or else the title that the text makes most of. */
export function titleNear(near: Line[], lines: Line[], kind: Meaning): string | undefined {
  const titles = near.flatMap((line) =>
    capitalisedRuns(line, kind).flatMap((words) => titleOf(words, line, lines, kind)),
  );
  const byText = groupBy(titles, ({ text }) => keyOf(text));
  const best = cheapest(titles, ({ text, line, points }) => {
    const repeats = Math.min(MAX_REPEATS, (byText.get(keyOf(text))?.length ?? 1) - 1);
    const total =
      points + repeats * POINTS.repeat + Math.abs(line.index - (near[0]?.index ?? 0)) * POINTS.perLine;
    return total > 0 ? -total : Infinity;
  });
  return labelledText(near, lines, kind) ?? best?.text;
}
