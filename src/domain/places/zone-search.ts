import zones from "@vvo/tzdb/raw-time-zones.json";
import { lazy } from "../lazy";
import { isKnownZone, knownZone, zoneCity } from "../time/zones";
import { allAirports } from "./airports";
import { nameSearch } from "./name-search";

export interface ZoneChoice {
  zone: string;
  city: string;
}

const MAIN_CITY_WEIGHT = 3;

const search = lazy(() => {
  const countries = new Map(zones.map(({ countryCode, countryName }) => [countryCode, countryName]));
  const cities = [
    ...allAirports().map(({ zone, city, country, size }) => ({
      zone,
      city,
      country: countries.get(country) ?? "",
      weight: size,
    })),
    ...zones.flatMap(({ name, mainCities, countryName }) =>
      [...mainCities, zoneCity(name)].map((city) => ({
        zone: name,
        city,
        country: countryName,
        weight: MAIN_CITY_WEIGHT,
      })),
    ),
  ].filter(({ zone, city }) => city && isKnownZone(zone));
  return nameSearch(cities, {
    names: ({ city, country }) => [city, country],
    weight: ({ weight }) => weight,
  });
});

/** By city, country or IANA name. Each zone comes once, under the city that matched best. */
export function searchZones(query: string, limit = 40): ZoneChoice[] {
  const named = knownZone(query.trim());
  const exact = named ? [{ zone: named, city: zoneCity(named) }] : [];
  // Old names such as "Portugal" are zones too, but the country's cities are the better answer.
  const matches = named?.includes("/") ? exact : [...search()(query.replace(/^\w+\//, "")), ...exact];
  const best = new Map<string, ZoneChoice>();
  for (const { zone, city } of matches) if (!best.has(zone)) best.set(zone, { zone, city });
  return [...best.values()].slice(0, limit);
}
