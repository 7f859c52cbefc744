import { type Line, linesBetween } from "../page";
import { means } from "../vocabulary/lexicon";
import { assignRoleByHour } from "./role-by-hour";
import { KINDS } from "./role-kinds";
import { roleAfter, roleBefore, roleByArrow, roleInPair, roleOfHours } from "./roles-beside";
import { roleInColumn, roleInOrder, roleOfBlock, roleUnder } from "./roles-from-captions";
import { roleInStack, roleInTurn } from "./roles-of-stacked-times";
import { endOfRange, isRange, MAX_TIME_GAP } from "./times";

/** The date of a forwarded e-mail's header, or of its "On …, someone wrote". */
function isMailDate(line: Line, lines: Line[]): boolean {
  const fields = linesBetween(lines, line.index - 3, line.index + 3).filter(({ text }) =>
    /^\s*[^\s:]+ ?:/.test(text),
  );
  const isInHeader =
    fields.includes(line) &&
    means(line.labels[0], "date") &&
    fields.some(({ labels }) => means(labels[0], "subject")) &&
    fields.some(({ text }) => text.includes("@"));
  return isInHeader || /<[^\s<@]+@[^\s>]+>/.test(line.text);
}

/** Gives each date, time and place the role of the label that governs it: beside it, above it, or in step with it. */
export function assignRoles(line: Line, lines: Line[]): void {
  for (const kind of KINDS) {
    for (const token of line[kind]) {
      const beside =
        roleOfHours(token, kind) ??
        roleAfter(token, kind) ??
        roleInPair(token, kind) ??
        roleBefore(token, kind) ??
        roleByArrow(token, kind);
      const isVague = beside === undefined || beside === "date" || beside === "time";
      const above = isVague
        ? (roleUnder(token, kind, lines) ??
          roleInTurn(token, kind, lines) ??
          roleInStack(token, kind, lines) ??
          roleInColumn(token, kind, lines) ??
          roleOfBlock(token, kind, lines) ??
          roleInOrder(token, kind, lines))
        : undefined;
      token.role = above ?? beside;
      token.isRoleFromAbove = above !== undefined;
    }
  }
  for (const time of line.times) {
    const until = endOfRange(time);
    if (until && time.role === "aside")
      Object.assign(until, { role: "aside", isRoleFromAbove: time.isRoleFromAbove });
    // Under "Flight time", 06:55 - 08:05 is no duration.
    for (const end of until ? [time, until] : []) if (end.role === "duration") end.role = "time";
  }
  assignRoleByHour(line, lines);
  for (const date of line.dates) {
    if (isMailDate(line, lines)) date.role = "issued";
    if (date.role !== "issued" && (date.role !== "aside" || date.isRoleFromAbove)) continue;
    const time = line.times.find(({ start }) => start >= date.end && start - date.end <= MAX_TIME_GAP);
    if (time && time.role !== "departure") time.role = date.role;
    const next = line.dates[line.dates.indexOf(date) + 1];
    if (next && isRange(time ?? date, next)) Object.assign(next, { role: date.role, isRoleFromAbove: false });
  }
}
