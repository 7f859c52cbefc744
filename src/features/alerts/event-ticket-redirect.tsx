import { Redirect } from "expo-router";
import { routes } from "../../domain/routes";
import { useTrip } from "../shell/app-context";
import { Missing } from "../shell/missing";

/** Where a tap on an alert lands: the event's ticket as it is now, or the event when it has none. */
export function EventTicketRedirect({ tripId, eventId }: { tripId: string; eventId: string }) {
  const event = useTrip(tripId)?.events.find(({ id }) => id === eventId);
  if (!event) return <Missing what="event" />;
  const [ticketId] = event.ticketIds;
  return (
    <Redirect href={ticketId ? routes.ticket(tripId, ticketId, eventId) : routes.event(tripId, eventId)} />
  );
}
