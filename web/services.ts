import type { ReactNode } from "react";
import { httpBackend } from "../src/backend/http-backend";
import { Refusal } from "../src/domain/refusal";
import { openRoutedApp } from "../src/launch/routed-app";
import { tabCoordinator } from "./adapters/coordinator";
import { browserDevice } from "./adapters/device";
import { sweepDownloads } from "./adapters/download";
import { browserEngine } from "./adapters/engine";
import { indexedDbFiles } from "./adapters/files";
import { guardTab } from "./adapters/guard-tab";
import { browserInbox } from "./adapters/inbox";
import { indexedDbKeyValues } from "./adapters/key-values";
import { browserNotifications } from "./adapters/notifications";
import { PickerButton } from "./adapters/picker-button";
import { browserPickers } from "./adapters/pickers";
import { withRegionCurrency } from "./adapters/region-currency";
import { wakeLockScreen } from "./adapters/screen";
import { browserSharing } from "./adapters/sharing";
import { browserWayfinding } from "./adapters/wayfinding";
import { browserLaunch } from "./launch";

export async function openBrowserApp(): Promise<ReactNode> {
  // Browsers keep locks, the clipboard and service workers from other pages.
  if (!isSecureContext)
    throw new Refusal("This app needs a secure address", "Open it through https, or on localhost.");
  // Guards against eviction when the disk runs low. The browser may refuse.
  void navigator.storage.persist();
  void sweepDownloads();
  return openRoutedApp({
    clock: browserLaunch.clock,
    device: withRegionCurrency(browserDevice),
    keyValues: indexedDbKeyValues(),
    files: indexedDbFiles(),
    coordinator: tabCoordinator(),
    engine: browserEngine(),
    pickers: browserPickers,
    inbox: browserInbox(),
    sharing: browserSharing,
    screen: wakeLockScreen(),
    notifications: browserNotifications(),
    backend: httpBackend({ ownOrigin: location.origin }),
    ui: {
      PickerButton,
      guardTab,
      wayfinding: browserWayfinding(),
    },
  });
}
