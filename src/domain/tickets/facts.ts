import { categoryOf } from "../events/category";
import type { Fact } from "../events/facts";
import { END_NAMES, gateName } from "../events/wording";
import type { Format } from "../format";
import type { TripEvent } from "../records/event";

export const FACT_FIELDS = [
  "type",
  "kind",
  "startAt",
  "boardingAt",
  "terminal",
  "gate",
  "bookingRef",
] as const;

type FactSource = Pick<TripEvent, (typeof FACT_FIELDS)[number]>;

const fact = (label: string, value?: string): Fact[] => (value ? [{ label, value }] : []);

/** What is asked for at a gate, most wanted first. What is not known is left out. */
export function gateFacts(event: FactSource | undefined, seat: string | undefined, format: Format): Fact[] {
  if (!event) return fact("Seat", seat);
  const category = categoryOf(event);
  return [
    ...fact(END_NAMES[category].start, format.time(event.startAt)),
    ...fact(gateName(category), event.gate),
    ...fact("Seat", seat),
    ...fact("Boarding", event.boardingAt && format.time(event.boardingAt)),
    ...fact("Terminal", event.terminal),
    ...fact("Reference", event.bookingRef),
  ];
}
