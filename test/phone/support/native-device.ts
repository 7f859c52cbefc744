import { Platform } from "react-native";
import { events, phone } from "./phone";

const isIos = Platform.OS === "ios";

export const listenTo = (source) => (_eventName, listener) => ({ remove: source.subscribe(listener) });

export const ExpoBrightness = {
  getBrightnessAsync: async () => phone.brightness(),
  async setBrightnessAsync(level) {
    if (!isIos) phone.windowBrightness = level;
    else if (phone.appState !== "background") phone.systemBrightness = level;
  },
  async restoreSystemBrightnessAsync() {
    phone.windowBrightness = undefined;
  },
};

export const ExpoKeepAwake = {
  activate: async (tag) => void phone.awakeTags.add(tag),
  deactivate: async (tag) => void phone.awakeTags.delete(tag),
};

export const ExpoLocalization = {
  getLocales: () => [phone.locale],
  getCalendars: () => [{ timeZone: phone.timeZone, uses24hourClock: true }],
};

export const ExpoNetwork = {
  getNetworkStateAsync: async () => ({ isConnected: phone.online }),
  addListener: listenTo(events.network),
};

export const ExpoLinking = {
  getLinkingURL: () => phone.url,
  clearInitialURL() {
    phone.url = null;
  },
};

export const ExpoLocalAuthentication = {
  getEnrolledLevelAsync: async () => phone.securityLevel,
  async authenticateAsync({ promptMessage }) {
    phone.unlockPrompts.push(promptMessage);
    if (isIos) for (const state of ["inactive", "active"]) phone.setAppState(state);
    return phone.passesUnlock ? { success: true } : { success: false, error: "user_cancel" };
  },
};

const setHidden = (hidden) => async () => {
  phone.hiddenInAppSwitcher = hidden;
};

export const ExpoScreenCapture = isIos
  ? { enableAppSwitcherProtection: setHidden(true), disableAppSwitcherProtection: setHidden(false) }
  : { preventScreenCapture: setHidden(true), allowScreenCapture: setHidden(false) };

export const ExpoQuickActions = {
  initial: undefined,
  items: [],
  async setItems(items) {
    ExpoQuickActions.items = items;
  },
  addListener: listenTo(events.shortcut),
};

export const ExponentConstants = {
  executionEnvironment: "bare",
  manifest: { scheme: "traveldocs", extra: { router: { sitemap: false } } },
};
