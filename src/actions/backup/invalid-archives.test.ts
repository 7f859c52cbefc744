import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { expect, it } from "vitest";
import {
  backupOf,
  belongings,
  edited,
  importInto,
  manifestOf,
  orphans,
  wellUsedApp,
} from "../../../test/support/backups";
import { testApp } from "../../../test/support/test-app";

const INVALID = "This file isn't a valid trip export";
const MEGABYTE = 1024 * 1024;
const source = await wellUsedApp();
const backup = await backupOf(source);

const withFields =
  (list, fields, index = 0) =>
  () =>
    edited(backup, (manifest) => Object.assign(list ? manifest[list][index] : manifest, fields));
const withEntry = (name, bytes) => edited(backup, (_, entries) => Object.assign(entries, { [name]: bytes }));

/** Changes the unpacked size that the central directory gives for an entry. */
function declaring(zip, name, size) {
  const bytes = Buffer.from(zip);
  const sizeBeforeName = 22;
  bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - sizeBeforeName);
  return bytes;
}

function flipped(at, bit = 0) {
  const bytes = backup.slice();
  bytes[at] ^= 1 << bit;
  return bytes;
}

it.each([
  ["is not a zip", () => new Uint8Array()],
  ["its end was cut off", () => backup.subarray(0, -30)],
  ["“files/6.pdf” is damaged: its checksum", () => flipped(Buffer.from(backup).lastIndexOf("%PDF") + 50)],
  ["“manifest.json” is damaged: its checksum", () => flipped(Buffer.from(backup).indexOf("Reef"))],
  ["holds no manifest.json", () => zipSync({ "files/1.pdf": strToU8("%PDF-") })],
  [
    "more than one manifest.json",
    () => zipSync({ "a/manifest.json": strToU8("{}"), "b/manifest.json": strToU8("{}") }),
  ],
  ["not valid JSON", () => withEntry("manifest.json", strToU8('{"formatVersion":1,'))],
  ["not UTF-8", () => withEntry("manifest.json", Buffer.from(JSON.stringify(manifestOf(backup)), "latin1"))],
  ["no formatVersion", () => withEntry("manifest.json", strToU8("[]"))],
  ["format version 2", withFields("", { formatVersion: 2 })],
  ["no list of trips", withFields("", { trips: {} })],
  ["events[0] is not a record", withFields("", { events: [null] })],
  ["“files/2.pdf” is missing", () => edited(backup, (_, entries) => delete entries["files/2.pdf"])],
  ["its tripId “gone” points to nothing", withFields("events", { tripId: "gone" })],
  ["its tripId “nowhere” points to nothing", withFields("attachments", { tripId: "nowhere" })],
  ["its ticket “gone” points to nothing", withFields("events", { ticketIds: ["gone"] })],
  ["its ticket “scan” belongs to another trip", withFields("events", { ticketIds: ["scan"] })],
  ["its eventId “gone” points to nothing", withFields("alerts", { eventId: "gone" })],
  ["its cover “gone” points to nothing", withFields("trips", { coverAttachmentId: "gone" })],
  ["its receipt “gone” points to nothing", withFields("expenses", { receiptId: "gone" })],
  ["its scan “gone” points to nothing", withFields("personalDocuments", { scanIds: ["gone"] })],
  ["its id “oslo” is used twice", withFields("trips", { id: "oslo" })],
  ["startTimeZone must be an IANA time zone", withFields("events", { startTimeZone: "Mars/Olympus" })],
  ["startAt must be a date", withFields("events", { startAt: "10/05/2027 08:00" })],
  ["no 02:30 on 2027-03-28 in Europe/Berlin", withFields("events", { startAt: "2027-03-28T02:30" })],
  ["ends before it starts", withFields("events", { endAt: "2027-05-10T09:00" })],
  ["no offsetMinutes", withFields("alerts", { offsetMinutes: null })],
  [
    "more than 10 alerts",
    () =>
      edited(backup, ({ alerts }) => alerts.push(...[..."0123456789"].map((id) => ({ ...alerts[0], id })))),
  ],
  ["http or https", withFields("attachments", { url: "javascript:alert(1)" }, 4)],
  ["no localPath", withFields("attachments", { localPath: null })],
  [
    "“билет.pdf”: This file is named .pdf but holds something else",
    () => withEntry("files/1.pdf", strToU8("MZ\0\0")),
  ],
  [
    "over the 50 MB limit",
    () => declaring(withEntry("files/1.pdf", strToU8("%PDF-")), "files/1.pdf", 51 * MEGABYTE),
  ],
  ["the limit is 32 MB of records", () => declaring(withFields("", {})(), "manifest.json", 33 * MEGABYTE)],
  [
    "the limit is 4000 MB of files",
    () => declaring(withEntry("padding", strToU8("0")), "padding", 4001 * MEGABYTE),
  ],
  [
    "“files/1.pdf” cannot be unpacked",
    () => declaring(withEntry("files/1.pdf", new Uint8Array(4 * MEGABYTE)), "files/1.pdf", 9),
  ],
  [
    "the limit is 50000 zip entries",
    () => zipSync({ ...Array(50_001).fill(new Uint8Array()) }, { level: 0 }),
  ],
])("changes nothing, and says: %s", async (cause, make) => {
  const app = await wellUsedApp();
  const before = app.store.library();
  await expect(importInto(app, make(), "replace")).rejects.toMatchObject({
    message: INVALID,
    detail: expect.stringContaining(cause),
  });
  expect(app.store.library()).toBe(before);
  expect(belongings(app)).toEqual(belongings(source));
  expect(orphans(app)).toEqual([]);
});

it("imports all or nothing, wherever a bit is flipped or the file is cut", () => {
  const position = fc.nat(backup.length - 1);
  const damaged = fc.oneof(
    position.map((length) => backup.subarray(0, length)),
    { weight: 4, arbitrary: fc.tuple(position, fc.nat(7)).map(([at, bit]) => flipped(at, bit)) },
  );
  const property = fc.asyncProperty(damaged, async (zip) => {
    const app = await testApp();
    await importInto(app, zip).then(
      () => expect(belongings(app)).toEqual(belongings(source)),
      ({ message }) => expect([message, app.store.library().trips, orphans(app)]).toEqual([INVALID, [], []]),
    );
  });
  return fc.assert(property, { numRuns: 200 });
});
