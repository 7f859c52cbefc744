import { createStore } from "zustand/vanilla";
import { oncePer } from "../../domain/once-per";
import { type Instant, MINUTE_MS } from "../../domain/time/dates";
import type { Needs } from "../app-context";

type LockNeeds = Needs<"device" | "clock" | "deviceLock">;

export interface LockState {
  /** Taken to be so on a phone until it says otherwise. */
  hasScreenLock: boolean;
  isUnlocked: boolean;
  /** In the background, and not merely under the prompt. */
  isAway: boolean;
}

const LONGEST_ERRAND_MS = 2 * MINUTE_MS;

function createLock({ device, clock, deviceLock }: LockNeeds) {
  const state = createStore<LockState>(() => ({
    hasScreenLock: deviceLock !== undefined,
    isUnlocked: false,
    isAway: false,
  }));
  let prompt: Promise<boolean> | undefined;
  let isOnErrand = false;
  let leftOnErrandAt: Instant | undefined;

  async function checkScreenLock(): Promise<boolean> {
    const hasScreenLock = (await deviceLock?.isSetUp().catch(() => true)) ?? false;
    state.setState({ hasScreenLock });
    return hasScreenLock;
  }

  async function showPrompt(reason: string): Promise<boolean> {
    if (!(await checkScreenLock())) return true;
    if (!(await deviceLock?.unlock(reason))) return false;
    state.setState({ isUnlocked: true });
    return true;
  }

  function ask(reason: string): Promise<boolean> {
    // Android cancels a prompt that is asked for while another is up.
    prompt ??= showPrompt(reason).finally(() => {
      prompt = undefined;
    });
    return prompt;
  }

  function leave(): void {
    leftOnErrandAt = isOnErrand ? clock.now() : undefined;
    // Android's passcode screen sends the app to the background. Asking again on that return would never end.
    state.setState(({ isUnlocked }) => ({ isAway: !prompt, isUnlocked: isUnlocked && isOnErrand }));
  }

  function comeBack(): void {
    const errandMs = leftOnErrandAt === undefined ? 0 : clock.now() - leftOnErrandAt;
    const isLate = errandMs < 0 || errandMs > LONGEST_ERRAND_MS;
    state.setState(({ isUnlocked }) => ({ isAway: false, isUnlocked: isUnlocked && !isLate }));
    void checkScreenLock();
  }

  if (deviceLock) {
    device.onForegroundChange((inForeground) => (inForeground ? comeBack() : leave()));
    void checkScreenLock();
  }

  return {
    state,
    /** Asks even when it is unlocked. True at once on a device that has no screen lock. */
    ask,
    unlock: async (reason: string): Promise<boolean> => state.getState().isUnlocked || ask(reason),
    /** For a picker or the camera, which Android runs as another app: a prompt return finds it still unlocked. */
    async errand<Result>(work: () => Promise<Result>): Promise<Result> {
      isOnErrand = true;
      try {
        return await work();
      } finally {
        isOnErrand = false;
      }
    },
  };
}

/** The running app's one lock. It starts locked, and locks again whenever the app is left. */
export const lockOf = oncePer(createLock);
