import { screenshotPng } from "../../support/tickets";
import { CODE, concertTicket } from "../../support/travelers/concert-goer";
import { expect } from "../harness";
import { chooseFiles, fill, heading, press, text } from "../steps";
import { expectToScan } from "../ticket-steps";
import { importAndConfirm, launchAt, test } from "./traveler-steps";

test("a concert-goer fills in no form, and has the code on screen at the door", async ({ page, taps }) => {
  await page.goto("/");
  await importAndConfirm(page, { "ticket.pdf": await concertTicket() }, "Create");
  await expect(heading(page, "Hamburg")).toBeVisible();
  await expect(page.getByRole("img", { name: "Has an alert" })).toBeVisible();

  // Before the doors open, and as a latecomer.
  for (const time of ["18:15", "20:40"]) {
    await launchAt(page, `2027-03-12T${time}:00+01:00`);
    await expectToScan(page, CODE);
    await expect(text(page, "Block C, row 12, seat 7")).toBeVisible();
  }
  expect(taps()).toBe(2);
  await press(page, /Open ticket/);
  await press(page, "Rotate");
  await expectToScan(page, CODE);
});

test("a screenshot that tells nothing but its code needs one short form", async ({ page, taps }) => {
  await page.goto("/");
  await chooseFiles(page, "Import", { "IMG_0412.png": await screenshotPng(CODE) });
  await press(page, "Add an event for it");
  await fill(page, { Title: "The Paper Lanterns", "Start date": "12 March", "Start time": "20:00" });
  await press(page, "Done");
  await press(page, "Create");
  await expect(page.getByRole("img", { name: "Has an alert" })).toBeVisible();
  expect(taps()).toBe(4);
  await launchAt(page, "2027-03-12T19:30:00+01:00");
  await expectToScan(page, CODE);
});
