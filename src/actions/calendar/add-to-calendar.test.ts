import fc from "fast-check";
// Shares no code with ical.js, which writes the file.
import otherParser from "node-ical";
import { expect, it } from "vitest";
import { aTokyoFlight, aTripWithAlerts } from "../../../test/support/alerts";
import { anEvent, aTrip } from "../../../test/support/records";
import { testServices } from "../../../test/support/test-app";
import { atTime } from "../../domain/alerts/alert-time";
import { addToCalendar } from "./add-to-calendar";

async function exported(record, event, app = testServices()) {
  await addToCalendar(app, record, event);
  const file = app.sharing.sent.files.at(-1);
  const text = new TextDecoder().decode(file.bytes);
  const entries = Object.values(otherParser.sync.parseICS(text)).filter(({ type }) => type === "VEVENT");
  return { ...file, text, entries, entry: entries[0] };
}

const exportEvent = (event, ...timings) => exported(aTripWithAlerts(event, ...timings), event);

it("puts a Berlin train at 14:00 in Berlin, in a calendar of any zone", async () => {
  const { name, mimeType, entry } = await exportEvent(
    anEvent({
      type: "train",
      title: "ICE 1005",
      origin: { name: "Berlin Hbf" },
      startAt: "2027-05-10T14:00:00+02:00",
      startTimeZone: "Europe/Berlin",
      endAt: "2027-05-10T16:00:00+02:00",
    }),
  );
  expect([name, mimeType, entry.summary, entry.location]).toEqual([
    "ICE 1005.ics",
    "text/calendar",
    "ICE 1005",
    "Berlin Hbf",
  ]);
  expect([entry.start.toISOString(), entry.end.toISOString()]).toEqual([
    "2027-05-10T12:00:00.000Z",
    "2027-05-10T14:00:00.000Z",
  ]);
});

it("carries the alerts still to come as alarms, and local times but no booking reference", async () => {
  const evening = atTime({ at: "2027-05-09T18:00:00+09:00", zone: "Asia/Tokyo" });
  const { entry, text } = await exportEvent(aTokyoFlight({ bookingRef: "K7Q2ZX" }), 120, evening, 300 * 1440);
  expect(entry.alarms.map(({ action, trigger }) => [action, trigger])).toEqual([
    ["DISPLAY", "-PT120M"],
    ["DISPLAY", { params: { VALUE: "DATE-TIME" }, val: "20270509T090000Z" }],
  ]);
  expect(entry.description).toContain(
    "Departure: Mon 10 May, 08:00 Tokyo time\nArrival: Mon 10 May, 15:30 Berlin time",
  );
  expect(text).not.toContain("K7Q2ZX");
});

it("exports a trip with its events, whole days ending the day after", async () => {
  const hotel = anEvent({ type: "hotel", title: "Casa Azul", startAt: "2027-05-10", endAt: "2027-05-12" });
  const { name, entries } = await exported(aTrip({ events: [anEvent({ startAt: "2027-05-11" }), hotel] }));
  expect(name).toBe("Lisbon.ics");
  expect(
    entries.map(({ summary, datetype, start, end }) => [summary, datetype, start.getDate(), end.getDate()]),
  ).toEqual([
    ["Lisbon", "date", 10, 15],
    ["Casa Azul", "date", 10, 13],
    ["Fado night", "date", 11, 12],
  ]);
});

it("keeps an event's UID through edits, alone or in its trip, and raises its sequence", async () => {
  const app = testServices();
  const record = aTripWithAlerts(aTokyoFlight());
  const { entry: first } = await exported(record, record.events[0], app);
  app.clock.advance(60_000);
  Object.assign(record.events[0], { title: "Later", startAt: "2027-05-10T09:00:00+09:00" });
  const second = (await exported(record, undefined, app)).entries[1];
  expect(second.uid).toBe(first.uid);
  expect(Number(second.sequence)).toBeGreaterThan(Number(first.sequence));
});

it("keeps any title as text", async () => {
  const pieces = [
    "\r",
    "\n",
    "\r\n",
    "END:VEVENT",
    "ATTENDEE:a",
    ";",
    ",",
    ":",
    "\\ ",
    "沖縄".repeat(20),
    "🛫",
    "\0",
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...pieces)), async (parts) => {
      const title = `<${parts.join("")}>`;
      const { entries, text } = await exportEvent(anEvent({ title }), 60);
      expect(entries.map(({ summary }) => summary)).toEqual([
        title.replace(/\r\n?/g, "\n").replaceAll("\0", ""),
      ]);
      expect(text).not.toMatch(/^ATTENDEE/m);
    }),
  );
});
