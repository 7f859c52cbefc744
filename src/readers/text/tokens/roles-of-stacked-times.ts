// A boarding pass's row of times, once each of its cells is on a line of its own.

import type { Line, Token } from "../page";
import type { Role } from "../vocabulary/language";
import { MAX_STACKED_CAPTIONS } from "./captions";
import { type Kind, roleAmong } from "./role-kinds";

const roleOn = (line?: Line) => (line?.isCaption ? roleAmong(line.labels, "times") : undefined);

const hasLoneTime = (line?: Line) => line?.times.length === 1;

/** The indexes, `step` apart, that fit without a break on both sides of this one. */
function runAround(index: number, step: number, fits: (index: number) => boolean): number[] {
  if (!fits(index)) return [];
  const run = [index];
  for (let at = index - step; fits(at) && run.length < MAX_STACKED_CAPTIONS; at -= step) run.unshift(at);
  for (let at = index + step; fits(at) && run.length < MAX_STACKED_CAPTIONS; at += step) run.push(at);
  return run;
}

const isTimeline = (roles: (Role | undefined)[]) =>
  roles.length > 1 && roles.every(Boolean) && roles[0] !== "arrival" && roles.includes("departure");

/** Times and labels take turns, and a time comes first. */
export function roleInTurn({ line }: Token, kind: Kind, lines: Line[]): Role | undefined {
  if (kind !== "times") return undefined;
  const run = runAround(line.index, 2, (at) => hasLoneTime(lines[at]) && roleOn(lines[at + 1]) !== undefined);
  const [first = 0] = run;
  const isTimeFirst = !roleOn(lines[first - 1]) && !hasLoneTime(lines[first + 2 * run.length]);
  return isTimeFirst && isTimeline(run.map((at) => roleOn(lines[at + 1])))
    ? roleOn(lines[line.index + 1])
    : undefined;
}

/** All the labels come before all the times, or after them. */
export function roleInStack({ line }: Token, kind: Kind, lines: Line[]): Role | undefined {
  if (kind !== "times") return undefined;
  const run = runAround(line.index, 1, (at) => hasLoneTime(lines[at]));
  return [-run.length, run.length]
    .map((shift) => run.map((at) => roleOn(lines[at + shift])))
    .find(isTimeline)?.[run.indexOf(line.index)];
}
