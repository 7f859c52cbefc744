import { attachDocuments } from "../../src/actions/documents/attach-documents";
import { VAULT_ID } from "../../src/domain/records/library";
import { routes } from "../../src/domain/routes";
import { zipOf } from "../support/booking-files";
import { incomingFile } from "../support/fake-exchange";
import { seedBrowser } from "../support/seed-browser";
import { appWithTrip, attachTickets } from "../support/ticketed-trip";
import { boardingPassCode, longPdf, screenshotPng, ticketPdf } from "../support/tickets";
import { expect, launchWithProfile, readyForOffline, serveBuiltApp, test } from "./harness";
import { button, chooseFiles, heading, press, text } from "./steps";
import { expectToScan, openTickets, scaleOnScreen, sideways, swipeOn, touch } from "./ticket-steps";

const pageImage = (page, number) => page.getByLabel(`Page ${number}`, { exact: true });

test("after a browser restart with no network, a PDF never opened before renders and turns", async ({
  browserName: _,
}, { outputDir }) => {
  const server = await serveBuiltApp();
  const code = { ...boardingPassCode(), width: 300 };
  const conditions = Array(9).fill({ lines: ["Conditions of carriage"] });
  const app = await appWithTrip();
  await attachTickets(app, {
    "ticket.pdf": await ticketPdf([{ lines: ["Boarding pass"], codes: [code] }, ...conditions]),
  });

  const online = await launchWithProfile(`${outputDir}/profile`);
  await seedBrowser(online.pages()[0], server.url, app);
  await online.pages()[0].goto(server.url);
  await readyForOffline(online.pages()[0]);
  await online.close();
  await server.close();

  const offline = await launchWithProfile(`${outputDir}/profile`, { offline: true });
  try {
    const [page] = offline.pages();
    await page.goto(server.url + routes.event("trip", "flight"));
    await press(page, "Show ticket");
    await expectToScan(page, code);
    await press(page, "Original");
    expect(await scaleOnScreen(pageImage(page, 1))).toBe(1);
    await press(page, "Rotate");
    await expect.poll(() => scaleOnScreen(pageImage(page, 1))).toBe(-1);
    await expectToScan(page, code);

    // Attaching draws only the first pages, so the last needs the engine from the cache.
    for (const _ of conditions) await press(page, "Next page");
    await expect(pageImage(page, 10)).toBeInViewport();
  } finally {
    await offline.close();
  }
});

test("200 pages scrolled fast never hold more than a few pictures", async ({ page, seed }) => {
  await openTickets({ page, seed }, { "guidebook.pdf": await longPdf(200) });
  await expect(pageImage(page, 1)).toBeVisible();
  await page.mouse.move(195, 300);
  for (let flick = 0; flick < 40; flick++) {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByLabel(/^Page \d+$/).count()).toBeLessThan(12);
  }
  await expect(text(page, "Page 200 of 200")).toBeVisible();
  await expect(pageImage(page, 200)).toBeInViewport();
});

test("a picture zooms by pinch and by button, and a drag then moves it and not the deck", async ({
  page,
  seed,
}) => {
  await openTickets({ page, seed }, { "screenshot.png": await screenshotPng(), "notes.txt": "Bring a coat" });
  await press(page, "Original");
  const picture = page.getByLabel("screenshot.png");
  await expect(picture).toBeVisible();
  await touch(page, sideways(170, 60), sideways(220, 330));
  await expect(button(page, "Zoom out")).toBeEnabled();
  expect(await scaleOnScreen(picture)).toBeGreaterThan(2);

  const { x } = await picture.boundingBox();
  await swipeOn(page);
  await expect.poll(async () => (await picture.boundingBox()).x).toBeLessThan(x - 100);
  const { y } = await picture.boundingBox();
  await press(page, "Move down");
  await expect.poll(async () => (await picture.boundingBox()).y).toBeLessThan(y - 100);
  await press(page, "Zoom out");
  await press(page, "Zoom out");
  await expect.poll(() => scaleOnScreen(picture)).toBe(1);
  await swipeOn(page);
  await expect(text(page, "Bring a coat")).toBeVisible();
});

test("mail, pages and long texts show as text, and nothing in them runs or loads", async ({ page, seed }) => {
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));
  await openTickets(
    { page, seed },
    {
      "booking.html":
        '<html><body><p>Room 12 is yours</p><img src="/tracker"><script>fetch("/tracker")</script></body></html>',
      "booking.eml":
        "From: desk@example.com\r\nSubject: Your stay\r\nMIME-Version: 1.0\r\n\r\nBreakfast is at eight\r\n",
      "conditions.txt": Array.from({ length: 100_000 }, (_, line) => `Condition ${line + 1}.`).join("\n"),
    },
  );
  for (const words of ["Room 12 is yours", "Breakfast is at eight", "Condition 1."]) {
    await expect(page.getByText(words)).toBeVisible();
    await page.keyboard.press("ArrowRight");
  }
  expect((await page.getByRole("main").innerText()).length).toBeLessThan(100_000);
  expect(requests.join()).not.toContain("tracker");
});

test("an Office file and a PDF that cannot be drawn go to another app", async ({ page, seed }) => {
  const files = { "plan.docx": zipOf({ "word/document.xml": "<w/>" }), "torn.pdf": "%PDF-1.7\nnothing more" };
  await openTickets({ page, seed }, files);
  for (const name of Object.keys(files)) {
    const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Open in another app")]);
    expect(download.suggestedFilename()).toBe(name);
    await page.keyboard.press("ArrowRight");
  }
  await expect(heading(page, "This file cannot be shown")).toBeVisible();
});

test("a link says that it needs a connection, and opens when there is one", async ({
  page,
  seed,
  context,
  server,
}) => {
  await openTickets({ page, seed }, { link: { url: `${server.url}/healthz` } });
  await expect(heading(page, "This link needs a connection")).toBeVisible();
  const [opened] = await Promise.all([context.waitForEvent("page"), press(page, "Open link")]);
  await expect(opened).toHaveURL(/healthz/);
  await opened.close();
  await context.setOffline(true);
  await press(page, "Open link");
  await expect(heading(page, "You are offline")).toBeVisible();
  await press(page, "OK");

  await press(page, "Attach a saved copy");
  await chooseFiles(page, /^File/, { "booking.txt": "Table for two" });
  await expect(text(page, "Table for two")).toBeVisible();
});

test("no trip's address shows a scan from My documents", async ({ page, seed }) => {
  const app = await appWithTrip();
  const { attached } = await attachDocuments(app, { holderId: VAULT_ID }, [incomingFile("visa.txt", "Visa")]);
  await seed(app);
  for (const holderId of [VAULT_ID, "trip"]) {
    await page.goto(routes.ticket(holderId, attached[0].id));
    await expect(heading(page, "This document is not here")).toBeVisible();
  }
});
