import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import type { AppContext } from "../../actions/app-context";
import { type Exported, sendBackup, sendTrip } from "../../actions/backup/export";
import { mayTouchVault } from "../../actions/lock/guarded";
import { tally } from "../../domain/backup/contents";
import { hasCosts, withoutCosts } from "../../domain/backup/without-costs";
import { plural } from "../../domain/plural";
import type { TripRecord } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Row, SwitchRow } from "../../ui/row";
import { showError } from "../../ui/sheets/dialogs";
import { presentSheet } from "../../ui/sheets/present";
import { withProgress } from "../../ui/sheets/progress";
import { Text } from "../../ui/text";
import { toast } from "../../ui/toast";

function ExportOptions({ record, onExport }: { record: TripRecord; onExport(withCosts: boolean): void }) {
  const [withCosts, setWithCosts] = useState(true);
  return (
    <>
      <Text color="muted">One zip file, to keep or to send to a companion who imports it in this app.</Text>
      <RowGroup>
        <Row
          title={record.trip.destination}
          subtitle={tally({ trips: [withCosts ? record : withoutCosts(record)] })}
        />
        {hasCosts(record) && (
          <SwitchRow
            title="Include costs"
            subtitle={
              withCosts ? "Prices, expenses, receipts and the budget" : "Prices printed on tickets still show"
            }
            value={withCosts}
            onChange={setWithCosts}
          />
        )}
      </RowGroup>
      <Button label="Export" icon={Share} onPress={() => onExport(withCosts)} />
    </>
  );
}

function report(exported: Exported | undefined, success: string): void {
  if (!exported) return;
  const { lostFiles } = exported;
  if (lostFiles.length === 0) return void toast(success);
  const cause = `Everything else is in the file. This device no longer has: ${lostFiles.join(", ")}.`;
  void showError(new Refusal(`${plural(lostFiles.length, "document")} could not be included`, cause));
}

export async function exportTrip(app: AppContext, record: TripRecord): Promise<void> {
  const withCosts = await presentSheet<boolean>({ title: "Export trip" }, (close) => (
    <ExportOptions record={record} onExport={close} />
  ));
  if (withCosts === undefined) return;
  const exported = await withProgress("Exporting", (task) =>
    sendTrip(app, record.trip.id, { ...task, withCosts }),
  );
  report(exported, "Export file made");
}

export async function backUp(app: AppContext): Promise<void> {
  if (!(await mayTouchVault(app, "Back up My documents"))) return;
  const exported = await withProgress("Backing up", (task) => sendBackup(app, task));
  // The system does not say whether the file was kept, so neither does this.
  const made =
    app.store.library().vault.documents.length > 0 ? "Backup made, with My documents in it" : "Backup made";
  report(exported, `${made}. Keep it somewhere private, off this device.`);
}
