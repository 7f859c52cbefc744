import type { Size } from "../domain/documents/prepared";
import type { Barcode, CodeDrawing } from "../domain/tickets/barcode";

/** In points, from the top left of the page as it is shown. */
export interface TextRun extends Size {
  text: string;
  x: number;
  y: number;
}

export interface FoundCode extends Barcode {
  /** Absent when no drawing of it decoded to the same bytes. */
  drawing?: CodeDrawing;
}

/** Pages count from 0. */
export interface PdfDocument {
  pages: Size[];
  text(page: number): Promise<TextRun[]>;
  codes(page: number): Promise<FoundCode[]>;
  /** An image file, sharp enough to zoom into and scan from. */
  render(page: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface DocumentEngine {
  /** "locked" when the password is missing or wrong. Rejects when the file is no readable PDF. */
  openPdf(bytes: Uint8Array, password?: string): Promise<PdfDocument | "locked">;
  /** Rejects when the picture cannot be decoded. */
  scanImage(bytes: Uint8Array): Promise<{ size: Size; codes: FoundCode[] }>;
  /** An upright JPEG whose longer side is at most `maxSide` pixels. */
  toJpeg(bytes: Uint8Array, maxSide: number): Promise<Uint8Array>;
  /** Makes a symbol for a payload that came without one, as a Wallet pass's does. */
  drawCode(barcode: Barcode): Promise<CodeDrawing | undefined>;
}

/** The engine could not be started. It says nothing about the file, which is worth trying again later. */
export class EngineUnavailable extends Error {}
