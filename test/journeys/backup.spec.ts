import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { unzipSync } from "fflate";
import which from "which";
import { attachTo, backupOf, fill as fillLibrary, manifestOf, wellUsedApp } from "../support/backups";
import { anAttachment, aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { boardingPassPdf } from "../support/tickets";
import { expect, test } from "./harness";
import { button, chooseFiles, fill, heading, press, text } from "./steps";

const sheet = (page, name) => page.getByRole("dialog", { name });

async function download(page, buttonName) {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, buttonName)]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, bytes: readFileSync(path) };
}

const storedKeys = (page, store) =>
  page.evaluate(async (name) => {
    const done = (request) =>
      new Promise((resolve) => request.addEventListener("success", () => resolve(request.result)));
    const database = await done(indexedDB.open("travel-document-organizer"));
    return done(database.transaction(name).objectStore(name).getAllKeys());
  }, store);

async function fromTripMenu(page, item) {
  await press(page, "Trip actions");
  await sheet(page, "沖縄").getByRole("button", { name: item }).click();
}

test("a trip that was exported and deleted comes back with its events, files and future alerts", async ({
  page,
  seed,
}) => {
  const ticket = await boardingPassPdf();
  const app = await testApp();
  await fillLibrary(app, { trips: [(await wellUsedApp()).store.library().trips[0]] }, () => ticket);
  await seed(app);
  await page.context().grantPermissions(["notifications"]);
  await page.goto("/trips/okinawa");
  await fromTripMenu(page, "Export");
  const first = await download(page, "Export");
  expect(first.name).toBe("沖縄 2027-05-10.zip");

  await fromTripMenu(page, "Delete");
  await press(page, "Delete");
  await expect(text(page, "No trips yet")).toBeVisible();
  await expect.poll(() => storedKeys(page, "files")).toEqual([]);

  await chooseFiles(page, "Import", { [first.name]: first.bytes });
  await expect(sheet(page, "Imported")).toContainText("1 event, 5 documents, 1 alert, 1 expense");
  await press(page, "Open trip");
  await fromTripMenu(page, "Export");
  const second = await download(page, "Export");
  const { "manifest.json": _, ...files } = unzipSync(second.bytes);
  expect(Object.values(files).map((bytes) => Buffer.compare(bytes, ticket))).toEqual([0, 0, 0, 0]);
  const { trips, events, alerts, expenses } = manifestOf(first.bytes);
  expect(manifestOf(second.bytes)).toMatchObject({ trips, events, alerts, expenses });
  expect(alerts).toMatchObject([{ state: "scheduled", fireAtUtc: "2027-05-10T08:45:00.000Z" }]);
  await expect.poll(() => storedKeys(page, "files")).toContainEqual(expect.stringMatching(/^derived\//));
});

test("the same zip again asks, and Replace first lists what would be lost", async ({ page, seed }) => {
  const app = await wellUsedApp();
  const zip = { "backup.zip": await backupOf(app) };
  await attachTo(app, "oslo", "Upgrade");
  await app.store.commit(({ settings }) => Object.assign(settings, { homeCurrency: "NOK" }));
  await seed(app);
  await page.goto("/");

  await chooseFiles(page, "Import", zip);
  await expect(page.getByRole("radio", { name: "Skip" })).toBeChecked();
  await press(page, "Continue");
  await expect(text(page, "Nothing new to import")).toBeVisible();

  await chooseFiles(page, "Import", zip);
  await page.getByRole("radio", { name: "Replace" }).click();
  await press(page, "Continue");
  await expect(sheet(page, "This would be lost")).toContainText("The file “Upgrade.pdf”");
  await expect(sheet(page, "This would be lost")).toContainText("Changes to the home currency");
  await press(page, "Replace");
  await press(page, "Done");
  await expect(text(page, "Tromsø")).toHaveCount(1);

  await chooseFiles(page, "Import", zip);
  await page.getByRole("radio", { name: "Keep both" }).click();
  await press(page, "Continue");
  await press(page, "Done");
  await expect(text(page, "Tromsø")).toHaveCount(2);

  await chooseFiles(page, "Import", { "cut.zip": zip["backup.zip"].subarray(0, 3000) });
  await expect(sheet(page, "This file isn't a valid trip export")).toContainText("cut off");
});

test("the reminder makes a backup that unzip accepts, whose pieces are cleared away later", async ({
  page,
  seed,
}) => {
  const large = Buffer.concat([Buffer.from("%PDF-1.7\n"), randomBytes(9 * 1024 * 1024)]);
  const app = await testApp();
  const trip = aTrip({ startDate: "2027-01-10", attachments: [anAttachment({ prepared: true })] });
  await fillLibrary(app, { trips: [trip] }, () => large);
  await seed(app);
  await page.goto("/");
  const { bytes, path } = await download(page, /^Back up before you leave/);
  expect(large.equals(unzipSync(bytes)["files/1.pdf"])).toBe(true);
  if (which.sync("unzip", { nothrow: true }))
    expect(`${execFileSync("unzip", ["-t", path])}`).toContain("No errors");
  await expect(text(page, /^Backup made/)).toBeVisible();
  await expect(text(page, "Back up before you leave")).toBeHidden();

  const pieces = async () => (await storedKeys(page, "files")).filter((key) => key.startsWith("outgoing/"));
  await page.goto("/settings");
  await expect(button(page, /^Back up everything/)).toContainText("Last backup: 7 Jan 2027");
  expect(await pieces()).not.toEqual([]);
  await page.clock.fastForward("11:00");
  await expect.poll(pieces).toEqual([]);
});

test("Delete all data wants its word, and leaves nothing in either tab", async ({ page, seed, context }) => {
  await seed(await wellUsedApp());
  const other = await context.newPage();
  await other.goto("/");
  await expect(text(other, "Tromsø")).toBeVisible();
  await page.goto("/settings");
  await press(page, "Delete all data");
  await fill(page, { "Type DELETE to confirm": "yes" });
  await press(page, "Delete all data");
  await expect(text(page, "That is not the word DELETE")).toBeVisible();
  await fill(page, { "Type DELETE to confirm": "DELETE" });
  await press(page, "Delete all data");
  await expect(text(page, "No trips yet")).toBeVisible();
  await expect(text(other, "No trips yet")).toBeVisible();
  expect([await storedKeys(page, "files"), await storedKeys(page, "records")]).toEqual([[], ["root"]]);
});

test("a damaged trip is set aside, and its files are offered for recovery", async ({ page, seed }) => {
  const app = await wellUsedApp();
  await app.keyValues.set("trip:oslo@1", "{");
  await seed(app);
  await page.goto("/");
  await expect(text(page, "1 damaged record set aside")).toBeVisible();
  await press(page, "Review files");
  await press(page, /^Recover/);
  await expect(heading(page, "Recovered files")).toBeVisible();
  await expect(text(page, "Recovered 1.pdf")).toBeVisible();
});
