import { type } from "arktype";
import type { Money } from "../records/fields";
import { currencyDigits } from "./currencies";
import { type AmountReading, parseAmount } from "./parse-amount";

/** An amount as it stands in a form. */
export const MoneyInput = type({ text: "string", currency: "string", decimalMark: "'.' | ','" });
export type MoneyInput = typeof MoneyInput.infer;

/** An imported `12.500` would read as thousands, so spare zeros go. No other digit does. */
function typedForm({ amount, currency }: Money): string {
  const [whole, fraction] = amount.split(".");
  return [whole, fraction?.replace(/0+$/, "").padEnd(currencyDigits(currency), "0")]
    .filter(Boolean)
    .join(".");
}

export const moneyInput = (
  { amount, currency }: { amount?: string; currency: string },
  decimalMark: MoneyInput["decimalMark"],
): MoneyInput => ({
  text: amount ? typedForm({ amount, currency }).replace(".", decimalMark) : "",
  currency,
  decimalMark,
});

const MINUS_BEFORE_FIGURE = /^(\D*?)[-−–－]/;

export const hasMinus = ({ text }: MoneyInput): boolean => MINUS_BEFORE_FIGURE.test(text);

export const withOtherSign = (input: MoneyInput): MoneyInput => ({
  ...input,
  text: hasMinus(input) ? input.text.replace(MINUS_BEFORE_FIGURE, "$1") : `-${input.text}`,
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

/** A currency typed with the amount would win over the chosen one, so it is taken out. */
export const withCurrency = (input: MoneyInput, currency: string): MoneyInput => ({
  ...input,
  text: input.text.replace(/[\p{L}\p{Sc}]/gu, "").trim(),
  currency,
});

export const requiredMoneyProblem = (input: MoneyInput): string | undefined =>
  input.text.trim() ? moneyProblem(input) : "Enter an amount";
