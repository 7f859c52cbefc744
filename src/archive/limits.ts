import { sumBy } from "es-toolkit/math/sumBy";
import { formatSize, MEGABYTE } from "../domain/documents/limits";

/** The same for writing and reading, so that every backup can be restored. */
const LIMITS = {
  /** JSZip writes no Zip64, so with its headers an archive must stay below 4,096 MB and 65,535 entries. */
  unpackedBytes: 4000 * MEGABYTE,
  files: 20_000,
  /** Zipping again on macOS adds an entry for each file. */
  entries: 50_000,
  manifestBytes: 32 * MEGABYTE,
  trips: 10_000,
};

/** Larger pieces are quicker, but the screen waits while one is checksummed. */
export const CHUNK_BYTES = 512 * 1024;

type Extent = Partial<typeof LIMITS>;

const WORDING: Record<keyof Extent, (amount: number) => string> = {
  unpackedBytes: (bytes) => `${formatSize(bytes)} of files`,
  files: (count) => `${count} files`,
  entries: (count) => `${count} zip entries`,
  manifestBytes: (bytes) => `${formatSize(bytes)} of records`,
  trips: (count) => `${count} trips`,
};

/** Names the first limit that is passed, if any. */
export function limitPassed(extent: Extent): string | undefined {
  const name = (Object.keys(extent) as (keyof Extent)[]).find((name) => (extent[name] ?? 0) > LIMITS[name]);
  return (
    name && `It has ${WORDING[name](extent[name] ?? 0)}, and the limit is ${WORDING[name](LIMITS[name])}.`
  );
}

export const totalSize = (files: { size: number }[]): number => sumBy(files, ({ size }) => size);
