import { type } from "arktype";
import { Hono, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { MAX_ITINERARY_LENGTH } from "../../src/domain/intake/ai-draft";
import { jsonOrNothing } from "../../src/domain/json";
import { HOUR_MS } from "../../src/domain/time/dates";
import type { Clock } from "../../src/ports/clock";
import type { ItineraryExtractor } from "../../src/ports/itinerary-extractor";
import { draftBudget } from "../limits/draft-budget";
import { limitPerNetwork } from "../limits/per-network";
import { Problem } from "../problem";
import type { ServerSettings } from "../settings";

/** JSON may spell a character with six bytes, as `\u00e9`. */
const MAX_BODY_BYTES = MAX_ITINERARY_LENGTH * 6 + 1024;

const ExtractRequest = type({ text: /\S/ });

// Browsers ask before they post JSON across origins, and we never agree, so no other site can spend the budget.
const onlyJson: MiddlewareHandler = (context, next) => {
  const contentType = context.req.header("Content-Type") ?? "";
  if (!/^application\/json\s*(;|$)/i.test(contentType)) throw new Problem("wrong-content-type");
  return next();
};

const cappedBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: (context) => new Problem("too-long").reply(context),
});

export function extractRoute(
  extractor: ItineraryExtractor | undefined,
  settings: ServerSettings,
  clock: Clock,
): Hono {
  if (!extractor) return new Hono().post("/", (context) => new Problem("no-model").reply(context));

  const spend = draftBudget({ atOnce: settings.DRAFTS_AT_ONCE, perDay: settings.DRAFTS_PER_DAY }, clock);
  const hourlyLimit = limitPerNetwork(
    { requests: settings.DRAFTS_PER_HOUR, windowMs: HOUR_MS, trustedProxies: settings.TRUSTED_PROXIES },
    clock,
  );

  return new Hono().post("/", onlyJson, hourlyLimit, cappedBody, async (context) => {
    const request = jsonOrNothing(await context.req.text());
    if (request === undefined) throw new Problem("broken-json");
    if (!ExtractRequest.allows(request)) throw new Problem("no-text");
    if (request.text.length > MAX_ITINERARY_LENGTH) throw new Problem("too-long");
    const draft = await spend(() => extractor.extract(request.text, context.req.raw.signal));
    return context.json(draft, 200, { "Cache-Control": "no-store" });
  });
}
