import type { Role } from "../vocabulary/language";
import type { Label } from "../vocabulary/lexicon";

export const KINDS = ["dates", "times", "airports", "names"] as const;
export type Kind = (typeof KINDS)[number];

/** These head a block of several values, so they reach further than the rest. */
export const HEADING: Role[] = ["departure", "arrival", "pickUp", "dropOff", "checkOut", "from", "to"];
const OF_ANY_MOMENT: Role[] = [
  "previous",
  "closing",
  "issued",
  "aside",
  "checkIn",
  "checkOut",
  "pickUp",
  "dropOff",
  "departure",
  "arrival",
];
export const OF_A_PLACE: Role[] = ["departure", "arrival", "from", "to"];
/** The roles that each kind can have. Where labels stand together, the one listed first wins. */
export const ROLES: Record<Kind, Role[]> = {
  dates: [...OF_ANY_MOMENT, "start", "end", "date"],
  times: ["duration", "boarding", "doors", ...OF_ANY_MOMENT, "start", "end", "time"],
  airports: OF_A_PLACE,
  names: OF_A_PLACE,
};

export const roleAmong = (labels: Label[], kind: Kind) =>
  ROLES[kind].find((role) => labels.some((label) => label.meanings.includes(role)));
