import { AiDraft, MAX_ITINERARY_LENGTH } from "../domain/intake/ai-draft";
import { RateTable } from "../domain/records/rate-table";
import type { Backend } from "../ports/services";
import { serverAddress } from "./address";
import { ask, refusalFor } from "./ask";
import { EXTRACT_DEADLINE_MS, Health, ROUTES } from "./protocol";

/** Long enough for the server to give up on one rate provider and try the other. */
const LOOKUP_TIMEOUT_MS = 15_000;

/** A browser talks only to the origin that served it. A phone may have an address from its build. */
type Home = { ownOrigin: string } | { builtInUrl: string | undefined };

export function httpBackend(home: Home): Backend {
  if ("ownOrigin" in home) return { canChooseServer: false, connect: () => connection(home.ownOrigin) };
  const { builtInUrl } = home;
  return { canChooseServer: true, builtInUrl, connect: (url) => connection(url?.trim() || builtInUrl) };
}

function connection(address: string | undefined): ReturnType<Backend["connect"]> {
  const urlOf = (route: string) => serverAddress(address) + route;
  return {
    async getRates() {
      const table = await ask(urlOf(ROUTES.rates), { expects: RateTable, timeoutMs: LOOKUP_TIMEOUT_MS });
      // Converting from or to the base divides by its rate, which a table may leave out.
      return { ...table, rates: { ...table.rates, [table.base]: 1 } };
    },

    async extractorStatus() {
      const health = await ask(urlOf(ROUTES.health), { expects: Health, timeoutMs: LOOKUP_TIMEOUT_MS });
      return health.extractor;
    },

    async extract(text, signal) {
      // Text that the server would refuse need not leave the device.
      if (text.length > MAX_ITINERARY_LENGTH) throw refusalFor("too-long");
      return ask(urlOf(ROUTES.extract), {
        expects: AiDraft,
        timeoutMs: EXTRACT_DEADLINE_MS,
        body: { text },
        signal,
      });
    },
  };
}
