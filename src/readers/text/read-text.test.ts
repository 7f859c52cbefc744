import { describe, expect, test } from "vitest";
import { Refusal } from "../../domain/refusal";
import { addDays } from "../../domain/time/dates";
import { readText } from "./read-text";
import { TEXT_LIMITS } from "./text-limits";

const read = (text, context = {}) => readText(text, { today: "2027-03-01", ...context });
const flightOn = (date) => `Flight LH1806 Munich (MUC) - Madrid (MAD)\n${date} 19:25 - 22:05`;
const startAndDoubts = async (text, context) =>
  (await read(text, context)).flatMap(({ start, doubts = [] }) => [
    start,
    ...doubts.map(({ about }) => about),
  ]);

describe("a guess is flagged, and evidence in the text lifts the flag", () => {
  test.each([
    ["no year", flightOn("5 Jan"), ["2028-01-05T19:25", "year"]],
    ["no year, just past", flightOn("26 Feb"), ["2027-02-26T19:25", "year"]],
    ["a weekday for the year", flightOn("Tue 5 Jan"), ["2027-01-05T19:25"]],
    ["a date of issue for the year", `Issued 20 Dec 2025\n${flightOn("5 Jan")}`, ["2026-01-05T19:25"]],
    ["either order", flightOn("06/07/2027"), ["2027-07-06T19:25", "day-month-order"]],
    ["a weekday for the order", flightOn("Mon 06/07/2027"), ["2027-06-07T19:25"]],
    ["another date for the order", `Issued 02/27/2027\n${flightOn("06/07/2027")}`, ["2027-06-07T19:25"]],
    ["the wrong weekday", flightOn("Friday 6 July 2027"), ["2027-07-06T19:25", "time"]],
    ["the same day in full for the year", `Valid 5 Jan 2019\n${flightOn("5 Jan")}`, ["2019-01-05T19:25"]],
    [
      "an expiry date, which settles no year",
      `Valid until 20 Jan 2028\n${flightOn("5 Apr")}`,
      ["2027-04-05T19:25", "year"],
    ],
    [
      "only a deadline for a date",
      `Cancel by 5 April 2027\n${flightOn("")}`,
      ["2027-04-05T19:25", "reading"],
    ],
    ["an arrival on the wrong day", `${flightOn("6 July 2027")} +1`, ["2027-07-06T19:25", "time"]],
    [
      "a city with several airports",
      "Flight BA456 London - Madrid 6 July 2027 06:20 - 09:45",
      ["2027-07-06T06:20", "place"],
    ],
    [
      "a flight that takes too long",
      "Flight LH1806 MUC - MAD 6 July 2027 09:25 - 22:05",
      ["2027-07-06T09:25", "time"],
    ],
  ])("%s", async (_, text, expected) => {
    expect(await startAndDoubts(text)).toEqual(expected);
  });

  test("the e-mail's date settles the year", async () => {
    expect(await startAndDoubts(flightOn("5 Jan"), { sentOn: "2025-11-30" })).toEqual(["2026-01-05T19:25"]);
  });

  test("a booking made eleven months ahead is not taken for last month's", async () => {
    expect(await startAndDoubts(flightOn("5 Feb"), { sentOn: "2027-03-01" })).toEqual(["2028-02-05T19:25"]);
  });
});

test("the time in the air tells namesakes apart", async () => {
  const destination = async (arrival) =>
    (await read(`Flight UA512 Newark (EWR) to Portland, 6 July 2027, 08:00 - ${arrival}`))[0].destination
      .code;
  expect(await Promise.all(["11:10", "09:25"].map(destination))).toEqual(["PDX", "PWM"]);
});

test("the day in a barcode stands in only where the text has none", async () => {
  const context = { travelDay: "2027-04-02" };
  expect(await read(flightOn(""))).toEqual([]);
  expect(await startAndDoubts(flightOn(""), context)).toEqual(["2027-04-02T19:25"]);
  expect(await startAndDoubts(flightOn("6 July 2027"), context)).toEqual(["2027-07-06T19:25"]);
});

test.each([
  ["Your flight has been cancelled", true],
  ["Ihr Flug wurde annulliert. Ihre Buchung:", true],
  ["If your flight is cancelled, we rebook you", undefined],
  ["This fare cannot be cancelled", undefined],
  ["Delayed or cancelled flights", undefined],
  ["Your seat request was cancelled", undefined],
])("%s: cancelled is %s", async (sentence, cancelled) => {
  expect((await read(`${sentence}\n${flightOn("6 July 2027")}`))[0].cancelled).toBe(cancelled);
});

test.each([
  ["characters", "a".repeat(TEXT_LIMITS.characters + 1)],
  ["lines", "a\n".repeat(TEXT_LIMITS.lines + 1)],
  ["dates, times", "1 May 2027 10:00 ".repeat(TEXT_LIMITS.values)],
])("a text with too many %s is refused, with the limit", async (unit, text) => {
  await expect(read(text)).rejects.toThrow(
    expect.objectContaining({ name: Refusal.name, detail: expect.stringContaining(unit) }),
  );
});

test.each([" ", "1", "1.", "a ", "*a", "> ", "A-", "<a@", "\t"])(
  "a flight is still found after a long run of %j",
  async (filler) => {
    expect(await read(`${filler.repeat(20_000)}\n\n${flightOn("6 July 2027")}`)).toMatchObject([
      { number: "LH1806" },
    ]);
  },
);

test.each([
  ["one flight is read at once", 1, false],
  ["two hundred flights let the screen draw meanwhile", 200, true],
])("%s", async (_, count, isExpectedToDraw) => {
  let hasDrawn = false;
  const timer = setTimeout(() => {
    hasDrawn = true;
  });
  const days = Array.from({ length: count }, (_, day) => addDays("2027-04-01", day));
  expect(await read(days.map(flightOn).join("\n"))).toHaveLength(count);
  clearTimeout(timer);
  expect(hasDrawn).toBe(isExpectedToDraw);
});
