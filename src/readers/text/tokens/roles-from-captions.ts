import { cellAt, cellInColumn } from "../layout/rows";
import { type Line, linesBetween, type Token } from "../page";
import type { Role } from "../vocabulary/language";
import { type Label, means } from "../vocabulary/lexicon";
import { overlaps } from "../words";
import { areOpposites, captionsAbove, isCaption } from "./captions";
import { isLabelled, labelsOn } from "./labels";
import { HEADING, type Kind, OF_A_PLACE, ROLES, roleAmong } from "./role-kinds";

const LINE_REACH = { heading: 4, other: 2, table: 8, timetable: 60 };
const MIN_TABLE_COLUMNS = 3;
const COLUMN_SLACK = 4;

/** "Departure date" is no label for a time. */
function captionRole(labels: Label[], kind: Kind): Role | undefined {
  const [isDate, isTime] = (["date", "time"] as const).map((role) =>
    labels.some((label) => means(label, role)),
  );
  const isForKind = (isDate && kind === "dates") || (isTime && kind === "times") || (!isDate && !isTime);
  return isForKind ? roleAmong(labels, kind) : undefined;
}

/** Some passes print a row of values with their labels underneath. */
export function roleUnder(token: Token, kind: Kind, lines: Line[]): Role | undefined {
  const { index, cells } = token.line;
  const [above, below, further] = [lines[index - 1], lines[index + 1], lines[index + 2]];
  const isOwn = below?.isCaption && !above?.isCaption && further?.cells.length !== below.cells.length;
  const cell =
    isOwn &&
    cells.length >= MIN_TABLE_COLUMNS &&
    cells.length === below.cells.length &&
    cellInColumn(below, cellAt(token.line, token));
  return cell ? roleAmong(labelsOn(below, cell), kind) : undefined;
}

export function roleInColumn(token: Token, kind: Kind, lines: Line[]): Role | undefined {
  const own = cellAt(token.line, token);
  const { index, cells } = token.line;
  let hasPassedValue = false;
  for (const line of linesBetween(
    lines,
    index - (kind === "times" ? LINE_REACH.timetable : LINE_REACH.table),
    index - 1,
  ).reverse()) {
    const cell = line.cells.length > 1 && cellInColumn(line, own);
    if (!cell) continue;
    const next = line.cells[line.cells.indexOf(cell) + 1];
    const hasValues =
      line[kind === "dates" ? "dates" : "times"].length > 0 && !(next && isCaption(line, next));
    const role = !hasValues && isCaption(line, cell) && roleAmong(labelsOn(line, cell), kind);
    if (role) {
      if (areOpposites(labelsOn(line, cell))) return undefined;
      const isTable =
        Math.min(line.cells.length, cells.length) >= MIN_TABLE_COLUMNS &&
        Math.abs(cell.left - own.left) <= COLUMN_SLACK;
      const reach = HEADING.includes(role) || role === "checkIn" ? LINE_REACH.heading : LINE_REACH.other;
      return isTable || (!hasPassedValue && index - line.index <= reach) ? role : undefined;
    }
    // A sentence under a table's last row is in none of its columns.
    const passed: Token[] =
      kind === "dates" && cells.length === 1 && token.start > own.start
        ? [...line.dates, ...line.times]
        : line[kind];
    hasPassedValue ||= passed.some((other) => overlaps(other, cell));
  }
  return undefined;
}

/** "Depart: Chicago" also governs the date and time on the lines that continue it. */
export function roleOfBlock(token: Token, kind: Kind, lines: Line[]): Role | undefined {
  if (
    ROLES[kind] === OF_A_PLACE ||
    token.line[kind].length > 1 ||
    isLabelled(token.line, token, "date", "time")
  )
    return undefined;
  for (const line of linesBetween(
    lines,
    token.line.index - LINE_REACH.heading,
    token.line.index - 1,
  ).reverse()) {
    const [label] = line.labels;
    if (line[kind].length > 0 || line.isCaption || lines[line.index + 1]?.isAfterGap) break;
    if (!label || label.start !== line.words[0]?.start || !/^( ?:|\t| {2})/.test(line.text.slice(label.end)))
      continue;
    const role = roleAmong([label], kind);
    if (role && HEADING.includes(role)) return areOpposites(line.labels) ? undefined : role;
  }
  return undefined;
}

/** Where columns are lost, the labels come first and their values follow in the same order. */
export function roleInOrder(token: Token, kind: Kind, lines: Line[]): Role | undefined {
  const above = captionsAbove(token.line, lines);
  const isByColumn =
    above &&
    above.last.cells.length === above.captions.length &&
    above.captions.length > 1 &&
    token.line.cells.length >= above.captions.length;
  if (!above || isByColumn) return undefined;
  const isLone = above.captions.length === 1;
  const since = linesBetween(lines, above.last.index + 1, token.line.index);
  const hasDuration = since.some(({ durations }) => durations.length > 0);
  const roles = above.captions
    .flatMap((labels) => (isLone ? roleAmong : captionRole)(labels, kind) ?? [])
    .filter((role) => role !== "duration" || !hasDuration)
    // A heading in two languages is one heading.
    .filter((role, index, all) => role !== all[index - 1]);

  // A line with its own number, or with both its times, is a whole row, so the count starts over.
  const row = token.line.services.length > 0 || token.line.times.length > 1 ? [token.line] : since;
  const role = roles[row.flatMap((line): Token[] => line[kind]).indexOf(token)];
  if (!role || (isLone && token.line[kind].length > 1 && token.line.cells.length > 1)) return undefined;
  // Under "From" and "To" stand times that have no heading of their own.
  if (role === "duration" && roles.length === 1 && areOpposites(above.captions.flat())) return undefined;
  const unrelated = since.filter(
    (line) => line.dates.length + line.times.length === 0 && line !== token.line,
  );
  const reach = HEADING.includes(role) ? LINE_REACH.heading : Number(role === "checkIn" && kind === "dates");
  return unrelated.length < above.captions.length + reach ? role : undefined;
}
