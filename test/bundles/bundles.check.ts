// Run `npm run build` first.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, it } from "vitest";
import { runExpo } from "../../scripts/expo";

const PHONE = "dist/phone";
const HERMES_MAGIC = "c61fbc03c103191f";
const TOOLING_PACKAGE =
  /node_modules\/(@testing-library|@playwright|vitest|jest[\w-]*|chai|fast-check|fake-indexeddb)\//;

const sourcesOf = (map) => map.sources ?? map.sections.flatMap((section) => sourcesOf(section.map));

const sourcesBelow = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => path.endsWith(".map"))
    .flatMap((path) => sourcesOf(JSON.parse(readFileSync(join(folder, path), "utf8"))))
    .map((source) => source.replace(process.cwd(), ""));

beforeAll(() =>
  runExpo(["export", "-p", "ios", "-p", "android", "--source-maps", "true", "--output-dir", PHONE]),
);

it.each([
  [`${PHONE}/_expo/static/js/ios`, "phone/adapters/files.ts"],
  [`${PHONE}/_expo/static/js/android`, "phone/adapters/files.ts"],
  ["dist/web", "src/store/store.ts"],
  ["dist/server", "server/app.ts"],
])("%s holds no development or test code", (folder, ownSource) => {
  const sources = sourcesBelow(folder);
  const own = sources.filter((source) => !source.includes("node_modules/"));
  expect(own.filter((source) => source.endsWith(ownSource))).toHaveLength(1);
  expect(own.filter((source) => /(^|\/)(dev|test|bench|fixtures)\/|\.test\./.test(source))).toEqual([]);
  expect(sources.filter((source) => TOOLING_PACKAGE.test(source))).toEqual([]);
});

it("keeps the router, gestures, schemas and zone data out of the browser's first paint", () => {
  const scripts = [...readFileSync("dist/web/index.html", "utf8").matchAll(/<script src="([^"]+)"/g)];
  expect(scripts).toHaveLength(1);
  const sources = sourcesOf(JSON.parse(readFileSync(`dist/web${scripts[0][1]}.map`, "utf8")));
  const heavy = /expo-router|gesture-handler|reanimated|arktype|moment|airports|readers/;
  expect(sources.filter((source) => heavy.test(source))).toEqual([]);
});

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const read = (path) => readFileSync(join(PHONE, path));
  const contents = () => JSON.parse(read("metadata.json")).fileMetadata[platform];

  it("is Hermes bytecode", () => {
    expect(read(contents().bundle).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  });

  it("carries the document engine", () => {
    const engine = readFileSync("engine/dist/engine.html");
    // One name from pdf.js, and one from zxing.
    expect(
      ["InvalidPDFException", "readBarcodesFromPixmap"].filter((name) => !engine.includes(name)),
    ).toEqual([]);
    expect(contents().assets.filter(({ path }) => read(path).equals(engine))).toHaveLength(1);
  });

  it("leaves out what only a browser, the engine's page or the server can run", () => {
    const foreign = /^\/?(web|server)\/|node_modules\/(pdfjs-dist|zxing-wasm|idb|react-native-web)\//;
    expect(
      sourcesBelow(`${PHONE}/_expo/static/js/${platform}`).filter((source) => foreign.test(source)),
    ).toEqual([]);
  });
});
