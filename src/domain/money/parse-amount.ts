import Big from "big.js";
import type { Money } from "../records/fields";
import { currencyDigits, isCurrency } from "./currencies";

/** The currencies that a sign can mean, the usual one first. */
export const CURRENCY_SIGNS: Record<string, readonly string[]> = {
  "€": ["EUR"],
  "£": ["GBP", "EGP", "GIP"],
  $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN", "ARS", "CLP", "COP", "TWD"],
  US$: ["USD"],
  A$: ["AUD"],
  C$: ["CAD"],
  R$: ["BRL"],
  "¥": ["JPY", "CNY"],
  円: ["JPY"],
  "₩": ["KRW"],
  "₹": ["INR"],
  "฿": ["THB"],
  "₺": ["TRY"],
  "₫": ["VND"],
  "₪": ["ILS"],
  "₴": ["UAH"],
  KČ: ["CZK"],
  ZŁ: ["PLN"],
};

export type AmountReading =
  /** `byLocale` is set when the text could mean two amounts, so that the reading is shown back. */
  (Money & { byLocale?: boolean }) | { problem: string };

interface Context {
  /** Used when the text names none. */
  currency: string;
  decimalMark: "." | ",";
}

const MAX_TEXT_LENGTH = 40;
// With three decimals, these are all the digits that `Intl` prints exactly.
const MAX_WHOLE_DIGITS = 12;
const NOT_AN_AMOUNT = { problem: "Enter an amount, such as 39.99" };
// Groups of three, or India's groups of two before the last three.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,]\d{3})+|[1-9]\d?(,\d\d)+,\d{3})$/;
// "12 50" may mean 12.50, so a space counts only before a group of three.
const STRAY_SPACE = /\d[\s'’]+(?!\d{3}(?!\d))\d/;

/** Full-width and Arabic figures become Latin ones. Both sets of Arabic digits start at a multiple of 16. */
const inLatinFigures = (text: string) =>
  text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, ".")
    .replace(/٬/g, " ")
    .replace(/\p{Cf}/gu, "");

function currencyNamed(unit: string, chosen: string): string | undefined {
  if (!unit) return chosen;
  if (isCurrency(unit)) return unit;
  const meanings = CURRENCY_SIGNS[unit] ?? [];
  return meanings.includes(chosen) ? chosen : meanings[0];
}

/** Splits at the decimal mark, if the last separator is one. */
function splitFigure(figure: string, currency: string, decimalMark: string) {
  const at = Math.max(figure.lastIndexOf("."), figure.lastIndexOf(","));
  const asWhole = { whole: figure, fraction: "", byLocale: false };
  if (at < 0) return asWhole;
  const mark = figure.charAt(at);
  const split = { whole: figure.slice(0, at), fraction: figure.slice(at + 1), byLocale: false };
  if (split.whole.includes(mark)) return asWhole;
  if (split.fraction.length !== 3 || !/^[1-9]\d{0,2}$/.test(split.whole)) return split;
  // Three places are the usual way to write a dinar, whatever the locale.
  const isDecimal = mark === decimalMark || (mark === "." && currencyDigits(currency) === 3);
  return { ...(isDecimal ? split : asWhole), byLocale: true };
}

/** Reads an amount as people type it: `39,99`, `1.150,32`, `1 150,32`, `€12`, `-100`, `1200 JPY`. */
export function parseAmount(text: string, context: Context): AmountReading {
  if (text.length > MAX_TEXT_LENGTH) return NOT_AN_AMOUNT;
  const latin = inLatinFigures(text);
  if (STRAY_SPACE.test(latin)) return NOT_AN_AMOUNT;
  const compact = latin
    .toUpperCase()
    .replace(/[\s'’]/g, "")
    .replace(/[−–]/g, "-")
    .replace(/([.,])-+/, "$1");
  const match = /^([-+]?)([^\d.,+-]*)([-+]?)([\d.,]+)([^\d.,+-]*)$/.exec(compact);
  if (!match) return NOT_AN_AMOUNT;
  const [, signBefore, prefix, signAfter, figure = "", suffix] = match;
  if (!/\d/.test(figure) || (signBefore && signAfter)) return NOT_AN_AMOUNT;
  const unit = suffix || prefix || "";
  const currency = currencyNamed(unit, context.currency);
  if (!currency) return { problem: `"${unit}" is not a currency that we know. Pick one from the list` };
  const { whole, fraction, byLocale } = splitFigure(figure, currency, context.decimalMark);
  if (!WHOLE_PART.test(whole)) return NOT_AN_AMOUNT;
  const wholeDigits = whole.replace(/\D/g, "") || "0";
  if (wholeDigits.length > MAX_WHOLE_DIGITS) return { problem: "This amount is too large" };
  const value = new Big(
    `${signBefore === "-" || signAfter === "-" ? "-" : ""}${wholeDigits}.${fraction || "0"}`,
  );
  const digits = currencyDigits(currency);
  if (!value.round(digits).eq(value) || (byLocale && fraction.length > digits)) {
    return { problem: `Read as ${wholeDigits}.${fraction}, but ${currency} has ${digits || "no"} decimals` };
  }
  return { amount: value.toFixed(digits), currency, ...(byLocale && { byLocale }) };
}
