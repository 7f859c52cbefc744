import { createCanvas, loadImage, Path2D } from "@napi-rs/canvas";
import { expect } from "chai";
import { pathOf } from "../../src/domain/tickets/barcode";
import { bytesOf } from "../support/booking-files";
import {
  aCode,
  boardingPassCode,
  boardingPassPdf,
  RAIL_CODE,
  railTicketPdf,
  screenshotPng,
  ticketPdf,
} from "../support/tickets";

const ONE_OF_EACH = [
  RAIL_CODE,
  ...["pdf417", "qr", "datamatrix"].map((format) => boardingPassCode({ format })),
  aCode("code128", "TK0472201938"),
];

/** Its font is not embedded, as on many Japanese tickets, so reading it takes the bundled character maps. */
const JAPANESE_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>> endobj
4 0 obj <</Length 37>> stream
BT /F 20 Tf 20 50 Td <6C967E04> Tj ET
endstream endobj
5 0 obj <</Type/Font/Subtype/Type0/BaseFont/HeiseiKakuGo-W5/Encoding/UniJIS-UCS2-H/DescendantFonts[6 0 R]>> endobj
6 0 obj <</Type/Font/Subtype/CIDFontType0/BaseFont/HeiseiKakuGo-W5/FontDescriptor<</FontName/HeiseiKakuGo-W5/Flags 4>>
/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>>> endobj
trailer <</Root 1 0 R>>`;

/** An EXIF segment that says "turn a quarter clockwise". */
const TURNED = Buffer.from("ffe100224578696600004d4d002a00000008000101120003000000010006000000000000", "hex");

const failureOf = (promise) =>
  promise.then(
    () => "no failure",
    (error) => error,
  );

export const payloads = (codes) =>
  codes.map(({ format, bytes }) => `${format} ${Buffer.from(bytes).toString("hex")}`);

async function pngOf(drawing) {
  if (drawing.kind === "crop") return new Uint8Array(Buffer.from(drawing.pngBase64, "base64"));
  const canvas = createCanvas(drawing.width * 3, drawing.height * 3);
  canvas.getContext("2d").scale(3, 3);
  canvas.getContext("2d").fill(new Path2D(pathOf(drawing)));
  return new Uint8Array(await canvas.encode("png"));
}

/** The payloads that drawings hold when they are painted and scanned. */
export async function scanDrawings(engine, drawings) {
  const codes = [];
  for (const drawing of drawings) codes.push(...(await engine.scanImage(await pngOf(drawing))).codes);
  return payloads(codes);
}

export const documentEngineContract = {
  async "gives a PDF's pages, its text with places, and images that scan, and leaves its bytes alone"(
    engine,
  ) {
    const bytes = await railTicketPdf();
    const before = Buffer.from(bytes);
    const pdf = await engine.openPdf(bytes);
    expect(pdf.pages).to.eql([{ width: 595, height: 842 }]);
    expect((await pdf.text(0))[0]).to.include({ text: "Rail ticket", x: 50, y: 48, height: 14 });
    expect(payloads((await engine.scanImage(await pdf.render(0))).codes)).to.eql(payloads([RAIL_CODE]));
    await pdf.close();
    expect(before.equals(bytes)).to.equal(true);
  },
  async "finds every format on a page, and draws each as vectors that hold the same bytes"(engine) {
    const pdf = await engine.openPdf(await ticketPdf([{ codes: ONE_OF_EACH }]));
    const codes = await pdf.codes(0);
    const drawings = codes.map(({ drawing }) => drawing);
    expect(payloads(codes)).to.eql(payloads(ONE_OF_EACH));
    expect(drawings.map(({ kind }) => kind)).to.eql(ONE_OF_EACH.map(() => "vector"));
    expect(await scanDrawings(engine, drawings)).to.eql(payloads(ONE_OF_EACH));
  },
  async "reads Japanese set in a font that is not embedded"(engine) {
    const pdf = await engine.openPdf(bytesOf(JAPANESE_PDF));
    expect((await pdf.text(0))[0].text).to.equal("沖縄");
  },
  async "needs a user's password, and never an owner's"(engine) {
    const locked = await boardingPassPdf({ lock: { userPassword: "K7QX2M" } });
    expect(await engine.openPdf(locked)).to.equal("locked");
    expect(await engine.openPdf(locked, "guess")).to.equal("locked");
    expect((await engine.openPdf(locked, "K7QX2M")).pages).to.have.length(1);
    expect(
      (await engine.openPdf(await boardingPassPdf({ lock: { ownerPassword: "airline" } }))).pages,
    ).to.have.length(1);
  },
  async "rejects what it cannot read, and goes on working"(engine) {
    expect(await failureOf(engine.openPdf(bytesOf("%PDF-1.7 cut off")))).to.have.property("message");
    expect(await failureOf(engine.scanImage(bytesOf("no picture")))).to.have.property("message");
    const { size, codes } = await engine.scanImage(await screenshotPng());
    expect(size).to.eql({ width: 1170, height: 2000 });
    expect(payloads(codes)).to.eql(payloads([boardingPassCode()]));
  },
  async "makes a JPEG upright and no larger than asked"(engine) {
    const jpeg = await createCanvas(400, 200).encode("jpeg");
    const photo = new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), TURNED, jpeg.subarray(2)]));
    const sizeAt = async (maxSide) => {
      const { width, height } = await loadImage(Buffer.from(await engine.toJpeg(photo, maxSide)));
      return [width, height];
    };
    expect(await sizeAt(100)).to.eql([50, 100]);
    expect(await sizeAt(1000)).to.eql([200, 400]);
  },
  async "draws any payload that fits its format"(engine) {
    const codes = [...ONE_OF_EACH, { ...RAIL_CODE, format: "qr" }, aCode("pdf417", "Zo\xeb\x00")];
    const drawings = await Promise.all(codes.map(engine.drawCode));
    expect(await scanDrawings(engine, drawings)).to.eql(payloads(codes));
    expect(await engine.drawCode(aCode("qr", "\xff".repeat(3000)))).to.equal(undefined);
    expect(await engine.drawCode(aCode("qr", ""))).to.equal(undefined);
  },
};
