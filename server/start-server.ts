import { once } from "node:events";
import { createServer } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { EXTRACT_DEADLINE_MS } from "../src/backend/protocol";
import { lazy } from "../src/domain/lazy";
import { createApp, type ServerParts } from "./app";

const CONNECTION_LIMITS = {
  headersTimeout: 15_000,
  requestTimeout: EXTRACT_DEADLINE_MS,
  connectionsCheckingInterval: 5000,
  // Longer than load balancers keep an idle connection, or they would reuse one just as it closes.
  keepAliveTimeout: 65_000,
};

export interface RunningServer {
  url: string;
  /** Stops listening, lets the requests under way finish for up to 30 seconds, then drops every connection. */
  close(): Promise<void>;
}

export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const { HOST, PORT } = parts.settings;
  // Some load balancers' health checks name no host.
  const listener = getRequestListener(createApp(parts).fetch, { hostname: "localhost" });
  const server = createServer(CONNECTION_LIMITS, listener);

  // Node's own `close` would also wait for sockets that a browser opened ahead of need or keeps alive.
  let underWay = 0;
  const hangUpIfDone = () => {
    if (!server.listening && underWay === 0) server.closeAllConnections();
  };
  server.prependListener("request", (_request, response) => {
    underWay++;
    response.once("close", () => {
      underWay--;
      hangUpIfDone();
    });
  });

  await once(server.listen(PORT, HOST), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`,
    close: lazy(async () => {
      const closed = once(server.close(), "close");
      const lastCall = setTimeout(() => server.closeAllConnections(), EXTRACT_DEADLINE_MS);
      hangUpIfDone();
      await closed;
      clearTimeout(lastCall);
    }),
  };
}
