import { readFile } from "node:fs/promises";
import { createCanvas, loadImage, Path2D } from "@napi-rs/canvas";
import type { DocumentEngine } from "../src/ports/document-engine";
import { assetPaths } from "./assets";
import { createEngine } from "./create-engine";
import type { Picture } from "./platform";

/** The engine for scripts and tests. Its canvas has the browser's interface under types of its own. */
export function nodeEngine(): DocumentEngine {
  Object.assign(globalThis, { Path2D });
  return createEngine({
    createCanvas: (width, height) => createCanvas(width, height) as unknown as OffscreenCanvas,
    decodeImage: async (bytes) => (await loadImage(Buffer.from(bytes))) as unknown as Picture,
    async loadAsset(name) {
      const path = assetPaths().get(name);
      if (!path) throw new Error(`The engine has no ${name}`);
      return new Uint8Array(await readFile(path));
    },
  });
}
