import type { Size } from "../src/domain/documents/prepared";

export type Picture = CanvasImageSource & Size & { close?(): void };

/** The little that differs between the web and Node. */
export interface Platform {
  createCanvas(width: number, height: number): OffscreenCanvas;
  /** Turned as its EXIF orientation says. */
  decodeImage(bytes: Uint8Array): Promise<Picture>;
  /** By a name from assets.ts, such as `cmaps/H.bcmap`. */
  loadAsset(name: string): Promise<Uint8Array<ArrayBuffer>>;
}
