import Big from "big.js";
import { ratesDate } from "../money/rates";
import { Decimal, type Money, type Settlement } from "../records/fields";
import { type Cost, isRefund } from "./cost";
import { floats, homeValue, type Pricing } from "./pricing";

/** All that a record holds, so that freezing does not move the total by a rounding. */
const FROZEN_DECIMALS = 12;

/** Nothing for a cost that does not float, or that has no real rate. */
export function frozenAtRate(cost: Cost, pricing: Pricing): Settlement | undefined {
  const { homeCurrency, rates } = pricing;
  if (!rates || rates.sample || !floats(cost, homeCurrency)) return undefined;
  const value = homeValue(cost, pricing);
  const amount = value && new Big(value.amount).round(FROZEN_DECIMALS).toFixed();
  if (!Decimal.allows(amount)) return undefined;
  return { amount, currency: homeCurrency, by: "frozen-rate", rateDate: ratesDate(rates) };
}

/** Banks differ in which way their minus points, so the cost's own sign is used. */
export const chargedAs = (cost: Cost, { amount, currency }: Money): Settlement => ({
  amount: amount.replace(/^-?/, isRefund(cost) ? "-" : ""),
  currency,
  by: "charge",
});
