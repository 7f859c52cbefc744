import type { AiDraft } from "../domain/intake/ai-draft";

export interface ItineraryExtractor {
  /** Rejects after 30 seconds, on a refusal or on a malformed reply. */
  extract(text: string, signal?: AbortSignal): Promise<AiDraft>;
}
