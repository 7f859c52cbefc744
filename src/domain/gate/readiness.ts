import { isUpcoming } from "../alerts/alert-time";
import { isJourney } from "../events/category";
import { endInstant, inTimeOrder, startInstant } from "../events/span";
import { plural } from "../plural";
import type { AttachmentKind } from "../records/attachment";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { isScannable, ticketsFor } from "../tickets/ticket";
import type { Instant } from "../time/dates";
import { CODE_LEAD_MS } from "./glance";

/** Where the ticket of a coming event is. */
export type TicketState = "stored" | "elsewhere" | "unreadable" | "link" | "unissued" | "missing";

export interface Readiness {
  /** The coming journeys, and other coming events that have a ticket, in time order. */
  tickets: { event: TripEvent; state: TicketState }[];
  blockedAlerts: number;
}

/** These are shown as text, so they hold nothing to scan. */
const TEXT_KINDS: AttachmentKind[] = ["email", "html", "txt"];

function ticketState(record: TripRecord, event: TripEvent, now: Instant): TicketState {
  const documents = ticketsFor(record, event)
    .filter((ticket) => !ticket.label || isScannable(ticket))
    .map(({ attachment }) => attachment)
    .filter(({ kind }) => kind !== "calendar");
  const stored = documents.filter(({ kind, unreadable }) => kind !== "url" && !unreadable);
  // A confirmation is all that a flight can have until its check-in opens.
  const needsPass = event.type === "flight" && now >= startInstant(event) - CODE_LEAD_MS;
  if (stored.some(({ kind }) => !(needsPass && TEXT_KINDS.includes(kind)))) return "stored";
  if (event.ticketElsewhere) return "elsewhere";
  if (documents.some(({ unreadable }) => unreadable)) return "unreadable";
  if (documents.some(({ kind }) => kind === "url")) return "link";
  return stored.length > 0 ? "unissued" : "missing";
}

export function readinessOf(record: TripRecord, now: Instant): Readiness {
  const needing = record.events.filter(
    (event) => (isJourney(event) || event.ticketIds.length > 0) && endInstant(event) > now,
  );
  return {
    tickets: inTimeOrder(needing)
      .map((event) => ({ event, state: ticketState(record, event, now) }))
      .filter(({ event, state }) => state !== "missing" || isJourney(event)),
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
    ...gap(count("unissued"), "flight with no boarding pass", "flights with no boarding pass"),
    ...gap(count("link"), "ticket is only a link", "tickets are only links"),
    ...gap(blockedAlerts, "blocked alert"),
  ];
}
