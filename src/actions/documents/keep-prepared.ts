import { unpreparedByUrgency } from "../../domain/documents/unprepared";
import type { Attachment } from "../../domain/records/attachment";
import { breathe } from "../../domain/task";
import type { Unsubscribe } from "../../ports/coordinator";
import type { Needs } from "../app-context";
import { derive, type LabelsByPath, labelsOf, markPrepared, type Preparer } from "./prepare";

/** Prepares, in the background and next ticket first, every file that is or comes to be without its codes and pages. */
export function keepDocumentsPrepared(app: Preparer & Needs<"clock">): Unsubscribe {
  const tried = new Set<string | undefined>();
  let isWorking = false;
  let isStopped = false;

  /** An edit ends a batch early, since it may bring something more urgent. */
  async function prepareBatch(batch: Attachment[]): Promise<"finished" | "interrupted"> {
    const library = app.store.library();
    const isInterrupted = () => isStopped || app.store.library() !== library;
    const done: LabelsByPath = new Map();
    for (const attachment of batch) {
      if (isInterrupted()) break;
      tried.add(attachment.localPath);
      // A failure is met again, and shown, when the file is opened. The next launch retries it too.
      const prepared = await derive(app, attachment).catch(() => undefined);
      if (prepared) done.set(attachment.localPath, labelsOf(prepared));
      await breathe();
    }
    const outcome = isInterrupted() ? "interrupted" : "finished";
    await markPrepared(app, done).catch(() => {});
    return outcome;
  }

  async function work(): Promise<void> {
    if (isWorking) return;
    isWorking = true;
    // A ranking and a commit each walk the whole library, so batches double as the files get less urgent.
    for (let batchSize = 1; !isStopped;) {
      const batch = unpreparedByUrgency(app.store.library(), app.clock.now())
        .filter(({ localPath }) => !tried.has(localPath))
        .slice(0, batchSize);
      if (batch.length === 0) break;
      batchSize = (await prepareBatch(batch)) === "finished" ? batchSize * 2 : 1;
    }
    isWorking = false;
  }

  const unsubscribe = app.store.subscribe(() => void work());
  void work();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
