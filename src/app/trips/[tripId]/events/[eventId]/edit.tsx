import { EventEditor } from "../../../../../features/events/event-editor";
import { RouteEvent } from "../../../../../features/trips/route-trip";

export default function EditEventRoute() {
  return <RouteEvent>{(props) => <EventEditor {...props} />}</RouteEvent>;
}
