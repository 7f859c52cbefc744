import { EventScreen } from "../../../../../features/events/event-screen";
import { RouteEvent } from "../../../../../features/trips/route-trip";

export default function EventRoute() {
  return <RouteEvent>{(props) => <EventScreen {...props} />}</RouteEvent>;
}
