import { act, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { phoneNotifications } from "../../phone/adapters/notifications";
import { reconcile } from "../../src/actions/alerts/reconcile";
import { routes } from "../../src/domain/routes";
import { aTokyoFlight, aTripWithAlerts } from "../support/alerts";
import { launchApp, phone, press, see } from "./support/launch-app";
import { center } from "./support/native-notifications";

// The system's side goes by the real clock, so the flight lies ahead of any day that this runs.
const aDistantFlight = () => aTokyoFlight({ startAt: "2077-05-10T08:00:00+09:00", endAt: undefined });
const armedTimes = () =>
  [...center.scheduled.values()].map(({ trigger }) => new Date(trigger.timestamp).toISOString());

it("blocks an alert, leads to the system's settings, and arms it on return", async () => {
  const record = aTripWithAlerts(aDistantFlight());
  center.answer = "denied";
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await launchApp({
    trips: [record],
    path: routes.event(record.trip.id, record.events[0].id),
    notifications: phoneNotifications(),
  });
  await press("Add alert");
  await see("06:00");
  await see("23:00");
  expect(center.status).toBe("undetermined");
  await press("Save");
  await see("Blocked");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();

  center.status = "granted";
  await act(async () => ["background", "active"].forEach(phone.setAppState));
  await waitFor(() => expect(armedTimes()).toEqual(["2077-05-09T21:00:00.000Z"]));
});

it("opens on the event whose alert was tapped while the app was not running", async () => {
  center.status = "granted";
  await launchApp({
    trips: [aTripWithAlerts(aDistantFlight(), 120)],
    notifications: phoneNotifications(),
    async prepare(app) {
      await reconcile(app, "granted", new Map());
      center.tap([...center.scheduled.keys()][0]);
    },
  });
  expect(await see("2 hours before departure")).toBeVisible();
});
