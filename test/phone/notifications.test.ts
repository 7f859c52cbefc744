import { waitFor } from "@testing-library/react-native";
import { AndroidImportance } from "expo-notifications";
import { Platform } from "react-native";
import { phoneNotifications } from "../../phone/adapters/notifications";
import { center } from "./support/native-notifications";

const alert = {
  id: "alert@1",
  fireAt: Date.now() + 86_400_000,
  title: "LH717 HND → FRA",
  body: "Departure Mon 10 May, 08:00 Tokyo time",
  path: "/trips/t/events/e/ticket",
  isUrgent: true,
};

it("arms a time-sensitive notification for an instant, on a channel that interrupts", async () => {
  const notifications = phoneNotifications();
  expect(await notifications.permission()).toBe("undetermined");
  expect(await notifications.requestPermission()).toBe("granted");
  await notifications.arm(alert);
  const { content, trigger } = center.scheduled.get(alert.id);
  expect(trigger).toMatchObject({ type: "date", timestamp: alert.fireAt });
  expect(content).toMatchObject({
    title: alert.title,
    body: alert.body,
    sound: true,
    interruptionLevel: "timeSensitive",
  });
  expect(center.channels.get(trigger.channelId)?.importance).toBe(
    Platform.select({ android: AndroidImportance.HIGH }),
  );
});

it("replaces by id, and cancels one or all", async () => {
  const notifications = phoneNotifications();
  for (const id of ["a", "b", "a", "c"]) await notifications.arm({ ...alert, id });
  await notifications.cancel("b");
  expect(await notifications.armedIds()).toEqual(["a", "c"]);
  await notifications.cancelAll();
  expect(await notifications.armedIds()).toEqual([]);
});

it("takes a refusal for denied", async () => {
  center.answer = "denied";
  expect(await phoneNotifications().requestPermission()).toBe("denied");
});

if (Platform.OS === "android")
  it("takes a channel that was switched off for denied", async () => {
    const notifications = phoneNotifications();
    await notifications.requestPermission();
    for (const channel of center.channels.values()) channel.importance = AndroidImportance.NONE;
    expect(await notifications.permission()).toBe("denied");
  });

it("shows a notification that arrives in the foreground", async () => {
  await phoneNotifications().arm(alert);
  center.arriveInForeground(alert.id);
  await waitFor(() =>
    expect(center.shown.get(alert.id)).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true }),
  );
});

it("reports the tap that launched the app once, and later taps too", async () => {
  const notifications = phoneNotifications();
  await notifications.arm(alert);
  await notifications.arm({ ...alert, id: "later", path: "/documents/p" });
  const launchTap = center.tap(alert.id);
  const opened = [];
  const stop = notifications.onOpen((path) => opened.push(path));
  center.report(launchTap);
  stop();
  const stopAgain = notifications.onOpen((path) => opened.push(path));
  center.tap("later");
  stopAgain();
  expect(opened).toEqual([alert.path, "/documents/p"]);
});
