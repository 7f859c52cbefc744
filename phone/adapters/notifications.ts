import * as Expo from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { Notifications, Permission } from "../../src/ports/notifications";

const CHANNEL_ID = "alerts";

/** Android keeps what the traveler changed of a channel, so declaring it again tells whether it is switched off. */
async function isChannelOff(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Expo.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Alerts",
    description: "Departures, check-ins and expiring documents",
    importance: Expo.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return channel?.importance === Expo.AndroidImportance.NONE;
}

async function permissionFrom(read: () => Promise<Expo.NotificationPermissionsStatus>): Promise<Permission> {
  // First, since Android 13 shows its prompt only once a channel exists.
  if (await isChannelOff()) return "denied";
  const { granted, canAskAgain } = await read();
  if (granted) return "granted";
  // Android's own status is "denied" even before it has asked.
  return canAskAgain ? "undetermined" : "denied";
}

export function phoneNotifications(): Notifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    firesWhenClosed: true,
    permission: () => permissionFrom(Expo.getPermissionsAsync),
    requestPermission: () =>
      permissionFrom(() =>
        Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
      ),
    openSettings: () => Linking.openSettings(),
    armedIds: async () =>
      (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async arm({ id, fireAt, title, body, path, isUrgent }) {
      await Expo.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          data: { path },
          sound: true,
          interruptionLevel: isUrgent ? "timeSensitive" : "active",
          priority: Expo.AndroidNotificationPriority.HIGH,
        },
        // The one trigger that stays at its instant when the device changes zone.
        trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    },
    cancel: Expo.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Expo.dismissAllNotificationsAsync();
    },
    onOpen(listener) {
      let lastOpenedId: string | undefined;
      function open(response: Expo.NotificationResponse | null) {
        if (response?.actionIdentifier !== Expo.DEFAULT_ACTION_IDENTIFIER) return;
        Expo.clearLastNotificationResponse();
        const { identifier, content } = response.notification.request;
        // The tap that launched the app can arrive both ways.
        if (identifier === lastOpenedId) return;
        lastOpenedId = identifier;
        if (typeof content.data?.path === "string") listener(content.data.path);
      }
      const subscription = Expo.addNotificationResponseReceivedListener(open);
      open(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
