import { test as base, chromium, expect } from "@playwright/test";
import { startDevServer } from "../../dev/server";
import { LAUNCH, PHONE } from "../support/browser";
import { seedBrowser } from "../support/seed-browser";

export { expect };

/** The built app behind the real server, with stand-in providers. Run `npm run build` first. */
export const serveBuiltApp = (env = {}) =>
  startDevServer({ port: 0, staticDir: "dist/web", env: { REQUESTS_PER_MINUTE: "100000", ...env } });

/** Resolves once the service worker holds the whole app. */
export const readyForOffline = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

/** A browser whose profile outlives it, for journeys with a restart. */
export const launchWithProfile = (folder, options = {}) =>
  chromium.launchPersistentContext(folder, { ...PHONE, ...LAUNCH, serviceWorkers: "allow", ...options });

export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await serveBuiltApp();
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, use) => use(server.url),
  /** Installing the app for each journey is slow. Those that need it say `test.use({ serviceWorkers: "allow" })`. */
  serviceWorkers: "block",
  /** Where the browser's clock starts, so that no journey depends on the day that it runs. */
  now: ["2027-01-07T09:00:00Z", { option: true }],
  context: async ({ context, now }, use) => {
    const crashes = [];
    context.on("weberror", (failure) => crashes.push(failure.error().stack));
    await context.clock.install({ time: now });
    await use(context);
    expect(crashes).toEqual([]);
  },
  /** `await seed(await testApp({ trips }))` stores a library in the browser. Then go to any route. */
  seed: ({ page, server }, use) => use((app) => seedBrowser(page, server.url, app)),
});
