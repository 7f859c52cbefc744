import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Trash from "lucide-react-native/icons/trash";
import type { AppContext } from "../../actions/app-context";
import { deleteAllData } from "../../actions/backup/delete-all-data";
import { mayTouchVault } from "../../actions/lock/guarded";
import { hasChangesSinceBackup } from "../../domain/backup/reminder";
import { routes } from "../../domain/routes";
import { stampAt } from "../../domain/time/zones";
import { RowGroup, Section } from "../../ui/card";
import { Row } from "../../ui/row";
import { askText, attempt } from "../../ui/sheets/dialogs";
import { useSurroundings } from "../../ui/surroundings";
import { toast } from "../../ui/toast";
import { useApp, useLibrary } from "../shell/app-context";
import { backUp } from "./export-flow";
import { importExport } from "./import-flow";

const CONFIRMING_WORD = "DELETE";

async function restore(app: AppContext): Promise<void> {
  for (const file of await app.pickers.pickFiles()) await importExport(app, file);
}

async function askToDeleteAll(app: AppContext, lastBackup: string): Promise<void> {
  const typed = await askText({
    title: "Delete all data?",
    message: `Every trip, ticket, alert and setting is removed from this device, and so is My documents. This cannot be undone.\n\n${lastBackup}.`,
    field: { label: `Type ${CONFIRMING_WORD} to confirm`, autoCapitalize: "characters", autoCorrect: false },
    check: (text) =>
      text.trim().toUpperCase() !== CONFIRMING_WORD && `That is not the word ${CONFIRMING_WORD}`,
    confirmLabel: "Delete all data",
    destructive: true,
  });
  if (typed === undefined || !(await mayTouchVault(app, "Delete all data"))) return;
  await deleteAllData(app);
  router.dismissTo(routes.home);
  toast("All data deleted");
}

function useLastBackup(): string {
  const { format, timeZone } = useSurroundings();
  const lastExportAt = useLibrary(({ settings }) => settings.lastExportAt);
  const hasChanges = useLibrary(hasChangesSinceBackup);
  if (!lastExportAt) return "No backup has been made yet";
  const at = stampAt(Date.parse(lastExportAt), timeZone);
  return `Last backup: ${format.date(at)}, ${format.time(at)}${hasChanges ? ". There are changes since" : ""}`;
}

export function BackupSettings() {
  const app = useApp();
  const lastBackup = useLastBackup();
  return (
    <>
      <Section
        title="Backup"
        note="This device holds the only copy. A backup is one zip file with all trips, tickets, costs and settings, and My documents too. It is not encrypted, so keep it somewhere private."
      >
        <RowGroup>
          <Row
            icon={Archive}
            title="Back up everything"
            subtitle={lastBackup}
            onPress={() => attempt(() => backUp(app))}
          />
          <Row
            icon={ArchiveRestore}
            title="Restore from a backup"
            onPress={() => attempt(() => restore(app))}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon={Trash}
          title="Delete all data"
          color="danger"
          mark={null}
          onPress={() => attempt(() => askToDeleteAll(app, lastBackup))}
        />
      </RowGroup>
    </>
  );
}
