import Big from "big.js";
import { sumBy } from "es-toolkit/math/sumBy";
import { roundedAmount } from "../money/format-money";
import { convert, withoutRate } from "../money/rates";
import { EXPENSE_CATEGORIES, type ExpenseCategory } from "../records/expense";
import type { Money } from "../records/fields";
import type { Cost } from "./cost";
import { type Pricing, paidFor } from "./pricing";

/** Unrounded, in the home currency. */
export interface Total extends Money {
  /** The currencies whose lack of a rate leaves it incomplete. */
  missingRates: string[];
  usesSamples: boolean;
}

export function totalOf(costs: Cost[], { homeCurrency, rates }: Pricing): Total {
  // Adding is exact and dividing is not, so each currency is summed first and converted once.
  const sums = new Map<string, Big>();
  for (const cost of costs) {
    const { amount, currency } = paidFor(cost, homeCurrency);
    sums.set(currency, new Big(amount).plus(sums.get(currency) ?? 0));
  }
  let total = new Big(0);
  for (const [currency, sum] of sums) {
    total = total.plus(convert({ amount: sum.toFixed(), currency }, homeCurrency, rates)?.amount ?? 0);
  }
  const foreign = [...sums.keys()].filter((currency) => currency !== homeCurrency);
  return {
    amount: total.toFixed(),
    currency: homeCurrency,
    missingRates: foreign.length > 0 && rates ? withoutRate([...foreign, homeCurrency], rates) : foreign,
    usesSamples: foreign.length > 0 && rates?.sample === true,
  };
}

interface CategoryShare {
  category: ExpenseCategory;
  total: Total;
  /** Of all spending, from 0 to 1. A category whose refunds outweigh its costs has none. */
  share: number;
}

/** Largest first. */
export function breakdownOf(costs: Cost[], pricing: Pricing): CategoryShare[] {
  const parts = EXPENSE_CATEGORIES.flatMap((category) => {
    const own = costs.filter((cost) => cost.category === category);
    return own.length > 0 ? [{ category, total: totalOf(own, pricing) }] : [];
  });
  const spent = (total: Total) => Math.max(Number(total.amount), 0);
  const allSpent = sumBy(parts, ({ total }) => spent(total));
  return parts
    .map((part) => ({ ...part, share: allSpent && spent(part.total) / allSpent }))
    .sort((a, b) => new Big(b.total.amount).cmp(a.total.amount));
}

interface BudgetUse {
  isOver: boolean;
  /** What is left, or by how much it is overspent. */
  gap: Money;
  /** From 0 to 1. */
  used: number;
}

/** Reckoned in the budget's currency, from the total as it is shown there. Nothing without a rate. */
export function budgetUse(budget: Money, total: Money, { rates }: Pricing): BudgetUse | undefined {
  const spent = convert(total, budget.currency, rates);
  if (!spent) return undefined;
  const left = new Big(budget.amount).minus(roundedAmount(spent));
  return {
    isOver: left.lt(0),
    gap: { amount: left.abs().toFixed(), currency: budget.currency },
    used: left.lte(0) ? 1 : Math.max(Number(spent.amount) / Number(budget.amount), 0),
  };
}
