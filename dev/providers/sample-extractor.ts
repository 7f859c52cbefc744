import { type AiDraftEvent, MAX_DRAFT_EVENTS } from "../../src/domain/intake/ai-draft";
import { daysSpanned } from "../../src/domain/intake/assign-trips";
import type { Finding } from "../../src/domain/intake/finding";
import { dateOf, isoInstant } from "../../src/domain/time/dates";
import type { Clock } from "../../src/ports/clock";
import type { ItineraryExtractor } from "../../src/ports/itinerary-extractor";
import { readText } from "../../src/readers/text/read-text";

function draftEvent(finding: Finding): AiDraftEvent {
  const { type, kind, origin, destination, number, seat, bookingRef, locationText, address, cost } = finding;
  const route = origin && destination ? `${origin.name} to ${destination.name}` : undefined;
  return {
    ...{ type, kind, origin, destination, number, seat, bookingRef, locationText, address, cost },
    title: finding.title ?? route ?? number ?? locationText ?? "Booking",
    startAt: finding.start,
    startTimeZone: finding.startZone,
    endAt: finding.end,
    endTimeZone: finding.endZone,
    confidence: finding.confidence,
  };
}

/** Where the journeys end or, if they lead back home, where they turn around. */
function farthestPlace(findings: Finding[]): string | undefined {
  const legs = findings.filter((finding) => finding.destination);
  const isReturn = legs.at(-1)?.destination?.name === legs[0]?.origin?.name;
  return legs.at(isReturn ? Math.ceil(legs.length / 2) - 1 : -1)?.destination?.name;
}

/** Stands in for a model with the app's own text reader, so that a draft follows from what was sent. */
export const sampleExtractor = (clock: Clock): ItineraryExtractor => ({
  extractorStatus: async () => "sample",

  async extract(text, signal) {
    signal?.throwIfAborted();
    const findings = (await readText(text, { today: dateOf(isoInstant(clock.now())) }))
      .filter((finding) => !finding.cancelled)
      .slice(0, MAX_DRAFT_EVENTS);
    const days = findings.length > 0 ? daysSpanned(findings) : {};
    return {
      trip: { destination: farthestPlace(findings), ...days },
      // An AiDraft leaves unknown fields out, as JSON does.
      events: JSON.parse(JSON.stringify(findings.map(draftEvent))),
      sample: true,
    };
  },
});
