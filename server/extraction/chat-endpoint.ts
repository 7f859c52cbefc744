import { Problem } from "../problem";
import type { ServerSettings } from "../settings";
import { endpointOf, faultOf, readCapped, UpstreamFault } from "../upstream";
import type { ChatReply } from "./chat-reply";

/** Wanted, yet not taken everywhere: Gemini rejects `store`, and reasoning models reject `temperature`. */
const PREFERENCES = { store: false, temperature: 0 };

/** Room for some sixty events. A reasoning model's thinking counts too. */
const MAX_ANSWER_TOKENS = 8192;

/** Posts a chat completion request, leaving out whichever preferences this provider turns out to reject. */
export function chatEndpoint(address: string, settings: ServerSettings) {
  const url = endpointOf(address, "/v1", "/chat/completions");
  const headers = {
    "Content-Type": "application/json",
    ...(settings.LLM_API_KEY && { Authorization: `Bearer ${settings.LLM_API_KEY}` }),
  };
  let accepted = Object.entries(PREFERENCES);

  async function post(request: object, signal: AbortSignal): Promise<ChatReply> {
    const parameters = Object.entries({
      model: settings.LLM_MODEL,
      max_completion_tokens: MAX_ANSWER_TOKENS,
      ...request,
      ...settings.LLM_PARAMETERS,
    });
    const body = JSON.stringify(Object.fromEntries(parameters.filter(([, value]) => value !== null)));
    try {
      // Following a redirect would hand the itinerary to a host that the operator never named.
      const response = await fetch(url, { method: "POST", headers, body, signal, redirect: "manual" });
      const text = await readCapped(response);
      return { status: response.status, retryAfter: response.headers.get("Retry-After"), text };
    } catch (error) {
      throw new Problem(error instanceof UpstreamFault ? "bad-draft" : "model-failed", {
        note: faultOf(error),
      });
    }
  }

  return async function send(
    request: object,
    signal: AbortSignal,
    preferences = accepted,
  ): Promise<ChatReply> {
    const reply = await post({ ...request, ...Object.fromEntries(preferences) }, signal);
    // Only success is remembered: an error that merely quotes an itinerary must not switch off `store`.
    if (reply.status === 200) accepted = preferences;
    if (reply.status !== 400 && reply.status !== 422) return reply;
    const unopposed = preferences.filter(([name]) => !reply.text.includes(name));
    return unopposed.length < preferences.length ? send(request, signal, unopposed) : reply;
  };
}
