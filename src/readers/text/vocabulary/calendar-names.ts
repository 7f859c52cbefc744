import { lazy } from "../../../domain/lazy";
import { entriesOf, keyOf } from "../words";
import { LANGUAGES } from "./all-languages";
import type { Language } from "./language";

function positionsIn(list: "months" | "weekdays") {
  const tables = lazy(() => new Map(LANGUAGES.map((language) => [language, tableOf(language[list])])));
  return (word: string, languages: Language[]): number[] => {
    const key = keyOf(word);
    return languages.flatMap((language) => tables().get(language)?.get(key) ?? []);
  };
}

const tableOf = (list: string) =>
  new Map(
    entriesOf(keyOf(list)).flatMap((spellings, position) =>
      spellings.split(" ").map((spelling) => [spelling, position] as const),
    ),
  );

const monthPositions = positionsIn("months");

/** From 1. */
export const monthNamed = (word: string, languages: Language[]): number | undefined =>
  monthPositions(word, languages).map((position) => position + 1)[0];

/** The days that a word can mean, where 0 is Sunday. */
export const weekdaysNamed = positionsIn("weekdays");
