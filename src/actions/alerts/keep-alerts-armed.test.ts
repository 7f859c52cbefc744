import { describe, expect, it, onTestFinished, vi } from "vitest";
import { aTokyoFlight, aTripWithAlerts } from "../../../test/support/alerts";
import { tabCoordinators } from "../../../test/support/memory-storage";
import { restart, testApp } from "../../../test/support/test-app";
import { beforeStart } from "../../domain/alerts/alert-time";
import { addDays, HOUR_MS } from "../../domain/time/dates";
import { openApp } from "../open-app";
import { deleteTrip } from "../trips/arrange-trips";
import { deleteAlert, saveAlert } from "./edit-alerts";
import { keepAlertsArmed } from "./keep-alerts-armed";

const SIX_IN_TOKYO = Date.parse("2027-05-09T21:00:00Z");

async function launch(app) {
  const reports = [];
  const keeper = keepAlertsArmed(app, (status) => reports.push(status));
  onTestFinished(keeper.stop);
  const settle = () => keeper.check().then(keeper.check);
  await settle();
  const record = () => app.store.library().trips[0];
  return {
    ...app,
    app,
    keeper,
    reports,
    settle,
    record,
    armed: () => [...app.notifications.armed.values()].sort((a, b) => a.fireAt - b.fireAt),
    add: (minutes) =>
      saveAlert(app, record().events[0], beforeStart(record().events[0], minutes)).then(settle),
  };
}

async function launchWith(trips, status = "granted", overrides = {}) {
  const app = await testApp({ trips, ...overrides });
  app.notifications.status = status;
  return launch(app);
}

const flightWith = (...offsets) => [aTripWithAlerts(aTokyoFlight(), ...offsets)];

describe("a notification", () => {
  it("gives the title and local time, and hides the booking reference", async () => {
    const flight = aTokyoFlight({
      title: "Home (k7q 2zx)",
      bookingRef: "K7Q2ZX",
      terminal: "3",
      gate: "110",
    });
    const { armed, record } = await launchWith([aTripWithAlerts(flight, 120)]);
    expect(armed()).toEqual([
      {
        id: expect.any(String),
        fireAt: SIX_IN_TOKYO,
        title: "Home (••••)",
        body: "Departure Mon 10 May, 08:00 Tokyo time · Terminal 3 · Gate 110",
        path: `/trips/${record().trip.id}/events/${flight.id}/ticket`,
        isUrgent: true,
      },
    ]);
  });

  it("follows a change of gate", async () => {
    const { armed, store, settle } = await launchWith(flightWith(120));
    await store.commit(({ trips }) => void Object.assign(trips[0].events[0], { gate: "142" }));
    await settle();
    expect(armed()).toMatchObject([{ body: expect.stringContaining("Gate 142") }]);
  });

  it("is left alone while the system is late with it, unless it is deleted", async () => {
    const { app, armed, clock, record, settle } = await launchWith(flightWith(120));
    clock.set("2027-05-09T21:20:00Z");
    await settle();
    expect(armed()).toHaveLength(1);
    await deleteAlert(app, record().trip.id, record().alerts[0].id).then(settle);
    expect(armed()).toEqual([]);
  });

  it("comes ahead of a document's expiry, without its number", async () => {
    const { armed, store, settle } = await launchWith([], "undetermined");
    const createdAt = "2027-01-07T09:00:00.000Z";
    const passport = {
      id: "p",
      kind: "passport",
      title: "Passport C01X00T47",
      holder: "Ada",
      number: "C01X00T47",
    };
    await store.commit(({ vault }) => {
      vault.documents.push({
        ...passport,
        expiresOn: "2028-03-01",
        scanIds: [],
        createdAt,
        updatedAt: createdAt,
      });
    });
    await settle();
    expect(armed().map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 10))).toEqual([
      "2027-05-31",
      "2027-07-30",
      "2028-01-31",
    ]);
    expect(armed()[0]).toMatchObject({
      title: "Passport •••• (Ada)",
      body: "Expires 1 Mar 2028. Many countries ask for six months left on arrival.",
      path: "/documents/p",
      isUrgent: false,
    });
  });
});

it("refuses an alert in the past, and an eleventh", async () => {
  const { add, record } = await launchWith(flightWith(1, 2, 3, 4, 5, 6, 7, 8, 9));
  await expect(add(200 * 1440)).rejects.toThrow("Alert time has passed");
  await add(10);
  await expect(add(11)).rejects.toThrow("at most 10 alerts");
  expect(record().alerts).toHaveLength(10);
});

describe("permission", () => {
  it("is asked at the first new alert, and neither at launch nor for other edits", async () => {
    const { add, armed, notifications, store, settle } = await launchWith(flightWith(60), "undetermined");
    await store.commit(({ trips }) => void Object.assign(trips[0].trip, { isFavorite: true })).then(settle);
    expect(notifications.timesAsked).toBe(0);
    await add(120);
    await add(180);
    expect(notifications.timesAsked).toBe(1);
    expect(armed()).toHaveLength(3);
  });

  it("blocks alerts while denied, and revives them on return from the settings", async () => {
    const { add, armed, device, notifications, record } = await launchWith(flightWith(), "denied");
    await add(120);
    expect([record().alerts[0].state, armed()]).toEqual(["blocked", []]);
    notifications.status = "granted";
    device.setForeground(true);
    await vi.waitFor(() => expect(record().alerts[0].state).toBe("scheduled"));
    expect(armed()).toMatchObject([{ fireAt: SIX_IN_TOKYO }]);
  });
});

it("delivers all 80 alerts of 40 trips to a traveler who opens the app only when asked to", async () => {
  const trips = Array.from({ length: 40 }, (_, index) =>
    aTripWithAlerts(
      aTokyoFlight({ startAt: `${addDays("2027-12-01", -7 * index)}T08:00:00+09:00` }),
      120,
      1440,
    ),
  );
  const { armed, clock, notifications, settle } = await launchWith(trips);
  expect(armed()).toHaveLength(50);
  expect(armed().at(-1).title).toBe("Open the app to keep your alerts coming");
  const delivered = [];
  while (armed().length > 0) {
    clock.advance(armed()[0].fireAt - clock.now());
    for (const { path, fireAt } of notifications.deliver(clock.now()))
      if (path === "/") await settle();
      else delivered.push(new Date(fireAt).toISOString());
  }
  expect(delivered).toEqual(trips.flatMap(({ alerts }) => alerts.map(({ fireAtUtc }) => fireAtUtc)).sort());
});

it.each([
  ["a reboot that lost its alarms", ({ notifications }) => notifications.armed.clear()],
  ["a force-stop", ({ notifications }) => notifications.forceStop()],
  ["a new device zone", ({ device }) => device.setRegion({ timeZone: "America/Los_Angeles" })],
])("arms the original instant after %s", async (_, happen) => {
  const { app, keeper } = await launchWith(flightWith(120));
  keeper.stop();
  happen(app);
  expect((await launch(await restart(app))).armed()).toMatchObject([{ fireAt: SIX_IN_TOKYO }]);
});

it("goes by the event's printed time when the stored instant no longer follows from it", async () => {
  const trips = flightWith(120);
  trips[0].alerts[0].fireAtUtc = new Date(SIX_IN_TOKYO + HOUR_MS).toISOString();
  const { armed, record } = await launchWith(trips);
  expect(armed()).toMatchObject([{ fireAt: SIX_IN_TOKYO }]);
  expect(Date.parse(record().alerts[0].fireAtUtc)).toBe(SIX_IN_TOKYO);
});

it("writes and arms nothing when nothing has changed", async () => {
  const { keyValues, notifications, settle } = await launchWith(flightWith(120, 60));
  const spies = [
    vi.spyOn(notifications, "arm"),
    vi.spyOn(notifications, "cancel"),
    vi.spyOn(keyValues, "set"),
  ];
  await Promise.all([settle(), settle(), settle()]);
  for (const spy of spies) expect(spy).not.toHaveBeenCalled();
});

it("reports a failure to arm, arms the others, and tries again", async () => {
  const { add, armed, notifications, reports, settle } = await launchWith(flightWith());
  const { arm } = notifications;
  notifications.arm = (planned) =>
    planned.fireAt === SIX_IN_TOKYO ? Promise.reject(new Error("Too many alarms")) : arm(planned);
  await Promise.all([add(120), add(60)]);
  expect([armed().length, reports.at(-1).failure]).toEqual([1, "Too many alarms"]);
  notifications.arm = arm;
  await settle();
  expect([armed().length, reports.at(-1).failure]).toEqual([2, undefined]);
});

it("agrees with a second tab", async () => {
  const newTab = tabCoordinators();
  const first = await launchWith(flightWith(), "granted", { coordinator: newTab() });
  const second = await launch(await openApp({ ...first.app, coordinator: newTab() }));
  await Promise.all([first.add(120), second.add(60)]);
  expect(first.armed()).toHaveLength(2);
  await deleteTrip(second.app, second.record().trip.id);
  await Promise.all([first.settle(), second.settle()]);
  expect(first.armed()).toEqual([]);
});
