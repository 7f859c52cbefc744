import { clamp } from "es-toolkit/math/clamp";
import { formatSize } from "./documents/limits";
import { breathe, stopIfCancelled, type Task } from "./task";
import type { Instant } from "./time/dates";

/** Awaited between small steps of long work. It stops cancelled work, and lets the screen draw now and then. */
export type Pace = (bytesDone?: number) => Promise<void>;

const WORK_MS = { least: 30, most: 3000 };
const WORK_PER_PAUSE = 4;

/** With `totalBytes` it reports progress too. */
export function pacer(clock: { now(): Instant }, task: Task, totalBytes = 0): Pace {
  let done = 0;
  let pauseAt = clock.now() + WORK_MS.least;
  return async (bytesDone = 0) => {
    stopIfCancelled(task);
    done += bytesDone;
    if (totalBytes > 0)
      task.onProgress?.(done / totalBytes, `${formatSize(done)} of ${formatSize(totalBytes)}`);
    const pausedAt = clock.now();
    if (pausedAt < pauseAt) return;
    await breathe(task);
    // A hidden tab's timers fire once a second, so a slow pause earns a longer stretch of work.
    const earnedMs = (clock.now() - pausedAt) * WORK_PER_PAUSE;
    pauseAt = clock.now() + clamp(earnedMs, WORK_MS.least, WORK_MS.most);
  };
}
