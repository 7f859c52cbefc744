import { fold } from "../../../domain/fold";

const MEANINGS = [
  "departure",
  "arrival",
  "from",
  "to",
  "boarding",
  "closing",
  "date",
  "time",
  "flight",
  "train",
  "bus",
  "ferry",
  "gate",
  "platform",
  "terminal",
  "seat",
  "coach",
  "reference",
  "traveler",
  "checkIn",
  "checkOut",
  "hotel",
  "venue",
  "address",
  "total",
  "cancelled",
] as const;
export type Meaning = (typeof MEANINGS)[number];

/** What the words of a label mean. */
export const meaningsIn = (label: string): Meaning[] =>
  fold(label)
    .replace(/-/g, "")
    .split(/\W+/)
    .flatMap((word) => MEANINGS.filter((meaning) => meaning.toLowerCase() === word));
