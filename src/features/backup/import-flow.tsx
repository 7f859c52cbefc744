import { router } from "expo-router";
import IdCard from "lucide-react-native/icons/id-card";
import Luggage from "lucide-react-native/icons/luggage";
import Settings from "lucide-react-native/icons/settings";
import type { AppContext } from "../../actions/app-context";
import { importArchive, inspectArchive, type PendingImport } from "../../actions/backup/import";
import { mayTouchVault } from "../../actions/lock/guarded";
import { type Choice, settingsConflict } from "../../domain/backup/conflicts";
import { type Contents, isEmpty, tally } from "../../domain/backup/contents";
import { plural } from "../../domain/plural";
import { routes } from "../../domain/routes";
import type { IncomingFile } from "../../ports/pickers";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Inline } from "../../ui/layout";
import { Row } from "../../ui/row";
import { presentSheet } from "../../ui/sheets/present";
import { withProgress } from "../../ui/sheets/progress";
import { toast } from "../../ui/toast";
import { askAboutConflicts, confirmReplacing } from "./conflict-sheets";
import { namesOf } from "./names-of";

export { isExport } from "../../actions/backup/import";

async function choose(app: AppContext, pending: PendingImport): Promise<Choice | undefined> {
  const { conflicts, contents } = pending;
  if (conflicts.length === 0) return "skip";
  const choice = await askAboutConflicts(conflicts, contents);
  if (choice !== "replace") return choice;
  const isAllowed =
    conflicts.every(({ kind }) => kind === "trip") || (await mayTouchVault(app, "Replace My documents"));
  const atStake = [...conflicts, settingsConflict(app.store.library(), contents)];
  return isAllowed && (await confirmReplacing(atStake)) ? choice : choose(app, pending);
}

function Arrivals({ contents, onClose }: { contents: Contents; onClose(tripToOpen?: string): void }) {
  const { trips, vault, settings } = contents;
  const onlyTrip = trips.length === 1 ? trips[0]?.trip : undefined;
  const destinations = onlyTrip ? "" : namesOf(trips.map(({ trip }) => trip.destination));
  return (
    <>
      <RowGroup>
        {trips.length > 0 && (
          <Row
            icon={Luggage}
            title={onlyTrip?.destination ?? plural(trips.length, "trip")}
            subtitle={[destinations, tally(contents)].filter(Boolean).join("\n")}
          />
        )}
        {vault.documents.length > 0 && (
          <Row icon={IdCard} title="My documents" subtitle={plural(vault.documents.length, "document")} />
        )}
        {settings && <Row icon={Settings} title="Settings" subtitle="Home currency and default alert" />}
      </RowGroup>
      <Inline wrap gap="sm">
        <Button grow kind={onlyTrip ? "secondary" : "primary"} label="Done" onPress={() => onClose()} />
        {onlyTrip && <Button grow label="Open trip" onPress={() => onClose(onlyTrip.id)} />}
      </Inline>
    </>
  );
}

/** The whole import of an export, with its questions and its errors. Resolves to whether it went through. */
export async function importExport(app: AppContext, file: IncomingFile): Promise<boolean> {
  const pending = await withProgress("Checking the file", (task) => inspectArchive(app, file, task));
  const choice = pending && (await choose(app, pending));
  if (!pending || !choice) return false;
  const arrived = await withProgress("Importing", (task) => importArchive(app, pending, choice, task));
  if (!arrived) return false;
  if (isEmpty(arrived) && !arrived.settings) {
    toast("Nothing new to import");
    return true;
  }
  const tripId = await presentSheet<string>({ title: "Imported" }, (close) => (
    <Arrivals contents={arrived} onClose={close} />
  ));
  if (tripId) router.navigate(routes.trip(tripId));
  return true;
}
