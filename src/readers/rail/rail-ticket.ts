import type { Doubt, Finding } from "../../domain/intake/finding";
import type { Place } from "../../domain/records/event";
import { type IsoDate, isoInstant, MINUTE_MS, wallMs, wallOf } from "../../domain/time/dates";
import { type Facts, statedFinding } from "../stated-finding";

/** What a rail code holds. A pass or a railcard has no legs. */
export interface RailTicket {
  travelers?: string[];
  legs: Finding[];
}

/** Codes name a station, or give its UIC number or its five reservation letters. */
export interface Station {
  name?: string;
  code?: string | number;
}

// A station's number, or its letters, start with its country's.
const COUNTRIES =
  `10 FI Helsinki, 22 UA Kyiv, 24 LT Vilnius, 25 LV Riga, 26 EE Tallinn, 51 PL Warsaw, 52 BG Sofia,
  53 RO Bucharest, 54 CZ Prague, 55 HU Budapest, 56 SK Bratislava, 60 IE Dublin, 62 ME Podgorica,
  70 GB London, 71 ES Madrid, 72 RS Belgrade, 73 GR Athens, 74 SE Stockholm, 75 TR Istanbul, 76 NO Oslo,
  78 HR Zagreb, 79 SI Ljubljana, 80 DE Berlin, 81 AT Vienna, 82 LU Luxembourg, 83 IT Rome, 84 NL Amsterdam,
  85 CH Zurich, 86 DK Copenhagen, 87 FR Paris, 88 BE Brussels, 94 PT Lisbon`
    .split(/,\s+/)
    .map((country) => country.split(" "));

function zoneOf({ code = "" }: Station): string | undefined {
  if (!/^(\d{7}|[A-Z]{5})$/.test(String(code))) return undefined;
  const city = COUNTRIES.find((country) => country.includes(String(code).slice(0, 2)))?.[2];
  return city && `Europe/${city}`;
}

// A bare number would mean nothing to the traveler, while FRPLY is at least printed on the ticket.
function placeOf({ name, code }: Station): Place | undefined {
  if (name?.trim()) return { name: name.trim() };
  return typeof code === "string" && /^[A-Z]{5}$/.test(code) ? { name: code, code } : undefined;
}

export const railLeg = (
  from: Station,
  to: Station,
  facts: Omit<Facts, "type">,
  ...doubts: (Doubt | undefined)[]
): Finding =>
  statedFinding(
    {
      type: "train",
      origin: placeOf(from),
      destination: placeOf(to),
      startZone: zoneOf(from),
      endZone: zoneOf(to),
      ...facts,
    },
    ...doubts,
  );

export const atMinute = (date: IsoDate, minuteOfDay: number): string =>
  wallOf(isoInstant(wallMs(date) + minuteOfDay * MINUTE_MS));

/** A day ticket commonly lasts into the next morning. One that lasts longer leaves the day of travel open. */
export const openDateDoubt = (furtherDays: number): Doubt | undefined =>
  furtherDays > 1
    ? { about: "time", reason: `The ticket is valid for ${furtherDays + 1} days. This is the first of them.` }
    : undefined;
