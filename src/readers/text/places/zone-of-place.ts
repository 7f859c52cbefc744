import { rawTimeZones } from "@vvo/tzdb";
import { lazy } from "../../../domain/lazy";
import { zonesOfCountry } from "../../../domain/time/zones";
import { PhraseIndex } from "../phrase-index";
import { entriesOf, isCapitalised, keysOf, type Span, wordsOf } from "../words";
import { airportNamesIn, LARGE } from "./airport-index";
import { COUNTRY_NAMES, TOWNS } from "./towns";

const towns = lazy(() => {
  const index = new PhraseIndex<string>();
  for (const [zone, names] of Object.entries(TOWNS)) {
    for (const name of entriesOf(names)) index.add(keysOf(name), zone);
  }
  for (const { name, mainCities } of rawTimeZones) {
    for (const city of mainCities) index.add(keysOf(city), name);
  }
  return index;
});

const countries = lazy(() => {
  const index = new PhraseIndex<string>();
  for (const { countryName, countryCode } of rawTimeZones) index.add(keysOf(countryName), countryCode);
  for (const [country, names] of Object.entries(COUNTRY_NAMES)) {
    for (const name of entriesOf(names)) index.add(keysOf(name), country);
  }
  return index;
});

const ownZones = (country: string) =>
  rawTimeZones.filter(({ countryCode }) => countryCode === country).map(({ name }) => name);

/** The zones that the towns named in a text may be in, the likeliest first. */
export function zonesOfPlace(text: string): string[] {
  const words = wordsOf(text);
  const isName = (span: Span) => isCapitalised(text.slice(span.start));
  const listed = towns()
    .find(text, words)
    .flatMap(({ values, ...span }) =>
      values.map((zone) => ({ ...span, zone, rank: zone in TOWNS ? LARGE : 1 })),
    );
  const served = airportNamesIn(text, words).flatMap(({ airports, isCity, ...span }) =>
    airports
      .filter(({ size }) => isCity || size === LARGE)
      .map(({ zone, size }) => ({ ...span, zone, rank: isCity ? size : 1 })),
  );
  const named = [...listed, ...served].filter(isName);
  const isPartOfLonger = (town: Span) =>
    named.some(
      (other) =>
        other.start <= town.start && other.end >= town.end && other.end - other.start > town.end - town.start,
    );
  // A station begins with its town. An address ends with it, and its street may be named after another.
  const direction = /\d/.test(text) ? -1 : 1;
  const zones = named
    .filter((town) => !isPartOfLonger(town))
    .sort((a, b) => b.rank - a.rank || direction * (a.start - b.start))
    .map(({ zone }) => zone);
  const country = countries()
    .find(text, words)
    .filter((name) => isName(name) && !/[A-Za-z]/.test(text.slice(name.end)) && !isPartOfLonger(name))[0]
    ?.values[0];
  if (!country) return [...new Set(zones)];
  const inCountry = zones.filter((zone) => zonesOfCountry(country).includes(zone));
  if (inCountry.length > 0) return [...new Set(inCountry)];
  return ownZones(country).length === 1 && zones.length === 0 ? ownZones(country) : [];
}

/** The time zone of a station, city or address. */
export const zoneOfPlace = (text: string): string | undefined => zonesOfPlace(text)[0];
