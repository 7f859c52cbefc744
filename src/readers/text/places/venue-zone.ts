import type { Doubt } from "../../../domain/intake/finding";
import { zoneCity } from "../../../domain/time/zones";
import { zoneOfPlace } from "./zone-of-place";

/** By its address, or by a town after its name. A town within the name is a guess: there is a Hotel Roma in Prague. */
export function venueZone({ address = "", locationText = "" }: { address?: string; locationText?: string }): {
  zone?: string;
  doubts: Doubt[];
} {
  const stated = zoneOfPlace(address) ?? zoneOfPlace(locationText.split(", ").slice(1).join(", "));
  const zone = stated ?? zoneOfPlace(locationText);
  if (stated || !zone) return { zone, doubts: [] };
  return {
    zone,
    doubts: [{ about: "zone", reason: `No address was found, so ${zoneCity(zone)} time is a guess.` }],
  };
}
