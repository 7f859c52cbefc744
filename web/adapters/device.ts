import type { Device } from "../../src/ports/device";
import { listen } from "./listen";

export const browserDevice: Device = {
  region() {
    // Linux can report a tag such as "en-US@posix", which Intl refuses.
    const locale = navigator.language.replace(/@.*/, "");
    const { timeZone, hour12 } = new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions();
    return { locale, timeZone, uses24HourClock: !hour12 };
  },
  isOnline: async () => navigator.onLine,
  onOnlineChange: (listener) => listen(window, ["online", "offline"], () => listener(navigator.onLine)),
  onForegroundChange: (listener) =>
    listen(document, ["visibilitychange"], () => listener(document.visibilityState === "visible")),
};
