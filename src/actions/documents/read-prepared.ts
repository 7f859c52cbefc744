import { decodeText } from "../../domain/decode-text";
import { preparedPath, textPath } from "../../domain/documents/paths";
import type { Prepared } from "../../domain/documents/prepared";
import { jsonOrNothing } from "../../domain/json";
import type { Attachment } from "../../domain/records/attachment";
import { readFile } from "../../ports/file-store";
import type { Needs } from "../app-context";

/** Only reads, so it is safe while the store is locked. Gives nothing when it is missing or damaged. */
export async function readPrepared(
  { files }: Needs<"files">,
  { localPath }: Attachment,
): Promise<Prepared | undefined> {
  const bytes = localPath ? await readFile(files, preparedPath(localPath)) : undefined;
  return bytes && (jsonOrNothing(decodeText(bytes)) as Prepared | undefined);
}

/** The text found in a file when it was prepared. Empty before that, and for a file without any. */
export async function readPreparedText(
  { files }: Needs<"files">,
  { localPath }: Attachment,
): Promise<string> {
  const bytes = localPath ? await readFile(files, textPath(localPath)) : undefined;
  return bytes ? decodeText(bytes) : "";
}
