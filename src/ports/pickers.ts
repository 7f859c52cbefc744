import type { ByteSource } from "./file-store";

/** A file handed to the app. Its name and type are only what the sender claims. */
export interface IncomingFile extends ByteSource {
  name: string;
  mimeType?: string;
}

/** Each resolves to no files when the traveler cancels. What they give stays readable while the app runs. */
export interface Pickers {
  pickFiles(): Promise<IncomingFile[]>;
  /** In original quality, since recompressing can spoil a barcode. */
  pickPhotos(options: { several: boolean }): Promise<IncomingFile[]>;
  takePhoto(): Promise<IncomingFile[]>;
}
