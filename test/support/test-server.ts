import { onTestFinished } from "vitest";
import { realProviders } from "../../server/providers";
import { readSettings } from "../../server/settings";
import { startServer } from "../../server/start-server";
import { fakeClock } from "./fake-device";
import { completion, DRAFT, frankfurterRows, ITINERARY, mockProvider } from "./mock-providers";

/** The real server with its real provider clients, each aimed at a mock. It stops when the test ends. */
export async function testServer(env = {}, staticDir = undefined) {
  const frankfurter = await mockProvider(frankfurterRows({ USD: 1.08, JPY: 162 }));
  const fallback = await mockProvider({ body: { date: "2027-01-05", eur: { usd: 1.07, btc: 0.00001 } } });
  const model = await mockProvider(completion(DRAFT));
  const settings = readSettings({
    PORT: "0",
    RATES_URL: `${frankfurter.url}/v2`,
    RATES_FALLBACK_URL: `${fallback.url}/v1`,
    LLM_BASE_URL: `${model.url}/v1`,
    LLM_MODEL: "test-model",
    ...env,
  });
  const logged = [];
  const clock = fakeClock();
  const runtime = { now: clock.now, log: (line) => logged.push(line) };
  const providers = realProviders(settings, runtime);
  const server = await startServer({ settings, providers, runtime, staticDir });
  onTestFinished(async () => {
    for (const running of [frankfurter, fallback, model, server]) await running.close();
  });

  async function request(path, init = undefined) {
    const response = await fetch(server.url + path, init);
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.json(),
    };
  }
  const post = (body, headers = {}) =>
    request("/api/extract", {
      method: "POST",
      headers: { "Content-Type": "application/json", ...headers },
      body,
      duplex: "half",
    });
  return {
    ...server,
    frankfurter,
    fallback,
    model,
    providers,
    logged,
    pass: clock.advance,
    request,
    post,
    rates: () => request("/api/rates"),
    extract: (text = ITINERARY, headers = {}) => post(JSON.stringify({ text }), headers),
  };
}

/** For `toMatchObject`. */
export const problem = (status, error) => ({ status, body: { error } });
