// `npm run screenshots` takes the README's pictures from the built app, on the consultant's invented trip.
import { mkdir, writeFile } from "node:fs/promises";
import UPNG from "upng-js";
import { expect } from "../journeys/harness";
import { button, chooseFiles, fill, openTab, press, text } from "../journeys/steps";
import { importAndConfirm, launchAt, test } from "../journeys/travelers/traveler-steps";
import { aRateTable, receiptPhoto } from "../support/costs";
import { confirmations, outboundPasses, rebooking } from "../support/travelers/consultant";

const FOLDER = "docs/screenshots";
const PALETTE_SIZE = 256;
/** Longer than any toast or transition lasts. */
const SETTLING_MS = 10_000;

async function shoot(page, name) {
  await page.mouse.move(0, 0);
  await page.clock.runFor(SETTLING_MS);
  const picture = UPNG.decode(await page.screenshot({ animations: "disabled" }));
  const small = UPNG.encode(UPNG.toRGBA8(picture), picture.width, picture.height, PALETTE_SIZE);
  await mkdir(FOLDER, { recursive: true });
  await writeFile(`${FOLDER}/${name}.png`, new Uint8Array(small));
}

async function addExpense(page, category, fields) {
  await press(page, "Add expense");
  await fill(page, fields);
  await page.getByRole("radio", { name: category }).click();
  await press(page, "Add receipt");
  await chooseFiles(page, "Photo", { "receipt.jpg": receiptPhoto(Object.values(fields)) });
  await press(page, "Save");
  await expect(button(page, "Add expense")).toBeVisible();
}

test.use({ now: "2027-05-02T09:00:00+02:00", serviceWorkers: "allow" });

test("the README's screenshots", async ({ page, context }) => {
  const rates = aRateTable({ date: "2027-05-12", fetchedAt: "2027-05-12T11:00:00Z" });
  await context.route("**/api/rates", (route) => route.fulfill({ json: rates }));
  await page.goto("/");
  await importAndConfirm(page, await confirmations(), "Create");
  await press(page, "Back");
  await chooseFiles(page, "Import", { "Flight change.eml": rebooking() });
  await expect(button(page, "Update trip")).toBeVisible();
  await shoot(page, "review");
  await press(page, "Update trip");
  await expect(button(page, "Add event")).toBeVisible();
  await press(page, "Back");
  await importAndConfirm(page, outboundPasses(), "Update trip");
  await shoot(page, "timeline");

  await launchAt(page, "2027-05-10T13:15:00+02:00");
  await press(page, "Remind me later");
  await shoot(page, "home");
  await page.emulateMedia({ colorScheme: "dark" });
  await press(page, /Open ticket/);
  await expect(text(page, "Meridian")).toBeVisible();
  await shoot(page, "ticket-dark");
  await page.emulateMedia({ colorScheme: "light" });

  await launchAt(page, "2027-05-12T21:00:00+09:00");
  await press(page, /^Tokyo/);
  await openTab(page, "Costs");
  await addExpense(page, "Transport", { Amount: "9,400", Description: "Taxi from Haneda", Date: "11 May" });
  await addExpense(page, "Food", { Amount: "48,600", Description: "Dinner with the client" });
  await shoot(page, "costs");
});
