import { readdir, rm } from "node:fs/promises";
import { build } from "esbuild";
import { generateSW } from "workbox-build";
import { buildWebEngine } from "./build-engine";
import { buildServer } from "./build-server";
import { runExpo } from "./expo";
import { precompress } from "./precompress";

const WEB = "dist/web";
const WORKER_PARTS = "web/service-worker";
const LARGEST_CACHED_FILE = 20 * 1024 * 1024;

async function buildServiceWorker(): Promise<void> {
  const parts = await readdir(WORKER_PARTS);
  const entryPoints = parts.map((part) => `${WORKER_PARTS}/${part}`);
  await build({ entryPoints, outdir: `${WEB}/worker`, bundle: true, minify: true, sourcemap: true });
  const { warnings } = await generateSW({
    swDest: `${WEB}/sw.js`,
    globDirectory: WEB,
    globPatterns: ["**/*"],
    globIgnores: ["**/*.map", "metadata.json"],
    maximumFileSizeToCacheInBytes: LARGEST_CACHED_FILE,
    importScripts: parts.map((part) => `/worker/${part.replace(/ts$/, "js")}`),
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/(api|healthz|engine)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A file left out of the cache would fail only when the traveler is offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

await rm(WEB, { recursive: true, force: true });
await Promise.all([
  buildServer(),
  runExpo(["export", "--platform", "web", "--source-maps", "true", "--output-dir", `../${WEB}`, "./web"]),
]);
await buildWebEngine(WEB);
await buildServiceWorker();
await precompress(WEB);
