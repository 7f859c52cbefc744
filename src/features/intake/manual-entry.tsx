import { router } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { routes } from "../../domain/routes";
import { Banner } from "../../ui/banner";

export const ENTER_BY_HAND = "Enter it manually";

export const enterByHand = (tripId?: string): void =>
  router.replace(tripId ? routes.newEvent(tripId) : routes.newTrip);

export function NeedsConnection({ onEnterByHand }: { onEnterByHand(): void }) {
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title="AI import needs a connection"
      detail="Reading on this device works without one."
      action={{ label: ENTER_BY_HAND, onPress: onEnterByHand }}
    />
  );
}
