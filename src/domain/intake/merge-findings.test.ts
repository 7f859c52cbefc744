import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { isFlagged, withDoubt } from "./finding";
import { mergeFindings, mergeReadings } from "./merge-findings";
import { isRebookingOf, isSameBooking } from "./same-booking";

const airport = (code) => ({ name: `City ${code}`, code });
const flight = (facts = {}) => ({
  type: "flight",
  number: "LH717",
  start: "2027-05-10T08:00",
  origin: airport("HND"),
  destination: airport("FRA"),
  bookingRef: "K7QX2M",
  confidence: 0.9,
  ...facts,
});
const train = (from, to, start, facts = {}) => ({
  type: "train",
  origin: { name: from },
  destination: { name: to },
  start,
  confidence: 0.9,
  ...facts,
});
const hotel = (facts = {}) => ({
  type: "hotel",
  title: "Hotel Miradouro",
  start: "2027-05-10",
  confidence: 0.9,
  ...facts,
});
const guessed = (finding, about) => withDoubt(finding, { about, reason: "A guess." });

describe("the same booking", () => {
  test.each([
    ["a pass with no time", flight({ start: "2027-05-10" })],
    ["a changed time", flight({ start: "2027-05-10T09:30" })],
    ["a codeshare", flight({ number: "NH5851" })],
    ["the airline's three-letter code", flight({ number: "DLH717" })],
    ["another traveler's own reference", flight({ bookingRef: "ZZ91AB" })],
  ])("is a flight with %s", (_, other) => expect(isSameBooking(flight(), other)).toBe(true));

  test.each([
    ["the next day's", flight({ start: "2027-05-11T08:00" })],
    ["a later one on the route", flight({ number: "LH715", start: "2027-05-10T12:00" })],
    ["the next hop under one number", flight({ origin: airport("FRA"), destination: airport("LIS") })],
  ])("is not %s", (_, other) => expect(isSameBooking(flight(), other)).toBe(false));

  test("goes by the timetable where stations are spelled differently", () => {
    const at = "2027-06-03T08:12";
    expect(isSameBooking(train("MUENCHEN HBF", "WIEN", at), train("München", "Wien Hbf", at))).toBe(true);
    expect(
      isSameBooking(
        train("Munich", "Vienna", at, { number: "RJ 61" }),
        train("München", "Wien", at, { number: "61" }),
      ),
    ).toBe(true);
    expect(
      isSameBooking(
        train("Oslo", "Ski", at, { number: "L2" }),
        train("Oslo", "Ski", "2027-06-03T17:12", { number: "L2" }),
      ),
    ).toBe(false);
  });

  test("tells two hotels on one night apart", () => {
    expect(isSameBooking(hotel(), hotel({ title: "Miradouro", start: "2027-05-10T15:00" }))).toBe(true);
    expect(isSameBooking(hotel(), hotel({ title: "Hotel Aurora" }))).toBe(false);
  });

  test("a rebooking keeps the reference and the route, so the return flight is none", () => {
    expect(isRebookingOf(flight({ number: "LH715", start: "2027-05-12T12:00" }), flight())).toBe(true);
    expect(isRebookingOf(flight({ origin: airport("FRA"), destination: airport("HND") }), flight())).toBe(
      false,
    );
    expect(isRebookingOf(flight({ bookingRef: "ZZ91AB", start: "2027-05-17T08:00" }), flight())).toBe(false);
  });
});

describe("merging", () => {
  test("a sure year replaces a guessed one and lifts its flag", () => {
    const [merged, ...others] = mergeFindings([
      guessed(flight({ start: "2026-05-10", seat: "34K" }), "year"),
      flight(),
    ]);
    expect(others).toEqual([]);
    expect(merged).toEqual(flight({ seat: "34K" }));
  });

  test("two guesses stay a guess, and two sure times that conflict become one", () => {
    expect(isFlagged(mergeFindings([guessed(flight(), "year"), guessed(flight(), "year")])[0])).toBe(true);
    expect(mergeFindings([flight(), flight({ start: "2027-05-10T09:30" }), flight()])).toMatchObject([
      { start: "2027-05-10T08:00", doubts: [{ reason: "The start is given as both 08:00 and 09:30." }] },
    ]);
  });

  test("a boarding time does not become the departure", async () => {
    const pass = flight({ start: "2027-05-10", boarding: "2027-05-10T07:20" });
    expect((await mergeReadings([pass], [flight({ start: "2027-05-10T07:20" })]))[0].start).toBe(
      "2027-05-10",
    );
  });

  test("two travelers share a finding, and fares add up only under separate references", () => {
    const cost = { amount: "100.00", currency: "EUR" };
    const first = flight({ travelers: ["Ngozi Okafor"], seat: "34K", cost });
    const again = flight({ travelers: ["OKAFOR NGOZ"], seat: "34K", cost });
    const second = flight({ travelers: ["Emeka Okafor"], seat: "34J", cost });
    expect(mergeFindings([first, again, second])).toMatchObject([
      { travelers: ["Ngozi Okafor", "Emeka Okafor"], seat: "34K, 34J", cost },
    ]);
    expect(mergeFindings([first, { ...second, bookingRef: "ZZ91AB" }])[0].cost.amount).toBe("200.00");
  });

  test("a booking's total stands on one leg", () => {
    const cost = { amount: "100.00", currency: "EUR" };
    const legs = mergeFindings([
      flight({ cost }),
      flight({ start: "2027-05-20T14:00", number: "LH716", cost }),
    ]);
    expect(legs.map((leg) => leg.cost)).toEqual([cost, undefined]);
  });

  test("a through ticket gives way to the trains printed beside it", async () => {
    const ticket = train("Salzburg", "Graz", "2027-06-03", { bookingRef: "A1B2C3" });
    const legs = [
      train("Salzburg Hbf", "Wien Hbf", "2027-06-03T08:12"),
      train("Wien Hbf", "Graz Hbf", "2027-06-03T10:58"),
    ];
    expect(await mergeReadings([ticket], legs)).toEqual(
      legs.map((leg) => ({ ...leg, bookingRef: "A1B2C3" })),
    );
  });

  test("partial copies, in any order, make one finding for each flight and invent nothing", () => {
    const whole = (day) => flight({ start: `2027-05-1${day}T08:00`, gate: `A${day}`, seat: `${day}K` });
    const copy = fc.tuple(fc.nat(3), fc.subarray(["gate", "seat", "bookingRef", "destination"]));
    fc.assert(
      fc.property(fc.array(copy), (copies) => {
        const merged = mergeFindings(
          copies.map(([day, missing]) => ({
            ...whole(day),
            ...Object.fromEntries(missing.map((key) => [key, undefined])),
          })),
        );
        expect(merged).toHaveLength(new Set(copies.map(([day]) => day)).size);
        for (const finding of merged)
          expect(whole(finding.start[9])).toMatchObject(JSON.parse(JSON.stringify(finding)));
        expect(mergeFindings([...merged, ...merged])).toEqual(merged);
      }),
    );
  });
});
