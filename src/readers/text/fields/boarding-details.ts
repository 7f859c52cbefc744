import { addDays, dateOf, hasTime, MINUTE_MS, wallMs } from "../../../domain/time/dates";
import { seatInCoach, seatInHall, withoutLeadingZeros } from "../../spelling";
import { type Draft, wallTime } from "../draft";
import { inSameColumn, type Line, positionOf, type Token } from "../page";
import type { Meaning } from "../vocabulary/language";
import { type Field, fieldsIn } from "./label-values";
import { FLIGHT_SEAT, flightsListedOn } from "./listed-seats";

const VALUE_END = "(?![\\dA-Za-zÀ-ÿ]|[:.,/]\\d)";
const valuePattern = (shape: string) =>
  new RegExp(`^(?:(?:[Nn][or°]|[Nn]umber)[.: ]{1,3})?(${shape})${VALUE_END}`);
const TERMINAL = valuePattern("T?\\d[A-Z]?|[A-Z]{1,2}|North|South");
const GATE = valuePattern("[A-Z]?\\d{1,3}[A-Z]?");
const PLATFORM = valuePattern("\\d{1,3}(?: ?[A-G]-[A-G]|[A-Za-z])?|[A-Z]");

const SEAT = valuePattern("[A-Z]?\\d{1,3}[A-L]?");
const COACH_OR_ROW = valuePattern("\\d{1,3}|[A-Z]{1,2}");
const BLOCK = valuePattern("[A-Z]{0,2}\\d{1,3}[A-Z]?|[A-Z][A-Za-z]{0,11}");
const MAX_BOARDING_MINUTES = 180;

/** It belongs with the leg's origin or departure, and not with its destination or arrival. */
function isAtDeparture({ line, label }: Field<string>, { leaving = [], reaching = [] }: Draft): boolean {
  const field = { ...label, line };
  if (reaching.every((token) => positionOf(token) > positionOf(field))) return true;
  const isSideBySide = leaving.some((token) => reaching.some((other) => other.line === token.line));
  const isUnder = (tokens: Token[]) => tokens.some((token) => inSameColumn(token, field));
  const followsDestination = reaching.some((token) => token.line === line && inSameColumn(token, field));
  return isSideBySide && !followsDestination && (isUnder(leaving) || !isUnder(reaching));
}

function boardingOf(start: string, section: Line[]): string | undefined {
  const time = section.flatMap((line) => line.times).find(({ role }) => role === "boarding");
  if (!time) return undefined;
  if (!hasTime(start)) return wallTime(start, time);
  return [0, -1]
    .map((days) => wallTime(addDays(dateOf(start), days), time))
    .find(
      (boarding) => boarding <= start && wallMs(start) - wallMs(boarding) <= MAX_BOARDING_MINUTES * MINUTE_MS,
    );
}

/** The terminal, gate or platform, seat and boarding time that are printed in a draft's section of the page. */
export function boardingDetails(draft: Draft, section: Line[], lines: Line[]): Partial<Draft["finding"]> {
  const { type, start } = draft.finding;
  const fields = (meaning: Meaning, pattern: RegExp) =>
    fieldsIn(section, lines, meaning, (text) => withoutLeadingZeros(pattern.exec(text)?.[1] ?? ""));
  const atDeparture = (meaning: Meaning, pattern: RegExp) =>
    fields(meaning, pattern).find((field) => isAtDeparture(field, draft))?.value;
  if (type === "flight") {
    return {
      terminal: atDeparture("terminal", TERMINAL)?.replace(/^T(?=\d)/, ""),
      gate: fields("gate", GATE)[0]?.value,
      seat: fields("seat", FLIGHT_SEAT).find(({ line }) => flightsListedOn(line).length === 0)?.value,
      boarding: boardingOf(start, section),
    };
  }
  const seat = fields("seat", SEAT)[0]?.value;
  const group = fields(type === "event" ? "row" : "coach", COACH_OR_ROW)[0]?.value;
  const inHall = () => seat && seatInHall(seat, group, fields("block", BLOCK)[0]?.value);
  return {
    gate: atDeparture("platform", PLATFORM),
    seat: type === "event" ? inHall() : seatInCoach(seat, group),
  };
}
