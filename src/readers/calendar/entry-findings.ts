import { categoryOf, isJourney } from "../../domain/events/category";
import type { Finding } from "../../domain/intake/finding";
import { mergePair } from "../../domain/intake/merge-pair";
import { addDays, dateOf, daysBetween, hasTime, type IsoDate, timeOf } from "../../domain/time/dates";
import { LIMITS } from "../limits";
import { localTime } from "../local-time";
import { parseLooseJson } from "../loose-json";
import { markupFindings } from "../markup/markup-findings";
import { zoneNear, zonesOf } from "../place-zones";
import { type Subject, statedFinding } from "../stated-finding";
import { zoneOfPlace } from "../text/places/zone-of-place";
import { readText } from "../text/read-text";
import { timesIn } from "../text/short-text";
import { meaningsIn } from "../text/vocabulary/meanings-in";
import type { WrittenTime } from "../written-time";
import { type CalendarEntry, openingLines } from "./calendar-entries";
import { entrySubject } from "./entry-subject";

/** What the text reader finds in an entry, whose own date settles any doubt about the year or the month. */
async function describedIn(
  { summary, location, description, start, end = start }: CalendarEntry,
  today: IsoDate,
): Promise<Finding[]> {
  const date = dateOf(start.wall);
  // Some airlines put the flight where the place belongs.
  const headline = meaningsIn(location).includes("flight") ? `${summary}\n${location}` : summary;
  const findings = await readText(`${headline}\n${date}\n${description.slice(0, LIMITS.fieldLength)}`, {
    today,
    sentOn: addDays(date, -1),
  });
  return findings
    .filter((found) => daysBetween(date, found.start) >= -1 && daysBetween(end.wall, found.start) <= 1)
    .map(({ doubts = [], ...found }) =>
      statedFinding(found, ...doubts.filter(({ about }) => about !== "year" && about !== "day-month-order")),
    );
}

/** The zone of a line such as "Starts at 21:00 Lisbon time", when its clocks do show that at the instant. */
function zoneBesideTime(written: WrittenTime, description: string): string | undefined {
  return openingLines(description).flatMap((line) => {
    const times = timesIn(line);
    const zone = times.length > 0 ? zoneOfPlace(line) : undefined;
    return zone && times.includes(timeOf(localTime(written, zone, { trustsInstant: true }).wall) ?? "")
      ? zone
      : [];
  })[0];
}

function withEntryTimes(entry: CalendarEntry, subject: Subject): Finding {
  const printedTimes = () => timesIn(`${entry.summary}\n${entry.description}`);
  const local = (written: WrittenTime, placeZone: string | undefined) => {
    const zone = placeZone ?? (written.zone ? undefined : zoneBesideTime(written, entry.description));
    const time = localTime(written, zone, { trustsInstant: true, printedTimes });
    // An airport's zone is certain. A town's name is weaker evidence than the zone that the entry names.
    return written.zone && time.wall !== written.wall && subject.type !== "flight"
      ? localTime(written, undefined, { trustsInstant: true })
      : time;
  };
  const [latitude = 0, longitude = 0] = entry.geo.split(";").map(Number);
  const zones = zonesOf(subject);
  const start = local(
    entry.start,
    zones.startZone ?? (isJourney(subject) ? undefined : zoneNear(latitude, longitude, entry.start.wall)),
  );
  const end =
    entry.end &&
    local(entry.end, zones.endZone ?? (entry.end.zone || isJourney(subject) ? undefined : start.zone));
  return statedFinding(
    { ...subject, start: start.wall, startZone: start.zone, end: end?.wall, endZone: end?.zone },
    start.doubt ?? end?.doubt,
  );
}

export async function entryFindings(entry: CalendarEntry, today: IsoDate): Promise<Finding[]> {
  const { cancelled, start, end } = entry;
  const embedded = markupFindings(
    entry.extensions.filter((value) => value.includes('"@type"')).map(parseLooseJson),
    { today },
  );
  if (embedded.length > 0)
    return embedded.map((finding) => ({ ...finding, cancelled: cancelled || finding.cancelled }));

  const described = await describedIn(entry, today);
  // An entry for a whole journey spans its connections, and lists them in its description.
  const legs = described.filter((leg) => isJourney(leg) && hasTime(leg.start));
  if (legs.length > 1) {
    return legs.map((leg) => ({
      ...leg,
      startZone: leg.startZone ?? start.zone,
      endZone: leg.endZone ?? end?.zone,
      cancelled,
    }));
  }
  const reading = legs[0] ?? described[0];
  const finding = withEntryTimes(entry, entrySubject(entry, reading));
  if (!reading || categoryOf(reading) !== categoryOf(finding)) return [finding];
  // The description adds details. It gives times only to an all-day entry.
  const {
    doubts = [],
    locationText: _,
    ...details
  } = hasTime(finding.start) ? { ...reading, start: dateOf(finding.start), end: undefined } : reading;
  return [
    mergePair(
      { ...finding, end: details.end ?? finding.end },
      statedFinding(details, ...doubts.filter(({ about }) => about !== "time" || hasTime(details.start))),
    ),
  ];
}
