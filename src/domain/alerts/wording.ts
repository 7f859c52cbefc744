import { escapeRegExp } from "es-toolkit/string/escapeRegExp";
import { categoryOf } from "../events/category";
import { END_NAMES } from "../events/wording";
import type { Format } from "../format";
import type { TripEvent } from "../records/event";
import { hasTime, type ZonedTime } from "../time/dates";
import { zoneCity } from "../time/zones";
import type { AlertTiming } from "./alert-time";
import { describeOffset } from "./offset";

const SEPARATORS = /[\s./-]/g;
// Anything shorter would blot out parts of ordinary words.
const SHORTEST_SECRET = 4;

/** "Departure", "Check-out". */
export const momentName = (event: TripEvent, isEnd = false): string =>
  END_NAMES[categoryOf(event)][isEnd ? "end" : "start"];

/** "2 hours before departure". */
export const describeTiming = (
  { mode, offsetMinutes = 0, beforeEnd }: AlertTiming,
  event: TripEvent,
): string =>
  mode === "offset"
    ? describeOffset(offsetMinutes, momentName(event, beforeEnd).toLowerCase())
    : "At a set time";

/** "Mon 10 May, 08:00 Tokyo time". */
export const describeTime = ({ at, zone }: ZonedTime, format: Format): string =>
  hasTime(at) ? `${format.dayAndTime(at)} ${zoneCity(zone)} time` : format.day(at);

/** For the lock screen: a title may repeat a reference or a number, however spaced. */
export function withoutSecret(text: string, secret = ""): string {
  const characters = [...secret.replace(SEPARATORS, "")];
  if (characters.length < SHORTEST_SECRET) return text;
  const pattern = characters.map(escapeRegExp);
  return text.replace(new RegExp(pattern.join(`${SEPARATORS.source}*`), "gi"), "••••");
}
