import fc from "fast-check";
import { expect, test } from "vitest";
import { aPassport } from "../../../test/support/personal-documents";
import { createFormat } from "../format";
import { addDays } from "../time/dates";
import { discreetWarningWords, expiryStatus, expiryWarnings, warningWords } from "./expiry";
import { parseTypedExpiry } from "./typed-expiry";

const TODAY = "2027-01-07";
const MAY = { startDate: "2027-05-10", endDate: "2027-05-14" };
const formatIn = (locale) => createFormat({ locale, uses24HourClock: true });
const warnings = (documents, trip = MAY, today = TODAY) =>
  expiryWarnings(documents.map(aPassport), trip, today).map(({ when }) => when);

test.each([
  ["passport", "2019-01-01", ["already"]],
  ["passport", "2027-05-09", ["before"]],
  ["passport", "2027-05-14", ["during"]],
  ["passport", "2027-11-14", ["soon-after"]],
  ["passport", "2027-11-15", []],
  ["passport", undefined, []],
  ["visa", "2027-05-13", ["during"]],
  ["visa", "2027-05-14", []],
  ["visa", "2024-03-01", []],
  ["insurance", "2026-12-31", ["already"]],
  ["loyalty", "2027-05-11", []],
])("a %s valid until %s warns %j", (kind, expiresOn, expected) => {
  expect(warnings([{ kind, expiresOn }])).toEqual(expected);
});

test("six months after 31 August end with February", () => {
  const trip = { startDate: "2027-08-20", endDate: "2027-08-31" };
  expect(warnings([{ expiresOn: "2028-02-29" }], trip)).toEqual(["soon-after"]);
  expect(warnings([{ expiresOn: "2028-03-01" }], trip)).toEqual([]);
});

test("a past trip is quiet, and a long one keeps warning of a visa that ran out on the way", () => {
  expect(warnings([{}], MAY, "2027-05-15")).toEqual([]);
  const year = { startDate: "2026-06-01", endDate: "2027-06-01" };
  expect(warnings([{ kind: "visa", expiresOn: "2026-09-01" }], year)).toEqual(["already"]);
});

test.each([
  ["its renewal", { title: "Old passport" }, { holder: "OKAFOR, Ngozí" }, 0],
  ["a child's passport", {}, { holder: "Emeka Okafor" }, 1],
  ["a second nationality's", { title: "Irish passport" }, { title: "Nigerian passport" }, 1],
  ["any valid one, once long expired", { title: "Student days", expiresOn: "2019-01-01" }, {}, 0],
])("a passport beside %s", (_, older, newer, count) => {
  expect(warnings([older, { ...newer, expiresOn: "2036-12-01" }])).toHaveLength(count);
});

test("a visa is replaced only by one of the same name", () => {
  const pair = (title) =>
    ["2027-04-01", "2029-04-01"].map((expiresOn) => ({ kind: "visa", title, expiresOn }));
  expect(warnings(pair("India visa"))).toEqual([]);
  expect(warnings(pair("Visa"))).toEqual(["before"]);
});

test("a warning holds no number, and under a lock no name or date", () => {
  const [warning] = expiryWarnings([aPassport({ title: "Passport x900 0123" })], MAY, TODAY);
  expect(warningWords(warning, formatIn("en-GB")).title).toMatch(/^Passport •••• \(Ngozi Okafor\) expires/);
  expect(discreetWarningWords(warning)).toEqual({
    title: "A passport expires within six months after this trip",
  });
});

test("a passport runs low six months ahead, and others a month ahead", () => {
  const statuses = (kind) =>
    ["2027-01-06", TODAY, "2027-07-07", "2027-07-08"].map((expiresOn) =>
      expiryStatus(aPassport({ kind, expiresOn }), TODAY),
    );
  expect(statuses("passport")).toEqual(["expired", "soon", "soon", "valid"]);
  expect(statuses("visa")).toEqual(["expired", "soon", "valid", "valid"]);
});

test.each([
  ["14 MAR/MARS 36", "2036-03-14"],
  ["14.3.19", "2019-03-14"],
  ["14 Mar 98", "1998-03-14"],
  ["31.12.2099", "2099-12-31"],
  ["02/2032", "2032-02-29"],
  ["June 2031", "2031-06-30"],
  ["２０３１年６月", "2031-06-30"],
  ["14 March", undefined],
  ["05/29", undefined],
  ["2031", undefined],
  ["31.02.2031", undefined],
  ["31 Feb 2031", undefined],
  ["5 Mxy 2031", undefined],
])("the expiry %s is read as %s", (text, expected) => {
  expect(parseTypedExpiry(text, formatIn("en-GB").dateHabits(), TODAY)).toBe(expected);
});

test.each(["en-GB", "en-US", "de-DE", "ja-JP"])("an expiry reads back as %s prints it", (locale) => {
  const format = formatIn(locale);
  const dates = fc.integer({ min: -15_000, max: 25_000 }).map((days) => addDays(TODAY, days));
  fc.assert(
    fc.property(dates, (date) => parseTypedExpiry(format.date(date), format.dateHabits(), TODAY) === date),
  );
});
