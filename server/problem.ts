import type { Context } from "hono";
import { PROBLEMS, type ProblemCode } from "../src/backend/protocol";

interface Circumstances {
  retryAfterMs?: number;
  /** For the operator's log, so never a traveler's text or a provider's, which may quote it. */
  note?: string;
}

/** Thrown wherever a request cannot be served, and turned into its reply in one place. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly circumstances: Circumstances = {},
  ) {
    super(code);
  }

  reply(context: Context): Response {
    const { status, message, detail } = PROBLEMS[this.code];
    const { retryAfterMs } = this.circumstances;
    const retryAfterSeconds = retryAfterMs ? Math.ceil(retryAfterMs / 1000) : undefined;
    context.header("Retry-After", retryAfterSeconds?.toString());
    context.header("Cache-Control", "no-store");
    return context.json({ error: this.code, message, detail, retryAfterSeconds }, status);
  }
}
