import { categoryOf, type EventCategory, isJourney } from "../../domain/events/category";
import type { Finding } from "../../domain/intake/finding";
import { airportByCode, airportPlace } from "../../domain/places/airports";
import { daysBetween } from "../../domain/time/dates";
import { flightNumber } from "../spelling";
import { type Subject, typeOf } from "../stated-finding";
import { airportNamed } from "../text/places/airport-named";
import { referenceIn, trainNumberIn } from "../text/short-text";
import { AIRLINES } from "../text/vocabulary/airlines";
import { type Meaning, meaningsIn } from "../text/vocabulary/meanings-in";
import { type CalendarEntry, openingLines } from "./calendar-entries";

const VEHICLES = ["flight", "train", "bus", "ferry"] as const;
const ARROW = /-{1,2}>|=>|[→➔➞➡⟶>]| [-–—] /;
const FLIGHT_NUMBER = /\b([A-Z][A-Z\d]|\d[A-Z]) ?\d{1,4}\b/g;
const LABELLED_LINE = /^([^\s:]{1,20}(?: [^\s:]{1,3})?): +(\S.*)/;

const airportsIn = (text: string) =>
  [...new Set(text.match(/\b[A-Z]{3}\b/g))].flatMap((code) => airportByCode(code) ?? []);

const flightIn = (text: string, mustBeKnown = true) =>
  flightNumber(
    [...text.matchAll(FLIGHT_NUMBER)].find(([, airline = ""]) => !mustBeKnown || airline in AIRLINES)?.[0],
  );

/** The value of a line such as "Platform: 4". */
const labelledIn = (description: string, meaning: Meaning) =>
  openingLines(description)
    .map((line) => LABELLED_LINE.exec(line) ?? [])
    .find(([, label = ""]) => meaningsIn(label).includes(meaning))?.[2];

/** The two ends in "Train 9020: London → Paris", "Flight from Oslo to Rome" or "Vol pour Nice". */
function endsIn(headline: string): [from: string, to: string] {
  const words = headline.replace(ARROW, " → ").split(/\s+/);
  const means = (meaning: "from" | "to") => (word: string) => meaningsIn(word).includes(meaning);
  const middle = words.includes("→") ? words.indexOf("→") : words.findIndex(means("to"));
  const before = middle < 0 ? words : words.slice(0, middle);
  const isLeadIn = (word: string) =>
    /\d|:$/.test(word) || meaningsIn(word).some((it) => VEHICLES.some((vehicle) => vehicle === it));
  const place = before.slice(before.map(isLeadIn).lastIndexOf(true) + 1);
  const to = middle < 0 ? "" : words.slice(middle + 1).join(" ");
  return [
    place.slice(means("from")(place[0] ?? "") ? 1 : 0).join(" "),
    to.replace(/\s*(\([^()]*\d.*|[,|].*)$/, ""),
  ];
}

function guessCategory(
  { start, end, description }: CalendarEntry,
  headline: string,
  reading?: Finding,
): EventCategory {
  const said = meaningsIn(headline);
  const hasRoute = ARROW.test(headline) || said.includes("to");
  const vehicle = VEHICLES.find((it) => said.includes(it));
  if (vehicle && (hasRoute || /\d/.test(headline))) return vehicle;
  if (reading && isJourney(reading)) return categoryOf(reading);
  if (airportsIn(headline).length >= 2 && flightIn(headline, false)) return "flight";
  if (hasRoute && trainNumberIn(headline)) return "train";
  if (hasRoute && flightIn(headline)) return "flight";
  const isOvernight = end !== undefined && daysBetween(start.wall, end.wall) > 0;
  if (said.includes("car") && (isOvernight || said.includes("pickUp") || said.includes("dropOff")))
    return "car";
  if (said.includes("checkIn") || said.includes("checkOut")) return "hotel";
  if (isOvernight && (said.includes("hotel") || said.includes("lodging"))) return "hotel";
  if (reading) return categoryOf(reading);
  const has = (meaning: Meaning) => labelledIn(description, meaning) !== undefined;
  if (has("checkIn") && has("checkOut")) return "hotel";
  if (has("pickUp") && (has("dropOff") || has("inbound"))) return "car";
  if (ARROW.test(headline) || (has("from") && has("to"))) {
    const ends = [labelledIn(description, "from"), labelledIn(description, "to")].join(" ");
    const described = VEHICLES.find(has) ?? (airportsIn(ends).length === 2 ? "flight" : undefined);
    if (described || has("platform")) return described ?? "train";
  }
  return said.includes("restaurant") ? "restaurant" : "event";
}

function route(
  { location, description }: CalendarEntry,
  headline: string,
  isFlight: boolean,
): Partial<Subject> {
  const [named, located] = [headline, location].map(endsIn);
  const ends = (["from", "to"] as const).map(
    (end, at) => labelledIn(description, end) || named?.[at] || located?.[at] || "",
  );
  const coded = [headline, location].map(airportsIn).find((airports) => airports.length === 2);
  const [origin, destination] = ends.map((name, at) => {
    const airport = isFlight
      ? (coded?.[at] ?? airportNamed(name) ?? airportNamed(located?.[at] ?? ""))
      : undefined;
    return airport ? airportPlace(airport) : name ? { name } : undefined;
  });
  return {
    origin,
    destination,
    number: isFlight ? (flightIn(headline, false) ?? flightIn(description)) : trainNumberIn(headline),
  };
}

/** What an entry is, going by its headline and by what the text reader made of its description. */
export function entrySubject(entry: CalendarEntry, reading: Finding | undefined): Subject {
  const headline = entry.summary;
  const type = typeOf(guessCategory(entry, headline, reading));
  const { cancelled, location } = entry;
  const booking = { ...type, cancelled, bookingRef: referenceIn(`${headline}\n${entry.description}`) };
  if (!isJourney(type)) {
    // "Check-in: Hotel Aurora"
    const title = type.type === "event" ? headline : headline.replace(/^[^:]*: /, "");
    return { ...booking, title, [/\d/.test(location) ? "address" : "locationText"]: location };
  }
  const { origin, destination, number } = route(entry, headline, type.type === "flight");
  const described = reading && categoryOf(reading) === categoryOf(type) ? reading : undefined;
  const better = (own?: Subject["origin"], other?: Subject["origin"]) =>
    own?.code || (own && !other?.code) ? own : other;
  return {
    ...booking,
    origin: better(origin, described?.origin),
    destination: better(destination, described?.destination),
    number: number ?? described?.number,
  };
}
