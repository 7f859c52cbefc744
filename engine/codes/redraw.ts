import { toBase64 } from "@exodus/bytes/base64.js";
import type { Barcode, CodeDrawing } from "../../src/domain/tickets/barcode";
import { takeFile } from "../canvas";
import type { Platform } from "../platform";
import { readBack } from "./check-drawing";
import { type Grid, vectorDrawing } from "./grid";
import type { Sighting } from "./read-symbols";
import { printCrop, straighten } from "./straighten";
import { traceBars } from "./trace-bars";

async function cropDrawing(platform: Platform, symbol: Grid, { format }: Barcode): Promise<CodeDrawing> {
  const paper = printCrop(platform, symbol, format);
  const { width, height } = paper.canvas;
  return { kind: "crop", width, height, pngBase64: toBase64(await takeFile(paper, "image/png")) };
}

/**
 * The issuer's own symbol, in the sharpest form that reads back the same. It is never encoded afresh: that
 * makes another symbol, and can lose what is not in the bytes, such as a character set or GS1 mark.
 */
export async function redraw(
  platform: Platform,
  pixels: ImageData,
  sighting: Sighting,
  barcode: Barcode,
): Promise<CodeDrawing | undefined> {
  const { format } = barcode;
  const asVectors = async (modules: Grid | undefined, { flawsAllowed = false } = {}) => {
    if (!modules?.length) return undefined;
    const drawing = vectorDrawing(format, modules);
    const seen = await readBack(platform, drawing, barcode);
    return seen && (seen.clean || flawsAllowed) ? drawing : undefined;
  };

  const asSeen = sighting.clean ? await asVectors(sighting.modules) : undefined;
  if (asSeen) return asSeen;

  const symbol = straighten(pixels, sighting);
  const traced =
    format === "pdf417" || format === "code128" ? await asVectors(traceBars(symbol, format)) : undefined;
  if (traced) return traced;

  const crop = await cropDrawing(platform, symbol, barcode);
  const inCrop = await readBack(platform, crop, barcode);
  // Modules with a few misread are the last resort: the code's error correction has just coped with them.
  if (!inCrop) return asVectors(sighting.modules, { flawsAllowed: true });
  return (inCrop.clean ? await asVectors(inCrop.modules) : undefined) ?? crop;
}
