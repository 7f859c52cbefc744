import { isJourney } from "../domain/events/category";
import { type Airport, airportByCode, allAirports } from "../domain/places/airports";
import type { Place } from "../domain/records/event";
import { wallMs } from "../domain/time/dates";
import { offsetAt } from "../domain/time/zones";
import type { Subject } from "./stated-finding";
import { zoneOfPlace } from "./text/places/zone-of-place";

// About 100 km.
const REACH_DEGREES = 1;

/** The nearest airport's zone, if every airport around keeps the same time that day. At a border there is no telling. */
export function zoneNear(latitude: number, longitude: number, day: string): string | undefined {
  if (!latitude || !longitude) return undefined;
  const distanceTo = (airport: Airport) =>
    Math.hypot(airport.latitude - latitude, airport.longitude - longitude);
  const around = allAirports()
    .filter((airport) => distanceTo(airport) < REACH_DEGREES)
    .sort((a, b) => distanceTo(a) - distanceTo(b));
  return new Set(around.map(({ zone }) => offsetAt(wallMs(day), zone))).size === 1
    ? around[0]?.zone
    : undefined;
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
