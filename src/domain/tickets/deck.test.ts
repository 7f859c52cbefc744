import { expect, test } from "vitest";
import { aFlight, anAttachment, anEvent, aTrip } from "../../../test/support/records";
import { captionOf, tripDeck } from "./deck";
import { isScannable, mainTicketId, ticketsFor } from "./ticket";

const OUT = { from: "BER", to: "LIS", number: "TP533" };
const BACK = { from: "LIS", to: "BER", number: "TP534" };
const pass = (traveler, seat, ...legs) => ({ codeKey: `${traveler} ${legs[0].from}`, traveler, seat, legs });
const returnFlight = (fields) =>
  aFlight({
    number: "TP534",
    origin: { name: "Lisbon", code: "LIS" },
    destination: { name: "Berlin", code: "BER" },
    startAt: "2027-05-14T09:00:00+02:00",
    endAt: undefined,
    ...fields,
  });

function captions(record, event) {
  const deck = tripDeck(record, { attachmentId: event?.ticketIds[0], eventId: event?.id });
  return deck.map((ticket) => captionOf(deck, ticket));
}

test("one PDF with both directions gives each flight its own passes first", () => {
  const tickets = [
    pass("Ada", "14A", OUT),
    pass("Ada", "3A", BACK),
    pass("Chidi", "14B", OUT),
    pass("Chidi", "3B", BACK),
  ];
  const record = aTrip({
    attachments: [anAttachment({ id: "passes", tickets })],
    events: [aFlight({ ticketIds: ["passes"] }), returnFlight({ ticketIds: ["passes"] })],
  });
  const out = ["1 of 2 · Ada · 14A", "2 of 2 · Chidi · 14B"];
  const back = ["1 of 2 · Ada · 3A", "2 of 2 · Chidi · 3B"];
  expect(captions(record, record.events[0])).toEqual([...out, ...back]);
  expect(captions(record, record.events[1])).toEqual([...back, ...out]);
});

test("the trip's other documents follow, each once, and its cover or a receipt only when that was opened", () => {
  const record = aTrip({
    coverAttachmentId: "cover",
    expenses: [{ receiptId: "receipt" }],
    attachments: ["cover", "receipt", "map", "voucher", "pass"].map((id) =>
      anAttachment({ id, fileName: id }),
    ),
    events: [anEvent({ ticketIds: ["voucher", "pass"] }), aFlight({ ticketIds: ["pass"] })],
  });
  expect(captions(record)).toEqual(["pass", "voucher", "map"]);
  expect(tripDeck(record, { attachmentId: "cover" })).toHaveLength(4);
});

test("a pass for two legs shows each leg's seat", () => {
  const record = aTrip({
    attachments: [anAttachment({ id: "pass", tickets: [pass("Ada", "14A", OUT, { ...BACK, seat: "3F" })] })],
    events: [aFlight({ ticketIds: ["pass"] }), returnFlight({ ticketIds: ["pass"] })],
  });
  expect(record.events.map((event) => captions(record, event))).toEqual([["Ada · 14A"], ["Ada · 3F"]]);
});

test.each([
  ["a codeshare's number", { number: "LH6954" }],
  [
    "only a number, typed with a space and a zero",
    { number: "tp 0534", origin: undefined, destination: undefined },
  ],
  ["nothing but a title", { number: undefined, origin: undefined, destination: undefined }],
])("a flight with %s still gets its own pass", (_, fields) => {
  const record = aTrip({
    attachments: [
      anAttachment({ id: "passes", tickets: [pass("Ada", "14A", OUT), pass("Ada", "3A", BACK)] }),
    ],
    events: [aFlight(), returnFlight({ ticketIds: ["passes"], ...fields })],
  });
  expect(ticketsFor(record, record.events[1]).map(({ seat }) => seat)).toEqual(["3A"]);
});

test("neither the outbound pass nor the advert beside it is offered for the return", () => {
  const record = aTrip({
    attachments: [anAttachment({ id: "pass", tickets: [pass("Ada", "14A", OUT), { codeKey: "advert" }] })],
    events: [aFlight(), returnFlight({ ticketIds: ["pass"] })],
  });
  expect(ticketsFor(record, record.events[1]).filter(isScannable)).toEqual([]);
});

test("a through rail ticket serves the legs that it does not name", () => {
  const leg = (from, to) =>
    anEvent({ type: "train", origin: { name: from }, destination: { name: to }, ticketIds: ["rail"] });
  const record = aTrip({
    attachments: [
      anAttachment({ id: "rail", tickets: [pass("Ada", undefined, { from: "KÖLN HBF", to: "Wien Hbf" })] }),
    ],
    events: [leg("Köln Hbf", "Frankfurt"), leg("Frankfurt", "Passau"), leg("Passau", "Wien Hbf")],
  });
  for (const event of record.events) expect(ticketsFor(record, event).filter(isScannable)).toHaveLength(1);
});

test("an event opens on its boarding pass, not on the link or confirmation attached before it", () => {
  const record = aTrip({
    attachments: [
      anAttachment({ id: "link", kind: "url" }),
      anAttachment({ id: "confirmation", tickets: [{ codeKey: "get our app" }] }),
      anAttachment({ id: "pass", tickets: [pass("Ada", "14A", OUT)] }),
    ],
    events: [aFlight({ ticketIds: ["link", "confirmation", "pass"] })],
  });
  expect(mainTicketId(record, record.events[0])).toBe("pass");
});

test("the event's seat stands in for a lone traveler, and not for a party", () => {
  const seats = (...tickets) => {
    const record = aTrip({
      attachments: [anAttachment({ id: "pass", tickets })],
      events: [aFlight({ seat: "9C", ticketIds: ["pass"] })],
    });
    return ticketsFor(record, record.events[0]).map(({ seat }) => seat);
  };
  expect(seats({ codeKey: "plain" })).toEqual(["9C"]);
  expect(seats(pass("Ada", undefined, OUT), pass("Chidi", undefined, OUT))).toEqual([undefined, undefined]);
});
