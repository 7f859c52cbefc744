import type { Doubt } from "../../../domain/intake/finding";
import { mapInTurns } from "../../../domain/intake/in-turns";
import { addDays } from "../../../domain/time/dates";
import { type Draft, isOfTheTrip, type Reading, wallTime } from "../draft";
import { addressNear, labelledText, linesNear } from "../fields/address";
import { titleNear } from "../fields/title";
import { textOf } from "../layout/rows";
import { cheapest, present } from "../lists";
import {
  type DateToken,
  inSameColumn,
  type Line,
  linesApart,
  linesBetween,
  positionOf,
  type TimeToken,
  tokensAround,
} from "../page";
import { venueZone } from "../places/venue-zone";
import { mentions, says } from "../tokens/labels";
import { isKnownPlace } from "../tokens/names";
import { endOfRange } from "../tokens/times";
import { findStays, isLabelledStay, STAY_ROLES, type Stay } from "./find-stays";

const TIME_REACH = { count: 6, lines: 60 };
const TIME_UNDER_DATE_LINES = 2;
/** Further from the dates, an "arrive" or a "depart" is a journey's. */
const ARRIVAL_TIME_LINES = 3;
/** In lines of distance. */
const UNLABELLED_COST = 0.5;
const OFFER_REACH = 4;
const DESK_REACH = { above: 5, below: 3 };
const MAY_BE_OFFER: Doubt = {
  about: "reading",
  reason: "These dates have no booking reference, and may only be an offer.",
};

/** After the date or under it, and not past the stay's other date. */
function standsWith(time: TimeToken, date: DateToken, other?: DateToken): boolean {
  const isOtherBetween =
    other !== undefined && positionOf(date) < positionOf(other) && positionOf(other) < positionOf(time);
  const lines = time.line.index - date.line.index;
  if (lines === 0) return !isOtherBetween && (time.start > date.start || date.line.dates.length === 1);
  return (
    lines > 0 &&
    lines <= TIME_UNDER_DATE_LINES &&
    inSameColumn(time, date) &&
    (!isOtherBetween || other.line === date.line)
  );
}

/** The time by the date, or wherever a label such as "Check-in from" gives it. */
function timeOf(stay: Stay, end: "begins" | "ends", times: TimeToken[]): TimeToken | undefined {
  const otherEnd = end === "begins" ? "ends" : "begins";
  const date = stay[end];
  return cheapest(tokensAround(times, date ?? stay.begins, TIME_REACH).filter(isOfTheTrip), (time) => {
    const lines = linesApart(time, date ?? stay.begins);
    if (time.role === STAY_ROLES[stay.kind][end][0]) return lines;
    // Beside a flight's number stands the flight's time.
    if (time.line.services.length > 0) return Infinity;
    const isOwn =
      date && time.role !== STAY_ROLES[stay.kind][otherEnd][0] && standsWith(time, date, stay[otherEnd]);
    const isNamedAsJourney = lines <= ARRIVAL_TIME_LINES && STAY_ROLES[stay.kind][end].includes(time.role);
    return isOwn || isNamedAsJourney ? lines + UNLABELLED_COST : Infinity;
  });
}

function hotelAt(line: Line, lines: Line[]) {
  const near = linesNear(lines, line);
  const name = titleNear(near, lines, "hotel");
  const place = { title: name, locationText: name, address: addressNear(near, lines) };
  return { finding: { type: "hotel", ...place } as const, ...venueZone(place) };
}

function hireCarAt(line: Line, lines: Line[]) {
  const heading = linesBetween(lines, line.index - DESK_REACH.above, line.index).find((above) =>
    mentions(above, "pickUp"),
  );
  const block = linesBetween(lines, (heading ?? line).index, line.index + DESK_REACH.below);
  const named = block.flatMap(({ names }) => names).find(isKnownPlace);
  const desk = labelledText(block, lines, "venue") ?? (named && textOf(named.line, named));
  const address = addressNear(block, lines);
  return {
    finding: {
      type: "other",
      kind: "car",
      title: present("Hire car", desk).join(", "),
      locationText: desk,
      address,
    } as const,
    // Unlike a hotel, a desk is always named after the place where it is.
    ...venueZone({ address: present(desk, address).join(", ") }),
  };
}

/** A journey's confirmation offers rooms and cars for its dates, and its reference is not theirs. */
function isAdvertised({ begins, ends = begins }: Stay, lines: Line[]): boolean {
  const near = linesBetween(lines, begins.line.index - OFFER_REACH, ends.line.index + OFFER_REACH);
  return says(near, "offer") && !says(near, "reference");
}

export const stayDrafts = (reading: Reading, taken: Set<Line>, hasReference: boolean): Promise<Draft[]> =>
  mapInTurns(findStays(reading, taken), "findings", (stay) => {
    const { kind, begins, ends = begins, days } = stay;
    const { date, doubts: dateDoubts } = reading.calendar(begins);
    const { finding, zone, doubts } = (kind === "car" ? hireCarAt : hotelAt)(begins.line, reading.lines);
    const times = reading.times.filter((time) => time.line === begins.line || !taken.has(time.line));
    const mayBeOffer = hasReference
      ? taken.size > 0 && isAdvertised(stay, reading.lines)
      : !isLabelledStay(stay) || says(reading.lines, "offer");
    const since = timeOf(stay, "begins", times);
    const until = timeOf(
      stay,
      "ends",
      times.filter((time) => time !== since),
    );
    return {
      finding: {
        ...finding,
        start: wallTime(date, since),
        startZone: zone,
        end: wallTime(addDays(date, days), until && (endOfRange(until) ?? until)),
        endZone: zone,
      },
      doubts: present(...dateDoubts, ...doubts, mayBeOffer && MAY_BE_OFFER),
      firstLine: begins.line.index,
      lastLine: ends.line.index,
    };
  });
