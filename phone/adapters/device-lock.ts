import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { DeviceLock } from "../../src/ports/device-lock";

const FULL_BLUR = 1;

export const phoneDeviceLock: DeviceLock = {
  // Not isEnrolledAsync, which overlooks a phone that has only a passcode.
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: async (reason) => (await authenticateAsync({ promptMessage: reason })).success,
  hideInAppSwitcher(hidden) {
    // Android's one switch for this also forbids screenshots.
    if (Platform.OS === "android") return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  },
};
