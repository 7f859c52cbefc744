import { describe, expect, it } from "vitest";
import {
  attachTo,
  backupOf,
  belongings,
  edited,
  exportOf,
  importInto,
  orphans,
  wellUsedApp,
} from "../../../test/support/backups";
import { tabCoordinators } from "../../../test/support/memory-storage";
import { anEvent, aTrip } from "../../../test/support/records";
import { testApp } from "../../../test/support/test-app";
import { Cancelled } from "../../domain/task";
import { bytesSource } from "../../ports/file-store";
import { reconcile } from "../alerts/reconcile";
import { changeSettings } from "../change-settings";
import { openApp } from "../open-app";
import { deleteTrip } from "../trips/arrange-trips";
import { importArchive, inspectArchive } from "./import";

const idsIn = ({ trip, ...lists }) => [trip, ...Object.values(lists).flat()].map(({ id }) => id);

describe("the same zip twice", () => {
  it("asks, and Skip brings back only what is gone", async () => {
    const app = await wellUsedApp();
    const [zip, before] = [await backupOf(app), belongings(app)];
    await deleteTrip(app, "oslo");
    const pending = await inspectArchive(app, bytesSource(zip));
    expect(pending.conflicts).toMatchObject([
      { title: "沖縄", losses: [] },
      { title: "Passport", losses: [] },
    ]);
    expect((await importArchive(app, pending, "skip")).trips).toMatchObject([{ trip: { id: "oslo" } }]);
    expect(belongings(app)).toEqual(before);
    expect(orphans(app)).toEqual([]);
  });

  it("Keep both makes a copy that shares no id and no file", async () => {
    const app = await wellUsedApp();
    const [original] = belongings(app).trips;
    await importInto(app, await backupOf(app), "keep-both");
    await deleteTrip(app, "okinawa");
    const { trips, vault } = belongings(app);
    const copy = trips[1];
    const [russian, first, second, receipt] = copy.attachments.map(({ id }) => id);
    const tripId = copy.trip.id;
    expect(idsIn(copy).filter((id) => idsIn(original).includes(id))).toEqual([]);
    expect(copy).toMatchObject({
      trip: { coverAttachmentId: second },
      events: [{ tripId, ticketIds: [russian, first] }],
      alerts: [{ eventId: copy.events[0].id }],
      expenses: [{ tripId, receiptId: receipt }],
      attachments: original.attachments.map(({ content }) => ({ tripId, content })),
    });
    expect(new Set(vault.documents.map(({ id }) => id)).size).toBe(2);
    expect(vault.documents.flatMap(({ scanIds }) => scanIds)).toEqual([
      ...new Set(vault.attachments.map(({ id }) => id)),
    ]);
  });

  it("Replace lists what would be lost, then puts the archive's version in the same place", async () => {
    const app = await wellUsedApp();
    const [zip, before] = [await backupOf(app), belongings(app)];
    await attachTo(app, "okinawa", "upgrade");
    await app.store.commit(({ trips: [record], vault }) => {
      record.events[0].seat = "2A";
      record.events.push(anEvent({ tripId: "okinawa" }));
      record.attachments[0].prepared = true;
      record.alerts[0].state = "blocked";
      vault.documents[0].number = "X1";
    });
    const pending = await inspectArchive(app, bytesSource(zip));
    expect(pending.conflicts.map(({ losses }) => losses.map(({ label }) => label))).toEqual([
      ["The file “upgrade.pdf”", "Changes to the event “TP533 BER → LIS”", "The event “Fado night”"],
      [],
      ["Changes to its details"],
    ]);
    await importArchive(app, pending, "replace");
    expect(belongings(app)).toEqual(before);
    expect(orphans(app)).toEqual([]);
  });

  it("Replace with a companion's copy warns of every cost", async () => {
    const app = await wellUsedApp();
    const { conflicts } = await inspectArchive(app, bytesSource(await exportOf(app, "okinawa", false)));
    expect(conflicts[0].losses.map(({ label }) => label)).toEqual([
      "The file “Soba receipt”",
      "The cost of “TP533 BER → LIS”",
      "The expense “Soba”",
      "The budget",
    ]);
  });
});

it("gives a fresh id to a record whose id another trip uses", async () => {
  const app = await testApp({ trips: [aTrip({ events: [anEvent({ id: "flight" })] })] });
  const {
    trips: [{ events, alerts }],
  } = await importInto(app, await exportOf(await wellUsedApp(), "okinawa"));
  expect(events[0].id).not.toBe("flight");
  expect(alerts[0].eventId).toBe(events[0].id);
});

it("recomputes offset alerts, and arms only those still to come", async () => {
  const zip = edited(await exportOf(await wellUsedApp(), "okinawa"), ({ alerts }) => {
    alerts[0].fireAtUtc = "2030-01-01T00:00:00Z";
    alerts.push({ ...alerts[0], id: "past", offsetMinutes: 48 * 60 });
  });
  const app = await testApp();
  app.clock.set("2027-05-09T12:00:00Z");
  await importInto(app, zip);
  await reconcile(app, "granted", new Map());
  expect([...app.notifications.armed.values()]).toMatchObject([
    { fireAt: Date.parse("2027-05-10T08:45:00Z") },
  ]);
});

describe("settings", () => {
  it("never change the backend's address or weaken the lock", async () => {
    const zip = edited(await backupOf(await wellUsedApp()), ({ settings }) =>
      Object.assign(settings, { lock: "nothing", backendUrl: "https://other.example" }),
    );
    const app = await testApp();
    await changeSettings(app, { backendUrl: "https://mine.example" });
    await importInto(app, zip);
    const { homeCurrency, backendUrl, lock } = app.store.library().settings;
    expect([homeCurrency, backendUrl, lock]).toEqual(["CHF", "https://mine.example", undefined]);
  });

  it("stay as they are on a device that is in use", async () => {
    const app = await testApp({ trips: [aTrip()] });
    await importInto(app, await backupOf(await wellUsedApp()));
    expect(app.store.library().settings).toEqual({ homeCurrency: "EUR", defaultOffsetMinutes: 120 });
  });
});

describe("during an import", () => {
  /** Imports a backup over itself, and runs `meanwhile` in a second tab once a file has been staged. */
  async function interrupted(choice, meanwhile) {
    const nextTab = tabCoordinators();
    const app = await wellUsedApp({ coordinator: nextTab() });
    const [zip, before] = [await backupOf(app), belongings(app)];
    const cancellation = new AbortController();
    const { write } = app.files;
    app.files.write = async (path, bytes) => {
      await write(path, bytes);
      if (!path.endsWith("/1.pdf")) return;
      app.files.write = write;
      const tab = await openApp({ ...app, coordinator: nextTab() });
      await tab.store.tidy();
      await meanwhile({ tab, zip, cancellation });
    };
    const failure = await importInto(app, zip, choice, { signal: cancellation.signal }).then(
      () => undefined,
      (error) => error,
    );
    expect(orphans(app)).toEqual([]);
    expect(JSON.stringify(belongings(app))).not.toContain('"lost"');
    return { failure, before, after: belongings(app) };
  }

  it("a second tab's launch and new file cost neither side anything", async () => {
    const { failure, after } = await interrupted("keep-both", ({ tab }) => attachTo(tab, "oslo", "new"));
    expect(failure).toBeUndefined();
    expect(after.trips.map(({ attachments }) => attachments.length)).toEqual([5, 2, 5, 1]);
  });

  it("a file added to a trip stops that trip from being replaced", async () => {
    const { failure, after } = await interrupted("replace", ({ tab }) => attachTo(tab, "oslo", "new"));
    expect(failure.message).toBe("“Tromsø” was changed during the import");
    expect(after.trips[1].attachments.map(({ id }) => id)).toEqual(["bus", "new"]);
  });

  it("Delete all data leaves nothing of it", async () => {
    const { failure, after } = await interrupted("keep-both", ({ tab }) => tab.store.eraseAll());
    expect(failure.detail).toBe("All data was deleted meanwhile.");
    expect(after.trips).toEqual([]);
  });

  it("Cancel changes nothing", async () => {
    const { failure, before, after } = await interrupted("replace", ({ cancellation }) =>
      cancellation.abort(),
    );
    expect(failure).toBeInstanceOf(Cancelled);
    expect(after).toEqual(before);
  });
});

it("doubles nothing when two tabs import one file at once", async () => {
  const nextTab = tabCoordinators();
  const source = await wellUsedApp();
  const zip = await backupOf(source);
  const app = await testApp({ coordinator: nextTab() });
  const tabs = [app, await openApp({ ...app, coordinator: nextTab() })];
  await Promise.all(tabs.map((tab) => importInto(tab, zip)));
  expect(belongings(app)).toEqual(belongings(source));
  expect(orphans(app)).toEqual([]);
});
