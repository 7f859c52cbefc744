import { unpreparedByUrgency } from "../../domain/documents/unprepared";
import { breathe } from "../../domain/task";
import type { Unsubscribe } from "../../ports/coordinator";
import type { Needs } from "../app-context";
import { type Preparer, prepare } from "./prepare";

/** Prepares, in the background and next ticket first, every file that is or comes to be without its codes and pages. */
export function keepDocumentsPrepared(app: Preparer & Needs<"clock">): Unsubscribe {
  const tried = new Set<string | undefined>();
  let isWorking = false;
  let isStopped = false;

  const mostUrgent = () =>
    unpreparedByUrgency(app.store.library(), app.clock.now()).find(({ localPath }) => !tried.has(localPath));

  async function work(): Promise<void> {
    if (isWorking) return;
    isWorking = true;
    for (let next = mostUrgent(); next && !isStopped; next = mostUrgent()) {
      tried.add(next.localPath);
      // A failure is met again, and shown, when the file is opened. The next launch retries it too.
      await prepare(app, next).catch(() => {});
      await breathe();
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
