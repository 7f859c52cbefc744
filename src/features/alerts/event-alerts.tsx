import { router } from "expo-router";
import BellPlus from "lucide-react-native/icons/bell-plus";
import { useTransition } from "react";
import { saveAlert } from "../../actions/alerts/edit-alerts";
import { addToCalendar } from "../../actions/calendar/add-to-calendar";
import { alertRoutes } from "../../domain/alerts/alert-routes";
import {
  alertsOf,
  hasUpcomingAlert,
  MAX_ALERTS_PER_EVENT,
  TOO_MANY_ALERTS,
} from "../../domain/alerts/event-alerts";
import { offeredPresets } from "../../domain/alerts/presets";
import { RowGroup, Section } from "../../ui/card";
import { Row } from "../../ui/row";
import { attempt } from "../../ui/sheets/dialogs";
import { useApp, useNow } from "../shell/app-context";
import type { EventProps } from "../trips/route-trip";
import { AlertTrouble, BrowserNote } from "./alert-notices";
import { AlertRow } from "./alert-row";
import { PresetChips } from "./preset-chips";

/** The event screen's section: its alerts, and the ways to add one. */
export function EventAlerts({ record, event }: EventProps) {
  const app = useApp();
  const now = useNow();
  const [isAdding, startAdding] = useTransition();
  const alerts = alertsOf(record, event.id);
  const hasRoom = alerts.length < MAX_ALERTS_PER_EVENT;
  const isWaiting = hasUpcomingAlert(record, event.id, now);
  return (
    <Section title="Alerts" note={hasRoom ? undefined : `${TOO_MANY_ALERTS}.`}>
      {isWaiting && <AlertTrouble hasAlerts />}
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} event={event} />
        ))}
        {hasRoom && (
          <Row
            title="Add alert"
            icon={BellPlus}
            color="accent"
            mark={null}
            onPress={() => router.push(alertRoutes.add(event))}
          />
        )}
      </RowGroup>
      {hasRoom && (
        <PresetChips
          adds
          disabled={isAdding}
          presets={offeredPresets(event, alerts, now)}
          onPick={({ timing }) => startAdding(() => attempt(() => saveAlert(app, event, timing)))}
        />
      )}
      {isWaiting && <BrowserNote onAddToCalendar={() => attempt(() => addToCalendar(app, record, event))} />}
    </Section>
  );
}
