import { maxBy } from "es-toolkit/array/maxBy";
import { type Contents, type FileAttachment, filesIn } from "../domain/backup/contents";
import { type FileType, sniffExportedFile } from "../domain/documents/file-type";
import { checkFileSize } from "../domain/documents/limits";
import { pacer } from "../domain/pace";
import { Refusal } from "../domain/refusal";
import type { Task } from "../domain/task";
import { isoInstant } from "../domain/time/dates";
import type { Clock } from "../ports/clock";
import type { ByteSource } from "../ports/file-store";
import { MANIFEST_NAME, manifestFolders, plainEntryName } from "./entry-names";
import { InvalidExport, refusePastLimits } from "./invalid-export";
import { totalSize } from "./limits";
import { decodeManifest } from "./manifest-json";
import { readManifest } from "./read-manifest";
import { readZip, type ZipEntry } from "./read-zip";

/** `bytes` hold only until the returned promise settles. */
type FileTaker = (attachment: FileAttachment, type: FileType, bytes: Uint8Array) => Promise<void>;

export interface OpenArchive {
  contents: Contents;
  /** Unpacks and checks one file after another. */
  unpackFiles(take: FileTaker, task: Task): Promise<void>;
}

/** Holds an imported file to a rule for attached ones. */
function asIfAttached<Result>({ fileName }: FileAttachment, check: () => Result): Result {
  try {
    return check();
  } catch (error) {
    throw error instanceof Refusal
      ? new InvalidExport(`“${fileName}”: ${error.message}. ${error.detail}`)
      : error;
  }
}

function entryFinder(entries: ZipEntry[]): (name: string) => ZipEntry {
  const [folder, ...others] = manifestFolders(entries.map(({ name }) => name));
  if (folder === undefined) throw new InvalidExport(`It holds no ${MANIFEST_NAME}.`);
  if (others.length > 0)
    throw new InvalidExport(`It holds more than one ${MANIFEST_NAME}. Zip each export by itself.`);
  const byName = new Map<string, ZipEntry>();
  for (const entry of entries) {
    if (byName.has(entry.name)) throw new InvalidExport(`It holds two files named “${entry.name}”.`);
    byName.set(entry.name, entry);
  }
  return (name) => {
    const entry = byName.get(folder + plainEntryName(name));
    if (!entry) throw new InvalidExport(`The file “${name}” is missing from it.`);
    return entry;
  };
}

/** Checks all that can be checked without unpacking the files. */
export async function openArchive(source: ByteSource, clock: Clock, task: Task): Promise<OpenArchive> {
  const pace = pacer(clock, task);
  const entries = await readZip(source, pace);
  refusePastLimits({ unpackedBytes: totalSize(entries) });
  const find = entryFinder(entries);
  const manifest = find(MANIFEST_NAME);
  refusePastLimits({ manifestBytes: manifest.size });
  const written = decodeManifest(await manifest.unpack(new Uint8Array(manifest.size), pace));
  const contents = await readManifest(written, isoInstant(clock.now()), pace);

  const files = filesIn(contents).map((attachment) => ({ attachment, ...find(attachment.localPath) }));
  for (const { attachment, size } of files) {
    asIfAttached(attachment, () => checkFileSize(size));
    attachment.sizeBytes = size;
  }
  // Counted again, since many attachments may name one entry.
  refusePastLimits({ files: files.length, unpackedBytes: totalSize(files) });

  async function unpackFiles(take: FileTaker, unpacking: Task) {
    const advance = pacer(clock, unpacking, totalSize(files));
    // One buffer serves every file, so that memory does not wait for the collector.
    const space = new Uint8Array(maxBy(files, ({ size }) => size)?.size ?? 0);
    for (const { attachment, unpack } of files) {
      const bytes = await unpack(space, advance);
      await take(
        attachment,
        asIfAttached(attachment, () => sniffExportedFile(attachment.localPath, attachment.fileName, bytes)),
        bytes,
      );
    }
  }
  return { contents, unpackFiles };
}
