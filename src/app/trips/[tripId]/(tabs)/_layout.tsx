import { RouteTrip } from "../../../../features/trips/route-trip";
import { TripScreen } from "../../../../features/trips/trip-screen";

export default function TripLayout() {
  return <RouteTrip>{(record) => <TripScreen record={record} />}</RouteTrip>;
}
