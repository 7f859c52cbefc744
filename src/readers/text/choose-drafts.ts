import { hasDoubt } from "../../domain/intake/finding";
import type { Draft, Reading } from "./draft";
import { withFarTimes } from "./legs/far-times";
import type { Leg } from "./legs/leg";
import { legDrafts } from "./legs/leg-drafts";
import { loneRide } from "./legs/lone-ride";
import { outingDrafts } from "./outings/outing-drafts";
import { UNNAMED_OUTING } from "./outings/outing-kind";
import { linesBetween } from "./page";
import { stayDrafts } from "./stays/stay-drafts";

const isWellRead = (leg: Draft) =>
  !hasDoubt(leg, "reading") && (leg.finding.origin ?? leg.finding.destination);

/** What a page books, in its order: legs and stays, or else an outing, or else the best guess at either. */
export async function chooseDrafts(reading: Reading, legs: Leg[], hasReference: boolean): Promise<Draft[]> {
  const journeys = legDrafts(withFarTimes(legs, reading), reading);
  const wellRead = journeys.filter(isWellRead);
  const taken = new Set(wellRead.flatMap((leg) => linesBetween(reading.lines, leg.firstLine, leg.lastLine)));
  const stays = await stayDrafts(reading, taken, hasReference);
  const trip = [...journeys, ...stays].sort((a, b) => a.firstLine - b.firstLine);
  if (stays.length > 0 || wellRead.some((leg) => !hasDoubt(leg, "zone") && !hasDoubt(leg, "number")))
    return trip;

  // A ticket's directions and opening hours can pass for a poor journey.
  const outings = outingDrafts(reading, hasReference);
  if (outings.some(({ doubts }) => !doubts.includes(UNNAMED_OUTING))) return outings;
  if (wellRead.length > 0 || journeys.some(({ finding }) => finding.number)) return trip;
  const rides = journeys.length > 0 ? [] : legDrafts(loneRide(reading), reading);
  return [rides, outings].find((guesses) => guesses.length > 0) ?? trip;
}
