import type { Attachment } from "../records/attachment";
import type { Library, TripRecord } from "../records/library";
import { DAY_MS, type Instant } from "../time/dates";

const AFTER_ALL_TO_COME = 100 * 365 * DAY_MS;

const isUnprepared = ({ localPath, prepared }: Attachment) => localPath !== undefined && !prepared;

/** The time until something is needed. What is over comes last, the most recent first. */
function waitFor(start: string, end: string, now: Instant): number {
  const overFor = now - Date.parse(end) - DAY_MS;
  return overFor > 0 ? AFTER_ALL_TO_COME + overFor : Math.max(0, Date.parse(start) - now);
}

function waitsIn({ trip, events, attachments }: TripRecord, now: Instant) {
  return attachments.filter(isUnprepared).map((attachment) => {
    const waits = events
      .filter(({ ticketIds }) => ticketIds.includes(attachment.id))
      .map(({ startAt, endAt }) => waitFor(startAt, endAt ?? startAt, now));
    // A trip's other documents follow its tickets.
    const afterTickets = waitFor(trip.endDate, trip.endDate, now) + 2 * DAY_MS;
    return { attachment, wait: Math.min(...waits, afterTickets) };
  });
}

export const unpreparedByUrgency = ({ trips, vault }: Library, now: Instant): Attachment[] =>
  [
    ...trips.flatMap((record) => waitsIn(record, now)),
    ...vault.attachments.filter(isUnprepared).map((attachment) => ({ attachment, wait: AFTER_ALL_TO_COME })),
  ]
    .sort((a, b) => a.wait - b.wait)
    .map(({ attachment }) => attachment);
