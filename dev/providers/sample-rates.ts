import { dateOf, isoInstant } from "../../src/domain/time/dates";
import type { Clock } from "../../src/ports/clock";
import type { RateSource } from "../../src/ports/rate-source";

/** Made-up but plausible units for one euro. */
const SAMPLE_RATES = {
  EUR: 1,
  USD: 1.08,
  GBP: 0.85,
  JPY: 162,
  CHF: 0.95,
  AED: 3.97,
  ARS: 1250,
  AUD: 1.65,
  BRL: 6.1,
  CAD: 1.48,
  CLP: 1030,
  CNY: 7.8,
  COP: 4500,
  CZK: 25,
  DKK: 7.46,
  EGP: 54,
  HKD: 8.42,
  HUF: 400,
  IDR: 17_500,
  ILS: 3.95,
  INR: 92,
  ISK: 146,
  KES: 140,
  KRW: 1520,
  KWD: 0.332,
  MAD: 10.6,
  MXN: 21,
  MYR: 4.8,
  NOK: 11.6,
  NZD: 1.82,
  PEN: 4,
  PHP: 62,
  PLN: 4.27,
  QAR: 3.93,
  RON: 5,
  SAR: 4.05,
  SEK: 11.2,
  SGD: 1.44,
  THB: 37,
  TRY: 44,
  TWD: 35,
  VND: 27_500,
  ZAR: 19.8,
};

export const sampleRates = (clock: Clock): RateSource => ({
  async getRates() {
    const fetchedAt = isoInstant(clock.now());
    return { base: "EUR", rates: SAMPLE_RATES, fetchedAt, date: dateOf(fetchedAt), sample: true };
  },
});
