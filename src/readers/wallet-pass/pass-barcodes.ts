import { normalizeEncoding } from "@exodus/bytes/encoding.js";
import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { createSinglebyteEncoder, latin1fromString } from "@exodus/bytes/single-byte.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { utf16fromStringLoose } from "@exodus/bytes/utf16.js";
import type { JsonObject } from "../../domain/json";
import type { Barcode, CodeFormat } from "../../domain/tickets/barcode";
import { tryParse } from "../../domain/try-parse";
import { objectsOf, textOf } from "../loose-json";

const FORMATS = new Map<unknown, CodeFormat>([
  ["PKBarcodeFormatQR", "qr"],
  ["PKBarcodeFormatPDF417", "pdf417"],
  ["PKBarcodeFormatAztec", "aztec"],
  ["PKBarcodeFormatCode128", "code128"],
]);

function encode(message: string, charset: string): Uint8Array {
  const encoding = normalizeEncoding(charset) ?? "utf-8";
  if (encoding === "utf-16le") return utf16fromStringLoose(message, "uint8-le");
  if (encoding === "utf-16be") return utf16fromStringLoose(message, "uint8-be");
  return (
    // The web reads ISO-8859-1 as windows-1252, which lacks bytes that a binary rail code needs.
    (encoding === "windows-1252" ? tryParse(() => latin1fromString(message)) : undefined) ??
    tryParse(() => createSinglebyteEncoder(encoding)(message)) ??
    tryParse(() => createMultibyteEncoder(encoding)(message)) ??
    utf8fromStringLoose(message)
  );
}

const usable = (entries: unknown) =>
  objectsOf(entries).flatMap(({ format: formatName, message, messageEncoding, altText }) => {
    const format = FORMATS.get(formatName);
    // Spaces at either end are part of a boarding pass's code.
    const payload = typeof message === "string" ? message : textOf(message);
    if (!format || !payload) return [];
    const bytes = encode(payload, textOf(messageEncoding) ?? "iso-8859-1");
    return [{ barcode: { format, bytes }, altText: textOf(altText) }];
  });

/** In the issuer's order of preference. Older passes carry only the singular field. */
export function passBarcodes(json: JsonObject): { barcode: Barcode; altText?: string }[] {
  const listed = usable(json.barcodes);
  return listed.length > 0 ? listed : usable(json.barcode);
}
