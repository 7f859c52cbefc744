import pLimit from "p-limit";
import { pagePath } from "../../domain/documents/paths";
import type { Attachment } from "../../domain/records/attachment";
import type { PdfDocument } from "../../ports/document-engine";
import type { Needs } from "../app-context";
import { LockedPdf } from "./examination";
import { readOriginal, writeUnlessDeleted } from "./prepare";

export interface Pages {
  /**
   * The path in the FileStore of a page's image, rendered first if need be. Abort the signal when the page
   * scrolls away: if its turn has not come, it is skipped and gives nothing.
   */
  imagePath(page: number, signal?: AbortSignal): Promise<string | undefined>;
  close(): Promise<void>;
}

/** The pages of a PDF, or the one of a picture. The engine starts only for a page never shown before. */
export function openPages(app: Needs<"store" | "files" | "engine">, attachment: Attachment): Pages {
  const oneAtATime = pLimit(1);
  let pdf: PdfDocument | "locked" | undefined;
  let isClosed = false;

  async function render(page: number, path: string): Promise<void> {
    pdf ??= await app.engine.openPdf((await readOriginal(app, attachment)).bytes, attachment.password);
    if (pdf === "locked") throw new LockedPdf();
    const image = await pdf.render(page);
    await writeUnlessDeleted(app, attachment, () =>
      app.files.write(path, image).catch(async (error: unknown) => {
        // Half an image would be taken for the page from then on.
        await app.files.remove(path);
        throw error;
      }),
    );
  }

  return {
    async imagePath(page, signal) {
      const { kind, localPath } = attachment;
      if (kind !== "pdf" || !localPath) return localPath;
      const path = pagePath(localPath, page);
      if (await app.files.open(path)) return path;
      return oneAtATime(async () => {
        if (isClosed || signal?.aborted) return undefined;
        if (!(await app.files.open(path))) await render(page, path);
        return path;
      });
    },
    close() {
      isClosed = true;
      return oneAtATime(async () => {
        if (pdf !== "locked") await pdf?.close();
      });
    },
  };
}
