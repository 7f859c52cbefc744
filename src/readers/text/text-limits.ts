import { Refusal } from "../../domain/refusal";

/** Each is above what thirty full pages of tickets come to. */
export const TEXT_LIMITS = { characters: 500_000, lines: 10_000, values: 2_000 };

const UNITS = {
  characters: "characters",
  lines: "lines",
  values: "dates, times and flight or train numbers",
};

export function checkLimit(count: number, limit: keyof typeof TEXT_LIMITS): void {
  if (count <= TEXT_LIMITS[limit]) return;
  throw new Refusal(
    "This text is too long to read",
    `It has more than ${TEXT_LIMITS[limit]} ${UNITS[limit]}.`,
  );
}
