import { makeDate, twoDigits } from "../domain/time/dates";

/** A time as a pass, a calendar or markup writes it, before it is known which clock shows it. */
export interface WrittenTime {
  /** `2027-05-10T08:00`, or a bare date. */
  wall: string;
  /** Minutes east of UTC. */
  offset?: number;
  /** It ended in `Z`, which says nothing of the place's own clocks. */
  isUtc?: boolean;
  zone?: string;
}

const ISO_TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d?):?(\d\d)(?::?\d\d(?:[.,]\d+)?)? ?(?:([AP])M)? ?(?:(Z)|([+-])(\d\d?):?(\d\d)?)?Z?)?$/i;
const MAX_OFFSET_MINUTES = 14 * 60;
const YEARS = /^(19|20|21)/;

/** ISO 8601, with or without its separators. Nothing for any other text, or for a day that does not exist. */
export function parseWrittenTime(text = ""): WrittenTime | undefined {
  const [, year = "", month, day, hours, minutes, half, utc, sign, offsetHours, offsetMinutes = 0] =
    ISO_TIME.exec(text.trim()) ?? [];
  // Booking systems write the year 1 or 9999 for "none".
  const date = YEARS.test(year) ? makeDate(Number(year), Number(month), Number(day)) : undefined;
  if (!date) return undefined;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  if (!(hour < 24 && Number(minutes) < 60)) return { wall: date };
  const wall = `${date}T${twoDigits(hour)}:${minutes}`;
  if (utc) return { wall, offset: 0, isUtc: true };
  const size = Number(offsetHours) * 60 + Number(offsetMinutes);
  return size <= MAX_OFFSET_MINUTES ? { wall, offset: sign === "-" ? 0 - size : size } : { wall };
}
