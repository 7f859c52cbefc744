import type { Size } from "../documents/prepared";
import type { CodeDrawing } from "./barcode";

/** Points for each unit of a drawing that fills `room`. A module gets whole pixels, so that no edge is grey. */
export function codeScale(drawing: CodeDrawing, room: Size, pixelsPerPoint: number): number {
  const fitting = Math.min(room.width / drawing.width, room.height / drawing.height);
  const pixels = Math.floor(fitting * pixelsPerPoint);
  // Rounding down to a single pixel could halve the code.
  return drawing.kind === "vector" && pixels > 1 ? pixels / pixelsPerPoint : fitting;
}
