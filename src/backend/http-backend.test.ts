import { describe, expect, onTestFinished, test, vi } from "vitest";
import { HANG_UP, ITINERARY, mockProvider, STALL, STALL_IN_BODY } from "../../test/support/mock-providers";
import { MAX_ITINERARY_LENGTH } from "../domain/intake/ai-draft";
import { serverAddress } from "./address";
import { httpBackend } from "./http-backend";

const TABLE = { base: "EUR", rates: { USD: 1.08 }, fetchedAt: "2025-05-01T09:00:00Z" };

async function answering(reply) {
  const server = await mockProvider(reply);
  onTestFinished(server.close);
  return { ...server, backend: httpBackend({ ownOrigin: server.url }).connect() };
}

const refusal = (message, detail = "") => ({
  name: "Refusal",
  message,
  detail: expect.stringContaining(detail),
});

describe("the address", () => {
  test("is the traveler's own on a phone, else the built-in one, and always its origin in a browser", async () => {
    const { url, requests } = await answering({ body: TABLE });
    const phone = httpBackend({ builtInUrl: `${url}/built-in` });
    await phone.connect(`${url}/own/`).getRates();
    await phone.connect(" ").getRates();
    await httpBackend({ ownOrigin: url }).connect(`${url}/own`).getRates();
    expect(requests.map((request) => request.url)).toEqual([
      "/own/api/rates",
      "/built-in/api/rates",
      "/api/rates",
    ]);
  });

  test("is asked for when there is none", async () => {
    const backend = httpBackend({ builtInUrl: undefined }).connect();
    for (const call of [backend.getRates, backend.extractorStatus, () => backend.extract(ITINERARY)]) {
      await expect(call()).rejects.toMatchObject(refusal("No server is set", "Settings"));
    }
  });

  test.each([
    [" trips.example/ ", "https://trips.example"],
    ["trips.example:8443", "https://trips.example:8443"],
    ["Https://trips.example", "https://trips.example"],
    ["http://[2001:db8::1]:8787", "http://[2001:db8::1]:8787"],
  ])("'%s' means %s", (typed, address) => {
    expect(serverAddress(typed)).toBe(address);
  });

  test.each([
    "file:///trips",
    "my server",
    "https://",
    "https:/trips.example",
    "ana@trips.example",
    "trips.example/?a",
  ])("'%s' is refused", (typed) => {
    expect(() => serverAddress(typed)).toThrow("The server's address is not valid");
  });
});

test("a table without its base gets it", async () => {
  const { backend } = await answering({ body: TABLE });
  expect((await backend.getRates()).rates).toEqual({ EUR: 1, USD: 1.08 });
});

test.each([
  [{ body: "<html>Hotel Wi-Fi</html>" }, refusal("The server's answer could not be read", "sign in")],
  [
    { body: { ...TABLE, rates: { USD: 0 }, trip: {}, events: [{}] } },
    refusal("The server's answer could not be read"),
  ],
  [{ status: 502, body: "Bad Gateway" }, refusal("The server turned the request down", "502")],
  [
    { status: 503, body: { error: "no-model", message: "Call us" } },
    refusal("AI import is not set up on this server"),
  ],
  [
    { status: 503, body: { error: "busy", retryAfterSeconds: 61 } },
    refusal("The AI service is busy", "in 2 minutes"),
  ],
  [HANG_UP, refusal("Could not reach the server")],
])("%j is refused in a traveler's words", async (reply, expected) => {
  const { backend } = await answering(reply);
  await expect(backend.getRates()).rejects.toMatchObject(expected);
  await expect(backend.extract(ITINERARY)).rejects.toMatchObject(expected);
});

test.each([STALL, STALL_IN_BODY])(
  "a draft that stalls $stall is given up after 30 seconds",
  async (stall) => {
    const { backend } = await answering(stall);
    const soon = AbortSignal.timeout(100);
    const timeout = vi.spyOn(AbortSignal, "timeout").mockReturnValue(soon);
    onTestFinished(() => timeout.mockRestore());
    await expect(backend.extract(ITINERARY)).rejects.toMatchObject(
      refusal("The server took too long", "30 seconds"),
    );
    expect(timeout).toHaveBeenCalledWith(30_000);
  },
);

test("text above the limit never leaves the device", async () => {
  const { backend, requests } = await answering({});
  await expect(backend.extract("x".repeat(MAX_ITINERARY_LENGTH + 1))).rejects.toMatchObject(
    refusal("This itinerary is too long", "100,000 characters"),
  );
  expect(requests).toEqual([]);
});
