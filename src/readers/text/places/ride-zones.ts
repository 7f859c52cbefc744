import type { Doubt } from "../../../domain/intake/finding";
import { zoneCity } from "../../../domain/time/zones";
import type { Page } from "../page";
import { zonesOfPlace } from "./zone-of-place";

/** For texts in English, which says nothing of where they are from. */
const CURRENCY_ZONES: Record<string, string> = {
  GBP: "Europe/London",
  CHF: "Europe/Zurich",
  CZK: "Europe/Prague",
  DKK: "Europe/Copenhagen",
  HUF: "Europe/Budapest",
  INR: "Asia/Kolkata",
  JPY: "Asia/Tokyo",
  NOK: "Europe/Oslo",
  PLN: "Europe/Warsaw",
  SEK: "Europe/Stockholm",
};

const continentOf = (zone: string) => zone.slice(0, zone.indexOf("/"));

/**
 * The zones at the two ends of a train, bus or ferry ride. An unknown stop takes the zone of the other end, which
 * is a guess unless the text's language or currency points there too.
 */
export function rideZones(
  from: string,
  to: string,
  { languages, prices }: Page,
): { startZone?: string; endZone?: string; doubts: Doubt[] } {
  const home =
    languages.find((language) => language.zone)?.zone ?? CURRENCY_ZONES[prices[0]?.money.currency ?? ""];
  const [starts = [], ends = []] = [from, to].map(zonesOfPlace);
  // No ride leaves its continent, which rules out most namesakes.
  const shared = starts.map(continentOf).find((continent) => ends.map(continentOf).includes(continent));
  const isAtHome = home !== undefined && [starts[0], ends[0]].includes(home);
  const continent = shared && !isAtHome ? shared : continentOf(home ?? starts[0] ?? ends[0] ?? "");
  const [start, end] = [starts, ends].map((zones) => zones.find((zone) => continentOf(zone) === continent));
  if (start && end) return { startZone: start, endZone: end, doubts: [] };
  const known = start ?? end;
  const zone = known ?? home;
  if (!zone) return { doubts: [] };
  const reason = `The time zone of ${start ? to : from} is not known, so ${zoneCity(zone)} time is a guess.`;
  return { startZone: zone, endZone: zone, doubts: known === home ? [] : [{ about: "zone", reason }] };
}
