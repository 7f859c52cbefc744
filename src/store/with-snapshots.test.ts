import { expect, it, vi } from "vitest";
import { memoryFiles, memoryKeyValues } from "../../test/support/memory-storage";
import { aTrip } from "../../test/support/records";
import { attach, destinations } from "../../test/support/stored";
import { restart, testServices } from "../../test/support/test-app";
import { RECOVERY_KEY } from "./root";
import { withSnapshots } from "./with-snapshots";

async function aPhone() {
  const primary = memoryKeyValues();
  const files = memoryFiles();
  const launch = () => restart(testServices({ keyValues: withSnapshots(primary, files), files }));
  const app = await launch();
  await app.store.commit(({ trips }) =>
    trips.push(aTrip({ id: "../Oslo", destination: "Oslo" }), aTrip({ destination: "沖縄" })),
  );
  const snapshotPaths = () => [...files.entries.keys()].filter((path) => path.startsWith("snapshot/"));
  function rollBackTo(entries) {
    primary.entries.clear();
    for (const [key, text] of entries) primary.entries.set(key, text);
  }
  function stopSnapshots() {
    const { write } = files;
    return vi
      .spyOn(files, "write")
      .mockImplementation((path, bytes) =>
        path.startsWith("snapshot/") ? Promise.reject(new Error("Disk full")) : write(path, bytes),
      );
  }
  return { app, stored: primary.entries, files, launch, snapshotPaths, rollBackTo, stopSnapshots };
}

it.each([
  ["was emptied", (stored) => stored.clear()],
  ["has a garbled root", (stored) => stored.set("root", "\u0000\u0001")],
  ["has a garbled trip", (stored) => stored.set("trip:../Oslo@2", '{"version":1,"da')],
  ["lost a trip", (stored) => stored.delete("trip:../Oslo@2")],
])("recovers a store that %s, and says so", async (_, damage) => {
  const { app, stored, launch } = await aPhone();
  await attach(app);
  damage(stored);
  const again = await launch();
  expect(again.store.library()).toEqual(app.store.library());
  expect(again.store.damaged()).toEqual([]);
  expect(await again.store.unknownFiles()).toEqual([]);
  expect(stored.get(RECOVERY_KEY)).toBe("from-snapshot");
});

it("recovers the writes that a power cut cost", async () => {
  const { app, stored, launch, rollBackTo, files } = await aPhone();
  let earlier: Map<string, string>;
  const path = await attach(app, () => {
    earlier = new Map(stored);
  });
  rollBackTo(earlier);
  expect((await launch()).store.library()).toEqual(app.store.library());
  expect(files.entries.has(path)).toBe(true);
});

it("recovers a store that is emptied while the app runs", async () => {
  const { app, stored, launch } = await aPhone();
  stored.clear();
  await app.store.commit(({ trips }) => trips.push(aTrip()));
  expect(destinations(await launch())).toEqual(["Oslo", "沖縄", "Lisbon"]);
});

it("writes nothing at a sound launch, and only the changed trip and an index at a save", async () => {
  const { stored, files, launch, snapshotPaths } = await aPhone();
  const write = vi.spyOn(files, "write");
  const app = await launch();
  expect(write).not.toHaveBeenCalled();
  await app.store.commit(({ trips }) => Object.assign(trips[0].trip, { isFavorite: true }));
  expect(write.mock.calls.map(([path]) => path.replace(/-\w+$/, ""))).toEqual([
    "snapshot/part",
    "snapshot/index",
  ]);
  expect(snapshotPaths()).toHaveLength(["Oslo", "沖縄", "vault", "settings", "index"].length);
  expect(stored.has(RECOVERY_KEY)).toBe(false);
});

it("keeps the files that an older snapshot does not know", async () => {
  const { app, stored, launch, stopSnapshots } = await aPhone();
  const path = await attach(app, stopSnapshots);
  stored.clear();
  const again = await launch();
  expect(destinations(again)).toEqual(["Oslo", "沖縄"]);
  await again.store.commit(({ trips }) => trips.splice(0));
  expect(await (await launch()).store.unknownFiles()).toEqual([path]);
});

it("catches up after a failed write, and passes over a torn index", async () => {
  const { app, stored, files, launch, stopSnapshots } = await aPhone();
  const stopped = stopSnapshots();
  await app.store.commit(({ trips }) => trips.push(aTrip()));
  stopped.mockRestore();
  await launch();
  files.entries.set("snapshot/index-torn", new TextEncoder().encode('{"version":1,"data":{"revision":9'));
  stored.clear();
  expect(destinations(await launch())).toEqual(["Oslo", "沖縄", "Lisbon"]);
  expect(files.entries.has("snapshot/index-torn")).toBe(false);
});

it("never brings back what was erased, though no new snapshot could be written", async () => {
  const { app, stored, launch, stopSnapshots, snapshotPaths } = await aPhone();
  stopSnapshots();
  await app.store.eraseAll();
  expect(snapshotPaths()).toEqual([]);
  stored.clear();
  expect(destinations(await launch())).toEqual([]);
  expect(stored.has(RECOVERY_KEY)).toBe(false);
});

it("erases again when a power cut undid the erasing", async () => {
  const { app, stored, launch, rollBackTo } = await aPhone();
  const earlier = new Map(stored);
  await app.store.eraseAll();
  rollBackTo(earlier);
  expect(destinations(await launch())).toEqual([]);
  expect([...stored].join()).not.toContain("Oslo");
});
