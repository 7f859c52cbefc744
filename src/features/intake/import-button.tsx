import Download from "lucide-react-native/icons/download";
import { Button } from "../../ui/button";
import { attempt } from "../../ui/sheets/dialogs";
import { importExport } from "../backup/import-flow";
import { useApp } from "../shell/app-context";

export function ImportButton() {
  const app = useApp();
  async function pickAndImport() {
    for (const file of await app.pickers.pickFiles()) await importExport(app, file);
  }
  return (
    <Button grow kind="secondary" icon={Download} label="Import" onPress={() => attempt(pickAndImport)} />
  );
}
