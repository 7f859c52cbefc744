import type { CodeFormat, VectorDrawing } from "../../src/domain/tickets/barcode";

/** Rows of modules or pixels, 1 for dark and 0 for light. */
export type Grid = Uint8Array[];

/** In modules. Each is at least what the format's standard asks for. */
const QUIET_ZONE: Record<CodeFormat, number> = { aztec: 2, datamatrix: 2, qr: 4, pdf417: 4, code128: 10 };

const PDF417_ROW_HEIGHT = 3;
export const LINEAR_CODE_ASPECT = 3;

export const widthOf = (grid: Grid): number => grid[0]?.length ?? 0;

export const gridOf = (cells: Uint8Array, width: number): Grid =>
  Array.from({ length: cells.length / width }, (_, row) => cells.subarray(row * width, (row + 1) * width));

/** Where each dark run of a row starts and ends, in turn. */
export function edgesOf(row: Uint8Array): number[] {
  const edges: number[] = [];
  for (let x = 0; x <= row.length; x++) if ((row[x] ?? 0) !== edges.length % 2) edges.push(x);
  return edges;
}

/** The row with these widths of bar, space, bar and so on. */
export const rowOfRuns = (widths: number[]): Uint8Array =>
  Uint8Array.from(widths.flatMap((width, index) => Array<number>(width).fill(1 - (index % 2))));

function rowHeightOf(format: CodeFormat, modules: Grid): number {
  if (format === "code128") return Math.round(widthOf(modules) / LINEAR_CODE_ASPECT);
  return format === "pdf417" ? PDF417_ROW_HEIGHT : 1;
}

const toHex = (row: Uint8Array): string =>
  row.join("").replace(/.{1,4}/g, (four) => Number.parseInt(four.padEnd(4, "0"), 2).toString(16));

export function vectorDrawing(format: CodeFormat, modules: Grid): VectorDrawing {
  const margin = QUIET_ZONE[format];
  const rowHeight = rowHeightOf(format, modules);
  return {
    kind: "vector",
    width: widthOf(modules) + 2 * margin,
    height: modules.length * rowHeight + 2 * margin,
    margin,
    rowHeight,
    rows: modules.map(toHex),
  };
}
