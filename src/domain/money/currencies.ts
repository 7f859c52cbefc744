import { data } from "currency-codes";

interface CurrencyInfo {
  code: string;
  name: string;
  digits: number;
}

// Metals, funds and test codes start with X, as do these real currencies.
const isSpendable = (code: string) => !code.startsWith("X") || ["XAF", "XCD", "XOF", "XPF"].includes(code);

export const CURRENCIES: CurrencyInfo[] = [
  ...data
    .filter(({ code }) => isSpendable(code))
    .map(({ code, currency, digits }) => ({ code, name: currency, digits })),
  // Issued after the bundled list was published.
  { code: "XCG", name: "Caribbean Guilder", digits: 2 },
];

const byCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const isCurrency = (code: string): boolean => byCode.has(code);

/** From ISO 4217, since `Intl` disagrees with it on COP, HUF, IDR and others. */
export const currencyDigits = (code: string): number => byCode.get(code)?.digits ?? 2;
