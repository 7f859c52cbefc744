import { getCalendars, getLocales } from "expo-localization";
import type { Region } from "../../src/ports/device";

/** Asks the system, since Hermes keeps the zone in which the app was started. */
export function phoneRegion(): Region {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const [{ languageTag, currencyCode }] = getLocales();
  return {
    timeZone: timeZone ?? "UTC",
    locale: languageTag,
    uses24HourClock: uses24hourClock ?? true,
    currency: currencyCode ?? undefined,
  };
}
