import { escapeRegExp } from "es-toolkit/string/escapeRegExp";
import type { Format } from "../format";
import type { TripRecord } from "../records/library";
import { type ItineraryEntry, itineraryOf } from "./itinerary";

// Anything shorter is no secret, and would be cut out of times and addresses.
const SHORTEST_REFERENCE = 5;

const entryText = ({ time, title, lines }: ItineraryEntry) =>
  [`• ${time ? `${time} ` : ""}${title}`, ...lines.map((line) => `  ${line}`)].join("\n");

/** For family. A reference and a surname can cancel a flight, so references, notes and costs are left out. */
export function itineraryText(record: TripRecord, format: Format): string {
  const { destination, startDate, endDate } = record.trip;
  const days = itineraryOf(record, format).map(({ heading, entries }) =>
    [heading, ...entries.map(entryText)].join("\n"),
  );
  const text = [`${destination}\n${format.dateRange(startDate, endDate)}`, ...days].join("\n\n");
  // A title or an address may repeat one.
  return record.events
    .flatMap(({ bookingRef = "" }) => (bookingRef.length >= SHORTEST_REFERENCE ? bookingRef : []))
    .reduce((rest, reference) => rest.replace(new RegExp(escapeRegExp(reference), "gi"), "…"), text);
}
