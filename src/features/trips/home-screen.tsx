import MapPinned from "lucide-react-native/icons/map-pinned";
import { Platform } from "react-native";
import { EmptyState } from "../../ui/empty-state";
import { useIsWide } from "../../ui/layout";
import { useScreenTitle } from "../../ui/navigation";
import { TripsScreen } from "./trips-screen";

const HAND_OVER =
  Platform.OS === "web" ? "drop a booking anywhere on this window" : "share a booking to this app";

/** On a wide window the list already stands in its own pane. */
export function HomeScreen() {
  useScreenTitle("Trips");
  if (!useIsWide()) return <TripsScreen />;
  return (
    <EmptyState
      icon={MapPinned}
      title="Where to next?"
      message={`Open a trip from the list, or ${HAND_OVER}.`}
    />
  );
}
