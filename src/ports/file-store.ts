/** Bytes that can be read in pieces, so that a large file never sits whole in memory. */
export interface ByteSource {
  size: number;
  /** Gives fewer bytes than asked only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** An address that an image view can load, until it is released. */
export interface FileAddress {
  uri: string;
  release(): void;
}

/** The app's private files, under relative paths with forward slashes. */
export interface FileStore {
  /** Makes missing folders and replaces an existing file. Rejects when the disk is full. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  open(path: string): Promise<ByteSource | undefined>;
  address(path: string): Promise<FileAddress | undefined>;
  /** Removes a file, or a folder with all that is in it. A missing path is passed over. */
  remove(path: string): Promise<void>;
  /** The paths of all files below a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** Removes the copies that pickers, sharing and printing leave behind. */
  clearCaches(): Promise<void>;
}

export const readAll = (source: ByteSource): Promise<Uint8Array> => source.read(0, source.size);

export const bytesSource = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

export async function readFile(files: FileStore, path: string): Promise<Uint8Array | undefined> {
  const source = await files.open(path);
  return source && readAll(source);
}
