import { intersection } from "es-toolkit/array/intersection";

/** Mailers wrap at some width between these. */
const WIDTH = { least: 66, most: 78 };
const MIN_FULL_LINES = 2;
const OPENING_LENGTH = 8;
const CELL_GAP = / {2,}/;
/** In a table that has kept its rows, the cells are padded into columns. */
const PADDING = /\S {5,}\S|\t/;

const isWrapped = (line: string, next = "") =>
  line.length <= WIDTH.most &&
  /^ ?\S/.test(next) &&
  line.length + 1 + `${next.trim()} `.indexOf(" ") > WIDTH.least;

const openingOf = (line: string) => line.slice(0, OPENING_LENGTH).replace(/[a-z]/gi, "a").replace(/\d/g, "0");

const columnsOf = (line: string) => [...line.matchAll(/(?<= {2})\S/g)].map(({ index }) => index);

/** Rows that are whole begin alike, or have their cells in the same columns. */
const areRows = (line: string, next = "") =>
  openingOf(line) === openingOf(next) ||
  intersection(columnsOf(line), columnsOf(next)).length * 2 > Math.max(2, columnsOf(next).length);

function isTable(paragraph: string[]): boolean {
  if (
    paragraph.length <= MIN_FULL_LINES ||
    paragraph.some((line, index) => areRows(line, paragraph[index + 1]))
  )
    return false;
  const gapped = paragraph.filter((line) => CELL_GAP.test(line.trim()));
  const padded = gapped.filter((line) => PADDING.test(line));
  return gapped.length * 2 >= paragraph.length && padded.length * 3 < gapped.length;
}

/** The runs of lines that a mailer wrapped. */
export function paragraphsOf(lines: string[]): string[][] {
  const paragraphs: string[][] = [[]];
  lines.forEach((line, index) => {
    paragraphs.at(-1)?.push(line);
    if (!isWrapped(line, lines[index + 1])) paragraphs.push([]);
  });
  return paragraphs;
}

/** Some mailers run all the cells of a table into one paragraph, and wrap it anywhere. This gives each cell a line. */
export function withWrappedTablesUndone(lines: string[]): string[] {
  return paragraphsOf(lines).flatMap((paragraph) =>
    isTable(paragraph) ? paragraph.join(" ").trim().split(CELL_GAP) : paragraph,
  );
}
