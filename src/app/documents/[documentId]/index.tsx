import { DocumentScreen } from "../../../features/vault/document-screen";
import { RouteDocument } from "../../../features/vault/route-document";

export default function DocumentRoute() {
  return <RouteDocument>{(stored) => <DocumentScreen {...stored} />}</RouteDocument>;
}
