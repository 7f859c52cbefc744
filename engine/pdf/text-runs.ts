import { type PDFPageProxy, Util } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { TextRun } from "../../src/ports/document-engine";
import { placedBox } from "../geometry";

type TextContent = Awaited<ReturnType<PDFPageProxy["getTextContent"]>>;

export async function textRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const viewport = page.getViewport({ scale: 1 });
  // getTextContent iterates over a stream, which Safari cannot do.
  const reader: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  const runs: TextRun[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if (!("str" in item) || item.str.trim() === "") continue;
      // The matrix already holds the font's size, which the item's own measures repeat.
      const [a, b, c, d] = item.transform;
      const [width, height] = [item.width / Math.hypot(a, b) || 0, item.height / Math.hypot(c, d) || 0];
      const placement = Util.transform(viewport.transform, item.transform);
      runs.push({ text: item.str, ...placedBox(placement, width, item.dir === "ttb" ? -height : height) });
    }
  }
  return runs;
}
