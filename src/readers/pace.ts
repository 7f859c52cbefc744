import { breathe } from "../domain/task";
import { LIMITS } from "./limits";

/** Keeps a reading from holding the screen, and ends it on cancellation or when its time is up. */
export function startPace(signal: AbortSignal | undefined) {
  let hasStopped = signal?.aborted ?? false;
  let stop = () => {};
  const stopped = new Promise<void>((resolve) => {
    stop = () => {
      hasStopped = true;
      resolve();
    };
  });
  const deadline = setTimeout(stop, LIMITS.seconds * 1000);
  signal?.addEventListener("abort", stop);
  return {
    mayGoOn: () => breathe().then(() => !hasStopped),
    /** False when the work was stopped first. It is not waited for then, as the engine may hang. */
    async completes(work: Promise<void>): Promise<boolean> {
      try {
        await Promise.race([work, stopped]);
        return !hasStopped;
      } finally {
        clearTimeout(deadline);
        signal?.removeEventListener("abort", stop);
      }
    },
  };
}
