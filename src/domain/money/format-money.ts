import Big from "big.js";
import type { Money } from "../records/fields";
import { currencyDigits } from "./currencies";

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** Half away from zero, to the currency's own digits: `92.59`. */
export function roundedAmount({ amount, currency }: Money): string {
  const digits = currencyDigits(currency);
  // Rounding first drops the minus of what comes to nothing.
  return new Big(amount).round(digits).toFixed(digits);
}

/** A dash stands for an amount that is not known. */
export function formatMoney(money: Money | undefined, locale: string): string {
  if (!money) return "—";
  const { currency } = money;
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
  return formatter.format(Number(roundedAmount(money)));
}
