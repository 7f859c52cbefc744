import { expect, it } from "vitest";
import { anExpense, aRateTable } from "../../../test/support/costs";
import { incomingFile } from "../../../test/support/fake-exchange";
import { aFlight, aTrip } from "../../../test/support/records";
import { fakeBackend, restart, testApp } from "../../../test/support/test-app";
import { costsOf } from "../../domain/costs/cost";
import { homeValue } from "../../domain/costs/pricing";
import { roundedAmount } from "../../domain/money/format-money";
import { linkDocument } from "../documents/edit-documents";
import { refreshRates } from "./refresh-rates";
import { createExpense, deleteExpense, updateExpense } from "./save-expense";
import { enterCharge, freezeRates, unsettle } from "./settle-costs";

const shownPricing = { homeCurrency: "EUR", rates: aRateTable() };
const charge = { amount: "95.10", currency: "EUR" };
const withReceipt = (name) => ({ receipt: incomingFile(name, "Total 100.00") });

async function setUp(...expenses) {
  const events = [aFlight({ id: "flight", costAmount: "216.00", costCurrency: "USD" })];
  const backend = fakeBackend({ getRates: async () => aRateTable({ rates: { USD: 2 } }) });
  const app = await testApp({ trips: [aTrip({ id: "trip", events, expenses })], backend });
  const record = () => app.store.library().trips[0];
  return { app, record, costs: () => costsOf(record(), "EUR") };
}

it("does not move a settled cost when rates are refreshed, until it is let go", async () => {
  const { app, costs } = await setUp(anExpense(), anExpense({ amount: "-100.00" }));
  const [flight, taxi, refund] = costs();
  await freezeRates(app, "trip", [flight], shownPricing);
  await enterCharge(app, taxi, { ...charge, amount: "-95.10" });
  await enterCharge(app, refund, charge);
  await refreshRates(app);
  async function values() {
    const { trips, rates } = (await restart(app)).store.library();
    return costsOf(trips[0], "EUR").map((cost) =>
      roundedAmount(homeValue(cost, { homeCurrency: "EUR", rates })),
    );
  }
  expect(await values()).toEqual(["200.00", "95.10", "-95.10"]);
  await unsettle(app, flight);
  expect(await values()).toEqual(["108.00", "95.10", "-95.10"]);
});

it("never freezes a sample rate", async () => {
  const { app, costs } = await setUp();
  const samples = { homeCurrency: "EUR", rates: aRateTable({ sample: true }) };
  await expect(freezeRates(app, "trip", costs(), samples)).rejects.toThrow("no real rate");
  expect(costs()[0].settled).toBeUndefined();
});

it("ties a settlement to the price that it was made for", async () => {
  const taxi = anExpense();
  const { app, record } = await setUp(taxi);
  await enterCharge(app, taxi, charge);
  await updateExpense(app, taxi, { title: "Cab" });
  expect(record().expenses[0].settled).toMatchObject(charge);
  await updateExpense(app, taxi, { amount: "10.00" });
  expect(record().expenses[0].settled).toBeUndefined();
  await expect(enterCharge(app, taxi, charge)).rejects.toThrow("changed meanwhile");
});

it("deletes a receipt's file when it is replaced, or its expense is deleted", async () => {
  const { app, record } = await setUp();
  await createExpense(app, "trip", anExpense(), withReceipt("first.txt"));
  await updateExpense(app, record().expenses[0], {}, withReceipt("second.txt"));
  expect(record().attachments).toMatchObject([
    { id: record().expenses[0].receiptId, fileName: "second.txt" },
  ]);
  expect(await app.files.list("files")).toHaveLength(1);
  await deleteExpense(app, record().expenses[0]);
  expect([record().expenses, record().attachments, await app.files.list("files")]).toEqual([[], [], []]);
});

it("spares a receipt that is also a ticket", async () => {
  const { app, record } = await setUp();
  await createExpense(app, "trip", anExpense(), withReceipt("upgrade.txt"));
  await linkDocument(app, record().attachments[0], ["flight"]);
  await deleteExpense(app, record().expenses[0]);
  expect(record().attachments).toHaveLength(1);
});

it("saves nothing when the receipt is refused", async () => {
  const { app, record } = await setUp();
  const receipt = incomingFile("setup.exe", Uint8Array.of(0x4d, 0x5a, 0, 0));
  await expect(createExpense(app, "trip", anExpense(), { receipt })).rejects.toMatchObject({
    name: "Refusal",
  });
  expect([record().expenses, await app.files.list("files")]).toEqual([[], []]);
});
