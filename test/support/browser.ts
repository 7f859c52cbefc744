import which from "which";

const executablePath =
  process.env.CHROMIUM ??
  which.sync("chromium", { nothrow: true }) ??
  which.sync("chromium-browser", { nothrow: true });

/** Chromium from `CHROMIUM` or the PATH, or else an installed Google Chrome. */
export const LAUNCH = executablePath ? { executablePath } : { channel: "chrome" };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
};
