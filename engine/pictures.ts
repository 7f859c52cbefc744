import { imageDimensionsFromData } from "image-dimensions";
import { createPaper, scaleForArea, takeFile } from "./canvas";
import { CLOSE_UP_SIDE, CodeSearch, type Twist } from "./codes/code-search";
import { longerSide } from "./geometry";
import type { Picture, Platform } from "./platform";

const MEGAPIXEL = 1_000_000;
const MAX_MEGAPIXELS = 120;
const FIRST_LOOK_PIXELS = 5 * MEGAPIXEL;
// Safari refuses a canvas above 16.7 million.
const SECOND_LOOK_PIXELS = 14 * MEGAPIXEL;

/** A screenshot in dark mode, or a photo taken by hand. */
const TWISTS: Twist[] = [{ negative: true }, { degrees: 14 }, { degrees: -14 }];

async function withPicture<T>(platform: Platform, bytes: Uint8Array, use: (picture: Picture) => Promise<T>) {
  // A small file can unpack to gigabytes, so its header is read first.
  const stated = imageDimensionsFromData(bytes);
  if (stated && stated.width * stated.height > MAX_MEGAPIXELS * MEGAPIXEL) {
    throw new Error(`It has more than ${MAX_MEGAPIXELS} megapixels`);
  }
  const picture = await platform.decodeImage(bytes).catch(() => {
    throw new Error("It is damaged, or in a format that this device cannot read");
  });
  try {
    return await use(picture);
  } finally {
    picture.close?.();
  }
}

export const scanImage = (platform: Platform, bytes: Uint8Array) =>
  withPicture(platform, bytes, async (picture) => {
    const size = { width: picture.width, height: picture.height };
    const whole = { x: 0, y: 0, ...size };
    const search = new CodeSearch(platform, (surface, scale) => {
      // Smoothing would blur a code that was saved with one pixel for each module.
      surface.imageSmoothingEnabled = scale <= 2 || !Number.isInteger(scale);
      surface.drawImage(picture, 0, 0);
    });
    const enlargement = Math.max(2, Math.floor(CLOSE_UP_SIDE / longerSide(size)));
    const usual = Math.min(1, scaleForArea(size, FIRST_LOOK_PIXELS));
    await search.look(whole, usual);
    if (!search.foundAny())
      await search.look(whole, Math.min(enlargement, scaleForArea(size, SECOND_LOOK_PIXELS)));
    for (const twist of TWISTS) if (!search.foundAny()) await search.look(whole, usual, twist);
    return { size, codes: await search.finish() };
  });

export const toJpeg = (platform: Platform, bytes: Uint8Array, maxSide: number) =>
  withPicture(platform, bytes, (picture) => {
    const scale = Math.min(1, maxSide / longerSide(picture));
    const paper = createPaper(platform, picture.width * scale, picture.height * scale);
    paper.drawImage(picture, 0, 0, paper.canvas.width, paper.canvas.height);
    return takeFile(paper, "image/jpeg");
  });
