import { DocumentsTab } from "../../../../features/documents/documents-tab";
import { RouteTrip } from "../../../../features/trips/route-trip";

export default function DocumentsRoute() {
  return <RouteTrip>{(record) => <DocumentsTab record={record} />}</RouteTrip>;
}
