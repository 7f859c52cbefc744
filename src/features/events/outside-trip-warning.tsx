import type { Trip } from "../../domain/records/trip";
import { Banner } from "../../ui/banner";
import { useFormat } from "../../ui/surroundings";

export function OutsideTripWarning({ trip }: { trip: Trip }) {
  return (
    <Banner
      tone="warning"
      title="This event is outside the trip dates"
      detail={`The trip is ${useFormat().dateRange(trip.startDate, trip.endDate)}.`}
    />
  );
}
