import { cellAt, textOf } from "../layout/rows";
import type { Token } from "../page";
import { LANGUAGES } from "../vocabulary/all-languages";
import { weekdaysNamed } from "../vocabulary/calendar-names";
import type { Role } from "../vocabulary/language";
import { isJapanese, overlaps, type Word } from "../words";
import { areOpposites, isCaption } from "./captions";
import { isUnread } from "./claim";
import { labelsLeadingTo } from "./labels";
import { HEADING, type Kind, roleAmong } from "./role-kinds";

const WORD_REACH = { heading: 12, other: 6, place: 3 };

/** Japanese puts the label last: 10:00発. */
export function roleAfter({ line, end }: Token, kind: Kind): Role | undefined {
  const label = line.labels.find(({ start }) => start === end || start === end + 1);
  const text = label ? textOf(line, label) : "";
  return label && text.length === 1 && isJapanese(text) ? roleAmong([label], kind) : undefined;
}

/** "Check-in / Check-out: 6 May - 8 May". */
export function roleInPair(token: Token, kind: Kind): Role | undefined {
  const values: Token[] = token.line[kind];
  if (!values[0] || values.length !== 2) return undefined;
  const labels = labelsLeadingTo(token.line, values[0]).reverse();
  const label = labels.length === 2 && areOpposites(labels) && labels[values.indexOf(token)];
  return label ? roleAmong([label], kind) : undefined;
}

export function roleBefore(token: Token, kind: Kind): Role | undefined {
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
export function roleOfHours({ line }: Token, kind: Kind): Role | undefined {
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

export function roleByArrow({ line, start, end }: Token, kind: Kind): Role | undefined {
  if (kind !== "airports") return undefined;
  if (/^\)?\s*→/.test(line.text.slice(end))) return "from";
  return /→\s*$/.test(line.text.slice(0, start)) ? "to" : undefined;
}
