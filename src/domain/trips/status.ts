import type { Trip } from "../records/trip";
import type { IsoDate } from "../time/dates";

export const TRIP_STATUSES = ["Upcoming", "Ongoing", "Past"] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export function tripStatus(trip: Pick<Trip, "startDate" | "endDate">, today: IsoDate): TripStatus {
  if (today < trip.startDate) return "Upcoming";
  return today <= trip.endDate ? "Ongoing" : "Past";
}
