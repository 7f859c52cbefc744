import { CATEGORY_NAMES, categoryOf, isJourney } from "../events/category";
import { endInstant, inTimeOrder, startInstant } from "../events/span";
import type { Place } from "../records/event";
import { DAY_MS } from "../time/dates";
import type { BookedEvent } from "./booked-event";
import { isOnlyCode } from "./same-booking";
import { isSameName } from "./same-name";

export interface Geography {
  homeZone: string;
  /** The town that a station's name or an address holds, if it is a known one. */
  townIn(text: string): string | undefined;
}

function townReached(journeys: BookedEvent[], { homeZone, townIn }: Geography): string | undefined {
  const [first, last] = [journeys[0], journeys.at(-1)];
  if (!first || !last) return undefined;
  const townOf = (leg: BookedEvent, place: Place | undefined = leg.destination) => {
    if (!place || isOnlyCode(place)) return undefined;
    // An airport's name is its city already.
    return (leg.type === "flight" && place.code ? undefined : townIn(place.name)) ?? place.name;
  };
  const [home, end] = [first.origin && townOf(first, first.origin), townOf(last)];
  const isHome = (town?: string) => Boolean(town && home && isSameName(town, home));
  const [longest] = journeys
    .slice(0, -1)
    .map((leg, at) => ({ town: townOf(leg), ms: startInstant(journeys[at + 1] ?? leg) - endInstant(leg) }))
    .filter(({ town }) => town && !isHome(town))
    .sort((a, b) => b.ms - a.ms);
  // A shorter stop is a layover, unless the way leads home from it.
  if (longest && (isHome(end) || longest.ms >= DAY_MS)) return longest.town;
  const isWayHome = last.endTimeZone === homeZone && first.startTimeZone !== homeZone;
  return (isWayHome && home) || end;
}

/** Where a trip with these events goes: not the home, and not a layover. Empty when there are no events. */
export function destinationOf(events: BookedEvent[], geography: Geography): string {
  const ordered = inTimeOrder(events);
  const visits = ordered
    .filter((event) => !isJourney(event))
    .sort((a, b) => Number(b.type === "hotel") - Number(a.type === "hotel"));
  const townVisited = () =>
    visits
      // A show's title may name a band or a visiting team after another town.
      .flatMap(({ type, address, locationText, title }) => [
        address,
        locationText,
        type === "hotel" ? title : / in (.+)/.exec(title)?.[1],
      ])
      .map((text) => text && geography.townIn(text))
      .find(Boolean);
  return (
    townReached(ordered.filter(isJourney), geography) ||
    townVisited() ||
    visits[0]?.title ||
    (ordered[0] ? `${CATEGORY_NAMES[categoryOf(ordered[0])]} journey` : "")
  );
}
