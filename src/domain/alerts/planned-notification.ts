import { HOUR_MS, type Instant } from "../time/dates";

export interface PlannedNotification {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** Breaks through Focus on iOS. */
  isUrgent: boolean;
}

/** How long after its time a notification is still worth showing, when sleep or battery saving held it up. */
export const LATEST_DELIVERY_MS = 6 * HOUR_MS;
