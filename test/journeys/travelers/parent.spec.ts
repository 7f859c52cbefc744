import { CODES, familyPasses, holidayConfirmation } from "../../support/travelers/parent";
import { expect } from "../harness";
import { button, fill, heading, press, text } from "../steps";
import { expectToScan, swipeOn } from "../ticket-steps";
import { importAndConfirm, launchAt, test } from "./traveler-steps";

test.use({ now: "2027-05-02T09:00:00+02:00" });

const EXPIRIES = { Ngozi: "3 Mar 2033", Emeka: "19 Nov 2031", Ada: "8 Feb 2030", Chidi: "30 Sep 2027" };

test("a parent keeps four passports, and swipes through four passes at the gate", async ({ page, taps }) => {
  await page.goto("/");
  await press(page, "My documents");
  for (const [name, expiry] of Object.entries(EXPIRIES)) {
    await press(page, "Add document");
    await fill(page, { Holder: `${name} Okafor`, Number: `C7${expiry.slice(-4)}K41`, "Expiry date": expiry });
    await press(page, "Save");
    await expect(button(page, new RegExp(`${name} Okafor`))).toBeVisible();
  }
  expect(taps()).toBe(9);
  await press(page, "Back");
  await importAndConfirm(page, { "Holiday.eml": holidayConfirmation() }, "Create");
  await expect(heading(page, "Punta Cana")).toBeVisible();
  await expect(text(page, /^Passport .* expires within six months/)).toContainText("Chidi Okafor");

  await launchAt(page, "2027-07-16T20:00:00+02:00");
  await importAndConfirm(page, { "Boarding passes.pdf": await familyPasses() }, "Update trip");

  await launchAt(page, "2027-07-17T11:00:00+02:00");
  await expectToScan(page, CODES.out[0]);
  taps();
  await press(page, /Open tickets/);
  for (const [at, name] of Object.keys(EXPIRIES).entries()) {
    if (at > 0) await swipeOn(page);
    await expect(text(page, `${at + 1} of 4 · ${name} Okafor · 14${"ABCD"[at]}`)).toBeVisible();
    await expectToScan(page, CODES.out[at]);
  }
  expect(taps()).toBe(4);

  await launchAt(page, "2027-07-31T17:00:00-04:00");
  await expectToScan(page, CODES.back[0]);
  await press(page, "Search");
  await fill(page, { "Search for": "chidi pass" });
  await press(page, /Passport.*Chidi Okafor|Chidi Okafor.*Passport/);
  await press(page, "Show number");
  await expect(button(page, "Copy number C72027K41")).toBeVisible();
});
