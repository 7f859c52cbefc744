import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";

/** The one place where bytes become text. A byte-order mark wins over the declared charset. */
export const decodeText = (bytes: Uint8Array, charset = "utf-8"): string =>
  legacyHookDecode(bytes, normalizeEncoding(charset) ?? "utf-8");
