import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, twoDigits } from "../../domain/time/dates";
import { datesIn, referenceIn, timesIn, trainNumberIn } from "./short-text";

const LOCALES = "en-GB en-US de fr es pt-BR it nl sv da nb fi is cs pl ja".split(" ");
const TODAY = "2027-03-01";

test.each(LOCALES)("any date is read back as %s writes it", (locale) => {
  const formats = ["full", "long", "medium"].map(
    (dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeZone: "UTC" }),
  );
  fc.assert(
    fc.property(fc.nat(730), fc.constantFrom(...formats), (days, format) => {
      const date = addDays(TODAY, days);
      const text = format.format(new Date(date));
      expect(datesIn(text, TODAY), text).toEqual([{ date, doubts: [] }]);
    }),
  );
});

test("any time is read back as any language writes it", () => {
  const formats = [...LOCALES, "fr-CA", "es-MX"].map(
    (locale) => new Intl.DateTimeFormat(locale, { timeStyle: "short", timeZone: "UTC" }),
  );
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), fc.constantFrom(...formats), (hours, minutes, format) => {
      const time = `${twoDigits(hours)}:${twoDigits(minutes)}`;
      expect(timesIn(format.format(new Date(`${TODAY}T${time}Z`)))).toEqual([time]);
    }),
    { numRuns: 300 },
  );
});

test.each(["12.50 EUR", "2h 35m", "25:10", "23.5 kg", "10.05.2027", "GMT+02:00"])("%s is no time", (text) => {
  expect(timesIn(text)).toEqual([]);
});

test.each(["31 April 2027", "29.02.2027", "+33 1.49.02.30.11"])("%s is no date", (text) => {
  expect(datesIn(text, TODAY)).toEqual([]);
});

test.each([
  ["Your confirmation number is K7QX2M.", "K7QX2M"],
  ["Buchungscode\nQWERTZ", "QWERTZ"],
  ["Order 4471820\nPNR: ZK4M2P", "ZK4M2P"],
  ["BOOKING CONFIRMED", undefined],
  ["Ticket number 2201234567890", undefined],
])("the reference in %j is %s", (text, reference) => {
  expect(referenceIn(text)).toBe(reference);
});

test("a train is known by its kind or its label", () => {
  expect(["ICE 1602 nach Hamburg", "Train n° 6857", "Room 12"].map(trainNumberIn)).toEqual([
    "ICE 1602",
    "6857",
    undefined,
  ]);
});
