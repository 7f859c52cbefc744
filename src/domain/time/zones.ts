import moment from "moment-timezone";
import { Refusal } from "../refusal";
import {
  addDays,
  DAY_MS,
  dateOf,
  hasTime,
  type Instant,
  type IsoDate,
  isoInstant,
  MINUTE_MS,
  twoDigits,
  wallMs,
  wallOf,
  type ZonedTime,
} from "./dates";

/** The IANA spelling of a zone named in any letter case. Old names such as `Asia/Calcutta` are known too. */
export const knownZone = (name: string): string | undefined => moment.tz.zone(name)?.name;

// Every stored event is checked at launch, and nearly all of them name the same few zones.
const checkedZones = new Set<string>();

export function isKnownZone(name: string): boolean {
  if (!checkedZones.has(name) && knownZone(name)) checkedZones.add(name);
  return checkedZones.has(name);
}

/** The zones of a country, by its ISO 3166 code. */
export const zonesOfCountry = (country: string): string[] => moment.tz.zonesForCountry(country) ?? [];

/** Minutes east of UTC. */
export function offsetAt(instant: Instant, zone: string): number {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new Refusal(`Unknown time zone "${zone}"`);
  return 0 - Math.round(rules.utcOffset(instant));
}

/** `+09:00`. */
export function offsetText(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? "-" : "+"}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** What the zone's clocks show at an instant, as it is stored: `2027-05-10T08:00:00+09:00`. */
export function stampAt(instant: Instant, zone: string): string {
  const offset = offsetAt(instant, zone);
  return `${wallOf(isoInstant(instant + offset * MINUTE_MS))}:00${offsetText(offset)}`;
}

export const dateAt = (instant: Instant, zone: string): IsoDate => dateOf(stampAt(instant, zone));

function instantsShowing(wall: string, zone: string): Instant[] {
  const shown = wallMs(wall);
  const offsets = new Set([offsetAt(shown - DAY_MS, zone), offsetAt(shown + DAY_MS, zone)]);
  return [...offsets]
    .filter((offset) => offsetAt(shown - offset * MINUTE_MS, zone) === offset)
    .map((offset) => shown - offset * MINUTE_MS);
}

/** The stamps of a wall time: none when the clocks skip it, and two, earlier first, when they repeat it. */
export const stampsOf = (wall: string, zone: string): string[] =>
  instantsShowing(wall, zone).map((instant) => stampAt(instant, zone));

/** Goes by the wall time: if a zone's rules change after booking, 08:00 on the ticket is still 08:00. */
export function instantOf({ at, zone }: ZonedTime): Instant {
  const [first, second] = instantsShowing(at, zone);
  if (second !== undefined && hasTime(at) && at.endsWith(offsetText(offsetAt(second, zone)))) return second;
  // A skipped time, such as a midnight that a country leaves out, lands just after the jump.
  return first ?? wallMs(at) - offsetAt(wallMs(at) - DAY_MS, zone) * MINUTE_MS;
}

export const endOfDay = (date: IsoDate, zone: string): Instant => instantOf({ at: addDays(date, 1), zone });

/** "New York" for `America/New_York`. */
export const zoneCity = (zone: string): string => zone.slice(zone.lastIndexOf("/") + 1).replace(/_/g, " ");

/** Whether another zone's clocks agree with a time's own at that moment. */
export function showSameTime(time: ZonedTime, otherZone: string): boolean {
  const instant = instantOf(time);
  return offsetAt(instant, time.zone) === offsetAt(instant, otherZone);
}
