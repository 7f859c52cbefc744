import { requireAttachment } from "../../domain/documents/attachments";
import { filled } from "../../domain/form-rules";
import type { TripEvent } from "../../domain/records/event";
import { requireEvent, requireTrip } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import type { BearerForm } from "../../domain/tickets/bearer-form";
import { isLaterLeg, type Ticket } from "../../domain/tickets/ticket";
import { isoInstant } from "../../domain/time/dates";
import type { Needs } from "../app-context";

/** On a pass for several legs, the seat changes only for the leg that the ticket is shown for. */
export const setBearer = ({ store }: Needs<"store">, ticket: Ticket, form: BearerForm): Promise<void> =>
  store.commit((library) => {
    const { tickets } = requireAttachment(library, ticket.attachment);
    const label = tickets?.find(({ codeKey }) => codeKey === ticket.label?.codeKey);
    if (!label) throw new Refusal("This ticket no longer exists");
    const leg = label.legs?.[(ticket.leg && ticket.label?.legs?.indexOf(ticket.leg)) ?? 0];
    label.traveler = filled(form.traveler);
    if (leg) leg.seat = filled(form.seat);
    if (!isLaterLeg(ticket)) label.seat = filled(form.seat);
  });

export const setTicketElsewhere = (
  { store, clock }: Needs<"store" | "clock">,
  { id, tripId }: TripEvent,
  isElsewhere: boolean,
): Promise<void> =>
  store.commit((library) => {
    const event = requireEvent(requireTrip(library, tripId), id);
    event.ticketElsewhere = isElsewhere;
    event.updatedAt = isoInstant(clock.now());
  });
