import { DocumentEditor } from "../../../features/vault/document-editor";
import { RouteDocument } from "../../../features/vault/route-document";

export default function EditDocumentRoute() {
  return <RouteDocument>{(stored) => <DocumentEditor key={stored.document.id} {...stored} />}</RouteDocument>;
}
