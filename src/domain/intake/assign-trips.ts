import { sortBy } from "es-toolkit/array/sortBy";
import { isJourney } from "../events/category";
import type { TripRecord } from "../records/library";
import { addDays, dateOf, daysBetween, type IsoDate } from "../time/dates";
import { bookingWith } from "./booked-event";
import { continuedTrip, PAUSE_DAYS, type Placed } from "./continued-trip";
import type { Geography } from "./destination";
import { matchEvents, referenceKey } from "./match-events";
import type { Entry, Review, ReviewItem } from "./review";
import type { Booking } from "./same-booking";
import { isSameName } from "./same-name";

export interface PlanContext extends Geography {
  trips: TripRecord[];
  today: IsoDate;
}

type Dated = Placed & { item: ReviewItem };

/** The first and the last day that anything happens on. */
export function daysSpanned(bookings: Pick<Booking, "start" | "end">[]) {
  const days = bookings.flatMap(({ start, end = start }) => [dateOf(start), dateOf(end)]).sort();
  return { startDate: days[0] ?? "", endDate: days.at(-1) ?? "" };
}

function continues(run: Dated[], next: Dated): boolean {
  if (next.bookingRef && run.some((booking) => referenceKey(booking) === referenceKey(next))) return true;
  const journeys = run.filter(isJourney);
  const [home, place] = [journeys[0]?.origin?.name, journeys.at(-1)?.destination?.name];
  const isAway = journeys.length > 0 && !(home && place && isSameName(home, place));
  const isWayBack = isAway && home && next.destination && isSameName(home, next.destination.name);
  const pause = daysBetween(daysSpanned(run).endDate, next.start);
  if (isWayBack) return pause <= PAUSE_DAYS.beforeTheWayBack;
  return pause <= (isAway ? PAUSE_DAYS.away : PAUSE_DAYS.atHome);
}

/** Bookings that belong together, since one calendar or one handful of files can hold several trips. */
function runsOf(items: ReviewItem[]): Dated[][] {
  const runs: Dated[][] = [];
  const dated = items.map((item) => ({ ...bookingWith(item.finding, item.edits), item }));
  for (const next of sortBy(dated, ["start"])) {
    const run = runs.at(-1);
    if (run && continues(run, next)) run.push(next);
    else runs.push([next]);
  }
  return runs;
}

/**
 * The shortest trip that has half of the run's days, give or take a day, or that the run brings the traveler to.
 * Or else one with its reference, or one that it continues.
 */
function tripAround(run: Dated[], trips: TripRecord[], geography: Geography): string | undefined {
  const { startDate, endDate } = daysSpanned(run);
  const [from, to] = [addDays(startDate, -1), addDays(endDate, 1)];
  const [around] = trips
    .filter(({ trip }) => trip.startDate <= to && trip.endDate >= from)
    .filter(({ trip, events }) => {
      const isWithin = trip.startDate >= startDate && trip.endDate <= endDate;
      if (isWithin && run.some(isJourney) && !events.some(isJourney)) return true;
      const daysBefore = Math.max(0, daysBetween(startDate, trip.startDate) - 1);
      const daysAfter = Math.max(0, daysBetween(trip.endDate, endDate) - 1);
      return 2 * (daysBefore + daysAfter) <= daysBetween(startDate, endDate);
    })
    .map(({ trip }) => trip)
    .sort((a, b) => daysBetween(a.startDate, a.endDate) - daysBetween(b.startDate, b.endDate));
  if (around) return around.id;
  const references = new Set(run.flatMap(({ bookingRef }) => bookingRef ?? []));
  const sharesReference = ({ events }: TripRecord) =>
    events.some(({ bookingRef = "" }) => references.has(bookingRef));
  return ((references.size > 0 && trips.find(sharesReference)) || continuedTrip(run, trips, geography))?.trip
    .id;
}

function nextTrip(trips: TripRecord[], today: IsoDate): string | undefined {
  const ahead = trips.map(({ trip }) => trip).filter(({ endDate }) => endDate >= today);
  return sortBy(ahead, ["startDate"])[0]?.id;
}

/** The trip that each entry goes to: the traveler's choice, or else the likeliest. A new trip takes an entry's id. */
export function assignTrips(review: Review, { trips, today, ...geography }: PlanContext): Map<Entry, string> {
  const assigned = new Map<Entry, string>();
  const matches = matchEvents(review.items, review.tripId ? [] : trips.flatMap(({ events }) => events));
  for (const run of runsOf(review.items)) {
    const ofRun = run.map(({ item }) => item.tripId ?? matches.get(item)?.tripId).find(Boolean);
    const suggested = ofRun ?? review.tripId ?? tripAround(run, trips, geography) ?? run[0]?.item.id ?? "";
    for (const { item } of run) assigned.set(item, item.tripId ?? matches.get(item)?.tripId ?? suggested);
  }
  const [main = review.tripId] = assigned.values();
  for (const entry of review.looseFiles) {
    const holder = entry.files[0]?.storedAs[0]?.tripId;
    const fallback = nextTrip(trips, today) ?? review.looseFiles[0]?.id ?? entry.id;
    assigned.set(entry, entry.tripId ?? main ?? holder ?? fallback);
  }
  return assigned;
}
