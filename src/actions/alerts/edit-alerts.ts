import type { AlertTiming } from "../../domain/alerts/alert-time";
import { putAlert } from "../../domain/alerts/event-alerts";
import { newId } from "../../domain/ids";
import type { TripEvent } from "../../domain/records/event";
import { requireEvent, requireTrip } from "../../domain/records/library";
import type { Needs } from "../app-context";
import { stateUnder } from "./reconcile";

/** Adds an alert, or changes the one with `alertId`. */
export async function saveAlert(
  { store, clock, notifications }: Needs<"store" | "clock" | "notifications">,
  event: Pick<TripEvent, "id" | "tripId">,
  timing: AlertTiming,
  alertId = newId(),
): Promise<void> {
  const state = stateUnder(await notifications.permission());
  await store.commit((library) => {
    const record = requireTrip(library, event.tripId);
    putAlert(record, requireEvent(record, event.id), { ...timing, id: alertId, state }, clock.now());
  });
}

export const deleteAlert = ({ store }: Needs<"store">, tripId: string, alertId: string): Promise<void> =>
  store.commit((library) => {
    const record = requireTrip(library, tripId);
    record.alerts = record.alerts.filter(({ id }) => id !== alertId);
  });
