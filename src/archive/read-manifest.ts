import { sortBy } from "es-toolkit/array/sortBy";
import { MAX_ALERTS_PER_EVENT } from "../domain/alerts/event-alerts";
import type { Contents } from "../domain/backup/contents";
import { isObject } from "../domain/json";
import type { Pace } from "../domain/pace";
import { InstantText } from "../domain/records/fields";
import { emptyTripRecord, type TripRecord, VAULT_ID, type Vault } from "../domain/records/library";
import { reasonOf } from "../domain/refusal";
import { MANIFEST_NAME } from "./entry-names";
import { InvalidExport, refusePastLimits } from "./invalid-export";
import * as records from "./read-records";
import { FORMAT_VERSION } from "./write-manifest";
import { type Written, withoutNulls } from "./written-forms";

/** Runs `read`, and says where in the manifest it failed. */
function at<Result>(place: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw new InvalidExport(`${place}: ${reasonOf(error)}.`);
  }
}

function checkOutline(manifest: unknown): Written {
  if (!isObject(manifest) || manifest.formatVersion === undefined)
    throw new InvalidExport(`Its ${MANIFEST_NAME} has no formatVersion.`);
  const { formatVersion } = manifest;
  if (typeof formatVersion !== "number") throw new InvalidExport("Its formatVersion is not a number.");
  if (formatVersion !== FORMAT_VERSION) {
    const advice = formatVersion > FORMAT_VERSION ? " Update the app to import it." : "";
    throw new InvalidExport(
      `It has format version ${formatVersion}, and this app reads version ${FORMAT_VERSION}.${advice}`,
    );
  }
  if (!Array.isArray(manifest.trips)) throw new InvalidExport(`Its ${MANIFEST_NAME} has no list of trips.`);
  refusePastLimits({ trips: manifest.trips.length });
  return manifest;
}

function follow<Target>(targets: Map<string, Target>, field: string, id: string): Target {
  const target = targets.get(id);
  if (!target) throw new Error(`its ${field} “${id}” points to nothing in the archive`);
  return target;
}

/** Checks every record and reference. Each attachment's `localPath` is still the name of its entry. */
export async function readManifest(parsed: unknown, now: string, pace: Pace): Promise<Contents> {
  const manifest = checkOutline(parsed);

  async function readList<Item extends { id: string }>(
    name: string,
    read: (written: Written, now: string) => Item,
    file: (item: Item) => unknown,
  ) {
    const list = manifest[name] ?? [];
    if (!Array.isArray(list)) throw new InvalidExport(`In its ${MANIFEST_NAME}, ${name} is not a list.`);
    const ids = new Set<string>();
    for (const [index, listed] of list.entries()) {
      const written = withoutNulls(listed);
      if (!isObject(written)) throw new InvalidExport(`${name}[${index}] is not a record.`);
      const title = written.title ?? written.destination ?? written.fileName;
      at(`${name}[${index}]${typeof title === "string" ? ` “${title.slice(0, 80)}”` : ""}`, () => {
        const item = read(written, now);
        if (ids.has(item.id)) throw new Error(`its id “${item.id}” is used twice`);
        ids.add(item.id);
        file(item);
      });
      await pace();
    }
  }

  const vault: Vault = { documents: [], attachments: [] };
  const trips = new Map<string, TripRecord>();
  const ranked: { record: TripRecord; sortIndex: number }[] = [];
  await readList("trips", records.readTrip, ({ sortIndex = ranked.length, ...trip }) => {
    const record = emptyTripRecord(trip);
    trips.set(trip.id, record);
    ranked.push({ record, sortIndex });
  });

  const holders = new Map<string, TripRecord | Vault>([[VAULT_ID, vault], ...trips]);
  const holderOfAttachment = new Map<string, TripRecord | Vault>();
  await readList("attachments", records.readAttachment, (attachment) => {
    const holder = follow(holders, "tripId", attachment.tripId);
    holder.attachments.push(attachment);
    holderOfAttachment.set(attachment.id, holder);
  });
  function checkHeld(holder: TripRecord | Vault, field: string, id: string | undefined) {
    if (id !== undefined && follow(holderOfAttachment, field, id) !== holder)
      throw new Error(`its ${field} “${id}” belongs to another trip`);
  }
  for (const record of trips.values())
    at(`“${record.trip.destination}”`, () => checkHeld(record, "cover", record.trip.coverAttachmentId));

  const events = new Map<string, { record: TripRecord; alertCount: number }>();
  await readList("events", records.readEvent, (event) => {
    const record = follow(trips, "tripId", event.tripId);
    for (const id of event.ticketIds) checkHeld(record, "ticket", id);
    record.events.push(event);
    events.set(event.id, { record, alertCount: 0 });
  });
  await readList("alerts", records.readAlert, (alert) => {
    const event = follow(events, "eventId", alert.eventId);
    if (++event.alertCount > MAX_ALERTS_PER_EVENT)
      throw new Error(`its event has more than ${MAX_ALERTS_PER_EVENT} alerts`);
    event.record.alerts.push(alert);
  });
  await readList("expenses", records.readExpense, (expense) => {
    const record = follow(trips, "tripId", expense.tripId);
    checkHeld(record, "receipt", expense.receiptId);
    record.expenses.push(expense);
  });
  await readList("personalDocuments", records.readPersonalDocument, (document) => {
    for (const id of document.scanIds) checkHeld(vault, "scan", id);
    vault.documents.push(document);
  });

  return {
    trips: sortBy(ranked, ["sortIndex"]).map(({ record }) => record),
    vault,
    settings: manifest.settings ? at("settings", () => records.readSettings(manifest.settings)) : undefined,
    exportedAt: InstantText.allows(manifest.exportedAt) ? manifest.exportedAt : undefined,
  };
}
