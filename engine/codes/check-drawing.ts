import { fromBase64 } from "@exodus/bytes/base64.js";
import { type Barcode, type CodeDrawing, isSameBarcode, pathOf } from "../../src/domain/tickets/barcode";
import { createPaper, takePixels } from "../canvas";
import type { Platform } from "../platform";
import { readSymbols, type Sighting } from "./read-symbols";

/** A small phone's width in pixels. */
const SCREEN_WIDTH = 720;

/** Paints a drawing as a screen would and reads it back. Gives nothing unless it holds the very same bytes. */
export async function readBack(
  platform: Platform,
  drawing: CodeDrawing,
  expected: Barcode,
): Promise<Sighting | undefined> {
  const scale = SCREEN_WIDTH / drawing.width;
  const screen = createPaper(platform, SCREEN_WIDTH, drawing.height * scale);
  screen.scale(scale, scale);
  if (drawing.kind === "vector") screen.fill(new Path2D(pathOf(drawing)));
  else screen.drawImage(await platform.decodeImage(fromBase64(drawing.pngBase64)), 0, 0);
  const sightings = await readSymbols(platform, takePixels(screen), [expected.format]);
  return sightings.find(({ barcode }) => barcode && isSameBarcode(barcode, expected));
}
