import { defineConfig } from "@playwright/test";
import { LAUNCH, PHONE } from "./test/support/browser";

export default defineConfig({
  testDir: "test/journeys",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only on its second try is still listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  // Journeys assert what happens, never how fast, so these only catch a hang.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
