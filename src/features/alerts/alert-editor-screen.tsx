import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { deleteAlert, saveAlert } from "../../actions/alerts/edit-alerts";
import { addToCalendar } from "../../actions/calendar/add-to-calendar";
import { alertForm, alertFormRules, readAlertForm } from "../../domain/alerts/alert-form";
import { type AlertTiming, anchorOf, beforeStart } from "../../domain/alerts/alert-time";
import { alertsOf, hasUpcomingAlert } from "../../domain/alerts/event-alerts";
import { offeredPresets } from "../../domain/alerts/presets";
import { describeTime, momentName } from "../../domain/alerts/wording";
import { startOf } from "../../domain/events/span";
import { newId } from "../../domain/ids";
import type { Alert } from "../../domain/records/alert";
import { requireTrip } from "../../domain/records/library";
import { routes } from "../../domain/routes";
import { dateOf } from "../../domain/time/dates";
import { Button, IconButton } from "../../ui/button";
import { MomentFields } from "../../ui/fields/moment-fields";
import { useEditor } from "../../ui/fields/use-editor";
import { useLeaveGuard } from "../../ui/fields/use-leave-guard";
import { Column } from "../../ui/layout";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { attempt } from "../../ui/sheets/dialogs";
import { useFormat } from "../../ui/surroundings";
import { Heading, Text } from "../../ui/text";
import { useApp, useLibrary, useNow } from "../shell/app-context";
import { Missing } from "../shell/missing";
import type { EventProps } from "../trips/route-trip";
import { AlertTrouble, BrowserNote } from "./alert-notices";
import { FirePreview } from "./fire-preview";
import { ModeChips } from "./mode-chips";
import { OffsetField } from "./offset-field";
import { PresetChips } from "./preset-chips";

function AlertEditor({ record, event, alert }: EventProps & { alert?: Alert }) {
  const app = useApp();
  const now = useNow();
  const defaultOffset = useLibrary(({ settings }) => settings.defaultOffsetMinutes);
  // Chosen once, so that saving twice makes one alert.
  const [alertId] = useState(() => alert?.id ?? newId());
  const formOf = (timing: AlertTiming) => alertForm(timing, event, defaultOffset);
  const editor = useEditor(alertFormRules(event, app.clock.now), () =>
    formOf(alert ?? beforeStart(event, defaultOffset)),
  );
  const markSaved = useLeaveGuard(editor.hasEdits);
  const form = editor.values;
  const parent = routes.event(event.tripId, event.id);
  const anchor = anchorOf(form, event) ?? startOf(event);
  const moment = momentName(event, form.beforeEnd);

  function leave() {
    markSaved();
    goBack(parent);
  }
  const save = (afterwards?: () => Promise<void>) =>
    editor.submit(async (valid) => {
      await saveAlert(app, event, readAlertForm(valid, event).timing, alertId);
      await afterwards?.();
      leave();
    });
  const exportSaved = () => addToCalendar(app, requireTrip(app.store.library(), event.tripId), event);
  const remove = () => attempt(() => deleteAlert(app, event.tripId, alertId).then(leave));

  return (
    <Page
      title={alert ? "Edit alert" : "New alert"}
      parent={parent}
      actions={alert && <IconButton icon={Trash} label="Delete alert" color="danger" onPress={remove} />}
      footer={<Button grow label="Save" busy={editor.isSaving} onPress={save} />}
    >
      <Column>
        <Heading>{event.title}</Heading>
        <Text variant="small" color="muted">
          {moment} {describeTime(anchor, useFormat())}
        </Text>
      </Column>
      <AlertTrouble hasAlerts={hasUpcomingAlert(record, event.id, now)} />
      <FirePreview fireAt={readAlertForm(form, event).fireAt} eventZone={anchor.zone} />
      <ModeChips event={event} form={form} onChange={editor.change} />
      {form.mode === "offset" ? (
        <OffsetField label={`before ${moment.toLowerCase()}`} onSubmit={save} {...editor.field("offset")} />
      ) : (
        <MomentFields label="Alert" near={dateOf(event.startAt)} {...editor.field("moment")} />
      )}
      <PresetChips
        presets={offeredPresets(event, alertsOf(record, event.id), now)}
        onPick={({ timing }) => editor.change(formOf(timing))}
      />
      <BrowserNote onAddToCalendar={() => save(exportSaved)} />
    </Page>
  );
}

export function AlertEditorScreen({ record, event, alertId }: EventProps & { alertId?: string }) {
  // Kept as it was opened, so that deleting it does not flash "not found" on the way out.
  const [alert] = useState(() => alertsOf(record, event.id).find(({ id }) => id === alertId));
  return alertId && !alert ? (
    <Missing what="alert" />
  ) : (
    <AlertEditor record={record} event={event} alert={alert} />
  );
}
