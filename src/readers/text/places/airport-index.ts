import { lazy } from "../../../domain/lazy";
import { type Airport, airportByCode, allAirports } from "../../../domain/places/airports";
import { groupBy } from "../lists";
import { PhraseIndex } from "../phrase-index";
import { entriesOf, keysOf, type Span, type Word } from "../words";
import { AIRPORT_NAMES, CITY_NAMES } from "./other-names";

/** Values of an airport's `size`. */
export const LARGE = 3;
export const SCHEDULED = 2;

const EARTH_RADIUS_KM = 6371;
/** Low-cost airlines sell airports this far out under the city's name. */
const CITY_RADIUS_KM = 125;
const MIN_NAME_LENGTH = 5;
const GENERIC_WORDS = new Set(
  "airport international intl regional municipal national county field air base airfield aeropuerto aeroporto aeroport island".split(
    " ",
  ),
);

export function kilometresBetween(a: Airport, b: Airport): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const across = Math.cos(radians(a.latitude)) * Math.cos(radians(b.latitude));
  const arc = haversine(b.latitude - a.latitude) + across * haversine(b.longitude - a.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(arc));
}

export const servesSameCity = (a: Airport, b: Airport): boolean => kilometresBetween(a, b) < CITY_RADIUS_KM;

/** Ranks the airports that one name may mean. */
const prominenceOf = (airport: Airport): number => airport.size + Number(airport.code in CITY_NAMES);

/** The words of its name that set an airport apart from others of its city: "gatwick". */
export function distinctiveKeys(airport: Airport, name = airport.name): string[] {
  const cityKeys = keysOf(airport.city);
  // "Milano Linate" spells Milan its own way.
  const isCity = (key: string) => cityKeys.some((city) => key.slice(0, 4) === city.slice(0, 4));
  return keysOf(name).filter((key) => !GENERIC_WORDS.has(key) && !isCity(key));
}

export const airportsByCity = lazy(() => groupBy(allAirports(), (airport) => airport.city));

/** With those that have closed, which old bookings still name. */
const airportsOfCity = (airport: Airport) =>
  (airportsByCity().get(airport.city) ?? []).filter((other) => servesSameCity(airport, other));

const index = lazy(() => {
  const phrases = new PhraseIndex<{ airport: Airport; isCity: boolean }>();
  for (const airport of allAirports()) {
    if (airport.size < SCHEDULED) continue;
    phrases.add(keysOf(airport.city), { airport, isCity: true });
    const keys = distinctiveKeys(airport);
    if (keys.join("").length >= MIN_NAME_LENGTH) phrases.add(keys, { airport, isCity: false });
  }
  for (const table of [CITY_NAMES, AIRPORT_NAMES]) {
    for (const [code, names] of Object.entries(table)) {
      const airport = airportByCode(code);
      if (!airport) continue;
      for (const name of entriesOf(names))
        phrases.add(keysOf(name), { airport, isCity: table === CITY_NAMES });
    }
  }
  return phrases;
});

interface AirportName extends Span {
  /** The likeliest first. */
  airports: Airport[];
  isCity: boolean;
}

/** The cities and airports that some words name. */
export const airportNamesIn = (text: string, words: Word[]): AirportName[] =>
  index()
    .find(text, words)
    .map(({ start, end, values }) => {
      const cities = values.filter(({ isCity }) => isCity).flatMap(({ airport }) => airportsOfCity(airport));
      const airports = new Set(cities.length > 0 ? cities : values.map(({ airport }) => airport));
      return {
        start,
        end,
        airports: [...airports].sort((a, b) => prominenceOf(b) - prominenceOf(a)),
        isCity: cities.length > 0,
      };
    });

/** The other airports that a name could just as well mean. */
export const rivalsOf = (airport: Airport, meant: Airport[]): Airport[] =>
  meant.filter(
    (other) =>
      other !== airport &&
      (servesSameCity(airport, other)
        ? other.size >= airport.size
        : prominenceOf(other) >= prominenceOf(airport)),
  );
