import Big from "big.js";
import fc from "fast-check";
import { expect, it } from "vitest";
import { anExpense, aRateTable } from "../../../test/support/costs";
import { aFlight, anEvent, aTrip } from "../../../test/support/records";
import { roundedAmount } from "../money/format-money";
import { EXPENSE_CATEGORIES } from "../records/expense";
import { Settlement } from "../records/fields";
import { costsOf } from "./cost";
import { homeValue } from "./pricing";
import { frozenAtRate } from "./settle";
import { breakdownOf, budgetUse, totalOf } from "./totals";
import { formatTotal } from "./wording";

const inEuros = { homeCurrency: "EUR", rates: aRateTable() };
const euros = (amount) => ({ amount, currency: "EUR" });

it("lists events' costs and expenses by date, under their categories", () => {
  const record = aTrip({
    events: [
      anEvent(),
      aFlight({ costAmount: "80" }),
      anEvent({ type: "other", kind: "restaurant", costAmount: "5", costCurrency: "USD" }),
    ],
    expenses: [anExpense({ date: "2027-05-09", category: "shopping" })],
  });
  expect(costsOf(record, "EUR").map(({ category, currency }) => `${category} ${currency}`)).toEqual([
    "shopping USD",
    "transport EUR",
    "food USD",
  ]);
});

it("sums unrounded values", () => {
  const costs = [1, 2, 3].map(() => anExpense({ amount: "1" }));
  expect(roundedAmount(homeValue(costs[0], inEuros))).toBe("0.93");
  expect(roundedAmount(totalOf(costs, inEuros))).toBe("2.78");
});

it("leaves out what has no rate, and names the currency that lacks one", () => {
  const costs = [anExpense({ currency: "MNT" }), anExpense(euros("7"))];
  expect(homeValue(costs[0], inEuros)).toBeUndefined();
  for (const pricing of [inEuros, { homeCurrency: "EUR" }]) {
    expect(totalOf(costs, pricing)).toMatchObject({ amount: "7", missingRates: ["MNT"] });
  }
  const inTugrik = totalOf([anExpense()], { ...inEuros, homeCurrency: "MNT" });
  expect([inTugrik.missingRates, formatTotal(inTugrik, "en")]).toEqual([["MNT"], "—"]);
});

it("values a settled cost by what was paid when the home currency changes", () => {
  const cost = anExpense({ settled: { ...euros("95.00"), by: "charge" } });
  const shown = ["EUR", "GBP", "USD"].map((homeCurrency) =>
    roundedAmount(homeValue(cost, { ...inEuros, homeCurrency })),
  );
  expect(shown).toEqual(["95.00", "80.75", "100.00"]);
});

it("measures a budget in its own currency", () => {
  expect(budgetUse(euros("100"), euros("100.004"), inEuros)).toEqual({
    isOver: false,
    gap: euros("0"),
    used: 1,
  });
  expect(budgetUse(euros("100"), euros("-20"), inEuros)).toMatchObject({ gap: euros("120"), used: 0 });
  expect(budgetUse({ amount: "100", currency: "USD" }, euros("100"), inEuros)).toMatchObject({
    isOver: true,
    gap: { amount: "8", currency: "USD" },
  });
  expect(budgetUse({ amount: "100", currency: "MNT" }, euros("100"), inEuros)).toBeUndefined();
});

const RATE_SCALE = 10_000;
const currencies = fc.constantFrom("EUR", "USD", "JPY", "KWD");
const anyRate = fc.integer({ min: 1000, max: 3e8 }).map((scaled) => scaled / RATE_SCALE);
const anyRates = fc
  .record({ EUR: fc.constant(1), USD: anyRate, JPY: anyRate, KWD: anyRate })
  .map((rates) => aRateTable({ rates }));
const anyPricing = fc.record({ homeCurrency: currencies, rates: anyRates });
const anyCosts = fc.array(
  fc
    .record({
      amount: fc.integer({ min: -1e6, max: 1e8 }).map((cents) => (cents / 100).toFixed(2)),
      currency: currencies,
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
    })
    .map(anExpense),
);
const distance = (a, b) => new Big(a).minus(b).abs().toNumber();

it("agrees with exact fractions on any costs", () => {
  fc.assert(
    fc.property(anyCosts, anyPricing, (costs, pricing) => {
      const rate = (currency) => BigInt(Math.round(pricing.rates.rates[currency] * RATE_SCALE));
      let [numerator, denominator] = [0n, 1n];
      for (const { amount, currency } of costs) {
        const divisor = 100n * rate(currency);
        numerator =
          numerator * divisor + BigInt(amount.replace(".", "")) * rate(pricing.homeCurrency) * denominator;
        denominator *= divisor;
      }
      expect(
        distance(totalOf(costs, pricing).amount, `${(numerator * 10n ** 24n) / denominator}e-24`),
      ).toBeLessThan(1e-19);
    }),
  );
});

it("splits any total into categories that add up to it", () => {
  fc.assert(
    fc.property(anyCosts, anyPricing, (costs, pricing) => {
      const parts = breakdownOf(costs, pricing);
      const sum = parts.reduce((all, { total }) => all.plus(total.amount), new Big(0));
      expect(distance(sum, totalOf(costs, pricing).amount)).toBeLessThan(1e-18);
      expect(parts.every(({ share }) => share >= 0 && share <= 1)).toBe(true);
    }),
  );
});

it("keeps a total where it was once its rates are frozen, under any later rates or none", () => {
  fc.assert(
    fc.property(anyCosts, anyPricing, fc.option(anyRates, { nil: undefined }), (costs, pricing, rates) => {
      const frozen = costs.map((cost) => ({ ...cost, settled: frozenAtRate(cost, pricing) }));
      expect(frozen.every(({ settled }) => !settled || Settlement.allows(settled))).toBe(true);
      expect(totalOf(frozen, { ...pricing, rates })).toEqual(totalOf(frozen, pricing));
      expect(distance(totalOf(frozen, pricing).amount, totalOf(costs, pricing).amount)).toBeLessThan(1e-10);
    }),
  );
});
