import { withoutLeadingZeros } from "../../spelling";
import type { Draft } from "../draft";
import type { Line } from "../page";
import { mentions } from "../tokens/labels";

export const FLIGHT_SEAT = /\b(\d{1,3}[A-L])\b/;

const routeKey = (from?: string, to?: string) => `${from}-${to}`;

/** The flights that a line without times speaks of, by number or by route. */
export function flightsListedOn({ services, airports: [from, to], times }: Line): string[] {
  if (times.length > 0) return [];
  const numbers = services.flatMap(({ numbers }) => numbers.flight ?? []);
  return from && to ? [...numbers, routeKey(from.airports[0]?.code, to.airports[0]?.code)] : numbers;
}

/** Receipts list the seats apart from the flights: "LHR-EWR 33K". The first traveler's counts. */
export function listedSeats(lines: Line[]): (draft: Draft) => string | undefined {
  const seats = new Map<string | undefined, string>();
  for (const line of lines) {
    const seat = !mentions(line, "terminal", "arrivalTerminal", "gate") && FLIGHT_SEAT.exec(line.unread)?.[1];
    if (!seat) continue;
    for (const flight of flightsListedOn(line))
      if (!seats.has(flight)) seats.set(flight, withoutLeadingZeros(seat));
  }
  return ({ finding }) =>
    seats.get(finding.number) ?? seats.get(routeKey(finding.origin?.code, finding.destination?.code));
}
