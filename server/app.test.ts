import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text as readText } from "node:stream/consumers";
import { afterAll, describe, expect, test } from "vitest";
import { precompress } from "../scripts/precompress";
import { problem, testServer } from "../test/support/test-server";

test("with no model it says so, before any text is sent and after", async () => {
  const { request, extract } = await testServer({ LLM_BASE_URL: "" });
  expect((await request("/healthz")).body).toEqual({ status: "ok", extractor: "no-model" });
  expect(await extract()).toMatchObject(problem(503, "no-model"));
});

test("a health check that names no host is answered", async () => {
  const socket = connect(Number(new URL((await testServer()).url).port), "127.0.0.1");
  socket.write("GET /healthz HTTP/1.0\r\n\r\n");
  expect(await readText(socket)).toContain('"status":"ok"');
});

test("an unforeseen error is logged by where it arose, never by what it says", async () => {
  const { extract, providers, logged } = await testServer();
  providers.extractor.extract = async (text) => {
    throw new RangeError(text);
  };
  const reply = await extract("Ana Lima\n    at gate 12");
  expect(reply).toMatchObject(problem(500, "internal"));
  expect(logged).toEqual([expect.stringMatching(/^internal: RangeError\n.*app\.test\.ts/)]);
  expect(JSON.stringify([reply, logged])).not.toMatch(/Lima|gate 12/);
});

describe("the browser app", async () => {
  const PAGE = "<!doctype html><title>Trips</title>";
  const SCRIPT = "console.log('trips');".repeat(200);
  const HASHED = "/_expo/static/entry-0a1b.js";
  const folder = await mkdtemp(join(tmpdir(), "browser-app-"));
  const root = join(folder, "web");
  await mkdir(join(root, "_expo/static"), { recursive: true });
  const files = { "index.html": PAGE, "sw.js": SCRIPT, [HASHED]: SCRIPT, "../private.txt": "private" };
  for (const [name, content] of Object.entries(files)) await writeFile(join(root, name), content);
  await precompress(root);
  afterAll(() => rm(folder, { recursive: true }));

  const get = async (path, headers = {}) => fetch((await testServer({}, root)).url + path, { headers });

  test.each([
    ["/", PAGE, "no-cache"],
    ["/trips/V1StGXR8?tab=costs", PAGE, "no-cache"],
    ["/_expo/static/gone", PAGE, "no-cache"],
    ["/sw.js", SCRIPT, "no-cache"],
    [HASHED, SCRIPT, "public, max-age=31536000, immutable"],
  ])("%s is served with the right caching", async (path, content, caching) => {
    const response = await get(path);
    expect([await response.text(), response.headers.get("Cache-Control")]).toEqual([content, caching]);
  });

  test("a screen whose address ends like a file's name is served to a browser", async () => {
    expect(await (await get("/trips/lisbon.2027", { Accept: "text/html,*/*" })).text()).toBe(PAGE);
  });

  test.each([
    ["gzip, deflate, br", "br"],
    ["gzip", "gzip"],
    ["identity", null],
  ])("a client that accepts %s gets %s", async (accepted, encoding) => {
    const response = await get(HASHED, { "Accept-Encoding": accepted });
    expect(response.headers.get("Content-Encoding")).toBe(encoding);
    expect(response.headers.get("Vary")).toBe("Accept-Encoding");
    expect(await response.text()).toBe(SCRIPT);
  });

  test.each(["/_expo/static/old.js", "/api/unknown", "/api/extract", "/..%2fprivate.txt"])(
    "%s is not found",
    async (path) => {
      expect((await get(path)).status).toBe(404);
    },
  );

  test("may reach no other origin, and run no inline or evaluated script", async () => {
    const { headers } = await get("/");
    const directives = headers.get("Content-Security-Policy").split("; ");
    expect(directives).toEqual(
      expect.arrayContaining(["default-src 'self'", "script-src 'self' 'wasm-unsafe-eval'"]),
    );
    const sources = directives.flatMap((directive) => directive.split(" ").slice(1));
    expect(sources.filter((source) => !/^('.+'|blob:|data:)$/.test(source))).toEqual([]);
    expect(Object.fromEntries(headers)).toMatchObject({
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
    });
  });
});
