import type { DocumentEngine } from "../src/ports/document-engine";
import { scanImage, toJpeg } from "./pictures";
import type { Platform } from "./platform";

/** pdf.js and the barcode writer are slow to start, so each waits until it is needed. */
export const createEngine = (platform: Platform): DocumentEngine => ({
  openPdf: async (bytes, password) => (await import("./pdf/open-pdf")).openPdf(platform, bytes, password),
  scanImage: (bytes) => scanImage(platform, bytes),
  toJpeg: (bytes, maxSide) => toJpeg(platform, bytes, maxSide),
  drawCode: async (barcode) => (await import("./codes/encode")).drawCode(platform, barcode),
});
