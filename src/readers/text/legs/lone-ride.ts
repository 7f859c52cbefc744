import type { Reading } from "../draft";
import { textOf } from "../layout/rows";
import { GROUND_MODES, MODES, type PlaceToken, tokensAround } from "../page";
import { says } from "../tokens/labels";
import { isKnownPlace } from "../tokens/names";
import { extentOf, type Leg } from "./leg";

const DESTINATION_REACH = { count: 4, lines: 2 };

const stopAt = (token: PlaceToken) => ({ token, name: textOf(token.line, token) });

const labelledRoute = ({ names }: Reading) =>
  names
    .filter(({ role, line }) => role === "from" && !line.isProse && !line.text.includes("@"))
    .map((from) => [
      from,
      ...tokensAround(names, from, DESTINATION_REACH).filter(({ role }) => role === "to"),
    ])
    .find((stops) => stops.length > 1 && stops.some(isKnownPlace));

const routeOnOneLine = ({ lines }: Reading) =>
  lines.find(({ names, isProse }) => !isProse && names.length === 2 && names.every(isKnownPlace))?.names;

/**
 * The last resort for a ticket whose parts stand too far apart to be grouped, or that holds for any train of its
 * day and so prints no time. It scores as a guess.
 */
export function loneRide(reading: Reading): Leg[] {
  const { lines, times, topicAt } = reading;
  if (!says(lines, "admission", "booking", "reference") || says(lines, "offer")) return [];
  const [departs, arrives] = ["departure", "arrival"].map((end) => times.find(({ role }) => role === end));
  const [from, to] = labelledRoute(reading) ?? (departs && routeOnOneLine(reading)) ?? [];
  if (!from || !to || (topicAt(from.line, MODES) === "flight" && says(lines, "flight"))) return [];
  const mode = topicAt(from.line, GROUND_MODES);
  if (!mode) return [];
  const stops = { from: stopAt(from), to: stopAt(to) };
  return [{ mode, departs, arrives: departs && arrives, ...stops, ...extentOf(from, to, departs), score: 0 }];
}
