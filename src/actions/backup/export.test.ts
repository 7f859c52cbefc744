import { unzipSync } from "fflate";
import { expect, it, vi } from "vitest";
import {
  attachTo,
  backupOf,
  belongings,
  exportOf,
  fill,
  importInto,
  manifestOf,
  wellUsedApp,
} from "../../../test/support/backups";
import { anAttachment, aTrip } from "../../../test/support/records";
import { testApp } from "../../../test/support/test-app";
import { hasChangesSinceBackup, tripNeedingBackup } from "../../domain/backup/reminder";
import { Cancelled } from "../../domain/task";
import { deviceToday } from "../device-time";
import { sendBackup } from "./export";
import { isReminderSnoozed, snoozeReminder } from "./snooze";

const MEGABYTE = 1024 * 1024;

it("round-trips 沖縄 with билет.pdf and two of ticket.pdf, with every name and byte", async () => {
  const [app, other] = [await wellUsedApp(), await testApp()];
  await importInto(other, await exportOf(app, "okinawa"));
  expect(app.sharing.sent.files[0]).toMatchObject({
    name: "沖縄 2027-05-10.zip",
    mimeType: "application/zip",
  });
  expect(belongings(other).trips).toEqual([belongings(app).trips[0]]);
});

it("keeps My documents, the settings and this device's own fields out of a trip's export", async () => {
  const app = await wellUsedApp();
  await app.store.commit(({ trips: [{ attachments, alerts }] }) => {
    attachments[0].prepared = true;
    alerts[0].notificationId = "7";
  });
  const text = Buffer.from(await exportOf(app, "okinawa")).toString();
  expect(text).toContain("Reef shoes");
  expect(text).not.toMatch(/passport|scan|homeCurrency|prepared|notificationId/i);
  expect(app.store.library().settings.lastExportAt).toBeUndefined();
});

it("leaves every cost and receipt out for a companion", async () => {
  const zip = await exportOf(await wellUsedApp(), "okinawa", false);
  expect(Buffer.from(zip).toString()).not.toMatch(/cost|settled|budget|soba|receipt|412\.90/i);
  expect(Object.keys(unzipSync(zip))).toEqual(["manifest.json", "files/1.pdf", "files/2.pdf", "files/3.pdf"]);
});

it("restores everything from a full backup", async () => {
  const [app, other] = [await wellUsedApp(), await testApp()];
  await importInto(other, await backupOf(app));
  expect(belongings(other)).toEqual(belongings(app));
  expect(other.store.library().settings).toEqual(app.store.library().settings);
});

it.each([
  ["the disk fills", () => Promise.reject(new Error("ENOSPC")), "Could not save file"],
  ["it is cancelled", async (cancellation) => cancellation.abort(), Cancelled],
])("hands over no partial file, and notes no backup, when %s half-way", async (_, trouble, outcome) => {
  const app = await wellUsedApp();
  const cancellation = new AbortController();
  let writes = 0;
  const output = {
    write: async () => ++writes === 5 && trouble(cancellation),
    finish: vi.fn(),
    abandon: vi.fn(async () => {}),
  };
  app.sharing.createFile = async () => output;
  await expect(sendBackup(app, { signal: cancellation.signal })).rejects.toThrow(outcome);
  expect(output.finish).not.toHaveBeenCalled();
  expect(output.abandon).toHaveBeenCalled();
  expect(app.store.library().settings.lastExportAt).toBeUndefined();
});

it("streams a large file both ways, with progress, and lets the screen draw", async () => {
  const [app, other] = [await testApp(), await testApp()];
  const large = Buffer.alloc(9 * MEGABYTE, "%PDF-1.7 large");
  await fill(app, { trips: [aTrip({ attachments: [anAttachment()] })] }, () => large);
  async function watch({ clock }, work) {
    const seen = { fractions: [], framesDuring: 0 };
    let frames = 0;
    await work({
      onProgress(fraction) {
        clock.advance(20);
        setTimeout(() => frames++);
        seen.fractions.push(fraction);
        seen.framesDuring = frames;
      },
    });
    expect(new Set(seen.fractions).size).toBeGreaterThan(15);
    expect(seen.fractions.at(-1)).toBe(1);
    expect(seen.framesDuring).toBeGreaterThan(15);
  }
  await watch(app, (task) => sendBackup(app, task));
  await watch(other, (task) => importInto(other, app.sharing.sent.files[0].bytes, "skip", task));
  expect(large.equals([...other.files.entries.values()][0])).toBe(true);
});

it.each([
  [81, 50 * MEGABYTE, /4050.1 MB of files, and the limit is 4000 MB/],
  [20_001, 1, /20001 files, and the limit is 20000 files/],
])("refuses %i files of %i bytes before it writes anything", async (length, size, cause) => {
  const attachments = Array.from({ length }, () => anAttachment({ localPath: "files/a/0.pdf" }));
  const app = await testApp({ trips: [aTrip({ attachments })] });
  app.files.open = async () => ({ size });
  const createFile = vi.spyOn(app.sharing, "createFile");
  await expect(sendBackup(app)).rejects.toMatchObject({ detail: expect.stringMatching(cause) });
  expect(createFile).not.toHaveBeenCalled();
});

it("backs up the rest when this device has lost a file, and names it", async () => {
  const app = await wellUsedApp();
  app.files.entries.delete(app.store.library().trips[0].attachments[0].localPath);
  expect(await sendBackup(app)).toEqual({ lostFiles: ["билет.pdf"] });
  const { trips } = await importInto(await testApp(), app.sharing.sent.files[0].bytes);
  expect(trips[0].events[0].ticketIds).toEqual(["first"]);
});

it("makes no backup that could not be restored", async () => {
  const app = await testApp({ trips: [aTrip({ endDate: "2027-01-01" })] });
  await expect(sendBackup(app)).rejects.toMatchObject({
    detail: "trips[0] “Lisbon”: it ends before it starts.",
  });
});

it("marks an alert whose time has come as fired", async () => {
  const app = await wellUsedApp();
  app.clock.set("2027-06-01T00:00:00Z");
  expect(manifestOf(await backupOf(app)).alerts).toMatchObject([{ state: "fired" }]);
});

it("reminds only of changes since the last backup, when a trip is near, and not on the same day", async () => {
  const app = await wellUsedApp();
  const remindsAt = (at) => {
    app.clock.set(at);
    return tripNeedingBackup(app.store.library(), deviceToday(app), app.clock.now()) !== undefined;
  };
  expect(remindsAt("2027-04-01T09:00:00Z")).toBe(false);
  expect(remindsAt("2027-05-01T09:00:00Z")).toBe(true);
  await sendBackup(app);
  expect(remindsAt("2027-05-03T09:00:00Z")).toBe(false);
  app.clock.set("2027-05-01T10:00:00Z");
  await app.store.commitUpkeep(({ trips }) => Object.assign(trips[0].attachments[0], { prepared: true }));
  expect(hasChangesSinceBackup(app.store.library())).toBe(false);
  await attachTo(app, "oslo", "late");
  expect(hasChangesSinceBackup(app.store.library())).toBe(true);
  expect(remindsAt("2027-05-01T11:00:00Z")).toBe(false);
  expect(remindsAt("2027-05-03T09:00:00Z")).toBe(true);
  await snoozeReminder(app);
  expect(await isReminderSnoozed(app)).toBe(true);
  expect(remindsAt("2027-05-20T09:00:00Z")).toBe(false);
  expect(await isReminderSnoozed(app)).toBe(false);
});
