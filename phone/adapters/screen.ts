import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import pLimit from "p-limit";
import { AppState, Platform } from "react-native";
import type { Screen } from "../../src/ports/screen";

const KEEP_AWAKE_TAG = "ticket";

/** Resolves to the way back. Android overrides only our window; iOS changes the whole device's level. */
async function goFullBrightness(): Promise<() => Promise<void>> {
  const before = Platform.OS === "ios" ? await getBrightnessAsync() : undefined;
  await setBrightnessAsync(1);
  return before === undefined ? restoreSystemBrightnessAsync : () => setBrightnessAsync(before);
}

export function phoneScreen(): Screen {
  // One change at a time, or full brightness could be remembered as the traveler's own level.
  const inTurn = pLimit(1);
  let isWanted = false;
  let goBack: (() => Promise<void>) | undefined;

  async function settleBrightness(): Promise<void> {
    // iOS ignores an app in the background, so the level goes back while the app is merely inactive.
    if (isWanted && AppState.currentState === "active") {
      goBack ??= await goFullBrightness();
    } else {
      await goBack?.();
      goBack = undefined;
    }
  }

  async function want(bright: boolean): Promise<void> {
    isWanted = bright;
    const settleSleep = bright ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Either fails while Android has no activity, and the ticket must show all the same.
    await inTurn(() => Promise.allSettled([settleBrightness(), settleSleep(KEEP_AWAKE_TAG)]));
  }

  AppState.addEventListener("change", () => void want(isWanted));
  return { brighten: () => want(true), restore: () => want(false) };
}
