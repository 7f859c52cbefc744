import { aFlight, aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { expect, test } from "./harness";
import { button, fill, heading, openTab, press, text } from "./steps";

const titled = (page, title) => expect(page).toHaveTitle(`${title} · Travel Document Organizer`);

test.beforeEach(async ({ seed }) => {
  const lisbon = aTrip({ id: "lisbon", events: [aFlight({ id: "flight" })] });
  await seed(await testApp({ trips: [lisbon, aTrip({ id: "oslo", destination: "Oslo" })] }));
});

test("back, forward and reload keep their place, and each screen names the tab", async ({ page }) => {
  const path = ["Trips", "Lisbon", "TP533", "Edit event"];
  async function expectAt(title) {
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
    await titled(page, title);
  }
  await page.goto("/");
  for (const opener of [/^Lisbon/, /^TP533/, "Edit"]) await press(page, opener);
  await press(page, /^Departure time zone/);
  await expect(page.getByRole("dialog")).toBeVisible();
  for (const title of path.toReversed().slice(1)) {
    await page.goBack();
    await expectAt(title);
  }
  for (const title of path.slice(1)) {
    await page.goForward();
    await expectAt(title);
    await page.reload();
    await expectAt(title);
  }
  for (const title of path.toReversed().slice(1)) {
    await press(page, "Back");
    await expectAt(title);
  }
});

test("a link to something deleted says so, and leads to the trips", async ({ page }) => {
  for (const route of [
    "/nowhere",
    "/trips/gone/costs",
    "/trips/gone/edit",
    "/trips/lisbon/events/gone",
    "/trips/lisbon/events/gone/ticket",
    "/trips/lisbon/events/flight/alerts/gone",
    "/trips/lisbon/expenses/gone",
    "/trips/lisbon/tickets/gone",
    "/documents/gone/scans/gone",
  ]) {
    await page.goto(route);
    await expect(heading(page, /is not here$/), route).toBeVisible();
    await press(page, "Go to trips");
    await titled(page, "Trips");
  }
});

test("a wide window marks the open trip, and switches trips without piling up history", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/");
  await press(page, /^Lisbon/);
  await openTab(page, "Costs");
  for (const name of ["Oslo", "Lisbon", "Lisbon", "Oslo"]) {
    await press(page, new RegExp(`^${name}`));
    await expect(heading(page, name)).toBeVisible();
    await expect(page.locator("[aria-current]")).toContainText(name);
    await expect(button(page, /^TP533/)).toHaveCount(name === "Lisbon" ? 1 : 0);
  }
  await page.goBack();
  await expect(heading(page, "Where to next?")).toBeVisible();
  await expect(page.locator("[aria-current]")).toHaveCount(0);
});

test("a repeated trip opens under its own header", async ({ page }) => {
  await page.goto("/trips/lisbon");
  await press(page, "Trip actions");
  await press(page, "Repeat on new dates");
  await fill(page, { "New start date": "7 June 2027" });
  await page.keyboard.press("Enter");
  await expect(text(page, /^7 June? – 11 June? 2027$/)).toBeVisible();
  await expect(heading(page, /7 Jun/)).toBeVisible();
});
