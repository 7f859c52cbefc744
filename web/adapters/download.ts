import { newId } from "../../src/domain/ids";
import type { OutgoingFile } from "../../src/ports/sharing";
import { database } from "./database";
import { below, indexedDbFiles, OUTGOING_FOLDER } from "./files";

/** Chunks go to IndexedDB, whose blobs live on disk, so a download of any size stays out of memory. */
export async function startDownload(name: string, mimeType: string): Promise<OutgoingFile> {
  const files = indexedDbFiles();
  const folder = `${OUTGOING_FOLDER}/${newId()}`;
  let chunks = 0;
  return {
    write: (chunk) => files.write(`${folder}/${String(chunks++).padStart(8, "0")}`, chunk),
    async finish() {
      const blob = new Blob(await (await database()).getAll("files", below(folder)), { type: mimeType });
      Object.assign(document.createElement("a"), { href: URL.createObjectURL(blob), download: name }).click();
    },
    abandon: () => files.remove(folder),
  };
}
