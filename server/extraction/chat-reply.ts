import { type } from "arktype";
import { jsonOrNothing } from "../../src/domain/json";
import type { Instant } from "../../src/domain/time/dates";
import { Problem } from "../problem";

export interface ChatReply {
  status: number;
  retryAfter: string | null;
  text: string;
}

const Choice = type({
  "finish_reason?": "string | null",
  "message?": { "content?": "string | null", "refusal?": "string | null" },
});
const Completion = type({ choices: [Choice, "...", "unknown[]"] });

/** What the model wrote, if it finished and did not decline. */
export function contentOf({ text }: ChatReply): string {
  const completion = jsonOrNothing(text);
  if (!Completion.allows(completion)) {
    throw new Problem("bad-draft", { note: "the reply is not a chat completion" });
  }
  const [{ message, finish_reason: finishReason }] = completion.choices;
  // Gemini adds its own reason, as in "content_filter: RECITATION", and may send no message.
  if (message?.refusal || finishReason?.startsWith("content_filter")) throw new Problem("model-refused");
  if (finishReason === "length") throw new Problem("cut-off", { note: "the model ran out of tokens" });
  return message?.content ?? "";
}

/** The header holds either seconds or a date. */
function retryAfterMsOf(header: string | null, now: Instant): number | undefined {
  if (!header) return undefined;
  const waitMs = Number.isNaN(Number(header)) ? Date.parse(header) - now : Number(header) * 1000;
  return Number.isFinite(waitMs) ? Math.max(waitMs, 0) : undefined;
}

// Providers shape their errors differently, so these are looked for in the whole body.
const OUT_OF_CREDIT = /insufficient_quota/;
const PROMPT_TOO_LONG = /context[ _](length|size|window)|prompt is too long|input token count/i;

export function problemOf({ status, retryAfter, text }: ChatReply, now: Instant): Problem {
  const note = `the model's endpoint answered ${status}`;
  const retryAfterMs = retryAfterMsOf(retryAfter, now);
  if (OUT_OF_CREDIT.test(text)) return new Problem("model-misconfigured", { note: `${note}: no credit` });
  if (status === 413 || PROMPT_TOO_LONG.test(text)) return new Problem("too-long-for-model", { note });
  if (status === 429) return new Problem("busy", { note, retryAfterMs });
  if (status === 408 || status === 409 || status >= 500) {
    return new Problem("model-failed", { note, retryAfterMs });
  }
  return new Problem("model-misconfigured", { note });
}

export const mayPass = ({ code }: Problem): boolean => code === "busy" || code === "model-failed";
