import { uniq } from "es-toolkit/array/uniq";
import { categoryOf, type EventCategory, isJourney } from "../../domain/events/category";
import type { Finding } from "../../domain/intake/finding";
import { airportByCode, airportPlace } from "../../domain/places/airports";
import type { Place } from "../../domain/records/event";
import { daysBetween } from "../../domain/time/dates";
import { flightNumbersIn } from "../spelling";
import { type Subject, typeOf } from "../stated-finding";
import { airportNamed } from "../text/places/airport-named";
import { zoneOfPlace } from "../text/places/zone-of-place";
import { flightNumberIn, referenceIn, trainNumberIn } from "../text/short-text";
import { type Meaning, meaningsIn } from "../text/vocabulary/meanings-in";
import { type CalendarEntry, openingLines } from "./calendar-entries";
import { headlineRoute } from "./headline-route";

const VEHICLES = ["flight", "train", "bus", "ferry"] as const;
const LABELLED_LINE = /^([^\s:]{1,20}(?: [^\s:]{1,3})?): +(\S.*)/;

const airportsIn = (text: string) =>
  uniq(text.match(/\b[A-Z]{3}\b/g) ?? []).flatMap((code) => airportByCode(code) ?? []);

/** The value of a line such as "Platform: 4". */
const labelledIn = (description: string, meaning: Meaning) =>
  openingLines(description)
    .map((line) => LABELLED_LINE.exec(line) ?? [])
    .find(([, label = ""]) => meaningsIn(label).includes(meaning))?.[2];

function endsOf({ summary, location, description }: CalendarEntry): string[] {
  const [named, located] = [summary, location].map(headlineRoute);
  return (["from", "to"] as const).map(
    (end, at) => labelledIn(description, end) || named?.[at] || located?.[at] || "",
  );
}

function vehicleOf(entry: CalendarEntry): EventCategory | undefined {
  const { summary, description } = entry;
  const ends = endsOf(entry);
  const isRoute = Boolean(ends[1]);
  const said = meaningsIn(summary);
  const named = VEHICLES.find((vehicle) => said.includes(vehicle));
  const [flight, train] = [flightNumbersIn(summary)[0], trainNumberIn(summary)];
  if (named && (isRoute || flight || train)) return named;
  if (flight && airportsIn(summary).length >= 2) return "flight";
  if (!isRoute) return undefined;
  const [firstNote = ""] = openingLines(description);
  if (train || trainNumberIn(firstNote) === firstNote) return "train";
  if (flightNumberIn(summary)) return "flight";
  // Between two places, a vehicle in the notes is the way to go. At a football match it is only advice.
  if (!labelledIn(description, "to") && !ends.every(zoneOfPlace)) return undefined;
  const notes = openingLines(description).join("\n");
  const noted = meaningsIn(notes);
  if (
    trainNumberIn(notes) ||
    noted.includes("railway") ||
    (noted.includes("coach") && noted.includes("seat")) ||
    labelledIn(description, "platform")
  )
    return "train";
  return (
    VEHICLES.find((vehicle) => noted.includes(vehicle)) ??
    (ends.every((end) => /\([A-Z]{3}\)/.test(end)) ? "flight" : undefined)
  );
}

function stayOf({ summary, location, description, start, end }: CalendarEntry): EventCategory | undefined {
  const meanings = meaningsIn(summary);
  const says = (...wanted: Meaning[]) => wanted.some((meaning) => meanings.includes(meaning));
  const labels = (...wanted: Meaning[]) => wanted.some((meaning) => labelledIn(description, meaning));
  const isOvernight = end !== undefined && daysBetween(start.wall, end.wall) > 0;
  if (says("car") && (isOvernight || says("pickUp", "dropOff"))) return "car";
  if (labels("pickUp") && labels("dropOff", "inbound")) return "car";
  if (says("checkIn", "checkOut") && (location || summary.includes(":") || says("hotel"))) return "hotel";
  return (isOvernight && says("hotel", "lodging")) || (labels("checkIn") && labels("checkOut"))
    ? "hotel"
    : undefined;
}

function guessCategory(entry: CalendarEntry, reading: Finding | undefined): EventCategory {
  if (reading && isJourney(reading)) return categoryOf(reading);
  const isMeal = meaningsIn(`${entry.summary}, ${openingLines(entry.description)[0]}`).includes("restaurant");
  return (
    vehicleOf(entry) ?? stayOf(entry) ?? (reading && categoryOf(reading)) ?? (isMeal ? "restaurant" : "event")
  );
}

function journeyOf(entry: CalendarEntry, isFlight: boolean, reading: Finding | undefined): Partial<Subject> {
  const { summary, location, description } = entry;
  const coded = [summary, location].map(airportsIn).find((airports) => airports.length === 2);
  const [origin, destination] = endsOf(entry).map((name, at): Place | undefined => {
    const airport = isFlight
      ? (coded?.[at] ?? airportNamed(name) ?? airportNamed(headlineRoute(location)[at] ?? ""))
      : undefined;
    const described = [reading?.origin, reading?.destination][at];
    if (airport) return airportPlace(airport);
    const isLabelled = !described?.code && labelledIn(description, "to") !== undefined;
    return name && (isLabelled || !described) ? { name } : described;
  });
  const notes = openingLines(description).join("\n");
  const number = isFlight
    ? (flightNumbersIn(summary)[0] ?? reading?.number ?? flightNumberIn(`${summary}\n${notes}`))
    : (trainNumberIn(summary) ?? reading?.number ?? trainNumberIn(notes));
  return { origin, destination, number };
}

/** What an entry is, going by its headline and by what the text reader made of its description. */
export function entrySubject(entry: CalendarEntry, reading: Finding | undefined): Subject {
  const { summary, cancelled, location, description } = entry;
  const type = typeOf(guessCategory(entry, reading));
  const booking = {
    ...type,
    cancelled,
    bookingRef: referenceIn([summary, ...openingLines(description)].join("\n")),
  };
  if (isJourney(type)) return { ...booking, ...journeyOf(entry, type.type === "flight", reading) };
  // "Check-in: Hotel Aurora"
  const title = type.type === "event" ? summary : summary.replace(/^[^:]*: /, "");
  return { ...booking, title, [/\d/.test(location) ? "address" : "locationText"]: location };
}
