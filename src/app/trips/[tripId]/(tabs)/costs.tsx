import { CostsTab } from "../../../../features/costs/costs-tab";
import { RouteTrip } from "../../../../features/trips/route-trip";

export default function CostsRoute() {
  return <RouteTrip>{(record) => <CostsTab record={record} />}</RouteTrip>;
}
