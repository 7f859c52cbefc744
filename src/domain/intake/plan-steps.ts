import { union } from "es-toolkit/array/union";
import { changedFields } from "../changes";
import { endsInOrder } from "../events/span";
import { zoneOnTrip } from "../events/whereabouts";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { type Ticket, ticketsFor } from "../tickets/ticket";
import { daysBetween } from "../time/dates";
import { assumptionsOf, type BookedEvent, bookedEvent, bookingOf } from "./booked-event";
import {
  type Difference,
  differencesOf,
  isOtherDeparture,
  isTravelerOf,
  withDifferences,
} from "./differences";
import { type Doubt, type Finding, hasDoubt, isFlagged, movedBy } from "./finding";
import { isSameEvent, matchEvents, referenceKey } from "./match-events";
import type { ReviewFile, ReviewItem } from "./review";

/** What confirming does with one item. */
export interface Step {
  item: ReviewItem;
  action: "add" | "update" | "remove" | "none";
  /** The stored event that the item is about. */
  before?: TripEvent;
  after: BookedEvent;
  differences: Difference[];
  /** Those that the event does not have yet. */
  newTickets: ReviewFile[];
  /** Boarding passes that a rebooking or a newer pass has outdated. They stay among the trip's documents. */
  voidTicketIds: string[];
  /** Why the traveler should check it. It is flagged when there are any. */
  reasons: string[];
}

/** The attachment of a trip that holds a file's bytes. */
export const storedIdIn = ({ attachments }: TripRecord, file: ReviewFile): string | undefined =>
  attachments.find(({ id, tripId }) => file.storedAs.some((ref) => ref.id === id && ref.tripId === tripId))
    ?.id;

function reasonsOf({ edits }: ReviewItem, finding: Finding, booked: BookedEvent): string[] {
  if (edits) return [];
  const doubts = finding.doubts?.map(({ reason }) => reason);
  const unexplained = isFlagged(finding) ? ["This could not be read with confidence."] : [];
  return union(doubts ?? unexplained, assumptionsOf(finding, booked));
}

/** A stored event settles the year, the order of day and month, the place and the zone that its finding had to guess. */
function settledBy(event: TripEvent, finding: Finding): Finding {
  const isSame = isSameEvent(finding, bookingOf(event));
  const days = isSame ? daysBetween(finding.start, event.startAt) : 0;
  const settled: Doubt["about"][] = isSame ? ["year", "day-month-order", "place", "zone"] : ["zone"];
  const knowsZone = finding.startZone && !hasDoubt(finding, "zone");
  return {
    ...movedBy(days, finding),
    ...(!knowsZone && { startZone: event.startTimeZone, endZone: event.endTimeZone }),
    doubts: finding.doubts?.filter(({ about }) => !settled.includes(about)),
  };
}

function withEdits(event: BookedEvent, { edits }: ReviewItem): BookedEvent {
  const edited = { ...event, ...edits };
  return endsInOrder(edited) ? edited : { ...edited, endAt: undefined };
}

function stepForNew(item: ReviewItem, finding: Finding, zone: string): Step {
  const booked = bookedEvent(finding, zone);
  return {
    item,
    action: finding.cancelled ? "none" : "add",
    after: withEdits(booked, item),
    differences: [],
    newTickets: finding.cancelled ? [] : item.tickets,
    voidTicketIds: [],
    reasons: finding.cancelled ? [] : reasonsOf(item, finding, booked),
  };
}

/** The tickets whose documents serve none but a finding's travelers. */
const heldOnlyBy = (finding: Finding, tickets: Ticket[]) =>
  tickets.filter(({ attachment }) =>
    tickets.every((other) => other.attachment !== attachment || isTravelerOf(finding, other)),
  );

function stepForKnown(item: ReviewItem, found: Finding, before: TripEvent, record: TripRecord): Step {
  const finding = settledBy(before, found);
  const booked = bookedEvent(finding, finding.startZone ?? before.startTimeZone);
  const step = { item, before, reasons: reasonsOf(item, finding, booked) };
  if (finding.cancelled)
    return { ...step, action: "remove", after: before, differences: [], newTickets: [], voidTicketIds: [] };

  const ownIds = item.tickets.map((file) => storedIdIn(record, file));
  const newTickets = item.tickets.filter((_, at) => !before.ticketIds.includes(ownIds[at] ?? ""));
  const isOldNews =
    ownIds.length > 0 && newTickets.length === 0 && !item.tickets.some((file) => file.isJustAttached);
  const bearers = ticketsFor(record, before).filter(({ attachment }) => !ownIds.includes(attachment.id));
  const differences = differencesOf({ event: before, bearers, finding, booked, isOldNews }).map(
    (difference) => (item.overrules ? { ...difference, isHeldBack: false } : difference),
  );
  const after = withEdits(withDifferences(before, differences), item);
  const changes = changedFields<BookedEvent>(before, after);
  const isRebooked = "startAt" in changes && isOtherDeparture(finding, before);
  const isReissued =
    item.tickets.some((file) => file.isPass) &&
    Object.keys(changes).some((field) => before[field as keyof TripEvent]);
  const passes = before.type === "flight" ? bearers.filter(({ leg }) => leg) : [];
  const voidTickets = isRebooked ? passes : isReissued ? heldOnlyBy(finding, passes) : [];
  return {
    ...step,
    action: newTickets.length + Object.keys(changes).length > 0 ? "update" : "none",
    after,
    differences,
    newTickets,
    voidTicketIds: voidTickets.map(({ attachment }) => attachment.id),
  };
}

const totalKey = (event: Pick<TripEvent, "bookingRef">, amount?: string, currency?: string) =>
  event.bookingRef && amount && `${referenceKey(event)} ${Number(amount)} ${currency}`;

/** One step for each item, against the events of the trip that they go to. */
export function planSteps(items: ReviewItem[], record: TripRecord): Step[] {
  const matches = matchEvents(items, record.events);
  const placed = items.flatMap(({ finding, isRemoved }) =>
    finding.startZone && !finding.cancelled && !isRemoved ? bookedEvent(finding, finding.startZone) : [],
  );
  const whereabouts = { trip: record.trip, events: [...record.events, ...placed] };

  // Every file of a booking repeats its total, which must be counted on one leg only.
  const payers = new Map<string | undefined, TripEvent | ReviewItem>(
    record.events.map((event) => [totalKey(event, event.costAmount, event.costCurrency), event]),
  );
  return items.map((item) => {
    const before = matches.get(item);
    const { cost, ...unpriced } = item.finding;
    const total = totalKey(item.finding, cost?.amount, cost?.currency);
    const payer = payers.get(total) ?? before ?? item;
    if (!item.isRemoved && !item.finding.cancelled) payers.set(total, payer);
    const finding = total && payer !== (before ?? item) ? unpriced : item.finding;
    return before
      ? stepForKnown(item, finding, before, record)
      : stepForNew(item, finding, finding.startZone ?? zoneOnTrip(whereabouts, finding.start));
  });
}
