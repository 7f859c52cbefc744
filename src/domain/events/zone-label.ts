import { allAirports } from "../places/airports";
import type { TripEvent } from "../records/event";
import { zoneCity } from "../time/zones";

export type Located = Partial<Pick<TripEvent, "origin" | "destination" | "locationText" | "address">>;

/** A longer name does not fit under a departure time. */
const LONGEST_CITY = 13;

const citiesByZone = new Map<string, string[]>();

function citiesIn(zone: string): string[] {
  const cities =
    citiesByZone.get(zone) ??
    allAirports()
      .filter((airport) => airport.zone === zone && airport.size > 1 && airport.city.length <= LONGEST_CITY)
      .map(({ city }) => city);
  citiesByZone.set(zone, cities);
  return cities;
}

/** "Punta Cana time" for an event there, though its zone is named for Santo Domingo. */
export function zoneLabel(zone: string, { origin, destination, locationText, address }: Located): string {
  const ownCity = zoneCity(zone);
  // Whole parts of an address only, since a street may be named after another town.
  const names = [origin?.name, destination?.name, address, locationText].flatMap(
    (text) => text?.split(",").map((part) => part.replace(/\S*\d\S*/g, "").trim()) ?? [],
  );
  return `${names.find((name) => name === ownCity || citiesIn(zone).includes(name)) || ownCity} time`;
}
