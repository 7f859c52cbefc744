import { type } from "arktype";
import { NOT_A_DATE } from "../form-rules";
import { dateOf, hasTime, isClockTime, isIsoDate, timeOf, type ZonedTime } from "./dates";
import { instantOf, isKnownZone, stampAt, stampsOf, zoneCity } from "./zones";

/** A date, an optional time and a zone as they stand in a form. `chosen` picks a pass of a repeated hour. */
export const MomentInput = type({ date: "string", time: "string", zone: "string", chosen: "string" });
export type MomentInput = typeof MomentInput.infer;

export type MomentReading = ZonedTime | { part: "date" | "time" | "zone" | "chosen"; problem: string };

export const momentInput = ({ at, zone }: ZonedTime): MomentInput => ({
  date: dateOf(at),
  time: timeOf(at) ?? "",
  zone,
  chosen: hasTime(at) ? stampAt(instantOf({ at, zone }), zone) : "",
});

/** The stamps that the input can mean: two in a repeated hour. */
export const passesOf = ({ date, time, zone }: MomentInput): string[] =>
  isIsoDate(date) && isClockTime(time) && isKnownZone(zone) ? stampsOf(`${date}T${time}`, zone) : [];

/** Without a time it reads as a bare date. */
export function readMoment(input: MomentInput): MomentReading {
  const { date, time, zone, chosen } = input;
  if (!isIsoDate(date)) return { part: "date", problem: NOT_A_DATE };
  if (!isKnownZone(zone)) return { part: "zone", problem: "Choose a time zone" };
  if (!time) return { at: date, zone };
  if (!isClockTime(time)) return { part: "time", problem: "Enter a time, such as 14:30" };
  const passes = passesOf(input);
  const at = passes.length === 1 ? passes[0] : passes.find((pass) => pass === chosen);
  if (at) return { at, zone };
  return passes.length === 0
    ? { part: "time", problem: `${time} does not exist in ${zoneCity(zone)} that day: the clocks go forward` }
    : {
        part: "chosen",
        problem: `${time} comes twice in ${zoneCity(zone)} that day: the clocks go back. Which one is it?`,
      };
}

export function momentOf(input: MomentInput): ZonedTime | undefined {
  const reading = readMoment(input);
  return "at" in reading ? reading : undefined;
}

export function momentProblem(input: MomentInput): string | undefined {
  const reading = readMoment(input);
  return "problem" in reading ? reading.problem : undefined;
}
