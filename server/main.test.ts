import { once } from "node:events";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { buildServer } from "../scripts/build-server";
import { httpBackend } from "../src/backend/http-backend";
import { completion, DRAFT, frankfurterRows, ITINERARY, mockProvider } from "../test/support/mock-providers";
import { serverProcess } from "../test/support/server-process";

const dist = await mkdtemp(join(tmpdir(), "built-server-"));
const main = await buildServer(join(dist, "server"));
await mkdir(join(dist, "web"));
await writeFile(join(dist, "web/index.html"), "Trips");
const rates = await mockProvider(frankfurterRows({ USD: 1.2 }));
const model = await mockProvider();
afterAll(async () => {
  rates.close();
  model.close();
  await rm(dist, { recursive: true });
});

test("the built server holds no stand-in", async () => {
  const { sources } = JSON.parse(await readFile(`${main}.map`, "utf8"));
  expect(sources).toContainEqual(expect.stringMatching(/server\/main\.ts$/));
  expect(sources.filter((path) => /dev\/(providers|server\.ts)|test\/support/.test(path))).toEqual([]);
});

test("it serves the app and rates, and on SIGTERM finishes the draft under way before it exits", async () => {
  const server = await serverProcess([main], rates.url, { LLM_BASE_URL: model.url, LLM_MODEL: "test-model" });
  onTestFinished(server.stop);
  const backend = httpBackend({ ownOrigin: server.url }).connect();
  const unusedSocket = connect(new URL(server.url).port, "127.0.0.1");
  const dropped = once(unusedSocket.resume(), "close");
  expect(await (await fetch(server.url)).text()).toBe("Trips");
  expect((await backend.getRates()).rates).toEqual({ EUR: 1, USD: 1.2 });

  const stop = vi.fn(server.stop);
  model.answer(async () => {
    stop();
    await vi.waitFor(() => expect(connectOnce(server.url)).rejects.toThrow(), 15_000);
    return completion(DRAFT);
  });
  expect(await backend.extract(ITINERARY)).toEqual(DRAFT);
  await dropped;
  expect(await stop.mock.results[0].value).toEqual({ code: 0, errors: "" });
});

async function connectOnce(url) {
  const socket = connect(new URL(url).port, "127.0.0.1");
  await once(socket, "connect");
  socket.destroy();
}

test.each([
  ["a wrong setting", "eighty", "PORT must be a whole number"],
  ["a port in use", new URL(rates.url).port, "listen EADDRINUSE"],
])("%s stops it at the start, with the cause", async (_name, port, cause) => {
  await expect(serverProcess([main], rates.url, { PORT: port })).rejects.toThrow(
    `Exit code 1: The server cannot start.\n${cause}`,
  );
});
