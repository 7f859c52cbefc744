import { jsonrepair } from "jsonrepair";
import { isObject, type JsonObject, jsonOrNothing } from "../domain/json";
import { tryParse } from "../domain/try-parse";

// Passes and markup follow their schemas only loosely, and one odd value must not cost the others.
// So values are picked out one at a time rather than validated as a whole.

// Repair slows with the square of the number of faults.
const MAX_REPAIRED_LENGTH = 100_000;

const withoutDoubledCommas = (text: string) =>
  text.replace(/"(?:[^"\\]|\\[\s\S])*"?|,(?:\s*,)+/g, (match) => (match.startsWith(",") ? "," : match));

/** Also takes stray commas, comments and raw line breaks in strings. Nothing when it is beyond repair. */
export const parseLooseJson = (text: string): unknown =>
  jsonOrNothing(text) ??
  (text.length > MAX_REPAIRED_LENGTH
    ? undefined
    : tryParse(() => JSON.parse(jsonrepair(withoutDoubledCommas(text)))));

/** A single value counts as a list of one. */
export const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : [value]);

export const objectsOf = (value: unknown): JsonObject[] => listOf(value).filter(isObject);

export const objectOf = (value: unknown): JsonObject => objectsOf(value)[0] ?? {};

/** The first string or number that is not blank, trimmed. */
export function textOf(...values: unknown[]): string | undefined {
  for (const value of values.flat()) {
    const text = typeof value === "string" || typeof value === "number" ? String(value).trim() : "";
    if (text) return text;
  }
  return undefined;
}
