import fc from "fast-check";
import { expect, it } from "vitest";
import { aFlight, anEvent } from "../../../test/support/records";
import { durationMs, endInstant, inTimeOrder } from "../events/span";
import { isIsoDate, MINUTE_MS, wallOf } from "./dates";
import { instantOf, isKnownZone, stampAt, stampsOf } from "./zones";

const flight = (start, startTimeZone, end, endTimeZone) =>
  aFlight({
    startAt: stampsOf(start, startTimeZone)[0],
    startTimeZone,
    endAt: stampsOf(end, endTimeZone)[0],
    endTimeZone,
  });

it("orders a flight over the date line before the train that follows it", () => {
  const pacific = flight("2027-11-09T19:53", "Asia/Tokyo", "2027-11-09T18:59", "America/New_York");
  const train = anEvent({ startAt: "2027-11-09T19:30:00-05:00", startTimeZone: "America/New_York" });
  expect(durationMs(pacific)).toBe((13 * 60 + 6) * MINUTE_MS);
  expect(inTimeOrder([train, pacific])).toEqual([pacific, train]);
});

it.each([
  ["2027-01-15T09:00", "2027-01-15T09:30"],
  ["2027-07-15T09:00", "2027-07-15T10:30"],
])("gives Sydney %s to Brisbane %s an hour and a half", (start, end) => {
  expect(durationMs(flight(start, "Australia/Sydney", end, "Australia/Brisbane"))).toBe(90 * MINUTE_MS);
});

it.each(["Asia/Calcutta", "Europe/Kiev", "US/Eastern"])("accepts the old name %s", (zone) => {
  expect(isKnownZone(zone)).toBe(true);
});

it.each(["2027-14-10", "2027-02-30", "2027-00-10", "2027-05-00"])("knows that %s is no date", (text) => {
  expect(isIsoDate(text)).toBe(false);
});

it("finds no skipped time and both passes of a repeated one", () => {
  expect(stampsOf("2027-03-28T02:30", "Europe/Berlin")).toEqual([]);
  expect(stampsOf("2027-10-31T02:30", "Europe/Berlin")).toEqual([
    "2027-10-31T02:30:00+02:00",
    "2027-10-31T02:30:00+01:00",
  ]);
});

it("keeps the printed time when the stored offset is out of date", () => {
  expect(instantOf({ at: "2027-05-10T08:00:00+10:00", zone: "Asia/Tokyo" })).toBe(
    Date.parse("2027-05-09T23:00Z"),
  );
});

it("lets a bare date last its local day", () => {
  expect(endInstant(anEvent({ startAt: "2027-05-10", startTimeZone: "Asia/Bangkok" }))).toBe(
    Date.parse("2027-05-10T17:00Z"),
  );
});

it("turns any instant into a stamp and back", () => {
  const zones = fc.constantFrom(
    "Europe/Berlin",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
    "UTC",
  );
  const clockChanges = fc.constantFrom("2027-03-28", "2027-10-31", "2027-04-04", "2027-09-05", "2027-10-03");
  fc.assert(
    fc.property(zones, clockChanges, fc.integer({ min: -72, max: 72 }), (zone, date, quarters) => {
      const instant = Date.parse(date) + quarters * 15 * MINUTE_MS;
      const at = stampAt(instant, zone);
      expect(Date.parse(at)).toBe(instant);
      expect(instantOf({ at, zone })).toBe(instant);
      expect(stampsOf(wallOf(at), zone)).toContain(at);
    }),
    { numRuns: 2000 },
  );
});
