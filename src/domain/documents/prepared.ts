import type { TicketLabel } from "../records/attachment";
import type { CodeDrawing, CodeFormat } from "../tickets/barcode";
import type { WalletPass } from "../tickets/wallet-pass";

export interface Size {
  width: number;
  height: number;
}

export interface PreparedCode {
  /** The `codeKey` of its TicketLabel. */
  key: string;
  format: CodeFormat;
  base64: string;
  drawing: CodeDrawing;
  /** Index of the page, or of the pass, that carries it. */
  at: number;
  /** What that page or pass tells of it, where there are other codes to tell it from. */
  beside?: Pick<TicketLabel, "traveler" | "seat" | "covers">;
}

/** What is worked out once, when a file is attached, so that showing it runs no reader. */
export interface Prepared {
  /** Every page of a PDF, or the one picture of an image. */
  pages: Size[];
  /** Tickets first, then other codes such as an advert's. */
  codes: PreparedCode[];
  passes: WalletPass[];
  /** Why the file cannot be shown, when it cannot. */
  problem?: string;
}
