import {
  configure,
  ERR_BAD_FORMAT,
  ERR_ENCRYPTED,
  ERR_EOCDR_NOT_FOUND,
  ERR_INVALID_CRC32,
  type FileEntry,
  Reader,
  ZipReader,
} from "@zip.js/zip.js/index-native.js";
import CRC32 from "crc-32";
import type { Pace } from "../domain/pace";
import { Refusal, reasonOf } from "../domain/refusal";
import { Cancelled } from "../domain/task";
import { isFinderLitter } from "../domain/zip/finder-litter";
import type { ByteSource } from "../ports/file-store";
import { plainEntryName } from "./entry-names";
import { InvalidExport, refusePastLimits } from "./invalid-export";
import { CHUNK_BYTES } from "./limits";

// The "native" build inflates in plain JavaScript where the platform cannot, as on Hermes.
configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

export interface ZipEntry {
  name: string;
  /** Unpacked, as declared. Unpacking stops as soon as it gives more. */
  size: number;
  /** Unpacks into `space` and checks the checksum. Resolves to the part of `space` that was filled. */
  unpack(space: Uint8Array, pace: Pace): Promise<Uint8Array>;
}

class SourceReader extends Reader<ByteSource> {
  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    // A damaged zip may point anywhere, and ask for any amount.
    const available = Math.min(length, this.size - offset);
    return offset >= 0 && available > 0 ? this.source.read(offset, available) : new Uint8Array();
  }
}

const FAULTS = new Map([
  [ERR_BAD_FORMAT, "is not a zip, or is damaged"],
  [ERR_EOCDR_NOT_FOUND, "is not a zip, or its end was cut off"],
  [ERR_INVALID_CRC32, "is damaged: its checksum does not match"],
  [ERR_ENCRYPTED, "is protected by a password. Zip it again without one"],
]);

function refuse(subject: string, error: unknown): never {
  if (error instanceof Refusal || error instanceof Cancelled) throw error;
  const reason = reasonOf(error);
  throw new InvalidExport(`${subject} ${FAULTS.get(reason) ?? `cannot be unpacked (${reason})`}.`);
}

const STORED = 0;

type Sink = (chunk: Uint8Array) => Promise<void>;

/** Past zip.js's streams, in whose queues chunks live long enough to pile up before they are collected. */
async function readStored(entry: FileEntry, source: ByteSource, write: Sink): Promise<void> {
  // This checks the entry's header and finds where its data starts, without reading any.
  await entry.getData(new WritableStream(), { checkOverlappingEntryOnly: true });
  const start = entry.localDirectory?.dataOffset ?? 0;
  let checksum = 0;
  for (let done = 0; done < entry.compressedSize; done += CHUNK_BYTES) {
    const chunk = await source.read(start + done, Math.min(CHUNK_BYTES, entry.compressedSize - done));
    checksum = CRC32.buf(chunk, checksum);
    await write(chunk);
  }
  if (checksum >>> 0 !== entry.crc32) throw new Error(ERR_INVALID_CRC32);
}

function toEntry(entry: FileEntry, source: ByteSource): ZipEntry {
  const name = plainEntryName(entry.filename);
  const size = entry.uncompressedSize;
  async function unpack(space: Uint8Array, pace: Pace) {
    let filled = 0;
    const write: Sink = (chunk) => {
      if (filled + chunk.length > size) throw new Error("it is larger than it says");
      space.set(chunk, filled);
      filled += chunk.length;
      return pace(chunk.length);
    };
    const reading =
      entry.compressionMethod === STORED && !entry.encrypted
        ? readStored(entry, source, write)
        : entry.getData(new WritableStream({ write }), { checkCrc32: true });
    await reading.catch((error) => refuse(`“${name}”`, error));
    return space.subarray(0, filled);
  }
  return { name, size, unpack };
}

/** Lists a zip's files from its central directory, and reads nothing else. */
export async function readZip(source: ByteSource, pace?: Pace): Promise<ZipEntry[]> {
  const files: ZipEntry[] = [];
  let entries = 0;
  const listing = new ZipReader(new SourceReader(source)).getEntriesGenerator({
    // No name becomes a path, so none is unsafe.
    filenameValidation: "tolerant",
    onprogress(_, total) {
      entries = total;
    },
  });
  try {
    for await (const entry of listing) {
      refusePastLimits({ entries });
      if (!entry.directory) files.push(toEntry(entry, source));
      await pace?.();
    }
  } catch (error) {
    refuse("It", error);
  }
  return files.filter(({ name }) => !name.endsWith("/") && !isFinderLitter(name));
}
