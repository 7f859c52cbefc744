import { router } from "expo-router";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useCallback, useEffect, useState } from "react";
import type { AppContext } from "../../actions/app-context";
import {
  acknowledgeRecovery,
  inspectStorage,
  recoverFiles,
  type StorageFindings,
  sendDamagedRecords,
} from "../../actions/backup/recover";
import { mayTouchVault } from "../../actions/lock/guarded";
import { plural } from "../../domain/plural";
import { routes } from "../../domain/routes";
import { Banner } from "../../ui/banner";
import { attempt, confirmDelete, type MenuItem, showMenu } from "../../ui/sheets/dialogs";
import { withProgress } from "../../ui/sheets/progress";
import { useApp } from "../shell/app-context";

const RECOVERIES = {
  "from-snapshot":
    "The app's storage was damaged, so its own safety copy was used. Check your latest changes.",
  "root-rebuilt":
    "The list of trips was damaged and has been rebuilt. Check their order and your latest changes.",
};

const deleting = (app: AppContext, what: string, discard: () => Promise<void>): MenuItem => ({
  label: "Delete",
  icon: Trash,
  destructive: true,
  async run() {
    if ((await confirmDelete(what)) && (await mayTouchVault(app, `Delete ${what}`))) await discard();
  },
});

const reviewDamaged = (app: AppContext, keys: string[]) =>
  showMenu("Damaged records", [
    {
      label: "Save as text",
      detail: "Times and booking references may still be readable",
      icon: Share,
      run: async () => (await mayTouchVault(app, "Save damaged records")) && sendDamagedRecords(app, keys),
    },
    deleting(app, plural(keys.length, "damaged record"), () => app.store.discard({ keys })),
  ]);

const reviewUnknown = (app: AppContext, paths: string[]) =>
  showMenu("Files without a trip", [
    {
      label: "Recover",
      detail: "Put them in a new trip, where you can open them",
      icon: ArchiveRestore,
      async run() {
        if (!(await mayTouchVault(app, "Recover files"))) return;
        const tripId = await withProgress("Recovering", (task) => recoverFiles(app, task));
        if (tripId) router.navigate(routes.tripDocuments(tripId));
      },
    },
    deleting(app, plural(paths.length, "file"), () => app.store.discard({ paths })),
  ]);

/** Tells of what went wrong in storage, and what can be done about it. Usually it draws nothing. */
export function StorageNotices() {
  const app = useApp();
  const [findings, setFindings] = useState<StorageFindings>();
  // Storage that cannot even be listed makes itself known at the next save.
  const inspect = useCallback(() => void inspectStorage(app).then(setFindings, () => {}), [app]);
  useEffect(inspect, [inspect]);
  const isShowing =
    findings && (findings.recovery || findings.damagedKeys.length + findings.unknownFiles.length > 0);
  // Another tab, or "Delete all data", may deal with what is shown.
  useEffect(() => (isShowing ? app.store.subscribe(inspect) : undefined), [app, inspect, isShowing]);
  if (!findings) return null;

  const { recovery, damagedKeys, unknownFiles } = findings;
  const action = (label: string, work: () => Promise<void>) => ({
    label,
    onPress: () => attempt(work).then(inspect),
  });
  return (
    <>
      {recovery && (
        <Banner
          title="Your trips were recovered"
          detail={RECOVERIES[recovery]}
          action={action("Got it", () => acknowledgeRecovery(app))}
        />
      )}
      {damagedKeys.length > 0 && (
        <Banner
          tone="warning"
          title={`${plural(damagedKeys.length, "damaged record")} set aside`}
          detail="Everything else opened. If a trip is missing, restore it from a backup in Settings."
          action={action("Review records", () => reviewDamaged(app, damagedKeys))}
        />
      )}
      {unknownFiles.length > 0 && (
        <Banner
          tone="warning"
          title={`Found ${plural(unknownFiles.length, "file")} without a trip`}
          detail="Tickets are kept even when their trip's record is lost."
          action={action("Review files", () => reviewUnknown(app, unknownFiles))}
        />
      )}
    </>
  );
}
