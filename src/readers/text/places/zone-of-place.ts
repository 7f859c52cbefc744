import { fold } from "../../../domain/fold";
import { allAirports } from "../../../domain/places/airports";

/** The time zone of a station, city or address. */
export function zoneOfPlace(text: string): string | undefined {
  const words = ` ${fold(text).replace(/\W+/g, " ")} `;
  return allAirports().find(({ city, size }) => size === 3 && words.includes(` ${fold(city)} `))?.zone;
}
