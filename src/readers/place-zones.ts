import { isJourney } from "../domain/events/category";
import { airportByCode, allAirports } from "../domain/places/airports";
import type { Place } from "../domain/records/event";
import type { Subject } from "./stated-finding";
import { zoneOfPlace } from "./text/places/zone-of-place";

// About 100 km.
const REACH_DEGREES = 1;

/** The zone at a point, when every airport around it is in the same one. Near a border there is no telling. */
export function zoneNear(latitude: number, longitude: number): string | undefined {
  if (!latitude || !longitude) return undefined;
  const [zone, ...others] = new Set(
    allAirports()
      .filter(
        (airport) => Math.hypot(airport.latitude - latitude, airport.longitude - longitude) < REACH_DEGREES,
      )
      .map((airport) => airport.zone),
  );
  return others.length === 0 ? zone : undefined;
}

const zoneOfStop = (stop?: Place) =>
  stop && (stop.code ? airportByCode(stop.code)?.zone : zoneOfPlace(stop.name));

/** The zones that are already known, or else those of the airports, stations or address. */
export function zonesOf(subject: Subject): Pick<Subject, "startZone" | "endZone"> {
  const { origin, destination, address, locationText } = subject;
  const startZone =
    subject.startZone ??
    zoneOfStop(origin) ??
    [address, locationText].map((text) => text && zoneOfPlace(text)).find(Boolean);
  return {
    startZone,
    endZone: subject.endZone ?? (isJourney(subject) ? zoneOfStop(destination) : startZone),
  };
}
