import { pick } from "es-toolkit/object/pick";
import type { TripRecord } from "../records/library";
import { routes } from "../routes";
import { isScannable, type Ticket, ticketsFor } from "../tickets/ticket";
import type { Instant } from "../time/dates";
import type { Claim } from "./claim";
import { CARD_FIELDS, type GateCard } from "./glance";
import { nextClaim } from "./turns";

interface EventCard {
  card: GateCard;
  /** The ticket whose code the card carries. */
  scanned?: Ticket;
}

export function cardOf({ record, event, start, role }: Claim): EventCard {
  const tickets = ticketsFor(record, event);
  const scannable = tickets.filter(isScannable);
  // On the way to a hotel, its address for the driver matters more than its confirmation.
  const opensEvent = role === "stay" && scannable.length === 0;
  const ticketId = opensEvent ? undefined : (tickets[0]?.attachment.id ?? event.ticketIds[0]);
  const tripId = record.trip.id;
  return {
    scanned: scannable[0],
    card: {
      event: pick(event, CARD_FIELDS),
      start,
      route: ticketId ? routes.ticket(tripId, ticketId, event.id) : routes.event(tripId, event.id),
      hasTicket: ticketId !== undefined,
      traveler: tickets[0]?.traveler,
      seat: tickets[0] ? tickets[0].seat : event.seat,
      codeKey: scannable[0]?.label?.codeKey,
      codeCount: scannable.length,
    },
  };
}

export function nextCard(trips: readonly TripRecord[], now: Instant): EventCard | undefined {
  const claim = nextClaim(trips, now);
  return claim && cardOf(claim);
}

/** Passes over events that have no ticket. With none ahead, it leads home. */
export function nextTicketRoute(trips: readonly TripRecord[], now: Instant): string {
  const claim = nextClaim(trips, now, ({ hasTicket }) => hasTicket);
  return claim ? cardOf(claim).card.route : routes.home;
}
