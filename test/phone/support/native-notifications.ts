// The Swift and Kotlin side of expo-notifications, with the rules that its source sets.
import { Platform } from "react-native";
import { signal } from "../../support/fake-device";

const isIos = Platform.OS === "ios";
const INTERRUPTION_LEVELS = ["passive", "active", "timeSensitive", "critical"];

const freshState = () => ({
  status: "undetermined",
  /** What the traveler answers when asked. */
  answer: "granted",
  channels: new Map(),
  scheduled: new Map(),
  /** How each notification that arrived in the foreground was shown. */
  shown: new Map(),
  lastResponse: null,
});

const responses = signal();
const arrivals = signal();

function delivered(identifier) {
  const { data, ...content } = center.scheduled.get(identifier).content;
  center.scheduled.delete(identifier);
  return {
    request: {
      identifier,
      content: { ...content, ...(isIos ? { data } : { dataString: JSON.stringify(data) }) },
    },
  };
}

export const center = {
  ...freshState(),
  reset: () => Object.assign(center, freshState()),
  arriveInForeground: (id) => arrivals.emit({ id, notification: delivered(id) }),
  tap(id) {
    const response = {
      actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
      notification: delivered(id),
    };
    center.report(response);
    return response;
  },
  report(response) {
    center.lastResponse = response;
    responses.emit(response);
  },
};

const emitterOf = (name, eventName, source) => ({
  __expo_module_name__: name,
  emit() {},
  addListener: (asked, listener) => ({ remove: asked === eventName ? source.subscribe(listener) : () => {} }),
});

async function getPermissionsAsync() {
  const granted = center.status === "granted";
  // Android answers "denied" whenever notifications are not enabled, also before it has asked.
  return {
    granted,
    status: isIos || granted ? center.status : "denied",
    canAskAgain: center.status !== "denied",
  };
}

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (center.status === "undetermined") center.status = center.answer;
      return getPermissionsAsync();
    },
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    async setNotificationChannelAsync(id, channel) {
      // An app cannot raise what the traveler has lowered.
      center.channels.set(id, { ...channel, ...center.channels.get(id) });
      return center.channels.get(id);
    },
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (isIos && !INTERRUPTION_LEVELS.includes(content.interruptionLevel))
        throw new Error("Unknown interruption level");
      if (trigger.timestamp > Date.now()) center.scheduled.set(identifier, { identifier, content, trigger });
      else if (isIos) throw new Error("Failed to schedule notification");
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...center.scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier) => void center.scheduled.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => center.scheduled.clear(),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => center.shown.clear() },
  ExpoNotificationsHandlerModule: {
    ...emitterOf("ExpoNotificationsHandlerModule", "onHandleNotification", arrivals),
    handleNotificationAsync: async (id, behavior) => void center.shown.set(id, behavior),
  },
  ExpoNotificationsEmitter: {
    ...emitterOf("ExpoNotificationsEmitter", "onDidReceiveNotificationResponse", responses),
    getLastNotificationResponse: () => center.lastResponse,
    clearLastNotificationResponse() {
      center.lastResponse = null;
    },
  },
};
