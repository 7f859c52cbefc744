import type { Clock } from "./clock";
import type { Coordinator } from "./coordinator";
import type { Device } from "./device";
import type { DeviceLock } from "./device-lock";
import type { DocumentEngine } from "./document-engine";
import type { FileStore } from "./file-store";
import type { Inbox } from "./inbox";
import type { ItineraryExtractor } from "./itinerary-extractor";
import type { KeyValueStore } from "./key-value-store";
import type { Notifications } from "./notifications";
import type { Pickers } from "./pickers";
import type { RateSource } from "./rate-source";
import type { Screen } from "./screen";
import type { Sharing } from "./sharing";
import type { Shortcuts } from "./shortcuts";

export interface Backend {
  /** False in a browser, which talks only to its own origin. */
  canChooseServer: boolean;
  /** The address that the phone app was built with. */
  builtInUrl?: string;
  /** `url` is the traveler's own choice from Settings, if any. */
  connect(url?: string): RateSource & ItineraryExtractor;
}

/** All that the app needs from outside. Each entry point builds its own. */
export interface Services {
  clock: Clock;
  device: Device;
  keyValues: KeyValueStore;
  files: FileStore;
  coordinator: Coordinator;
  engine: DocumentEngine;
  pickers: Pickers;
  inbox: Inbox;
  sharing: Sharing;
  screen: Screen;
  notifications: Notifications;
  backend: Backend;
  deviceLock?: DeviceLock;
  shortcuts?: Shortcuts;
}
