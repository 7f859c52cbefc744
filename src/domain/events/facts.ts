import type { Format } from "../format";
import type { TripEvent } from "../records/event";
import { categoryOf } from "./category";
import { gateName } from "./wording";

export interface Fact {
  label: string;
  value: string;
}

/** When and where to go and where to sit, as far as it is known. */
export const boardingFacts = (
  event: Pick<TripEvent, "type" | "kind" | "boardingAt" | "terminal" | "gate" | "seat">,
  format: Format,
): Fact[] =>
  [
    { label: "Boarding", value: (event.boardingAt && format.time(event.boardingAt)) || "" },
    { label: "Terminal", value: event.terminal ?? "" },
    { label: gateName(categoryOf(event)), value: event.gate ?? "" },
    { label: "Seat", value: event.seat ?? "" },
  ].filter(({ value }) => value);

/** "Seat 14A", but "Coach 7, seat 44". */
export const factInWords = ({ label, value }: Fact): string =>
  value.toLowerCase().includes(label.toLowerCase()) ? value : `${label} ${value}`;
