import type { PlannedNotification } from "../domain/alerts/planned-notification";
import type { Unsubscribe } from "./coordinator";

export type Permission = "granted" | "denied" | "undetermined";

export interface Notifications {
  /** False in a browser, which can only notify while the app is open. */
  firesWhenClosed: boolean;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Absent where the app cannot open the system's settings. */
  openSettings?(): Promise<void>;
  /** Only where permission can change while the app stays in the foreground. */
  onPermissionChange?(listener: () => void): Unsubscribe;
  /** After a force-stop, Android still lists notifications whose alarms are gone. */
  armedIds(): Promise<string[]>;
  /** Replaces an armed notification with the same id. iOS rejects a time that has passed. */
  arm(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also clears those already shown. */
  cancelAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}
