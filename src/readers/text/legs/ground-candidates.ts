import { mapInTurns } from "../../../domain/intake/in-turns";
import { lazy } from "../../../domain/lazy";
import type { Reading } from "../draft";
import { textOf } from "../layout/rows";
import {
  GROUND_MODES,
  linesApart,
  linesBetween,
  MODES,
  type Mode,
  type PlaceToken,
  type ServiceToken,
  type Token,
  tokensAround,
} from "../page";
import { mentions, says } from "../tokens/labels";
import { DAY_MINUTES } from "../tokens/times";
import { TOPICS } from "../topics";
import { extentOf, type Leg, type Stop } from "./leg";
import {
  mayBeOfALeg,
  type PlacePair,
  parallelPoints,
  placePairs,
  type ScoredTimes,
  spreadPoints,
} from "./scoring";

const POINTS = {
  leg: -5.5,
  number: 2.5,
  arrow: 1.5,
  /** Ferry and coach tickets often print no arrival. */
  clearDeparture: 2,
  /** For each end whose name is on the line of its time. */
  besideTime: 1,
  besideOtherTime: -2,
  inSentence: -2,
  timeInOtherSentence: -4,
  perLineFromTime: -0.2,
  perHour: -0.1,
  overlong: -2.5,
  otherTopic: -3,
};
/** Past these a route's points only break ties, so that well-known stations do not pay for two half legs. */
const ROUTE_POINTS = { withArrival: 9, withoutArrival: 4.5, shareBeyond: 0.05 };
/** With no list of stations and no distances to go by, the layout counts for more than it does for flights. */
const LAYOUT_WEIGHT = 2;
const NAME_REACH = { count: 7, lines: 12 };
const MAX_ROUTES = 5;
const NUMBER_REACH = { count: 2, lines: 8 };
/** Few trains or buses run longer, so the times are likelier in the wrong order. */
const LONG_RIDE_MINUTES = 17 * 60;

/** A suburban train, but on a boarding pass a gate or a sequence number. */
const LETTER_AND_NUMBER = /^[A-Z] ?\d+$/;

const nameOf = (token: Token) => textOf(token.line, token);

const isSameName = (a: Token, b: Token) =>
  a.end - a.start === b.end - b.start && nameOf(a).toLowerCase() === nameOf(b).toLowerCase();

/** A name that stands by another leg's time, or beyond one, is that leg's. */
function closenessPoints(place: Token, time: Token, others: Token[]): number {
  if (place.line === time.line) return POINTS.besideTime;
  const isInTheWay = (other: Token) =>
    linesApart(place, other) + linesApart(other, time) === linesApart(place, time);
  return (
    Math.abs(place.line.depth - time.line.depth) * POINTS.perLineFromTime +
    (others.some(isInTheWay) ? POINTS.besideOtherTime : 0)
  );
}

/** A sentence has capitals for other reasons, so a stop in one needs its "from" or "to". */
const isInSentence = ({ line, role }: Token) =>
  line.isProse && line.cells.length === 1 && (role ?? "time") === "time";

function routePoints(pair: PlacePair<PlaceToken>, times: ScoredTimes, others: Token[]): number {
  const { from, to } = pair;
  if (!from || !to) return -Infinity;
  const hasArrow = from.line === to.line && /^\s*[→>-]\s*$/.test(from.line.text.slice(from.end, to.start));
  const points =
    pair.score +
    parallelPoints(times, pair) * LAYOUT_WEIGHT +
    (hasArrow ? POINTS.arrow : [from, to].filter(isInSentence).length * POINTS.inSentence) +
    (isInSentence(times.departs) && times.departs.line !== from.line ? POINTS.timeInOtherSentence : 0) +
    closenessPoints(from, times.departs, others) +
    closenessPoints(to, times.arrives ?? times.departs, others);
  const limit = times.arrives ? ROUTE_POINTS.withArrival : ROUTE_POINTS.withoutArrival;
  return Math.min(points, limit + (points - limit) * ROUTE_POINTS.shareBeyond);
}

function ridePoints({ departs, arrives }: ScoredTimes, mode: Mode): number {
  if (!arrives)
    return (departs.line.dates.length > 0 || departs.role === "departure") && departs.line.times.length === 1
      ? POINTS.clearDeparture
      : 0;
  const minutes = (arrives.minutes - departs.minutes + DAY_MINUTES) % DAY_MINUTES;
  if (minutes === 0) return -Infinity;
  if (mode === "ferry") return 0;
  return minutes > LONG_RIDE_MINUTES ? POINTS.overlong : (minutes / 60) * POINTS.perHour;
}

const modeOf = (service?: ServiceToken) => GROUND_MODES.find((mode) => service?.numbers[mode]);

function routesNear(reading: Reading, times: ScoredTimes): PlacePair<Stop>[] {
  const { departs, arrives } = times;
  const others = tokensAround(reading.times, departs, NAME_REACH).filter(
    (time) => time.line !== departs.line && time.line !== arrives?.line && mayBeOfALeg(time),
  );
  const stopAt = (token?: PlaceToken) => token && { token, name: nameOf(token) };
  return placePairs(tokensAround(reading.names, departs, NAME_REACH), isSameName)
    .filter(({ from, to }) => from && to)
    .map((pair) => ({ pair, score: routePoints(pair, times, others) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_ROUTES)
    .map(({ pair, score }) => ({ from: stopAt(pair.from), to: stopAt(pair.to), score }));
}

/** The mode of a ride that has no number: what its own line says, or else the text around it. */
function modeAt({ line }: Token, reading: Reading): Mode | undefined {
  const hasCoach = () =>
    linesBetween(reading.lines, line.index - NAME_REACH.lines, line.index + NAME_REACH.lines).some(
      (near) => mentions(near, "coach") && mentions(near, "seat"),
    );
  const topic = reading.topicAt(line, MODES) ?? (hasCoach() ? "train" : undefined);
  return topic === "flight" ? undefined : (GROUND_MODES.find((mode) => mentions(line, mode)) ?? topic);
}

/**
 * Every likely way to make a ride of a pair of times. Its stations are no part of its extent, since a timetable
 * prints the station of a change only once.
 */
export async function groundCandidates(reading: Reading, pairs: ScoredTimes[]): Promise<Leg[]> {
  const isAllFlying = says(reading.lines, "flight") && !says(reading.lines, "train", "railway", "platform");
  const numbers = reading.services.filter(
    (service) =>
      modeOf(service) &&
      !mentions(service.line, "directions") &&
      !(isAllFlying && LETTER_AND_NUMBER.test(nameOf(service))) &&
      (!service.numbers.flight || reading.topicAt(service.line, ["train", "flight"]) === "train"),
  );
  const candidates = await mapInTurns(pairs, "legs", (times) => {
    const { departs, arrives } = times;
    const services = [...tokensAround(numbers, departs, NUMBER_REACH), undefined];
    const routes = lazy(() => routesNear(reading, times));
    const isOffTopic = ["hotel", "car", "restaurant"].includes(reading.topicAt(departs.line, TOPICS) ?? "");
    return services.flatMap((service): Leg[] => {
      const mode = modeOf(service) ?? modeAt(departs, reading);
      if (!mode) return [];
      const extent = extentOf(departs, arrives, service);
      const numberPoints = service ? POINTS.number : Number(isOffTopic) * POINTS.otherTopic;
      const points = POINTS.leg + times.score + numberPoints + ridePoints(times, mode) + spreadPoints(extent);
      return routes()
        .filter(({ score }) => points + score > 0)
        .map(({ from, to, score }) => ({
          mode,
          departs,
          arrives,
          service,
          from,
          to,
          ...extent,
          score: points + score,
        }));
    });
  });
  return candidates.flat();
}
