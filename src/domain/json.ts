import { tryParse } from "./try-parse";

export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** The parser's own error is dropped, since it quotes the text, which must reach no log. */
export const jsonOrNothing = (text: string): unknown => tryParse(() => JSON.parse(text));
