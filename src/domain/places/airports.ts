import { lazy } from "../lazy";
import type { Place } from "../records/event";
import rows from "./airports.data.json";
import { nameSearch } from "./name-search";

export type AirportRow = [
  code: string,
  ident: string,
  name: string,
  city: string,
  country: string,
  zone: string,
  latitude: number,
  longitude: number,
  size: number,
  aliases: string,
];

export interface Airport {
  /** IATA. */
  code: string;
  /** OurAirports' identifier, where that list has the airport. */
  ident?: string;
  name: string;
  /** The city that it serves. */
  city: string;
  country: string;
  zone: string;
  latitude: number;
  longitude: number;
  /** 3 large, 2 medium, 1 without scheduled flights, 0 known only to the zone data (new, small or closed). */
  size: number;
  /** Its municipality and other names. */
  aliases: string[];
}

export const allAirports = lazy((): Airport[] =>
  (rows as AirportRow[]).map(
    ([code, ident, name, city, country, zone, latitude, longitude, size, aliases]) => ({
      code,
      ident: ident || undefined,
      name,
      city,
      country,
      zone,
      latitude,
      longitude,
      size,
      aliases: aliases ? aliases.split("|") : [],
    }),
  ),
);

const byCode = lazy(() => new Map(allAirports().map((airport) => [airport.code, airport])));

export const airportByCode = (code: string): Airport | undefined => byCode().get(code.toUpperCase());

export const airportByIdent = (ident: string): Airport | undefined =>
  allAirports().find((airport) => airport.ident === ident);

export const airportPlace = (airport: Airport): Place => ({ name: airport.city, code: airport.code });

const byName = lazy(() =>
  nameSearch(allAirports(), {
    names: (airport) => [airport.city, airport.name, airport.code, ...airport.aliases],
    weight: (airport) => airport.size * 2,
  }),
);

/** By code, city or name. An exact code comes first, then the larger airports. */
export function searchAirports(query: string, limit = 40): Airport[] {
  const exact = airportByCode(query.trim());
  const others = byName()(query).filter((airport) => airport !== exact);
  return [...(exact ? [exact] : []), ...others].slice(0, limit);
}
