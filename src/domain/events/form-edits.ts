import { isClockTime, isIsoDate } from "../time/dates";
import type { MomentInput } from "../time/moment-input";
import type { EventForm, PlaceInput } from "./event-form";

/** The end's zone follows the start's until it has its own. */
function withStartZone(form: EventForm, start: MomentInput): Partial<EventForm> {
  const follows = form.end.zone === form.start.zone && !form.destination.code;
  return { start, end: follows ? { ...form.end, zone: start.zone } : form.end };
}

export function withStart(
  form: EventForm,
  start: MomentInput,
  zoneAt?: (wall: string) => string,
): Partial<EventForm> {
  if (start.zone !== form.start.zone) return { ...withStartZone(form, start), zoneIsGuessed: false };
  if (!zoneAt || !form.zoneIsGuessed || !isIsoDate(start.date)) return { start };
  const zone = zoneAt(isClockTime(start.time) ? `${start.date}T${start.time}` : start.date);
  return withStartZone(form, { ...start, zone });
}

/** An airport sets the zone of its end of the flight. */
export function withAirport(
  form: EventForm,
  end: "origin" | "destination",
  place: PlaceInput,
  zone?: string,
): Partial<EventForm> {
  if (!zone) return { [end]: place };
  if (end === "destination") return { destination: place, end: { ...form.end, zone } };
  return { origin: place, ...withStartZone(form, { ...form.start, zone }), zoneIsGuessed: false };
}
