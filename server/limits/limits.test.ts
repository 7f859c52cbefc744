import { describe, expect, test } from "vitest";
import { MAX_ITINERARY_LENGTH } from "../../src/domain/intake/ai-draft";
import { HOUR_MS, MINUTE_MS } from "../../src/domain/time/dates";
import { completion, DRAFT, ITINERARY } from "../../test/support/mock-providers";
import { problem, testServer } from "../../test/support/test-server";
import { clientNetwork } from "./client-network";

describe("the body", () => {
  const padded = JSON.stringify({ text: ITINERARY, padding: "x".repeat(610_000) });

  test.each([
    ["broken JSON", '{"text":"TP533', 400, "broken-json"],
    ["no text", "null", 400, "no-text"],
    ["blank text", '{"text":" \\n"}', 400, "no-text"],
    ["too much text", JSON.stringify({ text: "x".repeat(MAX_ITINERARY_LENGTH + 1) }), 413, "too-long"],
    ["too many bytes", padded, 413, "too-long"],
    ["too many bytes, of undeclared length", new Blob([padded]).stream(), 413, "too-long"],
  ])("with %s is refused, and spends none of the day's drafts", async (_name, body, status, code) => {
    const { post, extract, logged } = await testServer({ DRAFTS_PER_DAY: "1" });
    expect(await post(body)).toMatchObject(problem(status, code));
    expect((await extract()).body).toEqual(DRAFT);
    expect(logged).toEqual([]);
  });

  test("may hold the longest text in its longest spelling", async () => {
    const { post } = await testServer();
    expect((await post(`{"text":"${"\\u6771".repeat(MAX_ITINERARY_LENGTH)}"}`)).body).toEqual(DRAFT);
  });

  test("is refused in the types that another site's page could send", async () => {
    const { extract, request } = await testServer();
    expect(await extract(ITINERARY, { "Content-Type": "text/plain; application/json" })).toMatchObject(
      problem(415, "wrong-content-type"),
    );
    expect((await request("/api/extract", { method: "OPTIONS" })).headers).not.toHaveProperty(
      "access-control-allow-origin",
    );
  });
});

describe("each network", () => {
  test.each([
    ["REQUESTS_PER_MINUTE", "rates", MINUTE_MS],
    ["DRAFTS_PER_HOUR", "extract", HOUR_MS],
  ])("is held to %s", async (setting, call, windowMs) => {
    const server = await testServer({ [setting]: "2" });
    expect([(await server[call]()).status, (await server[call]()).status]).toEqual([200, 200]);
    server.pass(windowMs - 3000);
    expect(await server[call]()).toMatchObject({
      ...problem(429, "too-many-requests"),
      headers: { "retry-after": "3" },
    });
    expect((await server.request("/healthz")).status).toBe(200);
    server.pass(3000);
    expect((await server[call]()).status).toBe(200);
  });

  test.each([
    ["0", [200, 429, 429]],
    ["1", [200, 200, 429]],
  ])("is told apart by X-Forwarded-For only as far as TRUSTED_PROXIES=%s", async (proxies, expected) => {
    const { extract } = await testServer({ DRAFTS_PER_HOUR: "1", TRUSTED_PROXIES: proxies });
    const statuses = [];
    for (const forwardedFor of ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]) {
      statuses.push((await extract(ITINERARY, { "X-Forwarded-For": forwardedFor })).status);
    }
    expect(statuses).toEqual(expected);
  });

  test.each([
    ["::ffff:192.0.2.1", undefined, 0, "192.0.2.1"],
    ["2001:DB8:1:2ff:a:b:c:d", undefined, 0, "2001:db8:1:200::"],
    ["fe80::1%br-lan", undefined, 0, "fe80::"],
    ["192.0.2.9", "192.0.2.3, 192.0.2.1:5123, 192.0.2.8", 2, "192.0.2.1"],
    ["192.0.2.9", "[2001:db8::1]:5123", 1, "2001:db8::"],
    ["192.0.2.9", "192.0.2.1", 2, "192.0.2.9"],
    ["192.0.2.9", "unknown", 1, "192.0.2.9"],
  ])("%s forwarding %s behind %i proxies counts as %s", (peer, forwardedFor, proxies, network) => {
    expect(clientNetwork(peer, forwardedFor, proxies)).toBe(network);
  });
});

describe("all clients together", () => {
  test("are told at once when the model has no free place", async () => {
    const { extract, model } = await testServer({ DRAFTS_AT_ONCE: "1" });
    const meanwhile = [];
    model.answer(async () => {
      meanwhile.push(await extract());
      return completion(DRAFT);
    }, completion(DRAFT));
    expect([(await extract()).status, (await extract()).status]).toEqual([200, 200]);
    expect(meanwhile).toMatchObject([problem(503, "busy")]);
  });

  test("cannot overdraw the day, which ends at midnight UTC", async () => {
    const { extract, model, pass } = await testServer({ DRAFTS_PER_DAY: "2" });
    await Promise.all(Array.from({ length: 6 }, () => extract()));
    expect(model.requests).toHaveLength(2);
    pass(15 * HOUR_MS - 1000);
    expect(await extract()).toMatchObject({
      ...problem(429, "daily-limit"),
      headers: { "retry-after": "1" },
    });
    pass(1000);
    expect((await extract()).status).toBe(200);
  });
});
