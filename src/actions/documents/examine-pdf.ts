import { Refusal } from "../../domain/refusal";
import { stopIfCancelled, type Task } from "../../domain/task";
import { type DocumentEngine, EngineUnavailable, type PdfDocument } from "../../ports/document-engine";
import { pageText } from "../../readers/text/page-text";
import { readText } from "../../readers/text/read-text";
import { type Examination, type ExamineOptions, LockedPdf } from "./examination";
import type { PlacedCode } from "./label-codes";

const FIRST_PAGES_RENDERED = 2;
/** With those that carry a code, which are the ones opened in a hurry. */
const MAX_PAGES_RENDERED = 16;
/** Spares a guidebook a minute of searching, while a stack of tickets is searched to its end. */
const MAX_PAGES_WITHOUT_CODE = 20;
const THUMBNAIL_SIDE = 320;

async function unlock(engine: DocumentEngine, bytes: Uint8Array, options: ExamineOptions) {
  let { password } = options;
  for (let wasWrong = false; ; wasWrong = true) {
    const pdf = await engine.openPdf(bytes, password);
    if (pdf !== "locked") return { pdf, password };
    password = await options.askPassword?.({ wasWrong });
    if (password === undefined) throw new LockedPdf();
  }
}

async function examinePages(pdf: PdfDocument, task: Task) {
  const pageImages = new Map<number, Uint8Array>();
  const texts: string[] = [];
  const codes: PlacedCode[] = [];
  for (const page of pdf.pages.keys()) {
    stopIfCancelled(task);
    try {
      if (page < FIRST_PAGES_RENDERED) pageImages.set(page, await pdf.render(page));
      const text = pageText(await pdf.text(page));
      texts.push(text);
      const isSearched = page <= (codes.at(-1)?.at ?? -1) + MAX_PAGES_WITHOUT_CODE;
      const found = isSearched ? await pdf.codes(page) : [];
      for (const code of found)
        codes.push({ ...code, at: page, readBeside: (today) => readText(text, { today }) });
      if (found.length > 0 && !pageImages.has(page) && pageImages.size < MAX_PAGES_RENDERED) {
        pageImages.set(page, await pdf.render(page));
      }
    } catch (error) {
      if (pageImages.size === 0 || error instanceof EngineUnavailable) throw error;
      // A broken page of small print must not cost the traveler the tickets before it.
      break;
    }
    task.onProgress?.((page + 1) / pdf.pages.length);
  }
  return { pageImages, codes, text: texts.join("\n\n") };
}

export async function examinePdf(
  engine: DocumentEngine,
  bytes: Uint8Array,
  options: ExamineOptions,
): Promise<Examination> {
  const { pdf, password } = await unlock(engine, bytes, options);
  try {
    const contents = await examinePages(pdf, options);
    const firstPage = contents.pageImages.get(0);
    if (!firstPage) throw new Refusal("It has no pages");
    return {
      ...contents,
      pages: pdf.pages,
      password,
      thumbnail: await engine.toJpeg(firstPage, THUMBNAIL_SIDE),
    };
  } finally {
    await pdf.close();
  }
}
