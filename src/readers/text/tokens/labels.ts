import { textOf } from "../layout/rows";
import type { Line } from "../page";
import { type Meaning, SMALL_WORDS } from "../vocabulary/language";
import { type Label, means } from "../vocabulary/lexicon";
import { overlaps, type Span } from "../words";

const PUNCTUATION = /^[\s.:#°/()'\]】-]*$/;

export const isSmallWord = (label: Label): boolean =>
  label.meanings.every((meaning) => SMALL_WORDS.includes(meaning));

export const labelsOn = (line: Line, span: Span): Label[] =>
  line.labels.filter((label) => overlaps(label, span));

export const labelOn = (line: Line, span: Span): Label | undefined =>
  line.labels.find((label) => overlaps(label, span));

export const mentions = (line: Line, ...meanings: Meaning[]): boolean =>
  line.labels.some((label) => means(label, ...meanings));

export const says = (lines: Line[], ...meanings: Meaning[]): boolean =>
  lines.some((line) => mentions(line, ...meanings));

/** The labels that lead up to a span with only punctuation between, the nearest first. */
export function labelsLeadingTo(line: Line, span: Span): Label[] {
  const leading: Label[] = [];
  let reached = span.start;
  for (const label of line.labels.filter(({ end }) => end <= span.start).reverse()) {
    if (!PUNCTUATION.test(line.unread.slice(label.end, reached))) break;
    leading.push(label);
    reached = label.start;
  }
  return leading;
}

export const isLabelled = (line: Line, span: Span, ...meanings: Meaning[]): boolean =>
  labelsLeadingTo(line, span).some((label) => means(label, ...meanings));

/** A "from" or "to" that leads to no place: "ready to fly", "código de reserva", "Gare de Lyon". */
export function isMerePreposition(line: Line, label: Label): boolean {
  if (!means(label, "from", "to")) return false;
  const [before, after] = [label.start - 2, label.end + 1].map((start) =>
    labelOn(line, { start, end: start + 1 }),
  );
  if (means(after, "from", "to") || means(before, "from", "to")) return false;
  const isOf = /^d[aeo]$/i.test(textOf(line, label));
  if (isOf && (means(before, "station", "platform") || (after && !means(after, "station")))) return true;
  return /^ [a-zà-ÿ]/.test(line.text.slice(label.end));
}
