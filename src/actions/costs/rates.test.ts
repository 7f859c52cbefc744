import { expect, it, vi } from "vitest";
import { anExpense, aRateTable } from "../../../test/support/costs";
import { aFlight, aTrip } from "../../../test/support/records";
import { fakeBackend, restart, testApp } from "../../../test/support/test-app";
import { HOUR_MS, isoInstant } from "../../domain/time/dates";
import { changeSettings } from "../change-settings";
import { updateEvent } from "../events/save-event";
import { keepRatesReady } from "./keep-rates-ready";
import { refreshRates } from "./refresh-rates";
import { createExpense } from "./save-expense";
import { setBudget } from "./set-budget";

const flight = aFlight({ costAmount: "80.00", costCurrency: "EUR" });

async function setUp() {
  const getRates = vi.fn(async () => aRateTable({ fetchedAt: isoInstant(app.clock.now()) }));
  const app = await testApp({
    trips: [aTrip({ id: "trip", events: [flight] })],
    backend: fakeBackend({ getRates }),
  });
  const fetchCount = async ({ coordinator } = app) => {
    await coordinator.withLock("rates", () => new Promise(setImmediate));
    return getRates.mock.calls.length;
  };
  return { app, getRates, fetchCount, saved: () => app.store.library().rates };
}

it("refreshes once however many ask, and again only after 12 hours or when the clock went back", async () => {
  const { app, fetchCount } = await setUp();
  const counts = [];
  for (const step of [0, 12 * HOUR_MS, 1, -HOUR_MS, 0]) {
    app.clock.advance(step);
    await Promise.all([refreshRates(app), refreshRates(app)]);
    counts.push(await fetchCount());
  }
  expect(counts).toEqual([1, 1, 2, 3, 3]);
});

it("keeps real rates through a failure, an older table and samples", async () => {
  const { app, getRates, saved } = await setUp();
  await refreshRates(app);
  const real = saved();
  app.clock.advance(13 * HOUR_MS);
  getRates.mockRejectedValueOnce(new Error("Down"));
  await expect(refreshRates(app)).rejects.toThrow("Down");
  for (const worse of [
    { fetchedAt: "2027-01-01T00:00:00Z" },
    { sample: true, fetchedAt: "2027-01-07T22:00:00Z" },
  ]) {
    getRates.mockResolvedValueOnce(aRateTable(worse));
    await refreshRates(app);
  }
  expect((await restart(app)).store.library().rates).toEqual(real);
});

it("drops fresh samples as soon as a real provider answers", async () => {
  const { app, getRates, saved } = await setUp();
  const real = aRateTable({ fetchedAt: "2027-01-07T08:00:00Z" });
  getRates.mockResolvedValueOnce(aRateTable({ sample: true })).mockResolvedValueOnce(real);
  await refreshRates(app);
  await refreshRates(app);
  expect(saved()).toEqual(real);
});

it.each([
  ["an expense", (app) => createExpense(app, "trip", anExpense())],
  ["an event's cost", (app) => updateEvent(app, flight, { costCurrency: "USD" })],
  [
    "an imported trip",
    (app) => app.store.commit(({ trips }) => trips.push(aTrip({ expenses: [anExpense()] }))),
  ],
  ["a budget", (app) => setBudget(app, "trip", { amount: "500", currency: "USD" })],
  ["another home currency", (app) => changeSettings(app, { homeCurrency: "GBP" })],
])("fetches rates when %s needs them, and not for later edits", async (_, save) => {
  const { app, fetchCount, saved } = await setUp();
  keepRatesReady(app);
  await save(app);
  expect([await fetchCount(), saved()?.base]).toEqual([1, "EUR"]);
  app.clock.advance(13 * HOUR_MS);
  await updateEvent(app, flight, { seat: "4A" });
  expect(await fetchCount()).toBe(1);
  await createExpense(app, "trip", anExpense());
  expect(await fetchCount()).toBe(2);
});

it("never fetches for costs in the home currency", async () => {
  const { app, fetchCount } = await setUp();
  keepRatesReady(app);
  await createExpense(app, "trip", anExpense({ currency: "EUR" }));
  app.device.setOnline(true);
  app.device.setForeground(true);
  expect(await fetchCount()).toBe(0);
});

it("asks once, not in a loop, for a currency that no provider has", async () => {
  const { app, fetchCount } = await setUp();
  keepRatesReady(app);
  await createExpense(app, "trip", anExpense({ currency: "KPW" }));
  await fetchCount();
  app.device.setOnline(true);
  expect(await fetchCount()).toBe(1);
});

it("makes up for a failed fetch at the next launch, and when the connection returns", async () => {
  const { app, getRates, fetchCount } = await setUp();
  getRates.mockRejectedValueOnce(new Error("Offline")).mockRejectedValueOnce(new Error("Offline"));
  const stop = keepRatesReady(app);
  await createExpense(app, "trip", anExpense());
  await fetchCount();
  stop();
  const relaunched = await restart(app);
  keepRatesReady(relaunched);
  expect(await fetchCount(relaunched)).toBe(2);
  app.device.setOnline(true);
  expect([await fetchCount(relaunched), relaunched.store.library().rates?.base]).toEqual([3, "EUR"]);
});
