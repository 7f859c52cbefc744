import { act, fireEvent, render } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";
import { routes } from "../../src/domain/routes";
import { aFlight, anAttachment, aTrip } from "../support/records";
import { launchApp, phone, press, screen, see, type } from "./support/launch-app";
import { CACHE, filesBelow, putFile } from "./support/native-disk";

const lisbon = () => aTrip({ id: "lisbon", events: [aFlight({ id: "flight", bookingRef: "K7Q2ZP" })] });

async function pickAirport(label, code, name) {
  await press(new RegExp(`^${label}`));
  await type("Airport code, city or name", code);
  await press(name);
}

/** Plays the native picker, which reads the traveler's choice in the zone that it was given. */
async function pickNatively(label, wallTime) {
  await press(label);
  const iosPicker = screen.UNSAFE_queryByType("RNDateTimePicker");
  const { timeZoneName, value, date = value } = iosPicker?.props ?? phone.dialog;
  expect(timeZoneName).toBe("UTC");
  const timestamp = Date.parse(`${wallTime}Z`);
  if (Platform.OS === "ios") {
    fireEvent(iosPicker, "change", { nativeEvent: { timestamp } });
    await press("Done");
  } else await act(async () => phone.dialog.choose(timestamp));
  return { openedAt: new Date(date).toISOString() };
}

it("starts from the real entry point, and drops the last run's copies", async () => {
  putFile(`${CACHE}DocumentPicker/passport.pdf`, [1]);
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("../../phone/index");
  const Root = register.mock.calls.find(([name]) => name === "main")[1]();
  render(<Root />);
  await screen.findByText("No trips yet", {}, { timeout: 150_000 });
  expect(filesBelow(CACHE)).toEqual([]);
});

it("goes from an empty app to a trip with a flight, and back to the list", async () => {
  const app = await launchApp();
  await see("No trips yet");
  await press("Add trip");
  await type("Destination", "Lisbon");
  await type("Start date", "10 May 2027");
  await type("End date", "14 May 2027");
  await press("Save");

  await press("Add event");
  await pickAirport("From", "BER", /Brandenburg/);
  await pickAirport("To", "LIS", /Humberto Delgado/);
  await pickNatively("Pick departure time", "2000-01-01T00:15");
  await type("Flight number", "TP533");
  await press("Save");
  await see("00:15");

  await press("Back");
  await see("Upcoming");
  expect((await app.stored()).trips).toMatchObject([
    { trip: { destination: "Lisbon" }, events: [{ number: "TP533", startAt: "2027-05-10T00:15:00+02:00" }] },
  ]);
});

it.each(["Asia/Kolkata", "America/Los_Angeles"])("keeps a picked 30 October in %s", async (timeZone) => {
  phone.timeZone = timeZone;
  const app = await launchApp({ trips: [lisbon()], path: routes.editTrip("lisbon") });
  const { openedAt } = await pickNatively("Pick end date", "2027-10-30T00:00");
  expect(openedAt).toMatch(/^2027-05-14/);
  await press("Save");
  expect((await app.stored()).trips[0].trip.endDate).toBe("2027-10-30");
});

it("opens an event from a link, and copies its reference", async () => {
  await launchApp({ trips: [lisbon()], path: routes.event("lisbon", "flight") });
  await press(/K7Q2ZP/);
  expect(phone.sent.copied).toEqual(["K7Q2ZP"]);
});

it("attaches a picked file, and shows it at full brightness", async () => {
  await launchApp({ trips: [lisbon()], path: routes.trip("lisbon") });
  await press("Documents", "tab");
  await press("Attach");
  phone.chosen = [{ name: "voucher.txt", bytes: Buffer.from("Room 12, breakfast included") }];
  await press(/^File/);
  await press(/^voucher/);
  await see("Room 12, breakfast included");
  expect(phone.brightness()).toBe(1);
});

it("opens Settings, with the region's currency", async () => {
  phone.locale.currencyCode = "CHF";
  await launchApp();
  await press("Settings");
  await see(/CHF/);
});

it.each(["traveldocs://expo-sharing", "file:///mock/document/Inbox/ticket.pdf", "content://mail/7"])(
  "does not take %s for a route",
  async (url) => {
    phone.url = url;
    await launchApp({ inbox: { onFiles: () => () => {} } });
    await press("Settings");
    await act(async () => phone.openUrl(url));
    await see("Home currency");
  },
);

it("follows the icon's shortcut to the next ticket", async () => {
  const ticket = anAttachment({ kind: "txt", fileName: "pass.txt", localPath: "files/pass.txt" });
  await launchApp({
    trips: [aTrip({ events: [aFlight({ ticketIds: [ticket.id] })], attachments: [ticket] })],
    prepare: ({ files }) => files.write(ticket.localPath, Buffer.from("Seat 12A")),
    path: routes.settings,
  });
  await act(async () => phone.tapShortcut("next-ticket"));
  await see("Seat 12A");
});

it("says so when a link leads nowhere", async () => {
  await launchApp({ path: "/nowhere" });
  await press("Go to trips");
  await see("No trips yet");
});
