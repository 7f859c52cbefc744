import { removeEvent } from "../../domain/events/edit-event";
import type { TripEvent } from "../../domain/records/event";
import { requireTrip } from "../../domain/records/library";
import type { Needs } from "../app-context";

export const deleteEvent = (
  { store }: Needs<"store">,
  { id, tripId }: Pick<TripEvent, "id" | "tripId">,
): Promise<void> => store.commit((library) => removeEvent(requireTrip(library, tripId), id));
