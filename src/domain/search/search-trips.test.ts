import fc from "fast-check";
import { expect, it } from "vitest";
import { aFlight, anAttachment, anEvent, aTrip } from "../../../test/support/records";
import { distinctWords, needlesOf, snippetOf } from "./matching";
import { nearestFirst, searchTrips } from "./search-trips";

const trips = [
  aTrip({
    id: "zurich",
    destination: "Zürich",
    note: "Key under the flowerpot",
    events: [
      aFlight({ id: "flight", bookingRef: "K7QX2M" }),
      anEvent({ id: "hotel", type: "hotel", title: "Löwen", address: "Bahnhofstraße 3" }),
    ],
    attachments: [anAttachment({ id: "scan", fileName: "билет.pdf", localPath: "scan" })],
  }),
  aTrip({
    id: "okinawa",
    destination: "沖縄旅行",
    events: [anEvent({ id: "inn", type: "hotel", title: "那覇ホテル", notes: "北京烤鸭餐厅" })],
  }),
];
const inside = new Map([["scan", distinctWords("Passenger: Łukasz Nowak\nEnglish breakfast")]]);
const found = (query, records = trips) =>
  Object.values(searchTrips(records, needlesOf(query), inside))
    .flat()
    .map(({ id }) => id);

it.each([
  ["ZURICH", ["zurich"]],
  ["flowerpot", ["zurich"]],
  ["qx2m", ["flight"]],
  ["tp 533", ["flight"]],
  ["strasse", ["hotel"]],
  ["zurich hotel", ["hotel"]],
  ["БИЛЕТ", ["scan"]],
  ["lukasz", ["scan"]],
  ["lis", ["flight"]],
  ["沖縄", ["okinawa"]],
  ["ほてる", ["inn"]],
  ["ﾎﾃﾙ", ["inn"]],
  ["烤鸭", ["inn"]],
  [".*", []],
])("finds %s in %j", (query, ids) => expect(found(query)).toEqual(ids));

it("finds any note by four or more of its letters, in either case", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zéüøñ東京0-9]{8,20}$/), fc.nat(4), (note, start) => {
      expect(found(note.slice(start, start + 4).toUpperCase(), [aTrip({ id: "trip", note })])).toEqual([
        "trip",
      ]);
    }),
  );
});

it("quotes the line that matched", () => {
  expect(snippetOf("Boarding pass\nPassenger:   Łukasz", needlesOf("lukasz"))).toBe("Passenger: Łukasz");
});

it("puts the nearest trips first", () => {
  const on = (date) => aTrip({ id: date, startDate: date, endDate: date });
  const sorted = nearestFirst(["2020-01-01", "2027-06-01", "2027-01-05"].map(on), "2027-01-07");
  expect(sorted.map(({ trip }) => trip.id)).toEqual(["2027-01-05", "2027-06-01", "2020-01-01"]);
});
