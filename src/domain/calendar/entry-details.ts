import { describeTime, momentName } from "../alerts/wording";
import { categoryOf } from "../events/category";
import { endOf, startOf } from "../events/span";
import { gateName } from "../events/wording";
import type { Format } from "../format";
import type { Place, TripEvent } from "../records/event";

const placeText = (place: Place | undefined) => (place?.code ? `${place.name} (${place.code})` : place?.name);

export const entryLocation = ({ origin, locationText, address }: TripEvent): string =>
  [placeText(origin) ?? locationText, address].filter(Boolean).join(", ");

/** A calendar shows times in its own zone, so the notes give them as the ticket prints them. */
export function entryNotes(event: TripEvent, format: Format): string {
  const end = endOf(event);
  const facts = [
    [momentName(event), describeTime(startOf(event), format)],
    [momentName(event, true), end && describeTime(end, format)],
    ["From", placeText(event.origin)],
    ["To", placeText(event.destination)],
    ["Terminal", event.terminal],
    [gateName(categoryOf(event)), event.gate],
    ["Seat", event.seat],
  ];
  // Calendars are synced and shared, so the booking reference and the traveler's notes stay behind.
  return facts.flatMap(([label, value]) => (value ? `${label}: ${value}` : [])).join("\n");
}
