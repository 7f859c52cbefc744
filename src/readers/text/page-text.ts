import type { TextRun } from "../../ports/document-engine";

/** Runs that read on as one piece of text. */
interface Cell {
  text: string;
  left: number;
  right: number;
}

// Gaps, as shares of the letters' height.
const SAME_ROW_WITHIN = 0.45;
const WORD_GAP = 0.15;
const COLUMN_GAP = 0.9;
/** Narrower than most print, so that a long cell seldom pushes the next one out of its column. */
const POINTS_PER_CHARACTER = 3.5;
const MAX_COLUMN = 400;

const middleOf = (run: TextRun) => run.y + run.height / 2;

function rowsOf(runs: TextRun[]): TextRun[][] {
  const rows: TextRun[][] = [];
  for (const run of [...runs].sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && middleOf(run) - middleOf(first) <= SAME_ROW_WITHIN * Math.min(run.height, first.height)) {
      row.push(run);
    } else {
      rows.push([run]);
    }
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

function cellsOf(row: TextRun[]): Cell[] {
  const cells: Cell[] = [];
  row.forEach((run, index) => {
    const before = row[index - 1];
    // Some makers print a word twice, slightly apart, to make it bold.
    if (before?.text === run.text && run.x - before.x < run.width / 3) return;
    const cell = cells.at(-1);
    if (!cell || run.x - cell.right > COLUMN_GAP * run.height) {
      cells.push({ text: run.text, left: run.x, right: run.x + run.width });
      return;
    }
    const isNewWord = run.x - cell.right > WORD_GAP * run.height;
    cell.text = isNewWord ? `${cell.text.trimEnd()} ${run.text.trimStart()}` : cell.text + run.text;
    cell.right = run.x + run.width;
  });
  return cells;
}

function lineOf(cells: Cell[]): string {
  return cells.reduce((line, cell) => {
    const column = Math.min(MAX_COLUMN, Math.round(cell.left / POINTS_PER_CHARACTER));
    return (line && `${line}  `).padEnd(column) + cell.text.trim();
  }, "");
}

/** A PDF page as plain text, with spaces that keep each cell in its column. */
export const pageText = (runs: TextRun[]): string =>
  rowsOf(runs.filter((run) => run.text.trim()))
    .map((row) => lineOf(cellsOf(row)))
    .join("\n");
