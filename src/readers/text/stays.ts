import { addDays, daysBetween } from "../../domain/time/dates";
import { type Draft, isOfTheTrip, type Reading, wallTime } from "./draft";
import { addressNear, labelledText, linesNear } from "./fields/address";
import { titleNear } from "./fields/title";
import { textOf } from "./layout/rows";
import { cheapest, present } from "./lists";
import {
  type DateToken,
  inSameColumn,
  type Line,
  linesApart,
  linesBetween,
  positionOf,
  type TimeToken,
  tokensAround,
} from "./page";
import { venueZone } from "./places/venue-zone";
import { mentions } from "./tokens/labels";
import { endOfRange } from "./tokens/times";
import { TOPICS } from "./topics";
import type { Role } from "./vocabulary/language";
import { means } from "./vocabulary/lexicon";

type Kind = "hotel" | "car";

interface Stay {
  kind: Kind;
  begins: DateToken;
  /** Absent when the text gives a number of nights instead. */
  ends?: DateToken;
  days: number;
}

/** The labels of each end, its own one first. */
const ROLES: Record<Kind, Record<"begins" | "ends", (Role | undefined)[]>> = {
  hotel: { begins: ["checkIn", "arrival"], ends: ["checkOut", "departure"] },
  car: { begins: ["pickUp", "start", "departure"], ends: ["dropOff", "end"] },
};
const MAX_DAYS = 120;
const PAIR_REACH = { count: 3, lines: 14 };
const TIME_REACH = { count: 6, lines: 60 };
const TIME_UNDER_DATE_LINES = 2;
const DESK_REACH = { above: 5, below: 3 };
const NIGHTS =
  /(\d\d?) ?(?:nights?|nächte|nacht|nuits?|noches?|noites?|nott[ei]|nachten|nätter|泊)(?![a-z])|nights?:\s*(\d\d?)\b/i;

function kindOf(
  begins: DateToken,
  ends: DateToken,
  reading: Reading,
  isFree: (line: Line) => boolean,
): Kind | undefined {
  if (begins.role === "checkIn" && ends.role === "checkOut") return "hotel";
  const topic = reading.topicAt(begins.line, begins.role === "pickUp" ? ["car"] : TOPICS);
  if (topic !== "hotel" && topic !== "car") return undefined;
  const fits = (date: DateToken, roles: (Role | undefined)[]) => roles.includes(date.role);
  const isUnlabelled = (date: DateToken) => !date.role || date.role === "date";
  if (
    fits(begins, ROLES[topic].begins) &&
    (fits(ends, ROLES[topic].ends) || (isUnlabelled(ends) && topic === "car"))
  ) {
    return begins.role === "pickUp" || isFree(begins.line) ? topic : undefined;
  }
  // A bare range of dates is a stay only in a booking, since offers have them too.
  const isRange =
    (isUnlabelled(begins) || fits(begins, ROLES[topic].begins)) &&
    (isUnlabelled(ends) || fits(ends, ROLES[topic].ends)) &&
    linesApart(begins, ends) <= 3;
  const isBooking = () =>
    linesNear(reading.lines, begins.line).some((line) =>
      line.labels.some((label) => means(label, "reference", "booking")),
    );
  return isRange && isFree(begins.line) && isBooking() ? topic : undefined;
}

function staysIn(reading: Reading, isFree: (line: Line) => boolean): Stay[] {
  const dates = reading.dates.filter(isOfTheTrip);
  const stays = dates.flatMap((begins, index): Stay[] => {
    for (const ends of dates.slice(index + 1, index + 1 + PAIR_REACH.count)) {
      const kind = linesApart(begins, ends) <= PAIR_REACH.lines && kindOf(begins, ends, reading, isFree);
      if (!kind) continue;
      const days = daysBetween(reading.calendar(begins).date, reading.calendar(ends).date);
      if (days >= (kind === "hotel" ? 1 : 0) && days <= MAX_DAYS) return [{ kind, begins, ends, days }];
    }
    if (
      !ROLES.hotel.begins.includes(begins.role) ||
      reading.topicAt(begins.line, TOPICS) !== "hotel" ||
      !isFree(begins.line)
    )
      return [];
    const nights = linesNear(reading.lines, begins.line)
      .map((line) => NIGHTS.exec(line.text))
      .find(Boolean);
    return nights ? [{ kind: "hotel", begins, days: Number(nights[1] ?? nights[2]) }] : [];
  });
  const isLabelled = ({ kind, begins, ends }: Stay) => ends && ROLES[kind].begins.includes(begins.role);
  const labelledKinds = new Set(stays.filter(isLabelled).map(({ kind }) => kind));
  return stays.filter((stay) => isLabelled(stay) || !labelledKinds.has(stay.kind));
}

/** The time after a date, under it, or wherever a label such as "Check-in from" gives it. */
function timeOf(
  date: DateToken,
  other: DateToken | undefined,
  role: Role | undefined,
  reading: Reading,
): TimeToken | undefined {
  return cheapest(tokensAround(reading.times, date, TIME_REACH).filter(isOfTheTrip), (time) => {
    const isPastOther =
      other &&
      positionOf(other) > positionOf(date) &&
      positionOf(time) > positionOf(other) &&
      (other.line !== date.line || time.line === date.line);
    const lines = time.line.index - date.line.index;
    const isBeside =
      lines === 0
        ? time.start > date.start || date.line.dates.length === 1
        : lines > 0 && lines <= TIME_UNDER_DATE_LINES && inSameColumn(time, date);
    const isOtherEnd =
      ["checkIn", "checkOut", "pickUp", "dropOff"].includes(time.role ?? "") && time.role !== role;
    if (time.role === role) return Math.abs(lines);
    return isBeside && !isPastOther && !isOtherEnd ? lines + 0.5 : Infinity;
  });
}

function placeOf({ kind, begins }: Stay, { lines }: Reading): Partial<Draft["finding"]> {
  const near = linesNear(lines, begins.line);
  if (kind === "hotel") {
    const name = titleNear(near, lines, "hotel");
    return { title: name, locationText: name, address: addressNear(near, lines) };
  }
  const heading = linesBetween(lines, begins.line.index - DESK_REACH.above, begins.line.index).find((line) =>
    mentions(line, "pickUp"),
  );
  const block = linesBetween(lines, (heading ?? begins.line).index, begins.line.index + DESK_REACH.below);
  const named = block.flatMap((line) => line.names).find(({ strength }) => strength > 1);
  const desk = labelledText(block, lines, "venue") ?? (named && textOf(named.line, named));
  return {
    title: desk ? `Hire car, ${desk}` : "Hire car",
    locationText: desk,
    address: addressNear(block, lines),
  };
}

/** Hotels and hire cars. `isFree` says that no leg was read from a line. */
export function stayDrafts(reading: Reading, isFree: (line: Line) => boolean): Draft[] {
  return staysIn(reading, isFree).map((stay) => {
    const { kind, begins, ends, days } = stay;
    const start = reading.calendar(begins);
    const from = timeOf(begins, ends, ROLES[kind].begins[0], reading);
    const until = timeOf(ends ?? begins, begins, ROLES[kind].ends[0], reading);
    const place = placeOf(stay, reading);
    // A hire car's desk goes by the name of its place.
    const { zone, doubts } = venueZone(
      kind === "car" ? { address: present(place.address, place.locationText).join(" ") } : place,
    );
    return {
      finding: {
        ...(kind === "car" ? { type: "other", kind } : { type: kind }),
        ...place,
        start: wallTime(start.date, from),
        startZone: zone,
        end: wallTime(
          addDays(start.date, days),
          until && until !== from ? (endOfRange(until) ?? until) : undefined,
        ),
        endZone: zone,
      },
      doubts: [...start.doubts, ...doubts],
      firstLine: begins.line.index,
      lastLine: (ends ?? begins).line.index,
    };
  });
}
