import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { TripEvent } from "../../domain/records/event";
import type { TripRecord } from "../../domain/records/library";
import { useHeldWhileHidden } from "../../ui/use-held-while-hidden";
import { useTrip } from "../shell/app-context";
import { Missing } from "../shell/missing";

/** Hands the trip in the address to a screen, or says that it is gone. */
export function RouteTrip({ children }: { children(record: TripRecord): ReactNode }) {
  const record = useTrip(useLocalSearchParams<{ tripId: string }>().tripId);
  return useHeldWhileHidden(record ? children(record) : <Missing what="trip" />);
}

export interface EventProps {
  record: TripRecord;
  event: TripEvent;
}

export function RouteEvent({ children }: { children(props: EventProps): ReactNode }) {
  const { tripId, eventId } = useLocalSearchParams<{ tripId: string; eventId: string }>();
  const record = useTrip(tripId);
  const event = record?.events.find(({ id }) => id === eventId);
  return record && event ? children({ record, event }) : <Missing what="event" />;
}
