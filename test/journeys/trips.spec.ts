import { aTrip } from "../support/records";
import { testApp } from "../support/test-app";
import { screenshotPng } from "../support/tickets";
import { expect, test } from "./harness";
import { addTrip, button, chooseFiles, field, fill, heading, press, text } from "./steps";

const card = (page, destination) => page.getByRole("button", { name: new RegExp(`^${destination}`) });
const threeTrips = () =>
  testApp({ trips: ["Lisbon", "Oslo", "Kyoto"].map((id) => aTrip({ id, destination: id })) });
const expectOrder = (page, names) => expect(card(page, "(Lisbon|Oslo|Kyoto)")).toContainText(names);

async function handleCentre(page, index) {
  const { x, y, width, height } = await page.getByTestId("drag-handle").nth(index).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragByTouch(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", [from]);
  for (let step = 1; step <= 20; step++)
    await touch("touchMove", [{ x: from.x, y: from.y + ((to.y - from.y) * step) / 20 }]);
  await touch("touchEnd", []);
}

test("a fresh install shows the empty state", async ({ page }) => {
  await page.goto("/");
  await expect(heading(page, "No trips yet")).toBeVisible();
  await expect(button(page, "Add trip")).toBeVisible();
  await expect(button(page, "Import")).toBeVisible();
});

for (const timezoneId of ["Asia/Kolkata", "America/Los_Angeles"]) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });
    test("a new trip shows the dates that were typed and picked", async ({ page }) => {
      await page.goto("/trips/new");
      await fill(page, { Destination: "Lisbon", "Start date": "10 may" });
      await page.getByLabel("Pick end date").fill("2027-10-30");
      await press(page, "Save");
      await expect(heading(page, "Lisbon")).toBeVisible();
      await press(page, "Back");
      await expect(card(page, "Lisbon")).toContainText("10 May – 30 Oct 2027");
      await expect(card(page, "Lisbon")).toContainText("Upcoming");
    });
  });
}

test("an end before the start blocks saving, and leaving asks first", async ({ page }) => {
  await page.goto("/");
  await press(page, "Add trip");
  await fill(page, { Destination: "Lisbon", "Start date": "14.5.2027", "End date": "10.5.2027" });
  await press(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("End date must be on or after the start date");
  await expect(field(page, "End date")).toBeFocused();
  await press(page, "Back");
  await press(page, "Keep editing");
  await page.goBack();
  await press(page, "Keep editing");
  await expect(field(page, "Destination")).toHaveValue("Lisbon");
  await expect(page).toHaveURL("/trips/new");
  await page.goBack();
  await press(page, "Discard");
  await expect(heading(page, "No trips yet")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("a dragged and starred trip keeps its place over a restart", async ({ page, seed }) => {
  await seed(await threeTrips());
  await page.goto("/");
  await dragByTouch(page, await handleCentre(page, 2), { y: 40 });
  await expectOrder(page, ["Kyoto", "Lisbon", "Oslo"]);
  await page.getByRole("checkbox", { name: "Favorite Kyoto" }).click();
  await expect(heading(page, "Favorites")).toBeVisible();
  await page.reload();
  await expectOrder(page, ["Kyoto", "Kyoto", "Lisbon", "Oslo"]);
});

test("a finger on a card scrolls a long list", async ({ page, seed }) => {
  await seed(
    await testApp({
      trips: Array.from({ length: 20 }, (_, index) => aTrip({ destination: `Stop ${index}` })),
    }),
  );
  await page.goto("/");
  await expect(card(page, "Stop 0")).toBeInViewport();
  await dragByTouch(page, { x: 150, y: 650 }, { y: 150 });
  await expect(card(page, "Stop 0")).not.toBeInViewport();
});

test("the menu, also by a long press, moves and deletes a trip", async ({ page, seed }) => {
  await seed(await threeTrips());
  await page.goto("/");
  await press(page, "More for Lisbon");
  await press(page, "Move down");
  await expectOrder(page, ["Oslo", "Lisbon", "Kyoto"]);
  await card(page, "Oslo").hover();
  await page.mouse.down();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.mouse.up();
  await press(page, "Delete");
  await expect(heading(page, "Delete Oslo?")).toBeVisible();
  await press(page, "Delete");
  await expect(text(page, "Oslo")).toBeHidden();
  await page.goto("/trips/Oslo");
  await expect(heading(page, "This trip is not here")).toBeVisible();
  await press(page, "Go to trips");
  await expectOrder(page, ["Lisbon", "Kyoto"]);
});

test("the filter keeps the manual order", async ({ page, seed }) => {
  const past = { startDate: "2026-03-01", endDate: "2026-03-02" };
  await seed(
    await testApp({
      trips: [aTrip({ destination: "Oslo", ...past }), aTrip(), aTrip({ destination: "Kyoto", ...past })],
    }),
  );
  await page.goto("/");
  await page.getByRole("radio", { name: "Past" }).click();
  await expect(card(page, "Lisbon")).toBeHidden();
  await expectOrder(page, ["Oslo", "Kyoto"]);
});

test("a trip takes a cover image and a note", async ({ page }) => {
  await page.goto("/");
  await addTrip(page);
  await press(page, "Trip actions");
  await press(page, "Edit");
  await fill(page, { Note: "<b>Door code</b> 4711" });
  await chooseFiles(page, "Cover image", { "tram.png": await screenshotPng() });
  await expect(button(page, "Remove cover image")).toBeVisible();
  await press(page, "Save");
  await expect(button(page, "<b>Door code</b> 4711")).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').filter({ visible: true })).toHaveCount(1);
});

test("two tabs see each other's edits, and an open editor overwrites none", async ({
  page,
  context,
  seed,
}) => {
  await seed(await threeTrips());
  await page.goto("/trips/Oslo/edit");
  await fill(page, { Note: "From the first tab" });
  const other = await context.newPage();
  await other.goto("/trips/Oslo/edit");
  await fill(other, { Destination: "Bergen" });
  await press(other, "Save");
  await expect(heading(other, "Bergen")).toBeVisible();
  await press(page, "Save");
  await expect(heading(page, "Bergen")).toBeVisible();
  await expect(button(other, "From the first tab")).toBeVisible();
});
