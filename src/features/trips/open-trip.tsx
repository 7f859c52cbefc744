import { useGlobalSearchParams } from "expo-router";
import { createContext, type ReactNode, use } from "react";
import { useIsWide } from "../../ui/layout";

const OpenTripId = createContext<string | undefined>(undefined);

/** Watches the address once for the whole list, so that its cards are not drawn again on every move. */
export function OpenTripProvider({ children }: { children: ReactNode }) {
  const { tripId } = useGlobalSearchParams<{ tripId?: string }>();
  return <OpenTripId value={useIsWide() ? tripId : undefined}>{children}</OpenTripId>;
}

/** Whether this trip stands beside the list of a wide window. */
export const useIsOpenTrip = (tripId: string): boolean => use(OpenTripId) === tripId;
