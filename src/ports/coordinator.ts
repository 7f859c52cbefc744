export type Unsubscribe = () => void;

/** Keeps copies of the app that share one storage, such as two browser tabs, out of each other's way. */
export interface Coordinator {
  /** Runs `work` alone under the name, in the order asked. Not re-entrant. A copy that dies lets go. */
  withLock<T>(name: string, work: () => Promise<T>): Promise<T>;
  isLocked(name: string): Promise<boolean>;
  /** Tells the other copies that the records have changed. */
  announceChange(): void;
  onChange(listener: () => void): Unsubscribe;
}
