import type { ItineraryExtractor } from "../src/ports/itinerary-extractor";
import type { RateSource } from "../src/ports/rate-source";
import { modelExtractor } from "./extraction/model-extractor";
import { cachedRates } from "./rates/cached-rates";
import { currencyApiFeed, frankfurterFeed } from "./rates/feeds";
import type { Runtime } from "./runtime";
import type { ServerSettings } from "./settings";

export interface Providers {
  rates: RateSource;
  /** Absent when no model is configured. */
  extractor?: ItineraryExtractor;
}

/** Neither provider is contacted until a request needs it. */
export function realProviders(settings: ServerSettings, runtime: Runtime): Providers {
  const feeds = [frankfurterFeed(settings.RATES_URL)];
  if (settings.RATES_FALLBACK_URL !== "off") feeds.push(currencyApiFeed(settings.RATES_FALLBACK_URL));
  return {
    rates: cachedRates(feeds, settings.RATES_TIMEOUT_MS, runtime),
    extractor: settings.LLM_BASE_URL ? modelExtractor(settings.LLM_BASE_URL, settings, runtime) : undefined,
  };
}
