import { realProviders } from "../server/providers";
import { processRuntime as runtime } from "../server/runtime";
import { type Environment, readSettings } from "../server/settings";
import { type RunningServer, startServer } from "../server/start-server";
import { sampleExtractor } from "./providers/sample-extractor";
import { sampleRates } from "./providers/sample-rates";

/** Sample drafts cost nothing, so trying them over and over should meet no limit. */
const SAMPLE_ALLOWANCE = { DRAFTS_PER_HOUR: "100000", DRAFTS_PER_DAY: "100000" };

interface DevServerOptions {
  /** 0 takes a free one. */
  port: number;
  host?: string;
  staticDir?: string;
  env?: Environment;
}

/** The real server, with a stand-in for each provider whose address is not set. */
export async function startDevServer({
  port,
  host,
  staticDir,
  env = process.env,
}: DevServerOptions): Promise<RunningServer> {
  const allowance = env.LLM_BASE_URL ? {} : SAMPLE_ALLOWANCE;
  const settings = readSettings({ ...allowance, ...env, PORT: String(port), HOST: host ?? env.HOST });
  const real = realProviders(settings, runtime);
  const providers = {
    rates: env.RATES_URL?.trim() ? real.rates : sampleRates(runtime),
    extractor: real.extractor ?? sampleExtractor(runtime),
  };
  return startServer({ settings, providers, runtime, staticDir });
}
