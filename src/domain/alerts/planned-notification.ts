import type { Format } from "../format";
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

/** A notification that the records call for. Only the few that get armed are put into words. */
export interface Reminder extends Pick<PlannedNotification, "id" | "fireAt"> {
  content(format: Format): Omit<PlannedNotification, "id" | "fireAt">;
}

/** The time is part of the id, so a notification armed for a former time is never taken for the present one. */
export const notificationId = (sourceId: string, fireAt: Instant): string => `${sourceId}@${fireAt}`;
