import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { newId } from "../../src/domain/ids";
import type { ByteSource } from "../../src/ports/file-store";

const SCRATCH_FOLDER = "scratch";
/** Ours, expo-document-picker's and expo-print's. */
const CACHE_FOLDERS = [SCRATCH_FOLDER, "DocumentPicker", "Print"];

/** The library leaves brackets as they are, and its Android side then refuses the address. */
export const encodePath = (path: string): string => path.split("/").map(encodeURIComponent).join("/");

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const fileSource = (file: File): ByteSource => ({
  size: file.size,
  read: async (offset, length) =>
    withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
});

/** Not File.write: on a full disk that can stop short in silence on Android, and crash an append on iOS. */
export const append = (file: File, bytes: Uint8Array): void =>
  withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A place in the cache, in a folder of its own, for a file that is yet to be made. */
export function scratchFile(name = "file"): File {
  const folder = new Directory(Paths.cache, SCRATCH_FOLDER, newId());
  folder.create({ intermediates: true });
  return new File(`${folder.uri}/${encodePath(name)}`);
}

/** Moves a copy that was made for us out of a folder that others empty, or that nobody does. */
export function takeOver(uri: string): ByteSource {
  const file = scratchFile();
  new File(uri).moveSync(file);
  return fileSource(file);
}

export function clearCaches(): void {
  for (const folder of CACHE_FOLDERS) removeIfThere(new Directory(Paths.cache, folder));
}
