import { readFile } from "node:fs/promises";
import { buildSync } from "esbuild";
import { expect, test } from "./harness";

/** Plays the traveler in each file picker. */
function playTraveler(page) {
  let chosen = [];
  page.on("filechooser", (chooser) =>
    chosen.length === 0
      ? chooser.element().dispatchEvent("cancel")
      : chooser.setFiles(chosen.map(({ bytes, ...file }) => ({ ...file, buffer: Buffer.from(bytes) }))),
  );
  return page.exposeFunction("choose", async (files) => {
    chosen = files;
    // A picker opens only after a tap.
    await page.mouse.click(1, 1);
  });
}

/** Watches what leaves the page. */
function playOutside(page) {
  const seen = { download: [], popup: [] };
  for (const [event, arrivals] of Object.entries(seen)) page.on(event, (arrival) => arrivals.push(arrival));
  async function next(event) {
    await expect.poll(() => seen[event].length).toBe(1);
    return seen[event].pop();
  }
  const watchers = {
    async files() {
      const download = await next("download");
      return { name: download.suggestedFilename(), bytes: [...(await readFile(await download.path()))] };
    },
    links: async () => (await next("popup")).url(),
    copied: () => page.evaluate(() => navigator.clipboard.readText()),
    pages: async () => ({ html: await page.frames()[1].content() }),
  };
  return page.exposeFunction("last", (kind) => watchers[kind]());
}

test.use({ permissions: ["clipboard-read", "clipboard-write", "screen-wake-lock"] });

for (const port of ["KeyValueStore", "FileStore", "Coordinator", "Screen", "Sharing", "Pickers"]) {
  test(`the browser's ${port} honours its contract`, async ({ page, context }) => {
    await context.route("**", (route) =>
      route.fulfill({ contentType: "text/html", body: "<!doctype html>" }),
    );
    // No test can answer a system's share sheet.
    await page.addInitScript(() => delete Navigator.prototype.share);
    await Promise.all([playTraveler(page), playOutside(page)]);
    await page.goto("/");
    const { outputFiles } = buildSync({
      entryPoints: ["test/contracts/in-browser.ts"],
      bundle: true,
      write: false,
    });
    await page.addScriptTag({ content: outputFiles[0].text });

    const outcomes = await page.evaluate((name) => window.checkContract(name), port);

    expect(outcomes.length).toBeGreaterThan(0);
    expect(outcomes.filter(({ failure }) => failure)).toEqual([]);
  });
}
