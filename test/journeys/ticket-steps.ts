import { scanScreen } from "../support/scan-screen";
import { appWithTrip, attachTickets } from "../support/ticketed-trip";
import { expect } from "./harness";

export const expectToScan = (page, { bytes }) => expect.poll(() => scanScreen(page)).toEqual([bytes]);

/** Stores a flight with these tickets, and opens the viewer on the first. */
export async function openTickets({ page, seed }, files, events = undefined) {
  const app = await appWithTrip(events);
  const [{ route }] = await attachTickets(app, files);
  await seed(app);
  await page.goto(route);
}

/** Moves real fingers, each given as `[[fromX, fromY], [toX, toY]]`. */
export async function touch(page, ...fingers) {
  const STEPS = 8;
  const device = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const along = (from, to) => from + ((to - from) * step) / STEPS;
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: along(from[0], to[0]),
      y: along(from[1], to[1]),
    }));
    await device.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await device.detach();
}

export const sideways = (fromX, toX) => [fromX, toX].map((x) => [x, 300]);

export const swipeOn = (page) => touch(page, sideways(320, 80));

/** How an element is scaled on screen by all its ancestors' transforms: negative when it is upside down. */
export const scaleOnScreen = (locator) =>
  locator.evaluate((element) => {
    let scale = 1;
    for (let node = element.parentElement; node; node = node.parentElement)
      scale *= new DOMMatrix(getComputedStyle(node).transform).d;
    return scale;
  });
