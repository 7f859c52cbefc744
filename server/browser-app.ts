import { extname } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { type Context, Hono } from "hono";

/** Expo puts a hash of the content into the name of each file here. */
const HASHED_FOLDER = "/_expo/static/";

function setCaching(file: string, context: Context) {
  const isHashed = context.req.path.startsWith(HASHED_FOLDER) && !file.includes("index.html");
  context.header("Cache-Control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
  context.header("Vary", "Accept-Encoding");
}

/** An imported trip's id may hold a dot, so what the browser asks for counts too. */
const isScreen = ({ req }: Context) => !extname(req.path) || req.header("Accept")?.includes("text/html");

/** Serves the exported app. Its screens have addresses but no files, and a missing file stays missing. */
export function browserApp(root: string): Hono {
  const options = { root, precompressed: true, onFound: setCaching };
  const page = serveStatic({ ...options, path: "index.html" });
  return new Hono().get("*", serveStatic(options), (context, next) =>
    isScreen(context) ? page(context, next) : next(),
  );
}
