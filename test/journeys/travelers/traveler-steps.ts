import { test as base, expect } from "../harness";
import { button, chooseFiles, press } from "../steps";

export const test = base.extend({
  // English, with the euro as the home currency.
  locale: "en-IE",
  permissions: ["notifications"],
  /** Gives the number of taps since it was last asked. Typing and the system's own pickers are not counted. */
  taps: async ({ context }, use) => {
    const made = [];
    await context.exposeFunction("countTap", () => made.push("tap"));
    await context.addInitScript(() =>
      document.addEventListener("pointerdown", () => window.countTap(), true),
    );
    await use(() => made.splice(0).length);
  },
});

/** From the home screen to the trip that the files went to. */
export async function importAndConfirm(page, files, confirmation) {
  await chooseFiles(page, "Import", files);
  await press(page, confirmation);
  await expect(button(page, "Add event")).toBeVisible();
}

/** Closes the app, lets the time pass, and opens it again. */
export async function launchAt(page, time) {
  await page.goto("about:blank");
  await page.clock.setSystemTime(time);
  await page.goto("/");
}
