export type CodeFormat = "aztec" | "pdf417" | "qr" | "datamatrix" | "code128";

/** Rail codes are binary, so a payload is never turned into text to be kept. */
export interface Barcode {
  format: CodeFormat;
  bytes: Uint8Array;
}

/** A code ready to show, quiet zone included, which has been seen to decode to its barcode's bytes. */
export type CodeDrawing =
  /** `path` is SVG path data for the dark modules, in a box of `width` by `height` modules. */
  | { kind: "vector"; width: number; height: number; path: string }
  | { kind: "crop"; width: number; height: number; pngBase64: string };

export const isSameBarcode = (a: Barcode, b: Barcode): boolean =>
  a.format === b.format &&
  a.bytes.length === b.bytes.length &&
  a.bytes.every((byte, at) => byte === b.bytes[at]);
