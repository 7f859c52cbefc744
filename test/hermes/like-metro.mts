import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { transformSync } from "@babel/core";

const CACHE = "node_modules/.cache/hermes/babel";

const BABEL = {
  configFile: false,
  sourceType: "unambiguous",
  compact: false,
  caller: { name: "metro", platform: "android", supportsStaticESM: true },
  presets: [
    ["babel-preset-expo", { unstable_transformProfile: "hermes-v0", worklets: false, reanimated: false }],
  ],
};

const toolsKey = JSON.stringify(BABEL) + readFileSync("node_modules/babel-preset-expo/package.json");

function lowered(path) {
  const source = readFileSync(path, "utf8");
  const cached = join(CACHE, createHash("sha1").update(toolsKey).update(source).digest("hex"));
  if (!existsSync(cached)) writeFileSync(cached, transformSync(source, { ...BABEL, filename: path }).code);
  return readFileSync(cached);
}

/** An esbuild plugin that gives each file the treatment that it gets in a phone's bundle. */
export const likeMetro = {
  name: "like-metro",
  setup({ onResolve, onLoad }) {
    mkdirSync(CACHE, { recursive: true });
    // This package's "react-native" map undoes its "browser" map, and esbuild reads only the second.
    onResolve({ filter: /\/(platform|utf8\.auto)\.js$/ }, ({ path, resolveDir }) =>
      resolveDir.includes("@exodus")
        ? { path: join(resolveDir, path.replace(/js$/, "native.js")) }
        : undefined,
    );
    onLoad({ filter: /\.[cm]?[jt]s$/ }, ({ path }) =>
      /core-js|@babel.runtime/.test(path) ? undefined : { contents: lowered(path) },
    );
  },
};
