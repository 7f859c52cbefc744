import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { Attachment } from "../../domain/records/attachment";
import type { PersonalDocument } from "../../domain/records/personal-document";
import { findDocument, scansOf } from "../../domain/vault/documents";
import { useLibrary } from "../shell/app-context";
import { Missing } from "../shell/missing";

export interface StoredDocument {
  document: PersonalDocument;
  scans: Attachment[];
}

/** Finds the document that the address names. */
export function RouteDocument({ children }: { children(stored: StoredDocument): ReactNode }) {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const vault = useLibrary((library) => library.vault);
  const document = findDocument(vault, documentId);
  return document ? children({ document, scans: scansOf(vault, document) }) : <Missing what="document" />;
}
