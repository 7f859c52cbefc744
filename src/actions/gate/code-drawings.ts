import type { TicketLabel } from "../../domain/records/attachment";
import type { CodeDrawing } from "../../domain/tickets/barcode";
import type { Ticket } from "../../domain/tickets/ticket";
import type { Needs } from "../app-context";
import { readPrepared } from "../documents/read-prepared";

// The coming events' codes stay in memory, so that neither a save nor a tap on the Next card reads a file.
const drawings = new WeakMap<TicketLabel, CodeDrawing>();

export const knownDrawing = (ticket?: Ticket): CodeDrawing | undefined =>
  ticket?.label && drawings.get(ticket.label);

/** Only reads, so it is safe while the store is locked. Nothing until the file has been prepared. */
export async function loadDrawing(app: Needs<"files">, ticket: Ticket): Promise<CodeDrawing | undefined> {
  const { attachment, label } = ticket;
  if (label && attachment.prepared && !drawings.has(label)) {
    const code = (await readPrepared(app, attachment))?.codes.find(({ key }) => key === label.codeKey);
    if (code) drawings.set(label, code.drawing);
  }
  return knownDrawing(ticket);
}
