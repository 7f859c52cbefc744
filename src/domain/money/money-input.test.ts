import fc from "fast-check";
import { expect, it } from "vitest";
import { formatMoney, roundedAmount } from "./format-money";
import { moneyInput, moneyOf, withCurrency, withOtherSign } from "./money-input";

const typed = (text, decimalMark = ".") => ({ text, currency: "EUR", decimalMark });

it.each([
  ["4,90", "€4.90"],
  ["1200 JPY", "¥1,200"],
  ["1.250 KWD", "KWD\u00a01.250"],
  ["1500,5 HUF", "HUF\u00a01,500.50"],
  ["-100", "-€100.00"],
])("keeps %s when it is saved, reopened and saved", (text, shown) => {
  for (const decimalMark of [".", ","]) {
    const saved = moneyOf(typed(text, decimalMark));
    expect(moneyOf(moneyInput(saved, decimalMark))).toEqual(saved);
    expect(formatMoney(saved, "en-US")).toBe(shown);
  }
});

it("reopens any stored amount unchanged, whatever zeros an import gave it", () => {
  const currencies = fc.constantFrom("EUR", "JPY", "KWD");
  fc.assert(
    fc.property(
      fc.integer({ min: -2e6, max: 2e6 }),
      currencies,
      fc.constantFrom(".", ","),
      (thousandths, currency, mark) => {
        const amount = roundedAmount({ amount: String(thousandths / 1000), currency });
        expect(moneyOf(moneyInput({ amount: Number(amount).toFixed(3), currency }, mark))).toEqual({
          amount,
          currency,
        });
      },
    ),
  );
});

it.each([
  ["1.005", "1.01"],
  ["-1.005", "-1.01"],
  ["-0.004", "0.00"],
])("rounds %s to %s", (amount, rounded) => expect(roundedAmount({ amount, currency: "EUR" })).toBe(rounded));

it.each([
  ["12", "-12.00"],
  ["€12", "-12.00"],
  ["€-12", "12.00"],
  ["−12", "12.00"],
  ["12,-", "-12.00"],
])("turns the sign of %s", (text, amount) => expect(moneyOf(withOtherSign(typed(text))).amount).toBe(amount));

it("lets a picked currency replace a typed one", () => {
  expect(moneyOf(withCurrency(typed("US$ １２"), "GBP"))).toEqual({ amount: "12.00", currency: "GBP" });
});
