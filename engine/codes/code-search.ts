import { isSameBarcode } from "../../src/domain/tickets/barcode";
import type { FoundCode } from "../../src/ports/document-engine";
import { createPaper, type Surface, takePixels } from "../canvas";
import { type Box, boxAround, centreOf, contains, grow, longerSide } from "../geometry";
import type { Platform } from "../platform";
import { readSymbols } from "./read-symbols";
import { redraw } from "./redraw";

/** Paints a page or a picture in its own units, on a surface that is already scaled and clipped. */
export type Painter = (surface: Surface, scale: number) => Promise<void> | void;

/** The size in pixels at which even the densest symbol has several for each module. */
export const CLOSE_UP_SIDE = 1200;
// Gives a quiet zone to a code that reaches the edge.
const BORDER_PIXELS = 24;
const MAX_CLOSE_UPS = 8;

interface Find extends FoundCode {
  box: Box;
}

/** Codes beside each other go from left to right, others from top to bottom. */
function inReadingOrder({ box: a }: Find, { box: b }: Find): number {
  const below = centreOf(a).y - centreOf(b).y;
  return Math.abs(below) < Math.min(a.height, b.height) / 2 ? a.x - b.x : below;
}

/** Gathers the codes of one page or picture over any number of looks at it. */
export class CodeSearch {
  private readonly finds: Find[] = [];
  private readonly doubts: Box[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly paint: Painter,
  ) {}

  async look(area: Box, scale: number): Promise<void> {
    const pixels = await this.pixelsOf(area, scale);
    for (const sighting of await readSymbols(this.platform, pixels)) {
      const { barcode, corners } = sighting;
      const box = boxAround(
        corners.map(({ x, y }) => ({
          x: area.x + (x - BORDER_PIXELS) / scale,
          y: area.y + (y - BORDER_PIXELS) / scale,
        })),
      );
      if (!barcode) {
        this.doubts.push(box);
        continue;
      }
      let find = this.finds.find((known) => isSameBarcode(known, barcode));
      if (!find) {
        find = { ...barcode, box };
        this.finds.push(find);
      }
      if (find.drawing?.kind === "vector") continue;
      find.drawing = (await redraw(this.platform, pixels, sighting, barcode)) ?? find.drawing;
      if (find.drawing?.kind !== "vector") this.doubts.unshift(box);
    }
  }

  foundAny(): boolean {
    return this.finds.length > 0;
  }

  /** Whether the middle of an area is a code that no further look could improve. */
  isSettled(area: Box): boolean {
    return this.finds.some(({ box, drawing }) => drawing?.kind === "vector" && contains(box, centreOf(area)));
  }

  /** Takes a closer look at whatever was seen but not read cleanly. */
  async finish(): Promise<FoundCode[]> {
    const lookedAt: Box[] = [];
    for (const doubt of this.doubts.splice(0)) {
      if (lookedAt.length === MAX_CLOSE_UPS) break;
      if (this.isSettled(doubt) || lookedAt.some((box) => contains(box, centreOf(doubt)))) continue;
      lookedAt.push(doubt);
      const area = grow(doubt, longerSide(doubt) / 8 + 1);
      await this.look(area, CLOSE_UP_SIDE / longerSide(area));
    }
    return this.finds.sort(inReadingOrder).map(({ format, bytes, drawing }) => ({ format, bytes, drawing }));
  }

  private async pixelsOf({ x, y, width, height }: Box, scale: number): Promise<ImageData> {
    const paper = createPaper(
      this.platform,
      width * scale + 2 * BORDER_PIXELS,
      height * scale + 2 * BORDER_PIXELS,
    );
    paper.setTransform(scale, 0, 0, scale, BORDER_PIXELS - x * scale, BORDER_PIXELS - y * scale);
    paper.rect(x, y, width, height);
    paper.clip();
    await this.paint(paper, scale);
    return takePixels(paper);
  }
}
