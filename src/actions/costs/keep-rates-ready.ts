import { foreignCurrencies, newlyForeign } from "../../domain/costs/rate-needs";
import { withoutRate } from "../../domain/money/rates";
import type { Library } from "../../domain/records/library";
import type { Unsubscribe } from "../../ports/coordinator";
import type { Needs } from "../app-context";
import { type RateFetcher, refreshRates } from "./refresh-rates";

const allForeign = ({ trips, settings }: Library) => foreignCurrencies(trips, settings.homeCurrency);

/** Fetches rates when a foreign amount is saved by any route, and tries again once that may work. */
export function keepRatesReady(app: RateFetcher & Needs<"device">): Unsubscribe {
  const { store, device } = app;
  let seen = store.library();
  let isOwed = false;

  async function fetchFor(currencies: string[]) {
    isOwed = currencies.length > 0;
    if (!isOwed) return;
    // The Costs tab says why rates are missing; nothing else should be interrupted for it.
    isOwed = await refreshRates(app, currencies).then(
      () => false,
      () => true,
    );
  }

  function onCommit() {
    const added = newlyForeign(seen, store.library());
    seen = store.library();
    if (added.length > 0) void fetchFor(added);
  }

  function retry(mayWork: boolean) {
    if (mayWork && isOwed) void fetchFor(allForeign(seen));
  }

  // An earlier run may have been closed before it got what it needed.
  const inUse = allForeign(seen);
  const missing = withoutRate([...inUse, seen.settings.homeCurrency], seen.rates);
  if (missing.length > 0 || seen.rates?.sample) void fetchFor(inUse);

  const subscriptions = [
    store.subscribe(onCommit),
    device.onOnlineChange(retry),
    device.onForegroundChange(retry),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
