import type { Size } from "../src/domain/documents/prepared";
import type { Platform } from "./platform";

export type Surface = OffscreenCanvasRenderingContext2D;

const JPEG_QUALITY = 0.9;
// The largest texture that older phones can show.
const MAX_SIDE = 8192;

export function createSurface(platform: Platform, width: number, height: number): Surface {
  const canvas = platform.createCanvas(Math.max(1, Math.round(width)), Math.max(1, Math.round(height)));
  const surface = canvas.getContext("2d", { willReadFrequently: true });
  if (!surface) throw new Error("There is not enough memory to draw it");
  return surface;
}

/** White, since a code on a transparent ground would otherwise be read as black on black. */
export function createPaper(platform: Platform, width: number, height: number): Surface {
  const surface = createSurface(platform, width, height);
  surface.fillStyle = "#fff";
  surface.fillRect(0, 0, surface.canvas.width, surface.canvas.height);
  surface.fillStyle = "#000";
  surface.imageSmoothingQuality = "high";
  return surface;
}

/** Safari caps the memory of all canvases together, and is slow to collect those that keep their size. */
export function discard(canvas: Size): void {
  canvas.width = 1;
  canvas.height = 1;
}

/** Uses the surface up. */
export function takePixels(surface: Surface): ImageData {
  const { data, width, height, colorSpace } = surface.getImageData(
    0,
    0,
    surface.canvas.width,
    surface.canvas.height,
  );
  discard(surface.canvas);
  // A plain object: the real one's members are native calls, too slow to make for every pixel.
  return { data, width, height, colorSpace };
}

/** Uses the surface up. */
export async function takeFile({ canvas }: Surface, type: "image/png" | "image/jpeg"): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  discard(canvas);
  return new Uint8Array(await blob.arrayBuffer());
}

/** The scale at which something covers about so many pixels. */
export const scaleForArea = ({ width, height }: Size, pixels: number): number =>
  Math.min(Math.sqrt(pixels / (width * height)), MAX_SIDE / Math.max(width, height));
