import { expect, test } from "vitest";
import { airportByCode } from "../../../domain/places/airports";
import { isKnownZone } from "../../../domain/time/zones";
import { airportNamed } from "./airport-named";
import { AIRPORT_NAMES, CITY_NAMES } from "./other-names";
import { TOWNS } from "./towns";
import { townIn, zoneOfPlace } from "./zone-of-place";

test.each([
  ["LHR", "LHR"],
  ["Gatwick", "LGW"],
  ["Köpenhamn", "CPH"],
  ["Milan (Bergamo)", "BGY"],
  ["Berlin Tegel", "TXL"],
  ["成田", "NRT"],
  ["London", undefined],
  ["Economy", undefined],
])("%s names the airport %s", (text, code) => {
  expect(airportNamed(text)?.code).toBe(code);
});

test.each([
  ["Paris Gare de Lyon", "Europe/Paris"],
  ["Basel SBB", "Europe/Zurich"],
  ["York", "Europe/London"],
  ["New York Penn Station", "America/New_York"],
  ["Avenida de Roma 12, 1000-265 Lisboa", "Europe/Lisbon"],
  ["Hauptstraße 3, 6580 St. Anton, Österreich", "Europe/Vienna"],
  ["300 King Street, London, Canada", "America/Toronto"],
  ["12 Main St, Cambridge, MA 02142", "America/New_York"],
  ["468 Fore St, Portland, ME 04101", "America/New_York"],
  ["Blacksburg, VA, US", "America/New_York"],
  ["Nuuksio, FI", "Europe/Helsinki"],
  ["Lower Slaughter", undefined],
])("%s is in %s", (text, zone) => {
  expect(zoneOfPlace(text)).toBe(zone);
});

test("the town is picked out of a station or an address", () => {
  expect(["Porto Campanhã", "Avenida de Roma 12, 1000-265 Lisboa"].map(townIn)).toEqual(["Porto", "Lisboa"]);
});

test("the tables name only airports and zones that exist", () => {
  expect(Object.keys({ ...CITY_NAMES, ...AIRPORT_NAMES }).filter((code) => !airportByCode(code))).toEqual([]);
  expect(Object.keys(TOWNS).filter((zone) => !isKnownZone(zone))).toEqual([]);
});
