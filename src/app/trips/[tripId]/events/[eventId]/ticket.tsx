import { EventTicketRedirect } from "../../../../../features/alerts/event-ticket-redirect";
import { RouteEvent } from "../../../../../features/trips/route-trip";

export default function EventTicketRoute() {
  return <RouteEvent>{(props) => <EventTicketRedirect {...props} />}</RouteEvent>;
}
