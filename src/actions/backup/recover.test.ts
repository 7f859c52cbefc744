import { expect, it, vi } from "vitest";
import {
  attachTo,
  backupOf,
  belongings,
  fill,
  importInto,
  orphans,
  wellUsedApp,
} from "../../../test/support/backups";
import { memoryFiles, memoryKeyValues } from "../../../test/support/memory-storage";
import { anAttachment, aTrip } from "../../../test/support/records";
import { restart, testApp } from "../../../test/support/test-app";
import { filesIn } from "../../domain/backup/contents";
import { withSnapshots } from "../../store/with-snapshots";
import { reconcile } from "../alerts/reconcile";
import { deleteTrip } from "../trips/arrange-trips";
import { deleteAllData } from "./delete-all-data";
import { acknowledgeRecovery, inspectStorage, recoverFiles, sendDamagedRecords } from "./recover";

const ALL_WELL = { damagedKeys: [], unknownFiles: [] };

it("offers an emptied store's files, and recovers them into a trip that can be backed up", async () => {
  const used = await wellUsedApp();
  const paths = filesIn(used.store.library()).map(({ localPath }) => localPath);
  used.keyValues.entries.clear();
  await used.files.write("files/torn/0.pdf", Uint8Array.of(0));
  const app = await restart(used);
  expect((await inspectStorage(app)).unknownFiles).toEqual([...paths, "files/torn/0.pdf"]);
  await recoverFiles(app);
  await app.store.discard({ paths: [...paths, "files/torn/0.pdf"] });
  expect([...app.files.entries.keys()]).toEqual(paths);
  expect(filesIn(await importInto(await testApp(), await backupOf(app)))).toHaveLength(paths.length);
});

it("keeps a file when the records go back to the moment it was being attached", async () => {
  const app = await wellUsedApp();
  const { write } = app.files;
  let earlier: Map<string, string>;
  app.files.write = (path, bytes) => {
    earlier = new Map(app.keyValues.entries);
    return write(path, bytes);
  };
  await attachTo(app, "oslo", "late");
  const again = await restart({ ...app, keyValues: memoryKeyValues(earlier) });
  expect(await again.store.unknownFiles()).toEqual([app.store.library().trips[1].attachments[1].localPath]);
});

it("lists a large library's files once, and again only when its records were lost", async () => {
  const app = await testApp();
  await fill(app, { trips: [aTrip({ attachments: Array.from({ length: 101 }, () => anAttachment()) })] });
  const list = vi.spyOn(app.files, "list");
  expect([await inspectStorage(app), await inspectStorage(app)]).toEqual([ALL_WELL, ALL_WELL]);
  expect(list).toHaveBeenCalledTimes(1);
  app.keyValues.entries.clear();
  expect((await inspectStorage(app)).unknownFiles).toHaveLength(101);
});

it("keeps a file that another trip points to", async () => {
  const app = await wellUsedApp();
  await app.store.commit(({ trips }) =>
    trips[1].attachments.push({ ...trips[0].attachments[0], tripId: "oslo" }),
  );
  const [, oslo] = belongings(app).trips;
  await deleteTrip(app, "okinawa");
  expect(belongings(app).trips).toEqual([oslo]);
});

it("lets a damaged trip be restored from a backup, saved as text, and given up", async () => {
  const used = await wellUsedApp();
  const zip = await backupOf(used);
  const key = [...used.keyValues.entries.keys()].find((key) => key.startsWith("trip:oslo"));
  used.keyValues.entries.set(key, used.keyValues.entries.get(key).slice(0, 120));
  await importInto(await restart(used), zip);
  const app = await restart(used);
  const { damagedKeys, unknownFiles } = await inspectStorage(app);
  await sendDamagedRecords(app, damagedKeys);
  expect(Buffer.from(app.sharing.sent.files.at(-1).bytes).toString()).toContain("Tromsø");
  await app.store.discard({ keys: damagedKeys, paths: unknownFiles });
  expect(await inspectStorage(app)).toEqual(ALL_WELL);
  expect(belongings(app)).toEqual(belongings(await wellUsedApp()));
  expect([orphans(app), app.keyValues.entries.has(key)]).toEqual([[], false]);
});

it("tells of a rebuilt root until that is acknowledged", async () => {
  const used = await wellUsedApp();
  used.keyValues.entries.delete("root");
  const app = await restart(await restart(used));
  expect(await inspectStorage(app)).toEqual({ ...ALL_WELL, recovery: "root-rebuilt" });
  await acknowledgeRecovery(app);
  expect(await inspectStorage(app)).toEqual(ALL_WELL);
});

it("Delete all data leaves no record, file, derived image, cache, snapshot or notification", async () => {
  const [stored, files] = [memoryKeyValues(), memoryFiles()];
  const app = await wellUsedApp({ keyValues: withSnapshots(stored, files), files });
  await attachTo(app, "oslo", "with-pages");
  await files.write("files/unknown/0.pdf", Uint8Array.of(1));
  await stored.set("damaged-root:1", "okinawa");
  await reconcile(app, "granted", new Map());
  expect(app.notifications.armed.size).toBeGreaterThan(0);
  const clearCaches = vi.spyOn(files, "clearCaches");
  await deleteAllData(app);
  const left = [...stored.entries, ...files.entries];
  expect(left.map(([name]) => name.replace(/-\w+$/, ""))).toEqual(["root", "snapshot/index"]);
  expect(left.map(([, content]) => Buffer.from(content)).join()).not.toMatch(/trip|vault|files\//);
  expect(clearCaches).toHaveBeenCalled();
  expect(app.notifications.armed.size).toBe(0);
});
