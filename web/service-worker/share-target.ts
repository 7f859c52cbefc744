import { routes } from "../../src/domain/routes";
import { keepShare, SHARE_PATH } from "../adapters/shares";

interface FetchEvent extends Event {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

async function receive(request: Request): Promise<Response> {
  try {
    await keepShare(request);
    return Response.redirect(routes.home, 303);
  } catch {
    // On a full disk, the file can still be picked there.
    return Response.redirect(routes.import, 303);
  }
}

// The post is answered here, so a shared file never reaches the server.
self.addEventListener("fetch", (event) => {
  const fetching = event as FetchEvent;
  const { method, url } = fetching.request;
  if (method === "POST" && new URL(url).pathname === SHARE_PATH)
    fetching.respondWith(receive(fetching.request));
});
