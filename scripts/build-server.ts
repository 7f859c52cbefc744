import { join } from "node:path";
import { build } from "esbuild";

/** Bundles the server into one file that runs without node_modules, and returns that file's path. */
export async function buildServer(folder = "dist/server"): Promise<string> {
  const outfile = join(folder, "main.mjs");
  await build({
    entryPoints: ["server/main.ts"],
    outfile,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    sourcemap: true,
  });
  return outfile;
}
