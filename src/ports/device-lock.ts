/** The phone's own screen lock. A browser has none to offer. */
export interface DeviceLock {
  /** Whether the phone has a passcode or biometrics set up. */
  isSetUp(): Promise<boolean>;
  /** Asks for biometrics or the passcode. False when the traveler cancels or fails. */
  unlock(reason: string): Promise<boolean>;
  hideInAppSwitcher(hidden: boolean): Promise<void>;
}
