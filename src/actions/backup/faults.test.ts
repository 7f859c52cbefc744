import { describe, expect, it } from "vitest";
import {
  attachTo,
  backupOf,
  belongings,
  importInto,
  orphans,
  wellUsedApp,
} from "../../../test/support/backups";
import { incomingFile } from "../../../test/support/fake-exchange";
import { memoryFiles, memoryKeyValues } from "../../../test/support/memory-storage";
import { restart, testServices } from "../../../test/support/test-app";
import { isPartKey } from "../../store/parts";
import { withSnapshots } from "../../store/with-snapshots";
import { attachDocuments } from "../documents/attach-documents";
import { deleteDocument } from "../documents/edit-documents";
import { deleteTrip } from "../trips/arrange-trips";
import { deleteAllData } from "./delete-all-data";

const start = await wellUsedApp();
const backup = await backupOf(start);
await deleteTrip(start, "oslo");
await attachTo(start, "okinawa", "newer");

const OPERATIONS = {
  async attach(app) {
    const { refused } = await attachDocuments(app, { holderId: "okinawa" }, [
      incomingFile("note.txt", "Gate 4"),
    ]);
    if (refused.length > 0) throw new Error("Refused");
  },
  import: (app) => importInto(app, backup),
  replace: (app) => importInto(app, backup, "replace"),
  "delete a document": (app) => deleteDocument(app, { id: "newer", tripId: "okinawa" }),
  "delete a trip": (app) => deleteTrip(app, "okinawa"),
  "delete all data": deleteAllData,
};

/** Which writes fail, counted from the one that is struck, and whether that one still reaches the disk. */
const FAULTS = {
  "one write fails": { fails: (distance) => distance === 0 },
  "one write lands but reports failure": { fails: (distance) => distance === 0, lands: true },
  "the app is stopped": { fails: (distance) => distance >= 0 },
};

function aDevice(wrap) {
  const keyValues = memoryKeyValues(new Map(start.keyValues.entries));
  const files = memoryFiles(new Map(start.files.entries));
  const device = { keyValues, distance: Number.NEGATIVE_INFINITY, fault: undefined };
  const faulty =
    (write, tear = undefined) =>
    async (...args) => {
      const distance = device.distance++;
      if (!device.fault?.fails(distance)) return write(...args);
      if (distance === 0) await (device.fault.lands ? write : tear)?.(...args);
      throw new Error("Input/output error");
    };
  const [set, remove] = [faulty(keyValues.set), faulty(keyValues.remove)];
  const faultyFiles = {
    ...files,
    write: faulty(files.write, (path, bytes) => files.write(path, bytes.subarray(0, bytes.length / 2))),
    remove: faulty(files.remove),
  };
  const faultyKeyValues = {
    ...keyValues,
    set,
    async setMany(entries) {
      for (const entry of entries) await set(...entry);
    },
    async remove(keys) {
      for (const key of keys) await remove([key]);
    },
  };
  const launch = () =>
    restart(testServices({ keyValues: wrap(faultyKeyValues, faultyFiles), files: faultyFiles }));
  return Object.assign(device, { launch });
}

// The id that an attached file is given differs from run to run.
const stateOf = (app) => JSON.parse(JSON.stringify(belongings(app)).replace(/"id":"\w{16}"/g, '"id":"new"'));

describe.each([
  ["browser", (keyValues) => keyValues],
  ["phone", withSnapshots],
])("on a %s's storage", (_, wrap) => {
  describe.each(Object.entries(OPERATIONS))("%s", (_, operate) => {
    it.each(Object.entries(FAULTS))("leaves the old state or the new wherever %s", async (_, fault) => {
      const sound = aDevice(wrap);
      const soundApp = await sound.launch();
      const before = stateOf(soundApp);
      sound.distance = 0;
      await operate(soundApp);
      const [after, writes] = [stateOf(soundApp), sound.distance];
      expect(after).not.toEqual(before);
      expect(writes).toBeGreaterThan(3);

      for (let struck = 0; struck < writes; struck++) {
        const device = aDevice(wrap);
        const app = await device.launch();
        Object.assign(device, { fault, distance: 0 - struck });
        const succeeded = await operate(app).then(
          () => true,
          () => false,
        );
        device.fault = undefined;
        const again = await device.launch();
        const where = `write ${struck}`;
        expect(succeeded ? [after] : [before, after], where).toContainEqual(stateOf(again));
        expect([orphans(again), again.store.damaged()], where).toEqual([[], []]);
        const tripKeys = [...device.keyValues.entries.keys()].filter(
          (key) => isPartKey(key) && key.startsWith("trip"),
        );
        expect(tripKeys, where).toHaveLength(again.store.library().trips.length);
      }
    });
  });
});
