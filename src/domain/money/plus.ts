import Big from "big.js";
import type { Money } from "../records/fields";
import { currencyDigits } from "./currencies";

/** `more` is an amount in the same currency. */
export const plus = ({ amount, currency }: Money, more = "0"): Money => ({
  amount: new Big(amount).plus(more).toFixed(currencyDigits(currency)),
  currency,
});
