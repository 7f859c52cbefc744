// What postal-mime needs to read an e-mail, and React Native lacks.
import { TextDecoder } from "@exodus/bytes/encoding.js";

function bytesOf(part: string | ArrayBuffer | ArrayBufferView): Uint8Array {
  if (typeof part === "string") return new TextEncoder().encode(part);
  return ArrayBuffer.isView(part)
    ? new Uint8Array(part.buffer, part.byteOffset, part.byteLength)
    : new Uint8Array(part);
}

/** React Native's Blob refuses bytes. Joining them is all that the app asks of one. */
class BytesBlob {
  readonly size: number;
  private readonly parts: Uint8Array[];

  constructor(parts: Parameters<typeof bytesOf>[0][] = []) {
    this.parts = parts.map(bytesOf);
    this.size = this.parts.reduce((size, part) => size + part.length, 0);
  }

  async arrayBuffer(): Promise<ArrayBuffer> {
    const joined = new Uint8Array(this.size);
    let offset = 0;
    for (const part of this.parts) {
      joined.set(part, offset);
      offset += part.length;
    }
    return joined.buffer;
  }
}

// Expo's TextDecoder knows only UTF-8.
Object.assign(globalThis, { TextDecoder, Blob: BytesBlob });
