import { expect, test } from "vitest";
import { createFormat } from "../format";
import { passColours, passFacts } from "./pass-look";

test("a pass keeps its colours unless its text could not be read", () => {
  const colours = { background: "#0b5c4d", foreground: "#fff8e0", label: "#c8f0e0" };
  expect(passColours({ colours })).toEqual(colours);
  expect(passColours({ colours: { ...colours, label: "#0b6c5d" } }).label).toBe("#fff8e0");
  expect(passColours({ colours: { background: "#102040" } }).foreground).toBe("#ffffff");
  expect(passColours({ colours: { foreground: "#ffffff" } }).foreground).toBe("#000000");
});

test.each([
  [{ value: "2027-05-10T08:05+09:00", shows: "time" }, "08:05"],
  [{ value: "2027-05-10T23:05-09:00", shows: "date" }, "10 May 2027"],
  [{ value: "2027-13-45T08:05", shows: "date-time" }, "2027-13-45T08:05"],
  [{ value: "2027-05-10T08:05Z", shows: "time", isUtc: true }, "09:05"],
  [{ value: "12.5", currency: "EUR" }, "€12.50"],
  [{ value: "300", currency: "points" }, "300 points"],
])("the field %j reads %s", (field, value) => {
  expect(
    passFacts([field], createFormat({ locale: "en-GB", uses24HourClock: true }), "Europe/Lisbon"),
  ).toEqual([{ label: "", value }]);
});
