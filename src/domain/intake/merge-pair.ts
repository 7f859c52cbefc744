import { plus } from "../money/plus";
import type { Place } from "../records/event";
import { daysBetween, hasTime, timeOf } from "../time/dates";
import { type Doubt, type Finding, FLAGGED_BELOW, hasDoubt, movedBy, withDoubt } from "./finding";
import { isOnlyCode } from "./same-booking";
import { isSameName } from "./same-name";

/** Whether a finding says anything about what a doubt concerns. */
const STATES: Record<Doubt["about"], (finding: Finding) => unknown> = {
  year: () => true,
  "day-month-order": () => true,
  reading: () => true,
  conflict: () => false,
  time: ({ start }) => hasTime(start),
  zone: ({ startZone }) => startZone,
  place: ({ origin, locationText }) => (origin ? !isOnlyCode(origin) : locationText),
  number: ({ number }) => number,
  reference: ({ bookingRef }) => bookingRef,
};

const isSure = (finding: Finding, about: Doubt["about"]) =>
  Boolean(STATES[about](finding)) && !hasDoubt(finding, about);

export const withoutBlanks = (finding: Finding): Finding =>
  Object.fromEntries(
    Object.entries(finding).filter(
      ([, value]) => value !== undefined && value !== false && value.length !== 0,
    ),
  ) as Finding;

const movedTo = (date: string, finding: Finding) => movedBy(daysBetween(finding.start, date), finding);

const fullerTime = (a?: string, b?: string) => (a && !b?.startsWith(a) ? a : b);

const fullerPlace = (a?: Place, b?: Place) => (a && !(b && isOnlyCode(a)) ? a : b);

/** A second traveler brings a seat, and under a reference of their own also a fare. */
function party(a: Finding, b: Finding): Pick<Finding, "travelers" | "seat" | "cost"> {
  const known = a.travelers ?? [];
  const added = (b.travelers ?? []).filter((name) => !known.some((other) => isSameName(name, other)));
  const isOtherParty = known.length > 0 && added.length > 0 && added.length === b.travelers?.length;
  const paidApart = isOtherParty && a.bookingRef && b.bookingRef && a.bookingRef !== b.bookingRef;
  return {
    travelers: [...known, ...added],
    seat:
      isOtherParty && a.seat && b.seat && !a.seat.split(", ").includes(b.seat)
        ? `${a.seat}, ${b.seat}`
        : (a.seat ?? b.seat),
    cost:
      paidApart && a.cost && a.cost.currency === b.cost?.currency
        ? plus(a.cost, b.cost.amount)
        : (a.cost ?? b.cost),
  };
}

function timeConflict(a: Finding, b: Finding): Doubt[] {
  if (a.type === "hotel" || hasDoubt(a, "conflict")) return [];
  if (!isSure(a, "time") || !isSure(b, "time") || a.start === b.start) return [];
  return [
    { about: "conflict", reason: `The start is given as both ${timeOf(a.start)} and ${timeOf(b.start)}.` },
  ];
}

/**
 * Two findings of one booking as one. A value fills a gap and a sure value replaces a guess, which lifts the
 * guess's flag. Where two sure values conflict `first` wins, and for a start time the result is flagged.
 */
export function mergePair(first: Finding, second: Finding): Finding {
  const dated = (["year", "day-month-order"] as const).some(
    (about) => !isSure(first, about) && isSure(second, about),
  )
    ? second
    : first;
  const dayAndMonth = isSure(first, "day-month-order") ? first : dated;
  const date = dated.start.slice(0, 4) + dayAndMonth.start.slice(4, 10);
  const [a, b] = [movedTo(date, first), movedTo(date, second)];
  // A boarding time is not a departure, whatever a looser reading took it for.
  if (a.boarding === b.start) b.start = date;

  const bySureness = (about: Doubt["about"]) =>
    isSure(b, about) && !isSure(a, about) ? ([b, a] as const) : ([a, b] as const);
  const pick = <K extends keyof Finding>(about: Doubt["about"], key: K) =>
    bySureness(about)
      .map((it) => it[key])
      .find(Boolean);
  const [timed, otherTimed] = bySureness("time");
  const [placed, otherPlaced] = bySureness("place");
  const [typed] = a.type === "event" || (a.type === "other" && !a.kind) ? [b] : bySureness("reading");
  // UTC stands in where a file gives an instant and no place, and must not be lent to a local time.
  const zoneOf = (key: "startZone" | "endZone") =>
    otherTimed[key] === "UTC" || timed[key] === "UTC" ? timed[key] : pick("zone", key);

  const doubts = [
    ...(a.doubts ?? []).filter(({ about }) => !isSure(b, about)),
    ...(b.doubts ?? []).filter(({ about }) => !isSure(a, about) && !hasDoubt(a, about)),
    ...timeConflict(a, b),
  ];
  const merged: Finding = {
    ...withoutBlanks(b),
    ...withoutBlanks(a),
    ...party(a, b),
    type: typed.type,
    kind: typed.kind,
    start: fullerTime(timed.start, otherTimed.start) ?? date,
    end: hasDoubt(a, "time") ? fullerTime(timed.end, otherTimed.end) : fullerTime(a.end, b.end),
    startZone: zoneOf("startZone"),
    endZone: zoneOf("endZone"),
    origin: fullerPlace(placed.origin, otherPlaced.origin),
    destination: fullerPlace(placed.destination, otherPlaced.destination),
    number: pick("number", "number"),
    bookingRef: pick("reference", "bookingRef"),
    confidence: Math.max(a.confidence, b.confidence, FLAGGED_BELOW),
    doubts: undefined,
  };
  return doubts.reduce(withDoubt, withoutBlanks(merged));
}
