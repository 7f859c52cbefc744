import { mapInTurns } from "../../../domain/intake/in-turns";
import type { Reading } from "../draft";
import {
  type AirportToken,
  countBefore,
  linesBetween,
  positionOf,
  type ServiceToken,
  type Token,
  tokensAround,
} from "../page";
import { isLabelled, says } from "../tokens/labels";
import { flightRoute } from "./flight-routes";
import { type Extent, extentOf, type Leg, type Stop, type Times } from "./leg";
import { type PlacePair, placePairs, type ScoredTimes, spreadPoints } from "./scoring";

const POINTS = {
  /** What the evidence must outweigh. It also keeps one leg from being read as two halves. */
  leg: -7,
  sureNumber: 4.5,
  possibleNumber: 2,
  passedNumber: -1.5,
  passedAirport: -1,
  noTimes: -1,
  /** A parcel also has a code and goes from one city to another. */
  noWordOfFlying: -4,
  /** Lets a text message that names one airport, or none, make a flight. */
  missingAirport: 1,
};
const AIRPORT_REACH = { count: 6, lines: 14 };
const NUMBER_REACH = { count: 2, lines: 18 };
const DURATION_REACH = 3;
const MAX_ROUTES = 12;
const MAX_TIMES_BETWEEN = 3;

function routesNear(reading: Reading, anchor: Token, times: Times): PlacePair<Stop>[] {
  const nearDate = reading.dates[Math.max(0, countBefore(reading.dates, positionOf(anchor)) - 1)];
  if (!nearDate) return [];
  const { date } = reading.calendar(nearDate);
  const stated = linesBetween(
    reading.lines,
    anchor.line.index - DURATION_REACH,
    (times.arrives ?? anchor).line.index + DURATION_REACH,
  )
    .flatMap((line) => line.durations)
    .map(({ minutes }) => minutes);
  // An airport beyond several other times is another leg's.
  const [first, last] = [anchor, times.arrives ?? anchor].map((token) =>
    countBefore(reading.times, positionOf(token)),
  ) as [number, number];
  const airports = tokensAround(reading.airports, anchor, AIRPORT_REACH).filter((airport) => {
    if (isLabelled(airport.line, airport, "issued")) return false;
    const at = countBefore(reading.times, positionOf(airport));
    return at >= first - MAX_TIMES_BETWEEN && at <= last + 1 + MAX_TIMES_BETWEEN;
  });
  return placePairs(airports, isSameAirport)
    .map((pair) => ({
      ...pair,
      score: pair.score + airportsPassed(anchor, pair, airports) * POINTS.passedAirport,
    }))
    .map((pair) => ({
      pair,
      rank: pair.score + spreadPoints(extentOf(anchor, times.arrives, pair.from, pair.to)),
    }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MAX_ROUTES)
    .map(({ pair }) => flightRoute(pair, times, date, stated));
}

const isSameAirport = (a: AirportToken, b: AirportToken) =>
  a.airports[0]?.city === b.airports[0]?.city || a.airports.some((airport) => b.airports.includes(airport));

/** How many other airports stand between a leg's time and a route that is printed below it. */
function airportsPassed(anchor: Token, { from, to }: PlacePair<AirportToken>, near: AirportToken[]): number {
  if (!from || !to) return 0;
  return near.filter(
    (other) =>
      other.isCode &&
      positionOf(other) > positionOf(anchor) &&
      other.line.index < from.line.index &&
      !isSameAirport(other, from) &&
      !isSameAirport(other, to),
  ).length;
}

function numberPoints(
  service: ServiceToken | undefined,
  near: ServiceToken[],
  { first, last }: Extent,
): number {
  const passed = near.filter(
    (other) =>
      other.isSure &&
      other.numbers.flight !== service?.numbers.flight &&
      positionOf(other) > positionOf(first) &&
      positionOf(other) < positionOf(last),
  );
  const own = service?.isSure ? POINTS.sureNumber : POINTS.possibleNumber;
  return (service ? own : 0) + passed.length * POINTS.passedNumber;
}

function candidatesAt(
  reading: Reading,
  anchor: Token,
  times: Times & { score: number },
  numbers: ServiceToken[],
  mayLackNumber: boolean,
): Leg[] {
  const services = mayLackNumber ? [...numbers, undefined] : numbers;
  if (services.length === 0) return [];
  const routes: PlacePair<Stop>[] = [...routesNear(reading, anchor, times), { score: 0 }];
  return routes.flatMap(({ from, to, score }) =>
    services.flatMap((service): Leg | [] => {
      const missing = Number(!from) + Number(!to);
      if (missing > 0 && !(service?.isSure && times.departs?.minutes !== times.arrives?.minutes)) return [];
      const extent = extentOf(anchor, times.arrives, service, from?.token, to?.token);
      const total =
        POINTS.leg +
        times.score +
        score +
        numberPoints(service, numbers, extent) +
        missing * POINTS.missingAirport +
        spreadPoints(extent);
      return total > 0 ? { mode: "flight", ...times, service, from, to, ...extent, score: total } : [];
    }),
  );
}

/** Every likely way to make a flight of a pair of times, or of a flight number that has none. */
export async function flightCandidates(reading: Reading, pairs: ScoredTimes[]): Promise<Leg[]> {
  const topicAt = ({ line }: Token) =>
    reading.topicAt(line, ["train", "flight", "bus", "ferry", "car", "hotel"]);
  const speaksOfFlying =
    says(reading.lines, "flight", "aviation", "terminal", "gate") ||
    reading.airports.some(({ isCode }) => isCode);
  const numbers = reading.services.filter(
    (service) =>
      service.numbers.flight &&
      ((service.isSure && !service.numbers.train) || (topicAt(service) ?? "flight") === "flight"),
  );
  const timed = await mapInTurns(pairs, "legs", (times) =>
    candidatesAt(
      reading,
      times.departs,
      { ...times, score: times.score + (speaksOfFlying ? 0 : POINTS.noWordOfFlying) },
      tokensAround(numbers, times.departs, NUMBER_REACH),
      topicAt(times.departs) === "flight",
    ),
  );
  const sureNumbers = numbers.filter(
    (service) => speaksOfFlying && service.isSure && topicAt(service) === "flight",
  );
  const untimed = await mapInTurns(sureNumbers, "legs", (service) =>
    candidatesAt(reading, service, { score: POINTS.noTimes }, [service], false),
  );
  return [...timed, ...untimed].flat();
}
