import { type Cell, textOf } from "../layout/rows";
import { type Line, linesBetween } from "../page";
import { type Label, means } from "../vocabulary/lexicon";
import { overlaps } from "../words";
import { isSmallWord, labelsOn, mentions } from "./labels";

const MAX_CAPTION_LENGTH = 140;
/** For one that ends in a colon or is in two languages, whose words need not all be known. */
const MAX_CAPTION_WORDS = 8;
/** A cell with more is a row of headings whose columns were lost. */
const MAX_CAPTION_LABELS = 2;
export const MAX_STACKED_CAPTIONS = 10;
const MAX_UNKNOWN_WORDS = 2;
const MIN_MENU_ITEMS = 3;
const OPPOSITES = [
  ["departure", "arrival"],
  ["from", "to"],
  ["checkIn", "checkOut"],
  ["pickUp", "dropOff"],
  ["pickUp", "inbound"],
  ["boarding", "departure"],
] as const;

export const areOpposites = (labels: Label[]): boolean =>
  OPPOSITES.some((pair) => pair.every((meaning) => labels.some((label) => means(label, meaning))));

/** A cell that is mostly labels, and holds no value of its own. */
export function isCaption(line: Line, cell: Cell): boolean {
  const text = textOf(line, cell);
  if (text.length > MAX_CAPTION_LENGTH || /\d|: ?\S/.test(text)) return false;
  const labels = labelsOn(line, cell);
  const known = cell.words.filter((word) => labels.some((label) => overlaps(label, word)));
  const isMostlyKnown =
    known.length * 2 > cell.words.length || (/[:/]/.test(text) && cell.words.length <= MAX_CAPTION_WORDS);
  return isMostlyKnown && !labels.every((label) => isSmallWord(label) || means(label, "station"));
}

/** "Flights | Hotels | Check-in", at the top of an e-mail, says nothing of what follows. */
export const isMenu = (line: Line): boolean =>
  line.cells.length >= MIN_MENU_ITEMS &&
  !/[\d:]/.test(line.text) &&
  mentions(line, "hotel") &&
  mentions(line, "flight", "car") &&
  !areOpposites(line.labels);

export const isCaptionLine = (line: Line): boolean =>
  !/\d/.test(line.text) && line.cells.filter((cell) => isCaption(line, cell)).length * 2 > line.cells.length;

function captionsOn(line: Line): Label[][] {
  return line.cells.flatMap((cell) => {
    const labels = labelsOn(line, cell).filter((label) => !isSmallWord(label));
    const isOnePhrase =
      line.cells.length > 1 || labels.length <= MAX_CAPTION_LABELS || /\/| de /i.test(line.text);
    return isOnePhrase && !areOpposites(labels) ? [labels] : labels.map((label) => [label]);
  });
}

/** One heading of a table may be in words that the vocabulary lacks. */
const isUnknownHeading = (line: Line, below: Line[], lines: Line[]) =>
  below.length > 1 &&
  lines[line.index - 1]?.isCaption &&
  line.words.length <= MAX_UNKNOWN_WORDS &&
  !/\d/.test(line.text) &&
  line.airports.length === 0;

/** The nearest run of lines above that hold only labels: the labels of each caption, and the run's last line. */
export function captionsAbove(line: Line, lines: Line[]): { captions: Label[][]; last: Line } | undefined {
  const stack: Line[] = [];
  for (const above of linesBetween(lines, line.index - 2 * MAX_STACKED_CAPTIONS, line.index - 1).reverse()) {
    if (above.isCaption) stack.unshift(above);
    else if (isUnknownHeading(above, stack, lines)) continue;
    else if (stack.length > 0 || line.index - above.index >= MAX_STACKED_CAPTIONS) break;
  }
  const last = stack.at(-1);
  // Only a stack with both ends of something is a table's headings. Any other is titles and buttons.
  const row = last ? captionsOn(last) : [];
  const stacked = stack.flatMap(captionsOn);
  const isVague = row.flat().every((label) => means(label, "date", "time"));
  return (
    last && { captions: row.length === 1 && (isVague || areOpposites(stacked.flat())) ? stacked : row, last }
  );
}
