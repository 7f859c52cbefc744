import type { Doubt } from "../../../domain/intake/finding";
import type { Reading } from "../draft";
import type { DateToken, Line, TimeToken } from "../page";
import { mentions, says } from "../tokens/labels";
import { TOPICS } from "../topics";
import type { Role } from "../vocabulary/language";

export type Kind = "event" | "restaurant";

export interface Moment {
  date: DateToken;
  time?: TimeToken;
}

interface Signs {
  hasReference: boolean;
  /** How many different days the text names. */
  days: number;
}

export const UNNAMED_OUTING: Doubt = {
  about: "reading",
  reason: "The text does not clearly say what was booked, so this is a guess.",
};
const OF_AN_OUTING: (Role | undefined)[] = [undefined, "date", "start"];
/** Its own, and the day that it ends or was bought. */
const MAX_DAYS_OF_A_GUESS = 2;
const TRIP_WORD_REACH = 6;

/** An advert has a day and an hour too, so it takes a reference, or one day and the words of a booking. */
function isBooked(kind: Kind, { time }: Moment, lines: Line[], { hasReference, days }: Signs): boolean {
  if (!time) return hasReference && says(lines, "event", "hall") && says(lines, "admission");
  if (kind === "restaurant") return hasReference || (days === 1 && says(lines, "booking"));
  if (hasReference)
    return (
      says(lines, "admission", "seat", "doors") &&
      says(lines, "event", "hall", "venue", "seat", "doors", "booking")
    );
  return days === 1 && says(lines, "admission") && says(lines, "booking", "seat", "doors");
}

/** Many a ticket says only its own name and a time, and many a restaurant only how many are coming. */
function guessedKind(
  { date, time }: Moment,
  { lines, services }: Reading,
  { hasReference, days }: Signs,
): Kind | undefined {
  const terse = lines.filter((line) => line === date.line || !(line.isProse || mentions(line, "directions")));
  const isFixed = time ? hasReference || days <= MAX_DAYS_OF_A_GUESS : date.role === "date";
  const isOfATrip =
    says(
      terse.filter(({ index }) => Math.abs(index - date.line.index) <= TRIP_WORD_REACH),
      "flight",
      "train",
      "checkOut",
    ) || services.some(({ isSure, numbers }) => isSure && numbers.flight);
  if (!isFixed || isOfATrip || !OF_AN_OUTING.includes(date.role)) return undefined;
  if (!hasReference && says(lines, "offer")) return undefined;
  // A help desk has tickets too, and tells of them in sentences.
  if (says(terse, "admission") && (date.role || !/ [a-z]+ [a-z]+ /.test(date.line.unread))) return "event";
  if (!time || !(hasReference || says(lines, "booking"))) return undefined;
  if (says(terse, "event", "hall", "seat")) return "event";
  return says(terse, "restaurant", "party") ? "restaurant" : undefined;
}

/** What a text books for a moment. Nothing when it only speaks of it. */
export function outingKind(
  moment: Moment,
  reading: Reading,
  signs: Signs,
): { kind: Kind; doubt?: Doubt } | undefined {
  const topic = reading.topicAt(moment.date.line, TOPICS);
  if ((topic === "event" || topic === "restaurant") && isBooked(topic, moment, reading.lines, signs)) {
    // A ride that could not be read has a ticket, a seat and an hour too.
    const mayBeRide = reading.lines.some(
      (line) => !line.isProse && mentions(line, "platform", "departure", "outbound"),
    );
    return { kind: topic, doubt: mayBeRide ? UNNAMED_OUTING : undefined };
  }
  const kind = guessedKind(moment, reading, signs);
  return kind && { kind, doubt: UNNAMED_OUTING };
}
