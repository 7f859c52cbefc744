// Mocks only what is written in Swift, Kotlin or C++. Each library's JavaScript runs as it does on a phone.
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { AppState, Dimensions, Linking, NativeModules, Platform } from "react-native";
import * as device from "./native-device";
import { makeDiskStrict, resetDisk } from "./native-disk";
import { center, notificationModules } from "./native-notifications";
import { dateTimeDialog, ExpoDocumentPicker, RNCImageCropPicker } from "./native-pickers";
import * as sharing from "./native-sharing";
import { events, phone } from "./phone";

// MMKV brings its own mock, and asks for Nitro only to load.
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const { ShareModule, ActionSheetManager, ...expoSharing } = sharing;
const { listenTo, ...expoDevice } = device;
const expoModules = {
  ...expoDevice,
  ...expoSharing,
  ExpoDocumentPicker,
  ExpoGo: null,
  ...notificationModules,
};

Object.assign(globalThis.expo.modules, expoModules);
const expoCore = require("expo-modules-core");
for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  // jest-expo would prefer the empty mocks that some libraries ship.
  const fromPreset = expoCore[lookUp];
  expoCore[lookUp] = (name) => (name in expoModules ? expoModules[name] : fromPreset(name));
}

Object.assign(NativeModules, { ShareModule, ActionSheetManager, RNCImageCropPicker, RNCWebViewModule: {} });
for (const kind of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${kind}Picker`] = dateTimeDialog;
}

Object.defineProperty(AppState, "currentState", { get: () => phone.appState });
AppState.addEventListener = (name, listener) =>
  name === "change" ? listenTo(events.appState)(name, listener) : { remove() {} };
Linking.addEventListener = listenTo(events.url);
Linking.getInitialURL = async () => phone.url;
Object.defineProperty(Platform, "Version", { get: () => (Platform.OS === "ios" ? "26.0" : phone.apiLevel) });

const display = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

globalThis.requireContext = (from, folder) =>
  Object.assign((key) => require(join(from, folder, key)), {
    keys: () =>
      readdirSync(join(from, folder), { recursive: true })
        .filter((path) => /\.tsx?$/.test(path))
        .map((path) => `./${path}`),
  });

// Libraries take Node's Buffer as a sign of Node's TextDecoder. On a phone it can only be this one.
globalThis.Buffer = require("buffer/").Buffer;

makeDiskStrict();

beforeEach(() => {
  phone.reset();
  center.reset();
  resetDisk();
});
