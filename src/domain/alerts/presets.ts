import { categoryOf, type EventCategory, isStay } from "../events/category";
import { endOf, startOf } from "../events/span";
import type { Alert } from "../records/alert";
import type { TripEvent } from "../records/event";
import { addDays, hasTime, type Instant, type ZonedTime } from "../time/dates";
import { instantOf, stampAt } from "../time/zones";
import { type AlertTiming, atTime, beforeStart, fireInstant, storedInstant } from "./alert-time";
import { MINUTES_IN } from "./offset";
import { momentName } from "./wording";

export interface Preset {
  name: string;
  timing: AlertTiming;
}

const { hours: HOUR, days: DAY } = MINUTES_IN;
const MORNING = "08:00";
const EVENING = "18:00";

/** Minutes before the start, by name. */
const OFFSETS: Record<EventCategory, Record<string, number>> = {
  flight: { "Check-in opens": DAY, "Leave for the airport": 3 * HOUR, "Go to the gate": 45 },
  train: { "Leave for the station": HOUR, "Go to the platform": 15 },
  bus: { "Leave for the bus": HOUR, "Be at the stop": 15 },
  ferry: { "Leave for the port": 2 * HOUR, "Go aboard": 30 },
  hotel: { "The day before": DAY, "Check-in opens": 0 },
  car: { "Pick-up": HOUR },
  restaurant: { "The day before": DAY, "Time to leave": 45 },
  event: { "The day before": DAY, "Time to leave": HOUR },
  other: { "The day before": DAY, "Time to leave": HOUR },
};

const onDay = ({ at, zone }: ZonedTime, days: number, time: string): AlertTiming =>
  atTime({ at: stampAt(instantOf({ at: `${addDays(at, days)}T${time}`, zone }), zone), zone });

function presetsOf(event: TripEvent): Preset[] {
  const start = startOf(event);
  const end = endOf(event);
  const presets = hasTime(start.at)
    ? Object.entries(OFFSETS[categoryOf(event)]).map(([name, minutes]) => ({
        name,
        timing: beforeStart(event, minutes),
      }))
    : [
        { name: "The evening before", timing: onDay(start, -1, EVENING) },
        { name: "That morning", timing: onDay(start, 0, MORNING) },
      ];
  if (!end || !isStay(event)) return presets;
  const timing: AlertTiming = hasTime(end.at)
    ? { mode: "offset", offsetMinutes: HOUR, beforeEnd: true, timeZone: end.zone }
    : onDay(end, 0, MORNING);
  return [...presets, { name: momentName(event, true), timing }];
}

/** The presets of the event's type that lie ahead, and that it has no alert for yet. */
export function offeredPresets(event: TripEvent, alerts: Alert[], now: Instant): Preset[] {
  const taken = alerts.map(storedInstant);
  return presetsOf(event).filter(({ timing }) => {
    const fireAt = fireInstant(timing, event) ?? now;
    return fireAt > now && !taken.includes(fireAt);
  });
}
