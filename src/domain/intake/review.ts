import type { AttachmentRef } from "../documents/attachments";
import type { EventDetails } from "../events/event-form";
import { newId } from "../ids";
import { wallOf } from "../time/dates";
import type { TripDetails } from "../trips/trip-form";
import { type Finding, isFlagged } from "./finding";
import { isSameEvent } from "./match-events";
import { mergePair } from "./merge-pair";
import { pairUp } from "./pair-up";
import { mayBeSameBooking } from "./same-booking";

/** A file that can be attached: one that was handed over, or a PDF or pass inside it. */
export interface ReviewFile {
  id: string;
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  password?: string;
  isInner?: boolean;
  /** It has a code that names its journey. */
  isPass?: boolean;
  /** The attachments that already hold the same bytes. */
  storedAs: AttachmentRef[];
  /** It was attached a moment ago, so what it says has not reached its events yet. */
  isJustAttached?: boolean;
}

/** What was read in one file or text. */
export interface Source {
  id: string;
  name: string;
  text: string;
  problems: string[];
  files: ReviewFile[];
  bookings: { finding: Finding; tickets: ReviewFile[] }[];
}

/** What the traveler can remove from a review, or send to another trip. */
export interface Entry {
  id: string;
  /** All that is attached with it. */
  files: ReviewFile[];
  isRemoved?: boolean;
  /** The traveler's choice. An id that no stored trip has stands for a new trip. */
  tripId?: string;
}

export interface ReviewItem extends Entry {
  finding: Finding;
  tickets: ReviewFile[];
  draftedBy?: "ai" | "sample";
  /** Set, even if empty, once the traveler has been through its form. */
  edits?: Partial<EventDetails>;
  /** The traveler says that it is not the stored event that it resembles. */
  isSeparate?: boolean;
  /** The traveler lets the booking replace what would have stayed. */
  overrules?: boolean;
}

/** All that waits for the traveler's confirmation. Nothing of it is stored. */
export interface Review {
  sources: Source[];
  items: ReviewItem[];
  /** Files in which no booking was found. Each has its source's id. */
  looseFiles: Entry[];
  /** The trip that the import was started from. */
  tripId?: string;
  /** What the traveler changed of each new trip. */
  tripEdits: Record<string, Partial<TripDetails>>;
}

export const emptyReview = (tripId?: string): Review => ({
  sources: [],
  items: [],
  looseFiles: [],
  tripId,
  tripEdits: {},
});

export function withSources(review: Review, arrived: Source[]): Review {
  const items = [...review.items];
  for (const { bookings, files } of arrived) {
    for (const { finding, tickets } of bookings) {
      const same = items.find((item) => isSameEvent(item.finding, finding));
      if (!same) {
        items.push({ id: newId(), finding, tickets, files });
        continue;
      }
      items[items.indexOf(same)] = {
        ...same,
        finding: mergePair(same.finding, finding),
        tickets: [...new Set([...same.tickets, ...tickets])],
        files: [...new Set([...same.files, ...files])],
      };
    }
  }
  const loose = arrived.filter(({ bookings, files }) => bookings.length === 0 && files.length > 0);
  return {
    ...review,
    sources: [...review.sources, ...arrived],
    items,
    looseFiles: [...review.looseFiles, ...loose.map(({ id, files }) => ({ id, files }))],
  };
}

/** Adds the AI's checked findings. They fill gaps in what the device read, and never replace a sure value. */
export function withDraft(review: Review, findings: Finding[], draftedBy: ReviewItem["draftedBy"]): Review {
  const pairs = pairUp(review.items, () => findings, [
    (item, finding) => isSameEvent(item.finding, finding),
    (item, finding) => mayBeSameBooking(item.finding, finding),
  ]);
  const improved = review.items.map((item) => {
    const drafted = pairs.get(item);
    if (!drafted || (isFlagged(drafted) && !isFlagged(item.finding))) return item;
    return { ...item, finding: mergePair(item.finding, drafted), draftedBy };
  });

  // What only the AI found most likely comes from the texts in which the device found nothing.
  const sent = sourcesWithText(review);
  const unread = sent.filter(({ bookings }) => bookings.length === 0);
  const files = (unread.length > 0 ? unread : sent).flatMap((source) => source.files);
  const tripId = [...review.looseFiles, ...review.items].find((entry) => entry.tripId)?.tripId;
  const paired = new Set(pairs.values());
  const added = findings
    .filter((finding) => !paired.has(finding))
    .map((finding) => ({ id: newId(), finding, tickets: files, files, draftedBy, tripId }));
  const isNowRead = ({ id }: Entry) => added.length > 0 && unread.some((source) => source.id === id);
  return {
    ...review,
    items: [...improved, ...added],
    looseFiles: review.looseFiles.filter((entry) => !isNowRead(entry)),
  };
}

/** Makes a file in which no booking was found the ticket of an event that the traveler has entered. */
export function withEventFor(review: Review, entry: Entry, edits: EventDetails): Review {
  const finding = {
    type: edits.type,
    start: wallOf(edits.startAt),
    startZone: edits.startTimeZone,
    confidence: 1,
  };
  return {
    ...review,
    items: [...review.items, { ...entry, isRemoved: false, finding, tickets: entry.files, edits }],
    looseFiles: review.looseFiles.filter(({ id }) => id !== entry.id),
  };
}

/** Those whose text the AI step offers to send. */
export const sourcesWithText = ({ sources, looseFiles }: Review): Source[] =>
  sources.filter(({ id, text }) => text.trim() && !looseFiles.find((entry) => entry.id === id)?.isRemoved);

export function withEntriesChanged(review: Review, entries: Entry[], changes: Partial<ReviewItem>): Review {
  const ids = new Set(entries.map(({ id }) => id));
  const changed = <Changed extends Entry>(entry: Changed) =>
    ids.has(entry.id) ? { ...entry, ...changes } : entry;
  return { ...review, items: review.items.map(changed), looseFiles: review.looseFiles.map(changed) };
}

export const withTripEdits = (review: Review, tripId: string, edits: Partial<TripDetails>): Review => ({
  ...review,
  tripEdits: { ...review.tripEdits, [tripId]: { ...review.tripEdits[tripId], ...edits } },
});
