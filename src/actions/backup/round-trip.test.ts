import fc from "fast-check";
import { expect, it } from "vitest";
import { backupOf, belongings, fill, importInto } from "../../../test/support/backups";
import { anAttachment, anEvent, aTrip } from "../../../test/support/records";
import { restart, testApp } from "../../../test/support/test-app";
import { EVENT_TYPES } from "../../domain/records/event";
import { isoInstant, MINUTE_MS } from "../../domain/time/dates";
import { stampAt } from "../../domain/time/zones";

const text = fc.string({ unit: "binary", minLength: 1, maxLength: 30 });
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const few = (arbitrary) => fc.array(arbitrary, { maxLength: 4 });
const zone = fc.constantFrom("Europe/Berlin", "Europe/London", "Asia/Kathmandu", "America/St_Johns", "UTC");
// Around the night on which Europe repeats an hour.
const instant = fc.integer({ min: -180, max: 180 }).map((minutes) => Date.UTC(2027, 9, 31, 1, minutes));

const event = fc
  .record({
    type: fc.constantFrom(...EVENT_TYPES),
    title: text,
    notes: optional(text),
    origin: optional(fc.record({ name: text })),
    costAmount: optional(fc.integer().map((cents) => (cents / 100).toFixed(2))),
    startTimeZone: zone,
    start: instant,
  })
  .map(({ start, ...fields }) => ({ ...fields, startAt: stampAt(start, fields.startTimeZone) }));

const trip = fc.record({
  id: text.filter((id) => !/^\.\.?$/.test(id)),
  destination: text,
  note: optional(text),
  isFavorite: fc.boolean(),
  homeTimeZone: zone,
  offsetMinutes: fc.nat(3000),
  events: few(event),
  fileNames: few(text),
});

function recordOf({ fileNames, offsetMinutes, ...fields }) {
  const attachments = fileNames.map((fileName) => anAttachment({ fileName }));
  const events = fields.events.map((own, index) =>
    anEvent({ ...own, ticketIds: attachments.slice(index).map(({ id }) => id) }),
  );
  const alerts = events.map(({ id, startAt, startTimeZone }) => ({
    id,
    eventId: id,
    mode: "offset",
    offsetMinutes,
    timeZone: startTimeZone,
    fireAtUtc: isoInstant(Date.parse(startAt) - offsetMinutes * MINUTE_MS),
    state: "scheduled",
  }));
  return aTrip({ ...fields, events, attachments, alerts });
}

it("restores any library to the same records, order and bytes", () => {
  const trips = fc.uniqueArray(trip, { selector: ({ id }) => id, maxLength: 4 });
  const property = fc.asyncProperty(
    trips,
    fc.uint8Array({ maxLength: 2000, size: "max" }),
    async (made, noise) => {
      const [app, other] = [await testApp(), await testApp()];
      // The files hold a zip's own signatures, as every Office document does.
      const bytesOf = (id) => Buffer.concat([Buffer.from(`%PDF-${id}PK\x03\x04PK\x07\x08PK\x05\x06`), noise]);
      await fill(app, { trips: made.map(recordOf) }, bytesOf);
      await importInto(other, await backupOf(app));
      expect(belongings(await restart(other))).toEqual(belongings(app));
    },
  );
  return fc.assert(property, { numRuns: 50 });
});
