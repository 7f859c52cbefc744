import type { Line } from "../page";
import type { Meaning } from "../vocabulary/language";
import { means } from "../vocabulary/lexicon";
import { overlaps } from "../words";
import type { Cell } from "./rows";

/** Headings of two blocks that stand side by side. */
const TWIN_HEADINGS: [Meaning, Meaning][] = [
  ["outbound", "inbound"],
  ["departure", "inbound"],
  ["previous", "replacement"],
  ["replacement", "previous"],
  ["flight", "flight"],
  ["train", "train"],
];
/** Cells of one column begin within this many characters of each other. */
const SLACK = 3;
const MAX_ONE_SIDED_LINES = 4;

/** The cells that begin a left and a right panel, if this line has such twins. */
function twinsOn(line: Line): [Cell, Cell] | undefined {
  if (line.cells.length < 2) return undefined;
  const headed = (meaning: Meaning) =>
    line.cells.filter((cell) =>
      line.labels.some((label) => label.start === cell.start && means(label, meaning)),
    );
  const numbered = line.cells.filter((cell) =>
    line.services.some((service) => service.isSure && overlaps(service, cell)),
  );
  for (const [lefts, rights] of [[numbered, numbered], ...TWIN_HEADINGS.map((pair) => pair.map(headed))]) {
    const left = lefts?.[0];
    const right = left && rights?.find((cell) => cell.left > left.left);
    if (left && right) return [left, right];
  }
  return undefined;
}

/** Two dates head the panels when the twins come right under them. */
function twinsUnder(line: Line, lines: Line[]): [Cell, Cell] | undefined {
  const below = lines[line.index + 1];
  return below && line.dates.length === 2 && line.cells.length === below.cells.length
    ? twinsOn(below)
    : undefined;
}

/** The lines from `first` down for which the gutter at `edge` stays clear. */
function bandFrom(lines: Line[], first: number, edge: number): Line[] {
  let last = first;
  for (
    let line = lines[first];
    line && line.index - last <= MAX_ONE_SIDED_LINES;
    line = lines[line.index + 1]
  ) {
    if (
      (line.isProse && line.cells.length === 1) ||
      line.cells.some((cell) => cell.left < edge && cell.right > edge + 2 * SLACK)
    )
      break;
    if (line.cells.some((cell) => cell.left >= edge)) last = line.index;
  }
  return lines.slice(first, last + 1);
}

/** The line with only some of its cells, each still in its column. */
const keeping = (line: Line, isKept: (cell: Cell) => boolean) =>
  line.cells.reduce(
    (text, cell) => (isKept(cell) ? text : text.slice(0, cell.start).padEnd(cell.end) + text.slice(cell.end)),
    line.text,
  );

/** The page with blocks that stand side by side set one under the other. Nothing when it has none. */
export function unfoldPanels(lines: Line[]): string[] | undefined {
  const texts: string[] = [];
  let reached = 0;
  for (const line of lines) {
    if (line.index < reached) continue;
    const [left, right] = twinsOn(line) ?? twinsUnder(line, lines) ?? [];
    const edge = (right?.left ?? 0) - SLACK;
    const band = right ? bandFrom(lines, line.index, edge) : [];
    if (!left || band.length < 2) {
      if (line.isAfterGap) texts.push("");
      texts.push(line.text);
      continue;
    }
    const isInLeft = (cell: Cell) => cell.left < edge;
    // Labels to the left of both panels belong to each.
    const isInRight = (cell: Cell) => cell.left >= edge || cell.right <= left.left;
    for (const isKept of [isInLeft, isInRight]) {
      texts.push("");
      for (const row of band) texts.push(keeping(row, isKept).trimEnd());
    }
    reached = line.index + band.length;
  }
  return reached > 0 ? texts : undefined;
}
