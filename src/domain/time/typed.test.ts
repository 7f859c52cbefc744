import fc from "fast-check";
import { expect, it } from "vitest";
import { createFormat } from "../format";
import { addDays, isClockTime, isIsoDate, twoDigits } from "./dates";
import { parseComingDate, parseTypedDate, parseTypedTime } from "./typed";

const formatFor = (locale) => createFormat({ locale, uses24HourClock: false });
const read = (text, locale = "en-GB") => parseTypedDate(text, formatFor(locale).dateHabits(), "2027-01-07");

it.each([
  "2027-05-10",
  "20270510",
  "10.5.27",
  "10 May",
  "may 10th, 2027",
  "10MAY27",
  "Mon 10 May 2027",
  "2027年5月10日",
])("reads %s alike in Britain and America", (text) =>
  expect([read(text), read(text, "en-US")]).toEqual(["2027-05-10", "2027-05-10"]),
);

it("orders day and month by the locale only where both could be meant", () => {
  expect([read("10/5/2027"), read("10/5/2027", "en-US")]).toEqual(["2027-05-10", "2027-10-05"]);
  expect([read("5/30/2027"), read("30/5/2027", "en-US")]).toEqual(["2027-05-30", "2027-05-30"]);
});

it("puts a date without a year ahead, unless it has just passed", () => {
  expect([read("28 Dec"), read("1 Oct")]).toEqual(["2026-12-28", "2027-10-01"]);
});

it.each(["", "soon", "30 Feb 2027", "May 2027", "1/2/3/4", "10 May 202"])("finds no date in %j", (text) => {
  expect(read(text)).toBeUndefined();
});

it.each(
  "en-US en-GB de-DE fr-FR es-ES pt-BR pt-PT it-IT nl-NL sv-SE fi-FI pl-PL cs-CZ hu-HU ru-RU el-GR tr-TR ja-JP zh-CN ko-KR he-IL ar-EG".split(
    " ",
  ),
)("reads back every date as %s shows it", (locale) => {
  const format = formatFor(locale);
  const habits = format.dateHabits();
  fc.assert(
    fc.property(fc.nat(3000), (days) => {
      const date = addDays("2024-01-01", days);
      expect(parseTypedDate(format.date(date), habits, "2027-01-07")).toBe(date);
    }),
  );
});

it.each([
  ["8:05", "08:05"],
  ["0805", "08:05"],
  ["20h05", "20:05"],
  ["8 pm", "20:00"],
  ["12am", "00:00"],
  ["8.05 Uhr", "08:05"],
  ["8時5分", "08:05"],
  ["24:00", undefined],
  ["13pm", undefined],
  ["8:60", undefined],
])("reads the time %s as %s", (text, time) => expect(parseTypedTime(text)).toBe(time));

it("reads back every time on a 12-hour clock", () => {
  const format = formatFor("en-US");
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
      const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
      expect(parseTypedTime(format.time(`2027-05-10T${time}`))).toBe(time);
    }),
  );
});

it("gives a real date and time or none, whatever is typed", () => {
  const habits = formatFor("en-GB").dateHabits();
  fc.assert(
    fc.property(fc.stringMatching(/^[\d ./:a-z-]{0,14}$/), (text) => {
      expect(isIsoDate(parseTypedDate(text, habits, "2027-01-07") ?? "2027-01-07")).toBe(true);
      expect(isClockTime(parseTypedTime(text) ?? "00:00")).toBe(true);
    }),
  );
});

it("takes a plan's date without a year to be today or later", () => {
  const coming = (text) => parseComingDate(text, formatFor("en-GB").dateHabits(), "2027-01-07");
  expect(["6 Dec", "6 Jan", "7 Jan"].map(coming)).toEqual(["2027-12-06", "2028-01-06", "2027-01-07"]);
});
