import { claimedExtension } from "../domain/documents/file-type";
import type { IncomingFile } from "../ports/pickers";
import { FILES_FOLDER, manifestFolders } from "./entry-names";
import { readZip } from "./read-zip";

const OTHER_ZIP_FORMATS = /^(pkpass|pkpasses|docx|xlsx|pptx)$/;

/** Whether a file is meant as an export. A zip that cannot be opened counts, so that its import names the fault. */
export async function isArchive(file: IncomingFile): Promise<boolean> {
  const extension = claimedExtension(file.name);
  if (OTHER_ZIP_FORMATS.test(extension)) return false;
  if (extension !== "zip" && String.fromCharCode(...(await file.read(0, 4))) !== "PK\x03\x04") return false;
  const entries = await readZip(file).catch(() => undefined);
  if (!entries) return true;
  const names = entries.map(({ name }) => name);
  const [folder] = manifestFolders(names);
  // A Wallet pass has a manifest.json too.
  if (folder !== undefined) return !names.includes(`${folder}pass.json`);
  return names.every((name) => name.startsWith(FILES_FOLDER));
}
