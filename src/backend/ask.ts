import { jsonOrNothing } from "../domain/json";
import { plural } from "../domain/plural";
import { Refusal } from "../domain/refusal";
import { PROBLEMS, type ProblemCode, ProblemReply } from "./protocol";

interface Question<Reply> {
  expects: { allows(data: unknown): data is Reply };
  timeoutMs: number;
  /** Posted as JSON. Without it the request is a GET. */
  body?: object;
  signal?: AbortSignal;
}

function waitInWords(seconds: number): string {
  if (seconds < 60) return plural(seconds, "second");
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60 ? plural(minutes, "minute") : plural(Math.ceil(minutes / 60), "hour");
}

export function refusalFor(code: ProblemCode, retryAfterSeconds?: number): Refusal {
  const { message, detail } = PROBLEMS[code];
  return new Refusal(message, retryAfterSeconds ? `Try again in ${waitInWords(retryAfterSeconds)}.` : detail);
}

/** One request to the backend. It ends in a valid reply, a Refusal, or the reason of the caller's own abort. */
export async function ask<Reply>(url: string, question: Question<Reply>): Promise<Reply> {
  const { response, text } = await exchange(url, question);
  const reply = jsonOrNothing(text);
  if (response.ok) {
    if (question.expects.allows(reply)) return reply;
    throw new Refusal(
      "The server's answer could not be read",
      "Its address may be wrong, or this network may want you to sign in first.",
    );
  }
  if (ProblemReply.allows(reply)) throw refusalFor(reply.error, reply.retryAfterSeconds);
  throw new Refusal("The server turned the request down", `It answered with error ${response.status}.`);
}

async function exchange(url: string, { timeoutMs, body, signal }: Question<unknown>) {
  // React Native lacks `timeout` and `any`, and Expo adds both at start-up.
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      ...(body && {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      }),
      // The app keeps its own copy of the rates, and asks only when it wants newer ones.
      cache: "no-store",
      signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
    });
    return { response, text: await response.text() };
  } catch (cause) {
    if (signal?.aborted) throw cause;
    if (deadline.aborted) {
      throw new Refusal("The server took too long", `It gave no answer in ${timeoutMs / 1000} seconds.`);
    }
    throw new Refusal("Could not reach the server", "Check your connection and try again.", { cause });
  }
}
