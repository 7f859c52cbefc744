import { uniqBy } from "es-toolkit/array/uniqBy";
import { inTimeOrder } from "../events/span";
import { joinFacts } from "../join-facts";
import type { TripRecord } from "../records/library";
import { isScannable, type Ticket, ticketsFor, ticketsIn } from "./ticket";

export interface Opening {
  attachmentId: string;
  eventId?: string;
}

/** What swiping goes through: this event's tickets, those of the events after it and before it, then the rest. */
export function tripDeck(record: TripRecord, { attachmentId, eventId }: Opening): Ticket[] {
  const events = inTimeOrder(record.events.filter(({ ticketIds }) => ticketIds.length > 0));
  const first = Math.max(
    events.findIndex(({ id }) => id === eventId),
    0,
  );
  const linked = [...events.slice(first), ...events.slice(0, first)].flatMap((event) =>
    ticketsFor(record, event),
  );
  const keptOut = new Set([
    record.trip.coverAttachmentId,
    ...record.expenses.map(({ receiptId }) => receiptId),
  ]);
  const documents = record.attachments.filter(({ id }) => id === attachmentId || !keptOut.has(id));
  return uniqBy([...linked, ...documents.flatMap(ticketsIn)], ({ key }) => key);
}

/** "2 of 4 · Ana Silva · 14C". An event's codes are counted by themselves, so that four passes read as four. */
export function captionOf(deck: readonly Ticket[], ticket: Ticket): string {
  const group = deck.filter(
    (other) => other.event === ticket.event && isScannable(other) === isScannable(ticket),
  );
  const position = group.length > 1 && `${group.indexOf(ticket) + 1} of ${group.length}`;
  return joinFacts(position, ticket.traveler ?? ticket.attachment.fileName, ticket.seat);
}
