import { expect, it, vi } from "vitest";
import { nodeEngine } from "../../../engine/node";
import { emailOf } from "../../../test/support/booking-files";
import { incomingFile } from "../../../test/support/fake-exchange";
import { importFiles, PACKING_LIST, reviewOf, twoFlights } from "../../../test/support/itineraries";
import { aFlight, aTrip } from "../../../test/support/records";
import { testApp } from "../../../test/support/test-app";
import {
  boardingPassCode,
  boardingPassPdf,
  boardingPkpass,
  FAMILY,
  longPdf,
} from "../../../test/support/tickets";
import { ORIGINALS_FOLDER } from "../../domain/documents/paths";
import { emptyReview, withSources } from "../../domain/intake/review";
import { Cancelled } from "../../domain/task";
import { ticketsFor } from "../../domain/tickets/ticket";
import { attachDocuments } from "../documents/attach-documents";
import { deleteEvent } from "../events/delete-event";
import { MAX_FILES_AT_ONCE, readAttached, readSources } from "./read-sources";
import { saveReview } from "./save-review";

const engine = nodeEngine();
const start = (trips = []) => testApp({ engine, trips });
const onlyTrip = (app) => {
  expect(app.store.library().trips).toHaveLength(1);
  return app.store.library().trips[0];
};
const ticketNames = ({ events, attachments }) =>
  events.map(({ ticketIds }) =>
    ticketIds.map((ticketId) => attachments.find(({ id }) => id === ticketId).fileName),
  );
const passOf = (traveler) => boardingPkpass(boardingPassCode(traveler));
const LOCK = { userPassword: "1984", ownerPassword: "issuer" };

it("saves an e-mail's trip, events, tickets, cost and alerts in one commit, and only once", async () => {
  const app = await start();
  const files = { "pass.pdf": await boardingPassPdf(), "terms.pdf": await longPdf(1) };
  const email = emailOf({ html: `<pre>${twoFlights()}</pre>`, files });
  const commits = vi.fn();
  app.store.subscribe(commits);
  await importFiles(app, { "booking.eml": email, "copy.pdf": files["pass.pdf"] });

  const record = onlyTrip(app);
  expect(commits).toHaveBeenCalledOnce();
  expect(record.trip).toMatchObject({
    destination: "Lisbon",
    startDate: "2027-05-10",
    endDate: "2027-05-14",
  });
  expect(record.events).toMatchObject([
    { number: "TP533", seat: "14A", costAmount: "318.40" },
    { number: "TP532" },
  ]);
  expect(ticketNames(record)).toEqual([["pass.pdf", "booking.eml"], ["booking.eml"]]);
  expect(record.attachments.map(({ fileName }) => fileName)).toEqual([
    "booking.eml",
    "pass.pdf",
    "terms.pdf",
  ]);
  expect(record.alerts).toHaveLength(2);

  await importFiles(app, { "renamed.eml": email });
  await importFiles(app, files);
  expect(onlyTrip(app)).toBe(record);
});

it.each([
  ["together", (first, second) => [{ ...first, ...second }]],
  ["one after the other", (first, second) => [first, second, first]],
])("makes one event with two tickets of two travelers' passes, %s", async (_, batches) => {
  const app = await start();
  for (const files of batches({ "a.pkpass": passOf(FAMILY[0]) }, { "b.pkpass": passOf(FAMILY[1]) }))
    await importFiles(app, files);
  const record = onlyTrip(app);
  expect(record.events).toMatchObject([{ seat: "14A, 14B" }]);
  expect(
    ticketsFor(record, record.events[0])
      .map(({ seat }) => seat)
      .sort(),
  ).toEqual(["14A", "14B"]);
});

it("lets a traveler's new pass take the place of their old one", async () => {
  const app = await start();
  await importFiles(app, { "a.pkpass": passOf(FAMILY[0]), "b.pkpass": passOf(FAMILY[1]) });
  await importFiles(app, { "upgrade.pkpass": passOf({ ...FAMILY[0], seat: "002A" }) });
  expect(onlyTrip(app).events).toMatchObject([{ seat: "14B, 2A" }]);
  expect(ticketNames(onlyTrip(app))).toEqual([["upgrade.pkpass", "b.pkpass"]]);
});

it("unlinks the pass of a rebooked flight, and is not turned back by the old confirmation", async () => {
  const app = await start();
  await importFiles(app, { "booking.txt": twoFlights(), "pass.pkpass": passOf(FAMILY[0]) });
  await importFiles(app, { "change.txt": twoFlights({ day: "9 May 2027", number: "TP539" }) });
  const record = onlyTrip(app);
  expect(record.trip.startDate).toBe("2027-05-09");
  expect(ticketNames(record)[0]).toEqual(["change.txt", "booking.txt"]);
  expect(record.attachments).toHaveLength(3);
  await importFiles(app, { "booking.txt": twoFlights() });
  expect(onlyTrip(app)).toBe(record);
});

it("asks once for the password that a family's PDFs share", async () => {
  const app = await start();
  const askPassword = vi.fn().mockResolvedValueOnce("wrong").mockResolvedValue("1984");
  const [a, b] = await Promise.all(
    [0, 1].map((at) => boardingPassPdf({ lock: LOCK, travelers: [FAMILY[at]] })),
  );
  await importFiles(app, { "a.pdf": a, "b.pdf": b }, { askPassword });
  expect(askPassword.mock.calls.map(([{ wasWrong }]) => wasWrong)).toEqual([false, true]);
  expect(onlyTrip(app).attachments).toMatchObject([
    { password: "1984", tickets: [{}] },
    { password: "1984" },
  ]);
});

it("saves an e-mail whose PDF stays locked", async () => {
  const app = await start();
  const files = { "locked.pdf": await boardingPassPdf({ lock: LOCK }) };
  await importFiles(app, { "booking.eml": emailOf({ html: `<pre>${twoFlights()}</pre>`, files }) });
  expect(ticketNames(onlyTrip(app))).toEqual([["booking.eml"], ["booking.eml"]]);
});

it("attaches a file without a booking to the next trip, and says why others are refused", async () => {
  const app = await start([aTrip()]);
  const review = await reviewOf(app, { "list.txt": PACKING_LIST, "setup.exe": "MZ", "empty.pdf": "" });
  expect(review.sources.map(({ problems }) => problems.join())).toEqual([
    "",
    expect.stringContaining("Allowed types"),
    expect.stringContaining("is empty"),
  ]);
  await saveReview(app, review);
  expect(onlyTrip(app)).toMatchObject({ events: [], attachments: [{ fileName: "list.txt" }] });
});

it("takes news from a file that was just attached to its event, without a second copy", async () => {
  const { trip, events, ...rest } = aTrip({ events: [aFlight({ seat: "30F" })] });
  const app = await start([{ trip, events, ...rest }]);
  const target = { holderId: trip.id, eventId: events[0].id };
  const { attached } = await attachDocuments(app, target, [incomingFile("pass.pkpass", passOf(FAMILY[0]))]);
  await saveReview(app, withSources(emptyReview(trip.id), await readAttached(app, attached)));
  expect(onlyTrip(app)).toMatchObject({
    events: [{ seat: "14A", ticketIds: [attached[0].id] }],
    attachments: [{}],
  });
});

it("leaves nothing behind when it is cancelled", async () => {
  const app = await start();
  const review = await reviewOf(app, { "booking.txt": twoFlights(), "pass.pkpass": passOf(FAMILY[0]) });
  const cancellation = new AbortController();
  const task = { signal: cancellation.signal, onProgress: (done) => done > 0 && cancellation.abort() };
  await expect(saveReview(app, review, task)).rejects.toThrow(Cancelled);
  await expect(reviewOf(app, { "booking.txt": twoFlights() }, task)).rejects.toThrow(Cancelled);
  expect([app.store.library().trips, await app.files.list(ORIGINALS_FOLDER)]).toEqual([[], []]);
});

it("saves nothing other than what was shown", async () => {
  const app = await start([aTrip({ events: [aFlight()] })]);
  const saving = saveReview(app, await reviewOf(app, { "booking.txt": twoFlights() }));
  await deleteEvent(app, onlyTrip(app).events[0]);
  await expect(saving).rejects.toThrow("Your trips changed meanwhile");
  expect(onlyTrip(app)).toMatchObject({ events: [], attachments: [] });
});

it("refuses more files than can be reviewed", async () => {
  const files = Array(MAX_FILES_AT_ONCE + 1).fill(incomingFile("list.txt", PACKING_LIST));
  await expect(readSources(await start(), files)).rejects.toThrow("Too many files");
});
