import { formatDuration } from "../domain/format";
import { type Finding, hasDoubt, withDoubt } from "../domain/intake/finding";
import { withoutBlanks } from "../domain/intake/merge-pair";
import { airportByCode, airportPlace } from "../domain/places/airports";
import type { Place } from "../domain/records/event";
import { EVENT_LINES } from "../domain/records/event";
import { addDays, DAY_MS, dateOf, daysBetween, hasTime, MINUTE_MS, timeOf } from "../domain/time/dates";
import { instantOf, stampsOf, zoneCity } from "../domain/time/zones";
import { fromUtc, UTC_DOUBT } from "./local-time";
import { zonesOf } from "./place-zones";
import { asLine } from "./spelling";
import { isPlausibleFlight } from "./text/legs/flight-time";

function named(place: Place | undefined): Place | undefined {
  const airport = airportByCode(place?.code ?? "");
  return airport ? airportPlace(airport) : place && { ...place, name: asLine(place.name) };
}

/** Gives airports their cities and zones, and other places the zone of the town that they name. */
export const withPlaces = (finding: Finding): Finding =>
  withoutBlanks({
    ...finding,
    ...zonesOf(finding),
    origin: named(finding.origin),
    destination: named(finding.destination),
  });

function withEndAfterStart(finding: Finding): Finding {
  const { start, end, startZone = finding.endZone ?? "UTC", endZone = startZone } = finding;
  if (!end) return finding;
  const isTimed = hasTime(start) && hasTime(end);
  const lengthMs = instantOf({ at: end, zone: endZone }) - instantOf({ at: start, zone: startZone });
  // Calendars give an entry with no known length the same start and end.
  if (lengthMs === 0) return { ...finding, end: undefined };
  if (isTimed ? lengthMs > 0 : dateOf(end) >= dateOf(start)) return finding;
  if (isTimed && dateOf(end) === dateOf(start) && lengthMs > -DAY_MS) {
    const reason = `It would end at ${timeOf(end)}, before it starts, so that was taken for the next day.`;
    return withDoubt(
      { ...finding, end: `${addDays(dateOf(end), 1)}T${timeOf(end)}` },
      { about: "time", reason },
    );
  }
  return withDoubt(
    { ...finding, end: undefined },
    { about: "time", reason: "It would end before it starts, so its end was left out." },
  );
}

function withoutStrayBoarding({ boarding, ...finding }: Finding): Finding {
  return boarding && [0, 1].includes(daysBetween(boarding, finding.start))
    ? { ...finding, boarding }
    : finding;
}

function withFlightTimeChecked(finding: Finding): Finding {
  const { type, start, end, origin, destination } = finding;
  const [from, to] = [origin, destination].map((place) => airportByCode(place?.code ?? ""));
  if (
    type !== "flight" ||
    !from ||
    !to ||
    !end ||
    !hasTime(start) ||
    !hasTime(end) ||
    hasDoubt(finding, "time")
  )
    return finding;
  const lengthMs = instantOf({ at: end, zone: to.zone }) - instantOf({ at: start, zone: from.zone });
  if (isPlausibleFlight(from, to, lengthMs / MINUTE_MS)) return finding;
  const reason = `These times make it ${formatDuration(lengthMs)} from ${from.city} to ${to.city}, which is unlikely for a direct flight.`;
  return withDoubt(finding, { about: "time", reason });
}

function withClockChangeChecked(finding: Finding): Finding {
  for (const [wall, zone] of [
    [finding.start, finding.startZone],
    [finding.end, finding.endZone],
  ]) {
    const passes = wall && zone && hasTime(wall) ? stampsOf(wall, zone).length : 1;
    if (!wall || !zone || passes === 1) continue;
    const reason = `The clocks in ${zoneCity(zone)} change that night, and ${passes === 0 ? "skip" : "repeat"} ${timeOf(wall)}.`;
    return withDoubt(finding, { about: "time", reason });
  }
  return finding;
}

/** Where only one end's place is known, its clocks are a better guess for the other than UTC's. */
function withoutLoneUtc(finding: Finding): Finding {
  const { start, end, startZone, endZone, doubts } = finding;
  if (!end || !startZone || !endZone || (startZone === "UTC") === (endZone === "UTC")) return finding;
  const moved =
    startZone === "UTC"
      ? { start: fromUtc(start, endZone), startZone: undefined }
      : { end: fromUtc(end, startZone), endZone: undefined };
  return { ...finding, ...moved, doubts: doubts?.filter((doubt) => doubt !== UTC_DOUBT) };
}

function withZoneChecked(finding: Finding): Finding {
  const { start, end, startZone, endZone } = finding;
  const lacksZone = (hasTime(start) && !startZone) || (end && hasTime(end) && !endZone);
  if (!lacksZone || hasDoubt(finding, "zone")) return finding;
  const known = startZone ?? endZone;
  const reason = known
    ? `Only one end names a known place, so ${zoneCity(known)} time was taken for both.`
    : "The file does not say which time zone this is in.";
  return withDoubt(
    { ...finding, startZone: known, endZone: end && (endZone ?? known) },
    { about: "zone", reason },
  );
}

function withStorableText(finding: Finding): Finding {
  const texts = EVENT_LINES.map((field) => [field, finding[field] && asLine(finding[field])]);
  return { ...finding, ...Object.fromEntries(texts), travelers: finding.travelers?.map(asLine) };
}

/** The last step for findings from any source: places and zones, then a flag on whatever is implausible. */
export function finishFindings(findings: readonly Finding[]): Finding[] {
  return findings
    .map(withStorableText)
    .map(withPlaces)
    .map(withoutLoneUtc)
    .map(withZoneChecked)
    .map(withEndAfterStart)
    .map(withoutStrayBoarding)
    .map(withFlightTimeChecked)
    .map(withClockChangeChecked)
    .map(withoutBlanks);
}
