import { appendFile, cp } from "node:fs/promises";
import { startDevServer } from "../../dev/server";
import { expect, launchWithProfile, readyForOffline, test } from "./harness";
import { fill, heading, press } from "./steps";

test("the app can be installed, asks to keep its storage, and an update waits for an open edit", async ({
  browserName: _,
}, info) => {
  const staticDir = info.outputPath("site");
  await cp("dist/web", staticDir, { recursive: true, filter: (path) => !/\.(br|gz|map)$/.test(path) });
  const server = await startDevServer({ port: 0, staticDir, env: {} });
  const browser = await launchWithProfile(info.outputPath("profile"));
  const [page] = browser.pages();
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean(Object.assign(window, { askedToPersist: true }));
  });
  await page.goto(server.url);
  await readyForOffline(page);
  const { installabilityErrors } = await (await browser.newCDPSession(page)).send(
    "Page.getInstallabilityErrors",
  );
  expect(installabilityErrors).toEqual([]);

  await press(page, "Add trip");
  await fill(page, { Destination: "Lisbon", "Start date": "10 May 2027", "End date": "14 May 2027" });
  expect(await page.evaluate("askedToPersist")).toBe(true);
  await appendFile(`${staticDir}/sw.js`, "\n// The next release.");
  const isWaiting = () =>
    navigator.serviceWorker.ready.then((worker) => worker.update().then(() => Boolean(worker.waiting)));
  await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
  await press(page, "Save");
  await expect(heading(page, "Lisbon")).toBeVisible();

  await browser.close();
  await server.close();
});
