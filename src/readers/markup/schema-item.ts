import { isObject, type JsonObject } from "../../domain/json";
import { knownZone } from "../../domain/time/zones";
import { htmlText } from "../html/html-text";
import { parseHtml } from "../html/parse-html";
import { listOf, textOf } from "../loose-json";
import { asLine } from "../spelling";
import { parseWrittenTime, type WrittenTime } from "../written-time";

/** A schema.org item. Each getter takes the first of its names that has a value, in any letter case. */
export interface SchemaItem {
  /** Without its address: `FlightReservation`. */
  type: string;
  text(...names: string[]): string | undefined;
  time(...names: string[]): WrittenTime | undefined;
  /** Text where an item belongs is taken for the item's name. */
  items(...names: string[]): SchemaItem[];
  /** An empty item when there is none. */
  item(...names: string[]): SchemaItem;
}

// What templates leave where a value was missing.
const PLACEHOLDER = /^(null|undefined|n\/a|-+|[$#]?\{.*\})$/i;

function cleanText(value: unknown): string | undefined {
  const text = isObject(value) ? textOf(value["@value"], value.name, value["@id"]) : textOf(value);
  if (!text || PLACEHOLDER.test(text)) return undefined;
  return asLine(/&#?\w+;/.test(text) ? htmlText(parseHtml(text)) : text);
}

export function schemaItem(json: JsonObject): SchemaItem {
  const properties = new Map(Object.entries(json).map(([name, value]) => [name.toLowerCase(), value]));
  const values = (names: string[]) =>
    names.flatMap((name) => listOf(properties.get(name.toLowerCase()) ?? []));
  const items = (...names: string[]) =>
    values(names).map((value) => schemaItem(isObject(value) ? value : { name: value }));
  return {
    type: textOf(json["@type"], json.type)?.split(/[/:]/).pop() ?? "",
    text: (...names) => values(names).map(cleanText).find(Boolean),
    time: (...names) =>
      values(names)
        .map((value) => {
          const written = parseWrittenTime(cleanText(value));
          return written && isObject(value)
            ? { ...written, zone: knownZone(textOf(value.timezone) ?? "") }
            : written;
        })
        .find(Boolean),
    items,
    item: (...names) => items(...names)[0] ?? schemaItem({}),
  };
}

/** Every item in a tree of JSON, outer ones first. */
export function allItems(json: unknown): SchemaItem[] {
  const queue = [json];
  for (const value of queue) {
    if (typeof value === "object" && value) for (const child of Object.values(value)) queue.push(child);
  }
  return queue.filter(isObject).map(schemaItem);
}
