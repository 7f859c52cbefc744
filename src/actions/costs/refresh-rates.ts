import { isBetterTable, ratesAreStale, withoutRate } from "../../domain/money/rates";
import type { Needs } from "../app-context";

export type RateFetcher = Needs<"store" | "backend" | "clock" | "coordinator">;

/**
 * Fetches rates unless the saved ones are fresh and hold `currencies` and the home currency. When it
 * rejects, the saved ones stay.
 */
export const refreshRates = (
  { store, backend, clock, coordinator }: RateFetcher,
  currencies: string[] = [],
): Promise<void> =>
  // Whoever waited for the lock finds the rates fresh.
  coordinator.withLock("rates", async () => {
    const { rates, settings } = store.library();
    const missing = withoutRate([...currencies, settings.homeCurrency], rates);
    if (!ratesAreStale(rates, clock.now()) && missing.length === 0) return;
    const fetched = await backend.connect(settings.backendUrl).getRates();
    await store.commit((library) => {
      if (isBetterTable(fetched, library.rates, clock.now())) library.rates = fetched;
    });
  });
