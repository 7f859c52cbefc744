import { requireTrip } from "../../domain/records/library";
import type { IsoDate } from "../../domain/time/dates";
import { repeatedTrip } from "../../domain/trips/repeat";
import { readFile } from "../../ports/file-store";
import type { Attacher } from "../documents/stage-attachment";
import { addTrip } from "./save-trip";

/** Resolves to the new trip's id. It gets a copy of the cover, so that either trip can be deleted. */
export async function repeatTrip(app: Attacher, tripId: string, startDate: IsoDate): Promise<string> {
  const old = requireTrip(app.store.library(), tripId);
  const coverPath = old.attachments.find(({ id }) => id === old.trip.coverAttachmentId)?.localPath;
  const cover = coverPath ? await readFile(app.files, coverPath) : undefined;
  return addTrip(app, repeatedTrip(old, startDate, app.clock.now()), cover);
}
