import type { EventType, OtherKind, Place } from "../records/event";

/** An event's type or, for "other", its kind: what picks its icon, colour and wording. */
export type EventCategory = EventType | OtherKind;

interface Typed {
  type: EventType;
  kind?: OtherKind;
}

export const CATEGORY_NAMES: Record<EventCategory, string> = {
  flight: "Flight",
  train: "Train",
  hotel: "Hotel",
  event: "Event",
  other: "Other",
  bus: "Bus",
  ferry: "Ferry",
  car: "Car",
  restaurant: "Restaurant",
};

export const categoryOf = ({ type, kind }: Typed): EventCategory => (type === "other" && kind ? kind : type);

/** Takes the traveler from an origin to a destination. */
export const isJourney = (event: Typed): boolean =>
  ["flight", "train", "bus", "ferry"].includes(categoryOf(event));

/** Runs in the background of other events: a hotel or a hire car. */
export const isStay = (event: Typed): boolean => ["hotel", "car"].includes(categoryOf(event));

export const placeLabel = (place: Place): string => place.code ?? place.name;

/** The title of an event that was given none: "LH717 HND → FRA". */
export function defaultTitle(
  event: Typed & { number?: string; origin?: Place; destination?: Place; locationText?: string },
): string {
  const name = CATEGORY_NAMES[categoryOf(event)];
  if (!isJourney(event)) return event.locationText ?? name;
  const { number = name, origin, destination } = event;
  if (origin && destination) return `${number} ${placeLabel(origin)} → ${placeLabel(destination)}`;
  return destination ? `${number} to ${destination.name}` : number;
}
