import type { ByteSource, FileStore } from "../../src/ports/file-store";
import type { IncomingFile } from "../../src/ports/pickers";
import { database, putDurably } from "./database";

/** Holds downloads while they are written. */
export const OUTGOING_FOLDER = "outgoing";

// "0" is the character after "/".
export const below = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

const blobSource = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

export const incomingFile = (file: File): IncomingFile => ({
  ...blobSource(file),
  name: file.name,
  mimeType: file.type || undefined,
});

async function remove(path: string): Promise<void> {
  const transaction = (await database()).transaction("files", "readwrite");
  await Promise.all([
    transaction.done,
    transaction.store.delete(path),
    transaction.store.delete(below(path)),
  ]);
}

export const indexedDbFiles = (): FileStore => ({
  // With this type a browser never runs a file as a page, even when its address is opened in a tab.
  write: (path, bytes) =>
    putDurably("files", [[path, new Blob([bytes as BlobPart], { type: "application/octet-stream" })]]),
  async open(path) {
    const blob = await (await database()).get("files", path);
    return blob && blobSource(blob);
  },
  async address(path) {
    const blob = await (await database()).get("files", path);
    if (!blob) return undefined;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove,
  list: async (folder) => (await database()).getAllKeys("files", below(folder)),
  clearCaches: () => remove(OUTGOING_FOLDER),
});
