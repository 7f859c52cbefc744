import { type } from "arktype";
import { dateOf, isIsoDate } from "../time/dates";
import { isKnownZone } from "../time/zones";

export const MAX_LINE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 50_000;

const STAMP = /^\d{4}-\d\d-\d\d(T([01]\d|2[0-3]):[0-5]\d:[0-5]\d[+-]\d\d:\d\d)?$/;

const textThat = (expected: string, holds: (text: string) => boolean) =>
  type("string").narrow((text, context) => holds(text) || context.mustBe(expected));

export const Id = type("0 < string <= 128");
export const Line = type("string").atMostLength(MAX_LINE_LENGTH);
export const Note = type("string").atMostLength(MAX_NOTE_LENGTH);
export const DateText = textThat("a date such as 2027-05-10", isIsoDate);
export const InstantText = textThat("an ISO date and time", (text) => !Number.isNaN(Date.parse(text)));
/** The `at` of a ZonedTime. */
export const Stamp = textThat(
  "a date, or a time with its offset",
  (text) => STAMP.test(text) && isIsoDate(dateOf(text)),
);
export const Zone = textThat("an IANA time zone", isKnownZone);
export const Decimal = textThat("a decimal number", (text) => /^-?\d{1,15}(\.\d{1,12})?$/.test(text));
export const Currency = textThat("an ISO 4217 currency code", (text) => /^[A-Z]{3}$/.test(text));

export const Money = type({ amount: Decimal, currency: Currency });
export type Money = typeof Money.infer;

/** What a cost came to in the home currency. Once it is set, rates no longer move that cost. */
export const Settlement = type({
  "...": Money,
  by: "'charge' | 'frozen-rate'",
  "rateDate?": DateText,
});
export type Settlement = typeof Settlement.infer;
