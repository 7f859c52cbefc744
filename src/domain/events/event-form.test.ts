import { expect, it } from "vitest";
import { aFlight, anEvent } from "../../../test/support/records";
import { EventForm, eventDetails, eventForm } from "./event-form";
import { filledFrom } from "./fill-form";
import { withAirport, withStart } from "./form-edits";

const formOf = (event) => eventForm(event, { currency: "EUR", decimalMark: "," });
const problemsOf = (form) =>
  [...(EventForm["~standard"].validate(form).issues ?? [])].map(
    ({ path, message }) => `${path[0]}: ${message}`,
  );
const withEnd = (form, end) => ({ ...form, end: { ...form.end, ...end } });

it.each([
  ["4.90", "EUR"],
  ["1200", "JPY"],
  ["1.250", "KWD"],
])("saves %s %s again unchanged", (costAmount, costCurrency) => {
  const { id, tripId, createdAt, updatedAt, ...flight } = aFlight({ costAmount, costCurrency });
  expect(eventDetails(formOf(flight))).toEqual({ ...flight, airportIdent: "EDDB" });
});

it("moves an arrival on the same day along with the departure", () => {
  const form = formOf(aFlight());
  expect(eventDetails({ ...form, start: { ...form.start, date: "2027-05-11" } }).endAt).toBe(
    "2027-05-11T15:25:00+01:00",
  );
});

it("compares the two ends as instants", () => {
  const form = formOf(aFlight());
  expect(problemsOf(withEnd(form, { time: "11:45" }))).toEqual([]);
  expect(problemsOf(withEnd(form, { time: "11:44" }))).toEqual([
    expect.stringMatching(/^end: The end must be/),
  ]);
});

it("lets a stay end on its first day, but not the day before", () => {
  const form = formOf(anEvent({ type: "hotel", startAt: "2027-05-10" }));
  expect(problemsOf(withEnd(form, { date: "2027-05-10" }))).toEqual([]);
  expect(problemsOf(withEnd(form, { date: "2027-05-09" }))).toHaveLength(1);
});

it("reports every problem beside its field", () => {
  const form = formOf(anEvent({ title: "", costAmount: "lots" }));
  expect(problemsOf(form)).toEqual(["title: Enter a title", "cost: Enter an amount, such as 39.99"]);
});

it("lets an untyped title follow the route, and keeps a typed one", () => {
  const toPorto = (form) =>
    eventDetails({
      ...form,
      ...withAirport(form, "destination", { name: "Porto", code: "OPO" }, "Europe/Lisbon"),
    });
  expect(toPorto(formOf(aFlight())).title).toBe("TP533 BER → OPO");
  expect(toPorto(formOf(aFlight({ title: "Off we go" }))).title).toBe("Off we go");
});

it("lets a guessed zone follow the date until one is chosen", () => {
  const guessed = { ...formOf(anEvent()), zoneIsGuessed: true };
  const later = (form) =>
    withStart(form, { ...form.start, date: "2027-05-13" }, () => "Asia/Tokyo").start.zone;
  const chosen = { ...guessed, ...withStart(guessed, { ...guessed.start, zone: "Europe/Oslo" }) };
  expect([later(guessed), later(chosen)]).toEqual(["Asia/Tokyo", "Europe/Oslo"]);
});

it("fills in a same-day arrival, unless another arrival date was typed", () => {
  const filledWith = (date) =>
    filledFrom(withEnd(formOf(aFlight()), { date, time: "" }), [formOf(aFlight())]);
  expect(filledWith("2027-05-10").end.time).toBe("15:25");
  expect(filledWith("2027-05-11")).toEqual({});
});
