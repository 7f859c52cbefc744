import { expect, it } from "vitest";
import { aFlight, anEvent, aTrip } from "../../../test/support/records";
import { createFormat } from "../format";
import { itineraryText } from "./itinerary-text";

it("tells family where and when, with no reference, note or cost", () => {
  const format = {
    ...createFormat({ locale: "en-GB", uses24HourClock: true }),
    longDate: String,
    dayAndTime: String,
  };
  const events = [
    aFlight({ bookingRef: "K7QX2M", notes: "PIN 4711", costAmount: "189.90", costCurrency: "EUR" }),
    anEvent({
      type: "hotel",
      title: "Casa Azul (h-88213)",
      bookingRef: "H-88213",
      address: "Rua Nova 35",
      startAt: "2027-05-10",
      endAt: "2027-05-14",
    }),
  ];
  expect(itineraryText(aTrip({ events, note: "Safe code 1234" }), format)).toBe(`Lisbon
10 May – 14 May 2027

2027-05-10
• 12:45 TP533 BER → LIS
  Departure: Berlin (BER), 12:45
  Arrival: Lisbon (LIS), 15:25 Lisbon time
• Check-in: Casa Azul (…)
  Check-out: 2027-05-14
  Rua Nova 35

2027-05-14
• Check-out: Casa Azul (…)`);
});
