import { unzipSync } from "fflate";
import type { Platform } from "./platform";

/** For a browser's worker and a phone's WebView. `loadPack` gives the zip of one folder of assets. */
export const webPlatform = (loadPack: (folder: string) => Promise<Uint8Array>): Platform => ({
  createCanvas: (width, height) => new OffscreenCanvas(width, height),
  decodeImage: (bytes) => createImageBitmap(new Blob([bytes as BlobPart])),
  async loadAsset(name) {
    const pack = await loadPack(name.slice(0, name.indexOf("/")));
    const asset = unzipSync(pack, { filter: (entry) => entry.name === name })[name];
    if (!asset) throw new Error(`The engine has no ${name}`);
    return asset as Uint8Array<ArrayBuffer>;
  },
});
