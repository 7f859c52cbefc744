import { setTimeout as wait } from "node:timers/promises";
import { dateOf, type Instant, isoInstant } from "../../src/domain/time/dates";
import type { Clock } from "../../src/ports/clock";
import type { ItineraryExtractor } from "../../src/ports/itinerary-extractor";
import { Problem } from "../problem";
import type { ServerSettings } from "../settings";
import { chatEndpoint } from "./chat-endpoint";
import { contentOf, mayPass, problemOf } from "./chat-reply";
import { DRAFT_SCHEMA, messagesFor } from "./prompt";
import { readDraft } from "./read-draft";

/** Before the second and the third attempt, unless the provider names its own wait. */
const RETRY_WAITS_MS = [250, 1000];

const RESPONSE_FORMAT = {
  type: "json_schema",
  json_schema: { name: "trip_draft", strict: true, schema: DRAFT_SCHEMA },
};

/** Drafts from a model behind any OpenAI-compatible endpoint. */
export function modelExtractor(
  address: string,
  settings: ServerSettings,
  { now }: Clock,
): ItineraryExtractor {
  const send = chatEndpoint(address, settings);

  async function askPatiently(request: object, signal: AbortSignal, giveUpAt: Instant): Promise<string> {
    for (let retries = 0; ; retries++) {
      try {
        const reply = await send(request, signal);
        if (reply.status !== 200) throw problemOf(reply, now());
        return contentOf(reply);
      } catch (error) {
        const usualWaitMs = RETRY_WAITS_MS[retries];
        if (!(error instanceof Problem && mayPass(error)) || usualWaitMs === undefined) throw error;
        const waitMs = error.circumstances.retryAfterMs ?? usualWaitMs;
        if (now() + waitMs >= giveUpAt) throw error;
        await wait(waitMs, undefined, { signal });
      }
    }
  }

  return {
    extractorStatus: async () => "ready",

    async extract(text, signal) {
      const request = {
        messages: messagesFor(text, dateOf(isoInstant(now()))),
        response_format: RESPONSE_FORMAT,
      };
      const deadline = AbortSignal.timeout(settings.LLM_TIMEOUT_MS);
      // A retry that starts later than this leaves the model too little time to answer.
      const giveUpAt = now() + settings.LLM_TIMEOUT_MS / 2;
      try {
        const stop = signal ? AbortSignal.any([signal, deadline]) : deadline;
        return readDraft(await askPatiently(request, stop, giveUpAt));
      } catch (error) {
        if (!deadline.aborted) throw error;
        throw new Problem("model-timeout", { note: `no answer in ${settings.LLM_TIMEOUT_MS} ms` });
      }
    },
  };
}
