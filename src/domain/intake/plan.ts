import { startInstant } from "../events/span";
import { emptyTripRecord, type TripRecord } from "../records/library";
import { MAX_DESTINATION_LENGTH } from "../records/trip";
import { isoInstant } from "../time/dates";
import type { TripDetails } from "../trips/trip-form";
import { assignTrips, daysSpanned, type PlanContext } from "./assign-trips";
import { bookingOf } from "./booked-event";
import { destinationOf } from "./destination";
import { planSteps, type Step, storedIdIn } from "./plan-steps";
import type { Entry, Review, ReviewFile } from "./review";

/** What confirming does to one trip. */
export interface TripPlan {
  tripId: string;
  /** Nothing for a new trip. */
  stored?: TripRecord;
  /** A stored trip's dates stretch to hold what joins it. */
  details: TripDetails;
  /** In time order, with those of removed items. */
  steps: Step[];
  looseFiles: Entry[];
  /** Those that the trip does not hold yet. */
  newFiles: ReviewFile[];
}

export const takesEffect = ({ action, item }: Step): boolean => action !== "none" && !item.isRemoved;

export const changesAnything = ({ steps, newFiles }: TripPlan): boolean =>
  newFiles.length > 0 || steps.some(takesEffect);

const setsDates = (step: Step) =>
  takesEffect(step) &&
  (step.after.startAt !== step.before?.startAt || step.after.endAt !== step.before.endAt);

function planTrip(tripId: string, review: Review, context: PlanContext): TripPlan {
  const { today, homeZone } = context;
  const stored = context.trips.find(({ trip }) => trip.id === tripId);
  const edits = review.tripEdits[tripId];
  const blank = { destination: "", startDate: today, endDate: today, homeTimeZone: homeZone, ...edits };
  const never = isoInstant(0);
  const record =
    stored ??
    emptyTripRecord({ ...blank, id: tripId, isFavorite: false, createdAt: never, updatedAt: never });

  const steps = planSteps(review.items, record).sort((a, b) => startInstant(a.after) - startInstant(b.after));
  const dated = steps.filter(setsDates).map(({ after }) => after);
  const { destination, startDate, endDate, homeTimeZone } = record.trip;
  const own = stored || dated.length === 0 ? [{ start: startDate, end: endDate }] : [];
  const details = {
    destination: destination || destinationOf(dated, context).slice(0, MAX_DESTINATION_LENGTH).trim(),
    ...daysSpanned([...own, ...dated.map(bookingOf)]),
    homeTimeZone,
    ...(!stored && edits),
  };

  const entries = [...steps.filter(takesEffect).map(({ item }) => item), ...review.looseFiles];
  const files = new Set(entries.flatMap((entry) => (entry.isRemoved ? [] : entry.files)));
  const newFiles = [...files].filter((file) => !storedIdIn(record, file));
  return { tripId, stored, details, steps, looseFiles: review.looseFiles, newFiles };
}

/** All that confirming a review would do to the stored trips. */
export function planReview(review: Review, context: PlanContext): TripPlan[] {
  const assigned = assignTrips(review, context);
  return [...new Set(assigned.values())].map((tripId) => {
    const goesHere = (entry: Entry) => assigned.get(entry) === tripId;
    const part = { items: review.items.filter(goesHere), looseFiles: review.looseFiles.filter(goesHere) };
    return planTrip(tripId, { ...review, ...part }, context);
  });
}
