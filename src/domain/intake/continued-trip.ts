import { isJourney } from "../events/category";
import { inTimeOrder } from "../events/span";
import type { Place } from "../records/event";
import type { TripRecord } from "../records/library";
import { addDays, dateOf, daysBetween } from "../time/dates";
import { bookingOf } from "./booked-event";
import type { Geography } from "./destination";
import type { Finding } from "./finding";
import type { Booking } from "./same-booking";
import { isSameName } from "./same-name";

/** The longest pause within one trip. */
export const PAUSE_DAYS = { atHome: 1, away: 21, beforeTheWayBack: 90 };

export type Placed = Booking & Pick<Finding, "startZone" | "endZone" | "address">;

/** Whether `later` goes on from where `earlier` leaves the traveler, away from home. Both are in time order. */
function goesOn(earlier: Placed[], later: Placed[], { homeZone, townIn }: Geography): boolean {
  const townOf = ({ name }: Place) => townIn(name) ?? name;
  const isSameTown = (a?: Place, b?: Place) => Boolean(a && b && isSameName(townOf(a), townOf(b)));
  const journeys = earlier.filter(isJourney);
  const [first, last, next, onward] = [journeys[0], journeys.at(-1), later[0], later.filter(isJourney)];
  if (!next) return false;
  const endsAsNextBegins = ({ type, end }: Placed) =>
    type === "hotel" && end && dateOf(end) === dateOf(next.start);
  if (!first || !last) return earlier.some(endsAsNextBegins);
  const isWayBack = isSameTown(first.origin, onward.at(-1)?.destination);
  const pause = daysBetween(last.start, next.start);
  if (pause < 0 || pause > (isWayBack ? PAUSE_DAYS.beforeTheWayBack : PAUSE_DAYS.away)) return false;
  const cameHome = last.endZone === homeZone && first.startZone !== homeZone;
  if (cameHome || isSameTown(first.origin, last.destination)) return false;
  const where = next.address ?? next.locationText ?? next.title;
  const isSameZoneAbroad = last.endZone && last.endZone !== homeZone && last.endZone === next.startZone;
  return (
    isSameZoneAbroad || isSameTown(last.destination, next.origin ?? (where ? { name: where } : undefined))
  );
}

/** The stored trip that these bookings carry on or lead up to, such as a flight's hotel or the next train of a tour. */
export function continuedTrip(
  run: Placed[],
  trips: TripRecord[],
  geography: Geography,
): TripRecord | undefined {
  const [from = "", to = ""] = [run[0]?.start, run.at(-1)?.start];
  const daysApart = ({ trip }: TripRecord) =>
    Math.max(daysBetween(trip.endDate, from), daysBetween(to, trip.startDate));
  const [earliest, latest] = [
    addDays(dateOf(from), -PAUSE_DAYS.beforeTheWayBack),
    addDays(dateOf(to), PAUSE_DAYS.beforeTheWayBack),
  ];
  return trips
    .filter(({ trip }) => trip.endDate >= earliest && trip.startDate <= latest)
    .sort((a, b) => daysApart(a) - daysApart(b))
    .find(({ events }) => {
      const stored = inTimeOrder(events).map((event) => ({
        ...bookingOf(event),
        startZone: event.startTimeZone,
        endZone: event.endTimeZone ?? event.startTimeZone,
      }));
      return goesOn(stored, run, geography) || goesOn(run, stored, geography);
    });
}
