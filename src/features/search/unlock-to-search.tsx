import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { lockOf } from "../../actions/lock/lock";
import { Button } from "../../ui/button";
import { attempt } from "../../ui/sheets/dialogs";
import { useIsLocked } from "../lock/use-lock";
import { useApp, useLibrary } from "../shell/app-context";

/** It is not given the query, so its presence cannot tell whether a guess was right. */
export function UnlockToSearch() {
  const app = useApp();
  const hasDocuments = useLibrary(({ vault }) => vault.documents.length > 0);
  if (!useIsLocked("documents") || !hasDocuments) return null;
  return (
    <Button
      kind="plain"
      icon={LockKeyhole}
      label="Unlock to search My documents"
      onPress={() => attempt(() => lockOf(app).unlock("Search My documents"))}
    />
  );
}
