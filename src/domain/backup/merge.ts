import { restoreAlerts } from "../alerts/recompute";
import type { Library, TripRecord, Vault } from "../records/library";
import type { Settings } from "../records/settings";
import type { Instant } from "../time/dates";
import type { Choice } from "./conflicts";
import { type Contents, isEmpty } from "./contents";
import { claimFresh, firstComeClaims, relinkTrip, relinkVault } from "./relink";

const idsOf = (records: { id: string }[]) => new Set(records.map(({ id }) => id));
const tripIdsOf = ({ trips }: Contents) => idsOf(trips.map(({ trip }) => trip));
const scanIdsOf = (documents: Vault["documents"]) => new Set(documents.flatMap(({ scanIds }) => scanIds));

/** `vault` less the documents that `other` has too, and the scans that only those use. */
function vaultWithout(vault: Vault, other: Vault): Vault {
  const [sharedDocuments, sharedScans] = [idsOf(other.documents), idsOf(other.attachments)];
  const documents = vault.documents.filter(({ id }) => !sharedDocuments.has(id));
  const [wereUsed, areUsed] = [scanIdsOf(vault.documents), scanIdsOf(documents)];
  const stays = (id: string) => areUsed.has(id) || !(wereUsed.has(id) || sharedScans.has(id));
  return { documents, attachments: vault.attachments.filter(({ id }) => stays(id)) };
}

/** The part of an archive that comes in. */
export function admitted(library: Contents, archive: Contents, choice: Choice): Contents {
  if (choice !== "skip") return archive;
  const here = tripIdsOf(library);
  return {
    ...archive,
    trips: archive.trips.filter(({ trip }) => !here.has(trip.id)),
    vault: vaultWithout(archive.vault, library.vault),
  };
}

const lockStrength = (lock: Settings["lock"] = "documents") => ["nothing", "documents", "app"].indexOf(lock);

function restoredSettings(library: Library, { settings, exportedAt }: Contents, now: Instant): Settings {
  const { lock } = library.settings;
  const isWholeLibrary = isEmpty(library) && exportedAt && Date.parse(exportedAt) <= now;
  return {
    ...library.settings,
    ...settings,
    lock: lockStrength(settings?.lock) > lockStrength(lock) ? settings?.lock : lock,
    ...(isWholeLibrary && { lastExportAt: exportedAt }),
  };
}

/** The library with an archive's contents in it, and those contents as they arrived, with their new ids. */
export function mergeArchive(library: Library, archive: Contents, choice: Choice, now: Instant) {
  const arriving = admitted(library, archive, choice);
  const here = tripIdsOf(library);
  const replaced = choice === "replace" ? tripIdsOf(arriving) : new Set();
  const keptVault = choice === "replace" ? vaultWithout(library.vault, arriving.vault) : library.vault;

  // What stays has the first claim to its ids.
  const claim = firstComeClaims();
  for (const record of library.trips) if (!replaced.has(record.trip.id)) relinkTrip(record, claim);
  relinkVault(keptVault, claim);

  const trips = arriving.trips.map((record) =>
    relinkTrip(record, choice === "keep-both" && here.has(record.trip.id) ? claimFresh : claim),
  );
  for (const record of trips) restoreAlerts(record, now);
  const vault = relinkVault(arriving.vault, claim);
  const restoresSettings = archive.settings && (choice === "replace" || isEmpty(library));

  // A replaced trip keeps its place in the order.
  const byId = new Map<string, TripRecord>(
    [...library.trips, ...trips].map((record) => [record.trip.id, record]),
  );
  const merged: Partial<Library> = {
    ...(trips.length > 0 && { trips: [...byId.values()] }),
    ...(!isEmpty({ trips: [], vault }) && {
      vault: {
        documents: [...keptVault.documents, ...vault.documents],
        attachments: [...keptVault.attachments, ...vault.attachments],
      },
    }),
    ...(restoresSettings && { settings: restoredSettings(library, archive, now) }),
  };
  const arrived: Contents = { trips, vault, settings: merged.settings };
  return { merged, arrived };
}
