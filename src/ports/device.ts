import type { Unsubscribe } from "./coordinator";

export interface Region {
  /** IANA. */
  timeZone: string;
  /** BCP 47. */
  locale: string;
  uses24HourClock: boolean;
  /** ISO 4217, where the device's region tells. */
  currency?: string;
}

export interface Device {
  /** Read afresh on every call, since the traveler crosses zones while the app lives. */
  region(): Region;
  isOnline(): Promise<boolean>;
  onOnlineChange(listener: (online: boolean) => void): Unsubscribe;
  /** Called with false when the app leaves the foreground, and with true when it returns. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
}
