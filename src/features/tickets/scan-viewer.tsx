import type { Attachment } from "../../domain/records/attachment";
import { ticketsIn } from "../../domain/tickets/ticket";
import { TicketViewer } from "./ticket-viewer";

interface ScanViewerProps {
  scans: Attachment[];
  attachmentId: string;
  parent: string;
}

/** The viewer for scans in My documents. It checks no lock itself, so it must be mounted behind one. */
export function ScanViewer({ scans, ...opening }: ScanViewerProps) {
  return <TicketViewer key={opening.attachmentId} deck={scans.flatMap(ticketsIn)} {...opening} />;
}
