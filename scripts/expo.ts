import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

const NO_OUTSIDE_CALLS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs Expo's command line to its end. It stops when this process is told to. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<void> {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const expo = spawn(process.execPath, [cli, ...args], {
    stdio: "inherit",
    // The one tsconfig.json is at the root, and Expo would write another beside each entry point.
    env: { ...process.env, ...NO_OUTSIDE_CALLS, EXPO_NO_TYPESCRIPT_SETUP: "1", ...env },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.once(signal, () => expo.kill(signal));
  const [code, signal] = await once(expo, "exit");
  if (code !== 0) throw new Error(`expo ${args[0]} ended with ${code ?? signal}`);
}
