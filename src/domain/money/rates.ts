import Big from "big.js";
import { uniq } from "es-toolkit/array/uniq";
import type { Money } from "../records/fields";
import type { RateTable } from "../records/rate-table";
import { dateOf, HOUR_MS, type Instant, type IsoDate, isoInstant } from "../time/dates";

const FRESH_MS = 12 * HOUR_MS;
const SHOWN_RATE_DIGITS = 6;

const rateOf = (currency: string, table?: RateTable): number | undefined =>
  currency === table?.base ? 1 : table?.rates[currency];

const fetchedInstant = (table: RateTable): Instant => Date.parse(table.fetchedAt);

/** Unrounded. Nothing when either currency has no rate. */
export function convert({ amount, currency }: Money, target: string, table?: RateTable): Money | undefined {
  if (currency === target) return { amount, currency };
  const [from, to] = [rateOf(currency, table), rateOf(target, table)];
  return from && to ? { amount: new Big(amount).times(to).div(from).toFixed(), currency: target } : undefined;
}

export const withoutRate = (currencies: string[], table?: RateTable): string[] =>
  uniq(currencies).filter((currency) => !rateOf(currency, table));

/** The day that the rates were published for. */
export const ratesDate = (table: RateTable): IsoDate =>
  table.date ?? dateOf(isoInstant(fetchedInstant(table)));

/** Samples are always stale, so that the first real answer replaces them. */
export function ratesAreStale(table: RateTable | undefined, now: Instant): boolean {
  if (!table || table.sample) return true;
  const ageMs = now - fetchedInstant(table);
  // An age below zero means a wrong clock, and then the true age is unknown.
  return ageMs < 0 || ageMs > FRESH_MS;
}

/** Real rates give way neither to samples nor to older ones, which a cache on the way may still hold. */
export function isBetterTable(fetched: RateTable, saved: RateTable | undefined, now: Instant): boolean {
  if (!saved || saved.sample) return true;
  if (fetched.sample) return false;
  return fetchedInstant(fetched) >= fetchedInstant(saved) || fetchedInstant(saved) > now;
}

/** The rate between two equal amounts, from the stronger currency: "1 EUR = 162 JPY". */
export function describeRate(one: Money, other: Money, decimalMark: string): string | undefined {
  const size = ({ amount }: Money) => new Big(amount).abs();
  const [strong, weak] = size(one).lte(size(other)) ? [one, other] : [other, one];
  if (one.currency === other.currency || size(strong).eq(0)) return undefined;
  const rate = size(weak).div(size(strong)).prec(SHOWN_RATE_DIGITS).toFixed();
  return `1 ${strong.currency} = ${rate.replace(".", decimalMark)} ${weak.currency}`;
}
