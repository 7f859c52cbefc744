import { takeWhile } from "es-toolkit/array/takeWhile";
import { flightNumber } from "../../spelling";
import { type Line, linesBetween } from "../page";
import { STRUCK } from "../tokens/claim";
import type { Leg } from "./leg";

/** It opens a line or a cell, or follows a value, and no word in lower case says what it counts. */
const BARE_NUMBER = new RegExp(`(?<=^|\\t| {2}|# ?|${STRUCK} )\\d{2,4}(?=$|\\t| {2}| [A-Z${STRUCK}])`, "g");
const LINES_ABOVE = 2;
const LINES_BELOW = 4;

/** An airline's own table may print just the digits, far from their heading. They count if the leg has no others. */
export function bareNumberOf({ first, last }: Leg, lines: Line[]): string | undefined {
  const { airline, index } = first.line;
  const numbersOn = (near: Line[]) => near.flatMap(({ unread }) => unread.match(BARE_NUMBER) ?? []);
  const within = numbersOn(
    linesBetween(lines, index - LINES_ABOVE, last.line.index).filter(
      (line) => line.index >= index || line.times.length === 0,
    ),
  );
  const below = takeWhile(
    linesBetween(lines, last.line.index + 1, last.line.index + LINES_BELOW),
    ({ dates, times }) => dates.length + times.length === 0,
  );
  const [digits, other] = within.length > 0 ? within : numbersOn(below);
  return airline && !other ? flightNumber(digits, airline) : undefined;
}
