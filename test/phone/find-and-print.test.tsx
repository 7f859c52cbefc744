import { routes } from "../../src/domain/routes";
import { fakeSharing } from "../support/fake-exchange";
import { aFlight, aTrip } from "../support/records";
import { launchApp, press, see, type } from "./support/launch-app";

const trips = () => [aTrip({ id: "lisbon", events: [aFlight({ bookingRef: "K7QX2M" })] })];

it("finds an event by its reference", async () => {
  await launchApp({ trips: trips(), path: routes.search });
  await type("Search for", "k7qx");
  await press(/^TP533/);
  await see("Booking reference");
});

it("prints, sends and repeats a trip", async () => {
  const app = await launchApp({ trips: trips(), path: routes.trip("lisbon"), sharing: fakeSharing() });
  for (const item of ["Print itinerary", "Send as text", "Repeat on new dates"]) {
    await press("Trip actions");
    await press(item);
  }
  await type("New start date", "6 Dec 2027");
  await press("Repeat trip");
  await see(/Mon,? (6 Dec|Dec 6)/);
  expect(app.sharing.sent).toMatchObject({
    pages: [{ html: expect.stringContaining("K7QX2M") }],
    texts: [expect.stringContaining("TP533")],
  });
});
