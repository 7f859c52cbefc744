import { isInUse, removeAttachment } from "../../domain/documents/attachments";
import type { Attachment } from "../../domain/records/attachment";
import { freshRecord } from "../../domain/records/fresh-record";
import { emptyTripRecord, type Library, requireTrip, type TripRecord } from "../../domain/records/library";
import { isoInstant } from "../../domain/time/dates";
import type { TripDetails } from "../../domain/trips/trip-form";
import { bytesSource } from "../../ports/file-store";
import { commitWithFile } from "../commit-with-file";
import type { Attacher } from "../documents/stage-attachment";

/** A JPEG for a new cover, or "none" to remove the old one. */
export type CoverChange = Uint8Array | "none";

function replaceCover(record: TripRecord, cover?: Attachment): void {
  const oldId = record.trip.coverAttachmentId;
  record.trip.coverAttachmentId = cover?.id;
  if (cover) record.attachments.push(cover);
  if (oldId && !isInUse(record, oldId)) removeAttachment(record, oldId);
}

function commitWithCover(
  app: Attacher,
  tripId: string,
  cover: CoverChange | undefined,
  recipe: (library: Library) => void,
): Promise<void> {
  const file = cover && cover !== "none" ? { name: "Cover.jpg", ...bytesSource(cover) } : undefined;
  return commitWithFile(app, tripId, { file }, (library, attachment) => {
    recipe(library);
    if (cover) replaceCover(requireTrip(library, tripId), attachment);
  });
}

/** Resolves to the id of the new trip, which goes to the top of the list. */
export async function addTrip(app: Attacher, record: TripRecord, cover?: CoverChange): Promise<string> {
  await commitWithCover(app, record.trip.id, cover, ({ trips }) => trips.unshift(record));
  return record.trip.id;
}

export const createTrip = (app: Attacher, details: TripDetails, cover?: CoverChange): Promise<string> =>
  addTrip(app, emptyTripRecord({ ...freshRecord(app.clock.now()), ...details, isFavorite: false }), cover);

export const updateTrip = (
  app: Attacher,
  tripId: string,
  changes: Partial<TripDetails>,
  cover?: CoverChange,
): Promise<void> =>
  commitWithCover(app, tripId, cover, (library) =>
    Object.assign(requireTrip(library, tripId).trip, changes, { updatedAt: isoInstant(app.clock.now()) }),
  );
