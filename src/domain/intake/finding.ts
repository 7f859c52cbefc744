import type { EventType, OtherKind, Place } from "../records/event";
import type { Money } from "../records/fields";
import { addDays, dateOf } from "../time/dates";

export const FLAGGED_BELOW = 0.5;

/** One leg, stay or event, as a document states it. What the document does not say is left out. */
export interface Finding {
  type: EventType;
  kind?: OtherKind;
  title?: string;
  /** Local wall time, `2027-05-10T08:00`, or a bare date. */
  start: string;
  startZone?: string;
  end?: string;
  endZone?: string;
  /** Wall time, in the start's zone. */
  boarding?: string;
  origin?: Place;
  destination?: Place;
  /** A flight's has no space or leading zero: `LH717`. */
  number?: string;
  terminal?: string;
  gate?: string;
  seat?: string;
  locationText?: string;
  address?: string;
  bookingRef?: string;
  travelers?: string[];
  /** A booking's total stands on its first leg only. */
  cost?: Money;
  cancelled?: boolean;
  /** From 0 to 1, and below FLAGGED_BELOW whenever there is a doubt. */
  confidence: number;
  /** Each guess that was made, as a sentence for the traveler. */
  doubts?: Doubt[];
}

export interface Doubt {
  about:
    | "year"
    | "day-month-order"
    | "zone"
    | "time"
    | "place"
    | "number"
    | "reference"
    | "reading"
    | "conflict";
  reason: string;
}

export const isFlagged = (finding: Finding): boolean => finding.confidence < FLAGGED_BELOW;

export const withDoubt = (finding: Finding, doubt: Doubt): Finding => ({
  ...finding,
  confidence: Math.min(finding.confidence, 0.4),
  doubts: [...(finding.doubts ?? []), doubt],
});

export const hasDoubt = ({ doubts }: Pick<Finding, "doubts">, about: Doubt["about"]): boolean =>
  doubts?.some((doubt) => doubt.about === about) ?? false;

/** The same times of day, so many days later. */
export function movedBy(days: number, finding: Finding): Finding {
  const move = (wall: string) => addDays(dateOf(wall), days) + wall.slice(10);
  const { start, end, boarding } = finding;
  return { ...finding, start: move(start), end: end && move(end), boarding: boarding && move(boarding) };
}
