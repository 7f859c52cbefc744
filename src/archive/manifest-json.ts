import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { Buffer } from "buffer";
import { chunk } from "es-toolkit/array/chunk";
import type { Pace } from "../domain/pace";
import { reasonOf } from "../domain/refusal";
import { MANIFEST_NAME } from "./entry-names";
import { InvalidExport } from "./invalid-export";
import type { Written } from "./written-forms";

const RECORDS_A_PIECE = 100;

/** One record a line, which a person can read, and which needs no string of the whole. */
export async function encodeManifest(manifest: Written, pace: Pace): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const pieces: Uint8Array[] = [];
  const add = (text: string) => pieces.push(encoder.encode(text));
  for (const [key, value] of Object.entries(manifest)) {
    add(`${pieces.length > 0 ? "," : "{"}\n"${key}": ${Array.isArray(value) ? "[" : JSON.stringify(value)}`);
    if (!Array.isArray(value)) continue;
    for (const [index, records] of chunk(value, RECORDS_A_PIECE).entries()) {
      const lines = records.map((record) => `\n${JSON.stringify(record)}`);
      add(`${index > 0 ? "," : ""}${lines.join(",")}`);
      await pace();
    }
    add("]");
  }
  add("\n}\n");
  return Buffer.concat(pieces);
}

/** Strictly, since a manifest saved in an old code page would otherwise import with garbled names. */
export function decodeManifest(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    const fault =
      error instanceof TypeError ? "UTF-8 text" : `valid JSON: ${reasonOf(error).replace(/\s+/g, " ")}`;
    throw new InvalidExport(`Its ${MANIFEST_NAME} is not ${fault}.`);
  }
}
