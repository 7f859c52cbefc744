import Big from "big.js";
import type { Money } from "../records/fields";
import { currencyDigits } from "./currencies";

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** Rounded, half up, to the currency's own digits. */
export function formatMoney({ amount, currency }: Money, locale: string): string {
  const digits = currencyDigits(currency);
  const key = `${locale} ${currency}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(Number(new Big(amount).toFixed(digits)) || 0);
}
