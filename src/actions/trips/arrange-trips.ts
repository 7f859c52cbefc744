import { requireTrip } from "../../domain/records/library";
import type { Needs } from "../app-context";

export const setFavorite = ({ store }: Needs<"store">, tripId: string, isFavorite: boolean): Promise<void> =>
  store.commit((library) => {
    requireTrip(library, tripId).trip.isFavorite = isFavorite;
  });

/** Moves a trip to the place of another, so that a drag in a filtered list means the same in the whole one. */
export const moveTrip = ({ store }: Needs<"store">, tripId: string, targetId: string): Promise<void> =>
  store.commit((library) => {
    const moved = requireTrip(library, tripId);
    const place = library.trips.indexOf(requireTrip(library, targetId));
    library.trips.splice(library.trips.indexOf(moved), 1);
    library.trips.splice(place, 0, moved);
  });

/** Its files go with the commit, and its notifications when they are next reconciled. */
export const deleteTrip = ({ store }: Needs<"store">, tripId: string): Promise<void> =>
  store.commit((library) => {
    library.trips.splice(library.trips.indexOf(requireTrip(library, tripId)), 1);
  });
