import { dequal } from "dequal";
import { uniq } from "es-toolkit/array/uniq";
import { categoryOf, defaultTitle } from "../events/category";
import type { TripEvent } from "../records/event";
import { dateOf, daysBetween } from "../time/dates";
import { type BookedEvent, bookingOf, bookingWith, stampsFor } from "./booked-event";
import type { Finding } from "./finding";
import { pairUp } from "./pair-up";
import { type Booking, isRebookingOf, isSameBooking, plainCode } from "./same-booking";

interface Arrival {
  finding: Finding;
  tickets: { storedAs: { id: string }[] }[];
  edits?: Partial<BookedEvent>;
  isSeparate?: boolean;
}

const YEAR_DAYS = 365;

const marksOf = (booking: Booking) => [
  categoryOf(booking),
  defaultTitle(booking),
  booking.destination ? undefined : (booking.title ?? defaultTitle(booking)),
];

const isAlike = (a: Booking, b: Booking) => a.start === b.start && dequal(marksOf(a), marksOf(b));

/** Also true of two that are alike, but say too little for `isSameBooking` to vouch for them. */
export const isSameEvent = (a: Booking, b: Booking): boolean => isSameBooking(a, b) || isAlike(a, b);

export const referenceKey = ({ bookingRef }: Pick<Booking, "bookingRef">): string | undefined =>
  bookingRef && plainCode(bookingRef);

export const referencesDiffer = (a: Pick<Booking, "bookingRef">, b: Pick<Booking, "bookingRef">): boolean =>
  Boolean(a.bookingRef && b.bookingRef) && referenceKey(a) !== referenceKey(b);

/** A start that the clocks skip was moved when it was saved. */
const asSavedIn = ({ startTimeZone }: TripEvent, finding: Finding) =>
  bookingWith(finding, { startAt: stampsFor(finding.start, startTimeZone)[0] });

function isSame({ finding, edits }: Arrival, event: TripEvent): boolean {
  const stored = bookingOf(event);
  return (
    isSameEvent(asSavedIn(event, finding), stored) ||
    Boolean(edits && isSameEvent(bookingWith(finding, edits), stored))
  );
}

/** The traveler may have given the event a time or a title of their own, or have linked this very file to it. */
function isSameButEdited(arrival: Arrival, event: TripEvent): boolean {
  const { finding, tickets } = arrival;
  const { editedFields = [], startAt, title, ticketIds } = event;
  if (referencesDiffer(finding, event)) return false;
  const isLinked = tickets.some(({ storedAs }) => storedAs.some(({ id }) => ticketIds.includes(id)));
  const unedited = {
    ...event,
    startAt: editedFields.includes("startAt") ? dateOf(startAt) : startAt,
    title: isLinked || editedFields.includes("title") ? "" : title,
  };
  return (isLinked || editedFields.length > 0) && isSame(arrival, unedited);
}

/** The same for a date in any year, and with its day and month in either order. */
function dayKey(at: string): string {
  const [month, day] = [at.slice(5, 7), at.slice(8, 10)];
  return month < day ? `${month}-${day}` : `${day}-${month}`;
}

/** The few events that are worth comparing with each arrival, of a library that can hold ten thousand. */
function shortlists(arrivals: readonly Arrival[], events: readonly TripEvent[]): Map<Arrival, TripEvent[]> {
  const startsOf = ({ finding, edits }: Arrival) => uniq([finding.start, edits?.startAt ?? finding.start]);
  const keys = arrivals.flatMap((arrival) => [
    referenceKey(arrival.finding),
    ...startsOf(arrival).map(dayKey),
  ]);
  const byKey = new Map(keys.map((key) => [key, [] as TripEvent[]]));
  for (const event of events) {
    for (const key of [referenceKey(event), dayKey(event.startAt)]) if (key) byKey.get(key)?.push(event);
  }
  // A pass without a year must not be taken for the same day's flight of an earlier year.
  const near = (start: string) =>
    byKey.get(dayKey(start))?.filter(({ startAt }) => Math.abs(daysBetween(start, startAt)) < YEAR_DAYS) ??
    [];
  return new Map(
    arrivals.map((arrival) => [
      arrival,
      [...(byKey.get(referenceKey(arrival.finding)) ?? []), ...startsOf(arrival).flatMap(near)],
    ]),
  );
}

/** The stored event that each arrival is about, if any. */
export function matchEvents<Item extends Arrival>(
  arrivals: readonly Item[],
  events: readonly TripEvent[],
): Map<Item, TripEvent> {
  const seekers = arrivals.filter(({ isSeparate }) => !isSeparate);
  const candidates = shortlists(seekers, events);
  return pairUp(seekers, (arrival) => candidates.get(arrival) ?? [], [
    ({ finding }, event) => !finding.cancelled && isAlike(asSavedIn(event, finding), bookingOf(event)),
    (arrival, event) => !arrival.finding.cancelled && isSame(arrival, event),
    (arrival, event) => !arrival.finding.cancelled && isSameButEdited(arrival, event),
    ({ finding }, event) => !finding.cancelled && isRebookingOf(finding, bookingOf(event)),
    // Cancellations come last, since a change also lists the old leg as cancelled. They spare a second booking.
    (arrival, event) =>
      !referencesDiffer(arrival.finding, event) &&
      (isSame(arrival, event) || isSameButEdited(arrival, event)),
  ]);
}
