import { Redirect } from "expo-router";
import { routes } from "../../domain/routes";
import { mainTicketId } from "../../domain/tickets/ticket";
import type { EventProps } from "../trips/route-trip";

/** Where a tap on an alert lands: the event's ticket as it is now, or the event when it has none. */
export function EventTicketRedirect({ record, event }: EventProps) {
  const { id, tripId } = event;
  const ticketId = mainTicketId(record, event);
  return <Redirect href={ticketId ? routes.ticket(tripId, ticketId, id) : routes.event(tripId, id)} />;
}
