import { expect, test } from "vitest";
import { fakeDevice, fakeScreen } from "../../../test/support/fake-device";
import { keepScreenBright } from "./bright-screen";

test("bright while held, restored while away, bright again on return, and left alone afterwards", () => {
  const app = { screen: fakeScreen(), device: fakeDevice() };
  const release = keepScreenBright(app);
  expect(app.screen.bright).toBe(true);
  app.device.setForeground(false);
  expect(app.screen.bright).toBe(false);
  app.device.setForeground(true);
  expect(app.screen.bright).toBe(true);
  release();
  app.device.setForeground(true);
  expect(app.screen.bright).toBe(false);
});

test("a ticket opened over another stays bright when the first lets go", () => {
  const app = { screen: fakeScreen(), device: fakeDevice() };
  const [releaseFirst, releaseSecond] = [keepScreenBright(app), keepScreenBright(app)];
  releaseFirst();
  expect(app.screen.bright).toBe(true);
  releaseSecond();
  expect(app.screen.bright).toBe(false);
});
