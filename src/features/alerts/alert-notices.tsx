import BellOff from "lucide-react-native/icons/bell-off";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { attempt } from "../../ui/sheets/dialogs";
import { presentSheet } from "../../ui/sheets/present";
import { Text } from "../../ui/text";
import { useApp } from "../shell/app-context";
import { useAlertStatus } from "./use-alert-keeper";

// No page may open a browser's settings, so it shows the way there.
const showWayToSettings = () =>
  presentSheet({ title: "Allow notifications" }, (close) => (
    <>
      <Text>Press the icon beside the address, open this site’s settings, and allow Notifications.</Text>
      <Text>If the app is installed, allow them in your device’s Settings, under Notifications.</Text>
      <Text color="muted">An iPhone or iPad shows them only for an app that is on the Home Screen.</Text>
      <Button kind="secondary" label="Done" onPress={close} />
    </>
  ));

/** Says why alerts will not fire, if so, and leads to the cure. */
export function AlertTrouble({ hasAlerts }: { hasAlerts: boolean }) {
  const { notifications } = useApp();
  const { permission, failure, keeper } = useAlertStatus();
  if (!keeper) return null;
  const openSettings = async () => {
    await (notifications.openSettings?.() ?? showWayToSettings());
    await keeper.check();
  };
  // Before the first alert there is nothing to ask for.
  if (permission === "denied" || (permission === "undetermined" && hasAlerts))
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        detail="Alerts are saved, but blocked until you allow notifications."
        action={
          permission === "denied"
            ? { label: "Open settings", onPress: () => attempt(openSettings) }
            : { label: "Allow notifications", onPress: () => attempt(keeper.askPermission) }
        }
      />
    );
  if (!failure) return null;
  const retry = { label: "Retry", onPress: keeper.check };
  return <Banner tone="danger" title="Some alerts could not be set" detail={failure} action={retry} />;
}

export function BrowserNote({ onAddToCalendar }: { onAddToCalendar(): void }) {
  if (useApp().notifications.firesWhenClosed) return null;
  return (
    <Banner
      title="No alerts while this app is closed"
      detail="A browser cannot fire them then. Your calendar can."
      action={{ label: "Add to calendar", onPress: onAddToCalendar }}
    />
  );
}
