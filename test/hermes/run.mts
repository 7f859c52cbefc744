// Bundles suite.ts, lowers it with Expo's Babel preset, and runs it on the Hermes VM.
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { build } from "esbuild";
import { likeMetro } from "./like-metro.mts";

const SCRIPT = "node_modules/.cache/hermes/suite.js";
const BINARIES = { linux: "linux64-bin/hermes", darwin: "osx-bin/hermes", win32: "win64-bin/hermes.exe" };
const FIXTURE_FOLDER = "src/readers/fixtures";

if (process.platform === "linux" && process.arch !== "x64") {
  console.warn(`Skipped: Hermes publishes no VM for Linux on ${process.arch}.`);
  process.exit();
}

const fixtures = readdirSync(FIXTURE_FOLDER).map((name) => [
  name,
  readFileSync(`${FIXTURE_FOLDER}/${name}`, "utf8"),
]);

await build({
  entryPoints: ["test/hermes/suite.ts"],
  bundle: true,
  outfile: SCRIPT,
  supported: { "const-and-let": false },
  plugins: [likeMetro],
  ignoreAnnotations: true,
  // Each package gives the files that it gives Metro.
  platform: "browser",
  conditions: ["react-native"],
  mainFields: ["react-native", "browser", "main"],
  alias: { vitest: "./test/hermes/runner.ts" },
  define: { FIXTURES: JSON.stringify(Object.fromEntries(fixtures)), global: "globalThis" },
  logLevel: "error",
});

const hermes = `node_modules/hermes-engine-cli/${BINARIES[process.platform]}`;
const { stdout, error } = spawnSync(hermes, ["-w", "-O0", SCRIPT], {
  encoding: "utf8",
  stdio: ["ignore", "pipe", "inherit"],
});
if (error) throw error;
console.log(stdout);
// The VM exits with 0 even when a promise was left hanging, so only the summary counts.
process.exitCode = /^[1-9]\d* passed, 0 failed/m.test(stdout) ? 0 : 1;
