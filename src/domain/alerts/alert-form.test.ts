import fc from "fast-check";
import { expect, it } from "vitest";
import { aTokyoFlight, aTripWithAlerts } from "../../../test/support/alerts";
import { anEvent } from "../../../test/support/records";
import { MAX_OFFSET_MINUTES } from "../records/alert";
import { alertForm, alertFormRules, readAlertForm } from "./alert-form";
import { beforeStart } from "./alert-time";
import { offsetInput, readOffset } from "./offset-input";
import { offeredPresets } from "./presets";

const NOW = Date.parse("2027-01-07T09:00:00Z");
const flight = aTokyoFlight();
const blank = alertForm(beforeStart(flight, 120), flight, 120);

function outcome(changes) {
  const form = { ...blank, ...changes };
  const { issues } = alertFormRules(flight, () => NOW)["~standard"].validate(form);
  return issues?.[0].message ?? new Date(readAlertForm(form, flight).fireAt).toISOString();
}

it.each([
  ["120", "minutes", "2027-05-09T21:00"],
  [" １２０ ", "minutes", "2027-05-09T21:00"],
  ["1,5", "hours", "2027-05-09T21:30"],
  ["0", "days", "2027-05-09T23:00"],
  ["1,440", "minutes", "Enter a number of minutes"],
  ["-5", "hours", "Enter a number of hours"],
  ["", "days", "Enter a number of days"],
  ["200", "days", "Alert time has passed"],
  ["9".repeat(400), "days", "Use at most 999 days"],
])("reads the offset %#", (amount, unit, expected) => {
  expect(outcome({ offset: { amount, unit } })).toContain(expected);
});

it.each([
  ["2027-05-09", "18:00", "", "2027-05-09T16:00"],
  ["2027-05-09", "", "", "Enter a time"],
  ["2027-01-07", "10:00", "", "Alert time has passed"],
  ["2027-03-28", "02:30", "", "does not exist in Berlin"],
  ["2027-10-31", "02:30", "", "comes twice in Berlin"],
  ["2027-10-31", "02:30", "2027-10-31T02:30:00+02:00", "2027-10-31T00:30"],
  ["2027-10-31", "02:30", "2027-10-31T02:30:00+01:00", "2027-10-31T01:30"],
])("reads %s %s in Berlin", (date, time, chosen, expected) => {
  expect(outcome({ mode: "absolute", moment: { date, time, chosen, zone: "Europe/Berlin" } })).toContain(
    expected,
  );
});

it("reopens every offset as it was saved", () => {
  fc.assert(
    fc.property(
      fc.nat(MAX_OFFSET_MINUTES),
      (minutes) => readOffset(offsetInput(minutes)).minutes === minutes,
    ),
  );
});

it("offers the presets that lie ahead and are not set yet", () => {
  const names = (event, alerts, now) => offeredPresets(event, alerts, now).map(({ name }) => name);
  expect(names(flight, [], NOW)).toEqual(["Check-in opens", "Leave for the airport", "Go to the gate"]);
  const { alerts } = aTripWithAlerts(flight, 45);
  expect(names(flight, alerts, Date.parse("2027-05-09T12:00Z"))).toEqual(["Leave for the airport"]);
});

it("offers a stay without times only absolute alerts", () => {
  const hotel = anEvent({ type: "hotel", startAt: "2027-05-10", endAt: "2027-05-14" });
  expect(alertForm(beforeStart(hotel, 120), hotel, 120).mode).toBe("absolute");
  expect(offeredPresets(hotel, [], NOW).map(({ name, timing }) => [name, timing.absoluteAt])).toEqual([
    ["The evening before", "2027-05-09T18:00:00+01:00"],
    ["That morning", "2027-05-10T08:00:00+01:00"],
    ["Check-out", "2027-05-14T08:00:00+01:00"],
  ]);
});
