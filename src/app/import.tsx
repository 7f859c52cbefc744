import { useLocalSearchParams } from "expo-router";
import { ImportScreen } from "../features/intake/import-screen";

export default function ImportRoute() {
  return <ImportScreen {...useLocalSearchParams<{ tripId?: string; reviewId?: string }>()} />;
}
