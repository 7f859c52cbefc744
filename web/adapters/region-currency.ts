import { currencyOfCountry } from "../../src/domain/money/country-currency";
import type { Device } from "../../src/ports/device";

/** A browser tells no currency, so it comes from the locale's country. The first paint does without it. */
export const withRegionCurrency = (device: Device): Device => ({
  ...device,
  region() {
    const region = device.region();
    return { ...region, currency: currencyOfCountry(new Intl.Locale(region.locale).maximize().region) };
  },
});
