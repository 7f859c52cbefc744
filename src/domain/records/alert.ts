import { type } from "arktype";
import { Id, InstantText, Line, Stamp, Zone } from "./fields";

export const MAX_OFFSET_DAYS = 999;
export const MAX_OFFSET_MINUTES = MAX_OFFSET_DAYS * 24 * 60;

export const Alert = type({
  id: Id,
  eventId: Id,
  mode: "'offset' | 'absolute'",
  "offsetMinutes?": type("number.integer >= 0").atMost(MAX_OFFSET_MINUTES),
  /** The offset counts back from the event's end, as a check-out's does, and not from its start. */
  "beforeEnd?": "boolean",
  "absoluteAt?": Stamp,
  timeZone: Zone,
  fireAtUtc: InstantText,
  /** Accepted in an export and dropped: a notification's id is derived from its alert. */
  "notificationId?": Line,
  state: "'scheduled' | 'fired' | 'cancelled' | 'blocked'",
});
export type Alert = typeof Alert.infer;
