import { isInUse } from "../../domain/documents/attachments";
import { createFormat } from "../../domain/format";
import { itineraryPage, type PrintedCode } from "../../domain/itinerary/itinerary-page";
import { itineraryText } from "../../domain/itinerary/itinerary-text";
import { joinFacts } from "../../domain/join-facts";
import { requireTrip, type TripRecord } from "../../domain/records/library";
import { stopIfCancelled, type Task } from "../../domain/task";
import { isScannable, type Ticket, ticketsFor, ticketsIn } from "../../domain/tickets/ticket";
import type { Needs } from "../app-context";
import { loadPrepared } from "../documents/load-prepared";
import type { Preparer } from "../documents/prepare";

function ticketsToPrint(record: TripRecord): Ticket[] {
  const { events, attachments } = record;
  const unlinked = attachments.filter(({ id }) => !isInUse(record, id));
  return [...events.flatMap((event) => ticketsFor(record, event)), ...unlinked.flatMap(ticketsIn)].filter(
    isScannable,
  );
}

export async function printItinerary(
  app: Preparer & Needs<"sharing">,
  tripId: string,
  task: Task = {},
): Promise<void> {
  const current = () => requireTrip(app.store.library(), tripId);
  // Straight after an import, some files have yet to give up their codes.
  for (const attachment of current().attachments.filter(({ prepared }) => !prepared)) {
    await loadPrepared(app, attachment);
    stopIfCancelled(task);
  }
  const record = current();
  const tickets = ticketsToPrint(record);
  const codes: PrintedCode[] = [];
  for (const [index, { attachment, label, event, traveler, seat }] of tickets.entries()) {
    task.onProgress?.(index / tickets.length, attachment.fileName);
    const code = (await loadPrepared(app, attachment)).codes.find(({ key }) => key === label?.codeKey);
    const caption = joinFacts(traveler, seat) || attachment.fileName;
    if (code) codes.push({ eventId: event?.id, drawing: code.drawing, caption });
    stopIfCancelled(task);
  }
  await app.sharing.printPage(
    `${record.trip.destination} itinerary`,
    itineraryPage(record, codes, createFormat(app.device.region())),
  );
}

export const sendItinerary = ({ sharing, device }: Needs<"sharing" | "device">, record: TripRecord) =>
  sharing.shareText(itineraryText(record, createFormat(device.region())));
