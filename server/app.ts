import { Hono } from "hono";
import { type Health, ROUTES } from "../src/backend/protocol";
import { MINUTE_MS } from "../src/domain/time/dates";
import { browserApp } from "./browser-app";
import { extractRoute } from "./extraction/route";
import { limitPerNetwork } from "./limits/per-network";
import { Problem } from "./problem";
import type { Providers } from "./providers";
import type { Runtime } from "./runtime";
import { securityHeaders } from "./security-headers";
import type { ServerSettings } from "./settings";

/** The table is the same for everyone, so a CDN may keep it, and go on serving it while we are down. */
const RATES_CACHING = "public, max-age=900, stale-while-revalidate=3600, stale-if-error=86400";

export interface ServerParts {
  settings: ServerSettings;
  providers: Providers;
  runtime: Runtime;
  /** The exported browser app. Without it only the API is served. */
  staticDir?: string;
}

/** An unforeseen error's message may quote an itinerary, so only its kind and its frames are logged. */
function internalProblem({ name, message, stack = "" }: Error): Problem {
  const frames = stack.split("\n").slice(message.split("\n").length);
  return new Problem("internal", { note: [name, ...frames].join("\n") });
}

export function createApp({ settings, providers, runtime, staticDir }: ServerParts): Hono {
  const app = new Hono();
  app.use(securityHeaders);

  app.get(ROUTES.health, async (context) => {
    const extractor = (await providers.extractor?.extractorStatus()) ?? "no-model";
    return context.json({ status: "ok", extractor } satisfies Health, 200, { "Cache-Control": "no-store" });
  });

  app.use(
    "/api/*",
    limitPerNetwork(
      {
        requests: settings.REQUESTS_PER_MINUTE,
        windowMs: MINUTE_MS,
        trustedProxies: settings.TRUSTED_PROXIES,
      },
      runtime,
    ),
  );
  app.get(ROUTES.rates, async (context) => {
    const table = await providers.rates.getRates();
    return context.json(table, 200, { "Cache-Control": table.sample ? "no-store" : RATES_CACHING });
  });
  app.route(ROUTES.extract, extractRoute(providers.extractor, settings, runtime));
  app.all("/api/*", (context) => context.notFound());

  if (staticDir) app.route("/", browserApp(staticDir));

  app.notFound((context) => new Problem("not-found").reply(context));
  app.onError((error, context) => {
    const problem = error instanceof Problem ? error : internalProblem(error);
    const { note } = problem.circumstances;
    // A client that left is no fault of the server's.
    if (note && !context.req.raw.signal.aborted) runtime.log(`${problem.code}: ${note}`);
    return problem.reply(context);
  });
  return app;
}
