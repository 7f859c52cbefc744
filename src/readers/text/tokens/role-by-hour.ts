import { type Line, linesBetween } from "../page";
import { says } from "./labels";

const CARD_LINES = 6;

const bareDateOn = (line?: Line) =>
  line?.labels.length === 0 && line.dates.length === 1 ? line.dates[0] : undefined;

const hourRoleOn = (line?: Line) =>
  line?.dates.length === 0
    ? line.times.find(
        ({ role, isRoleFromAbove }) => !isRoleFromAbove && (role === "checkIn" || role === "checkOut"),
      )?.role
    : undefined;

/** A hotel's card may label only the hour above or below each date: "Apr 6", then "Check-in: 3 PM". */
export function assignRoleByHour(line: Line, lines: Line[]): void {
  const above = lines[line.index - 1];
  const date = bareDateOn(line) ?? bareDateOn(above);
  const role = hourRoleOn(line) ?? hourRoleOn(above);
  if (!date || !role || lines[line.index - 2]?.dates.some((other) => other.role === role)) return;
  if (says(linesBetween(lines, line.index - 1, line.index + CARD_LINES), "checkOut")) date.role ??= role;
}
