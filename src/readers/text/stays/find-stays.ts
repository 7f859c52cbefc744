import { daysBetween } from "../../../domain/time/dates";
import { isOfTheTrip, type Reading } from "../draft";
import { linesNear } from "../fields/address";
import { type DateToken, type Line, linesApart } from "../page";
import { says } from "../tokens/labels";
import { TOPICS } from "../topics";
import type { Role } from "../vocabulary/language";
import { means } from "../vocabulary/lexicon";

type Kind = "hotel" | "car";

export interface Stay {
  kind: Kind;
  begins: DateToken;
  /** Absent when the text gives a number of nights instead. */
  ends?: DateToken;
  days: number;
}

/** The labels of each end. The first is its own, and the others may also be a journey's. */
export const STAY_ROLES: Record<Kind, Record<"begins" | "ends", (Role | undefined)[]>> = {
  hotel: { begins: ["checkIn", "arrival"], ends: ["checkOut", "departure"] },
  car: { begins: ["pickUp", "start", "departure"], ends: ["dropOff", "end"] },
};
const DAYS = { hotel: { min: 1, max: 120 }, car: { min: 0, max: 120 } };
const PAIR_REACH = { count: 3, lines: 14, unlabelledLines: 3 };
const NIGHTS_REACH = 8;

export const isLabelledStay = ({ kind, begins }: Stay): boolean =>
  STAY_ROLES[kind].begins.includes(begins.role);

const isPriced = (stay: Stay) => !isLabelledStay(stay) && stay.begins.line.prices.length > 0;

const isUnlabelled = ({ role }: DateToken) => role === undefined || role === "date";

/** A journey departs before it arrives. A hotel has them the other way round, even amid flights and trains. */
function isVisit(begins: DateToken, ends: DateToken, lines: Line[]): boolean {
  if (!STAY_ROLES.hotel.begins.includes(begins.role) || ends.role !== "departure") return false;
  const near = linesNear(lines, ends.line).slice(0, NIGHTS_REACH);
  return (
    says(near, "checkOut", "lodging", "nights") || (linesApart(begins, ends) <= 1 && says(near, "hotel"))
  );
}

function kindOf(begins: DateToken, ends: DateToken, reading: Reading, taken: Set<Line>): Kind | undefined {
  if (begins.role === "checkIn" && ends.role === "checkOut") return "hotel";
  const kind = isVisit(begins, ends, reading.lines)
    ? "hotel"
    : reading.topicAt(begins.line, begins.role === "pickUp" ? ["car"] : TOPICS);
  if ((kind !== "hotel" && kind !== "car") || (taken.has(begins.line) && begins.role !== "pickUp"))
    return undefined;
  const opens = STAY_ROLES[kind].begins.includes(begins.role);
  const closes = STAY_ROLES[kind].ends.includes(ends.role);
  // A car's "Return" is no label of its own, since journeys have one too.
  if (opens && (closes || (kind === "car" && isUnlabelled(ends)))) return kind;
  const isRange =
    (opens || isUnlabelled(begins)) &&
    (closes || isUnlabelled(ends)) &&
    linesApart(begins, ends) <= PAIR_REACH.unlabelledLines;
  // Offers have bare ranges of dates too.
  return isRange && says(linesNear(reading.lines, begins.line), "reference", "booking") ? kind : undefined;
}

/** "3 nights" or "Nights: 3". */
function nightsOn({ labels, text }: Line): number | undefined {
  const label = labels.find((other) => means(other, "nights"));
  const count =
    label &&
    (/(?<![\d.,])(\d\d?)[ -]?$/.exec(text.slice(0, label.start)) ??
      /^:\s*(\d\d?)\b/.exec(text.slice(label.end)));
  return count ? Number(count[1]) : undefined;
}

function stayOfNights(begins: DateToken, reading: Reading): Stay | undefined {
  const isArrival = begins.role === "arrival" && reading.topicAt(begins.line, TOPICS) === "hotel";
  if (begins.role !== "checkIn" && !isArrival) return undefined;
  const days = linesNear(reading.lines, begins.line).slice(0, NIGHTS_REACH).map(nightsOn).find(Boolean);
  return days ? { kind: "hotel", begins, days } : undefined;
}

function stayFrom(
  begins: DateToken,
  later: DateToken[],
  reading: Reading,
  taken: Set<Line>,
): Stay | undefined {
  for (const ends of later.filter((date) => linesApart(begins, date) <= PAIR_REACH.lines)) {
    const kind = kindOf(begins, ends, reading, taken);
    const days = daysBetween(reading.calendar(begins).date, reading.calendar(ends).date);
    if (kind && days >= DAYS[kind].min && days <= DAYS[kind].max) return { kind, begins, ends, days };
  }
  return taken.has(begins.line) ? undefined : stayOfNights(begins, reading);
}

/** Hotels and hire cars. `taken` are the lines that legs were read from. */
export function findStays(reading: Reading, taken: Set<Line>): Stay[] {
  const dates = reading.dates.filter(isOfTheTrip);
  const found = dates.flatMap(
    (begins, index) =>
      stayFrom(begins, dates.slice(index + 1, index + 1 + PAIR_REACH.count), reading, taken) ?? [],
  );
  // The rate for some of the nights is printed with their dates.
  const unpricedKinds = new Set(found.filter((stay) => !isPriced(stay)).map(({ kind }) => kind));
  const stays = found.filter((stay) => !isPriced(stay) || !unpricedKinds.has(stay.kind));
  const labelledKinds = new Set(stays.filter(isLabelledStay).map(({ kind }) => kind));
  return stays.filter((stay) => isLabelledStay(stay) || !labelledKinds.has(stay.kind));
}
