import { filesIn } from "../../domain/backup/contents";
import { sniffFile } from "../../domain/documents/file-type";
import { newId } from "../../domain/ids";
import { freshRecord } from "../../domain/records/fresh-record";
import { emptyTripRecord } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { breathe, type Task } from "../../domain/task";
import { readFile } from "../../ports/file-store";
import { RECOVERY_KEY, type Recovery } from "../../store/root";
import type { Needs } from "../app-context";
import { deviceToday, deviceZone } from "../device-time";
import { sendFile } from "../send-file";

export interface StorageFindings {
  recovery?: Recovery;
  damagedKeys: string[];
  unknownFiles: string[];
}

const FILES_ACCOUNTED_KEY = "files-accounted-for";
// A phone lists folders on the thread that draws. More files than this are listed only when there is cause.
const FILES_LISTED_UNASKED = 100;

export async function inspectStorage({
  store,
  keyValues,
}: Needs<"store" | "keyValues">): Promise<StorageFindings> {
  await store.refresh();
  const [recovery, wereAccounted] = await keyValues.getMany([RECOVERY_KEY, FILES_ACCOUNTED_KEY]);
  const damagedKeys = store.damaged().map(({ key }) => key);
  const hasManyFiles = filesIn(store.library()).length > FILES_LISTED_UNASKED;
  const isTrusted = hasManyFiles && wereAccounted && !recovery && damagedKeys.length === 0;
  const unknownFiles = isTrusted ? [] : await store.unknownFiles();
  if (unknownFiles.length > 0) await keyValues.remove([FILES_ACCOUNTED_KEY]);
  else if (hasManyFiles && !wereAccounted) await keyValues.set(FILES_ACCOUNTED_KEY, "yes").catch(() => {});
  return { recovery: recovery as Recovery | undefined, damagedKeys, unknownFiles };
}

export const acknowledgeRecovery = ({ keyValues }: Needs<"keyValues">) => keyValues.remove([RECOVERY_KEY]);

async function describeFile({ files }: Needs<"files">, localPath: string) {
  const bytes = (await readFile(files, localPath)) ?? new Uint8Array();
  return { ...sniffFile(localPath, bytes), localPath, sizeBytes: bytes.length };
}

/** Makes a trip of the unknown files, where they can be looked at. Resolves to its id. */
export async function recoverFiles(app: Needs<"store" | "files" | "clock" | "device">, task: Task = {}) {
  const today = deviceToday(app);
  const record = emptyTripRecord({
    ...freshRecord(app.clock.now()),
    destination: "Recovered files",
    startDate: today,
    endDate: today,
    homeTimeZone: deviceZone(app),
    isFavorite: false,
  });
  const { id: tripId, createdAt: addedAt } = record.trip;
  const paths = await app.store.unknownFiles();
  for (const [index, path] of paths.entries()) {
    task.onProgress?.(index / paths.length);
    await breathe(task);
    // One that is no document stays unknown.
    const described = await describeFile(app, path).catch(() => undefined);
    if (!described) continue;
    const { extension, ...file } = described;
    const fileName = `Recovered ${record.attachments.length + 1}.${extension}`;
    record.attachments.push({ ...file, id: newId(), tripId, fileName, addedAt });
  }
  if (record.attachments.length === 0) throw new Refusal("These files are too damaged to open");
  await app.store.commit(({ trips }) => trips.unshift(record));
  return tripId;
}

/** Hands over the damaged records' text as it is stored, from which details can still be read. */
export async function sendDamagedRecords(
  { keyValues, sharing }: Needs<"keyValues" | "sharing">,
  keys: string[],
) {
  const texts = await keyValues.getMany(keys);
  const report = keys
    .map((key, index) => `${key}\n${texts[index] ?? "(nothing is left of it)"}\n`)
    .join("\n");
  await sendFile({ sharing }, "Damaged records.txt", "text/plain", new TextEncoder().encode(report));
}
