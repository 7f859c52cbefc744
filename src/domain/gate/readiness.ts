import { isUpcoming } from "../alerts/alert-time";
import { isJourney } from "../events/category";
import { endInstant, inTimeOrder } from "../events/span";
import { plural } from "../plural";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { isScannable, ticketsFor } from "../tickets/ticket";
import type { Instant } from "../time/dates";

/** Where the ticket of a coming event is. */
export type TicketState = "stored" | "elsewhere" | "unreadable" | "link" | "missing";

export interface Readiness {
  /** The coming journeys, and other coming events that have a ticket, in time order. */
  tickets: { event: TripEvent; state: TicketState }[];
  blockedAlerts: number;
}

function ticketState(record: TripRecord, event: TripEvent): TicketState {
  const documents = ticketsFor(record, event)
    .filter((ticket) => !ticket.label || isScannable(ticket))
    .map(({ attachment }) => attachment);
  if (documents.some(({ kind, unreadable }) => kind !== "url" && !unreadable)) return "stored";
  if (event.ticketElsewhere) return "elsewhere";
  if (documents.some(({ unreadable }) => unreadable)) return "unreadable";
  return documents.length > 0 ? "link" : "missing";
}

export function readinessOf(record: TripRecord, now: Instant): Readiness {
  const needing = record.events.filter(
    (event) => (isJourney(event) || event.ticketIds.length > 0) && endInstant(event) > now,
  );
  return {
    tickets: inTimeOrder(needing).map((event) => ({ event, state: ticketState(record, event) })),
    blockedAlerts: record.alerts.filter((alert) => alert.state === "blocked" && isUpcoming(alert, now))
      .length,
  };
}

/** What would fail with no connection, such as "2 journeys with no ticket". Empty when the trip is ready. */
export function readinessGaps({ tickets, blockedAlerts }: Readiness): string[] {
  const count = (wanted: TicketState) => tickets.filter(({ state }) => state === wanted).length;
  const gap = (size: number, one: string, many?: string) => (size > 0 ? [plural(size, one, many)] : []);
  return [
    ...gap(count("missing"), "journey with no ticket", "journeys with no ticket"),
    ...gap(count("unreadable"), "ticket cannot be shown", "tickets cannot be shown"),
    ...gap(count("link"), "ticket is only a link", "tickets are only links"),
    ...gap(blockedAlerts, "blocked alert"),
  ];
}
