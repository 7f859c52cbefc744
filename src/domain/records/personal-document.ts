import { type } from "arktype";
import { DateText, Id, InstantText, Line, Note } from "./fields";

export const PERSONAL_DOCUMENT_KINDS = [
  "passport",
  "visa",
  "insurance",
  "licence",
  "loyalty",
  "other",
] as const;
export type PersonalDocumentKind = (typeof PERSONAL_DOCUMENT_KINDS)[number];

export const PersonalDocument = type({
  id: Id,
  kind: type.enumerated(...PERSONAL_DOCUMENT_KINDS),
  title: Line,
  "holder?": Line,
  "number?": Line,
  "expiresOn?": DateText,
  "note?": Note,
  scanIds: Id.array(),
  createdAt: InstantText,
  updatedAt: InstantText,
});
export type PersonalDocument = typeof PersonalDocument.infer;
