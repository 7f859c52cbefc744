import { RouteTrip } from "../../../features/trips/route-trip";
import { TripEditor } from "../../../features/trips/trip-editor";

export default function EditTripRoute() {
  return <RouteTrip>{(record) => <TripEditor record={record} />}</RouteTrip>;
}
