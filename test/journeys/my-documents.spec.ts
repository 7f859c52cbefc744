import { readFileSync } from "node:fs";
import { unzipSync } from "fflate";
import { aPassport } from "../support/personal-documents";
import { aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { longPdf } from "../support/tickets";
import { expect, test } from "./harness";
import { button, chooseFiles, field, fill, press, text } from "./steps";

const WARNING = "Passport (Ngozi Okafor) expires within six months after this trip";
const withLisbon = () => testApp({ trips: [aTrip({ id: "lisbon" })] });

async function addPassport(page) {
  await page.goto("/");
  await press(page, "My documents");
  await press(page, "Add document");
  await fill(page, {
    Holder: "Ngozi Okafor",
    Number: "X9000123",
    "Expiry date": "30 SEP 27",
    Note: "Issued in Enugu",
  });
  await press(page, "Add scan");
  await chooseFiles(page, "File", { "photo-page.pdf": await longPdf(1) });
  await expect(text(page, "photo-page.pdf")).toBeVisible();
  await press(page, "Save");
  await expect(text(page, "1 scan")).toBeVisible();
}

async function expectScanOpens(page) {
  await press(page, /Ngozi Okafor/);
  await expect(text(page, "Issued in Enugu")).toBeVisible();
  await press(page, /^photo-page\.pdf/);
  await expect(page.getByRole("img", { name: /^Page 1/ }).first()).toBeVisible();
}

async function downloaded(page, buttonName) {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, buttonName)]);
  return readFileSync(await file.path());
}

test("a passport is added with its scan, masked, copied and found", async ({ page }) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await addPassport(page);
  await page.reload();
  await expect(button(page, "Show number")).toBeVisible();
  expect(await page.content()).not.toContain("X9000123");
  await expect(text(page, /^The browser app has no lock/)).toBeVisible();
  await press(page, "Show number");
  await press(page, "Copy number X9000123");
  await expect(text(page, "Number copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("X9000123");

  await page.goto("/search");
  await page.getByLabel("Search for").fill("enugu");
  await expectScanOpens(page);
});

test("a trip warns of a passport until it is renewed, and an expiry needs its year", async ({
  page,
  seed,
}) => {
  const app = await withLisbon();
  await app.store.commit(({ vault }) => void vault.documents.push(aPassport()));
  await seed(app);
  await page.goto("/trips/lisbon");
  await expect(text(page, WARNING)).toBeVisible();
  await press(page, "Open document");
  await press(page, /^Edit/);
  await fill(page, { "Expiry date": "5 Jan" });
  await press(page, "Save");
  await expect(text(page, /^Enter a date with its full year/)).toBeVisible();
  await expect(field(page, "Expiry date")).toBeFocused();
  await fill(page, { "Expiry date": "5 Jan 37" });
  await press(page, "Save");
  await expect(text(page, "5 Jan 2037")).toBeVisible();
  await press(page, "Back");
  await expect(button(page, "Add event")).toBeVisible();
  await expect(text(page, WARNING)).toBeHidden();
});

test("My documents comes back from a backup, and is in no trip's export", async ({ page, seed }) => {
  await seed(await withLisbon());
  await addPassport(page);
  await page.goto("/trips/lisbon");
  await press(page, "Trip actions");
  await page.getByRole("dialog").getByRole("button", { name: "Export" }).click();
  const exported = unzipSync(await downloaded(page, "Export"));
  expect(Object.keys(exported)).toEqual(["manifest.json"]);
  expect(Buffer.from(exported["manifest.json"]).toString()).not.toMatch(
    /Ngozi|X9000123|passport|photo-page/i,
  );

  await page.goto("/settings");
  const backup = await downloaded(page, /^Back up everything/);
  await expect(text(page, /^Backup made, with My documents in it/)).toBeVisible();
  await press(page, "Delete all data");
  await fill(page, { "Type DELETE to confirm": "DELETE" });
  await page.keyboard.press("Enter");
  await press(page, "My documents");
  await expect(text(page, "No documents yet")).toBeVisible();

  await page.goto("/settings");
  await chooseFiles(page, "Restore from a backup", { "backup.zip": backup });
  await press(page, "Open trip");
  await expect(text(page, WARNING)).toBeVisible();
  await page.goto("/documents");
  await press(page, "Show number");
  await expect(text(page, "X9000123")).toBeVisible();
  await expectScanOpens(page);
});
