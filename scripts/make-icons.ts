// Draws every icon and the splash picture from the SVGs in assets/source.
import { writeFile } from "node:fs/promises";
import { createCanvas, loadImage } from "@napi-rs/canvas";

interface Picture {
  side: number;
  /** Bottom first, each with the share of the side that it spans. */
  layers: Partial<Record<"ground" | "mark" | "silhouette", number>>;
  round?: boolean;
}

// A launcher may mask all outside a circle of 61% (Android) or 80% (the web). The mark fills 86% of its layer.
const ANDROID_SAFE = 0.64;
const WEB_SAFE = 0.86;

const PICTURES: Record<string, Picture> = {
  "assets/icon.png": { side: 1024, layers: { ground: 1, mark: 0.92 } },
  "assets/icon-dark.png": { side: 1024, layers: { mark: 0.92 } },
  "assets/adaptive-foreground.png": { side: 1024, layers: { mark: ANDROID_SAFE } },
  "assets/adaptive-monochrome.png": { side: 1024, layers: { silhouette: ANDROID_SAFE } },
  "assets/notification.png": { side: 96, layers: { silhouette: 1.1 } },
  "assets/splash.png": { side: 1024, layers: { ground: 1, mark: 0.8 }, round: true },
  "web/public/icons/icon-192.png": { side: 192, layers: { ground: 1, mark: WEB_SAFE } },
  "web/public/icons/icon-512.png": { side: 512, layers: { ground: 1, mark: WEB_SAFE } },
};

async function draw(path: string, { side, layers, round }: Picture): Promise<void> {
  const canvas = createCanvas(side, side);
  const pen = canvas.getContext("2d");
  pen.imageSmoothingQuality = "high";
  if (round) {
    pen.arc(side / 2, side / 2, side / 2, 0, 2 * Math.PI);
    pen.clip();
  }
  for (const [name, share] of Object.entries(layers)) {
    const margin = (side * (1 - share)) / 2;
    pen.drawImage(await loadImage(`assets/source/${name}.svg`), margin, margin, side * share, side * share);
  }
  await writeFile(path, await canvas.encode("png"));
}

for (const [path, picture] of Object.entries(PICTURES)) void draw(path, picture);
