import { type } from "arktype";
import type { Money } from "../records/fields";
import { type AmountReading, parseAmount } from "./parse-amount";

/** An amount as it stands in a form. */
export const MoneyInput = type({ text: "string", currency: "string", decimalMark: "'.' | ','" });
export type MoneyInput = typeof MoneyInput.infer;

export const moneyInput = (
  { amount = "", currency }: { amount?: string; currency: string },
  decimalMark: MoneyInput["decimalMark"],
): MoneyInput => ({
  text: amount.replace(".", decimalMark),
  currency,
  decimalMark,
});

/** Nothing when the field is empty. */
export const readMoneyInput = (input: MoneyInput): AmountReading | undefined =>
  input.text.trim() ? parseAmount(input.text, input) : undefined;

export function moneyOf(input: MoneyInput): Money | undefined {
  const reading = readMoneyInput(input);
  return reading && "amount" in reading ? { amount: reading.amount, currency: reading.currency } : undefined;
}

export function moneyProblem(input: MoneyInput): string | undefined {
  const reading = readMoneyInput(input);
  return reading && "problem" in reading ? reading.problem : undefined;
}
