import type { TripRecord } from "../../domain/records/library";
import { distinctWords } from "../../domain/search/matching";
import { candidatesIn } from "../../domain/search/search-trips";
import { breathe, type Task } from "../../domain/task";
import type { Needs } from "../app-context";
import { readPreparedText } from "../documents/read-prepared";

const TRIPS_AT_A_TIME = 10;

async function inBatches(
  records: readonly TripRecord[],
  task: Task,
  work: (batch: TripRecord[], fraction: number) => unknown,
) {
  for (let done = 0; done < records.length; done += TRIPS_AT_A_TIME) {
    await work(records.slice(done, done + TRIPS_AT_A_TIME), done / records.length);
    await breathe(task);
  }
}

/** Runs while the search screen is open, never at launch. It fills `fileWords` with the words inside each file. */
export async function readySearch(
  app: Needs<"files">,
  records: readonly TripRecord[],
  fileWords: Map<string, string>,
  task: Task = {},
): Promise<void> {
  await inBatches(records, task, (batch) => batch.map(candidatesIn));
  await inBatches(records, task, (batch, fraction) => {
    task.onProgress?.(fraction);
    const reading = batch
      .flatMap(({ attachments }) => attachments)
      .map(async (attachment) => {
        const { localPath, prepared } = attachment;
        if (!localPath || !prepared || fileWords.has(localPath)) return;
        fileWords.set(localPath, distinctWords(await readPreparedText(app, attachment)));
      });
    return Promise.all(reading);
  });
  task.onProgress?.(1);
}
