import {
  prepareZXingModule,
  type ReadInputBarcodeFormat,
  type ReadResult,
  readBarcodes,
} from "zxing-wasm/reader";
import type { Barcode, CodeFormat } from "../../src/domain/tickets/barcode";
import type { Corners } from "../geometry";
import type { Platform } from "../platform";
import { type Grid, gridOf } from "./grid";

/** A symbol as it was seen in some pixels. */
export interface Sighting {
  format?: CodeFormat;
  corners: Corners;
  /** Absent when the symbol was located but could not be read. */
  barcode?: Barcode;
  /** It was read without any help from error correction. */
  clean: boolean;
  lightOnDark: boolean;
  /** Upright and dark on light. Only Aztec, QR and Data Matrix give theirs. */
  modules?: Grid;
}

const FORMATS = new Map<string, CodeFormat>([
  ["Aztec", "aztec"],
  ["PDF417", "pdf417"],
  ["QRCode", "qr"],
  ["DataMatrix", "datamatrix"],
  ["Code128", "code128"],
]);

const ALL_FORMATS = [...FORMATS.values()];

// The families' smallest members, such as Aztec runes, carry no tickets and are seen where there is nothing.
const VARIANTS: Record<CodeFormat, ReadInputBarcodeFormat[]> = {
  aztec: ["AztecCode"],
  pdf417: ["PDF417"],
  qr: ["QRCodeModel1", "QRCodeModel2"],
  datamatrix: ["DataMatrix"],
  code128: ["Code128"],
};

let reader: Promise<unknown> | undefined;

// Left to itself, zxing-wasm would fetch its binary from a CDN.
const loadReader = async (platform: Platform) =>
  prepareZXingModule({
    overrides: { wasmBinary: (await platform.loadAsset("zxing/zxing_reader.wasm")).buffer },
    fireImmediately: true,
  });

function toSighting(result: ReadResult): Sighting {
  const { position, symbol, bytes } = result;
  const format = FORMATS.get(result.symbology);
  const { UEC: unusedErrorCorrection = 1 } = JSON.parse(result.extra || "{}") as { UEC?: number };
  // With all of its error correction spent, nothing checks the result: a tilted PDF417 then reads as garbage.
  const isRead = result.isValid && bytes.length > 0 && unusedErrorCorrection > 0;
  const hasModules = symbol.width > 0 && format !== "pdf417" && format !== "code128";
  return {
    format,
    corners: [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft],
    barcode: isRead && format ? { format, bytes } : undefined,
    clean: result.isValid && unusedErrorCorrection === 1,
    lightOnDark: result.isInverted,
    modules: hasModules
      ? gridOf(
          Uint8Array.from(symbol.data, (shade) => (shade === 0 ? 1 : 0)),
          symbol.width,
        )
      : undefined,
  };
}

export async function readSymbols(
  platform: Platform,
  pixels: ImageData,
  formats = ALL_FORMATS,
): Promise<Sighting[]> {
  reader ??= loadReader(platform);
  await reader;
  const results = await readBarcodes(pixels, {
    formats: formats.flatMap((format) => VARIANTS[format]),
    returnErrors: true,
  });
  return results.map(toSighting);
}
