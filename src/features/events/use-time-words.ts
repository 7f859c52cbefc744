import { categoryOf, isStay } from "../../domain/events/category";
import { startOf, type Timed } from "../../domain/events/span";
import { END_NAMES } from "../../domain/events/wording";
import { type Located, zoneLabel } from "../../domain/events/zone-label";
import { plural } from "../../domain/plural";
import type { TripEvent } from "../../domain/records/event";
import { daysBetween, hasTime, type ZonedTime } from "../../domain/time/dates";
import { showSameTime } from "../../domain/time/zones";
import { useSurroundings } from "../../ui/surroundings";

const joined = (separator: string, parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(separator);

/** Times in words. A zone is named only where it differs from the device's. */
export function useTimeWords() {
  const { format, timeZone } = useSurroundings();
  const zoneNote = (time: ZonedTime, event: Located) =>
    hasTime(time.at) && !showSameTime(time, timeZone) && zoneLabel(time.zone, event);
  const clock = (name: string, time: ZonedTime, event: Located) =>
    joined(" ", [name, format.time(time.at), zoneNote(time, event)]);

  function withinDay(event: Timed & Located & Pick<TripEvent, "type" | "kind">): string {
    const { startAt, endAt } = event;
    const days = endAt ? daysBetween(startAt, endAt) : 0;
    if (isStay(event)) {
      const length = days > 0 && plural(days, event.type === "hotel" ? "night" : "day");
      return joined(" · ", [clock(END_NAMES[categoryOf(event)].start, startOf(event), event), length]);
    }
    const until = endAt && (days > 0 ? format.dayAndTime(endAt) : format.time(endAt));
    if (!hasTime(startAt)) return joined(", until ", ["All day", until]);
    return joined(" ", [joined(" – ", [format.time(startAt), until]), zoneNote(startOf(event), event)]);
  }

  return {
    clock,
    withinDay,
    inFull: (time: ZonedTime, event: Located = {}) =>
      joined(" ", [format.dayAndTime(time.at), zoneNote(time, event)]),
  };
}
