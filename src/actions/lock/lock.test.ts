import { expect, test, vi } from "vitest";
import { testApp } from "../../../test/support/test-app";
import { MINUTE_MS } from "../../domain/time/dates";
import { mayTouchVault } from "./guarded";
import { lockOf } from "./lock";

async function lockedApp(overrides = {}) {
  const app = await testApp({
    deviceLock: { isSetUp: async () => true, unlock: vi.fn(async () => true), ...overrides },
  });
  return { app, lock: lockOf(app) };
}

test("callers share one prompt, which holds until the app is left", async () => {
  const { app, lock } = await lockedApp();
  await Promise.all([lock.unlock("One"), lock.unlock("Two")]);
  await lock.unlock("Three");
  app.device.setForeground(false);
  app.device.setForeground(true);
  await lock.unlock("Four");
  expect(app.deviceLock.unlock.mock.calls).toEqual([["One"], ["Four"]]);
});

test.each([
  [1, true],
  [3, false],
  [-1, false],
])("%d minutes in the camera leave it unlocked: %s", async (minutes, isUnlocked) => {
  const { app, lock } = await lockedApp();
  await lock.unlock("Open");
  // Android delivers the photo before it reports the return.
  await lock.errand(async () => app.device.setForeground(false));
  app.clock.advance(minutes * MINUTE_MS);
  app.device.setForeground(true);
  expect(lock.state.getState()).toMatchObject({ isUnlocked });
});

test("a phone that cannot say whether it has a screen lock stays locked", async () => {
  const { lock } = await lockedApp({
    isSetUp: () => Promise.reject(new Error("Busy")),
    unlock: async () => false,
  });
  expect(await lock.unlock("Open")).toBe(false);
  expect(lock.state.getState()).toMatchObject({ hasScreenLock: true, isUnlocked: false });
});

test("with nothing to protect, a backup asks nothing", async () => {
  const { app } = await lockedApp();
  expect(await mayTouchVault(app, "Back up")).toBe(true);
  expect(app.deviceLock.unlock).not.toHaveBeenCalled();
});
