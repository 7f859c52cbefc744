import { routes } from "../../domain/routes";
import { ScanViewer } from "../tickets/scan-viewer";
import { RouteDocument } from "./route-document";

export function ScanScreen({ attachmentId }: { attachmentId: string }) {
  return (
    <RouteDocument>
      {({ document, scans }) => (
        <ScanViewer scans={scans} attachmentId={attachmentId} parent={routes.myDocument(document.id)} />
      )}
    </RouteDocument>
  );
}
