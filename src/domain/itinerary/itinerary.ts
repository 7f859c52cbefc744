import { categoryOf, defaultTitle, isJourney, isStay } from "../events/category";
import { endOf, startOf } from "../events/span";
import { timeline } from "../events/timeline";
import { END_NAMES } from "../events/wording";
import { zoneLabel } from "../events/zone-label";
import type { Format } from "../format";
import type { Place, TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { dateOf, hasTime, type ZonedTime } from "../time/dates";
import { showSameTime } from "../time/zones";

export interface ItineraryEntry {
  event: TripEvent;
  /** A check-out or drop-off, which repeats none of its stay's details. */
  isStayEnd: boolean;
  time?: string;
  title: string;
  lines: string[];
}

interface ItineraryDay {
  heading: string;
  entries: ItineraryEntry[];
}

/** A trip in words, day by day. It is read away from the device, so zones are named against the home zone. */
export function itineraryOf({ trip, events }: TripRecord, format: Format): ItineraryDay[] {
  function entryOf(event: TripEvent, isStayEnd: boolean): ItineraryEntry {
    const names = END_NAMES[categoryOf(event)];
    const [start, end] = [startOf(event), endOf(event)];
    const own = (isStayEnd && end) || start;
    const zoneOf = (time: ZonedTime, origin?: Place) =>
      hasTime(time.at) &&
      !showSameTime(time, trip.homeTimeZone) &&
      zoneLabel(time.zone, origin ? { origin } : event);
    function line(name: string, time?: ZonedTime, place?: Place) {
      const when =
        time && (dateOf(time.at) === dateOf(own.at) ? format.time(time.at) : format.dayAndTime(time.at));
      const where = place?.code && place.code !== place.name ? `${place.name} (${place.code})` : place?.name;
      const words = [where, [when, time && zoneOf(time, place)].filter(Boolean).join(" ")]
        .filter(Boolean)
        .join(", ");
      return words && `${name}: ${words}`;
    }
    const lines = isStayEnd
      ? []
      : [
          isJourney(event) ? line(names.start, start, event.origin) : !end && zoneOf(start),
          line(names.end, end, event.destination),
          event.title !== defaultTitle(event) && event.number,
          event.locationText !== event.title && event.locationText,
          event.address,
        ];
    return {
      event,
      isStayEnd,
      time: format.time(own.at),
      title: isStay(event) ? `${isStayEnd ? names.end : names.start}: ${event.title}` : event.title,
      lines: lines.flatMap((text) => text || []),
    };
  }

  const days: ItineraryDay[] = [];
  for (const item of timeline(events)) {
    if (item.kind === "day") days.push({ heading: format.longDate(item.date), entries: [] });
    else if ("event" in item)
      days[days.length - 1]?.entries.push(entryOf(item.event, item.kind === "stay-end"));
  }
  return days;
}
