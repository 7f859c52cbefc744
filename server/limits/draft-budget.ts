import { DAY_MS } from "../../src/domain/time/dates";
import type { Clock } from "../../src/ports/clock";
import { Problem } from "../problem";

const BUSY_RETRY_MS = 5000;

/** What all clients together may ask of the model. Nothing queues, since a wait would eat the deadline. */
export function draftBudget({ atOnce, perDay }: { atOnce: number; perDay: number }, clock: Clock) {
  let running = 0;
  let usedToday = 0;
  let dayEndsAt = 0;

  return async function spend<Result>(work: () => Promise<Result>): Promise<Result> {
    const now = clock.now();
    if (now >= dayEndsAt) {
      usedToday = 0;
      dayEndsAt = now - (now % DAY_MS) + DAY_MS;
    }
    if (usedToday >= perDay) throw new Problem("daily-limit", { retryAfterMs: dayEndsAt - now });
    if (running >= atOnce) throw new Problem("busy", { retryAfterMs: BUSY_RETRY_MS });
    // Counted beforehand and never given back: providers also bill for calls that fail or are abandoned.
    usedToday++;
    running++;
    try {
      return await work();
    } finally {
      running--;
    }
  };
}
