import countryToCurrency from "country-to-currency";
import type { Device } from "../../src/ports/device";

const CURRENCY_OF: Record<string, string> = countryToCurrency;

/** A browser tells no currency, so it comes from the locale's country. The first paint does without it. */
export const withRegionCurrency = (device: Device): Device => ({
  ...device,
  region() {
    const region = device.region();
    return { ...region, currency: CURRENCY_OF[new Intl.Locale(region.locale).maximize().region ?? ""] };
  },
});
