import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { build } from "esbuild";
import { type Zippable, zipSync } from "fflate";
import { assetPaths } from "../engine/assets";

const ENGINE = join(__dirname, "../engine");
// The page may run its own scripts and reach nothing else, whatever a file asks for.
const PAGE_POLICY = "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'";

async function bundle(entry: string, define: Record<string, string> = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(ENGINE, "entries", entry)],
    define,
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16.4", "chrome110"],
    logLevel: "error",
  });
  return outputFiles.map(({ text }) => text).join("");
}

/** One zip for each folder of assets, which spares an installing app some 180 requests. */
async function packAssets(): Promise<[folder: string, zip: Buffer][]> {
  const folders: Record<string, Zippable> = {};
  for (const [name, path] of assetPaths()) {
    folders[dirname(name)] = { ...folders[dirname(name)], [name]: await readFile(path) };
  }
  // With a fixed date, an unchanged pack is not downloaded again at each release.
  return Object.entries(folders).map(([folder, files]) => [
    folder,
    Buffer.from(zipSync(files, { mtime: new Date(2020, 0, 1) })),
  ]);
}

/** Writes the browser's engine to `engine/` in a folder that is served at the app's root. */
export async function buildWebEngine(publicFolder: string): Promise<void> {
  const output = join(publicFolder, "engine");
  const [worker, packs] = await Promise.all([bundle("browser-worker.ts"), packAssets()]);
  await mkdir(output, { recursive: true });
  await writeFile(join(output, "worker.js"), worker);
  for (const [folder, zip] of packs) await writeFile(join(output, `${folder}.zip`), zip);
}

/** Writes the phone's engine: one page that holds all it needs. */
export async function buildPhoneEngine(file = join(ENGINE, "dist/engine.html")): Promise<void> {
  const packs = (await packAssets()).map(([folder, zip]) => [folder, zip.toString("base64")]);
  const script = await bundle("webview-page.ts", {
    PACKS_IN_BASE64: JSON.stringify(Object.fromEntries(packs)),
  });
  await mkdir(dirname(file), { recursive: true });
  await writeFile(
    file,
    `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}"><script>${script}</script>`,
  );
}

if (require.main === module) void buildPhoneEngine();
