import { fold } from "../fold";
import { searchZones } from "../places/zone-search";
import type { TripEvent } from "../records/event";
import type { Trip } from "../records/trip";
import { dateOf, wallOf } from "../time/dates";
import { isJourney } from "./category";
import { endOf, inTimeOrder, startOf, type Timed } from "./span";

function destinationZone({ destination }: Trip): string | undefined {
  const [match] = searchZones(destination, 1);
  return match && fold(destination).startsWith(fold(match.city)) ? match.zone : undefined;
}

/** Which zone the traveler is in at a wall time, going by the trip. A bare date means its end. */
export function zoneOnTrip(
  { trip, events }: { trip: Trip; events: (Timed & Pick<TripEvent, "type" | "kind">)[] },
  wall: string,
): string {
  const ordered = inTimeOrder(events);
  const reached = ordered
    .map((event) =>
      isJourney(event)
        ? { at: event.endAt ?? event.startAt, zone: event.endTimeZone ?? event.startTimeZone }
        : startOf(event),
    )
    .filter(({ at }) => wallOf(at).slice(0, wall.length) <= wall);
  return reached.pop()?.zone ?? ordered[0]?.startTimeZone ?? destinationZone(trip) ?? trip.homeTimeZone;
}

export const isOutsideTrip = (event: Timed, trip: Trip): boolean =>
  dateOf(event.startAt) < trip.startDate ||
  [startOf(event), endOf(event)].some((time) => time && dateOf(time.at) > trip.endDate);
