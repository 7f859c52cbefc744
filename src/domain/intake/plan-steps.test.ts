import { expect, it } from "vitest";
import { aFlight, anEvent, aTrip } from "../../../test/support/records";
import { confirmed, flight, plansOf, reviewing } from "../../../test/support/reviews";
import { withDoubt } from "./finding";

const BOOKING = { number: "TP533", bookingRef: "K7QX2M" };
const TOTAL = { amount: "318.40", currency: "EUR" };
const out = (fields = {}) => flight("BER-LIS", "05-10T12:45", "05-10T15:25", { ...BOOKING, ...fields });
const NEXT_DAY = flight("BER-LIS", "05-11T06:00", "05-11T08:40", { ...BOOKING, number: "TP539" });
const YEARLESS = withDoubt(out({ start: "2026-05-10", end: undefined }), {
  about: "year",
  reason: "No year.",
});

const holding = (fields = {}) => [aTrip({ events: [aFlight({ ...BOOKING, ...fields })] })];
const stepsOf = (findings, trips, choices = {}) =>
  plansOf(reviewing(findings, choices), trips).flatMap(({ steps }) => steps);

it("lets a pass without a year or a time fill a known flight's gaps, unflagged", () => {
  expect(stepsOf([{ ...YEARLESS, seat: "14A" }], holding())).toMatchObject([
    {
      action: "update",
      after: { startAt: "2027-05-10T12:45:00+02:00" },
      differences: [{ topic: "seat" }],
      reasons: [],
    },
  ]);
});

it("does not take another booking's pass for the same day's flight of another year", () => {
  expect(stepsOf([{ ...YEARLESS, bookingRef: "P4WD8N" }], holding())).toMatchObject([{ action: "add" }]);
});

it("moves the alerts of a flight that comes again with a changed time", () => {
  const trips = confirmed(reviewing([out({ seat: "14A", boarding: "2027-05-10T12:15" })]));
  expect(trips[0].alerts).toMatchObject([{ fireAtUtc: "2027-05-10T08:45:00.000Z" }]);
  const [record] = confirmed(reviewing([out({ start: "2027-05-10T16:00", end: undefined })]), trips);
  expect(record.events).toMatchObject([
    { startAt: "2027-05-10T16:00:00+02:00", endAt: undefined, boardingAt: undefined, seat: "14A" },
  ]);
  expect(record.alerts).toMatchObject([{ fireAtUtc: "2027-05-10T12:00:00.000Z" }]);
});

it("gives an event its default alert once it has a time", () => {
  const trips = confirmed(reviewing([out({ start: "2027-05-10", end: undefined })]));
  expect(trips[0].alerts).toEqual([]);
  expect(confirmed(reviewing([out()]), trips)[0].alerts).toHaveLength(1);
});

it("drops the seat and gate of the old flight on a rebooking, which may list it as cancelled", () => {
  const trips = holding({ seat: "14A", gate: "B12", notes: "Window, please" });
  expect(confirmed(reviewing([out({ cancelled: true }), NEXT_DAY]), trips)[0].events).toMatchObject([
    {
      id: trips[0].events[0].id,
      title: "TP539 BER → LIS",
      seat: undefined,
      gate: undefined,
      notes: "Window, please",
    },
  ]);
});

it("adds what looks like a rebooking when the traveler says that it is none", () => {
  expect(confirmed(reviewing([NEXT_DAY], { isSeparate: true }), holding())[0].events).toHaveLength(2);
});

it("offers a cancellation as a removal, of that booking only", () => {
  const trips = confirmed(reviewing([out()]));
  expect(confirmed(reviewing([out({ cancelled: true })]), trips)).toMatchObject([{ events: [], alerts: [] }]);
  expect(confirmed(reviewing([out({ cancelled: true })], { isRemoved: true }), trips)).toBe(trips);
  expect(confirmed(reviewing([out({ cancelled: true, bookingRef: "P4WD8N" })]), trips)).toBe(trips);
  expect(confirmed(reviewing([{ ...NEXT_DAY, cancelled: true }]), trips)).toBe(trips);
});

it("keeps an edited seat, shows the booking's, and takes it when asked", () => {
  const trips = holding({ seat: "1A", editedFields: ["seat"] });
  expect(stepsOf([out({ seat: "14A" })], trips)).toMatchObject([
    { action: "none", differences: [{ booked: { seat: "14A" }, isHeldBack: true }] },
  ]);
  expect(stepsOf([out({ seat: "14A" })], trips, { overrules: true })).toMatchObject([
    { after: { seat: "14A" } },
  ]);
});

it("knows an event whose time the traveler has changed", () => {
  const trips = [aTrip({ events: [anEvent({ editedFields: ["startAt"] })] })];
  const show = { type: "event", title: "Fado night", start: "2027-05-11T19:00", confidence: 0.9 };
  expect(stepsOf([show], trips)).toMatchObject([{ action: "none", differences: [{ topic: "start" }] }]);
});

it("knows an event that the traveler has renamed, and keeps the name", () => {
  const trips = [aTrip({ events: [anEvent({ title: "Ada's birthday", editedFields: ["title"] })] })];
  const show = { type: "event", title: "Fado night", start: "2027-05-11T20:00", seat: "7", confidence: 0.9 };
  expect(stepsOf([show], trips)).toMatchObject([{ action: "update", after: { title: "Ada's birthday" } }]);
});

it("does not let a guessed time replace a stored one", () => {
  const guessed = withDoubt(out({ start: "2027-05-10T12:15" }), {
    about: "time",
    reason: "It may be boarding.",
  });
  expect(stepsOf([guessed], holding())).toMatchObject([{ action: "none" }]);
});

it("counts a booking's total once, and does not take a change fee for it", () => {
  const trips = confirmed(reviewing([out({ cost: TOTAL })]));
  const back = flight("LIS-BER", "05-14T07:25", undefined, { bookingRef: "K7QX2M", cost: TOTAL });
  const changed = { ...NEXT_DAY, cost: { ...TOTAL, amount: "50.00" } };
  const [{ events }] = confirmed(reviewing([back, changed]), trips);
  expect(events.map(({ costAmount }) => costAmount)).toEqual(["318.40", undefined]);
});

it("remembers what was edited in the review, and lifts the flag", () => {
  const review = reviewing([YEARLESS], { edits: { startAt: "2027-05-10" } });
  expect(plansOf(review)[0].steps[0].reasons).toEqual([]);
  expect(confirmed(review)).toMatchObject([
    { trip: { startDate: "2027-05-10" }, events: [{ editedFields: ["startAt"] }] },
  ]);
});
