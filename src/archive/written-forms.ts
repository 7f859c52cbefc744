import { isObject, type JsonObject } from "../domain/json";
import { airportByCode, airportByIdent, airportPlace } from "../domain/places/airports";
import { isClockTime, isIsoDate, wallMs } from "../domain/time/dates";
import { knownZone, stampAt, stampsOf } from "../domain/time/zones";

/**
 * Other programs, and people, write the format's fields in more ways than the app stores them. These bring a
 * record to the stored form. What they cannot make sense of they leave, for the schema to name.
 */
export type Written = JsonObject;

// The deepest field that is read is in attachment.tickets[].legs[].
const DEEPEST_FIELD = 5;

export function withoutNulls(value: unknown, depth = 0): unknown {
  if (depth > DEEPEST_FIELD) return undefined;
  if (Array.isArray(value)) return value.map((item) => withoutNulls(item, depth + 1));
  if (!isObject(value)) return value;
  const kept: Written = {};
  for (const [key, field] of Object.entries(value))
    if (field !== null && field !== undefined && key !== "__proto__")
      kept[key] = withoutNulls(field, depth + 1);
  return kept;
}

const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::\d\d(?:[.,]\d+)?)? ?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/i;

function stamp(written: unknown, zoneName: unknown): unknown {
  const zone = typeof zoneName === "string" && knownZone(zoneName);
  const parts = typeof written === "string" ? DATE_TIME.exec(written.trim()) : null;
  const [, date = "", time = "", isInstant, offsetHours, offsetMinutes = "00"] = parts ?? [];
  if (!isIsoDate(date) || !isClockTime(time)) return written || undefined;
  const wall = `${date}T${time}`;
  const asWritten = `${wall}:00${offsetHours ?? "+00"}:${offsetMinutes}`;
  if (!zone) return asWritten;
  if (isInstant) return stampAt(wallMs(wall), zone);
  const stamps = stampsOf(wall, zone);
  if (stamps.length > 0) return offsetHours && stamps.includes(asWritten) ? asWritten : stamps[0];
  // With an offset it may have existed when it was written, before the zone's rules changed.
  if (offsetHours) return asWritten;
  throw new Error(`there is no ${time} on ${date} in ${zone}, as the clocks skip it`);
}

const zone = (written: unknown) =>
  (typeof written === "string" && knownZone(written)) || written || undefined;

export const tripForm = (trip: Written, now: string): Written => ({
  isFavorite: false,
  createdAt: now,
  updatedAt: now,
  ...trip,
  homeTimeZone: zone(trip.homeTimeZone),
  coverAttachmentId: trip.coverAttachmentId || undefined,
});

function originOf({ origin, airportIdent }: Written): unknown {
  if (origin || typeof airportIdent !== "string" || airportIdent === "") return origin;
  const airport = airportByIdent(airportIdent) ?? airportByCode(airportIdent);
  return airport && airportPlace(airport);
}

export const eventForm = (event: Written, now: string): Written => ({
  ticketIds: [],
  createdAt: now,
  updatedAt: now,
  ...event,
  startTimeZone: zone(event.startTimeZone),
  endTimeZone: zone(event.endTimeZone),
  startAt: stamp(event.startAt, event.startTimeZone),
  boardingAt: stamp(event.boardingAt, event.startTimeZone),
  endAt: stamp(event.endAt, event.endTimeZone || event.startTimeZone),
  origin: originOf(event),
  costAmount: typeof event.costAmount === "number" ? String(event.costAmount) : event.costAmount || undefined,
  costCurrency: event.costCurrency || undefined,
});

/** Many programs write UTC as `+00:00`. That it is meant as an instant shows when `fireAtUtc` agrees. */
const absoluteAtOf = ({ absoluteAt, fireAtUtc }: Written): unknown =>
  typeof absoluteAt === "string" && Date.parse(absoluteAt) === Date.parse(String(fireAtUtc))
    ? absoluteAt.replace(/\+00:00$/, "Z")
    : absoluteAt;

export const alertForm = (alert: Written): Written => ({
  state: "scheduled",
  ...alert,
  timeZone: zone(alert.timeZone),
  absoluteAt: stamp(absoluteAtOf(alert), alert.timeZone),
  notificationId: undefined,
});

export const attachmentForm = (attachment: Written, now: string): Written => ({
  addedAt: now,
  mimeType: "",
  ...attachment,
  prepared: undefined,
  unreadable: undefined,
  ...(attachment.kind === "url" ? { localPath: undefined } : { url: undefined }),
});
