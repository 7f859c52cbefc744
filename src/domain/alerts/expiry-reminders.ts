import type { PersonalDocument } from "../records/personal-document";
import { routes } from "../routes";
import { DAY_MS, wallMs } from "../time/dates";
import { labelOf } from "../vault/documents";
import { notificationId, type Reminder } from "./planned-notification";

const SIX_MONTHS_IN_DAYS = 184;
// Nine and seven months ahead leave time to renew before only six are left.
const PASSPORT_DAYS_AHEAD = [275, 215, 30];
const OTHER_DAYS_AHEAD = [30, 7];

export function expiryReminders(document: PersonalDocument): Reminder[] {
  const { id, kind, expiresOn, createdAt } = document;
  if (!expiresOn) return [];
  // The hour at which it was entered is one when its owner is awake, and does not move with the device's zone.
  const timeOfDayMs = Date.parse(createdAt) % DAY_MS;
  return (kind === "passport" ? PASSPORT_DAYS_AHEAD : OTHER_DAYS_AHEAD).map((daysAhead) => {
    const fireAt = wallMs(expiresOn) - daysAhead * DAY_MS + timeOfDayMs;
    const advice =
      daysAhead > SIX_MONTHS_IN_DAYS ? " Many countries ask for six months left on arrival." : "";
    return {
      id: notificationId(id, fireAt),
      fireAt,
      content: (format) => ({
        title: labelOf(document),
        body: `Expires ${format.date(expiresOn)}.${advice}`,
        path: routes.myDocument(id),
        isUrgent: false,
      }),
    };
  });
}
