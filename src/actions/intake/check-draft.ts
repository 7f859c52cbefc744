import { isJourney } from "../../domain/events/category";
import type { AiDraft, AiDraftEvent } from "../../domain/intake/ai-draft";
import { type Doubt, type Finding, FLAGGED_BELOW, withDoubt } from "../../domain/intake/finding";
import { mergeFindings } from "../../domain/intake/merge-findings";
import { airportByCode, airportPlace } from "../../domain/places/airports";
import type { Place } from "../../domain/records/event";
import {
  dateOf,
  daysBetween,
  hasTime,
  type IsoDate,
  MINUTE_MS,
  timeOf,
  wallMs,
  wallOf,
} from "../../domain/time/dates";
import { knownZone, stampAt, zoneCity } from "../../domain/time/zones";
import { finishFindings } from "../../readers/finish-findings";
import { zonesOf } from "../../readers/place-zones";
import { flightNumber } from "../../readers/spelling";
import { airportNamed } from "../../readers/text/places/airport-named";
import { townIn, zonesOfPlace } from "../../readers/text/places/zone-of-place";
import { parseWrittenTime } from "../../readers/written-time";
import { type SourceFacts, sourceFacts } from "./source-facts";

/** A night's journey prints no date for its arrival. */
const UNDATED_ARRIVAL_DAYS = 2;

function placeOf({ type }: AiDraftEvent, place: Place | undefined): Place | undefined {
  if (!place) return undefined;
  // A code that a model gives a station would be taken for an airport's.
  const airport = type === "flight" && (airportByCode(place.code ?? "") ?? airportNamed(place.name));
  return airport ? airportPlace(airport) : { name: place.name };
}

/** For a draft that gives a journey's ends only in its title: "Berlin to Lisbon". */
function routeInTitle(event: AiDraftEvent): Place[] {
  const ends = isJourney(event) ? event.title.split(/ (?:to|[-–→]) /) : [];
  const places = ends.flatMap((end) => {
    const airport = event.type === "flight" && airportNamed(end);
    const town = townIn(end);
    return airport ? airportPlace(airport) : town ? { name: town } : [];
  });
  return ends.length === 2 && places.length === 2 ? places : [];
}

/** The figures are the place's own clock, whatever follows them, unless only the converted time is in the text. */
function wallTime(written: string | undefined, zone: string | undefined, facts: SourceFacts) {
  const { wall, offset } = parseWrittenTime(written) ?? {};
  if (!wall || !hasTime(wall) || facts.hasTime(wall)) return wall;
  const converted = zone && offset !== undefined && wallOf(stampAt(wallMs(wall) - offset * MINUTE_MS, zone));
  if (converted && facts.hasTime(converted)) return converted;
  // Models write midnight where they know no time.
  return timeOf(wall) === "00:00" ? dateOf(wall) : wall;
}

const unstated = (about: Doubt["about"], what: string): Doubt => ({
  about,
  reason: `${what} is not in the text.`,
});

const GUESSED: Partial<Record<Doubt["about"], string>> = {
  year: "The text gives no year for this date.",
  "day-month-order": "The text's day and month could be the other way round.",
};

/** A doubt "about a conflict" is never lifted by another reading, so it suits a value that only the AI has. */
function unsupported(finding: Finding, facts: SourceFacts): Doubt[] {
  const { start, end, number, bookingRef, seat, cost, origin, destination } = finding;
  const dateDoubts = facts
    .doubtsOfDate(start)
    ?.map((doubt) => ({ ...doubt, reason: GUESSED[doubt.about] ?? doubt.reason }));
  const daysLater = end ? Math.abs(daysBetween(start, end)) : 0;
  const needsEndDate = daysLater > (isJourney(finding) ? UNDATED_ARRIVAL_DAYS : 0);
  return [
    ...(dateDoubts ?? [unstated("reading", `The date ${dateOf(start)}`)]),
    hasTime(start) && !facts.hasTime(start) && unstated("time", `The time ${timeOf(start)}`),
    end && needsEndDate && !facts.doubtsOfDate(end) && unstated("conflict", `The date ${dateOf(end)}`),
    end && hasTime(end) && !facts.hasTime(end) && unstated("conflict", `The time ${timeOf(end)}`),
    number && !facts.hasNumber(number) && unstated("number", `The number ${number}`),
    bookingRef && !facts.hasCode(bookingRef) && unstated("reference", `The reference ${bookingRef}`),
    seat &&
      !(seat.match(/\d+[A-Z]?/g) ?? []).every(facts.hasCode) &&
      unstated("conflict", `The seat ${seat}`),
    cost && !facts.hasPrice(cost) && unstated("conflict", `The price ${cost.amount} ${cost.currency}`),
    origin && !facts.hasPlace(origin) && unstated("place", origin.name),
    destination && !facts.hasPlace(destination) && unstated("conflict", destination.name),
  ].flatMap((doubt) => doubt || []);
}

function findingOf(event: AiDraftEvent, facts: SourceFacts): Finding | undefined {
  const { startAt, startTimeZone = "", endAt, endTimeZone = "", ...stated } = event;
  const [from, to] = routeInTitle(event);
  const subject = {
    ...stated,
    origin: placeOf(event, event.origin ?? from),
    destination: placeOf(event, event.destination ?? to),
    number: (event.type === "flight" && flightNumber(event.number)) || event.number,
  };
  const ofPlaces = zonesOf(subject);
  const startZone = ofPlaces.startZone ?? knownZone(startTimeZone);
  const endZone = ofPlaces.endZone ?? (isJourney(event) ? knownZone(endTimeZone) : startZone);
  const start = wallTime(startAt, startZone, facts);
  if (!start) return undefined;
  const finding = { ...subject, start, startZone, end: wallTime(endAt, endZone, facts), endZone };

  const chosenZones = [!ofPlaces.startZone && startZone, finding.end && !ofPlaces.endZone && endZone];
  const unfounded = chosenZones.find(
    (zone) => zone && !facts.hasAirportIn(zone) && !zonesOfPlace(event.title).includes(zone),
  );
  const doubts = unsupported(finding, facts);
  if (unfounded && hasTime(start))
    doubts.push({ about: "zone", reason: `${zoneCity(unfounded)} time is the AI's guess.` });
  if (event.confidence < FLAGGED_BELOW)
    doubts.push({ about: "reading", reason: "The AI was unsure of this." });
  return doubts.reduce(withDoubt, finding);
}

/** A model's draft as findings, each flagged where the text does not bear it out. `undated` are titles. */
export function checkDraft(draft: AiDraft, text: string, today: IsoDate) {
  const facts = sourceFacts(text, today);
  const found = draft.events.map((event) => findingOf(event, facts));
  return {
    findings: finishFindings(mergeFindings(found.flatMap((finding) => finding ?? []))),
    undated: draft.events.filter((_, at) => !found[at]).map(({ title }) => title),
  };
}
