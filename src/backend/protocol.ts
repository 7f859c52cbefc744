import { type } from "arktype";
import { MAX_ITINERARY_LENGTH } from "../domain/intake/ai-draft";
import { EXTRACTOR_STATUSES } from "../ports/itinerary-extractor";

export const ROUTES = { health: "/healthz", rates: "/api/rates", extract: "/api/extract" } as const;

/** How long the app waits for a draft. */
export const EXTRACT_DEADLINE_MS = 30_000;

export const Health = type({ status: "'ok'", extractor: type.enumerated(...EXTRACTOR_STATUSES) });
export type Health = typeof Health.infer;

/** Every way in which the backend says no, in a traveler's words. The key is the reply's `error`. */
export const PROBLEMS = {
  "broken-json": {
    status: 400,
    message: "The server could not read the request",
    detail: "It is not valid JSON.",
  },
  "no-text": {
    status: 400,
    message: "There is no text to read",
    detail: "The itinerary's text is missing or blank.",
  },
  "not-found": {
    status: 404,
    message: "The server has nothing at this address",
    detail: "Check the server's address.",
  },
  "too-long": {
    status: 413,
    message: "This itinerary is too long",
    detail: `The limit is ${MAX_ITINERARY_LENGTH / 1000},000 characters. Keep only the bookings.`,
  },
  "too-long-for-model": {
    status: 413,
    message: "This itinerary is too long for the AI model",
    detail: "Keep only the bookings, or send it in parts.",
  },
  "wrong-content-type": {
    status: 415,
    message: "The server could not read the request",
    detail: "It must be sent as application/json.",
  },
  "model-refused": {
    status: 422,
    message: "The AI declined to read this text",
    detail: "Remove whatever is not part of the itinerary.",
  },
  "too-many-requests": {
    status: 429,
    message: "Too many requests from your network",
    detail: "The server limits how often each network may ask.",
  },
  "daily-limit": {
    status: 429,
    message: "No AI drafts are left for today",
    detail: "The server has reached its daily limit.",
  },
  internal: {
    status: 500,
    message: "The server ran into a problem",
    detail: "Try again later.",
  },
  "rates-unavailable": {
    status: 502,
    message: "Exchange rates are unavailable",
    detail: "The server got none from its rate providers.",
  },
  "model-failed": {
    status: 502,
    message: "The AI service is not answering",
    detail: "Try again later.",
  },
  "model-misconfigured": {
    status: 502,
    message: "The AI service turned this server away",
    detail: "Whoever runs the server should check its model, key and credit.",
  },
  "bad-draft": {
    status: 502,
    message: "The AI's answer was not a usable draft",
    detail: "Another try often works.",
  },
  "cut-off": {
    status: 502,
    message: "The AI's answer was cut off",
    detail: "Send fewer bookings at a time.",
  },
  "no-model": {
    status: 503,
    message: "AI import is not set up on this server",
    detail: "No AI model is configured.",
  },
  busy: {
    status: 503,
    message: "The AI service is busy",
    detail: "It has too many requests right now.",
  },
  "model-timeout": {
    status: 504,
    message: "The AI took too long",
    detail: "Try again, or send a shorter text.",
  },
} as const;
export type ProblemCode = keyof typeof PROBLEMS;

export const ProblemReply = type({
  error: type.enumerated(...(Object.keys(PROBLEMS) as ProblemCode[])),
  "retryAfterSeconds?": "number.integer > 0",
});
