import { useLocalSearchParams } from "expo-router";
import { AlertEditorScreen } from "../../../../../../features/alerts/alert-editor-screen";

export default function AlertRoute() {
  const { tripId, eventId, alertId } =
    useLocalSearchParams<Record<"tripId" | "eventId" | "alertId", string>>();
  return (
    <AlertEditorScreen tripId={tripId} eventId={eventId} alertId={alertId === "new" ? undefined : alertId} />
  );
}
