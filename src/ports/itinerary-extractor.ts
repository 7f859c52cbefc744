import type { AiDraft } from "../domain/intake/ai-draft";

/** Who would read an itinerary: a model, a stand-in whose drafts are samples, or nobody. */
export const EXTRACTOR_STATUSES = ["ready", "sample", "no-model"] as const;
export type ExtractorStatus = (typeof EXTRACTOR_STATUSES)[number];

export interface ItineraryExtractor {
  /** Sends no text, so it can be asked before consent. Rejects when the service cannot be reached. */
  extractorStatus(): Promise<ExtractorStatus>;
  /** Rejects after 30 seconds, on a refusal or on a malformed reply, and at once when `signal` aborts. */
  extract(text: string, signal?: AbortSignal): Promise<AiDraft>;
}
