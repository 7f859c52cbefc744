import { PDFDocument, StandardFonts } from "@cantoo/pdf-lib";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import bwip from "bwip-js";
import { bcbpOf, pkpassOf } from "./booking-files";

const A4 = [595, 842];
const ENCODERS = { aztec: "azteccode", qr: "qrcode" };

/** A Barcode. A string payload is taken as ISO 8859-1. */
export const aCode = (format, payload) => ({ format, bytes: new Uint8Array(Buffer.from(payload, "latin1")) });

/** Holds every byte from 0x00 to 0xFF. */
export const RAIL_CODE = aCode("aztec", [...Buffer.from("#UT01"), ...Array(256).keys()]);

export const FAMILY = [
  { name: "OKAFOR/NGOZI", seat: "014A" },
  { name: "OKAFOR/EMEKA", seat: "014B" },
  { name: "OKAFOR/ADA", seat: "014C" },
  { name: "OKAFOR/CHIDI", seat: "014D" },
];

/** For the flight of `aFlight`, TP533 from BER to LIS on 10 May, unless `leg` says otherwise. */
export const boardingPassCode = ({ format = "aztec", name = "OKAFOR/NGOZI", ...leg } = {}) =>
  aCode(
    format,
    bcbpOf({ name, legs: [{ from: "BER", to: "LIS", carrier: "TP", flight: "0533", seat: "014A", ...leg }] }),
  );

/** The bare symbol. `options` are bwip-js's. */
export async function symbolPng({ format, bytes }, options = {}) {
  const text = Buffer.from(bytes).toString("latin1");
  const bcid = ENCODERS[format] ?? format;
  return new Uint8Array(
    await bwip.toBuffer({ bcid, text, binarytext: true, scale: 3, backgroundcolor: "ffffff", ...options }),
  );
}

/** A phone's screenshot with a code on it. */
export async function screenshotPng(code = boardingPassCode()) {
  const symbol = await loadImage(Buffer.from(await symbolPng(code, { padding: 12 })));
  const canvas = createCanvas(1170, 2000);
  const screen = canvas.getContext("2d");
  screen.fillStyle = "#0b5c4d";
  screen.fillRect(0, 0, canvas.width, canvas.height);
  screen.drawImage(symbol, Math.round((canvas.width - symbol.width) / 2), 1100);
  return new Uint8Array(await canvas.encode("png"));
}

/**
 * Each page is `{ lines, codes }`, set from top to bottom. A code may carry its own `width` in points.
 * `lock` is `{ userPassword, ownerPassword }`.
 */
export async function ticketPdf(pages, lock = undefined) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { lines = [], codes = [] } of pages) {
    const page = pdf.addPage(A4);
    let y = A4[1] - 40;
    for (const line of lines) {
      y -= 22;
      page.drawText(line, { x: 50, y, size: 14, font });
    }
    for (const code of codes) {
      const image = await pdf.embedPng(await symbolPng(code));
      const { width, height } = image.scale((code.width ?? image.width * 0.4) / image.width);
      y -= height + 30;
      page.drawImage(image, { x: 50, y, width, height });
    }
  }
  if (lock) pdf.encrypt(lock);
  return pdf.save();
}

/** One page for each traveler, whose code is `boardingPassCode({ format, ...traveler })`. */
export const boardingPassPdf = ({
  travelers = FAMILY.slice(0, 1),
  format = "aztec",
  lock = undefined,
} = {}) =>
  ticketPdf(
    travelers.map((traveler) => ({
      lines: [
        "Boarding pass",
        `Passenger: ${traveler.name}`,
        "Flight TP533, 10 May 2027",
        "Berlin (BER) 12:45 - Lisbon (LIS) 15:25",
        `Seat: ${traveler.seat.replace(/^0+/, "")}`,
        "Booking reference: K7QX2M",
      ],
      codes: [boardingPassCode({ format, ...traveler })],
    })),
    lock,
  );

export const railTicketPdf = () =>
  ticketPdf([{ lines: ["Rail ticket", "Lisboa Oriente - Porto Campanha, 12 May 2027"], codes: [RAIL_CODE] }]);

export const longPdf = (pageCount) =>
  ticketPdf(Array.from({ length: pageCount }, (_, page) => ({ lines: [`Guidebook, page ${page + 1}`] })));

const PASS_FORMATS = { aztec: "Aztec", qr: "QR", pdf417: "PDF417", code128: "Code128" };

/** A .pkpass for the same flight. `json` replaces members of its pass.json. */
export const boardingPkpass = ({ format, bytes } = boardingPassCode(), json = {}) =>
  pkpassOf({
    formatVersion: 1,
    serialNumber: "1",
    organizationName: "Tagus Air",
    logoText: "Tagus Air",
    description: "Boarding pass",
    backgroundColor: "rgb(11, 92, 77)",
    foregroundColor: "rgb(255, 255, 255)",
    relevantDate: "2027-05-10T12:15:00+02:00",
    barcodes: [
      {
        format: `PKBarcodeFormat${PASS_FORMATS[format]}`,
        message: Buffer.from(bytes).toString("latin1"),
        messageEncoding: "iso-8859-1",
      },
    ],
    boardingPass: {
      transitType: "PKTransitTypeAir",
      headerFields: [{ key: "gate", label: "Gate", value: "B12" }],
      primaryFields: [
        { key: "origin", label: "Berlin", value: "BER" },
        { key: "destination", label: "Lisbon", value: "LIS" },
      ],
      backFields: [{ key: "baggage", label: "Baggage", value: "One cabin bag" }],
    },
    ...json,
  });
