import { expect, test } from "vitest";
import { HOUR_MS } from "../../src/domain/time/dates";
import { frankfurterRows, HANG_UP, STALL, STALL_IN_BODY } from "../../test/support/mock-providers";
import { problem, testServer } from "../../test/support/test-server";

const DOWN = { status: 503 };

test("serves Frankfurter's rates with the base, their own date, and headers for a CDN", async () => {
  const { rates, frankfurter, fallback } = await testServer();
  const { body, headers } = await rates();
  expect(body).toEqual({
    base: "EUR",
    rates: { EUR: 1, USD: 1.08, JPY: 162 },
    date: "2027-01-06",
    fetchedAt: "2027-01-07T09:00:00.000Z",
  });
  expect(headers["cache-control"]).toMatch(/^public, max-age=\d+/);
  expect(frankfurter.requests).toMatchObject([{ method: "GET", url: "/v2/rates?base=EUR" }]);
  expect(fallback.requests).toEqual([]);
});

test("leaves out what is no currency or no rate, and takes the date of most rows", async () => {
  const { rates, frankfurter } = await testServer();
  frankfurter.answer({
    body: [
      ...frankfurterRows({ EUR: 1, AUD: 1.65 }, "2027-01-07").body,
      ...frankfurterRows({ USD: 1.08, GBP: 0.85, XAU: 0.0004, BTC: 0.00001, CHF: 0, SEK: null, NOK: "11" })
        .body,
      ...frankfurterRows({ MAD: 10.6 }, "2026-12-28").body,
      { date: "2027-01-06", base: "USD", quote: "JPY", rate: 150 },
      null,
    ],
  });
  const { body } = await rates();
  expect(body.rates).toEqual({ EUR: 1, AUD: 1.65, USD: 1.08, GBP: 0.85, MAD: 10.6 });
  expect(body.date).toBe("2027-01-06");
});

test("asks upstream once however many ask, and again after an hour", async () => {
  const { rates, frankfurter, pass } = await testServer();
  await Promise.all(Array.from({ length: 30 }, rates));
  pass(HOUR_MS - 1);
  await rates();
  expect(frankfurter.requests).toHaveLength(1);
  frankfurter.answer(frankfurterRows({ USD: 1.1 }));
  pass(1);
  expect((await rates()).body.rates.USD).toBe(1.1);
});

test.each([
  ["an error", { status: 404, body: { message: "not found" } }],
  ["an empty list", { body: [] }],
  ["only the base", frankfurterRows({ EUR: 1 })],
  ["an infinite rate", { body: '[{"date":"2027-01-06","base":"EUR","quote":"USD","rate":1e999}]' }],
  ["a web page", { body: "<html>" }],
  ["an endless reply", { body: JSON.stringify(frankfurterRows({ USD: 2 }).body) + " ".repeat(2 ** 20) }],
  ["a dropped connection", HANG_UP],
])("falls back after %s", async (_name, reply) => {
  const { rates, frankfurter, fallback } = await testServer();
  frankfurter.answer(reply);
  const { body } = await rates();
  expect([body.rates, body.date]).toEqual([{ EUR: 1, USD: 1.07 }, "2027-01-05"]);
  expect(fallback.requests).toMatchObject([{ url: "/v1/currencies/eur.json" }]);
});

test("gives up on providers that stall, in a reply that no cache keeps", async () => {
  const { rates, frankfurter, fallback, logged } = await testServer({ RATES_TIMEOUT_MS: "50" });
  frankfurter.answer(STALL);
  fallback.answer(STALL_IN_BODY);
  expect(await rates()).toMatchObject({
    ...problem(502, "rates-unavailable"),
    headers: { "cache-control": "no-store", "retry-after": "5" },
  });
  expect(logged).toEqual([
    "No rates from RATES_URL: TimeoutError",
    "No rates from RATES_FALLBACK_URL: TimeoutError",
  ]);
});

test("serves the last good table while both fail, backs off, and recovers", async () => {
  const { rates, frankfurter, fallback, pass } = await testServer();
  const good = (await rates()).body;
  frankfurter.answer(DOWN);
  fallback.answer(DOWN);
  const callsAfter = async (ms) => {
    pass(ms);
    expect((await rates()).body).toEqual(good);
    return fallback.requests.length;
  };
  expect([
    await callsAfter(HOUR_MS),
    await callsAfter(4999),
    await callsAfter(1),
    await callsAfter(9999),
  ]).toEqual([1, 1, 2, 2]);
  frankfurter.answer(frankfurterRows({ USD: 1.1 }));
  pass(1);
  expect((await rates()).body.rates.USD).toBe(1.1);
});

test("the fallback can be switched off", async () => {
  const { rates, frankfurter, logged } = await testServer({ RATES_FALLBACK_URL: "off" });
  frankfurter.answer(DOWN);
  expect(await rates()).toMatchObject(problem(502, "rates-unavailable"));
  expect(logged).toEqual(["No rates from RATES_URL: status 503"]);
});
