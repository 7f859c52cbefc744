import { expect, test } from "./harness";
import { button, field, heading } from "./steps";

const MOST_TAB_STOPS = 30;

async function tabTo(page, target) {
  await expect(target).toBeVisible();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_TAB_STOPS && !(await hasFocus()); stops++)
    await page.keyboard.press("Tab");
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS("outline-style", "solid");
}

test.use({ hasTouch: false });

test("a trip and its flight are entered, starred and deleted by keyboard alone", async ({ page }) => {
  const { keyboard } = page;
  const activate = (target, key = "Enter") => tabTo(page, target).then(() => keyboard.press(key));
  const type = (label, words) => tabTo(page, field(page, label)).then(() => keyboard.type(words));

  await page.goto("/");
  await activate(button(page, "Add trip"));
  await expect(field(page, "Destination")).toBeFocused();
  await keyboard.type("Lisbon\n");
  await expect(field(page, "Start date")).toBeFocused();
  await keyboard.type("10 May");
  await type("End date", "14 May\n");
  await expect(heading(page, "Lisbon")).toBeFocused();

  await activate(button(page, "Add event"));
  await expect(heading(page, "New event")).toBeFocused();
  for (const [end, airport] of Object.entries({ From: "BER", To: "LIS" })) {
    await activate(button(page, end));
    await expect(page.getByRole("dialog").locator("input")).toBeFocused();
    await keyboard.type(`${airport}\n`);
    await expect(button(page, new RegExp(`^${end}: .*${airport}`))).toBeFocused();
  }
  await type("Departure time", "12:45");
  await activate(button(page, "Save"));
  await expect(button(page, "Add event")).toBeFocused();
  await expect(button(page, /BER.*12:45.*LIS/)).toBeVisible();

  await activate(page.getByRole("tab", { name: "Costs" }));
  await expect(button(page, "Add expense")).toBeVisible();
  await keyboard.press("Tab");
  await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
  await activate(page.getByRole("tab", { name: "Events" }));
  await expect(button(page, /BER.*12:45.*LIS/)).toBeInViewport();
  const star = page.getByRole("checkbox", { name: "Favorite Lisbon" });
  await activate(star, "Space");
  await expect(star).toBeChecked();

  await activate(button(page, "Trip actions"));
  await activate(button(page, "Delete"));
  // A dialog hears Escape from the moment that it takes the focus.
  await expect(page.getByRole("dialog", { name: "Delete Lisbon?" }).locator(":focus")).toBeVisible();
  await keyboard.press("Escape");
  await expect(button(page, "Trip actions")).toBeFocused();
  await keyboard.press("Enter");
  await activate(button(page, "Delete"));
  await activate(button(page.getByRole("dialog", { name: "Delete Lisbon?" }), "Delete"));
  await expect(heading(page, "No trips yet")).toBeVisible();
});
