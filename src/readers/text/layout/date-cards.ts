import { LANGUAGES } from "../vocabulary/all-languages";
import { monthNamed } from "../vocabulary/calendar-names";
import { CELL } from "./rows";

export const isDayAlone = (text: string): boolean => /^\d\d?\.?$/.test(text);

/** With or without its year. */
export const isMonthAlone = (text: string): boolean =>
  monthNamed(/^([^\s\d.]+)\.?( \d{4})?$/.exec(text)?.[1] ?? "", LANGUAGES) !== undefined;

/** Dates drawn as calendar leaves side by side have their days on one line and their months on the next. */
export function withDateCardsJoined(lines: string[]): string[] {
  const joined = [...lines];
  lines.forEach((line, index) => {
    const days = line.match(CELL)?.filter(isDayAlone) ?? [];
    const below = lines[index + 1] ?? "";
    if (days.length < 2 || below.match(CELL)?.filter(isMonthAlone).length !== 2) return;
    joined[index] = line
      .replace(CELL, (cell) => (isDayAlone(cell) ? " ".repeat(cell.length) : cell))
      .trimEnd();
    joined[index + 1] = below.replace(CELL, (cell) =>
      isMonthAlone(cell) ? `${days.shift()} ${cell}` : cell,
    );
  });
  return joined;
}
