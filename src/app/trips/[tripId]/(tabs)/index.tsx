import { EventsTab } from "../../../../features/events/events-tab";
import { RouteTrip } from "../../../../features/trips/route-trip";

export default function EventsRoute() {
  return <RouteTrip>{(record) => <EventsTab record={record} />}</RouteTrip>;
}
