import { router } from "expo-router";
import IdCard from "lucide-react-native/icons/id-card";
import Plus from "lucide-react-native/icons/plus";
import { FlatList, StyleSheet } from "react-native";
import { routes } from "../../domain/routes";
import { inKindOrder } from "../../domain/vault/documents";
import { currentDocuments } from "../../domain/vault/renewal";
import { vaultRoutes } from "../../domain/vault/vault-routes";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Page } from "../../ui/page";
import { space } from "../../ui/theme";
import { NoLockNote } from "../lock/lock-settings";
import { useLibrary } from "../shell/app-context";
import { DocumentCard } from "./document-card";

export function VaultScreen() {
  const documents = inKindOrder(useLibrary(({ vault }) => vault.documents));
  const current = new Set(currentDocuments(documents));
  return (
    <Page
      title="My documents"
      scroll={false}
      footer={
        <Button
          grow
          icon={Plus}
          label="Add document"
          onPress={() => router.navigate(vaultRoutes.newDocument)}
        />
      }
    >
      <FlatList
        data={[...current, ...documents.filter((document) => !current.has(document))]}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <DocumentCard
            document={item}
            isRenewed={!current.has(item)}
            onPress={() => router.navigate(routes.myDocument(item.id))}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={IdCard}
            title="No documents yet"
            message="Add passports, visas, insurance and cards. A trip then warns you if one runs out too soon."
          />
        }
        ListFooterComponent={NoLockNote}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
