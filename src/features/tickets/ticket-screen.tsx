import { useMemo } from "react";
import { routes } from "../../domain/routes";
import { type Opening, tripDeck } from "../../domain/tickets/deck";
import { useTrip } from "../shell/app-context";
import { TicketViewer } from "./ticket-viewer";

/** Looks only among the trips, so no address leads past the lock of My documents. */
export function TicketScreen({ tripId, attachmentId, eventId }: Opening & { tripId: string }) {
  const record = useTrip(tripId);
  const deck = useMemo(
    () => (record ? tripDeck(record, { attachmentId, eventId }) : []),
    [record, attachmentId, eventId],
  );
  return (
    <TicketViewer
      key={`${attachmentId} ${eventId}`}
      deck={deck}
      attachmentId={attachmentId}
      parent={routes.trip(tripId)}
    />
  );
}
