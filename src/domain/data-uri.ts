import { toBase64 } from "@exodus/bytes/base64.js";

export const dataUri = (bytes: Uint8Array, mimeType: string): string =>
  `data:${mimeType};base64,${toBase64(bytes as Uint8Array<ArrayBuffer>)}`;
