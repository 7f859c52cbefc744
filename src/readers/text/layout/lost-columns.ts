import { chunk } from "es-toolkit/array/chunk";
import { takeWhile } from "es-toolkit/array/takeWhile";
import { unzip } from "es-toolkit/array/unzip";
import type { Line } from "../page";
import { labelsLeadingTo } from "../tokens/labels";
import { means } from "../vocabulary/lexicon";
import type { Span } from "../words";
import { textOf } from "./rows";

/** How many lines without values may come between two that belong to the blocks. */
const MAX_PLAIN_LINES = 3;

/** The two of "From: Leeds From: York". */
function twinLabelsOn(line: Line): Span[] {
  const [first] = line.labels;
  const twins = line.labels.filter((label) => first && textOf(line, label) === textOf(line, first));
  return twins.length === 2 && first?.start === 0 ? twins : [];
}

const valuesOn = (line: Line): Span[][] =>
  twinLabelsOn(line).length > 0
    ? [twinLabelsOn(line)]
    : [line.services, line.dates, line.times, line.airports].filter((values) => values.length > 0);

const showsTwoLegs = ({ services, labels, words }: Line) =>
  (services.length === 2 && services.every(({ isSure }) => isSure)) ||
  (words.length === 2 && means(labels[0], "outbound") && means(labels[1], "inbound"));

/** The last line, going up or down from one that shows two legs, up to which all values come in pairs. */
function edgeOfBand(twins: Line, step: 1 | -1, lines: Line[]): number {
  let edge = twins.index;
  for (
    let line = lines[edge + step];
    line && !(showsTwoLegs(line) && line.services.length === twins.services.length);
    line = lines[line.index + step]
  ) {
    const values = valuesOn(line);
    if (values.some(({ length }) => length % 2 === 1) || Math.abs(line.index - edge) > MAX_PLAIN_LINES) break;
    if (values.length > 0) edge = line.index;
  }
  return edge;
}

/** Where the second half of a line's values begins, with its labels. */
function middleOf(line: Line): number {
  const seconds = valuesOn(line).flatMap((values) => values[values.length / 2] ?? []);
  const starts = seconds.map((value) => (labelsLeadingTo(line, value).at(-1) ?? value).start);
  return Math.min(line.text.length, ...starts);
}

/**
 * Two legs that stood side by side and have lost their columns still have everything twice on each line. This is
 * the page with the first halves of such lines set above the second halves. Nothing when it has none.
 */
export function unfoldHalves(lines: Line[]): string[] | undefined {
  const texts = lines.map(({ text, isAfterGap }) => (isAfterGap ? ["", text] : [text]));
  let reached = 0;
  for (const twins of lines.filter(showsTwoLegs)) {
    if (twins.index < reached) continue;
    const first = Math.max(reached, edgeOfBand(twins, -1, lines));
    reached = edgeOfBand(twins, 1, lines) + 1;
    const band = lines.slice(first, reached);
    const lefts = band.map((line) => line.text.slice(0, middleOf(line)).trim());
    const rights = band.map((line) => line.text.slice(middleOf(line)));
    texts.fill([], first, reached);
    texts[first] = [...lefts, "", ...rights.filter(Boolean), ""];
  }
  return reached > 0 ? texts.flat() : undefined;
}

/** The page with these blocks in place of a band of its lines. */
const pageWith = (blocks: Line[][], band: Line[], lines: Line[]): string[] =>
  [lines.slice(0, band[0]?.index), ...blocks, lines.slice((band.at(-1)?.index ?? lines.length) + 1)].flatMap(
    (block) => [...block.map(({ text }) => text), ""],
  );

const isLoneNumber = (line?: Line) =>
  line?.services[0]?.isSure === true && valuesOn(line).flat().length === 1;

/**
 * A table copied from a PDF may come column by column: all its numbers, then all its dates, and so on. This is the
 * page with those values dealt back into rows. Nothing when no numbers are stacked so.
 */
export function unfoldStacks(lines: Line[]): string[] | undefined {
  const first = lines.findIndex((line) => isLoneNumber(line) && isLoneNumber(lines[line.index + 1]));
  if (first < 0) return undefined;
  const valued = lines.slice(first).filter((line) => valuesOn(line).length > 0);
  const rowCount = valued.findIndex((line) => !isLoneNumber(line));
  if (rowCount < 0) return undefined;
  const columns = takeWhile(
    chunk(valued, rowCount),
    (column) =>
      column.length === rowCount && column.every(({ index }, row) => index - row === column[0]?.index),
  );
  return pageWith(unzip(columns), columns.flat(), lines);
}

const countsOn = (line: Line) => [line.services, line.dates, line.times].map(({ length }) => length).join();

const areAlike = (a?: Line, b?: Line) =>
  a && b && b.index - a.index <= MAX_PLAIN_LINES && countsOn(a) === countsOn(b);

/**
 * Two legs that stood side by side take turns once each cell is on a line of its own. This is the page with those
 * lines dealt back into two blocks. Nothing when no two numbers take turns so.
 */
export function unfoldTurns(lines: Line[]): string[] | undefined {
  const valued = lines.filter((line) => valuesOn(line).length > 0);
  const isPair = (at: number) => areAlike(valued[at], valued[at + 1]);
  let start = valued.findIndex(
    (line, at) => line.services.length > 0 && line.times.length === 0 && isPair(at),
  );
  if (start < 0) return undefined;
  let end = start;
  while (isPair(start - 2)) start -= 2;
  while (isPair(end)) end += 2;
  const band = valued.slice(start, end);
  if (band.every(({ times }) => times.length === 0)) return undefined;
  return pageWith(unzip(chunk(band, 2)), band, lines);
}
