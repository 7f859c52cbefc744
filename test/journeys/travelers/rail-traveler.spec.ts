import { LEGS, railOrders } from "../../support/travelers/rail-traveler";
import { expect, readyForOffline } from "../harness";
import { button, press, text } from "../steps";
import { expectToScan } from "../ticket-steps";
import { importAndConfirm, launchAt, test } from "./traveler-steps";

test.use({ now: "2027-06-01T09:00:00+02:00", serviceWorkers: "allow" });

const TICKET_CHECK_MS = 20 * 60_000;

test("a rail traveler with no signal finds each of twenty trains' codes on screen", async ({
  page,
  context,
  taps,
}) => {
  await page.goto("/");
  await readyForOffline(page);
  await context.setOffline(true);
  await page.reload();
  for (const [at, order] of (await railOrders()).entries()) {
    await importAndConfirm(page, order, at === 0 ? "Create" : "Add to trip");
    await expect(text(page, /^Ready/)).toBeVisible();
    await press(page, "Back");
  }
  await expect(button(page, /5 Jun.*26 Jun/)).toBeVisible();

  taps();
  for (const { day, leaves, code } of LEGS) {
    await launchAt(page, Date.parse(`${day} June 2027 ${leaves} +0200`) + TICKET_CHECK_MS);
    await expectToScan(page, code);
  }
  expect(taps()).toBe(0);
});
