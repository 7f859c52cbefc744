import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import ScanText from "lucide-react-native/icons/scan-text";
import { routes } from "../../domain/routes";
import { Button } from "../../ui/button";
import { useApp } from "../shell/app-context";
import { receivePicked } from "./receive-files";

export function ImportButton() {
  const app = useApp();
  const pick = () => receivePicked(app, () => app.pickers.pickFiles());
  return <Button grow kind="secondary" icon={Download} label="Import" onPress={pick} />;
}

interface ItineraryButtonProps {
  /** The trip that the bookings join. */
  tripId?: string;
  /** The Import screen takes the place of this one. */
  replaces?: boolean;
}

export function ItineraryButton({ tripId, replaces }: ItineraryButtonProps) {
  const href = { pathname: routes.import, params: tripId ? { tripId } : {} };
  return (
    <Button
      kind="plain"
      icon={ScanText}
      label="Create from itinerary"
      onPress={() => (replaces ? router.replace(href) : router.push(href))}
    />
  );
}
