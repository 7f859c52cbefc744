import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js/index-native.js";
import { strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import {
  backupOf,
  belongings,
  edited,
  importInto,
  pdfBytes,
  wellUsedApp,
} from "../../../test/support/backups";
import { incomingFile } from "../../../test/support/fake-exchange";
import { testApp } from "../../../test/support/test-app";
import { isExport } from "./import";

const source = await wellUsedApp();
const backup = await backupOf(source);
const entries = unzipSync(backup);
const manifestText = Buffer.from(entries["manifest.json"]).toString();

const renamed = (rename) =>
  Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));

async function zippedWith(options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [name, bytes] of Object.entries(entries)) await writer.add(name, new Uint8ArrayReader(bytes));
  return writer.close();
}

it.each(
  Object.entries({
    "by macOS": () =>
      zipSync({
        "Trips backup/": new Uint8Array(),
        "Trips backup/.DS_Store": Uint8Array.of(0),
        ...renamed((name) => `__MACOSX/Trips backup/${name.replace(/[^/]+$/, "._$&")}`),
        ...renamed((name) => `Trips backup/${name}`),
      }),
    "with backslashes": () => zipSync(renamed((name) => `Документы/backup/${name}`.replaceAll("/", "\\"))),
    "with a leading ./": () => zipSync(renamed((name) => `./${name}`)),
    "with a BOM": () => zipSync({ ...entries, "manifest.json": Buffer.from(`\ufeff${manifestText}\r\n`) }),
    "with a UTF-16 manifest": () =>
      zipSync({ ...entries, "manifest.json": Buffer.from(`\ufeff${manifestText}`, "utf16le") }),
    "as Zip64 with data descriptors": () => zippedWith({ zip64: true, dataDescriptor: true }),
  }),
)("imports a backup zipped again %s like the original", async (_, rezip) => {
  const [app, zip] = [await testApp(), await rezip()];
  expect(await isExport(incomingFile("Archive.zip", zip))).toBe(true);
  await importInto(app, zip);
  expect(belongings(app)).toEqual(belongings(source));
});

it("says so when a zip has a password", async () => {
  const importing = importInto(await testApp(), await zippedWith({ password: "secret", zipCrypto: true }));
  await expect(importing).rejects.toMatchObject({
    detail: expect.stringContaining("protected by a password"),
  });
});

it("restores a backup in which one file had been damaged on the device, byte for byte", async () => {
  const [damaged, app] = [await wellUsedApp(), await testApp()];
  damaged.files.entries.get(damaged.store.library().trips[0].attachments[0].localPath).fill(0, 0, 100);
  await importInto(app, await backupOf(damaged));
  expect(belongings(app)).toEqual(belongings(damaged));
});

it.each([
  ["files/a.png", "Map", "image"],
  ["files/a", "Plan.docx", "office"],
  ["files/document.one", "Notes.txt", "txt"],
])("takes a few stray bytes in %s, called %s, for the kind %s", async (localPath, fileName, kind) => {
  const zip = edited(backup, ({ attachments }, files) => {
    Object.assign(attachments[0], { localPath, fileName });
    files[localPath] = strToU8("hello");
  });
  expect((await importInto(await testApp(), zip)).trips[0].attachments[0]).toMatchObject({ fileName, kind });
});

it("takes a link with a space in its path", async () => {
  const zip = edited(backup, ({ attachments }) =>
    Object.assign(attachments[4], { url: "https://example.com/a b" }),
  );
  expect((await importInto(await testApp(), zip)).trips[0].attachments[4].url).toBe(
    "https://example.com/a%20b",
  );
});

it.each([
  ["2027-05-09T12:00:00Z", "2027-05-09T21:00:00+09:00"],
  ["2027-05-09T03:00:00Z", "2027-05-09T12:00:00+09:00"],
])("keeps an alert written with +00:00 at its fireAtUtc of %s", async (fireAtUtc, absoluteAt) => {
  const written = {
    mode: "absolute",
    absoluteAt: "2027-05-09T12:00:00+00:00",
    timeZone: "Asia/Tokyo",
    fireAtUtc,
  };
  const zip = edited(backup, ({ alerts }) => Object.assign(alerts[0], written));
  expect((await importInto(await testApp(), zip)).trips[0].alerts).toMatchObject([{ absoluteAt, fireAtUtc }]);
});

describe("an archive written by hand", () => {
  const handWritten = (event = {}, entryName = "files/a.pdf", localPath = entryName) =>
    zipSync({
      [entryName]: pdfBytes("a"),
      "manifest.json": strToU8(
        JSON.stringify({
          formatVersion: 1,
          generator: { name: "another program" },
          trips: ["Second", "First"].map((destination, index) => ({
            id: `${index + 1}`,
            destination,
            startDate: "2027-05-10",
            endDate: "2027-05-14",
            homeTimeZone: "Europe/Berlin",
            note: null,
            isFavorite: false,
            sortIndex: 5 - index,
            colour: "red",
          })),
          events: [
            {
              id: "1",
              tripId: "1",
              type: "flight",
              title: "Home",
              startAt: "2027-05-10T08:00",
              startTimeZone: "Asia/Tokyo",
              endAt: null,
              airportIdent: "RJTT",
              ticketIds: ["1"],
              ...event,
            },
          ],
          alerts: [
            {
              id: "1",
              eventId: "1",
              mode: "absolute",
              offsetMinutes: null,
              absoluteAt: "2027-05-09T12:00:00.000Z",
              timeZone: "Asia/Tokyo",
              fireAtUtc: "2027-05-09T12:00:00Z",
              notificationId: "n1",
              state: "blocked",
            },
          ],
          attachments: ["1", "2"].map((id) => ({
            id,
            tripId: "1",
            kind: "image",
            fileName: "a.png",
            mimeType: "text/html",
            localPath,
            url: null,
            prepared: true,
          })),
        }),
      ),
    });

  it("imports with only the basic fields, nulls and fields of its own", async () => {
    const {
      trips: [first, second],
    } = await importInto(await testApp(), handWritten());
    expect(first.trip.destination).toBe("First");
    expect(second).toMatchObject({
      events: [{ id: "1", origin: { code: "HND", name: "Tokyo" }, ticketIds: ["1"] }],
      alerts: [{ absoluteAt: "2027-05-09T21:00:00+09:00", state: "scheduled" }],
      attachments: Array(2).fill({ kind: "pdf", mimeType: "application/pdf", sizeBytes: 267 }),
    });
    expect(JSON.stringify(second)).not.toMatch(/null|colour|sortIndex|prepared|notificationId/);
  });

  it.each([
    ["2027-05-09T23:00:00Z", "Asia/Tokyo", "2027-05-10T08:00:00+09:00"],
    ["2027-05-10T08:00", "Asia/Tokyo", "2027-05-10T08:00:00+09:00"],
    ["2027-05-10 08:00:00.000", "asia/tokyo", "2027-05-10T08:00:00+09:00"],
    ["2027-05-10T08:00:00+00:00", "Asia/Tokyo", "2027-05-10T08:00:00+09:00"],
    ["2027-05-10", "Asia/Calcutta", "2027-05-10"],
    ["2027-10-31T02:30", "Europe/Berlin", "2027-10-31T02:30:00+02:00"],
    ["2027-10-31T02:30+0100", "Europe/Berlin", "2027-10-31T02:30:00+01:00"],
    ["2027-10-31T01:30", "Europe/London", "2027-10-31T01:30:00+01:00"],
    ["2027-10-31T01:30:00Z", "Europe/Berlin", "2027-10-31T02:30:00+01:00"],
  ])("reads %s in %s as %s", async (startAt, startTimeZone, stored) => {
    const { trips } = await importInto(await testApp(), handWritten({ startAt, startTimeZone }));
    expect(trips[1].events[0].startAt).toBe(stored);
  });

  it.each([["../../root.pdf"], ["/etc/ticket"], ["files/cafe\u0301.pdf", "files\\caf\u00e9.pdf"]])(
    "finds the entry %s, and never uses its name as a path",
    async (...names) => {
      const app = await testApp();
      await importInto(app, handWritten({}, ...names));
      expect([...app.files.entries.keys()]).toEqual(
        Array(2).fill(expect.stringMatching(/^files\/\w{16}\/\d\.pdf$/)),
      );
    },
  );
});

it.each([
  ["backup", backup, true],
  ["cut.zip", backup.subarray(0, 900), true],
  ["nonsense.zip", "nonsense", true],
  ["future.zip", edited(backup, (manifest) => Object.assign(manifest, { formatVersion: 2 })), true],
  ["no manifest.zip", zipSync({ "files/1.pdf": pdfBytes("a") }), true],
  ["bookings.zip", zipSync({ "hotel.pdf": pdfBytes("a") }), false],
  ["pass.zip", zipSync({ "manifest.json": strToU8("{}"), "pass.json": strToU8("{}") }), false],
  ["cut.pkpass", backup.subarray(0, 900), false],
  ["ticket.pdf", pdfBytes("a"), false],
])("tells whether %s is meant as an export", async (name, content, expected) => {
  expect(await isExport(incomingFile(name, content))).toBe(expected);
});
