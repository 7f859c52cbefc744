import { getConnInfo } from "@hono/node-server/conninfo";
import type { MiddlewareHandler } from "hono";
import { LRUCache } from "lru-cache";
import type { Instant } from "../../src/domain/time/dates";
import type { Clock } from "../../src/ports/clock";
import { Problem } from "../problem";
import { clientNetwork } from "./client-network";

/** Beyond this many, the network that has been quiet for longest is forgotten. */
const MAX_TRACKED_NETWORKS = 50_000;

interface Allowance {
  requests: number;
  windowMs: number;
  trustedProxies: number;
}

/** Counts each network's requests in a window that opens with its first one. */
export function limitPerNetwork(
  { requests, windowMs, trustedProxies }: Allowance,
  clock: Clock,
): MiddlewareHandler {
  const windows = new LRUCache<string, { used: number; endsAt: Instant }>({ max: MAX_TRACKED_NETWORKS });
  return (context, next) => {
    const now = clock.now();
    const peer = getConnInfo(context).remote.address ?? "";
    const network = clientNetwork(peer, context.req.header("X-Forwarded-For"), trustedProxies);
    let current = windows.get(network);
    if (!current || now >= current.endsAt) {
      current = { used: 0, endsAt: now + windowMs };
      windows.set(network, current);
    }
    if (current.used >= requests)
      throw new Problem("too-many-requests", { retryAfterMs: current.endsAt - now });
    current.used++;
    return next();
  };
}
