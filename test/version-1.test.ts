// The fixtures are what travelers have on their devices and in their drawers. Never write them again.
import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { withSnapshots } from "../src/store/with-snapshots";
import expected from "./fixtures/version-1/expected.json";
import stored from "./fixtures/version-1/store.json";
import { belongings, importInto } from "./support/backups";
import { memoryFiles, memoryKeyValues } from "./support/memory-storage";
import { restart, testApp, testServices } from "./support/test-app";

const storedFiles = () =>
  memoryFiles(
    new Map(Object.entries(stored.files).map(([path, text]) => [path, Buffer.from(text, "base64")])),
  );

function expectEverything(app) {
  expect({ belongings: belongings(app), settings: app.store.library().settings }).toMatchObject(expected);
  expect(app.store.damaged()).toEqual([]);
}

it("imports a version 1 archive", async () => {
  const app = await testApp();
  await importInto(app, readFileSync("test/fixtures/version-1/backup.zip"));
  expectEverything(app);
});

it("opens a version 1 store", async () => {
  const keyValues = memoryKeyValues(new Map(Object.entries(stored.keyValues)));
  expectEverything(await restart(testServices({ keyValues, files: storedFiles() })));
});

it("recovers from a version 1 snapshot", async () => {
  const files = storedFiles();
  expectEverything(
    await restart(testServices({ keyValues: withSnapshots(memoryKeyValues(), files), files })),
  );
});
