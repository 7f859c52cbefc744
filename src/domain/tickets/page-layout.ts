import type { Size } from "../documents/prepared";

/** A page's size on screen, and the stretch of the list that it takes. */
export interface PageSlot extends Size {
  index: number;
  offset: number;
  length: number;
}

const PAGE_GAP = 8;

/** Pages as wide as the stage, one under the other. A lone page is given the whole stage, to sit in its middle. */
export function layOutPages(pages: readonly Size[], stage: Size): PageSlot[] {
  let end = 0;
  return pages.map((page, index) => {
    const height = Math.round((stage.width * page.height) / page.width);
    const length = pages.length === 1 ? Math.max(height, stage.height) : height + PAGE_GAP;
    end += length;
    return { index, width: stage.width, height, offset: end - length, length };
  });
}

/** The page being read when the list is scrolled this far. */
export const pageAt = (slots: readonly PageSlot[], scrolled: number): number =>
  slots.find(({ offset, length }) => scrolled < offset + length / 2)?.index ?? slots.length - 1;
