import type { Doubt } from "../domain/intake/finding";
import { hasTime, MINUTE_MS, timeOf, wallMs, wallOf } from "../domain/time/dates";
import { instantOf, stampAt, zoneCity } from "../domain/time/zones";
import type { WrittenTime } from "./written-time";

export interface LocalTime {
  wall: string;
  zone?: string;
  doubt?: Doubt;
}

interface Evidence {
  /** Calendars and Wallet act on the instant, so issuers get it right there. Nobody sees the one in markup. */
  trustsInstant: boolean;
  /** The times of day, such as `08:00`, that the same file shows to the traveler. */
  printedTimes?: () => string[];
}

export const UTC_DOUBT: Doubt = {
  about: "time",
  reason: "The file does not say which time zone this is in, so its times are shown in UTC.",
};

export const fromUtc = (wall: string, zone: string): string => wallOf(stampAt(wallMs(wall), zone));

/** What the clocks show at a place, for a time that may be written for other clocks or with a wrong offset. */
export function localTime(
  written: WrittenTime,
  placeZone: string | undefined,
  evidence: Evidence,
): LocalTime {
  const { wall, offset, zone, isUtc } = written;
  if (!hasTime(wall) || (offset === undefined && !zone)) return { wall, zone: placeZone };
  if (!placeZone) return isUtc ? { wall, zone: "UTC", doubt: UTC_DOUBT } : { wall, zone };

  const instant = zone ? instantOf({ at: wall, zone }) : wallMs(wall) - (offset ?? 0) * MINUTE_MS;
  const converted = wallOf(stampAt(instant, placeZone));
  if (converted === wall) return { wall, zone: placeZone };

  const [likely, other] = evidence.trustsInstant || isUtc ? [converted, wall] : [wall, converted];
  const printed = [likely, other].find((reading) =>
    evidence.printedTimes?.().includes(timeOf(reading) ?? ""),
  );
  if (printed || evidence.trustsInstant) return { wall: printed ?? likely, zone: placeZone };
  const reason = `The time is not written for the clocks in ${zoneCity(placeZone)}. It was read as ${timeOf(likely)}, but could be ${timeOf(other)}.`;
  return { wall: likely, zone: placeZone, doubt: { about: "time", reason } };
}
