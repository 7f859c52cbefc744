import bwip from "bwip-js";
import type { Barcode, CodeDrawing, CodeFormat } from "../../src/domain/tickets/barcode";
import type { Platform } from "../platform";
import { readBack } from "./check-drawing";
import { type Grid, gridOf, rowOfRuns, vectorDrawing } from "./grid";

const ENCODERS: Record<CodeFormat, string> = {
  aztec: "azteccode",
  pdf417: "pdf417",
  qr: "qrcode",
  datamatrix: "datamatrix",
  code128: "code128",
};

/** What the roomiest symbol, a QR code of digits, holds. */
const MAX_PAYLOAD_BYTES = 7089;

function encode({ format, bytes }: Barcode): Grid | undefined {
  if (bytes.length > MAX_PAYLOAD_BYTES) return undefined;
  try {
    // Without `binarytext`, bytes above 0x7F would be written as UTF-8.
    const [symbol] = bwip.raw(ENCODERS[format], String.fromCharCode(...bytes), { binarytext: true });
    if (!symbol) return undefined;
    return "pixs" in symbol ? gridOf(Uint8Array.from(symbol.pixs), symbol.pixx) : [rowOfRuns(symbol.sbs)];
  } catch {
    // The payload is empty, or too long for its format.
    return undefined;
  }
}

export async function drawCode(platform: Platform, barcode: Barcode): Promise<CodeDrawing | undefined> {
  const modules = encode(barcode);
  const drawing = modules && vectorDrawing(barcode.format, modules);
  return drawing && (await readBack(platform, drawing, barcode)) ? drawing : undefined;
}
