import { type } from "arktype";
import { Id, InstantText, Line } from "./fields";

export const ATTACHMENT_KINDS = [
  "image",
  "pdf",
  "txt",
  "office",
  "zip",
  "url",
  "pass",
  "calendar",
  "email",
  "html",
] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

/** Whose a code is, and for which legs. The code itself is derived data, found by `codeKey`. */
export const TicketLabel = type({
  /** Made from the code's format and bytes, so a label survives a rebuild and an export. */
  codeKey: Line,
  "traveler?": Line,
  "seat?": Line,
  "legs?": type({ "from?": Line, "to?": Line, "number?": Line, "seat?": Line }).array(),
  /** The rides or admissions that its own page or pass tells of, in a document with several codes. */
  "covers?": type({ start: Line, "from?": Line, "to?": Line, "number?": Line }).array(),
  /** It holds a web address with no serial number. */
  "mayBeAdvert?": "boolean",
});
export type TicketLabel = typeof TicketLabel.infer;

export const Attachment = type({
  id: Id,
  /** The trip's id, or VAULT_ID for a scan in My documents. */
  tripId: Id,
  kind: type.enumerated(...ATTACHMENT_KINDS),
  fileName: Line,
  mimeType: Line,
  /** A path in the FileStore, always handed out by a staging. */
  "localPath?": Line,
  "url?": "string <= 8192",
  "sizeBytes?": "number >= 0",
  /** Opens a locked PDF, so that the traveler is asked only once. */
  "password?": Line,
  /** One for each code, in the order shown. */
  "tickets?": TicketLabel.array(),
  /** Its page images, text and codes exist on this device. Never exported. */
  "prepared?": "boolean",
  /** Preparing it failed, so this device cannot show it. Never exported. */
  "unreadable?": "boolean",
  addedAt: InstantText,
});
export type Attachment = typeof Attachment.infer;
