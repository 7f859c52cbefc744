import fc from "fast-check";
import { expect, it } from "vitest";
import { currencyDigits } from "./currencies";
import { parseAmount } from "./parse-amount";

const english = { currency: "USD", decimalMark: "." };
const german = { currency: "USD", decimalMark: "," };

it.each([
  ["39,99", "39.99", "USD"],
  ["1.150,32", "1150.32", "USD"],
  ["1,150.32", "1150.32", "USD"],
  ["1 150,32", "1150.32", "USD"],
  ["€12", "12.00", "EUR"],
  ["chf 1'150.-", "1150.00", "CHF"],
  ["₹1,23,456", "123456.00", "INR"],
  ["-100", "-100.00", "USD"],
  ["4,90", "4.90", "USD"],
  ["１２００円", "1200", "JPY"],
  ["\u200f١٬١٥٠٫٣٢", "1150.32", "USD"],
  ["1.250 KWD", "1.250", "KWD"],
])("reads %s alike in every locale", (text, amount, currency) => {
  expect(parseAmount(text, english)).toMatchObject({ amount, currency });
  expect(parseAmount(text, german)).toMatchObject({ amount, currency });
});

it("reads 1,150 by the locale and says how", () => {
  expect(parseAmount("1,150", english)).toEqual({ amount: "1150.00", currency: "USD", byLocale: true });
  expect(parseAmount("1,150", german)).toEqual({ problem: "Read as 1.150, but USD has 2 decimals" });
});

it("keeps the chosen currency when a sign can mean it", () => {
  expect(parseAmount("$5", { ...english, currency: "CAD" })).toMatchObject({ currency: "CAD" });
});

it.each(["", "abc", "1,2,3", "12.5 JPY", "1e5", "--4", "5 XYZ", "12 50", "1".repeat(13)])(
  "refuses %j",
  (text) => {
    expect(parseAmount(text, english)).toHaveProperty("problem");
  },
);

it("reads back any amount as a locale prints it", () => {
  const locales = fc.constantFrom(
    ["en-US", "."],
    ["de-DE", ","],
    ["fr-FR", ","],
    ["de-CH", "."],
    ["en-IN", "."],
  );
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom("EUR", "JPY", "KWD"),
      locales,
      (minor, currency, [locale, decimalMark]) => {
        const digits = currencyDigits(currency);
        const value = minor / 10 ** digits;
        const printed = value.toLocaleString(locale, { minimumFractionDigits: digits });
        expect(parseAmount(printed, { currency, decimalMark }).amount).toBe(value.toFixed(digits));
      },
    ),
  );
});
