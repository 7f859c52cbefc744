import "react-native-get-random-values";
import "./polyfills";
import type { ReactNode } from "react";
import { httpBackend } from "../src/backend/http-backend";
import { lazy } from "../src/domain/lazy";
import { type AppServices, openRoutedApp } from "../src/launch/routed-app";
import { withSnapshots } from "../src/store/with-snapshots";
import { singleProcessCoordinator } from "./adapters/coordinator";
import { phoneDevice } from "./adapters/device";
import { phoneDeviceLock } from "./adapters/device-lock";
import { EngineHost, webViewEngine } from "./adapters/engine";
import { phoneFiles } from "./adapters/files";
import { phoneInbox } from "./adapters/inbox";
import { mmkvKeyValues } from "./adapters/key-values";
import { phoneNotifications } from "./adapters/notifications";
import { PickerButton } from "./adapters/picker-button";
import { phonePickers } from "./adapters/pickers";
import { phoneScreen } from "./adapters/screen";
import { phoneSharing } from "./adapters/sharing";
import { iconShortcuts } from "./adapters/shortcuts";
import { phoneLaunch } from "./launch";

export const phoneServices = (): AppServices => ({
  clock: phoneLaunch.clock,
  device: phoneDevice,
  keyValues: withSnapshots(mmkvKeyValues, phoneFiles),
  files: phoneFiles,
  coordinator: singleProcessCoordinator(),
  engine: webViewEngine,
  pickers: phonePickers,
  inbox: phoneInbox(),
  sharing: phoneSharing,
  screen: phoneScreen(),
  notifications: phoneNotifications(),
  backend: httpBackend({ builtInUrl: process.env.EXPO_PUBLIC_BACKEND_URL || undefined }),
  deviceLock: phoneDeviceLock,
  shortcuts: iconShortcuts(),
  ui: { PickerButton },
  backstage: <EngineHost />,
});

// Once for each process, in which Android mounts the app again whenever it recreates the activity.
const startServices = lazy(async () => {
  // What cannot be removed now is tried again at the next launch.
  await phoneFiles.clearCaches().catch(console.warn);
  return phoneServices();
});

export const openPhoneApp = async (): Promise<ReactNode> => openRoutedApp(await startServices());
