import { expect, test } from "vitest";
import { twoFlights } from "../../../test/support/itineraries";
import { aFlight, anEvent } from "../../../test/support/records";
import { appWithTrip, attachTickets } from "../../../test/support/ticketed-trip";
import { eventDetails, eventForm } from "../../domain/events/event-form";
import { filledFrom } from "../../domain/events/fill-form";
import { readTickets } from "./read-tickets";

const money = { currency: "EUR", decimalMark: "." };
const blank = eventForm({ type: "flight", startAt: "2027-05-10", startTimeZone: "Europe/Lisbon" }, money);

async function filled(typed, events = []) {
  const app = await appWithTrip([anEvent({ id: "show" }), ...events]);
  const attached = await attachTickets(app, { "booking.txt": twoFlights() }, "show");
  const bookings = await readTickets(app, attached, { record: app.store.library().trips[0], money });
  const form = { ...blank, ...typed };
  return eventDetails({ ...form, ...filledFrom(form, bookings, blank) });
}

test("a ticket fills a new event's form, but for what was typed", async () => {
  expect(await filled({ bookingRef: "MINE" })).toMatchObject({
    title: "TP533 BER → LIS",
    startAt: "2027-05-10T12:45:00+02:00",
    endAt: "2027-05-10T15:25:00+01:00",
    costAmount: "318.40",
    bookingRef: "MINE",
  });
});

test("the leg is the one that was begun", async () => {
  expect((await filled({ origin: { name: "Lisbon", code: "LIS" } })).number).toBe("TP532");
});

test("a leg that the trip has already is passed over, and so is its fare", async () => {
  expect(await filled({}, [aFlight()])).toMatchObject({ number: "TP532", costAmount: undefined });
});

test.each([{ type: "hotel" }, { start: { ...blank.start, date: "2027-05-12" } }])(
  "a ticket for something else fills nothing: %#",
  async (typed) => expect(await filled(typed)).toEqual(eventDetails({ ...blank, ...typed })),
);
