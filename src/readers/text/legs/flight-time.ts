import type { Airport } from "../../../domain/places/airports";
import { type IsoDate, MINUTE_MS, wallMs } from "../../../domain/time/dates";
import { offsetAt } from "../../../domain/time/zones";
import { kilometresBetween } from "../places/airport-index";
import { DAY_MINUTES } from "../tokens/times";

/** Gate to gate: with a jet stream behind, as usual, and with padding, head winds and closed airspace. */
const FASTEST = { groundMinutes: 10, kilometresAMinute: 18 };
const USUAL = { groundMinutes: 40, kilometresAMinute: 13.5 };
const SLOWEST = { groundMinutes: 80, kilometresAMinute: 10.5 };

export interface FlightTime {
  minutes: number;
  /** From the day of departure to the day of arrival, each by its own clocks. */
  daysLater: number;
  isPlausible: boolean;
  /** A stop on the way can explain a slow flight, but nothing explains this. */
  isTooFast: boolean;
  /** From 0, at the usual time for the distance, up to 1. */
  oddness: number;
}

interface End {
  airport: Airport;
  minutes: number;
}

function judge(from: Airport, to: Airport, minutes: number) {
  const kilometres = kilometresBetween(from, to);
  const minutesAt = (pace: typeof FASTEST) => pace.groundMinutes + kilometres / pace.kilometresAMinute;
  const isTooFast = minutes < minutesAt(FASTEST);
  return {
    oddness: Math.min(1, Math.abs(minutes / minutesAt(USUAL) - 1)),
    isTooFast,
    isPlausible: !isTooFast && minutes <= minutesAt(SLOWEST),
  };
}

/** A direct flight between two airports could take this long. */
export const isPlausibleFlight = (from: Airport, to: Airport, minutes: number): boolean =>
  judge(from, to, minutes).isPlausible;

/** The shortest flight that leaves and lands at these local times. */
export function flightTime(from: End, to: End, date: IsoDate): FlightTime {
  const instant = wallMs(date) + from.minutes * MINUTE_MS;
  const clockChange = offsetAt(instant, to.airport.zone) - offsetAt(instant, from.airport.zone);
  const sameDay = to.minutes - from.minutes - clockChange;
  const daysLater = Math.floor(-sameDay / DAY_MINUTES) + 1;
  const minutes = sameDay + daysLater * DAY_MINUTES;
  return { minutes, daysLater, ...judge(from.airport, to.airport, minutes) };
}
