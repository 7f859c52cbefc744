import { signal } from "../../support/fake-device";

const freshState = () => ({
  /** Android only. */
  apiLevel: 36,
  appState: "active",
  /** The address that the app was last opened with. */
  url: null,
  timeZone: "Europe/Berlin",
  locale: { languageTag: "en-GB", regionCode: "GB", currencyCode: "EUR" },
  online: true,
  diskIsFull: false,
  systemBrightness: 0.4,
  /** Android's override, which dies with the window. */
  windowBrightness: undefined,
  awakeTags: new Set(),
  /** 0 none, 1 a passcode, 3 biometrics. */
  securityLevel: 3,
  passesUnlock: true,
  unlockPrompts: [],
  hiddenInAppSwitcher: false,
  /** What the next picker answers with: `{ name, bytes, mimeType }`. None means that it is cancelled. */
  chosen: [],
  denied: { camera: false, photos: false },
  /** What another app has shared: `{ text }` or `{ name, bytes, mimeType }`. */
  shared: [],
  /** Android's date or time dialog, while it is open. */
  dialog: undefined,
  sent: { files: [], texts: [], copied: [], links: [], pages: [], requests: [] },
});

export const events = { appState: signal(), url: signal(), network: signal(), shortcut: signal() };

/** The device behind the mocked native modules. Tests read and set its fields, and it is reset for each. */
export const phone = {
  ...freshState(),
  reset: () => Object.assign(phone, freshState()),
  brightness: () => phone.windowBrightness ?? phone.systemBrightness,
  setAppState(state) {
    phone.appState = state;
    events.appState.emit(state);
  },
  setOnline(online) {
    phone.online = online;
    events.network.emit({ isConnected: online });
  },
  openUrl(url) {
    phone.url = url;
    events.url.emit({ url });
  },
  share(...items) {
    phone.shared = items;
    phone.openUrl("traveldocs://expo-sharing");
  },
  tapShortcut: (id) => events.shortcut.emit({ id }),
};

/** The mocks answer at once, so one turn of the event loop finishes all that an event set off. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));
