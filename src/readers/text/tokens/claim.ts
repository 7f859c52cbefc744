import type { Line, Token } from "../page";
import { overlaps, type Span } from "../words";

/** Stands in `unread` for each character that a token has taken. Cleaning leaves none in the text itself. */
export const STRUCK = "\ue000";

export function strikeOut(line: Line, span: Span): void {
  line.unread =
    line.unread.slice(0, span.start) + STRUCK.repeat(span.end - span.start) + line.unread.slice(span.end);
  line.labels = line.labels.filter((label) => !overlaps(label, span));
}

export const isUnread = (line: Line, span: Span): boolean => line.unread.charAt(span.start) !== STRUCK;

/** Makes a token of each match of a global pattern that `read` accepts, and keeps later patterns off it. */
export function claim<T>(
  line: Line,
  pattern: RegExp,
  read: (groups: (string | undefined)[], span: Span) => T | undefined,
): (T & Token)[] {
  const tokens: (T & Token)[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(line.unread); match; match = pattern.exec(line.unread)) {
    const span = { start: match.index, end: match.index + match[0].length };
    const value = read(match.slice(1), span);
    if (value === undefined) {
      pattern.lastIndex = match.index + 1;
      continue;
    }
    const token = { line, ...span, ...value };
    tokens.push(token);
    strikeOut(line, token);
  }
  return tokens;
}

export const inLineOrder = <T extends Span>(spans: T[]): T[] => spans.sort((a, b) => a.start - b.start);
