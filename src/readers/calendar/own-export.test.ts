import { expect, test } from "vitest";
import { bytesOf } from "../../../test/support/booking-files";
import { aFlight, anEvent, aTrip } from "../../../test/support/records";
import { calendarText } from "../../domain/calendar/calendar-text";
import { createFormat } from "../../domain/format";
import { wallOf } from "../../domain/time/dates";
import { readDocument } from "../read-document";

const inZone = (zone, startAt, endAt) => ({ startAt, endAt, startTimeZone: zone, endTimeZone: zone });
const inLisbon = (start, end) =>
  inZone("Europe/Lisbon", `2027-05-${start}:00+01:00`, `2027-05-${end}:00+01:00`);

const events = [
  aFlight(),
  anEvent({ type: "hotel", title: "Casa do Farol", ...inLisbon("10T17:00", "14T11:00") }),
  anEvent({
    type: "event",
    title: "Fado night",
    locationText: "A Tasca",
    ...inLisbon("11T21:00", "11T23:00"),
  }),
  anEvent({
    type: "train",
    title: "Day trip",
    origin: { name: "Rossio" },
    destination: { name: "Sintra" },
    gate: "3",
    ...inLisbon("12T09:11", "12T09:50"),
  }),
];

test.each([
  ["en-GB", true],
  ["en-US", false],
])("the app's own export reads back with its local times (%s)", async (locale, uses24HourClock) => {
  const exported = calendarText(
    { trip: aTrip().trip, events, alerts: [] },
    Date.UTC(2027, 4, 1),
    createFormat({ locale, uses24HourClock }),
  );
  const { findings } = await readDocument(
    { name: "trip.ics", bytes: bytesOf(exported) },
    { today: "2027-05-01" },
  );
  expect(findings).toMatchObject(
    events.map(({ type, startAt, startTimeZone, endAt, endTimeZone, origin, destination }) => ({
      type,
      start: wallOf(startAt),
      startZone: startTimeZone,
      end: wallOf(endAt),
      endZone: endTimeZone,
      ...(origin && { origin, destination }),
    })),
  );
});
