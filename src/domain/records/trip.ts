import { type } from "arktype";
import { DateText, Id, InstantText, Money, Note, Zone } from "./fields";

export const MAX_DESTINATION_LENGTH = 80;

/** A trip's `sortIndex` is its place in the library's list, so it is stored only in exports. */
export const Trip = type({
  id: Id,
  destination: type("string > 0").atMostLength(MAX_DESTINATION_LENGTH),
  startDate: DateText,
  endDate: DateText,
  homeTimeZone: Zone,
  "note?": Note,
  "coverAttachmentId?": Id,
  "budget?": Money,
  isFavorite: "boolean",
  createdAt: InstantText,
  updatedAt: InstantText,
});
export type Trip = typeof Trip.infer;
