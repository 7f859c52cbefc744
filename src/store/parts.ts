import { type Library, TripRecord, Vault } from "../domain/records/library";
import { RateTable } from "../domain/records/rate-table";
import { Settings } from "../domain/records/settings";
import { unseal } from "./envelope";

/** The library is stored in parts, so that a save writes only what changed. */
export type Part = TripRecord | Vault | Settings | RateTable;

/** By name: `trip:<id>` for each trip in order, `vault`, `settings` and `rates`. */
type Parts = Map<string, Part>;

const TRIP = "trip:";
const SCHEMAS: Record<string, { assert(data: unknown): Part }> = {
  vault: Vault,
  settings: Settings,
  rates: RateTable,
};

export const partKey = (name: string, revision: number): string => `${name}@${revision}`;
export const isPartKey = (key: string): boolean => /^(trip:.+|vault|settings|rates)@\d+$/s.test(key);
export const nameOfKey = (key: string): string => key.slice(0, key.lastIndexOf("@"));
export const revisionOfKey = (key: string): number => Number(key.slice(key.lastIndexOf("@") + 1));

export const parsePart = (name: string, text: string): Part =>
  (SCHEMAS[name] ?? TripRecord).assert(unseal(text));

export function splitLibrary({ trips, vault, settings, rates }: Library): Parts {
  const parts: Parts = new Map(trips.map((record) => [`${TRIP}${record.trip.id}`, record]));
  if (parts.size !== trips.length) throw new Error("Two trips have the same id");
  parts.set("vault", vault).set("settings", settings);
  return rates ? parts.set("rates", rates) : parts;
}

export function joinLibrary(parts: Parts, firstSettings: Settings): Library {
  return {
    trips: [...parts].filter(([name]) => name.startsWith(TRIP)).map(([, part]) => part as TripRecord),
    vault: (parts.get("vault") as Vault | undefined) ?? { documents: [], attachments: [] },
    settings: (parts.get("settings") as Settings | undefined) ?? firstSettings,
    rates: parts.get("rates") as RateTable | undefined,
  };
}

export const filesOf = (part: Part): string[] =>
  "attachments" in part ? part.attachments.flatMap(({ localPath }) => localPath ?? []) : [];
