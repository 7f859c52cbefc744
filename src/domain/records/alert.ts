import { type } from "arktype";
import { Id, InstantText, Line, Stamp, Zone } from "./fields";

export const Alert = type({
  id: Id,
  eventId: Id,
  mode: "'offset' | 'absolute'",
  "offsetMinutes?": "number.integer >= 0",
  "absoluteAt?": Stamp,
  timeZone: Zone,
  fireAtUtc: InstantText,
  "notificationId?": Line,
  state: "'scheduled' | 'fired' | 'cancelled' | 'blocked'",
});
export type Alert = typeof Alert.infer;
