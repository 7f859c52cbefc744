import Archive from "lucide-react-native/icons/archive";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { isReminderSnoozed, snoozeReminder } from "../../actions/backup/snooze";
import { tripNeedingBackup } from "../../domain/backup/reminder";
import { IconButton } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { attempt } from "../../ui/sheets/dialogs";
import { useSurroundings } from "../../ui/surroundings";
import { useApp, useLibrary, useNow } from "../shell/app-context";
import { backUp } from "./export-flow";

export function BackupReminder() {
  const app = useApp();
  const now = useNow();
  const { today } = useSurroundings();
  const trip = useLibrary((library) => tripNeedingBackup(library, today, now));
  const [isSnoozed, setSnoozed] = useState(true);
  useEffect(() => void isReminderSnoozed(app).then(setSnoozed, () => setSnoozed(false)), [app]);
  if (!trip || isSnoozed) return null;

  function snooze() {
    setSnoozed(true);
    void attempt(() => snoozeReminder(app));
  }
  return (
    <RowGroup>
      <Row
        icon={Archive}
        title={trip.startDate > today ? "Back up before you leave" : "Back up your tickets"}
        subtitle="Your latest changes have no copy"
        onPress={() => attempt(() => backUp(app))}
        action={<IconButton icon={X} label="Remind me later" color="muted" onPress={snooze} />}
      />
    </RowGroup>
  );
}
