import type { EventCategory } from "../domain/events/category";
import { type Doubt, type Finding, withDoubt } from "../domain/intake/finding";
import { EVENT_TYPES, OTHER_KINDS } from "../domain/records/event";

export type Facts = Omit<Finding, "confidence" | "doubts">;

/** What was booked, apart from when. */
export type Subject = Omit<Facts, "start">;

export const typeOf = (category: EventCategory): Pick<Facts, "type" | "kind"> => ({
  type: EVENT_TYPES.find((type) => type === category) ?? "other",
  kind: OTHER_KINDS.find((kind) => kind === category),
});

const STATED_CONFIDENCE = 0.95;

/** A finding from fields that were written for machines: a code, a pass, a calendar or markup. */
export const statedFinding = (facts: Facts, ...doubts: (Doubt | undefined)[]): Finding =>
  doubts.flatMap((doubt) => doubt ?? []).reduce(withDoubt, { ...facts, confidence: STATED_CONFIDENCE });
