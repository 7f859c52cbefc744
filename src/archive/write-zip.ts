import { MEGABYTE } from "../domain/documents/limits";
import type { Pace } from "../domain/pace";
import { JSZip } from "../domain/zip/jszip";
import type { ByteSource } from "../ports/file-store";
import type { OutgoingFile } from "../ports/sharing";
import { CHUNK_BYTES } from "./limits";

export interface NamedSource extends ByteSource {
  name: string;
}

// JSZip holds a file back to put its checksum before it, which is the form that every unzipper reads.
const MAX_HELD_BYTES = 8 * MEGABYTE;

/** As much of a Node stream as JSZip asks for. It gives only what it is fed, so there is nothing to pause. */
class Feed {
  readonly listeners: { data?(chunk: Uint8Array): void; end?(): void } = {};
  resume = () => {};
  readonly turn = new Promise<void>((resolve) => {
    this.resume = resolve;
  });

  on(event: "data" | "end", listener: () => void) {
    this.listeners[event] = listener;
    return this;
  }

  pause() {}
}

/** Stores the entries uncompressed, as tickets and photos are compressed already. Reading waits for writing. */
export async function writeZip(entries: NamedSource[], output: OutgoingFile, date: Date, pace: Pace) {
  const zip = new JSZip();
  const feeds = entries.map((entry) => ({ entry, feed: new Feed() }));
  for (const { entry, feed } of feeds)
    zip.file(entry.name, feed as unknown as NodeJS.ReadableStream, { date, createFolders: false });

  const waiting: Uint8Array[] = [];
  async function flush() {
    for (const chunk of waiting.splice(0)) await output.write(chunk);
  }

  const streamFiles = entries.some(({ size }) => size > MAX_HELD_BYTES);
  const stream = zip
    .generateInternalStream({ type: "uint8array", streamFiles })
    .on("data", (chunk) => waiting.push(chunk));
  const zipped = new Promise<void>((resolve, reject) =>
    stream.on("end", resolve).on("error", reject).resume(),
  );

  async function feedAll() {
    for (const { entry, feed } of feeds) {
      await feed.turn;
      for (let offset = 0; offset < entry.size; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, entry.size - offset);
        const chunk = await entry.read(offset, length);
        if (chunk.length !== length) throw new Error("A file changed while it was read");
        feed.listeners.data?.(chunk);
        await flush();
        await pace(length);
      }
      feed.listeners.end?.();
    }
  }
  await Promise.all([zipped, feedAll()]);
  await flush();
}
