import type { TripEvent } from "../records/event";
import { routes } from "../routes";

const below = (event: TripEvent, path: string) => `${routes.event(event.tripId, event.id)}/${path}`;

export const alertRoutes = {
  add: (event: TripEvent) => below(event, "alerts/new"),
  edit: (event: TripEvent, alertId: string) => below(event, `alerts/${encodeURIComponent(alertId)}`),
  /** Leads to whichever ticket the event has when it is opened: the boarding pass often comes after the alert. */
  ticket: (event: TripEvent) => below(event, "ticket"),
};
