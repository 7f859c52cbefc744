import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { alertRoutes } from "../../domain/alerts/alert-routes";
import { alertState, storedInstant } from "../../domain/alerts/alert-time";
import { describeTime, describeTiming } from "../../domain/alerts/wording";
import type { Alert } from "../../domain/records/alert";
import type { TripEvent } from "../../domain/records/event";
import { stampAt } from "../../domain/time/zones";
import { Badge } from "../../ui/chips";
import { Row } from "../../ui/row";
import { useFormat } from "../../ui/surroundings";
import { useNow } from "../shell/app-context";

const LOOKS = {
  scheduled: { icon: Bell },
  fired: { icon: Bell, mark: <Badge label="Fired" /> },
  blocked: { icon: BellOff, mark: <Badge label="Blocked" tone="warning" /> },
  cancelled: { icon: BellOff, mark: <Badge label="Cancelled" /> },
};

export function AlertRow({ alert, event }: { alert: Alert; event: TripEvent }) {
  const zone = alert.timeZone;
  return (
    <Row
      {...LOOKS[alertState(alert, useNow())]}
      title={describeTiming(alert, event)}
      subtitle={describeTime({ at: stampAt(storedInstant(alert), zone), zone }, useFormat())}
      onPress={() => router.push(alertRoutes.edit(event, alert.id))}
    />
  );
}
