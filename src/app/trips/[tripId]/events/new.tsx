import { EventEditor } from "../../../../features/events/event-editor";
import { RouteTrip } from "../../../../features/trips/route-trip";

export default function NewEventRoute() {
  return <RouteTrip>{(record) => <EventEditor record={record} />}</RouteTrip>;
}
