import type { Format } from "../format";
import type { Library } from "../records/library";
import { routes } from "../routes";
import { DAY_MS, type Instant } from "../time/dates";
import { currentDocuments } from "../vault/renewal";
import { expiryReminders } from "./expiry-reminders";
import {
  LATEST_DELIVERY_MS,
  notificationId,
  type PlannedNotification,
  type Reminder,
} from "./planned-notification";
import { tripReminders } from "./trip-reminders";

/** iOS keeps 64 and silently drops the rest. */
const MAX_ARMED = 50;

/** All that the records call for: still to come, or so recent that the system may yet deliver it. */
export function wantedReminders({ trips, vault }: Library, now: Instant): Reminder[] {
  const alerts = tripReminders(trips, now).filter(({ alert }) => alert.state !== "cancelled");
  return [...alerts, ...currentDocuments(vault.documents).flatMap(expiryReminders)].filter(
    ({ fireAt }) => fireAt > now - LATEST_DELIVERY_MS,
  );
}

function askToOpen(lastArmed: Reminder, firstWaiting: Reminder): PlannedNotification {
  const fireAt = Math.max(lastArmed.fireAt, firstWaiting.fireAt - DAY_MS);
  return {
    id: notificationId("more-waiting", fireAt),
    fireAt,
    title: "Open the app to keep your alerts coming",
    body: "More alerts are waiting than this device can hold at once.",
    path: routes.home,
    isUrgent: true,
  };
}

/** The nearest, soonest first. When more are waiting, the last place goes to a request to open the app. */
export function planNotifications(upcoming: Reminder[], format: Format): PlannedNotification[] {
  const inOrder = [...upcoming].sort((a, b) => a.fireAt - b.fireAt);
  const armed = inOrder.length > MAX_ARMED ? inOrder.slice(0, MAX_ARMED - 1) : inOrder;
  const planned = armed.map(({ id, fireAt, content }) => ({ id, fireAt, ...content(format) }));
  const lastArmed = armed.at(-1);
  const firstWaiting = inOrder[armed.length];
  return lastArmed && firstWaiting ? [...planned, askToOpen(lastArmed, firstWaiting)] : planned;
}
