import { createContext, use, useSyncExternalStore } from "react";
import type { AppContext } from "../../actions/app-context";
import { findTrip, type Library, type TripRecord } from "../../domain/records/library";
import type { Instant } from "../../domain/time/dates";

export const AppHandle = createContext<AppContext | undefined>(undefined);
export const NowContext = createContext<Instant>(0);

/** What actions take as their first argument. */
export function useApp(): AppContext {
  const app = use(AppHandle);
  if (!app) throw new Error("No AppProvider above this component");
  return app;
}

/** A part of the library, kept current. `select` must give a stored object or a primitive, never a new object. */
export function useLibrary<Selected>(select: (library: Library) => Selected): Selected {
  const { store } = useApp();
  return useSyncExternalStore(store.subscribe, () => select(store.library()));
}

export const useTrip = (tripId: string): TripRecord | undefined =>
  useLibrary((library) => findTrip(library, tripId));

/** Moves on each minute, and on every return to the foreground. */
export const useNow = (): Instant => use(NowContext);
