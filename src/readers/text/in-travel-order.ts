import { isJourney } from "../../domain/events/category";
import type { Doubt } from "../../domain/intake/finding";
import { dateOf, hasTime, wallMs } from "../../domain/time/dates";
import { instantOf } from "../../domain/time/zones";
import { type Draft, routeOf } from "./draft";

const OVERLAP: Doubt = {
  about: "time",
  reason: "It overlaps another leg of the booking, so one of them may be misread.",
};
const SAME_DESTINATION: Doubt = {
  about: "place",
  reason: "Another leg goes to the same airport that day, so one of them may be misread.",
};
const SAME_NUMBER: Doubt = {
  about: "number",
  reason: "Another leg has the same number, so one of them may be misread.",
};

/** A bare date sorts after that day's journeys, as a hotel does. */
function instantAt(wall: string, zone?: string): number {
  const at = hasTime(wall) ? wall : `${wall}T23:59`;
  return zone ? instantOf({ at, zone }) : wallMs(at);
}

function clashOf(earlier?: Draft, later?: Draft): Doubt | undefined {
  if (!earlier || !later) return undefined;
  const [a, b] = [earlier.finding, later.finding];
  if (!isJourney(a) || !isJourney(b) || a.cancelled || b.cancelled) return undefined;
  if (a.end && a.endZone && b.startZone && instantAt(a.end, a.endZone) > instantAt(b.start, b.startZone))
    return OVERLAP;
  const isSameDay = dateOf(a.end ?? a.start) === dateOf(b.start);
  if (isSameDay && a.destination?.code && a.destination.code === b.destination?.code) return SAME_DESTINATION;
  // A flight may keep its number through a stop, but does not turn back or resume days later.
  const isThrough = a.origin?.code !== b.destination?.code && isSameDay;
  const isReused =
    a.type === "flight" && a.number && a.number === b.number && routeOf(earlier) !== routeOf(later);
  return isReused && !isThrough ? SAME_NUMBER : undefined;
}

/** Sorts the drafts by their start, and doubts the legs that cannot follow one another. */
export const inTravelOrder = (drafts: Draft[]): Draft[] =>
  drafts
    .map((draft) => ({ draft, at: instantAt(draft.finding.start, draft.finding.startZone) }))
    .sort((a, b) => a.at - b.at)
    .map(({ draft }, index, all) => {
      const clash = clashOf(all[index - 1]?.draft, draft) ?? clashOf(draft, all[index + 1]?.draft);
      return clash ? { ...draft, doubts: [...draft.doubts, clash] } : draft;
    });
