import { cellAt, cellInColumn, textOf } from "../layout/rows";
import { type Line, linesBetween } from "../page";
import { isCaption, MAX_STACKED_CAPTIONS } from "../tokens/captions";
import type { Meaning } from "../vocabulary/language";
import { type Label, means } from "../vocabulary/lexicon";

export interface Field<T> {
  value: T;
  line: Line;
  label: Label;
}

const LINES_BELOW = 3;

/** In a stack of labels that is followed by a stack of values, each value is as many lines down as there are labels. */
function stackHeight(line: Line, lines: Line[]): number {
  const run = (step: number) => {
    let count = 0;
    while (count < MAX_STACKED_CAPTIONS && lines[line.index + step * (count + 1)]?.isCaption) count++;
    return count;
  };
  return run(-1) + 1 + run(1);
}

/** Where a label's value may stand, the likeliest first: after it, in the next cell, or below. */
function textsFor(label: Label, line: Line, lines: Line[]): string[] {
  const cell = cellAt(line, label);
  const rest = line.text.slice(label.end, cell.end);
  const texts = [rest.replace(/^(\(s\))?[\s.:#°)\]】]*/, "")];
  if (!isCaption(line, cell) && texts[0] && !rest.endsWith(":")) return texts;
  const next = line.cells[line.cells.indexOf(cell) + 1];
  if (next && !(line.isCaption && isCaption(line, next))) texts.push(textOf(line, next).replace(/^: ?/, ""));
  // In a list of label and value, what is below a label is the next label.
  if (next && line.cells.length === 2 && !line.isCaption && cell.left === 0) return texts;
  const under = (below?: Line) => {
    const found = below && cellInColumn(below, cell);
    return found ? [textOf(below, found)] : [];
  };
  const nearest = linesBetween(lines, line.index + 1, line.index + LINES_BELOW)
    .flatMap(under)
    .slice(0, 1);
  const inStep =
    line.isCaption && line.cells.length === 1 ? under(lines[line.index + stackHeight(line, lines)]) : [];
  const below = lines[line.index + 1]?.isCaption ? [...inStep, ...nearest] : [...nearest, ...inStep];
  return [...texts, ...below];
}

/** The value of each label with a meaning in some of the page's lines. `read` tells a value from other text. */
export function fieldsIn<T>(
  within: Line[],
  lines: Line[],
  meaning: Meaning,
  read: (text: string) => T | undefined,
): Field<T>[] {
  return within.flatMap((line) =>
    line.labels
      .filter((label) => means(label, meaning))
      .flatMap((label) => {
        const value = textsFor(label, line, lines).filter(Boolean).map(read).find(Boolean);
        return value ? { value, line, label } : [];
      }),
  );
}

/** The label has its cell to itself or a colon after it, so it is not just a word in a sentence. */
export function isSetAsLabel({ line, label }: Field<unknown>): boolean {
  const cell = cellAt(line, label);
  return isCaption(line, cell) || /^(\(s\))? ?[:\]】]/.test(line.text.slice(label.end, cell.end));
}
