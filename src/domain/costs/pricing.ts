import { convert } from "../money/rates";
import type { Money } from "../records/fields";
import type { RateTable } from "../records/rate-table";
import type { Cost } from "./cost";

/** What costs are valued by. */
export interface Pricing {
  homeCurrency: string;
  rates?: RateTable;
}

/**
 * The amount that counts for a cost. One settled in an earlier home currency counts as what it was settled
 * for, unless its own price is in the new one.
 */
export function paidFor(cost: Cost, homeCurrency: string): Money {
  const { settled = cost } = cost;
  return cost.currency === homeCurrency && settled.currency !== homeCurrency ? cost : settled;
}

/** Whether its value moves with the rates. */
export const floats = (cost: Cost, homeCurrency: string): boolean =>
  paidFor(cost, homeCurrency).currency !== homeCurrency;

/** In the home currency, unrounded. Nothing without a rate. */
export const homeValue = (cost: Cost, { homeCurrency, rates }: Pricing): Money | undefined =>
  convert(paidFor(cost, homeCurrency), homeCurrency, rates);
