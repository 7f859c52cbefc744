import { checkLimit } from "../text-limits";
import { AIRLINES } from "../vocabulary/airlines";
import { isDayAlone, isMonthAlone, withDateCardsJoined } from "./date-cards";
import { unglue } from "./unglue";
import { withWrappedTablesUndone } from "./wrapped-table";

/** Longer lines are broken, which bounds the work that any pattern can do. */
export const MAX_LINE_LENGTH = 600;

const INVISIBLE = /\u00ad|\u034f|[\u200b-\u200f]|[\u202a-\u202e]|\u2060|\ufe0f|\ufeff/g;
const LINK = /\b(?:https?:\/\/|www\.|mailto:)[^\s>\]]+|\[(?:image|cid):[^\]\n]{0,200}\]/gi;
// Some mailers make their plain version by way of Markdown, and some leave a little HTML in it.
const MARKDOWN_IMAGE = /!\[[^[\]\n]{0,200}\]\([^\s()]{0,2000}\)/g;
const MARKDOWN_LINK = /\[([^[\]\n]{0,200})\]\((?:https?|mailto|tel):[^\s()]{0,2000}\)/g;
const HTML_SPACE = /&(?:nbsp|#160|zwnj);|<br ?\/?>/gi;
const QUOTE_MARKS = /^(?: ?>)+ ?/;
const EMPHASIS = /(?<![^\s(])[*_]{1,2}([^\s*_][^*_]{0,80})[*_]{1,2}(?![^\s.,:)])/g;
// Icon fonts draw their arrows and aeroplanes with private characters.
const ICON = /[\ue000-\uf8ff]/g;
const ARROW = /[-=]{1,3}>|&rarr;|[→⇒⇨➔➜➝➞➡⟶►▶▸✈›»〜~]/g;
const DIVIDER = / ?[|│┃•·]/g;
/** Mailers wrap at about 72 characters. */
const WRAPPED_LINE = /^(?=.{55,80}$)\S+(?: \S+){8,}$/;
const LOWER_CASE_WORD = / [a-zà-ÿ]+(?= )/g;
const DOUBLE_SPACED_SHARE = 0.9;
const MIN_LOWER_CASE_WORDS = 4;

function breakUp(line: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (line.length - start > MAX_LINE_LENGTH) {
    const piece = line.slice(start, start + MAX_LINE_LENGTH);
    const breaks = [piece.lastIndexOf(". ") + 1, piece.lastIndexOf(" ")];
    const length = breaks.find((at) => at > MAX_LINE_LENGTH / 2) ?? MAX_LINE_LENGTH;
    pieces.push(piece.slice(0, length));
    start += length;
  }
  return [...pieces, line.slice(start)];
}

const runsOn = (line: string, next: string) =>
  WRAPPED_LINE.test(line) &&
  !/[.!?:]$/.test(line) &&
  (line.match(LOWER_CASE_WORD)?.length ?? 0) >= MIN_LOWER_CASE_WORDS &&
  /^[^\s*-]/.test(next) &&
  !/^[^:\d]{0,30}:|\t| {2}/.test(next);

/** A value that is set in several sizes of type falls apart into lines: "14", "May", "2027", "8:15", "PM". */
function completesValue(line: string, next: string): boolean {
  const [head, tail] = [line.trim(), next.trim()];

  if (/^([ap]\.?m\.?|uhr|\+\d)$/i.test(tail)) return /\d$/.test(head);
  if (head.length === 2 && head in AIRLINES) return /^\d{2,4}$/.test(tail);
  if (/^\d\d\.\d\d$/.test(head)) return /^\d\d:\d\d/.test(tail);
  if (isDayAlone(head)) return isMonthAlone(tail);
  return /^20\d\d$/.test(tail) && isMonthAlone(/(?:^|\b\d\d?\.? )([^\s\d.]+)\.?$/.exec(head)?.[1] ?? "");
}

const continues = (line: string, next = "") =>
  runsOn(line, next) || completesValue(line, next) || next.startsWith(":");

const cleanLine = (line: string) => unglue(line.replace(EMPHASIS, "$1")).replace(DIVIDER, "  ").trimEnd();

/** Some converters put a blank line after every line, and then it sets nothing apart. */
function singleSpacedLines(lines: string[]): string[] {
  const isBeforeBlank = (index: number) => Boolean(lines[index]) && !lines[index + 1];
  const isDoubleSpaced =
    lines.filter((_, index) => isBeforeBlank(index)).length >=
    DOUBLE_SPACED_SHARE * lines.filter(Boolean).length;
  return isDoubleSpaced ? lines.filter((_, index) => !isBeforeBlank(index - 1)) : lines;
}

/** The lines of a text, with one spelling for each kind of dash, arrow and digit, and with sentences unwrapped. */
export function cleanLines(text: string): string[] {
  checkLimit(text.length, "characters");
  const unquoted = text
    .replace(INVISIBLE, "")
    .replace(/\b(n)\.?º/gi, "$1°")
    .normalize("NFKC")
    .replace(MARKDOWN_IMAGE, " ")
    .replace(MARKDOWN_LINK, "$1")
    .replace(HTML_SPACE, " ")
    .replace(LINK, " ")
    .replace(ICON, " ")
    .replace(/[‐-―−]/g, "-")
    .replace(ARROW, "→")
    .split(/\r\n|[\n\r\f\u2028\u2029]/)
    .map((line) => line.replace(QUOTE_MARKS, "").trimEnd());
  const spaced = withWrappedTablesUndone(unquoted).flatMap(breakUp).map(cleanLine);
  const lines = withDateCardsJoined(singleSpacedLines(spaced));
  return lines
    .map((line, index) => line + (continues(line, lines[index + 1]) ? " " : "\n"))
    .join("")
    .split("\n")
    .flatMap(breakUp);
}
