import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { deletePersonalDocument } from "../../actions/vault/save-document";
import { plural } from "../../domain/plural";
import { routes } from "../../domain/routes";
import { KIND_NAMES, labelOf } from "../../domain/vault/documents";
import { currentDocuments } from "../../domain/vault/renewal";
import { vaultRoutes } from "../../domain/vault/vault-routes";
import { Button, IconButton } from "../../ui/button";
import { Card, RowGroup, Section } from "../../ui/card";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { attempt, confirmDelete } from "../../ui/sheets/dialogs";
import { Text } from "../../ui/text";
import { AlertTrouble } from "../alerts/alert-notices";
import { useApp, useLibrary } from "../shell/app-context";
import { DocumentCard } from "./document-card";
import type { StoredDocument } from "./route-document";
import { ScanRow } from "./scans-field";

export function DocumentScreen({ document, scans }: StoredDocument) {
  const app = useApp();
  const documents = useLibrary(({ vault }) => vault.documents);

  async function askToDelete() {
    const what = scans.length > 0 ? `It and its ${plural(scans.length, "scan")} are` : "It is";
    const message = `${what} removed from this device. This cannot be undone.`;
    if (!(await confirmDelete(labelOf(document), message))) return;
    await deletePersonalDocument(app, document.id);
    goBack(routes.myDocuments);
  }

  return (
    <Page
      title={KIND_NAMES[document.kind]}
      parent={routes.myDocuments}
      actions={<IconButton icon={Trash} label="Delete document" onPress={() => attempt(askToDelete)} />}
      footer={
        <Button
          grow
          kind="secondary"
          icon={Pencil}
          label={scans.length > 0 ? "Edit" : "Edit or add a scan"}
          onPress={() => router.navigate(vaultRoutes.editDocument(document.id))}
        />
      }
    >
      <DocumentCard document={document} isRenewed={!currentDocuments(documents).includes(document)} />
      {document.expiresOn ? <AlertTrouble hasAlerts /> : null}
      {scans.length > 0 && (
        <Section title="Scans">
          <RowGroup>
            {scans.map((scan) => (
              <ScanRow
                key={scan.id}
                scan={scan}
                onPress={() => router.navigate(vaultRoutes.scan(document.id, scan.id))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {document.note ? (
        <Section title="Note">
          <Card>
            <Text selectable>{document.note}</Text>
          </Card>
        </Section>
      ) : null}
    </Page>
  );
}
