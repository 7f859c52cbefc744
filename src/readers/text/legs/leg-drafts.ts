import type { Doubt } from "../../../domain/intake/finding";
import { airportPlace } from "../../../domain/places/airports";
import { type Draft, type Reading, wallTime } from "../draft";
import { present } from "../lists";
import type { Token } from "../page";
import { rideZones } from "../places/ride-zones";
import { bareNumberOf } from "./bare-numbers";
import { type DatedLeg, dateLegs } from "./date-legs";
import { leftoverDoubts } from "./leftovers";
import type { Leg, Stop } from "./leg";

/** A reading with fewer points than this is shown as a guess. */
const SURE_SCORE = 2;

const placeOf = (stop?: Stop) => stop && (stop.airport ? airportPlace(stop.airport) : { name: stop.name });

function flightDoubts({ from, to, flight, service }: DatedLeg, bareNumber?: string): Doubt[] {
  const guessed = present(from, to).filter((stop) => stop.isGuess);
  return present<Doubt>(
    ...guessed.map(
      ({ name, airport }): Doubt => ({
        about: "place",
        reason: `The text does not say which airport of ${name}, so ${airport?.code} is a guess.`,
      }),
    ),
    !(from && to) && { about: "place", reason: "The text does not name both airports." },
    !service && {
      about: "number",
      reason: bareNumber
        ? `The flight number has no label, so ${bareNumber} is a guess.`
        : "No flight number was found.",
    },

    service?.isSure === false &&
      /^.?\d/.test(service.numbers.flight ?? "") && {
        about: "number",
        reason: `${service.numbers.flight} is of no known airline, so it may be another number.`,
      },
    flight?.isPlausible === false && {
      about: "time",
      reason: "The times do not fit a direct flight between these airports.",
    },
  );
}

function draftOf(leg: DatedLeg, reading: Reading): Draft {
  const { mode, from, to, departs, arrives } = leg;
  const bareNumber = mode === "flight" ? bareNumberOf(leg, reading.lines) : undefined;
  const { doubts, ...zones } =
    mode === "flight"
      ? { startZone: from?.airport?.zone, endZone: to?.airport?.zone, doubts: flightDoubts(leg, bareNumber) }
      : rideZones(from?.name ?? "", to?.name ?? "", reading);
  return {
    finding: {
      ...(mode === "bus" || mode === "ferry" ? { type: "other", kind: mode } : { type: mode }),
      start: wallTime(leg.date, departs),
      end: arrives && wallTime(leg.arrivalDate, arrives),
      ...zones,
      origin: placeOf(from),
      destination: placeOf(to),
      number: leg.service?.numbers[mode] ?? bareNumber,
    },
    doubts: present<Doubt>(
      ...leg.dateDoubts,
      ...doubts,
      leg.score < SURE_SCORE &&
        doubts.length === 0 && {
          about: "reading",
          reason: "The text says little about this journey, so it may be misread.",
        },
    ),
    firstLine: leg.first.line.index,
    lastLine: leg.last.line.index,
    leaving: present<Token>(from?.token, departs),
    reaching: present<Token>(to?.token, arrives),
  };
}

export function legDrafts(legs: Leg[], reading: Reading): Draft[] {
  const leftoverDoubtsOf = leftoverDoubts(legs, reading);
  return dateLegs(legs, reading)
    .filter((leg) => leg.service || leg.flight?.isPlausible !== false)
    .map((leg) => {
      const draft = draftOf(leg, reading);
      return { ...draft, doubts: [...draft.doubts, ...leftoverDoubtsOf(leg)] };
    });
}
