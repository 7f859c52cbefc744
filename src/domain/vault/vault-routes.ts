import { routes } from "../routes";

export const vaultRoutes = {
  newDocument: `${routes.myDocuments}/new`,
  editDocument: (documentId: string) => `${routes.myDocument(documentId)}/edit`,
  scan: (documentId: string, attachmentId: string) =>
    `${routes.myDocument(documentId)}/scans/${encodeURIComponent(attachmentId)}`,
};
