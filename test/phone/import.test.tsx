import { act } from "@testing-library/react-native";
import { concert, twoFlights } from "../support/itineraries";
import { fakeBackend } from "../support/test-app";
import { launchApp, phone, press, see, type } from "./support/launch-app";

it("turns shared text and a shared file into one trip, through the review and its form", async () => {
  const app = await launchApp();
  await act(async () => phone.share({ text: twoFlights() }));
  await press("Edit TP533 BER → LIS");
  await type("Booking reference", "P4WD8N");
  await press("Done");
  await act(async () => phone.share({ name: "fado.ics", bytes: [...Buffer.from(concert())] }));
  await see("3 new events, 2 documents");
  await press("Create");
  await see("Add event");
  expect((await app.stored()).trips).toMatchObject([
    {
      trip: { destination: "Lisbon" },
      events: [{ bookingRef: "P4WD8N" }, { title: "Fado night" }, { number: "TP532" }],
      attachments: [{ fileName: "Shared text.txt" }, { fileName: "fado.ics" }],
    },
  ]);
});

it("waits for a connection and for consent before it asks the AI", async () => {
  const walk = { type: "event", title: "Walk around Rome", startAt: "2027-09-15T14:30:00", confidence: 0.3 };
  const extract = jest.fn(async () => ({ trip: {}, events: [walk] }));
  phone.online = false;
  await launchApp({ path: "import", backend: fakeBackend({ extract }) });
  await type("Itinerary text", "Ask giulia@example.com about Rome");
  await press("Read text");
  await press("Improve with AI");
  await see("AI import needs a connection");
  await act(async () => phone.setOnline(true));
  await see("Send");
  expect(extract).not.toHaveBeenCalled();
  await press("Send");
  await see("Check this");
  expect(extract.mock.calls[0][0]).toBe("Ask [e-mail] about Rome");
});
