import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";

// A WebView's bridge carries only text, and stalls or drops a message of many megabytes.
const CHUNK_BYTES = 192 * 1024;

/** A message as pieces of text: its JSON, then its byte arrays in base64. */
export function* toFrames(message: unknown): Generator<string> {
  const arrays: Uint8Array[] = [];
  yield JSON.stringify(message, (_, value: unknown) => {
    if (!(value instanceof Uint8Array)) return value;
    arrays.push(value);
    return { $bytes: value.length };
  });
  for (const bytes of arrays) {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
      yield toBase64(bytes.subarray(at, at + CHUNK_BYTES));
  }
}

/** Takes frames in order, and hands on each message when it is whole. */
export function frameReader<Message>(onMessage: (message: Message) => void): (frame: string) => void {
  let message: Message;
  const unfilled: Uint8Array[] = [];
  return (frame) => {
    const target = unfilled.shift();
    if (target) {
      target.set(fromBase64(frame));
      if (target.length > CHUNK_BYTES) unfilled.unshift(target.subarray(CHUNK_BYTES));
    } else {
      message = JSON.parse(frame, (_, value: { $bytes?: number } | null) => {
        if (value?.$bytes === undefined) return value;
        const bytes = new Uint8Array(value.$bytes);
        if (bytes.length > 0) unfilled.push(bytes);
        return bytes;
      });
    }
    if (unfilled.length === 0) onMessage(message);
  };
}
