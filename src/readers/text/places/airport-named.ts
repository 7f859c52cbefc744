import { maxBy } from "es-toolkit/array/maxBy";
import type { Airport } from "../../../domain/places/airports";
import { cleanLines } from "../layout/clean-text";
import { scanPage } from "../tokens/scan-page";
import { rivalsOf } from "./airport-index";

/** The airport that a text names by its code, by its name, or by a city that has only one of note. */
export function airportNamed(text: string): Airport | undefined {
  const token = maxBy(scanPage(cleanLines(text)).airports, ({ strength }) => strength);
  const airport = token?.airports[0];
  return airport && rivalsOf(airport, token.airports).length === 0 ? airport : undefined;
}
