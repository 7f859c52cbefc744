import { describe, expect, test } from "vitest";
import { sampleExtractor } from "../../dev/providers/sample-extractor";
import { httpBackend } from "../../src/backend/http-backend";
import { AiDraft } from "../../src/domain/intake/ai-draft";
import { fakeClock } from "../support/fake-device";
import { completion, DRAFT, ITINERARY } from "../support/mock-providers";
import { testServer } from "../support/test-server";

async function throughServer() {
  const { url, model } = await testServer();
  model.answer(({ body }) =>
    completion(body.messages.at(-1).content === ITINERARY ? DRAFT : { trip: {}, events: [] }),
  );
  return httpBackend({ builtInUrl: url }).connect();
}

describe.each([
  ["the sample extractor", "sample", async () => sampleExtractor(fakeClock())],
  ["HTTP through the real server", "ready", throughServer],
])("ItineraryExtractor: %s", (_name, status, open) => {
  test("drafts a trip with both flights, at their local times", async () => {
    const draft = AiDraft.assert(await (await open()).extract(ITINERARY));
    expect(draft.trip).toMatchObject(DRAFT.trip);
    expect(draft.events).toMatchObject(
      DRAFT.events.map(({ type, startAt, startTimeZone }) => ({ type, startAt, startTimeZone })),
    );
  });

  test("says beforehand whether its drafts are samples", async () => {
    const extractor = await open();
    expect(await extractor.extractorStatus()).toBe(status);
    expect((await extractor.extract(ITINERARY)).sample ?? false).toBe(status === "sample");
  });

  test("gives an empty draft for text with no booking", async () => {
    expect((await (await open()).extract("Buy sunscreen")).events).toEqual([]);
  });

  test("rejects once cancelled", async () => {
    const cancelled = (await open()).extract(ITINERARY, AbortSignal.abort());
    await expect(cancelled).rejects.toMatchObject({ name: "AbortError" });
  });
});
