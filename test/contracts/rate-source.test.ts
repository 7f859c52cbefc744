import { describe, expect, test } from "vitest";
import { sampleRates } from "../../dev/providers/sample-rates";
import { httpBackend } from "../../src/backend/http-backend";
import { isCurrency } from "../../src/domain/money/currencies";
import { RateTable } from "../../src/domain/records/rate-table";
import { fakeClock } from "../support/fake-device";
import { fakeBackend } from "../support/test-app";
import { testServer } from "../support/test-server";

describe.each([
  ["the tests' fake", false, async () => fakeBackend().connect()],
  ["the sample rates", true, async () => sampleRates(fakeClock())],
  [
    "HTTP through the real server",
    false,
    async () => httpBackend({ ownOrigin: (await testServer()).url }).connect(),
  ],
])("RateSource: %s", (_name, isSample, open) => {
  test("gives a valid table of ISO currencies, in units for one of the base", async () => {
    const table = RateTable.assert(await (await open()).getRates());
    expect(table).toMatchObject({ base: "EUR", rates: { USD: 1.08 } });
    expect(Object.keys(table.rates).filter((code) => !isCurrency(code))).toEqual([]);
  });

  test("marks made-up rates, and no others, as samples", async () => {
    expect((await (await open()).getRates()).sample ?? false).toBe(isSample);
  });

  test("answers calls that overlap alike", async () => {
    const source = await open();
    const [first, second] = await Promise.all([source.getRates(), source.getRates()]);
    expect(second).toEqual(first);
  });
});
