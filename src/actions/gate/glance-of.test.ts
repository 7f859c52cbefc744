import { createHash } from "node:crypto";
import { expect, test, vi } from "vitest";
import { bcbpOf } from "../../../test/support/booking-files";
import { aFlight, anEvent } from "../../../test/support/records";
import { restart } from "../../../test/support/test-app";
import { appWithTrip, attachTickets } from "../../../test/support/ticketed-trip";
import { aCode, boardingPkpass } from "../../../test/support/tickets";
import { cardAtGlance } from "../../domain/gate/glance";
import { GLANCE_KEY } from "../../domain/gate/glance-key";
import { ticketsFor } from "../../domain/tickets/ticket";
import { addDays } from "../../domain/time/dates";
import { deleteDocument } from "../documents/edit-documents";
import { loadPrepared } from "../documents/load-prepared";
import { setBearer } from "./edit-tickets";

const AT_THE_GATE = "2027-05-10T10:00Z";

const appWith = (...events) => appWithTrip(events);

const attachPass = async (app, eventId, code) =>
  (await attachTickets(app, { "ticket.pkpass": boardingPkpass(code) }, eventId))[0];

async function firstPaint(app, when) {
  const text = await app.keyValues.get(GLANCE_KEY);
  return text && cardAtGlance(text, Date.parse(when));
}

test("the code appears 24 hours before the start, with no save in between", async () => {
  const app = await appWith(aFlight({ id: "flight" }));
  const { codes } = await loadPrepared(app, await attachPass(app, "flight"));
  expect(await firstPaint(app, "2027-05-09T10:44Z")).toMatchObject({
    card: { seat: "14A" },
    drawing: undefined,
  });
  expect((await firstPaint(app, "2027-05-09T10:45Z")).drawing).toEqual(codes[0].drawing);
  expect(await firstPaint(app, "2027-05-10T14:25Z")).toBeUndefined();
});

test("it follows an edit, a deleted ticket and a deleted trip", async () => {
  const app = await appWith(aFlight({ id: "flight" }));
  const attachment = await attachPass(app, "flight");
  await app.store.commit(({ trips }) => Object.assign(trips[0].events[0], { gate: "A7" }));
  expect((await firstPaint(app, AT_THE_GATE)).card.event.gate).toBe("A7");
  await deleteDocument(app, attachment);
  expect(await firstPaint(app, AT_THE_GATE)).toMatchObject({
    card: { hasTicket: false },
    drawing: undefined,
  });
  await app.store.commit(({ trips }) => trips.pop());
  expect(await app.keyValues.get(GLANCE_KEY)).toBeUndefined();
});

test("twenty dense rail codes are each there on their day, though the app stayed closed", async () => {
  const days = Array.from({ length: 20 }, (_, leg) => addDays("2027-06-01", leg));
  const app = await appWith(
    ...days.map((id) => anEvent({ id, type: "train", startAt: `${id}T09:00:00+01:00` })),
  );
  const payload = (day) => createHash("shake256", { outputLength: 600 }).update(day).digest();
  const drawings = [];
  for (const day of days) {
    const { codes } = await loadPrepared(app, await attachPass(app, day, aCode("aztec", payload(day))));
    drawings.push(codes[0].drawing);
  }
  const painted = await Promise.all(days.map((day) => firstPaint(app, `${day}T07:30Z`)));
  expect(painted.map(({ drawing }) => drawing)).toEqual(drawings);
  expect((await app.keyValues.get(GLANCE_KEY)).length).toBeLessThan(64_000);
}, 30_000);

test("it stays small with 10,000 events, is not rewritten by other saves, and moves on at launch", async () => {
  const daily = (_, day) => anEvent({ title: `Day ${day}`, startAt: addDays("2027-02-01", day) });
  const app = await appWith(...Array.from({ length: 10_000 }, daily));
  expect((await app.keyValues.get(GLANCE_KEY)).length).toBeLessThan(32_000);

  const writes = vi.spyOn(app.keyValues, "set");
  app.clock.advance(60_000);
  await app.store.commit(({ settings }) => Object.assign(settings, { homeCurrency: "JPY" }));
  expect(writes.mock.calls.map(([key]) => key)).not.toContain(GLANCE_KEY);

  const yearLater = "2028-02-01T12:00Z";
  expect(await firstPaint(app, yearLater)).toBeUndefined();
  app.clock.set(yearLater);
  expect((await firstPaint(await restart(app), yearLater)).card.event.title).toBe("Day 365");
}, 30_000);

test("a changed seat is kept for its own leg of a pass alone", async () => {
  const onward = {
    number: "TP1686",
    origin: { name: "Lisbon", code: "LIS" },
    destination: { name: "Funchal", code: "FNC" },
  };
  const app = await appWith(
    aFlight({ id: "flight" }),
    aFlight({ ...onward, startAt: "2027-05-10T19:00:00+02:00", endAt: undefined }),
  );
  const legs = [
    { from: "BER", to: "LIS", seat: "014A" },
    { from: "LIS", to: "FNC", seat: "002C" },
  ];
  const { id } = await attachPass(app, "flight", aCode("aztec", bcbpOf({ legs })));
  await app.store.commit(({ trips }) => trips[0].events[1].ticketIds.push(id));
  const [record] = app.store.library().trips;
  await setBearer(app, ticketsFor(record, record.events[1])[0], { traveler: " Mum ", seat: "9F" });
  expect((await firstPaint(app, AT_THE_GATE)).card).toMatchObject({ traveler: "Mum", seat: "14A" });
  expect((await firstPaint(app, "2027-05-10T15:00Z")).card).toMatchObject({ traveler: "Mum", seat: "9F" });
});

test.each(["{", "null", '{"version":2,"turns":[{"from":0,"until":9,"card":{}}]}'])(
  "%s is passed over",
  (text) => {
    expect(cardAtGlance(text, 1)).toBeUndefined();
  },
);
