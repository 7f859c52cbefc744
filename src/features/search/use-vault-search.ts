import { useEffect, useMemo, useState } from "react";
import { readFileWords } from "../../actions/search/ready-search";
import { NO_VAULT } from "../../domain/backup/contents";
import { searchVault, type VaultHit, vaultCandidates } from "../../domain/vault/search-vault";
import { showError } from "../../ui/sheets/dialogs";
import { useIsLocked } from "../lock/use-lock";
import { useApp, useLibrary } from "../shell/app-context";

/** While it is locked, My documents is not looked at, so not even a count of hits can leak. */
export function useVaultSearch(needles: string[]): VaultHit[] {
  const app = useApp();
  const isLocked = useIsLocked("documents");
  const vault = useLibrary((library) => (isLocked ? NO_VAULT : library.vault));
  const [scanWords, setScanWords] = useState(() => new Map<string, string>());
  useEffect(() => {
    const words = new Map<string, string>();
    const keep = () => setScanWords((known) => new Map([...known, ...words]));
    readFileWords(app, vault.attachments, words).then(keep, showError);
  }, [app, vault]);
  const candidates = useMemo(() => vaultCandidates(vault), [vault]);
  return searchVault(candidates, needles, scanWords);
}
