import { useMemo } from "react";
import { type Cost, costsOf } from "../../domain/costs/cost";
import type { Pricing } from "../../domain/costs/pricing";
import { type Total, totalOf } from "../../domain/costs/totals";
import type { TripRecord } from "../../domain/records/library";
import { useLibrary } from "../shell/app-context";

export interface TripCosts {
  record: TripRecord;
  costs: Cost[];
  pricing: Pricing;
  total: Total;
}

export function usePricing(): Pricing {
  const homeCurrency = useLibrary(({ settings }) => settings.homeCurrency);
  const rates = useLibrary((library) => library.rates);
  return useMemo(() => ({ homeCurrency, rates }), [homeCurrency, rates]);
}

export function useCosts(record: TripRecord): TripCosts {
  const pricing = usePricing();
  return useMemo(() => {
    const costs = costsOf(record, pricing.homeCurrency);
    return { record, costs, pricing, total: totalOf(costs, pricing) };
  }, [record, pricing]);
}
