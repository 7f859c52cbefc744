import { useLocalSearchParams } from "expo-router";
import { AlertEditorScreen } from "../../../../../../features/alerts/alert-editor-screen";
import { RouteEvent } from "../../../../../../features/trips/route-trip";

export default function AlertRoute() {
  const { alertId } = useLocalSearchParams<{ alertId: string }>();
  return (
    <RouteEvent>
      {(props) => <AlertEditorScreen {...props} alertId={alertId === "new" ? undefined : alertId} />}
    </RouteEvent>
  );
}
