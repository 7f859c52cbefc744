import type { TripEvent } from "../../domain/records/event";
import { requireTrip } from "../../domain/records/library";
import type { Needs } from "../app-context";

export const deleteEvent = (
  { store }: Needs<"store">,
  { id, tripId }: Pick<TripEvent, "id" | "tripId">,
): Promise<void> =>
  store.commit((library) => {
    const record = requireTrip(library, tripId);
    record.events = record.events.filter((event) => event.id !== id);
    record.alerts = record.alerts.filter((alert) => alert.eventId !== id);
  });
