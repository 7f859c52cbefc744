import AxeBuilder from "@axe-core/playwright";
import { crowdedApp } from "../support/crowded-app";
import { expect, test } from "./harness";
import { button, text } from "./steps";
import { walks } from "./tour";

const SETUPS = {
  "a phone": {},
  "a small phone with 200% text": { viewport: { width: 320, height: 640 }, locale: "de-DE", fontSize: 32 },
  "a wide dark window": { viewport: { width: 1280, height: 800 }, colorScheme: "dark", locale: "en-US" },
};

/** Runs in the page. Names the text that spills sideways, and the controls that are too small for a thumb. */
function layoutFaults() {
  const LEAST_TARGET = 43.5;
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const spilling = shown("[dir=auto], button, input").filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1;
  });
  const small = shown("button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]").filter(
    (element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < LEAST_TARGET;
    },
  );
  return [
    ...spilling.map((element) => `Spills: ${nameOf(element)}`),
    ...small.map((element) => `Small: ${nameOf(element)}`),
  ];
}

async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const broken = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
  return [...broken, ...(await page.evaluate(layoutFaults))];
}

for (const [name, { fontSize = 16, ...options }] of Object.entries(SETUPS)) {
  test.describe(() => {
    test.use({ ...options, now: "2027-05-10T08:30:00Z", contextOptions: { reducedMotion: "reduce" } });

    test(`every screen passes axe, fits and can be tapped on ${name}`, async ({ page, seed }) => {
      test.slow();
      const browser = await page.context().newCDPSession(page);
      await browser.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
      const look = async (place) => expect.soft(await faultsOn(page), place).toEqual([]);

      await page.goto("/");
      await expect(text(page, /^Add one/)).toHaveCSS("font-size", `${fontSize}px`);
      await look("empty");
      await seed(await crowdedApp());
      for (const walk of Object.values(walks(page, look))) {
        await page.goto("/");
        await expect(button(page, "Add trip")).toBeVisible();
        await walk();
      }
    });
  });
}
