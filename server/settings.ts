import { type } from "arktype";
import { EXTRACT_DEADLINE_MS } from "../src/backend/protocol";
import { isObject, jsonOrNothing } from "../src/domain/json";

export type Environment = Record<string, string | undefined>;

/** Leaves time for the refusal to reach the app before the app itself gives up. */
const LONGEST_MODEL_WAIT_MS = EXTRACT_DEADLINE_MS - 2000;

const wholeNumber = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  type("string.digits")
    .configure({ expected: "a whole number" })
    .pipe(Number, type.number.atLeast(least).atMost(most));

function isWebAddress(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, username, password } = new URL(text);
  return /^https?:$/.test(protocol) && !username && !password;
}

const WEB_ADDRESS = "an http:// or https:// address with no user name or password";
const WebAddress = type.string.narrow((text, context) => isWebAddress(text) || context.mustBe(WEB_ADDRESS));
const WebAddressOrOff = type.string.narrow(
  (text, context) => text === "off" || isWebAddress(text) || context.mustBe(`"off" or ${WEB_ADDRESS}`),
);

const Variables = type({
  "+": "delete",
  HOST: "string = '127.0.0.1'",
  PORT: wholeNumber(0, 65_535).default("8787"),
  TRUSTED_PROXIES: wholeNumber(0, 10).default("0"),
  REQUESTS_PER_MINUTE: wholeNumber(1).default("600"),
  DRAFTS_PER_HOUR: wholeNumber(1).default("30"),
  DRAFTS_AT_ONCE: wholeNumber(1).default("8"),
  DRAFTS_PER_DAY: wholeNumber(1).default("500"),
  RATES_URL: WebAddress.default("https://api.frankfurter.dev/v2"),
  RATES_FALLBACK_URL: WebAddressOrOff.default("https://latest.currency-api.pages.dev/v1"),
  RATES_TIMEOUT_MS: wholeNumber(1, 7000).default("5000"),
  "LLM_BASE_URL?": WebAddress,
  "LLM_MODEL?": "string",
  "LLM_API_KEY?": type(/^[!-~]+$/).configure({ expected: "printable ASCII with no spaces" }),
  "LLM_PARAMETERS?": type("string").pipe((text, context) => {
    const parameters = jsonOrNothing(text);
    return isObject(parameters)
      ? parameters
      : context.error('a JSON object such as {"reasoning_effort":"low"}');
  }),
  LLM_TIMEOUT_MS: wholeNumber(1, LONGEST_MODEL_WAIT_MS).default(`${LONGEST_MODEL_WAIT_MS}`),
});
export type ServerSettings = typeof Variables.infer;

/** Throws with a line for each wrong setting. It quotes no value, since one may be a key. */
export function readSettings(environment: Environment): ServerSettings {
  // Compose files and hosting panels pass an unset variable as an empty one.
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const settings = Variables(given);
  if (settings instanceof type.errors) throw new Error(settings.summary);
  if (settings.LLM_BASE_URL && !settings.LLM_MODEL) {
    throw new Error("LLM_MODEL must name a model when LLM_BASE_URL is set");
  }
  return settings;
}
