import { GLANCE_KEY } from "../../src/domain/gate/glance-key";
import { routes } from "../../src/domain/routes";
import { aFlight, anEvent } from "../support/records";
import { appWithTrip, attachTickets } from "../support/ticketed-trip";
import { boardingPassCode, ticketPdf } from "../support/tickets";
import { expect, test } from "./harness";
import { button, fill, heading, press, text } from "./steps";
import { expectToScan, scaleOnScreen } from "./ticket-steps";

test.use({ now: "2027-05-10T09:00:00Z" });

const FIRST_LEG = boardingPassCode();
const SECOND_LEG = boardingPassCode({ from: "LIS", to: "FNC", flight: "1699", seat: "003C" });
const HOTEL = {
  id: "hotel",
  type: "hotel",
  title: "Casa do Farol",
  startAt: "2027-05-10",
  endAt: "2027-05-14",
  address: "Rua do Farol 18, Funchal",
  bookingRef: "CF-2291",
};

/** Berlin to Madeira by way of Lisbon, with both passes in one PDF. It was last saved in January. */
async function tripToMadeira() {
  const app = await appWithTrip([
    anEvent(HOTEL),
    aFlight({ id: "flight", gate: "B12" }),
    aFlight({
      id: "connection",
      title: "TP1699 LIS → FNC",
      number: "TP1699",
      origin: { name: "Lisbon", code: "LIS" },
      destination: { name: "Funchal", code: "FNC" },
      startAt: "2027-05-10T17:30:00+01:00",
      startTimeZone: "Europe/Lisbon",
      endAt: "2027-05-10T19:15:00+01:00",
    }),
  ]);
  const [{ id }] = await attachTickets(app, {
    "passes.pdf": await ticketPdf([{ codes: [FIRST_LEG, SECOND_LEG] }]),
  });
  await app.store.commit(({ trips }) => trips[0].events[2].ticketIds.push(id));
  return app;
}

/** Opens the app with all but its first bundle held back. Resolves to a function that lets the rest in. */
async function launchCold(page) {
  let letIn = () => {};
  const isLetIn = new Promise((resolve) => {
    letIn = resolve;
  });
  const html = await (await page.request.get("/")).text();
  await page.route(
    ({ pathname }) => pathname.endsWith(".js") && !html.includes(pathname),
    (route) => isLetIn.then(() => route.continue()),
  );
  await page.goto("/", { waitUntil: "domcontentloaded" });
  return letIn;
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
]) {
  test(`the first paint scans, and nothing moves when the app arrives, ${viewport.width} wide`, async ({
    page,
    seed,
    context,
  }) => {
    await page.setViewportSize(viewport);
    await seed(await tripToMadeira());
    const device = await context.newCDPSession(page);
    await device.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
    const letIn = await launchCold(page);
    await expectToScan(page, FIRST_LEG);
    await expect(button(page, "Add trip")).toBeHidden();
    const parts = [
      heading(page, "Trips"),
      button(page, /Open ticket/),
      page.getByRole("img", { name: "Ticket code" }),
    ];
    const places = () => Promise.all(parts.map((part) => part.boundingBox()));
    const before = await places();
    expect(before[0].y).toBeGreaterThan(47);

    await page.evaluate(() => {
      window.fewestCodes = 1;
      new MutationObserver(() => {
        window.fewestCodes = Math.min(
          window.fewestCodes,
          document.querySelectorAll('[aria-label="Ticket code"]').length,
        );
      }).observe(document.body, { childList: true, subtree: true });
    });
    letIn();
    await expect(button(page, "Add trip")).toBeVisible();
    expect(await places()).toEqual(before);
    expect(await page.evaluate("fewestCodes")).toBe(1);
  });
}

test("a cold launch in a layover shows the connection, and a tap before the app has loaded opens it", async ({
  page,
  seed,
}) => {
  await seed(await tripToMadeira());
  await page.clock.setSystemTime("2027-05-10T15:00:00Z");
  const letIn = await launchCold(page);
  await expectToScan(page, SECOND_LEG);
  await press(page, /Open ticket/);
  letIn();
  await expect(heading(page, "TP1699 LIS → FNC")).toBeVisible();
  await expectToScan(page, SECOND_LEG);
  await press(page, "Back");
  await expect(button(page, "Add trip")).toBeVisible();
});

test("the card moves on by itself while the app stays open", async ({ page, seed }) => {
  await seed(await tripToMadeira());
  await page.goto("/");
  await expect(button(page, "Add trip")).toBeVisible();
  await page.clock.fastForward("06:00:00");
  await expectToScan(page, SECOND_LEG);
  await page.clock.fastForward("06:00:00");
  await expect(button(page, /Casa do Farol/)).toBeVisible();
});

test("a cold launch shows an edit and a deletion made just before it", async ({ page, seed }) => {
  await seed(await tripToMadeira());
  await page.goto(routes.editEvent("trip", "flight"));
  await fill(page, { "Departure time": "13:20" });
  await press(page, "Save");
  await expect(button(page, "Save")).toBeHidden();
  const letIn = await launchCold(page);
  await expect(text(page, "13:20")).toBeVisible();
  letIn();

  await page.goto(routes.event("trip", "flight"));
  await press(page, "Event actions");
  await press(page, "Delete");
  await page
    .getByRole("dialog", { name: /^Delete/ })
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(heading(page, "Lisbon")).toBeVisible();
  await expect(text(page, "BER")).toBeHidden();
  await launchCold(page);
  await expectToScan(page, SECOND_LEG);
});

test("a damaged first-paint record does not keep the app from opening", async ({ page, seed }) => {
  const app = await tripToMadeira();
  await app.keyValues.set(GLANCE_KEY, (await app.keyValues.get(GLANCE_KEY)).replaceAll("startAt", "lost"));
  await seed(app);
  await page.goto("/");
  await expect(button(page, "Add trip")).toBeVisible();
  await expectToScan(page, FIRST_LEG);
});

test("the shortcut opens the next ticket", async ({ page, seed }) => {
  await seed(await tripToMadeira());
  await page.goto(routes.nextTicket);
  await expect(button(page, "Rotate")).toBeVisible();
  await expectToScan(page, FIRST_LEG);
});

test("a driver is shown the address or the reference in huge type, turned round", async ({ page, seed }) => {
  await seed(await appWithTrip([anEvent(HOTEL)]));
  await page.goto(routes.event("trip", "hotel"));
  await press(page, "Show to driver");
  const sign = page.getByRole("dialog");
  expect((await sign.getByText(HOTEL.address).boundingBox()).height).toBeGreaterThan(150);
  await press(page, "Rotate");
  await sign.getByRole("radio", { name: "Booking reference" }).click();
  expect(await scaleOnScreen(sign.getByText(HOTEL.bookingRef))).toBe(-1);
});

test("a trip is ready to go offline once its missing ticket is marked as held in another app", async ({
  page,
  seed,
}) => {
  await seed(await appWithTrip());
  await page.goto(routes.trip("trip"));
  await press(page, "Not ready to go offline 1 journey with no ticket");
  await page.getByRole("switch", { name: /Held in another app/ }).click();
  await press(page, "Close");
  await expect(button(page, "Ready to go offline")).toBeVisible();
});
