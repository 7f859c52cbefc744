import fc from "fast-check";
import { expect, it } from "vitest";
import { aFlight, anAttachment, aTrip } from "../../../test/support/records";
import { addDefaultAlert } from "../alerts/event-alerts";
import { durationMs } from "../events/span";
import { TripRecord } from "../records/library";
import { addDays } from "../time/dates";
import { repeatedTrip } from "./repeat";

const NOW = Date.parse("2027-06-01T00:00Z");

it("keeps wall times and offset alerts, and nothing of the old booking", () => {
  const flight = aFlight({
    bookingRef: "K7QX2M",
    seat: "23A",
    costAmount: "189.90",
    costCurrency: "EUR",
    ticketIds: ["old-pass"],
  });
  const old = aTrip({ events: [flight], attachments: [anAttachment({ id: "old-pass" })] });
  addDefaultAlert(old, flight, 120, 0);
  const repeated = repeatedTrip(old, "2027-12-06", NOW);
  expect(repeated).toMatchObject({
    trip: { startDate: "2027-12-06", endDate: "2027-12-10" },
    events: [{ number: "TP533", startAt: "2027-12-06T12:45:00+01:00", endAt: "2027-12-06T15:25:00+00:00" }],
    alerts: [{ eventId: repeated.events[0].id, fireAtUtc: "2027-12-06T09:45:00.000Z", state: "scheduled" }],
  });
  expect(JSON.stringify(repeated)).not.toMatch(/K7QX2M|23A|189\.90|old-pass/);
});

it("gives a valid trip on any date, over any change of the clocks", () => {
  const hop = aFlight({
    startAt: "2027-05-10T02:30:00+10:00",
    startTimeZone: "Australia/Brisbane",
    endAt: "2027-05-10T02:50:00+10:00",
    endTimeZone: "Australia/Sydney",
  });
  fc.assert(
    fc.property(fc.nat(700), (days) => {
      const repeated = repeatedTrip(aTrip({ events: [hop] }), addDays("2027-06-01", days), NOW);
      expect(TripRecord.allows(JSON.parse(JSON.stringify(repeated)))).toBe(true);
      expect(durationMs(repeated.events[0])).toBeGreaterThan(0);
    }),
  );
});
