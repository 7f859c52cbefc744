import { sumBy } from "es-toolkit/math/sumBy";
import type { Enclosure } from "../../domain/costs/report";
import type { PrintedReceipt, ReceiptContent, ReceiptPicture } from "../../domain/costs/report-receipts";
import { dataUri } from "../../domain/data-uri";
import type { Prepared } from "../../domain/documents/prepared";
import type { Attachment } from "../../domain/records/attachment";
import { Refusal, reasonOf } from "../../domain/refusal";
import { Cancelled, stopIfCancelled, type Task } from "../../domain/task";
import { EngineUnavailable } from "../../ports/document-engine";
import { loadPrepared, loadText } from "../documents/load-prepared";
import { openPages } from "../documents/open-pages";
import { type Preparer, readOriginal } from "../documents/prepare";

/** About 180 dots an inch on paper. */
const PICTURE_SIDE = 1600;
/** The whole report is held in memory, at up to half a megabyte a picture. */
const MAX_PICTURES = 200;
/** Some ten pages. */
const MAX_TEXT_LENGTH = 30_000;

/** One broken receipt should not hold up the report. What would break them all does. */
function asProblem(error: unknown): { problem: string } {
  if (error instanceof Cancelled || error instanceof EngineUnavailable) throw error;
  return { problem: reasonOf(error) };
}

async function picturesOf(
  app: Preparer,
  attachment: Attachment,
  sizes: Prepared["pages"],
  beforeEach: () => void,
) {
  const pages = openPages(app, attachment);
  const pictures: ReceiptPicture[] = [];
  try {
    for (const [page, { width, height }] of sizes.entries()) {
      beforeEach();
      const { bytes } = await readOriginal(app, { ...attachment, localPath: await pages.imagePath(page) });
      // Redrawing also drops what a photo tells of where it was taken.
      const uri = dataUri(await app.engine.toJpeg(bytes, PICTURE_SIDE), "image/jpeg");
      pictures.push({ uri, isSlip: attachment.kind === "image" && height > width });
    }
  } finally {
    await pages.close();
  }
  return { pictures };
}

async function textOf(app: Preparer, attachment: Attachment): Promise<ReceiptContent> {
  const text = (await loadText(app, attachment)).trim();
  if (text.length > MAX_TEXT_LENGTH) return { problem: "Its text is too long to print here." };
  return text ? { text } : { problem: "This kind of file cannot be printed here." };
}

/** Makes each document printable: as pictures, as its text, or else as the reason why not. */
export async function printReceipts(
  app: Preparer,
  enclosures: Enclosure[],
  task: Task,
): Promise<PrintedReceipt[]> {
  const opened: (Enclosure & Pick<Prepared, "pages" | "problem">)[] = [];
  for (const enclosure of enclosures) {
    stopIfCancelled(task);
    opened.push({
      ...enclosure,
      pages: [],
      ...(await loadPrepared(app, enclosure.attachment).catch(asProblem)),
    });
  }
  const pictureCount = sumBy(opened, ({ pages }) => pages.length);
  if (pictureCount > MAX_PICTURES) {
    throw new Refusal(
      `A report can hold ${MAX_PICTURES} pages of receipts`,
      `These have ${pictureCount}. Print the costs alone, and share the files from Documents.`,
    );
  }
  let done = 0;
  const printed: PrintedReceipt[] = [];
  for (const { attachment, costs, pages, problem } of opened) {
    const step = () => {
      stopIfCancelled(task);
      task.onProgress?.(done++ / pictureCount, attachment.fileName);
    };
    const read = () =>
      pages.length > 0 ? picturesOf(app, attachment, pages, step) : textOf(app, attachment);
    printed.push({ attachment, costs, ...(problem ? { problem } : await read().catch(asProblem)) });
  }
  return printed;
}
