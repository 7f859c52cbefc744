import { MEGABYTE } from "../../src/domain/documents/limits";
import { newId } from "../../src/domain/ids";
import { MINUTE_MS } from "../../src/domain/time/dates";
import type { OutgoingFile } from "../../src/ports/sharing";
import { database } from "./database";
import { below, indexedDbFiles, OUTGOING_FOLDER } from "./files";

const PIECE_BYTES = 4 * MEGABYTE;
// No browser tells a page that its download has ended. This leaves time for a "Save as" dialog and the copying.
const KEPT_MS = 10 * MINUTE_MS;
const EXPIRY_MARK = "/kept-until-";

const files = indexedDbFiles();

/** Removes the pieces of each download once no tab is writing it and its time is up. */
export async function sweepDownloads(): Promise<void> {
  const paths = await files.list(OUTGOING_FOLDER);
  for (const folder of new Set(paths.map((path) => path.slice(0, path.lastIndexOf("/"))))) {
    await navigator.locks.request(folder, { ifAvailable: true }, async (lock) => {
      if (!lock) return;
      const mark = (await files.list(folder)).find((path) => path.includes(EXPIRY_MARK));
      const leftMs = Number(mark?.split(EXPIRY_MARK)[1]) - Date.now();
      // More than the whole time is left only when the clock was set back.
      if (leftMs > 0 && leftMs <= KEPT_MS) setTimeout(() => files.remove(folder), leftMs);
      else await files.remove(folder);
    });
  }
}

/** Resolves to the function that lets go. A tab that closes lets go too. */
const holdLock = (name: string) =>
  new Promise<() => void>((held, failed) => {
    navigator.locks.request(name, () => new Promise<void>((release) => held(release))).catch(failed);
  });

/** A large download goes piece by piece to IndexedDB, whose blobs live on disk, and so stays out of memory. */
export async function startDownload(name: string, mimeType: string): Promise<OutgoingFile> {
  const folder = `${OUTGOING_FOLDER}/${newId()}`;
  const release = await holdLock(folder);
  let storedPieces = 0;
  let chunks: BlobPart[] = [];
  let chunkBytes = 0;
  return {
    async write(chunk) {
      chunks.push(chunk as BlobPart);
      chunkBytes += chunk.length;
      if (chunkBytes < PIECE_BYTES) return;
      const piece = new Blob(chunks);
      chunks = [];
      chunkBytes = 0;
      await (await database()).put("files", piece, `${folder}/${String(storedPieces++).padStart(8, "0")}`);
    },
    async finish() {
      const pieces = await (await database()).getAll("files", below(folder));
      if (pieces.length !== storedPieces)
        throw new Error("Part of the file was deleted while it was written");
      if (storedPieces > 0)
        await files.write(`${folder}${EXPIRY_MARK}${Date.now() + KEPT_MS}`, new Uint8Array());
      const href = URL.createObjectURL(new Blob([...pieces, ...chunks], { type: mimeType }));
      Object.assign(document.createElement("a"), { href, download: name }).click();
      release();
      setTimeout(() => {
        URL.revokeObjectURL(href);
        void files.remove(folder);
      }, KEPT_MS);
    },
    abandon: () => files.remove(folder).finally(release),
  };
}
