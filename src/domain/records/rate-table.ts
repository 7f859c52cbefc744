import { type } from "arktype";
import { Currency, DateText, InstantText } from "./fields";

export const RateTable = type({
  base: Currency,
  rates: { "[string]": "number > 0" },
  fetchedAt: InstantText,
  /** The day that the provider published the rates for. */
  "date?": DateText,
  /** Made-up rates from a stand-in provider. */
  "sample?": "boolean",
});
export type RateTable = typeof RateTable.infer;
