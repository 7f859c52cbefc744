import { dequal } from "dequal";
import { isUpcoming } from "../../domain/alerts/alert-time";
import { planNotifications, wantedReminders } from "../../domain/alerts/plan";
import type { PlannedNotification } from "../../domain/alerts/planned-notification";
import { recomputeAlerts } from "../../domain/alerts/recompute";
import { tripReminders } from "../../domain/alerts/trip-reminders";
import { createFormat } from "../../domain/format";
import type { Alert } from "../../domain/records/alert";
import type { Permission } from "../../ports/notifications";
import type { Needs } from "../app-context";

export type AlertNeeds = Needs<"store" | "clock" | "device" | "notifications" | "coordinator">;

/** What this run of the app has armed itself. The system's own list can name alarms that are gone. */
export type ArmedHere = Map<string, PlannedNotification>;

export const stateUnder = (permission: Permission): Alert["state"] =>
  permission === "granted" ? "scheduled" : "blocked";

async function armWanted(app: AlertNeeds, permission: Permission, armedHere: ArmedHere): Promise<void> {
  const { store, clock, device, notifications } = app;
  const listed = new Set(await notifications.armedIds());
  const now = clock.now();
  const wanted = permission === "granted" ? wantedReminders(store.library(), now) : [];
  const upcoming = wanted.filter(({ fireAt }) => fireAt > now);
  const planned = planNotifications(upcoming, createFormat(device.region()));
  // One that has only just come due may still be on its way.
  const kept = new Set([...planned, ...wanted.filter(({ fireAt }) => fireAt <= now)].map(({ id }) => id));
  for (const id of armedHere.keys()) if (!kept.has(id) || !listed.has(id)) armedHere.delete(id);

  // One failure must not cost the other alerts.
  const failures: unknown[] = [];
  const note = (error: unknown) => failures.push(error);
  for (const id of listed) if (!kept.has(id)) await notifications.cancel(id).catch(note);
  for (const notification of planned) {
    if (dequal(armedHere.get(notification.id), notification) || notification.fireAt <= clock.now()) continue;
    await notifications.arm(notification).then(() => armedHere.set(notification.id, notification), note);
  }
  if (failures.length > 0) throw failures[0];
}

async function updateRecords({ store, clock }: AlertNeeds, state: Alert["state"]): Promise<void> {
  const now = clock.now();
  const outdated = tripReminders(store.library().trips, now).filter(
    ({ alert, hasDrifted }) => hasDrifted || (alert.state !== state && isUpcoming(alert, now)),
  );
  if (outdated.length === 0) return;
  const tripIds = new Set(outdated.map(({ event }) => event.tripId));
  const driftedIds = new Set(outdated.filter(({ hasDrifted }) => hasDrifted).map(({ event }) => event.id));
  await store.commitUpkeep((library) => {
    for (const record of library.trips.filter(({ trip }) => tripIds.has(trip.id))) {
      for (const event of record.events) if (driftedIds.has(event.id)) recomputeAlerts(record, event, now);
      for (const alert of record.alerts) if (isUpcoming(alert, now)) alert.state = state;
    }
  });
}

/** Makes the system's notifications, and then the alerts' stored states, agree with the records. */
export function reconcile(app: AlertNeeds, permission: Permission, armedHere: ArmedHere): Promise<void> {
  return app.coordinator.withLock("alerts", async () => {
    // Or a tab that is behind would cancel what another has just armed.
    await app.store.refresh();
    await armWanted(app, permission, armedHere).finally(() => updateRecords(app, stateUnder(permission)));
  });
}
