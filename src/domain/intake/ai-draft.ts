import { type } from "arktype";
import { EVENT_TYPES } from "../records/event";
import { Line } from "../records/fields";

/** What the extraction service answers. Nothing in it is trusted until it is checked against the source. */
export const AiDraft = type({
  trip: { "destination?": Line, "startDate?": Line, "endDate?": Line },
  events: type({
    type: type.enumerated(...EVENT_TYPES),
    title: Line,
    startAt: Line,
    "startTimeZone?": Line,
    confidence: "0 <= number <= 1",
  }).array(),
});
export type AiDraft = typeof AiDraft.infer;
