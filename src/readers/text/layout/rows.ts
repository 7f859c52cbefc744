import { checkLimit } from "../text-limits";
import { isCapitalised, type Span, type Word, wordsOf } from "../words";

/** Text between tabs or wide gaps. `left` and `right` are its columns on the page. */
export interface Cell extends Span {
  left: number;
  right: number;
  /** How far right it may have run in print, whose letters are wider than a column. */
  reach: number;
  words: Word[];
}

/** A line that has words on it. */
export interface Row {
  index: number;
  /** How far down the page it is. A blank or ruled line adds to this, as it sets things apart. */
  depth: number;
  text: string;
  cells: Cell[];
  words: Word[];
  isProse: boolean;
  isAfterGap: boolean;
}

export const CELL = /\S+(?: \S+)*/g;
const TAB_WIDTH = 40;
const PRINT_WIDTH = 1.5;
/** A paragraph on one line takes as much room as it would in print. */
const WORDS_PER_LINE = 25;
const GAP_DEPTH = 1;
const PROSE_LOWER_CASE_WORDS = 7;

function cellsOf(text: string, words: Word[]): Cell[] {
  const isTabbed = text.includes("\t");
  let end = 0;
  let tabs = 0;
  return (text.match(CELL) ?? []).map((content) => {
    const start = text.indexOf(content, end);
    tabs += text.slice(end, start).split("\t").length - 1;
    end = start + content.length;
    const gap = text.slice(end).search(/\S/);
    const printed = Math.min(start + content.length * PRINT_WIDTH, gap < 0 ? Infinity : end + gap - 2);
    return {
      start,
      end,
      reach: isTabbed ? (tabs + 1) * TAB_WIDTH : printed,
      left: isTabbed ? tabs * TAB_WIDTH : start,
      right: isTabbed ? (tabs + 1) * TAB_WIDTH : end,
      words: words.filter((word) => word.start >= start && word.end <= end),
    };
  });
}

const isLowerCase = (word: Word) => !isCapitalised(word.text) && !/^\d/.test(word.text);

export function rowsOf(lines: string[]): Row[] {
  checkLimit(lines.filter(Boolean).length, "lines");
  const rows: Row[] = [];
  let depth = 0;
  let isAfterGap = false;
  for (const text of lines) {
    const words = wordsOf(text);
    if (words.length > 0) {
      depth += isAfterGap ? 1 + GAP_DEPTH : 1;
      const isProse = words.filter(isLowerCase).length >= PROSE_LOWER_CASE_WORDS;
      rows.push({ index: rows.length, depth, text, cells: cellsOf(text, words), words, isProse, isAfterGap });
      depth += Math.floor(words.length / WORDS_PER_LINE);
    }
    isAfterGap = words.length === 0;
  }
  return rows;
}

export const textOf = (row: Row, span: Span): string => row.text.slice(span.start, span.end);

/** The cell in which a span begins. */
export const cellAt = (row: Row, span: Span): Cell =>
  (row.cells.find((cell) => span.start < cell.end) ?? row.cells.at(-1)) as Cell;

export const shareColumn = (a: Cell, b: Cell): boolean => a.left < b.reach && b.left < a.reach;

/** The cell of a row that is above or below the given one. */
export const cellInColumn = (row: Row, cell: Cell): Cell | undefined =>
  row.cells.find((other) => Math.abs(other.left - cell.left) <= 1) ??
  row.cells.find((other) => other.left < cell.right && cell.left < other.right) ??
  row.cells.find((other) => shareColumn(other, cell));
