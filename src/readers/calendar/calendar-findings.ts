import { categoryOf, isJourney, isStay } from "../../domain/events/category";
import { type Doubt, type Finding, withDoubt } from "../../domain/intake/finding";
import { isSameName } from "../../domain/intake/same-name";
import { dateOf, hasTime } from "../../domain/time/dates";
import { instantOf } from "../../domain/time/zones";
import type { ReadingContext } from "../layer";
import { fromUtc } from "../local-time";
import { statedFinding } from "../stated-finding";
import { meaningsIn } from "../text/vocabulary/meanings-in";
import type { CalendarEntry } from "./calendar-entries";
import { entryFindings } from "./entry-findings";

const NOTE_DOUBT: Doubt = {
  about: "reading",
  reason: "This entry has no booking reference, and may only be a note.",
};
const REMINDER_DOUBT: Doubt = {
  about: "time",
  reason: "This entry seems to be a reminder to check in, so its time may not be the departure.",
};
const ARRIVAL_ZONE_DOUBT: Doubt = {
  about: "zone",
  reason: "This entry names no place, so it was put in the time zone of the arrival before it.",
};

const startInstant = ({ start, startZone = "UTC" }: Finding) => instantOf({ at: start, zone: startZone });

function inZoneOfLastArrival(finding: Finding, _at: number, all: Finding[]): Finding {
  if (finding.startZone !== "UTC" || isJourney(finding)) return finding;
  const zone = all
    .filter((leg) => isJourney(leg) && startInstant(leg) < startInstant(finding))
    .pop()?.endZone;
  if (!zone || zone === "UTC") return finding;

  const { doubts: _, ...facts } = finding;
  return statedFinding(
    {
      ...facts,
      start: fromUtc(facts.start, zone),
      end: facts.end && fromUtc(facts.end, zone),
      startZone: zone,
      endZone: zone,
    },
    ARRIVAL_ZONE_DOUBT,
  );
}

/** Planners mark a stay with two short entries, for its check-in and its check-out. */
function withStaysJoined(findings: Finding[], isClosing: boolean[]): Finding[] {
  const joined: Finding[] = [];
  const closings = findings.filter((_, at) => isClosing[at]);
  for (const finding of findings.filter((_, at) => !isClosing[at])) {
    const isOpening = isStay(finding) && dateOf(finding.end ?? finding.start) === dateOf(finding.start);
    const at = isOpening
      ? closings.findIndex(
          (closing) =>
            categoryOf(closing) === categoryOf(finding) &&
            closing.start > finding.start &&
            isSameName(closing.title ?? "", finding.title ?? ""),
        )
      : -1;
    const [closing] = at < 0 ? [] : closings.splice(at, 1);
    joined.push(closing ? { ...finding, end: closing.start, endZone: closing.startZone } : finding);
  }
  return [...joined, ...closings];
}

/** Beside its bookings, a planner's calendar has a banner across the whole trip, directions and reminders. */
function withNotesSetApart(findings: Finding[]): Finding[] {
  const bookings = findings.filter(({ type }) => type !== "event");
  return findings.flatMap((finding) => {
    const { type, bookingRef, start, end = start } = finding;
    if (type !== "event" || bookingRef || bookings.length === 0) return finding;
    const isBanner =
      !hasTime(start) &&
      end > start &&
      bookings.every((booking) => booking.start >= start && dateOf(booking.start) <= end);
    return isBanner ? [] : withDoubt(finding, NOTE_DOUBT);
  });
}

export async function calendarFindings(
  entries: CalendarEntry[],
  { today, mayGoOn }: ReadingContext,
): Promise<Finding[]> {
  const findings: Finding[] = [];
  const isClosing: boolean[] = [];
  for (const entry of [...entries].sort((a, b) => (a.start.wall < b.start.wall ? -1 : 1))) {
    if (!(await mayGoOn())) break;
    const edge = meaningsIn(entry.summary).find((meaning) =>
      ["checkIn", "checkOut", "pickUp", "dropOff"].includes(meaning),
    );
    for (const finding of await entryFindings(entry, today)) {
      findings.push(edge === "checkIn" && isJourney(finding) ? withDoubt(finding, REMINDER_DOUBT) : finding);
      isClosing.push(isStay(finding) && (edge === "checkOut" || edge === "dropOff"));
    }
  }
  return withNotesSetApart(withStaysJoined(findings.map(inZoneOfLastArrival), isClosing));
}
