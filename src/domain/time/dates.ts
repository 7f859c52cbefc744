/** A calendar day with no zone: `2027-05-10`. */
export type IsoDate = string;

/** Milliseconds since 1970 in UTC. */
export type Instant = number;

/**
 * What the clocks in a place show. `at` is `2027-05-10T08:00:00+09:00`, whose offset matters only in the
 * hour that occurs twice, or a bare date when no time is known.
 */
export interface ZonedTime {
  at: string;
  zone: string;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const isoInstant = (instant: Instant): string => new Date(instant).toISOString();

export const dateOf = (at: string): IsoDate => at.slice(0, 10);

export const hasTime = (at: string): boolean => at.length > 10;

/** `08:00`, or nothing for a bare date. */
export const timeOf = (at: string): string | undefined => (hasTime(at) ? at.slice(11, 16) : undefined);

/** `2027-05-10T08:00`, or the bare date. */
export const wallOf = (at: string): string => at.slice(0, 16);

/** A clock reading as if it were in UTC, for arithmetic that no zone may touch. */
export const wallMs = (at: string): number => Date.parse(`${dateOf(at)}T${timeOf(at) ?? "00:00"}:00Z`);

export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const ms = wallMs(text);
  // Some engines roll 30 February over into March, and Hermes a 14th month into the next year.
  return !Number.isNaN(ms) && new Date(ms).getUTCMonth() + 1 === Number(text.slice(5, 7));
}

/** Nothing when the calendar has no such day. `month` counts from 1. */
export function makeDate(year: number, month: number, day: number): IsoDate | undefined {
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isIsoDate(date) ? date : undefined;
}

export const addDays = (date: IsoDate, days: number): IsoDate =>
  dateOf(isoInstant(wallMs(date) + days * DAY_MS));

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (wallMs(dateOf(to)) - wallMs(dateOf(from))) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date: IsoDate): number => new Date(wallMs(date)).getUTCDay();

/** `HH:mm`. */
export const isClockTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
