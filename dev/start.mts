import { cp } from "node:fs/promises";
import { buildWebEngine } from "../scripts/build-engine";
import { runExpo } from "../scripts/expo";
import { startDevServer } from "./server";

const port = process.env.PORT ?? "8081";

// Expo serves a public folder only from beside the entry point.
await cp("web/public", "dev/public", { recursive: true });
await buildWebEngine("dev/public");
const backend = await startDevServer({ port: 0, host: "127.0.0.1" });

console.log(
  `\nTravel Document Organizer: http://localhost:${port}\nThe first page load bundles the app, which takes a minute.\n`,
);
await runExpo(["start", "./dev", "--web", "--port", port], {
  DEV_BACKEND_URL: backend.url,
  BROWSER: "none",
}).finally(backend.close);
