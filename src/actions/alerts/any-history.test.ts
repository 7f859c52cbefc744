import fc from "fast-check";
import { expect, it } from "vitest";
import { aTokyoFlight, aTripWithAlerts } from "../../../test/support/alerts";
import { restart, testApp } from "../../../test/support/test-app";
import { atTime, beforeStart } from "../../domain/alerts/alert-time";
import { recomputeAlerts } from "../../domain/alerts/recompute";
import { requireTrip } from "../../domain/records/library";
import { HOUR_MS } from "../../domain/time/dates";
import { stampAt } from "../../domain/time/zones";
import { deleteTrip } from "../trips/arrange-trips";
import { deleteAlert, saveAlert } from "./edit-alerts";
import { keepAlertsArmed } from "./keep-alerts-armed";

// The fortnight in which Europe, and then America, repeats an hour.
const START = "2027-10-28T00:00:00Z";
const hour = (count) => Date.parse(START) + count * HOUR_MS;
const ZONES = ["Europe/Berlin", "America/New_York", "Asia/Kathmandu", "Pacific/Kiritimati"];
const OFFSET_HOURS = [0, 1, 2, 3, 6, 12, 24, 36, 48];

/** Everything here runs on promises, so all is done before the event loop's next turn. */
const quiet = () => new Promise((resolve) => setImmediate(resolve));

/** The real app beside a model that knows only instants. */
async function openWorld(tripCount) {
  const events = Array.from({ length: tripCount }, (_, index) => {
    const start = hour(60 + 29 * index);
    const flight = aTokyoFlight({ startAt: stampAt(start, "Asia/Tokyo"), endAt: undefined });
    const record = aTripWithAlerts(flight, ...OFFSET_HOURS.map((hours) => hours * 60));
    const alerts = record.alerts.map(({ id }, position) => ({ id, hoursBefore: OFFSET_HOURS[position] }));
    return { id: flight.id, tripId: record.trip.id, startTimeZone: "Asia/Tokyo", start, alerts, record };
  });
  const app = await testApp({ trips: events.map(({ record }) => record) });
  app.clock.set(START);
  app.notifications.status = "granted";
  return { app, events, keeper: keepAlertsArmed(app, () => {}) };
}

const modelInstant = (event, alert) => alert.at ?? event.start - alert.hoursBefore * HOUR_MS;

async function add({ app }, event, alert, timing) {
  const isAllowed = modelInstant(event, alert) > app.clock.now() && event.alerts.length < 10;
  const id = crypto.randomUUID();
  const wasSaved = await saveAlert(app, event, timing, id).then(
    () => true,
    () => false,
  );
  expect(wasSaved).toBe(isAllowed);
  if (wasSaved) event.alerts.push({ ...alert, id });
}

const EDITS = {
  addOffset: (world, event, { count }) =>
    add(world, event, { hoursBefore: count }, beforeStart(event, count * 60)),
  addAbsolute: (world, event, { count, zone }) =>
    add(world, event, { at: hour(count) }, atTime({ at: stampAt(hour(count), zone), zone })),
  deleteAlert: ({ app }, event) => deleteAlert(app, event.tripId, event.alerts.shift()?.id),
  moveEvent({ app }, event, { count, zone }) {
    Object.assign(event, { start: hour(count), startTimeZone: zone });
    return app.store.commit((library) => {
      const record = requireTrip(library, event.tripId);
      Object.assign(record.events[0], { startAt: stampAt(event.start, zone), startTimeZone: zone });
      recomputeAlerts(record, record.events[0], app.clock.now());
    });
  },
  deleteEvent({ app, events }, event) {
    events.splice(events.indexOf(event), 1);
    return app.store.commit(
      (library) => void Object.assign(requireTrip(library, event.tripId), { events: [], alerts: [] }),
    );
  },
  deleteTrip({ app, events }, event) {
    events.splice(events.indexOf(event), 1);
    return deleteTrip(app, event.tripId);
  },
};

const whileAway = (happen) => async (world, step) => {
  await quiet();
  happen(world.app, step);
  world.app.device.setForeground(true);
};

const HAPPENINGS = {
  deny: whileAway(({ notifications }) => Object.assign(notifications, { status: "denied" })),
  grant: whileAway(({ notifications }) => Object.assign(notifications, { status: "granted" })),
  travel: whileAway(({ device }, { zone }) => device.setRegion({ timeZone: zone })),
  wait: whileAway(({ clock, notifications }, { count }) => {
    clock.advance((count / 10) * HOUR_MS);
    notifications.deliver(clock.now());
  }),
  async forceStop(world) {
    world.keeper.stop();
    await quiet();
    world.app.notifications.forceStop();
    world.app = await restart(world.app);
    world.keeper = keepAlertsArmed(world.app, () => {});
  },
};

async function expectRightOnesArmed({ app, events }) {
  await quiet();
  const now = app.clock.now();
  const isGranted = app.notifications.status === "granted";
  const wanted = events
    .flatMap((event) =>
      event.alerts.map((alert) => ({ eventId: event.id, fireAt: modelInstant(event, alert) })),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt);
  const overflows = isGranted && wanted.length > 50;
  const expected = isGranted ? wanted.slice(0, overflows ? 49 : 50) : [];
  const armed = [...app.notifications.armed.values()].sort((a, b) => a.fireAt - b.fireAt);
  const alerts = armed.filter(({ path }) => path !== "/");
  const requests = armed.filter(({ path }) => path === "/");

  expect(alerts.map(({ fireAt }) => fireAt)).toEqual(expected.map(({ fireAt }) => fireAt));
  const wantedKeys = new Set(wanted.map(({ eventId, fireAt }) => `${eventId} ${fireAt}`));
  expect(alerts.filter(({ path, fireAt }) => !wantedKeys.has(`${path.split("/")[4]} ${fireAt}`))).toEqual([]);
  expect(requests.map(({ fireAt }) => fireAt >= wanted[48].fireAt && fireAt <= wanted[49].fireAt)).toEqual(
    overflows ? [true] : [],
  );
  const stored = app.store.library().trips.flatMap((record) => record.alerts);
  expect(stored.filter(({ fireAtUtc }) => Date.parse(fireAtUtc) > now).map(({ state }) => state)).toEqual(
    wanted.map(() => (isGranted ? "scheduled" : "blocked")),
  );
}

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), ...Object.keys(HAPPENINGS)),
  which: fc.nat(),
  count: fc.nat(300),
  zone: fc.constantFrom(...ZONES),
  // Otherwise the next step overlaps the reconciler's run.
  pauses: fc.boolean(),
});

it("leaves exactly the right notifications armed after any history", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(2, 6, 9),
      fc.array(anyStep, { maxLength: 30, size: "max" }),
      async (tripCount, steps) => {
        const world = await openWorld(tripCount);
        try {
          for (const step of steps) {
            const event = world.events[step.which % world.events.length];
            if (step.name in HAPPENINGS) await HAPPENINGS[step.name](world, step);
            else if (event) await EDITS[step.name](world, event, step);
            if (step.pauses) await expectRightOnesArmed(world);
          }
          await expectRightOnesArmed(world);
        } finally {
          world.keeper.stop();
        }
      },
    ),
    { numRuns: 100 },
  );
});
