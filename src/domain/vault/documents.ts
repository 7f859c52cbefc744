import { withoutSecret } from "../alerts/wording";
import type { Attachment } from "../records/attachment";
import type { Vault } from "../records/library";
import {
  PERSONAL_DOCUMENT_KINDS,
  type PersonalDocument,
  type PersonalDocumentKind,
} from "../records/personal-document";

export const KIND_NAMES: Record<PersonalDocumentKind, string> = {
  passport: "Passport",
  visa: "Visa",
  insurance: "Insurance",
  licence: "Licence",
  loyalty: "Loyalty card",
  other: "Document",
};

export const findDocument = ({ documents }: Vault, documentId: string): PersonalDocument | undefined =>
  documents.find(({ id }) => id === documentId);

export const scansOf = ({ attachments }: Vault, { scanIds }: PersonalDocument): Attachment[] =>
  attachments.filter(({ id }) => scanIds.includes(id));

/** "Passport (Ada Okafor)", without the number even if that was typed into the name. */
export const labelOf = ({ title, holder, number }: PersonalDocument): string =>
  withoutSecret(holder ? `${title} (${holder})` : title, number);

/** By kind, and within a kind as they were added. */
export const inKindOrder = (documents: readonly PersonalDocument[]): PersonalDocument[] =>
  PERSONAL_DOCUMENT_KINDS.flatMap((kind) => documents.filter((document) => document.kind === kind));
