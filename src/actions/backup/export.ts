import { writeArchive } from "../../archive/write-archive";
import { type Contents, NO_VAULT } from "../../domain/backup/contents";
import { withoutCosts } from "../../domain/backup/without-costs";
import { requireTrip } from "../../domain/records/library";
import type { Task } from "../../domain/task";
import { isoInstant } from "../../domain/time/dates";
import { refuseUnsaved } from "../../store/unsaved";
import type { Needs } from "../app-context";
import { changeSettings } from "../change-settings";
import { deviceToday } from "../device-time";

type Exporter = Needs<"store" | "files" | "sharing" | "clock" | "device">;

export interface Exported {
  /** The names of documents that were left out because this device has lost their files. */
  lostFiles: string[];
}

async function send(app: Exporter, name: string, contents: Contents, task: Task): Promise<Exported> {
  return { lostFiles: await writeArchive(app, `${name}.zip`, contents, task).catch(refuseUnsaved) };
}

export async function sendTrip(app: Exporter, tripId: string, options: Task & { withCosts: boolean }) {
  await app.store.refresh();
  const record = requireTrip(app.store.library(), tripId);
  const trips = [options.withCosts ? record : withoutCosts(record)];
  return send(
    app,
    `${record.trip.destination} ${record.trip.startDate}`,
    { trips, vault: NO_VAULT },
    options,
  );
}

/** Every trip, My documents and the settings. */
export async function sendBackup(app: Exporter, task: Task = {}): Promise<Exported> {
  await app.store.refresh();
  // What is edited while the backup is written counts as newer than it.
  const lastExportAt = isoInstant(app.clock.now());
  const exported = await send(app, `Trips backup ${deviceToday(app)}`, app.store.library(), task);
  await changeSettings(app, { lastExportAt });
  return exported;
}
