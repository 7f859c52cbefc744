import { expect, onTestFinished, test } from "vitest";
import { httpBackend } from "../src/backend/http-backend";
import { completion, DRAFT, frankfurterRows, ITINERARY, mockProvider } from "../test/support/mock-providers";
import { startDevServer } from "./server";

async function devBackend(env) {
  const server = await startDevServer({ port: 0, env });
  onTestFinished(server.close);
  return httpBackend({ ownOrigin: server.url }).connect();
}

test("with no settings, rates and drafts are marked as samples", async () => {
  const backend = await devBackend({});
  expect(await backend.getRates()).toMatchObject({ sample: true, rates: { USD: 1.08 } });
  expect(await backend.extractorStatus()).toBe("sample");
  expect(await backend.extract(ITINERARY)).toMatchObject({ sample: true, trip: DRAFT.trip });
});

test("a provider's address replaces its stand-in", async () => {
  const provider = await mockProvider(frankfurterRows({ USD: 1.2 }), completion(DRAFT));
  onTestFinished(provider.close);
  const { url } = provider;
  const backend = await devBackend({
    RATES_URL: url,
    RATES_FALLBACK_URL: url,
    LLM_BASE_URL: url,
    LLM_MODEL: "test-model",
  });
  const { rates, sample } = await backend.getRates();
  expect([rates.USD, sample]).toEqual([1.2, undefined]);
  expect(await backend.extract(ITINERARY)).toEqual(DRAFT);
});
