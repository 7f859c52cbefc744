import { sortBy } from "es-toolkit/array/sortBy";
import type { Library } from "../records/library";
import type { Trip } from "../records/trip";
import { addDays, DAY_MS, type Instant, type IsoDate } from "../time/dates";

const NEAR_DAYS = 14;
const QUIET_AFTER_BACKUP_MS = DAY_MS;
export const SNOOZE_MS = 3 * DAY_MS;

export const hasChangesSinceBackup = ({ changedAt, settings: { lastExportAt } }: Library): boolean =>
  !lastExportAt || !changedAt || Date.parse(changedAt) > Date.parse(lastExportAt);

/** The soonest trip that is near or under way, when there are changes that no backup holds. */
export function tripNeedingBackup(library: Library, today: IsoDate, now: Instant): Trip | undefined {
  const { lastExportAt } = library.settings;
  const isFresh = lastExportAt && Math.abs(now - Date.parse(lastExportAt)) < QUIET_AFTER_BACKUP_MS;
  if (isFresh || !hasChangesSinceBackup(library)) return undefined;
  const horizon = addDays(today, NEAR_DAYS);
  const near = library.trips
    .filter(({ events, attachments }) => events.length + attachments.length > 0)
    .map(({ trip }) => trip)
    .filter(({ startDate, endDate }) => startDate <= horizon && endDate >= today);
  return sortBy(near, ["startDate"])[0];
}
