import { expect, it } from "vitest";
import { aFlight, aTrip } from "../../../test/support/records";
import { testApp } from "../../../test/support/test-app";
import { deleteEvent } from "./delete-event";
import { createEvent, updateEvent } from "./save-event";

const stored = (app) => app.store.library().trips[0];

it("gives a new event its default alert, which goes when the event does", async () => {
  const app = await testApp({ trips: [aTrip({ id: "trip" })] });
  const id = await createEvent(app, "trip", aFlight({ ticketIds: ["deleted-meanwhile"] }), {
    withAlert: true,
  });
  expect(stored(app)).toMatchObject({
    events: [{ id, ticketIds: [] }],
    alerts: [{ fireAtUtc: "2027-05-10T08:45:00.000Z" }],
  });
  await deleteEvent(app, { id, tripId: "trip" });
  expect(stored(app)).toMatchObject({ events: [], alerts: [] });
});

it("remembers the traveler's edits, and drops a settlement only with its cost", async () => {
  const event = aFlight({
    costAmount: "100.00",
    costCurrency: "USD",
    settled: { amount: "93.10", currency: "EUR", by: "charge" },
  });
  const app = await testApp({ trips: [aTrip({ id: "trip", events: [event] })] });
  await updateEvent(app, event, { gate: "B14" });
  expect(stored(app).events[0]).toMatchObject({ editedFields: ["gate"], settled: event.settled });
  await updateEvent(app, event, { costAmount: "120.00" });
  expect(stored(app).events[0].settled).toBeUndefined();
});
