/** Says what a date, time or place near it is for. */
export type Role =
  | "departure"
  | "arrival"
  | "from"
  | "to"
  | "boarding"
  /** A deadline before the journey: the gate or the bag drop closes. */
  | "closing"
  | "checkIn"
  | "checkOut"
  | "pickUp"
  | "dropOff"
  | "doors"
  | "start"
  | "end"
  | "date"
  | "time"
  | "duration"
  /** When the document was made, paid or sent. */
  | "issued"
  /** Any other date or time that is no part of the trip: validity, birth, opening hours, refund terms. */
  | "aside"
  /** What held before a change. */
  | "previous";

/** Names a field. */
type Field =
  | "gate"
  | "platform"
  | "terminal"
  | "arrivalTerminal"
  | "seat"
  | "coach"
  | "block"
  | "row"
  /** The airline's own reference, where an agency prints its own too. */
  | "carrierReference"
  | "reference"
  /** The agency's own, which gives way to any other. */
  | "agencyReference"
  /** Stands in where there is no reference. */
  | "order"
  /** A number that only looks like a reference. */
  | "otherNumber"
  | "traveler"
  /** Goes with the number of people. */
  | "party"
  | "nights"
  | "venue"
  | "address"
  | "total"
  | "price"
  | "operatedBy"
  | "subject";

/** Tells what was booked. The first four also label a number; "aviation" to "lodging" only hint. */
type Subject =
  | "flight"
  | "train"
  | "bus"
  | "ferry"
  | "hotel"
  | "car"
  | "restaurant"
  | "event"
  | "aviation"
  | "railway"
  | "admission"
  | "lodging";

type Wording =
  | "outbound"
  | "inbound"
  | "replacement"
  | "cancelled"
  /** Makes a sentence a rule or an offer, not news. */
  | "conditional"
  | "booking"
  /** Tries to sell something. */
  | "offer"
  /** Tells the way to a place. */
  | "directions"
  /** Part of a stop's name. */
  | "station"
  /** Part of a venue's name. */
  | "hall"
  | "honorific"
  /** Makes a deadline of the date or time that follows. */
  | "until"
  /** Comes before or after a time of day. */
  | "clock"
  /** Small or routine words, which are never a name by themselves. */
  | "filler";

export type Meaning = Role | Field | Subject | Wording;

/** Grammar, which labels nothing by itself. */
export const SMALL_WORDS: Meaning[] = ["filler", "clock", "conditional", "until"];

/** Every text is a list with commas between its entries. Case, accents and punctuation do not count. */
export interface Language {
  /** January first, with spaces between a month's spellings. */
  months: string;
  /** Sunday first, likewise. */
  weekdays: string;
  /** Where nearly all who write it keep the same time. */
  zone?: string;
  /** The currency that it calls "kr". */
  crown?: string;
  writesTimesWithDot?: boolean;
  /** How it writes 03/04, unless its countries disagree. */
  dateOrder?: "day-first" | "month-first";
  /** The longest phrase wins, so "boarding pass" keeps "boarding" from labelling a time. */
  phrases: Partial<Record<Meaning, string>>;
}
