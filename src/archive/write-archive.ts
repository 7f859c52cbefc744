import { type Contents, filesIn, mapAttachments } from "../domain/backup/contents";
import { claimedExtension } from "../domain/documents/file-type";
import { type Pace, pacer } from "../domain/pace";
import type { Attachment } from "../domain/records/attachment";
import { Refusal } from "../domain/refusal";
import { stopIfCancelled, type Task } from "../domain/task";
import { isoInstant } from "../domain/time/dates";
import { bytesSource } from "../ports/file-store";
import type { Services } from "../ports/services";
import { FILES_FOLDER, MANIFEST_NAME } from "./entry-names";
import { InvalidExport } from "./invalid-export";
import { limitPassed, totalSize } from "./limits";
import { encodeManifest } from "./manifest-json";
import { readManifest } from "./read-manifest";
import { writeManifest } from "./write-manifest";
import { type NamedSource, writeZip } from "./write-zip";

type Writer = Pick<Services, "files" | "sharing" | "clock">;

/** A file that this device has lost is left out, so that it cannot keep all the others from a backup. */
async function gatherFiles({ files }: Writer, contents: Contents, pace: Pace) {
  const found = new Map<Attachment, NamedSource>();
  const lost: string[] = [];
  for (const attachment of filesIn(contents)) {
    const source = await files.open(attachment.localPath);
    const name = `${FILES_FOLDER}${found.size + 1}.${claimedExtension(attachment.localPath)}`;
    if (!source?.size) lost.push(attachment.fileName);
    else found.set(attachment, { name, size: source.size, read: (...range) => source.read(...range) });
    await pace();
  }
  const listed = mapAttachments(contents, (attachment) => {
    const entry = found.get(attachment);
    return attachment.localPath
      ? entry && { ...attachment, localPath: entry.name, sizeBytes: entry.size }
      : attachment;
  });
  return { listed, entries: [...found.values()], lost };
}

/** Hands the archive over only when it is whole. Resolves to the names of the files that were not found. */
export async function writeArchive(services: Writer, name: string, contents: Contents, task: Task) {
  const { sharing, clock } = services;
  const now = clock.now();
  const pace = pacer(clock, task);
  const { listed, entries: files, lost } = await gatherFiles(services, contents, pace);
  const records = writeManifest(listed, now);
  const manifest = { name: MANIFEST_NAME, ...bytesSource(await encodeManifest(records, pace)) };
  const entries = [manifest, ...files];
  const unpackedBytes = totalSize(entries);

  const passed = limitPassed({
    unpackedBytes,
    files: files.length,
    manifestBytes: manifest.size,
    trips: listed.trips.length,
  });
  if (passed)
    throw new Refusal("This is too much for one export", `${passed} Export the trips one at a time.`);
  // The time to learn that a backup cannot be restored is while the records can still be put right.
  await readManifest(records, isoInstant(now), pace).catch((error) => {
    throw error instanceof InvalidExport
      ? new Refusal("Correct this record, then export again", error.detail)
      : error;
  });

  const output = await sharing.createFile(name, "application/zip");
  try {
    await writeZip(entries, output, new Date(now), pacer(clock, task, unpackedBytes));
    stopIfCancelled(task);
    await output.finish();
  } catch (error) {
    await output.abandon().catch(() => {});
    throw error;
  }
  return lost;
}
