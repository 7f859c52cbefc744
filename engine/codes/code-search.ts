import { isSameBarcode } from "../../src/domain/tickets/barcode";
import type { FoundCode } from "../../src/ports/document-engine";
import { createPaper, type Surface, takePixels } from "../canvas";
import { type Box, boxAround, centreOf, contains, grow, longerSide } from "../geometry";
import type { Platform } from "../platform";
import { readSymbols, type Sighting } from "./read-symbols";
import { redraw } from "./redraw";
import { printCrop, straighten } from "./straighten";

/** Paints a page or a picture in its own units, on a surface that is already scaled and clipped. */
type Painter = (surface: Surface, scale: number) => Promise<void> | void;

/** The size in pixels at which even the densest symbol has several for each module. */
export const CLOSE_UP_SIDE = 1200;
// Gives a quiet zone to a code that reaches the edge.
const BORDER_PIXELS = 24;
const MAX_DOUBTS = 8;

/** For PDF417 and Code 128, which are read only when they are dark on light and lie nearly straight. */
export interface Twist {
  degrees?: number;
  negative?: boolean;
}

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

  async look(area: Box, scale: number, twist?: Twist): Promise<void> {
    const { pixels, toOwnUnits } = await this.view(area, scale, twist);
    for (const sighting of await readSymbols(this.platform, pixels, twist && ["pdf417", "code128"])) {
      const box = boxAround(sighting.corners.map((corner) => toOwnUnits.transformPoint(corner)));
      await this.keep(pixels, sighting, box);
      if (sighting.barcode || this.doubts.length >= MAX_DOUBTS) continue;
      this.doubts.push(box);
      if (sighting.format !== "pdf417" || this.isSettled(box)) continue;
      // A tilted PDF417 is located well but read along the rows of pixels.
      const upright = takePixels(printCrop(this.platform, straighten(pixels, sighting), sighting.format));
      for (const again of await readSymbols(this.platform, upright, [sighting.format]))
        await this.keep(upright, again, box);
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
      if (this.isSettled(doubt) || lookedAt.some((box) => contains(box, centreOf(doubt)))) continue;
      lookedAt.push(doubt);
      const area = grow(doubt, longerSide(doubt) / 8 + 1);
      await this.look(area, CLOSE_UP_SIDE / longerSide(area));
    }
    return this.finds.sort(inReadingOrder).map(({ format, bytes, drawing }) => ({ format, bytes, drawing }));
  }

  private async keep(pixels: ImageData, sighting: Sighting, box: Box): Promise<void> {
    const { barcode } = sighting;
    if (!barcode) return;
    const find: Find = this.finds.find((known) => isSameBarcode(known, barcode)) ?? { ...barcode, box };
    if (!this.finds.includes(find)) this.finds.push(find);
    if (find.drawing?.kind === "vector") return;
    find.drawing = (await redraw(this.platform, pixels, sighting, barcode)) ?? find.drawing;
    if (find.drawing?.kind !== "vector") this.doubts.push(box);
  }

  private async view(area: Box, scale: number, { degrees = 0, negative }: Twist = {}) {
    const paper = createPaper(
      this.platform,
      area.width * scale + 2 * BORDER_PIXELS,
      area.height * scale + 2 * BORDER_PIXELS,
    );
    const centre = centreOf(area);
    paper.translate(paper.canvas.width / 2, paper.canvas.height / 2);
    paper.rotate((degrees * Math.PI) / 180);
    paper.scale(scale, scale);
    paper.translate(-centre.x, -centre.y);
    const toOwnUnits = paper.getTransform().inverse();
    paper.rect(area.x, area.y, area.width, area.height);
    paper.clip();
    if (negative) paper.globalCompositeOperation = "difference";
    await this.paint(paper, scale);
    return { pixels: takePixels(paper), toOwnUnits };
  }
}
