import { rawTimeZones } from "@vvo/tzdb";
import { uniq } from "es-toolkit/array/uniq";
import { lazy } from "../../../domain/lazy";
import { zonesOfCountry } from "../../../domain/time/zones";
import { PhraseIndex } from "../phrase-index";
import { entriesOf, isCapitalised, keysOf, type Span, type Word, wordsOf } from "../words";
import { airportNamesIn, LARGE } from "./airport-index";
import { COUNTRY_NAMES, TOWNS, US_STATES } from "./towns";

interface Town extends Span {
  zone: string;
  /** On the scale of airports' sizes. */
  rank: number;
}

const MINOR = 1;
/** "MA 02142" or "VA, US". */
const US_STATE = /\b([A-Z]{2})(?=.)(?:,? \d{5}(?:-\d{4})?)?(?:,? (?:US|USA|United States.*))?$/;
const COUNTRY_CODE = /, ([A-Z]{2})$/;

const listedTowns = lazy(() => {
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

/** The York of New York. */
const isPartOfLonger = (name: Span, towns: Span[]) =>
  towns.some(
    (town) =>
      town.start <= name.start && town.end >= name.end && town.end - town.start > name.end - name.start,
  );

function townsIn(text: string, words: Word[]): Town[] {
  const listed = listedTowns()
    .find(text, words)
    .flatMap(({ values, start, end }) =>
      values.map((zone) => ({ start, end, zone, rank: zone in TOWNS ? LARGE : MINOR })),
    );
  const served = airportNamesIn(text, words).flatMap(({ airports, isCity, start, end }) =>
    airports
      .filter(({ size }) => isCity || size === LARGE)
      .map(({ zone, size }) => ({ start, end, zone, rank: isCity ? size : MINOR })),
  );
  const named = [...listed, ...served].filter(({ start }) => isCapitalised(text.charAt(start)));
  // A station begins with its town. An address ends with it, and its street may be named after another.
  const direction = /\d/.test(text) ? -1 : 1;
  return named
    .filter((town) => !isPartOfLonger(town, named))
    .sort((a, b) => b.rank - a.rank || direction * (a.start - b.start));
}

const zonesOfState = (state?: string) =>
  state ? Object.keys(US_STATES).filter((zone) => US_STATES[zone]?.includes(state)) : [];

/** The zones that a station, city or address may be in, the likeliest first. */
export function zonesOfPlace(text: string): string[] {
  const stateZones = zonesOfState(US_STATE.exec(text)?.[1]);
  const words = wordsOf(text);
  const towns = townsIn(text, words);
  const zones = uniq(towns.map(({ zone }) => zone));
  if (stateZones.length > 0)
    return stateZones.length === 1
      ? stateZones
      : zones
          .filter((zone) => zonesOfCountry("US").includes(zone))
          .sort((a, b) => Number(stateZones.includes(b)) - Number(stateZones.includes(a)));
  const code = COUNTRY_CODE.exec(text)?.[1];
  // CA is California as often as it is Canada.
  const country =
    code && code !== "UK" && zones.length === 0 && zonesOfState(code).length === 0
      ? code
      : countries()
          .find(text, words)
          .find((name) => !/[A-Za-z]/.test(text.slice(name.end)) && !isPartOfLonger(name, towns))?.values[0];
  if (!country) return zones;
  if (zones.length > 0) return zones.filter((zone) => zonesOfCountry(country).includes(zone));
  const ownZones = rawTimeZones.filter(({ countryCode }) => countryCode === country).map(({ name }) => name);
  return ownZones.length === 1 ? ownZones : [];
}

export const zoneOfPlace = (text: string): string | undefined => zonesOfPlace(text)[0];

/** "Porto" for "Porto Campanhã". */
export function townIn(text: string): string | undefined {
  const [town] = townsIn(text, wordsOf(text));
  return town && text.slice(town.start, town.end);
}
