import { CATEGORY_NAMES, categoryOf } from "../events/category";
import { oncePer } from "../once-per";
import type { Attachment } from "../records/attachment";
import type { TripEvent } from "../records/event";
import type { Expense } from "../records/expense";
import type { TripRecord } from "../records/library";
import type { Trip } from "../records/trip";
import { daysBetween, type IsoDate } from "../time/dates";
import { searchable } from "./matching";

export type Hit = { trip: Trip; id: string; words: string } & (
  | { kind: "trip" }
  | { kind: "event"; event: TripEvent }
  | { kind: "document"; attachment: Attachment }
  | { kind: "expense"; expense: Expense }
);

/** The `distinctWords` inside each file, by its `localPath`. */
export type FileWords = ReadonlyMap<string, string>;

export const MAX_HITS_OF_A_KIND = 50;

const eventWords = (event: TripEvent) =>
  searchable(
    event.title,
    CATEGORY_NAMES[categoryOf(event)],
    event.number,
    event.bookingRef,
    event.origin?.name,
    event.origin?.code,
    event.destination?.name,
    event.destination?.code,
    event.locationText,
    event.address,
    event.notes,
  );

const documentWords = ({ fileName, url, tickets = [] }: Attachment) =>
  searchable(fileName, url, ...tickets.map(({ traveler }) => traveler));

/** All in a trip that can be found. It is worked out once for each version of the trip. */
export const candidatesIn = oncePer(({ trip, events, attachments, expenses }: TripRecord): Hit[] => [
  { kind: "trip", trip, id: trip.id, words: searchable(trip.destination, trip.note) },
  ...events.map((event): Hit => ({ kind: "event", trip, id: event.id, words: eventWords(event), event })),
  ...attachments.map(
    (attachment): Hit => ({
      kind: "document",
      trip,
      id: attachment.id,
      words: documentWords(attachment),
      attachment,
    }),
  ),
  ...expenses.map(
    (expense): Hit => ({
      kind: "expense",
      trip,
      id: expense.id,
      words: searchable(expense.title),
      expense,
    }),
  ),
]);

/** The trips that a traveler is most likely looking for come first. */
export const nearestFirst = (records: readonly TripRecord[], today: IsoDate): TripRecord[] =>
  records
    .map((record) => ({
      record,
      days: Math.max(0, daysBetween(today, record.trip.startDate), daysBetween(record.trip.endDate, today)),
    }))
    .sort((a, b) => a.days - b.days)
    .map(({ record }) => record);

/** Hits by kind. A trip's name may supply some of the words, so "lisbon hotel" finds the hotel there. */
export function searchTrips(
  records: readonly TripRecord[],
  needles: string[],
  fileWords: FileWords,
): Record<Hit["kind"], Hit[]> {
  const hits: Record<Hit["kind"], Hit[]> = { trip: [], event: [], document: [], expense: [] };
  for (const record of needles.length > 0 ? records : []) {
    const candidates = candidatesIn(record);
    const beyondTrip = needles.filter((needle) => !candidates[0]?.words.includes(needle));
    const required = beyondTrip.length > 0 ? beyondTrip : needles;
    for (const hit of candidates) {
      if (hits[hit.kind].length >= MAX_HITS_OF_A_KIND) continue;
      const inside = hit.kind === "document" ? fileWords.get(hit.attachment.localPath ?? "") : undefined;
      if (required.every((needle) => hit.words.includes(needle) || inside?.includes(needle)))
        hits[hit.kind].push(hit);
    }
  }
  return hits;
}
