import { expect, test } from "vitest";
import { zipOf } from "../../../test/support/booking-files";
import { importFiles, twoFlights } from "../../../test/support/itineraries";
import { anEvent } from "../../../test/support/records";
import { appWithTrip, attachTickets } from "../../../test/support/ticketed-trip";
import { aCode, boardingPkpass, ticketPdf } from "../../../test/support/tickets";
import { codeKeyOf } from "../../domain/documents/code-key";
import { isScannable, ticketsFor } from "../../domain/tickets/ticket";

const SEALED = ["7731-0", "7731-1", "7731-2", "7731-3"].map((serial) => aCode("qr", serial));
const ADVERT = aCode("qr", "https://example.com/app");

const ride = (day, [from, to], traveler = "Ada Okafor") => [
  `Passenger: ${traveler}`,
  "Train IC 721",
  `Departure: ${from}, ${day} May 2027, 09:30`,
  `Arrival: ${to}, ${day} May 2027, 12:43`,
];
const [OUT, BACK] = [
  ["Lisboa Oriente", "Porto Campanha"],
  ["Porto Campanha", "Lisboa Oriente"],
];
const pdfOf = (...pages) => ticketPdf(pages.map((lines, at) => ({ lines, codes: [ADVERT, SEALED[at]] })));

/** For each event, which of the sealed codes it shows. */
function shown(app) {
  const [record] = app.store.library().trips;
  return record.events.map((event) =>
    ticketsFor(record, event)
      .filter(isScannable)
      .map(({ label, traveler = "" }) =>
        `${SEALED.map(codeKeyOf).indexOf(label.codeKey)} ${traveler}`.trim(),
      ),
  );
}

async function shownAfterImport(files) {
  const app = await appWithTrip([]);
  await importFiles(app, files);
  return shown(app);
}

test("each train shows the codes of its own pages, with their travelers", async () => {
  const pages = ["Ada Okafor", "Chidi Okafor"].flatMap((name) => [ride(11, OUT, name), ride(13, BACK, name)]);
  expect(await shownAfterImport({ "tickets.pdf": await pdfOf(...pages) })).toEqual([
    ["0 Ada Okafor", "2 Chidi Okafor"],
    ["1 Ada Okafor", "3 Chidi Okafor"],
  ]);
});

test("the same train on two days has each day's code", async () => {
  const files = { "tickets.pdf": await pdfOf(ride(12, OUT), ride(11, OUT)) };
  expect(await shownAfterImport(files)).toEqual([["1 Ada Okafor"], ["0 Ada Okafor"]]);
});

test("an event typed with only a title and a day leads with that day's code, and keeps the other", async () => {
  const app = await appWithTrip([anEvent({ id: "home", type: "train", startAt: "2027-05-13" })]);
  await attachTickets(app, { "tickets.pdf": await pdfOf(ride(11, OUT), ride(13, BACK)) }, "home");
  expect(shown(app)).toEqual([["1 Ada Okafor", "0 Ada Okafor"]]);
});

test("a bundle of passes gives each evening its own", async () => {
  const pass = (at) =>
    boardingPkpass(SEALED[at], {
      relevantDate: `2027-05-1${at + 1}T20:00:00+01:00`,
      boardingPass: undefined,
      eventTicket: { primaryFields: [{ key: "event", label: "Event", value: "Fado festival" }] },
    });
  const files = { "festival.pkpasses": zipOf({ "1.pkpass": pass(0), "2.pkpass": pass(1) }) };
  expect(await shownAfterImport(files)).toEqual([["0"], ["1"]]);
});

test("the advert on a flight's confirmation is no boarding pass", async () => {
  const files = { "booking.pdf": await ticketPdf([{ lines: twoFlights().split("\n"), codes: [ADVERT] }]) };
  const app = await appWithTrip([]);
  await importFiles(app, files);
  const [record] = app.store.library().trips;
  expect(record.attachments[0].tickets).toHaveLength(1);
  expect(ticketsFor(record, record.events[0]).map(({ label }) => label)).toEqual([undefined]);
});
