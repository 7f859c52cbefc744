import { createCanvas, loadImage } from "@napi-rs/canvas";
import { describe, expect, test } from "vitest";
import { honours } from "../test/contracts/contract";
import { documentEngineContract, payloads, scanDrawings } from "../test/contracts/document-engine";
import {
  aCode,
  boardingPassCode,
  FAMILY,
  longPdf,
  RAIL_CODE,
  symbolPng,
  ticketPdf,
} from "../test/support/tickets";
import { nodeEngine } from "./node";

const engine = nodeEngine();
const PDF417 = boardingPassCode({ format: "pdf417" });

/** A symbol on grey paper, as a camera sees it. */
async function photoOf(code, { degrees = 0, filter = "blur(0.6px) contrast(70%)", stain = false }) {
  const symbol = await loadImage(Buffer.from(await symbolPng(code, { padding: 10 })));
  const canvas = createCanvas(900, 700);
  const photo = canvas.getContext("2d");
  photo.filter = filter;
  photo.fillStyle = "#fff";
  photo.fillRect(0, 0, 900, 700);
  photo.translate(450, 350);
  photo.rotate((degrees * Math.PI) / 180);
  photo.drawImage(symbol, -symbol.width / 2, -symbol.height / 2);
  if (stain) photo.fillRect(70, 70, 30, 30);
  return new Uint8Array(await canvas.encode("jpeg"));
}

describe("nodeEngine", () => honours(test, documentEngineContract, () => engine));

test.each([
  ["a slightly tilted PDF417", PDF417, { degrees: 7 }],
  ["a tilted PDF417", PDF417, { degrees: -18 }],
  ["a PDF417 in dark mode", PDF417, { filter: "invert(100%)" }],
  ["a QR code in dark mode", boardingPassCode({ format: "qr" }), { filter: "invert(100%)" }],
  ["a Code 128 on its side", aCode("code128", "TK0472201938"), { degrees: 90 }],
  ["a turned rail code", RAIL_CODE, { degrees: 150 }],
])("%s is found once, and its drawing holds the same bytes", async (_, code, look) => {
  const { codes } = await engine.scanImage(await photoOf(code, look));
  expect(payloads(codes)).toEqual(payloads([code]));
  expect(await scanDrawings(engine, [codes[0].drawing])).toEqual(payloads([code]));
});

test("a stained symbol is cropped, since its modules are not clean", async () => {
  const [{ drawing }] = (await engine.scanImage(await photoOf(RAIL_CODE, { degrees: 10, stain: true })))
    .codes;
  expect(drawing.kind).toBe("crop");
  expect(await scanDrawings(engine, [drawing])).toEqual(payloads([RAIL_CODE]));
});

test("the issuer's own symbol is drawn, not one of ours for the same bytes", async () => {
  const [{ drawing }] = (
    await engine.scanImage(await symbolPng(PDF417, { columns: 7, rows: 20, eclevel: 5 }))
  ).codes;
  expect(drawing.rows).toHaveLength(20);
  expect(drawing.width - 2 * drawing.margin).toBe(17 * (7 + 4) + 1);
});

test("four boarding passes on one page come in the page's order", async () => {
  const codes = FAMILY.map(boardingPassCode);
  const pdf = await engine.openPdf(await ticketPdf([{ codes }]));
  expect(payloads(await pdf.codes(0))).toEqual(payloads(codes));
});

test("a picture that claims too many pixels is refused before it is unpacked", async () => {
  const png = await createCanvas(1, 1).encode("png");
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  await expect(engine.scanImage(png)).rejects.toThrow("more than 120 megapixels");
});

test("a PDF with too many pages is refused", async () => {
  await expect(engine.openPdf(await longPdf(2001))).rejects.toThrow("more than 2000 pages");
});
