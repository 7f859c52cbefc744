import { expect, it } from "vitest";
import { reviewOf, twoFlights } from "../../../test/support/itineraries";
import { DRAFT, ITINERARY } from "../../../test/support/mock-providers";
import { confirmed, reviewing } from "../../../test/support/reviews";
import { fakeBackend, testApp } from "../../../test/support/test-app";
import { isFlagged } from "../../domain/intake/finding";
import { withDraft } from "../../domain/intake/review";
import { draftWithAi, textForAi } from "./draft-with-ai";

const OUT = {
  type: "flight",
  title: "Berlin to Lisbon",
  startAt: "2027-05-10T12:45",
  endAt: "2027-05-10T15:25",
  origin: { name: "Berlin", code: "BER" },
  destination: { name: "Lisbon" },
  number: "TP 0533",
  bookingRef: "K7QX2M",
  cost: { amount: "318.4", currency: "EUR" },
  confidence: 0.9,
};
const TOUR = "Meet Giulia in Rome on 15 September 2027 at 2:30 pm.";
const IN_ROME = { type: "event", title: "Walk in Rome", startTimeZone: "Europe/Rome", confidence: 0.9 };

async function drafted(events, text = twoFlights()) {
  const app = await testApp({ backend: fakeBackend({ extract: async () => ({ trip: {}, events }) }) });
  return draftWithAi(app, text);
}

it("takes zones from airports, whatever the model says", async () => {
  const { findings } = await drafted([{ ...OUT, startTimeZone: "Asia/Tokyo", endTimeZone: "UTC" }]);
  expect(findings).toMatchObject([
    { startZone: "Europe/Berlin", endZone: "Europe/Lisbon", number: "TP533", confidence: 0.9 },
  ]);
});

it("accepts a draft with only the fields that every extractor gives, and knows it again", async () => {
  const { findings } = await drafted(DRAFT.events, ITINERARY);
  expect(findings.map(isFlagged)).toEqual([false, false]);
  const trips = confirmed(reviewing(findings));
  expect(trips).toMatchObject([{ trip: DRAFT.trip, events: [{ title: "Flight BER → LIS" }, {}] }]);
  expect(confirmed(reviewing(findings), trips)).toBe(trips);
});

it.each(["2027-09-15T14:30:00", "2027-09-15T14:30:00Z", "2027-09-15T12:30:00Z", "2027-09-15T14:30+01:00"])(
  "reads %s as the 14:30 in Rome that the text states",
  async (startAt) => {
    const { findings } = await drafted([{ ...IN_ROME, startAt }], TOUR);
    expect(findings.map(isFlagged)).toEqual([false]);
    expect(confirmed(reviewing(findings))).toMatchObject([
      {
        trip: { destination: "Rome", startDate: "2027-09-15" },
        events: [{ startAt: "2027-09-15T14:30:00+02:00" }],
      },
    ]);
  },
);

it.each([
  [{ startAt: "2027-05-11T12:45", endAt: "2027-05-11T15:25" }, "The date 2027-05-11 is not in the text."],
  [{ startAt: "2028-05-10T12:45", endAt: "2028-05-10T15:25" }, "The date 2028-05-10 is not in the text."],
  [{ startAt: "2027-05-10T12:54" }, "The time 12:54 is not in the text."],
  [{ endAt: "2027-05-10T15:20" }, "The time 15:20 is not in the text."],
  [{ number: "TP53" }, "The number TP53 is not in the text."],
  [{ bookingRef: "K7QX2N" }, "The reference K7QX2N is not in the text."],
  [{ bookingRef: "K7QX2" }, "The reference K7QX2 is not in the text."],
  [{ seat: "12C" }, "The seat 12C is not in the text."],
  [{ cost: { amount: "10", currency: "EUR" } }, "The price 10 EUR is not in the text."],
  [{ destination: { name: "Porto", code: "OPO" } }, "Porto is not in the text."],
  [{ confidence: 0.3 }, "The AI was unsure of this."],
])("flags %j", async (invented, reason) => {
  const [finding] = (await drafted([{ ...OUT, ...invented }])).findings;
  expect([isFlagged(finding), finding.doubts]).toMatchObject([true, [{ reason }]]);
});

it("flags a year and a zone that only the model knows, and leaves out what has no date", async () => {
  const guessed = { ...IN_ROME, title: "Walk", startAt: "2027-09-15T14:30" };
  const { findings, undated } = await drafted(
    [guessed, { ...guessed, title: "Lunch", startAt: "soon" }],
    "Walk on 15 September, 14:30",
  );
  expect(findings).toMatchObject([{ doubts: [{ about: "year" }, { about: "zone" }] }]);
  expect(undated).toEqual(["Lunch"]);
});

it("offers the text masked, and lets no invention into what the device read surely", async () => {
  const review = await reviewOf(await testApp(), { "booking.txt": twoFlights() });
  expect(textForAi(review)).toContain("Total: 318.40 EUR\nPaid with card [card]\nContact: [e-mail], [phone]");
  const { findings } = await drafted([{ ...OUT, seat: "12C" }]);
  expect(withDraft(review, findings, "ai").items).toEqual(review.items);
});
