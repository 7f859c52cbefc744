import { expect, test } from "vitest";
import { readSettings } from "./settings";
import { endpointOf } from "./upstream";

test("with nothing set, it listens on loopback, trusts no proxy and has no model", () => {
  const settings = readSettings({ PORT: "", LLM_BASE_URL: " ", HOME: "/home/ana" });
  expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 8787, TRUSTED_PROXIES: 0 });
  expect(settings).not.toHaveProperty("LLM_BASE_URL");
});

test("spaces and line ends around a value are dropped", () => {
  expect(readSettings({ PORT: " 80\r", LLM_API_KEY: "sk-test\n" })).toMatchObject({
    PORT: 80,
    LLM_API_KEY: "sk-test",
  });
});

test.each([
  [
    { PORT: "70000", TRUSTED_PROXIES: "true" },
    "PORT must be at most 65535\nTRUSTED_PROXIES must be a whole number",
  ],
  [{ DRAFTS_PER_DAY: "0" }, "DRAFTS_PER_DAY must be at least 1"],
  [{ RATES_URL: "localhost:8080" }, "RATES_URL must be an http:// or https:// address"],
  [{ RATES_FALLBACK_URL: "none" }, 'RATES_FALLBACK_URL must be "off" or an http://'],
  [{ LLM_BASE_URL: "https://ana:secret@model.example/v1" }, "with no user name or password"],
  [{ LLM_BASE_URL: "https://model.example/v1" }, "LLM_MODEL must name a model"],
  [{ LLM_API_KEY: "Bearer secret" }, "LLM_API_KEY must be printable ASCII with no spaces"],
  [{ LLM_PARAMETERS: "{secret}" }, "LLM_PARAMETERS must be a JSON object"],
])("%j is refused by name, without its value", (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
  expect(() => readSettings(environment)).not.toThrow("secret");
});

test.each([
  ["", "/v1/chat/completions"],
  ["/v1beta/openai/", "/v1beta/openai/chat/completions"],
  ["/v1/chat/completions?api-version=1", "/v1/chat/completions?api-version=1"],
])("a provider's address ending in '%s' leads to %s", (given, expected) => {
  const host = "https://model.example";
  expect(endpointOf(host + given, "/v1", "/chat/completions").href).toBe(host + expected);
});
