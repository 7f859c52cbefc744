import type { Format } from "../format";
import { joinFacts } from "../join-facts";
import { formatMoney } from "../money/format-money";
import { ratesDate } from "../money/rates";
import { type Cost, isRefund } from "./cost";
import { floats, homeValue, type Pricing, paidFor } from "./pricing";
import type { Total } from "./totals";

/** A dash when nothing in it could be converted, since zero would be a claim. */
export const formatTotal = (total: Total, locale: string): string =>
  formatMoney(total.missingRates.length > 0 && Number(total.amount) === 0 ? undefined : total, locale);

export const describeGap = ({ missingRates }: Total): string | undefined =>
  missingRates.length > 0
    ? `No rate for ${missingRates.join(", ")}, so costs marked “—” are not counted.`
    : undefined;

/** "Charged" or "Rate frozen", with the amount when that was in an earlier home currency. */
export function describeSettlement(cost: Cost, homeCurrency: string, locale: string): string | undefined {
  const { settled } = cost;
  if (!settled || paidFor(cost, homeCurrency) !== settled) return undefined;
  const charged = isRefund(cost) ? "Credited" : "Charged";
  if (settled.currency === homeCurrency) return settled.by === "charge" ? charged : "Rate frozen";
  return `${settled.by === "charge" ? charged : "Frozen at"} ${formatMoney(settled, locale)}`;
}

/** Where a report's figure for a cost comes from, and the day of the rate behind it. */
export function basisOf(
  cost: Cost,
  pricing: Pricing,
  { locale }: Format,
): { basis: string; rateDate?: string } {
  const { homeCurrency, rates } = pricing;
  const settlement = describeSettlement(cost, homeCurrency, locale);
  if (!floats(cost, homeCurrency))
    return { basis: settlement ?? "", rateDate: settlement && cost.settled?.rateDate };
  const after = (rate: string) => joinFacts(settlement, rate);
  if (!rates || !homeValue(cost, pricing)) return { basis: after("No rate") };
  return rates.sample
    ? { basis: after("Sample rate") }
    : { basis: after("Daily rate"), rateDate: ratesDate(rates) };
}
