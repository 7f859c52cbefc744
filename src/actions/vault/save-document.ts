import { removeAttachment } from "../../domain/documents/attachments";
import type { Attachment } from "../../domain/records/attachment";
import { freshRecord } from "../../domain/records/fresh-record";
import { VAULT_ID, type Vault } from "../../domain/records/library";
import type { PersonalDocument } from "../../domain/records/personal-document";
import { Refusal } from "../../domain/refusal";
import { progressOfPart } from "../../domain/task";
import { isoInstant } from "../../domain/time/dates";
import type { DocumentDetails } from "../../domain/vault/document-form";
import { findDocument } from "../../domain/vault/documents";
import type { IncomingFile } from "../../ports/pickers";
import type { Needs } from "../app-context";
import { type Attacher, type AttachOptions, stageAttachment } from "../documents/stage-attachment";

interface ScanChanges {
  added: IncomingFile[];
  removedIds: string[];
}

type SaveOptions = AttachOptions & Partial<ScanChanges>;

function requireDocument(vault: Vault, documentId: string): PersonalDocument {
  const document = findDocument(vault, documentId);
  if (!document) throw new Refusal("This document no longer exists");
  return document;
}

function dropScans(vault: Vault, document: PersonalDocument, scanIds: string[]): void {
  document.scanIds = document.scanIds.filter((id) => !scanIds.includes(id));
  // An imported archive may give one scan to two documents.
  const inUse = new Set(vault.documents.flatMap((other) => [...other.scanIds]));
  for (const id of scanIds) if (!inUse.has(id)) removeAttachment(vault, id);
}

function refuseScan({ name }: IncomingFile, error: unknown): never {
  throw error instanceof Refusal
    ? new Refusal(`${name}: ${error.message}`, error.detail, { cause: error })
    : error;
}

/** The document and its scans are saved together or not at all. */
function commitWithScans(
  app: Attacher,
  { added = [], removedIds = [], ...options }: SaveOptions,
  edit: (vault: Vault) => PersonalDocument,
): Promise<void> {
  return app.store.stage(async (staging) => {
    const scans: Attachment[] = [];
    for (const file of added) {
      const onProgress = progressOfPart(options, scans.length, added.length);
      const scan = stageAttachment(app, staging, VAULT_ID, file, { ...options, onProgress });
      scans.push(await scan.catch((error) => refuseScan(file, error)));
    }
    await staging.commit(({ vault }) => {
      const document = edit(vault);
      dropScans(vault, document, removedIds);
      vault.attachments.push(...scans);
      document.scanIds.push(...scans.map(({ id }) => id));
    });
  });
}

/** Resolves to the new document's id. */
export async function createDocument(
  app: Attacher,
  details: DocumentDetails,
  options: SaveOptions = {},
): Promise<string> {
  const record = freshRecord(app.clock.now());
  await commitWithScans(app, options, ({ documents }) => {
    const document = { ...details, ...record, scanIds: [] };
    documents.push(document);
    return document;
  });
  return record.id;
}

export const updateDocument = (
  app: Attacher,
  documentId: string,
  changes: Partial<DocumentDetails>,
  options: SaveOptions = {},
): Promise<void> =>
  commitWithScans(app, options, (vault) =>
    Object.assign(requireDocument(vault, documentId), changes, { updatedAt: isoInstant(app.clock.now()) }),
  );

/** Its scans go with it. */
export const deletePersonalDocument = ({ store }: Needs<"store">, documentId: string): Promise<void> =>
  store.commit(({ vault }) => {
    const document = requireDocument(vault, documentId);
    dropScans(vault, document, [...document.scanIds]);
    vault.documents = vault.documents.filter(({ id }) => id !== documentId);
  });
