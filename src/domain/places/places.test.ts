import { expect, it } from "vitest";
import { isKnownZone } from "../time/zones";
import { airportByCode, allAirports, searchAirports } from "./airports";
import { searchZones } from "./zone-search";

it.each([
  ["lis", "LIS"],
  ["Lisbon", "LIS"],
  ["ZÜRICH", "ZRH"],
  ["krakow", "KRK"],
  ["heathrow", "LHR"],
  ["tromso", "TOS"],
  ["newark", "EWR"],
])("finds %s first as %s", (query, code) => expect(searchAirports(query)[0].code).toBe(code));

it.each([
  ["WSI", "Australia/Sydney"],
  ["OOL", "Australia/Brisbane"],
  ["URC", "Asia/Shanghai"],
])("puts %s in %s", (code, zone) => expect(airportByCode(code).zone).toBe(zone));

it("has rules for every airport's zone", () => {
  expect(allAirports().filter(({ zone }) => !isKnownZone(zone))).toEqual([]);
});

it.each([
  ["osaka", "Asia/Tokyo"],
  ["san francisco", "America/Los_Angeles"],
  ["london", "Europe/London"],
  ["asia/calcutta", "Asia/Calcutta"],
  ["Europe/Ber", "Europe/Berlin"],
  ["utc", "UTC"],
])("finds the zone of %s", (query, zone) => expect(searchZones(query)[0].zone).toBe(zone));
