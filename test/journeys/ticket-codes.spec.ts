import { pkpassOf, zipOf } from "../support/booking-files";
import { aFlight } from "../support/records";
import {
  aCode,
  boardingPassCode,
  boardingPassPdf,
  boardingPkpass,
  FAMILY,
  RAIL_CODE,
  ticketPdf,
} from "../support/tickets";
import { expect, test } from "./harness";
import { fill, press, text } from "./steps";
import { expectToScan, openTickets, scaleOnScreen, swipeOn } from "./ticket-steps";

const codeOn = (page) => page.getByRole("img", { name: "Ticket code" });

for (const colorScheme of ["light", "dark"]) {
  test(`every format scans off the screen to its exact bytes, upright and rotated, in ${colorScheme}`, async ({
    page,
    seed,
  }) => {
    const binary = [0, 1, 0x80, 0xc3, 0x28, 0xff, 0x0d, 0x0a, ...Buffer.from("seat 14A")];
    const codes = [
      RAIL_CODE,
      ...["pdf417", "qr", "datamatrix"].map((format) => aCode(format, binary)),
      aCode("code128", "FADO-2027-0511"),
    ];
    await page.emulateMedia({ colorScheme });
    await openTickets(
      { page, seed },
      { "tickets.pdf": await ticketPdf(codes.map((code) => ({ codes: [code] }))) },
    );
    for (const code of codes) {
      await expectToScan(page, code);
      await press(page, "Rotate");
      await expect.poll(() => scaleOnScreen(codeOn(page))).toBe(-1);
      await expectToScan(page, code);
      await press(page, "Rotate");
      await page.keyboard.press("ArrowRight");
    }
  });
}

test("each of the four boarding passes in a PDF is reached by swipe, button and key", async ({
  page,
  seed,
}) => {
  const flight = aFlight({ id: "flight", gate: "B12", bookingRef: "K7QX2M" });
  await openTickets({ page, seed }, { "family.pdf": await boardingPassPdf({ travelers: FAMILY }) }, [flight]);
  for (const words of ["1 of 4 · Ngozi Okafor · 14A", "Ngozi Okafor", "14A", "B12", "12:45", "K7QX2M"])
    await expect(text(page, words)).toBeInViewport();

  await swipeOn(page);
  await expect(text(page, "2 of 4 · Emeka Okafor · 14B")).toBeVisible();
  await expectToScan(page, boardingPassCode(FAMILY[1]));
  await press(page, "Next ticket");
  await press(page, "Next ticket");
  await page.keyboard.press("ArrowLeft");
  await expectToScan(page, boardingPassCode(FAMILY[2]));

  await press(page, "Original");
  await expect(page.getByLabel("Page 3", { exact: true })).toBeInViewport({ ratio: 0.9 });
  await press(page, "Code");
  await press(page, "Edit name and seat");
  await fill(page, { Traveler: "Ada", Seat: "15F" });
  await press(page, "Save");
  await expect(text(page, "3 of 4 · Ada · 15F")).toBeVisible();
});

test("the ticket's code comes first, with a linear code and an advert a swipe away", async ({
  page,
  seed,
}) => {
  const codes = [boardingPassCode(), aCode("code128", "0472218830"), aCode("qr", "https://example.com/app")];
  await openTickets({ page, seed }, { "ticket.pdf": await ticketPdf([{ codes: codes.toReversed() }]) });
  for (const code of codes) {
    await expectToScan(page, code);
    await swipeOn(page);
  }
});

test("a bundle's passes all open, with one serial number, a BOM or a trailing comma", async ({
  page,
  seed,
}) => {
  const codes = [...FAMILY.slice(0, 2).map(boardingPassCode), aCode("qr", "Café 7")];
  const lounge = pkpassOf(
    `\uFEFF{ "organizationName": "Tagus Lounge", "description": "Lounge pass",
      "barcode": { "format": "PKBarcodeFormatQR", "message": "Café 7", "messageEncoding": "iso-8859-1" },
      "generic": { "primaryFields": [{ "key": "guest", "label": "guest_label", "value": "Ada" },] } }`,
    {
      "en.lproj/pass.strings": '"guest_label" = "Guest";',
      "logo.png": await page.screenshot({ clip: { x: 0, y: 0, width: 80, height: 40 } }),
    },
  );
  const bundle = zipOf({
    "1.pkpass": boardingPkpass(codes[0]),
    "2.pkpass": boardingPkpass(codes[1]),
    "3.pkpass": lounge,
  });
  await openTickets({ page, seed }, { "family.pkpasses": bundle });

  await expect(text(page, "Tagus Air").locator("../..")).toHaveCSS("background-color", "rgb(11, 92, 77)");
  await expect(text(page, "B12")).toBeInViewport();
  await press(page, "Pass details");
  await expect(text(page, "One cabin bag")).toBeVisible();
  await press(page, "Code");
  for (const code of codes) {
    await expectToScan(page, code);
    await swipeOn(page);
  }
  await expect(text(page, "Guest")).toBeVisible();
  await expect(page.getByLabel("Tagus Lounge")).toBeVisible();
});
