export type CodeFormat = "aztec" | "pdf417" | "qr" | "datamatrix" | "code128";

/** Rail codes are binary, so a payload is never turned into text to be kept. */
export interface Barcode {
  format: CodeFormat;
  bytes: Uint8Array;
}

/** Measured in modules. */
export interface VectorDrawing {
  kind: "vector";
  width: number;
  height: number;
  /** The quiet zone. */
  margin: number;
  rowHeight: number;
  /** In hexadecimal, four modules to a digit, with 1 for dark. */
  rows: string[];
}

/** A code ready to show, quiet zone included, which has been seen to decode to its barcode's bytes. */
export type CodeDrawing = VectorDrawing | { kind: "crop"; width: number; height: number; pngBase64: string };

/** SVG path data for the dark modules. */
export function pathOf({ margin, rowHeight, rows }: VectorDrawing): string {
  let path = "";
  rows.forEach((row, rowIndex) => {
    const modules = row.replace(/./g, (digit) => Number.parseInt(digit, 16).toString(2).padStart(4, "0"));
    const y = margin + rowIndex * rowHeight;
    for (const { 0: run, index } of modules.matchAll(/1+/g)) {
      path += `M${margin + index} ${y}h${run.length}v${rowHeight}h-${run.length}z`;
    }
  });
  return path;
}

export const isSameBarcode = (a: Barcode, b: Barcode): boolean =>
  a.format === b.format &&
  a.bytes.length === b.bytes.length &&
  a.bytes.every((byte, at) => byte === b.bytes[at]);
