import { existsSync } from "node:fs";
import { join } from "node:path";
import { reasonOf } from "../src/domain/refusal";
import { realProviders } from "./providers";
import { processRuntime } from "./runtime";
import { readSettings } from "./settings";
import { startServer } from "./start-server";

/** The build puts the browser app in dist/web, beside this file's dist/server. */
const WEB_FOLDER = join(import.meta.dirname, "../web");

try {
  const settings = readSettings(process.env);
  const hasWebApp = existsSync(join(WEB_FOLDER, "index.html"));
  const server = await startServer({
    settings,
    providers: realProviders(settings, processRuntime),
    runtime: processRuntime,
    staticDir: hasWebApp ? WEB_FOLDER : undefined,
  });
  // npm passes on a Ctrl-C that the terminal has already delivered, so a repeated signal must not kill us.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, server.close);

  console.log(`Listening on ${server.url}`);
  if (!hasWebApp) console.log("Serving only the API: `npm run build` makes the browser app.");
  if (!settings.LLM_BASE_URL) console.log("AI import is off: set LLM_BASE_URL and LLM_MODEL to turn it on.");
} catch (error) {
  console.error(`The server cannot start.\n${reasonOf(error)}`);
  process.exitCode = 1;
}
