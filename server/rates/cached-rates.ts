import type { RateTable } from "../../src/domain/records/rate-table";
import { HOUR_MS, isoInstant, MINUTE_MS } from "../../src/domain/time/dates";
import type { RateSource } from "../../src/ports/rate-source";
import { Problem } from "../problem";
import type { Runtime } from "../runtime";
import { faultOf } from "../upstream";
import { fetchRates, type RateFeed } from "./feeds";

const FRESH_MS = HOUR_MS;
const FIRST_BACK_OFF_MS = 5000;
const LONGEST_BACK_OFF_MS = 10 * MINUTE_MS;

/** Asks the feeds in turn, once for all who are waiting, and keeps the last good table while they fail. */
export function cachedRates(feeds: RateFeed[], timeoutMs: number, { now, log }: Runtime): RateSource {
  let table: RateTable | undefined;
  let refreshing: Promise<void> | undefined;
  let refreshAt = 0;
  let backOffMs = FIRST_BACK_OFF_MS;

  async function refresh() {
    for (const feed of feeds) {
      try {
        table = { ...(await fetchRates(feed, timeoutMs)), fetchedAt: isoInstant(now()) };
        refreshAt = now() + FRESH_MS;
        backOffMs = FIRST_BACK_OFF_MS;
        return;
      } catch (error) {
        log(`No rates from ${feed.name}: ${faultOf(error)}`);
      }
    }
    refreshAt = now() + backOffMs;
    backOffMs = Math.min(backOffMs * 2, LONGEST_BACK_OFF_MS);
  }

  return {
    async getRates() {
      if (now() >= refreshAt) {
        refreshing ??= refresh().finally(() => {
          refreshing = undefined;
        });
        await refreshing;
      }
      if (!table) throw new Problem("rates-unavailable", { retryAfterMs: refreshAt - now() });
      return table;
    },
  };
}
