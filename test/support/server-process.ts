import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

/** Runs the built server on a free port, with both rate addresses at one mock. Rejects if it cannot start. */
export async function serverProcess(nodeArguments, ratesUrl, env = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { PORT: "0", RATES_URL: ratesUrl, RATES_FALLBACK_URL: ratesUrl, ...env },
  });
  const exited = Promise.all([once(child, "exit"), text(child.stderr)]).then(([[code], errors]) => ({
    code,
    errors,
  }));
  const first = await Promise.race([once(child.stdout, "data"), exited]);
  if (!Array.isArray(first)) throw new Error(`Exit code ${first.code}: ${first.errors}`);
  return {
    url: String(first[0]).match(/http\S+/)[0],
    stop() {
      child.kill("SIGTERM");
      return exited;
    },
  };
}
