import { plural } from "../plural";

export const MINUTES_IN = { minutes: 1, hours: 60, days: 24 * 60 } as const;

/** "45 minutes", "1 hour 30 minutes", "24 hours", "3 days". */
function offsetLength(offsetMinutes: number): string {
  // Airlines speak of 24 or 30 hours, not of a day and a bit.
  const days = offsetMinutes < 2 * MINUTES_IN.days ? 0 : Math.floor(offsetMinutes / MINUTES_IN.days);
  const hours = Math.floor((offsetMinutes - days * MINUTES_IN.days) / MINUTES_IN.hours);
  const minutes = offsetMinutes % MINUTES_IN.hours;
  return [days && plural(days, "day"), hours && plural(hours, "hour"), minutes && plural(minutes, "minute")]
    .filter(Boolean)
    .join(" ");
}

/** "2 hours before", or with a moment's name "2 hours before departure". */
export const describeOffset = (offsetMinutes: number, moment?: string): string =>
  offsetMinutes === 0
    ? `At ${moment ?? "the time"}`
    : `${offsetLength(offsetMinutes)} before${moment ? ` ${moment}` : ""}`;
