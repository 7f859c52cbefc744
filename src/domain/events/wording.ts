import type { EventCategory } from "./category";

const JOURNEY = { start: "Departure", end: "Arrival" };
const PLAIN = { start: "Start", end: "End" };

/** What each category calls its two ends. */
export const END_NAMES: Record<EventCategory, { start: string; end: string }> = {
  flight: JOURNEY,
  train: JOURNEY,
  bus: JOURNEY,
  ferry: JOURNEY,
  hotel: { start: "Check-in", end: "Check-out" },
  car: { start: "Pick-up", end: "Drop-off" },
  restaurant: PLAIN,
  event: PLAIN,
  other: PLAIN,
};

export const gateName = (category: EventCategory): string =>
  category === "train" || category === "bus" ? "Platform" : "Gate";
