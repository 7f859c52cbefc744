import type { Trip } from "../../domain/records/trip";
import { type TripStatus, tripStatus } from "../../domain/trips/status";
import { Badge, type Tone } from "../../ui/chips";
import { useSurroundings } from "../../ui/surroundings";

const STATUS_TONES: Record<TripStatus, Tone> = { Upcoming: "accent", Ongoing: "success", Past: "neutral" };

export function StatusChip({ trip }: { trip: Trip }) {
  const status = tripStatus(trip, useSurroundings().today);
  return <Badge label={status} tone={STATUS_TONES[status]} />;
}
