import { readFile, truncate, writeFile } from "node:fs/promises";
import { aFlight, anEvent, aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { aCode, screenshotPng, ticketPdf } from "../support/tickets";
import { expect, readyForOffline, test } from "./harness";
import { button, chooseFiles, fill, heading, press, text } from "./steps";

const ADMISSION = aCode("qr", "ADMIT-ONE-4821");

const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });
const sheet = (page, name) => page.getByRole("dialog", { name });

async function attach(page, files, source = "File") {
  await press(page, "Attach");
  await chooseFiles(page, source, files);
}

async function choose(page, name, action) {
  await press(page, `More for ${name}`);
  await press(page, action);
}

async function expectNothingRecorded(page) {
  await page.reload();
  await expect(heading(page, "No documents yet")).toBeVisible();
}

test.beforeEach(async ({ page, seed }) => {
  await seed(await testApp({ trips: [aTrip({ id: "lisbon", events: [aFlight(), anEvent()] })] }));
  await page.goto("/trips/lisbon/documents");
});

test("acceptance 7: a .exe is rejected with the list of allowed types", async ({ page }) => {
  await attach(page, { "setup.exe": "MZ" });
  await expect(sheet(page, "Nothing was attached")).toContainText(
    "Allowed types: jpg, jpeg, png, pdf, txt, doc, docx, xls, xlsx, ppt, pptx, zip",
  );
  await expectNothingRecorded(page);
});

test("of several files, each bad one gets its reason and the others are kept", async ({ page }) => {
  await attach(page, {
    "empty.pdf": "",
    "virus.pdf": "MZ\0\0",
    "cut.pdf": "%PDF-1.7 cut off",
    "notes.txt": "Tram 28",
  });
  const outcome = sheet(page, "2 of 4 attached");
  await expect(outcome).toContainText("This file is empty");
  await expect(outcome).toContainText("named .pdf but holds something else");
  await expect(outcome).toContainText("can't be shown");
  await press(page, "OK");
  await expect(button(page, /^More for /)).toHaveCount(2);
});

test("a file over 50 MB is refused with its size", async ({ page }, testInfo) => {
  const path = testInfo.outputPath("scan.pdf");
  await writeFile(path, "%PDF-1.7");
  await truncate(path, 50 * 1024 * 1024 + 1);
  await press(page, "Attach");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "File")]);
  await chooser.setFiles(path);
  await expect(page.getByRole("alert")).toContainText(/over the 50 MB limit.*50\.1 MB/);
  await expectNothingRecorded(page);
});

test("a full disk says so and records nothing", async ({ page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...entry) {
      if (this.name === "files") throw new DOMException("The disk is full", "QuotaExceededError");
      return put.apply(this, entry);
    };
  });
  await attach(page, { "notes.txt": "Tram 28" });
  await expect(text(page, "Could not save file")).toBeVisible();
  await expectNothingRecorded(page);
});

test("a link must be http or https", async ({ page }) => {
  await press(page, "Attach");
  await press(page, "Link");
  await fill(page, { "Web address": "javascript:alert(1)" });
  await press(page, "Add link");
  await expect(sheet(page, "Add a link")).toContainText("needs an http or https address");
  await fill(page, { "Web address": "https://example.com/ticket" });
  await press(page, "Add link");
  await expect(row(page, "example.com")).toContainText("needs a connection");
});

test("a locked PDF asks for its password when it is attached", async ({ page }) => {
  await attach(page, { "locked.pdf": await ticketPdf([{ codes: [ADMISSION] }], { userPassword: "K7QX2M" }) });
  await page.getByLabel("Password").fill("guess");
  await press(page, "Unlock");
  await expect(text(page, "That password did not open it")).toBeVisible();
  await page.getByLabel("Password").fill("K7QX2M");
  await press(page, "Unlock");
  await expect(row(page, "locked.pdf")).toContainText("1 code");
});

test("a photo is linked to several events, renamed, shared as it came, and deleted", async ({ page }) => {
  const original = await screenshotPng(ADMISSION);
  await attach(page, { "IMG_1.png": original }, "Photo");
  await choose(page, "IMG_1.png", "Link to events");
  await page.getByRole("checkbox", { name: "TP533" }).click();
  await page.getByRole("checkbox", { name: "Fado night" }).click();
  await press(page, "Save");
  await choose(page, "IMG_1.png", "Rename");
  await fill(page, { Name: "Day pass" });
  await press(page, "Save");
  await expect(row(page, "Day pass")).toContainText("Ticket for TP533 BER → LIS and 1 more");

  const [download] = await Promise.all([page.waitForEvent("download"), choose(page, "Day pass", "Share")]);
  expect(download.suggestedFilename()).toBe("Day pass.png");
  expect((await readFile(await download.path())).equals(original)).toBe(true);

  await choose(page, "Day pass", "Delete");
  await press(sheet(page, "Delete Day pass?"), "Delete");
  await expect(heading(page, "No documents yet")).toBeVisible();
});

test.describe("once installed", () => {
  test.use({ serviceWorkers: "allow" });

  test("files are attached offline by an engine that has never run", async ({ page, context }) => {
    await readyForOffline(page);
    await context.setOffline(true);
    await page.reload();
    await attach(page, { "museum.pdf": await ticketPdf([{ lines: ["Tile museum"], codes: [ADMISSION] }]) });
    await expect(row(page, "museum.pdf")).toContainText("1 code");
    await expect(row(page, "museum.pdf").locator("img")).toHaveJSProperty("naturalHeight", 320);
  });
});
