import type { Screen } from "../../src/ports/screen";

/** A browser cannot set the brightness, so it only stays awake. */
export function wakeLockScreen(): Screen {
  let held: Promise<WakeLockSentinel | undefined> | undefined;
  return {
    async brighten() {
      // Refused on a low battery, and the ticket must show all the same.
      held ??= navigator.wakeLock?.request("screen").catch(() => undefined);
      await held;
    },
    async restore() {
      const releasing = held;
      held = undefined;
      await (await releasing)?.release();
    },
  };
}
