import type { Airport } from "../../../domain/places/airports";
import type { IsoDate } from "../../../domain/time/dates";
import { cheapest } from "../lists";
import type { AirportToken } from "../page";
import { rivalsOf, SCHEDULED, servesSameCity } from "../places/airport-index";
import { flightTime } from "./flight-time";
import type { Stop, Times } from "./leg";
import { type PlacePair, parallelPoints } from "./scoring";

const POINTS = { plausibleTime: 3, implausibleTime: -2, impossibleTime: -3, statedDuration: 1.5 };

/** One airport for each of the cities that share a name. */
const namesakesOf = ({ airports }: AirportToken) =>
  airports.filter(
    (airport, index) =>
      index === 0 ||
      (airport.size >= SCHEDULED &&
        !airports.slice(0, index).some((other) => servesSameCity(airport, other))),
  );

function stopAt(
  token?: AirportToken,
  airport = token?.airports[0],
  ruledOut: Airport[] = [],
): Stop | undefined {
  if (!token || !airport) return undefined;
  const isGuess = rivalsOf(airport, token.airports).some((rival) => !ruledOut.includes(rival));
  return { token, name: airport.city, airport, isGuess };
}

/**
 * Weighs a pair of airports against a pair of times. The time in the air tells Portland, Oregon from Portland,
 * Maine, and a real route from a chance pair of names. `stated` are the durations that are printed nearby.
 */
export function flightRoute(
  pair: PlacePair<AirportToken>,
  times: Times,
  date: IsoDate,
  stated: number[],
): PlacePair<Stop> {
  const { from, to } = pair;
  const { departs, arrives } = times;
  const score = pair.score + parallelPoints(times, pair);
  if (!from || !to || !departs || !arrives) return { from: stopAt(from), to: stopAt(to), score };
  const options = namesakesOf(from).flatMap((origin) =>
    namesakesOf(to).map((destination) => {
      const { isPlausible, isTooFast, minutes, oddness } = flightTime(
        { airport: origin, minutes: departs.minutes },
        { airport: destination, minutes: arrives.minutes },
        date,
      );
      const points =
        (isPlausible ? POINTS.plausibleTime : POINTS.implausibleTime) +
        (isTooFast ? POINTS.impossibleTime : 0) +
        (stated.includes(minutes) ? POINTS.statedDuration : 0);
      return { ends: [origin, destination], points, oddness };
    }),
  );
  const best = cheapest(options, ({ points, oddness }) => oddness - points) as (typeof options)[number];
  const possible = options.filter(({ points }) => points === best.points).flatMap(({ ends }) => ends);
  const ruledOut = options.flatMap(({ ends }) => ends).filter((airport) => !possible.includes(airport));
  return {
    from: stopAt(from, best.ends[0], ruledOut),
    to: stopAt(to, best.ends[1], ruledOut),
    score: score + best.points - best.oddness,
  };
}
