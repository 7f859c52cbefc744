import { cellAt, cellInColumn, textOf } from "../layout/rows";
import { type Line, linesBetween, type Token } from "../page";
import { LANGUAGES } from "../vocabulary/all-languages";
import { weekdaysNamed } from "../vocabulary/calendar-names";
import type { Role } from "../vocabulary/language";
import { type Label, means } from "../vocabulary/lexicon";
import { isJapanese, overlaps, type Word } from "../words";
import { areOpposites, captionsAbove, isCaption } from "./captions";
import { isUnread } from "./claim";
import { isLabelled, labelsLeadingTo, labelsOn } from "./labels";
import { MAX_TIME_GAP } from "./times";

const KINDS = ["dates", "times", "airports", "names"] as const;
type Kind = (typeof KINDS)[number];

/** These head a block of several values, so they reach further than the rest. */
const HEADING: Role[] = ["departure", "arrival", "pickUp", "dropOff", "checkOut", "from", "to"];
const OF_ANY_MOMENT: Role[] = [
  "previous",
  "closing",
  "issued",
  "aside",
  "checkIn",
  "checkOut",
  "pickUp",
  "dropOff",
  "departure",
  "arrival",
];
const OF_A_PLACE: Role[] = ["departure", "arrival", "from", "to"];
/** The roles that each kind can have. Where labels stand together, the one listed first wins. */
const ROLES: Record<Kind, Role[]> = {
  dates: [...OF_ANY_MOMENT, "start", "end", "date"],
  times: ["duration", "boarding", "doors", ...OF_ANY_MOMENT, "start", "end", "time"],
  airports: OF_A_PLACE,
  names: OF_A_PLACE,
};

const WORD_REACH = { heading: 12, other: 6, place: 3 };
const LINE_REACH = { heading: 4, other: 2, table: 8, timetable: 60 };
const MIN_TABLE_COLUMNS = 3;
const COLUMN_SLACK = 4;

const roleAmong = (labels: Label[], kind: Kind) =>
  ROLES[kind].find((role) => labels.some((label) => label.meanings.includes(role)));

/** "Departure date" is no label for a time. */
function captionRole(labels: Label[], kind: Kind): Role | undefined {
  const [isDate, isTime] = (["date", "time"] as const).map((role) =>
    labels.some((label) => means(label, role)),
  );
  const isForKind = (isDate && kind === "dates") || (isTime && kind === "times") || (!isDate && !isTime);
  return isForKind ? roleAmong(labels, kind) : undefined;
}

/** Japanese puts the label last: 10:00発. */
function roleAfter({ line, end }: Token, kind: Kind): Role | undefined {
  const label = line.labels.find(({ start }) => start === end || start === end + 1);
  const text = label ? textOf(line, label) : "";
  return label && text.length === 1 && isJapanese(text) ? roleAmong([label], kind) : undefined;
}

function roleBefore(token: Token, kind: Kind): Role | undefined {
  const { line } = token;
  const earlier = (line[kind] as Token[]).filter((other) => other.end <= token.start).pop();
  const label = line.labels
    .filter(
      (other) => other.end <= token.start && other.start >= (earlier?.end ?? 0) && roleAmong([other], kind),
    )
    .pop();
  if (!label) return undefined;
  const cell = cellAt(line, label);
  const group = [label, ...labelsLeadingTo(line, label).filter((other) => overlaps(other, cell))];
  const role = roleAmong(group, kind) as Role;
  const between = line.words.filter((word) => word.start >= label.end && word.end <= token.start);
  const unread = between.filter((word) => isUnread(line, word));
  if (role === "duration") return between.length === 0 ? role : undefined;
  if (role === "from" || role === "to") return between.length <= WORD_REACH.place ? role : undefined;
  if (HEADING.includes(role)) return unread.length <= WORD_REACH.heading ? role : undefined;
  const isOwnValue =
    overlaps(token, cell) ||
    (isCaption(line, cell) &&
      unread.every((word) => overlaps(word, cell) || overlaps(word, cellAt(line, token))));
  return isOwnValue && unread.length <= WORD_REACH.other ? role : undefined;
}

/** "Mon-Fri 08:00 - 18:00". */
function roleOfHours({ line }: Token, kind: Kind): Role | undefined {
  if (kind !== "times" || line.dates.length > 0) return undefined;
  const isWeekday = (word?: Word) =>
    word && word.text.length > 1 && weekdaysNamed(word.text, LANGUAGES).length > 0;
  const opensRange = (word: Word, index: number) =>
    isWeekday(word) &&
    (/^\.? ?-/.test(line.text.slice(word.end))
      ? isWeekday(line.words[index + 1])
      : word.text.length > 3 && isWeekday(line.words[index + 2]));
  return line.words.some(opensRange) && line.services.length === 0 ? "aside" : undefined;
}

function roleByArrow({ line, start, end }: Token, kind: Kind): Role | undefined {
  if (kind !== "airports") return undefined;
  if (/^\)?\s*→/.test(line.text.slice(end))) return "from";
  return /→\s*$/.test(line.text.slice(0, start)) ? "to" : undefined;
}

/** Some passes print a row of values with their labels underneath. */
function roleUnder(token: Token, kind: Kind, lines: Line[]): Role | undefined {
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

function roleInColumn(token: Token, kind: Kind, lines: Line[]): Role | undefined {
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
    const hasValues = line[kind === "dates" ? "dates" : "times"].length > 0;
    const role = !hasValues && isCaption(line, cell) && roleAmong(labelsOn(line, cell), kind);
    if (role) {
      if (areOpposites(labelsOn(line, cell))) return undefined;
      const isTable =
        Math.min(line.cells.length, cells.length) >= MIN_TABLE_COLUMNS &&
        Math.abs(cell.left - own.left) <= COLUMN_SLACK;
      const reach = HEADING.includes(role) || role === "checkIn" ? LINE_REACH.heading : LINE_REACH.other;
      return isTable || (!hasPassedValue && index - line.index <= reach) ? role : undefined;
    }
    hasPassedValue ||= line[kind].some((other) => overlaps(other, cell));
  }
  return undefined;
}

/** "Depart: Chicago" also governs the date and time on the lines that continue it. */
function roleOfBlock(token: Token, kind: Kind, lines: Line[]): Role | undefined {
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
function roleInOrder(token: Token, kind: Kind, lines: Line[]): Role | undefined {
  const above = captionsAbove(token.line, lines);
  const isByColumn =
    above &&
    above.last.cells.length === above.captions.length &&
    above.captions.length > 1 &&
    token.line.cells.length >= above.captions.length;
  if (!above || isByColumn) return undefined;
  const isLone = above.captions.length === 1;
  const roles = above.captions
    .flatMap((labels) => (isLone ? roleAmong : captionRole)(labels, kind) ?? [])
    // A heading in two languages is one heading.
    .filter((role, index, all) => role !== all[index - 1]);
  const since = linesBetween(lines, above.last.index + 1, token.line.index);
  // A line with its own flight or train is a whole row, so the count starts over.
  const row = token.line.services.length > 0 ? [token.line] : since;
  const role = roles[row.flatMap((line): Token[] => line[kind]).indexOf(token)];
  if (!role || (isLone && token.line[kind].length > 1 && token.line.cells.length > 1)) return undefined;
  const unrelated = since.filter(
    (line) => line.dates.length + line.times.length === 0 && line !== token.line,
  );
  const reach = HEADING.includes(role) ? LINE_REACH.heading : Number(role === "checkIn" && kind === "dates");
  return unrelated.length < above.captions.length + reach ? role : undefined;
}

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
export function assignRoles(lines: Line[]): void {
  for (const line of lines) {
    for (const kind of KINDS) {
      for (const token of line[kind]) {
        const beside =
          roleOfHours(token, kind) ??
          roleAfter(token, kind) ??
          roleBefore(token, kind) ??
          roleByArrow(token, kind);
        const isVague = beside === undefined || beside === "date" || beside === "time";
        const above = isVague
          ? (roleUnder(token, kind, lines) ??
            roleInColumn(token, kind, lines) ??
            roleOfBlock(token, kind, lines) ??
            roleInOrder(token, kind, lines))
          : undefined;
        token.role = above ?? beside;
        token.isRoleFromAbove = above !== undefined;
      }
    }
    for (const date of line.dates) {
      if (isMailDate(line, lines)) date.role = "issued";
      if (date.role !== "issued" && (date.role !== "aside" || date.isRoleFromAbove)) continue;
      const time = line.times.find(({ start }) => start >= date.end && start - date.end <= MAX_TIME_GAP);
      if (time && time.role !== "departure") time.role = date.role;
    }
  }
}
