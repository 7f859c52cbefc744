import type { Instant } from "../domain/time/dates";
import type { Unsubscribe } from "./coordinator";

export type Permission = "granted" | "denied" | "undetermined";

export interface PlannedNotification {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifications {
  /** False in a browser, which can only notify while the app is open. */
  firesWhenClosed: boolean;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?(): Promise<void>;
  armedIds(): Promise<string[]>;
  /** Replaces an armed notification with the same id. */
  arm(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also clears those already shown. */
  cancelAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}
