import { alertState } from "../domain/alerts/alert-time";
import { attachmentsIn, type Contents } from "../domain/backup/contents";
import { firstComeClaims, relinkTrip, relinkVault } from "../domain/backup/relink";
import { type Instant, isoInstant } from "../domain/time/dates";
import { readSettings } from "./read-records";
import type { Written } from "./written-forms";

export const FORMAT_VERSION = 1;

/** Each attachment's `localPath` must already be the name of its entry. */
export function writeManifest(contents: Contents, now: Instant): Written {
  // An import refuses an id used twice or a dangling reference, so neither may get out.
  const claim = firstComeClaims();
  const trips = contents.trips.map((record) => relinkTrip(record, claim));
  const vault = relinkVault(contents.vault, claim);
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: isoInstant(now),
    trips: trips.map(({ trip }, sortIndex) => ({ ...trip, sortIndex })),
    events: trips.flatMap(({ events }) => events),
    alerts: trips
      .flatMap(({ alerts }) => alerts)
      .map((alert) => ({ ...alert, state: alertState(alert, now), notificationId: undefined })),
    attachments: attachmentsIn({ trips, vault }).map((attachment) => ({
      ...attachment,
      prepared: undefined,
      unreadable: undefined,
    })),
    expenses: trips.flatMap(({ expenses }) => expenses),
    ...(contents.settings && {
      personalDocuments: vault.documents,
      settings: readSettings(contents.settings),
    }),
  };
}
