// pdf.js needs these two, which its legacy build leaves out and Node 20 and Safari before 17.4 lack.
import "core-js/actual/array-buffer/transfer-to-fixed-length.js";
import "core-js/actual/promise/with-resolvers.js";
// Loaded this way it parses on the engine's own thread, which is already off the screen's.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";
import { createSurface, discard } from "../canvas";
import type { Platform } from "../platform";

/** SVG filters need a document. Told that there are none, pdf.js does their work on the pixels. */
class NoFilters {
  addFilter = () => "none";
  addAlphaFilter = () => "none";
  addLuminosityFilter = () => "none";
  addKnockoutFilter = () => "none";
  destroy() {}
}

/** Starts pdf.js with nothing that needs a DOM or a network. It runs none of a file's scripts. */
export const loadPdf = (platform: Platform, bytes: Uint8Array, password?: string) =>
  getDocument({
    // A copy, since pdf.js takes the buffer away from its caller.
    data: new Uint8Array(bytes),
    password,
    verbosity: VerbosityLevel.ERRORS,
    disableFontFace: true,
    useWorkerFetch: false,
    FilterFactory: NoFilters,
    CanvasFactory: class {
      create(width: number, height: number) {
        const context = createSurface(platform, width, height);
        return { canvas: context.canvas, context };
      }
      reset({ canvas }: { canvas: OffscreenCanvas }, width: number, height: number) {
        Object.assign(canvas, { width, height });
      }
      destroy({ canvas }: { canvas: OffscreenCanvas }) {
        discard(canvas);
      }
    },
    BinaryDataFactory: class {
      fetch({ kind, filename }: { kind: "cMapUrl" | "standardFontDataUrl" | "wasmUrl"; filename: string }) {
        const folder = { cMapUrl: "cmaps", standardFontDataUrl: "standard_fonts", wasmUrl: "wasm" }[kind];
        return platform.loadAsset(`${folder}/${filename}`);
      }
    },
  });
