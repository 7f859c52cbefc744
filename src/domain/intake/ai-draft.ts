import { type } from "arktype";
import { EVENT_TYPES, OTHER_KINDS, Place } from "../records/event";
import { Line, Money } from "../records/fields";

/** In characters: some thirty dense pages. */
export const MAX_ITINERARY_LENGTH = 100_000;
export const MAX_DRAFT_EVENTS = 100;

export const Confidence = type("0 <= number <= 1");

const AiDraftEvent = type({
  type: type.enumerated(...EVENT_TYPES),
  "kind?": type.enumerated(...OTHER_KINDS),
  title: Line,
  /**
   * Meant to be a local wall time, `2027-05-10T08:00`, or a bare date. A model may add seconds, a `Z` or an
   * offset, or write no date at all.
   */
  startAt: Line,
  "startTimeZone?": Line,
  "endAt?": Line,
  "endTimeZone?": Line,
  "origin?": Place,
  "destination?": Place,
  "number?": Line,
  "seat?": Line,
  "bookingRef?": Line,
  "locationText?": Line,
  "address?": Line,
  "cost?": Money,
  confidence: Confidence,
});
export type AiDraftEvent = typeof AiDraftEvent.infer;

/** What the extraction service answers. Nothing in it is trusted until it is checked against the source. */
export const AiDraft = type({
  trip: { "destination?": Line, "startDate?": Line, "endDate?": Line, "confidence?": Confidence },
  events: AiDraftEvent.array().atMostLength(MAX_DRAFT_EVENTS),
  /** Made by a stand-in, not by a model. */
  "sample?": "boolean",
});
export type AiDraft = typeof AiDraft.infer;
