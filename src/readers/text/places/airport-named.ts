import { fold } from "../../../domain/fold";
import { type Airport, airportByCode, allAirports } from "../../../domain/places/airports";

/** The airport that a text names by its code, by its name, or by a city that has only one. */
export function airportNamed(text: string): Airport | undefined {
  const code = /\b[A-Z]{3}\b/.exec(text)?.[0];
  const named = allAirports().filter(({ name, city }) => [fold(name), fold(city)].includes(fold(text)));
  return airportByCode(code ?? "") ?? (named.length === 1 ? named[0] : undefined);
}
