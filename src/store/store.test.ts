import { describe, expect, it, vi } from "vitest";
import { tabCoordinators } from "../../test/support/memory-storage";
import { aTrip } from "../../test/support/records";
import { attach, destinations } from "../../test/support/stored";
import { restart, testApp } from "../../test/support/test-app";
import { openApp } from "../actions/open-app";

const threeTrips = () =>
  ["Lisbon", "Oslo", "Kyoto"].map((destination) => aTrip({ id: destination, destination }));
const keyOf = (app, name) => [...app.keyValues.entries.keys()].find((key) => key.startsWith(`${name}@`));

describe("committing", () => {
  it("keeps trips and their order over a restart", async () => {
    const app = await testApp({ trips: threeTrips() });
    await app.store.commit(({ trips }) => trips.reverse());
    expect(destinations(await restart(app))).toEqual(["Kyoto", "Oslo", "Lisbon"]);
  });

  it("writes only the trip that changed, and drops its old revision", async () => {
    const app = await testApp({ trips: threeTrips() });
    const setMany = vi.spyOn(app.keyValues, "setMany");
    await app.store.commit(({ trips }) => {
      trips[1].trip.isFavorite = true;
    });
    expect(setMany.mock.calls[0][0].map(([key]) => key)).toEqual(["trip:Oslo@2"]);
    expect(app.keyValues.entries.has("trip:Oslo@1")).toBe(false);
  });

  it("refuses a record that would not load again", async () => {
    const app = await testApp();
    const saving = app.store.commit(({ trips }) => trips.push(aTrip({ homeTimeZone: "Mars/Olympus" })));
    await expect(saving).rejects.toThrow(/IANA time zone/);
    expect(destinations(await restart(app))).toEqual([]);
  });

  it("keeps the edits of two tabs", async () => {
    const nextTab = tabCoordinators();
    const first = await testApp({ coordinator: nextTab() });
    const second = await openApp({ ...first, coordinator: nextTab() });
    await Promise.all(
      [first, second].map((tab, index) =>
        tab.store.commit(({ trips }) => trips.push(aTrip({ destination: `Tab ${index}` }))),
      ),
    );
    await vi.waitFor(() => expect(destinations(first)).toEqual(["Tab 0", "Tab 1"]));
  });
});

describe("files", () => {
  it("go with their attachment, derived ones too", async () => {
    const app = await testApp({ trips: [aTrip()] });
    const localPath = await attach(app);
    await app.files.write(`${localPath.replace("files", "derived")}/page-0`, Uint8Array.of(9));
    await app.store.commit(({ trips }) => trips.pop());
    expect([...app.files.entries.keys()]).toEqual([]);
  });

  it("go when their staging fails", async () => {
    const app = await testApp();
    await expect(attach(app)).rejects.toThrow();
    expect([...app.files.entries.keys()]).toEqual([]);
  });

  it("stay when the records were emptied", async () => {
    const app = await testApp({ trips: [aTrip()] });
    const localPath = await attach(app);
    app.keyValues.entries.clear();
    await restart(app);
    expect([...app.files.entries.keys()]).toEqual([localPath]);
  });
});

describe("a full disk", () => {
  /** No record can be written until a file has been removed. */
  async function fullApp() {
    const app = await testApp({ trips: threeTrips() });
    await app.files.write(`${(await attach(app)).replace("files", "derived")}/page-0`, Uint8Array.of(9));
    const [{ set }, capacity] = [app.keyValues, app.files.entries.size];
    app.keyValues.set = (...entry) =>
      app.files.entries.size < capacity
        ? set(...entry)
        : Promise.reject(new DOMException("", "QuotaExceededError"));
    return app;
  }

  it("refuses an edit, and names the cause", async () => {
    const app = await fullApp();
    await expect(app.store.commit(({ trips }) => trips.reverse())).rejects.toMatchObject({
      message: "Could not save the change",
      detail: "Check that the device has free space. (QuotaExceededError)",
    });
    expect(destinations(await restart(app))).toEqual(["Lisbon", "Oslo", "Kyoto"]);
  });

  it.each([
    ["a trip", (store) => store.commit(({ trips }) => trips.shift()), ["Oslo", "Kyoto"]],
    ["all data", (store) => store.eraseAll(), []],
  ])("can be freed by deleting %s", async (_, remove, left) => {
    const app = await fullApp();
    await remove(app.store);
    expect([destinations(await restart(app)), app.files.entries.size]).toEqual([left, 0]);
  });
});

describe("loading", () => {
  it("sets a damaged trip aside, opens the rest, and never deletes it", async () => {
    const app = await testApp({ trips: threeTrips() });
    const key = keyOf(app, "trip:Oslo");
    app.keyValues.entries.set(key, '{"version":1,"data":{"trip"');
    await (await restart(app)).store.commit(({ trips }) => trips.pop());
    const again = await restart(app);
    expect(destinations(again)).toEqual(["Lisbon"]);
    expect(again.store.damaged()).toMatchObject([{ key }]);
    expect(app.keyValues.entries.get(key)).toBe('{"version":1,"data":{"trip"');
  });

  it("finds the trips again when the root is damaged", async () => {
    const app = await testApp({ trips: threeTrips() });
    app.keyValues.entries.set("root", "garbage");
    expect(destinations(await restart(app)).sort()).toEqual(["Kyoto", "Lisbon", "Oslo"]);
  });

  it("leaves a newer version's data alone", async () => {
    const app = await testApp({ trips: threeTrips() });
    app.keyValues.entries.set("root", '{"version":2,"data":{}}');
    const before = new Map(app.keyValues.entries);
    await expect(restart(app)).rejects.toThrow(/newer version/);
    expect(app.keyValues.entries).toEqual(before);
  });
});
