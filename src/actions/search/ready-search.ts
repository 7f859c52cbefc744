import { chunk } from "es-toolkit/array/chunk";
import type { Attachment } from "../../domain/records/attachment";
import type { TripRecord } from "../../domain/records/library";
import { distinctWords } from "../../domain/search/matching";
import { candidatesIn } from "../../domain/search/search-trips";
import { breathe, type Task } from "../../domain/task";
import type { Needs } from "../app-context";
import { readPreparedText } from "../documents/read-prepared";

const TRIPS_AT_A_TIME = 10;

/** Adds the words inside each of these files to `fileWords`. */
export async function readFileWords(
  app: Needs<"files">,
  attachments: Attachment[],
  fileWords: Map<string, string>,
): Promise<void> {
  const reading = attachments.map(async (attachment) => {
    const { localPath, prepared } = attachment;
    if (!localPath || !prepared || fileWords.has(localPath)) return;
    fileWords.set(localPath, distinctWords(await readPreparedText(app, attachment)));
  });
  await Promise.all(reading);
}

/** Runs while the search screen is open, never at launch. It fills `fileWords` with the words inside each file. */
export async function readySearch(
  app: Needs<"files">,
  records: readonly TripRecord[],
  fileWords: Map<string, string>,
  task: Task = {},
): Promise<void> {
  const batches = chunk(records, TRIPS_AT_A_TIME);
  for (const batch of batches) {
    batch.forEach(candidatesIn);
    await breathe(task);
  }
  for (const [index, batch] of batches.entries()) {
    task.onProgress?.(index / batches.length);
    const attachments = batch.flatMap((record) => record.attachments);
    await readFileWords(app, attachments, fileWords);
    await breathe(task);
  }
  task.onProgress?.(1);
}
