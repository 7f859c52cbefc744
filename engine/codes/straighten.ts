import type { CodeFormat } from "../../src/domain/tickets/barcode";
import { createPaper, type Surface } from "../canvas";
import { distance, perspectiveOnto } from "../geometry";
import type { Platform } from "../platform";
import { type Grid, gridOf, LINEAR_CODE_ASPECT, widthOf } from "./grid";
import type { Sighting } from "./read-symbols";

const LONGER_SIDE = 960;
// Corners are reported to the pixel, so this much is taken around them lest an outer module be cut.
const SLACK_PIXELS = 1.5;
const NEIGHBOURHOOD = LONGER_SIDE / 8;
// As a share of the width: enough for the smallest usual symbol of each format.
const QUIET_ZONE = { aztec: 0.06, datamatrix: 0.1, qr: 0.19, pdf417: 0.04, code128: 0.12 };

function shadeAt({ data, width, height }: ImageData, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width || y >= height) return 255;
  const at = 4 * (y * width + x);
  return 0.3 * (data[at] ?? 0) + 0.59 * (data[at + 1] ?? 0) + 0.11 * (data[at + 2] ?? 0);
}

function shadeBetweenPixels(pixels: ImageData, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = x - left;
  const above = shadeAt(pixels, left, top) * (1 - across) + shadeAt(pixels, left + 1, top) * across;
  const below = shadeAt(pixels, left, top + 1) * (1 - across) + shadeAt(pixels, left + 1, top + 1) * across;
  return above + (below - above) * (y - top);
}

/** About half of any code is dark, so the mean around a pixel parts ink from paper even under a shadow. */
function darkerThanSurroundings(shades: Float32Array, width: number, height: number): Grid {
  const sums = new Float64Array((width + 1) * (height + 1));
  const sumTo = (x: number, y: number) => sums[y * (width + 1) + x] ?? 0;
  for (let y = 0; y < height; y++) {
    let rowSum = 0;
    for (let x = 0; x < width; x++) {
      rowSum += shades[y * width + x] ?? 0;
      sums[(y + 1) * (width + 1) + x + 1] = rowSum + sumTo(x + 1, y);
    }
  }
  const cells = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const top = Math.max(0, y - NEIGHBOURHOOD);
    const bottom = Math.min(height, y + NEIGHBOURHOOD);
    for (let x = 0; x < width; x++) {
      const left = Math.max(0, x - NEIGHBOURHOOD);
      const right = Math.min(width, x + NEIGHBOURHOOD);
      const sum = sumTo(right, bottom) - sumTo(left, bottom) - sumTo(right, top) + sumTo(left, top);
      cells[y * width + x] = (shades[y * width + x] ?? 0) < sum / ((right - left) * (bottom - top)) ? 1 : 0;
    }
  }
  return gridOf(cells, width);
}

/** The symbol alone: upright, free of perspective, and pure black on white. */
export function straighten(pixels: ImageData, { corners, lightOnDark, format }: Sighting): Grid {
  const [topLeft, topRight, , bottomLeft] = corners;
  const seenWidth = distance(topLeft, topRight) + 1;
  const seenHeight = distance(topLeft, bottomLeft) + 1;
  const isLinear = format === "code128";
  const aspect = isLinear ? LINEAR_CODE_ASPECT : seenWidth / seenHeight;
  const width = Math.ceil(LONGER_SIDE * Math.min(1, aspect));
  const height = Math.ceil(width / aspect);
  const slackAcross = SLACK_PIXELS / seenWidth;
  const slackDown = isLinear ? 0 : SLACK_PIXELS / seenHeight;
  const toPixels = perspectiveOnto(corners);
  const shades = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const down = (row / height) * (1 + 2 * slackDown) - slackDown;
    for (let column = 0; column < width; column++) {
      const { x, y } = toPixels((column / width) * (1 + 2 * slackAcross) - slackAcross, down);
      const shade = shadeBetweenPixels(pixels, x, y);
      shades[row * width + column] = lightOnDark ? 255 - shade : shade;
    }
  }
  return darkerThanSurroundings(shades, width, height);
}

/** A straightened symbol on paper, with its quiet zone. */
export function printCrop(platform: Platform, symbol: Grid, format: CodeFormat): Surface {
  const margin = Math.round(widthOf(symbol) * QUIET_ZONE[format]);
  const paper = createPaper(platform, widthOf(symbol) + 2 * margin, symbol.length + 2 * margin);
  const pixels = paper.getImageData(margin, margin, widthOf(symbol), symbol.length);
  const { data } = pixels;
  let at = 0;
  for (const row of symbol) {
    for (const dark of row) {
      if (dark) data[at] = data[at + 1] = data[at + 2] = 0;
      at += 4;
    }
  }
  paper.putImageData(pixels, margin, margin);
  return paper;
}
