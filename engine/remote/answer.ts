import { reasonOf } from "../../src/domain/refusal";
import { type DocumentEngine, EngineUnavailable, type PdfDocument } from "../../src/ports/document-engine";
import type { EngineCalls, EngineNews, EngineRequest } from "./protocol";

/** The engine's end of the protocol. */
export function answerWith(engine: DocumentEngine): (request: EngineRequest) => Promise<EngineNews> {
  const open = new Map<number, PdfDocument>();
  function pdfOf(handle: number): PdfDocument {
    const pdf = open.get(handle);
    if (!pdf) throw new Error("The PDF is not open");
    return pdf;
  }
  const calls: EngineCalls = {
    ...engine,
    async openPdf(handle, bytes, password) {
      const pdf = await engine.openPdf(bytes, password);
      if (pdf === "locked") return pdf;
      open.set(handle, pdf);
      return pdf.pages;
    },
    text: (handle, page) => pdfOf(handle).text(page),
    codes: (handle, page) => pdfOf(handle).codes(page),
    render: (handle, page) => pdfOf(handle).render(page),
    async close(handle) {
      await open.get(handle)?.close();
      open.delete(handle);
    },
  };
  return async ({ method, args }) => {
    try {
      return { type: "result", value: await Reflect.apply(calls[method], calls, args) };
    } catch (error) {
      return { type: error instanceof EngineUnavailable ? "unavailable" : "failed", reason: reasonOf(error) };
    }
  };
}
