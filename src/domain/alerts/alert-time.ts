import { endOf, startOf, type Timed } from "../events/span";
import type { Alert } from "../records/alert";
import { hasTime, type Instant, MINUTE_MS, type ZonedTime } from "../time/dates";
import { instantOf } from "../time/zones";

/** What the traveler chooses of an alert. The rest of its record is derived. */
export type AlertTiming = Pick<Alert, "mode" | "offsetMinutes" | "beforeEnd" | "absoluteAt" | "timeZone">;

export const beforeStart = (event: Timed, offsetMinutes: number): AlertTiming => ({
  mode: "offset",
  offsetMinutes,
  timeZone: event.startTimeZone,
});

export const atTime = ({ at, zone }: ZonedTime): AlertTiming => ({
  mode: "absolute",
  absoluteAt: at,
  timeZone: zone,
});

/** The time that an offset counts back from. */
export const anchorOf = (timing: Pick<Alert, "beforeEnd">, event: Timed): ZonedTime | undefined =>
  timing.beforeEnd ? endOf(event) : startOf(event);

/** Nothing for an offset with no time to count back from. */
export function fireInstant(timing: AlertTiming, event: Timed): Instant | undefined {
  const { mode, absoluteAt, timeZone, offsetMinutes } = timing;
  if (mode === "absolute") return absoluteAt ? instantOf({ at: absoluteAt, zone: timeZone }) : undefined;
  const anchor = anchorOf(timing, event);
  if (!anchor || !hasTime(anchor.at) || offsetMinutes === undefined) return undefined;
  return instantOf(anchor) - offsetMinutes * MINUTE_MS;
}

export const storedInstant = (alert: Alert): Instant => Date.parse(alert.fireAtUtc);

export const isUpcoming = (alert: Alert, now: Instant): boolean =>
  alert.state !== "cancelled" && storedInstant(alert) > now;

/** No system reports a delivery to a closed app, so "fired" says only that a scheduled time has come. */
export const alertState = (alert: Alert, now: Instant): Alert["state"] =>
  alert.state === "scheduled" && !isUpcoming(alert, now) ? "fired" : alert.state;
