import { type } from "arktype";
import { Currency, Decimal, Id, InstantText, Line, Note, Settlement, Stamp, Zone } from "./fields";

export const EVENT_TYPES = ["flight", "train", "hotel", "event", "other"] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** Kinds of the type "other". */
export const OTHER_KINDS = ["bus", "ferry", "car", "restaurant"] as const;
export type OtherKind = (typeof OTHER_KINDS)[number];

/** An end of a journey. An airport has its IATA code, and its city as the name. */
export const Place = type({ name: Line, "code?": Line });
export type Place = typeof Place.infer;

export const TripEvent = type({
  id: Id,
  tripId: Id,
  type: type.enumerated(...EVENT_TYPES),
  "kind?": type.enumerated(...OTHER_KINDS),
  title: Line,
  startAt: Stamp,
  startTimeZone: Zone,
  "endAt?": Stamp,
  "endTimeZone?": Zone,
  /** In the start's zone. */
  "boardingAt?": Stamp,
  "origin?": Place,
  "destination?": Place,
  /** The flight or train number, such as `LH717`. */
  "number?": Line,
  "terminal?": Line,
  /** The gate or platform. */
  "gate?": Line,
  "seat?": Line,
  "locationText?": Line,
  "address?": Line,
  /** The origin's identifier in OurAirports. */
  "airportIdent?": Line,
  "bookingRef?": Line,
  "notes?": Note,
  "costAmount?": Decimal,
  "costCurrency?": Currency,
  "settled?": Settlement,
  ticketIds: Id.array(),
  /** The ticket is held in another app. */
  "ticketElsewhere?": "boolean",
  /** Fields that the traveler changed by hand, which a later booking never overwrites unasked. */
  "editedFields?": Line.array(),
  createdAt: InstantText,
  updatedAt: InstantText,
});
export type TripEvent = typeof TripEvent.infer;

/** The fields of an event that hold one line of text. */
export const EVENT_LINES = [
  "title",
  "number",
  "terminal",
  "gate",
  "seat",
  "locationText",
  "address",
  "bookingRef",
] as const;
