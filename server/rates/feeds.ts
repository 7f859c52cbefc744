import { type } from "arktype";
import { jsonOrNothing } from "../../src/domain/json";
import { isCurrency } from "../../src/domain/money/currencies";
import { DateText } from "../../src/domain/records/fields";
import type { RateTable } from "../../src/domain/records/rate-table";
import { endpointOf, readCapped, UpstreamFault } from "../upstream";

const BASE = "EUR";

export interface RateFeed {
  name: string;
  url: URL;
  /** The reply as candidates for a Quote, each of which is checked alone. */
  rowsOf(reply: unknown): unknown[];
}

const Quote = type({
  date: DateText,
  base: type.unit(BASE),
  quote: type.string.narrow((code) => code !== BASE && isCurrency(code)),
  rate: type("number > 0").narrow(Number.isFinite),
});

export function frankfurterFeed(address: string): RateFeed {
  const url = endpointOf(address, "/v2", "/rates");
  url.searchParams.set("base", BASE);
  return { name: "RATES_URL", url, rowsOf: (reply) => (Array.isArray(reply) ? reply : []) };
}

const CurrencyApiReply = type({ date: "string", eur: "object" });

/** fawazahmed0's exchange-api, whose codes are in lower case and include coins and metals. */
export const currencyApiFeed = (address: string): RateFeed => ({
  name: "RATES_FALLBACK_URL",
  url: endpointOf(address, "/v1", "/currencies/eur.json"),
  rowsOf(reply) {
    if (!CurrencyApiReply.allows(reply)) return [];
    const { date, eur } = reply;
    return Object.entries(eur).map(([code, rate]) => ({ date, base: BASE, quote: code.toUpperCase(), rate }));
  },
});

export async function fetchRates(feed: RateFeed, timeoutMs: number): Promise<Omit<RateTable, "fetchedAt">> {
  const response = await fetch(feed.url, { signal: AbortSignal.timeout(timeoutMs) });
  const text = await readCapped(response);
  if (!response.ok) throw new UpstreamFault(`status ${response.status}`);

  const quotes = feed
    .rowsOf(jsonOrNothing(text))
    .filter((row) => Quote.allows(row))
    .sort((left, right) => left.date.localeCompare(right.date));
  // A few banks publish early or seldom, so neither the newest date nor the oldest speaks for the table.
  const typical = quotes[Math.floor(quotes.length / 2)];
  if (!typical) throw new UpstreamFault("a reply with no usable rate");
  const rates = Object.fromEntries(quotes.map(({ quote, rate }) => [quote, rate]));
  return { base: BASE, rates: { [BASE]: 1, ...rates }, date: typical.date };
}
