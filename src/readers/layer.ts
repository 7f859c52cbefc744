import type { Finding } from "../domain/intake/finding";
import type { Barcode } from "../domain/tickets/barcode";
import type { IsoDate } from "../domain/time/dates";
import type { DocumentEngine } from "../ports/document-engine";
import type { UnpackBudget } from "./unzip";

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** What a reader finds when it unwraps one file. */
export interface Layer {
  /** From codes, passes, calendars and markup. */
  stated?: Finding[];
  /** From text that was written for people. */
  printed?: Finding[];
  barcodes?: Barcode[];
  text?: string;
  children?: NamedFile[];
  /** When its children were sent. */
  sentOn?: IsoDate;
  problems?: string[];
  isLocked?: boolean;
}

export interface ReadingContext {
  engine: Pick<DocumentEngine, "openPdf" | "scanImage">;
  today: IsoDate;
  sentOn?: IsoDate;
  password?: string;
  /** What the whole file has used of its limits so far. */
  budget: UnpackBudget & { bookings: number };
  /** Lets the screen draw. False once reading has been cancelled or has run out of time. */
  mayGoOn(): Promise<boolean>;
}

/** Saves nothing. A Refusal that it throws becomes a problem of this file alone. */
export type Reader = (bytes: Uint8Array, context: ReadingContext) => Layer | Promise<Layer>;
