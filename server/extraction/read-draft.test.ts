import fc from "fast-check";
import { expect, test } from "vitest";
import { AiDraft } from "../../src/domain/intake/ai-draft";
import { DRAFT } from "../../test/support/mock-providers";
import { readDraft } from "./read-draft";

const FERRY = {
  type: "other",
  kind: "ferry",
  title: "Helsinki to Tallinn",
  number: "7",
  origin: { name: "Helsinki", code: "HEL" },
  destination: { name: "Tallinn" },
  startAt: "2027-09-15T14:30:00",
  startTimeZone: "Europe/Helsinki",
  endAt: "2027-09-15T16:30",
  endTimeZone: "Europe/Tallinn",
  seat: "12A",
  bookingRef: "K7QX2M",
  locationText: "West Terminal",
  address: "Tyynenmerenkatu 14",
  cost: { amount: "39.9", currency: "EUR" },
  confidence: 0.8,
};

const answerWith = (changes) => JSON.stringify({ trip: {}, events: [{ ...FERRY, ...changes }] });
const eventFrom = (changes) => readDraft(answerWith(changes)).events[0];

test.each([
  ["alone", "%"],
  ["in a code fence", "Here is the draft:\n```json\n%\n```\nSafe travels!"],
  ["after reasoning", "<think>Perhaps {two} flights.</think>\n%"],
])("reads the minimal shape %s", (_name, wrapping) => {
  expect(readDraft(wrapping.replace("%", JSON.stringify(DRAFT)))).toEqual(DRAFT);
});

test.each([
  [{}, {}],
  [
    { seat: null, address: " ", destination: { name: "Tallinn", code: null } },
    { seat: undefined, address: undefined },
  ],
  [{ type: "Ferry", kind: null, number: 7, destination: "Tallinn" }, {}],
  [{ type: "train" }, { type: "train", kind: undefined }],
  [{ cost: { amount: 39.9, currency: "eur" } }, {}],
  [{ cost: { amount: "1.150,32", currency: "EUR" } }, { cost: undefined }],
  [{ cost: { amount: 0, currency: "EUR" } }, { cost: undefined }],
  [{ cost: { amount: 39.9, currency: "PTS" } }, { cost: undefined }],
  [{ startTimeZone: "europe/helsinki", endTimeZone: "Tallinn time" }, { endTimeZone: undefined }],
  [{ title: "Helsinki\n\u0000to  Tallinn", script: "alert(1)" }, {}],
  [{ title: "x".repeat(9000) }, { title: "x".repeat(500) }],
  [{ confidence: 95 }, { confidence: 0 }],
  [{ startAt: "2027-02-30T10:00" }, { startAt: "2027-02-30T10:00", confidence: 0 }],
  [{ startAt: null }, { startAt: "", confidence: 0 }],
])("keeps the booking and mends its details, case %#", (changes, expected) => {
  expect(eventFrom(changes)).toEqual({ ...FERRY, ...expected });
});

test("a model cannot add fields, pass for a sample or overfill the trip", () => {
  const trip = {
    destination: "x".repeat(200),
    startDate: "soon",
    endDate: "2027-05-14T12:00",
    confidence: 0.3,
    note: "hi",
  };
  expect(readDraft(JSON.stringify({ trip, events: [], sample: true }))).toEqual({
    trip: { destination: "x".repeat(80), endDate: "2027-05-14", confidence: 0.3 },
    events: [],
  });
});

test.each([
  ["half an answer", JSON.stringify(DRAFT).slice(0, -30)],
  ["another shape", '{"flights":[]}'],
  ["an empty event", '{"trip":{},"events":[{}]}'],
  ["too many events", JSON.stringify({ trip: {}, events: Array(101).fill(FERRY) })],
])("refuses %s", (_name, content) => {
  expect(() => readDraft(content)).toThrow("bad-draft");
});

test("whatever the details hold, the app accepts the draft", () => {
  const { type: _type, title: _title, startAt: _startAt, ...details } = FERRY;
  const detail = fc.oneof(
    fc.jsonValue(),
    fc.dictionary(fc.constantFrom("name", "code", "amount", "currency"), fc.jsonValue()),
  );
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...Object.keys(details)), detail), (changes) => {
      const sent = JSON.stringify(readDraft(answerWith(changes)));
      expect(AiDraft.allows(JSON.parse(sent))).toBe(true);
    }),
  );
});
