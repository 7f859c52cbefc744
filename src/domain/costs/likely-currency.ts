import zones from "@vvo/tzdb/raw-time-zones.json";
import { zoneOnTrip } from "../events/whereabouts";
import { currencyOfCountry } from "../money/country-currency";
import type { TripRecord } from "../records/library";
import { addDays, daysBetween, type IsoDate } from "../time/dates";
import { tripStatus } from "../trips/status";

// A group lists old names such as Asia/Calcutta, but also other countries' zones that keep the same time.
const countryOfZone = (zone: string) =>
  (zones.find(({ name }) => name === zone) ?? zones.find(({ group }) => group.includes(zone)))?.countryCode;

/** The currency of where the trip has the traveler today, or else halfway through. Nothing when that is home. */
export function localCurrency(record: TripRecord, today: IsoDate): string | undefined {
  const { trip } = record;
  const halfway = addDays(trip.startDate, Math.floor(daysBetween(trip.startDate, trip.endDate) / 2));
  const days = tripStatus(trip, today) === "Ongoing" ? [today, halfway] : [halfway];
  // By the end of its last day, a trip has the traveler home again.
  for (const wall of days.flatMap((day) => [day, `${day}T12:00`])) {
    const zone = zoneOnTrip(record, wall);
    if (zone !== trip.homeTimeZone) return currencyOfCountry(countryOfZone(zone));
  }
  return undefined;
}

/** What the next expense is likely to be in: as the one entered last, until the trip moves on to another currency. */
export function likelyCurrency(record: TripRecord, today: IsoDate): string | undefined {
  const [last, local] = [record.expenses.at(-1), localCurrency(record, today)];
  if (!last) return local;
  const hasMovedOn =
    tripStatus(record.trip, today) === "Ongoing" && local !== localCurrency(record, last.date);
  return hasMovedOn ? local : last.currency;
}
