import { useLocalSearchParams } from "expo-router";
import { EventTicketRedirect } from "../../../../../features/alerts/event-ticket-redirect";

export default function EventTicketRoute() {
  const { tripId, eventId } = useLocalSearchParams<{ tripId: string; eventId: string }>();
  return <EventTicketRedirect tripId={tripId} eventId={eventId} />;
}
