import ICAL from "ical.js";
import { findIana } from "windows-iana";
import { hasTime, isoInstant, wallMs, wallOf } from "../../domain/time/dates";
import { instantOf, knownZone, stampAt } from "../../domain/time/zones";
import { tryParse } from "../../domain/try-parse";
import { textOf } from "../loose-json";
import { parseWrittenTime, type WrittenTime } from "../written-time";
import type { CalendarComponent, CalendarProperty } from "./calendar-components";

/** An IANA name, a Windows name, or a path that ends in either, as `/mozilla.org/20050126_1/Europe/Oslo` does. */
function zoneNamed(name: string): string | undefined {
  const segments = name.split("/");
  return [3, 2, 1]
    .map((count) => segments.slice(-count).join("/"))
    .map((ending) => knownZone(ending) ?? findIana(ending, "001")[0])
    .find(Boolean);
}

const MAX_OWN_ZONES = 20;
const MAX_ZONE_LENGTH = 4000;
// ical.js would expand any other rule, such as one for every second since 1601, without end.
const UNUSUAL_RULE =
  /^RRULE(?!:FREQ=YEARLY(;(INTERVAL=1|WKST=\w\w|UNTIL=\w+|BYMONTH=([1-9]|1[0-2])|BYDAY=(-1|[1-4])\w\w))+$)/im;

function zoneRules(source: string | undefined): ICAL.Timezone | undefined {
  if (!source || source.length > MAX_ZONE_LENGTH || UNUSUAL_RULE.test(source)) return undefined;
  return tryParse(() => new ICAL.Timezone(ICAL.Component.fromString(source)));
}

/** Reads DTSTART and DTEND. A zone that only this calendar defines gives an offset in place of a name. */
export function calendarTimeReader(components: CalendarComponent[]) {
  const ownZones = new Map(
    components
      .filter(({ name }) => name === "vtimezone")
      .slice(0, MAX_OWN_ZONES)
      .map((zone) => [zone.properties.get("tzid")?.value, zone]),
  );
  const rules = new Map<string, ICAL.Timezone | undefined>();
  const ownOffset = (zoneId: string, wall: string) => {
    if (!rules.has(zoneId)) rules.set(zoneId, zoneRules(ownZones.get(zoneId)?.source()));
    const seconds = rules.get(zoneId)?.utcOffset(ICAL.Time.fromDateTimeString(`${wall}:00`));
    return seconds === undefined ? undefined : seconds / 60;
  };
  return (property: CalendarProperty | undefined): WrittenTime | undefined => {
    const written = parseWrittenTime(property?.value);
    const zoneId = textOf(property?.parameters.tzid);
    if (!written || !zoneId || !hasTime(written.wall) || written.isUtc) return written;
    const { wall } = written;
    const zone = zoneNamed(zoneId);
    if (!zone) return { wall, offset: tryParse(() => ownOffset(zoneId, wall)) };
    return /^(Etc\/)?(UTC|GMT)$/.test(zone) ? { wall, offset: 0, isUtc: true } : { wall, zone };
  };
}

export function afterDuration(start: WrittenTime, duration: string): WrittenTime | undefined {
  return tryParse(() => {
    const lengthMs = ICAL.Duration.fromString(duration).toSeconds() * 1000;
    const { wall, zone } = start;
    const end = zone
      ? stampAt(instantOf({ at: wall, zone }) + lengthMs, zone)
      : isoInstant(wallMs(wall) + lengthMs);
    return parseWrittenTime(wallOf(end)) && { ...start, wall: end.slice(0, wall.length) };
  });
}
