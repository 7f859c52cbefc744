import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { attachDocuments } from "../../src/actions/documents/attach-documents";
import { routes } from "../../src/domain/routes";
import { bcbpOf, bytesOf, pkpassOf } from "../support/booking-files";
import { fakeClock } from "../support/fake-device";
import { incomingFile } from "../support/fake-exchange";
import { aFlight, aTrip } from "../support/records";
import { launchApp, phone, press, screen, see } from "./support/launch-app";
import { laidOutViews } from "./support/layout";
import { settle } from "./support/phone";

const drawing = { kind: "vector", width: 8, height: 8, margin: 2, rowHeight: 1, rows: ["f", "9", "9", "f"] };
const TRAVELERS = ["OKAFOR/NGOZI", "OKAFOR/EMEKA"];
const passOf = (name) => bytesOf(bcbpOf({ name, legs: [{ from: "BER", to: "LIS" }] }));

/** The real engine needs a WebView. This one finds a boarding pass on each of two pages. */
const engine = {
  openPdf: async () => ({
    pages: TRAVELERS.map(() => ({ width: 595, height: 842 })),
    text: async () => [],
    codes: async (page) => [{ format: "aztec", bytes: passOf(TRAVELERS[page]), drawing }],
    render: async () => bytesOf("a picture"),
    close: async () => {},
  }),
  toJpeg: async (bytes) => bytes,
  drawCode: async () => drawing,
};

const LOUNGE_PASS = pkpassOf({
  organizationName: "Tagus Lounge",
  description: "Lounge pass",
  barcode: { format: "PKBarcodeFormatQR", message: "L-7", messageEncoding: "iso-8859-1" },
  generic: { backFields: [{ key: "hours", label: "Hours", value: "Open from five" }] },
});

async function openTicketFromNextCard() {
  await launchApp({
    engine,
    clock: fakeClock("2027-05-10T09:00:00Z"),
    trips: [aTrip({ id: "trip", events: [aFlight({ id: "flight" })] })],
    prepare: (app) =>
      attachDocuments(app, { holderId: "trip", eventId: "flight" }, [
        incomingFile("passes.pdf", "%PDF-1.7"),
        incomingFile("lounge.pkpass", LOUNGE_PASS),
        incomingFile("notes.txt", "Bring a coat"),
        { url: "https://example.com/booking" },
      ]),
  });
  await see("Add trip");
  await press(/Open tickets/);
  await see("1 of 3 · Ngozi Okafor · 34K");
}

async function screenAfter(change) {
  await act(async () => void change());
  await act(settle);
  return { brightness: phone.brightness(), isAwake: phone.awakeTags.size > 0 };
}

it("is bright and awake while a ticket is in front, and at no other time", async () => {
  const usual = { brightness: phone.brightness(), isAwake: false };
  const bright = { brightness: 1, isAwake: true };
  await openTicketFromNextCard();
  await press("Next ticket");
  expect(await screenAfter(() => {})).toEqual(bright);
  expect(await screenAfter(() => phone.setAppState("inactive"))).toMatchObject({
    brightness: usual.brightness,
  });
  expect(await screenAfter(() => phone.setAppState("background"))).toEqual(usual);
  expect(await screenAfter(() => phone.setAppState("active"))).toEqual(bright);
  expect(await screenAfter(() => router.push(routes.settings))).toEqual(usual);
  expect(await screenAfter(router.back)).toEqual(bright);
  expect(await screenAfter(router.back)).toEqual(usual);
});

it("shows a code, its page, a Wallet pass, a text and a link", async () => {
  await openTicketFromNextCard();
  await press("Rotate");
  await press("Original");
  await see("Page 1 of 2");
  expect((await screen.findByLabelText("Page 1")).props.source.uri).toMatch(/^file:/);
  await press("Zoom in");
  await press("Next ticket");
  await press("Next ticket");
  await see("Tagus Lounge");
  await press("Pass details");
  await see("Open from five");
  await press("Next ticket");
  await see("Bring a coat");
  await press("Next ticket");
  await press("Open link");
  expect(phone.sent.links).toEqual(["https://example.com/booking"]);
});

it("gives a PDF's pages the whole stage", async () => {
  await openTicketFromNextCard();
  await press("Original");
  await see("Page 1 of 2");
  const pages = (await laidOutViews()).findLast(({ type }) => type === "RCTScrollView");
  expect(pages.height).toBe(StyleSheet.flatten(pages.props.style).height);
});

it.each([
  [4032, 3024, "none"],
  [8160, 6120, "resize"],
])("decodes a photo of %i by %i in full only if Android can draw it", async (width, height, resizeMethod) => {
  const app = await launchApp({
    engine: { ...engine, scanImage: async () => ({ size: { width, height }, codes: [] }) },
    trips: [aTrip({ id: "trip" })],
    prepare: (app) =>
      attachDocuments(app, { holderId: "trip" }, [
        incomingFile("photo.jpg", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)),
      ]),
  });
  const [photo] = (await app.stored()).trips[0].attachments;
  await act(async () => router.push(routes.ticket("trip", photo.id)));
  await press("Zoom in");
  expect((await screen.findByLabelText("photo.jpg")).props.resizeMethod).toBe(resizeMethod);
});
