import { nodeEngine } from "../../engine/node";
import { aFlight, anEvent } from "../support/records";
import { appWithTrip, attachTickets } from "../support/ticketed-trip";
import { boardingPassCode, boardingPassPdf, FAMILY, RAIL_CODE, railTicketPdf } from "../support/tickets";
import { expect, test } from "./harness";
import { button, fill, heading, press, text } from "./steps";
import { expectToScan } from "./ticket-steps";

test.beforeEach(async ({ seed }) => {
  const app = await appWithTrip([
    aFlight({ id: "flight", bookingRef: "K7QX2M", terminal: "1", gate: "B14" }),
    anEvent({
      type: "hotel",
      title: "Casa <i>São</i> Bento",
      address: "Rua Nova 35, Lisboa",
      startAt: "2027-05-10",
      endAt: "2027-05-14",
    }),
    anEvent({ id: "train", type: "train", title: "ポルト行きの列車", startAt: "2027-05-12T07:00:00+01:00" }),
  ]);
  await attachTickets(app, { "family.pdf": await boardingPassPdf({ travelers: FAMILY }) });
  await attachTickets(app, { "rail.pdf": await railTicketPdf() }, "train");
  await seed(app);
});

test("search finds events and the words inside tickets, and opens them", async ({ page }) => {
  await page.goto("/");
  await press(page, "Search");
  await page.keyboard.type("SAO ben");
  await press(page, /^Casa/);
  await expect(text(page, "Rua Nova 35, Lisboa")).toBeVisible();
  await page.goBack();
  await fill(page, { "Search for": "列車" });
  await expect(button(page, /^ポルト/)).toBeVisible();
  await fill(page, { "Search for": "zebra" });
  await expect(heading(page, "Nothing found")).toBeVisible();
  await fill(page, { "Search for": "campanhã" });
  await press(page, /^rail\.pdf.*Porto Campanha/);
  await expectToScan(page, RAIL_CODE);
});

test("a trip repeats on new dates without its tickets and references", async ({ page }) => {
  await page.goto("/trips/trip");
  await press(page, "Trip actions");
  await press(page, "Repeat on new dates");
  await fill(page, { "New start date": "6 Dec 2027" });
  await press(page, "Repeat trip");
  await expect(heading(page, "Mon 6 Dec")).toBeVisible();
  await expect(button(page, /^TP533/)).toContainText("12:45");
  await expect(button(page, /Show ticket|K7QX2M/)).toHaveCount(0);
});

test("every code on the printed itinerary decodes", async ({ page, context }, info) => {
  await page.goto("/trips/trip");
  await press(page, "Trip actions");
  await press(page, "Print itinerary");
  const paper = await context.newPage();
  await paper.setContent(await page.getByTitle("Lisbon itinerary").getAttribute("srcdoc"));
  await expect(heading(paper, "Check-in: Casa <i>São</i> Bento")).toBeVisible();

  const printed = await nodeEngine().openPdf(
    new Uint8Array(await paper.pdf({ format: "A4", path: info.outputPath("itinerary.pdf") })),
  );
  const scanned = [];
  for (const index of printed.pages.keys()) scanned.push(...(await printed.codes(index)));
  const payloads = (codes) => codes.map(({ bytes }) => Buffer.from(bytes).toString("hex")).sort();
  expect(payloads(scanned)).toEqual(payloads([...FAMILY.map(boardingPassCode), RAIL_CODE]));
});

test("the text for family holds no reference", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/trips/trip");
  await press(page, "Trip actions");
  await press(page, "Send as text");
  await expect(text(page, "Itinerary copied, without references")).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain("12:45 TP533 BER → LIS");
  expect(copied).not.toContain("K7QX2M");
});
