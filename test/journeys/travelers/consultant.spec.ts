import { readFile } from "node:fs/promises";
import { receiptPhoto } from "../../support/costs";
import {
  CODES,
  confirmations,
  newarkScreenshot,
  outboundPasses,
  rebooking,
} from "../../support/travelers/consultant";
import { expect } from "../harness";
import { button, chooseFiles, fill, heading, openTab, press, reviewed, text } from "../steps";
import { expectToScan } from "../ticket-steps";
import { importAndConfirm, launchAt, test } from "./traveler-steps";

test.use({ now: "2027-05-02T09:00:00+02:00" });

test("a consultant is rebooked, flies Berlin–Tokyo–Newark and files the expenses", async ({ page, taps }) => {
  await page.goto("/");
  await importAndConfirm(page, await confirmations(), "Create");
  await expect(heading(page, "Tokyo")).toBeVisible();
  expect(taps()).toBe(2);

  await launchAt(page, "2027-05-09T18:00:00+02:00");
  await chooseFiles(page, "Import", { "Change.eml": rebooking() });
  await expect(reviewed(page, /BER → FRA/)).toContainText(/10:45 → .*09:45/);
  await press(page, "Update trip");
  await expect(button(page, "Add event")).toBeVisible();
  expect(taps()).toBe(2);
  await press(page, "Back");
  await importAndConfirm(page, outboundPasses(), "Update trip");

  await launchAt(page, "2027-05-10T09:10:00+02:00");
  await expectToScan(page, CODES.toFrankfurt);
  await launchAt(page, "2027-05-10T11:30:00+02:00");
  await expectToScan(page, CODES.toTokyo);
  await expect(text(page, "Z52")).toBeVisible();

  await launchAt(page, "2027-05-11T11:00:00+09:00");
  taps();
  await press(page, /^Next.*Hotel Kawasemi/);
  await press(page, "Show to driver");
  await expect(page.getByRole("dialog")).toContainText("4-7-2 Ginza");
  expect(taps()).toBe(2);

  await launchAt(page, "2027-05-12T21:00:00+09:00");
  await press(page, /^Tokyo/);
  await openTab(page, "Costs");
  await press(page, "Add expense");
  await fill(page, { Amount: "12,960", Description: "Dinner with the client" });
  await press(page, "Add receipt");
  await chooseFiles(page, "Photo", { "dinner.jpg": receiptPhoto(["SUSHI AOI", "TOTAL 12,960"]) });
  await press(page, "Save");
  await expect(button(page, /^Dinner with the client/)).toContainText("€80.00");
  expect(taps()).toBe(6);

  await launchAt(page, "2027-05-15T09:00:00+09:00");
  await importAndConfirm(page, { "IMG_2041.png": await newarkScreenshot() }, "Update trip");
  // Two hours late, and still at the gate.
  await launchAt(page, "2027-05-15T19:15:00+09:00");
  await expectToScan(page, CODES.toNewark);

  await launchAt(page, "2027-05-20T09:00:00+02:00");
  taps();
  await press(page, /^Tokyo/);
  await openTab(page, "Costs");
  await press(page, "Report");
  const [report] = await Promise.all([page.waitForEvent("download"), press(page, "Spreadsheet (CSV)")]);
  expect(taps()).toBe(4);
  const rows = await readFile(await report.path(), "utf8");
  const amounts = ["3880.60,EUR", "148000,JPY", "12960,JPY", "1047.35,USD"];
  expect(rows.match(/[\d.]+,(EUR|JPY|USD)/g)).toEqual(amounts);
});
