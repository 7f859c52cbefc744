import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { aFlight, aTrip } from "../../../test/support/records";
import { confirmed, flight, plansOf, reviewing } from "../../../test/support/reviews";
import { endsInOrder } from "../events/span";
import { isOutsideTrip } from "../events/whereabouts";
import { TripRecord } from "../records/library";
import { changesAnything } from "./plan";
import { withTripEdits } from "./review";

const OUT = flight("BER-LIS", "05-10T12:45", "05-10T15:25");
const BACK = flight("LIS-BER", "05-14T07:25", "05-14T11:55");
const SHOW = { type: "event", title: "Fado night", start: "2027-05-11T20:00", confidence: 0.9 };
const train = (from, to, start) => ({
  ...SHOW,
  type: "train",
  origin: { name: from },
  destination: { name: to },
  start,
});

const tripsFor = (findings, trips = []) => plansOf(reviewing(findings), trips).map(({ details }) => details);

describe("a new trip", () => {
  it.each([
    ["a return", [OUT, BACK], "Lisbon"],
    ["only the way home", [BACK], "Lisbon"],
    [
      "a day out",
      [flight("BER-MUC", "05-10T07:00", "05-10T08:10"), flight("MUC-BER", "05-10T19:00")],
      "Munich",
    ],
    [
      "a layover",
      [flight("BER-HEL", "05-10T11:00", "05-10T14:00"), flight("HEL-HND", "05-10T17:00")],
      "Tokyo",
    ],
    [
      "layovers both ways",
      [
        flight("BER-HEL", "05-10T11:00", "05-10T14:00"),
        flight("HEL-HND", "05-10T17:00", "05-11T12:00"),
        flight("NRT-DOH", "05-20T22:00", "05-21T04:00"),
        flight("DOH-BER", "05-22T08:00"),
      ],
      "Tokyo",
    ],
    ["another airport home", [OUT, flight("LIS-HAM", "05-14T07:25")], "Lisbon"],
    ["stations", [train("Berlin Hbf", "Hamburg-Altona", "2027-05-10T08:00")], "Hamburg"],
    ["a concert", [{ ...SHOW, address: "Rua Nova 12, 4000-110 Porto" }], "Porto"],
    ["a match in no known place", [{ ...SHOW, title: "Rovers v Porto" }], "Rovers v Porto"],
  ])("is named for where it goes, given %s", (_, findings, destination) => {
    expect(tripsFor(findings)).toMatchObject([{ destination }]);
  });

  it("takes its dates from the items that are kept, unless the traveler sets them", () => {
    const review = reviewing([OUT, BACK]);
    expect(plansOf(review)[0].details).toMatchObject({ startDate: "2027-05-10", endDate: "2027-05-14" });
    review.items[1].isRemoved = true;
    const [{ tripId, details }] = plansOf(review);
    expect(details.endDate).toBe("2027-05-10");
    const edits = { destination: "Portugal", endDate: "2027-05-30" };
    expect(confirmed(withTripEdits(review, tripId, edits))).toMatchObject([{ trip: edits, events: [{}] }]);
  });

  it("is made for each journey away from home", () => {
    const rome = [flight("BER-FCO", "05-17T09:00"), flight("FCO-BER", "06-28T09:00")];
    expect(tripsFor([...rome, OUT, SHOW, BACK])).toMatchObject([
      { destination: "Lisbon" },
      { destination: "Rome" },
    ]);
  });
});

describe("a stored trip", () => {
  const lisbon = aTrip({ events: [aFlight()] });
  const year = aTrip({ destination: "Sabbatical", startDate: "2027-01-01", endDate: "2027-12-31" });

  it("is suggested by its dates, and lends its zone to an item that has none, with a flag", () => {
    const [{ stored, steps }] = plansOf(reviewing([SHOW]), [year, lisbon]);
    expect(stored).toBe(lisbon);
    expect(steps).toMatchObject([
      { after: { startAt: "2027-05-11T20:00:00+01:00" }, reasons: ["Lisbon time was taken."] },
    ]);
  });

  it("stretches to hold a flight on the day after it, and not one a month later", () => {
    expect(tripsFor([flight("LIS-BER", "05-15T07:25")], [lisbon])).toMatchObject([
      { startDate: "2027-05-10", endDate: "2027-05-15" },
    ]);
    expect(confirmed(reviewing([flight("BER-LIS", "06-15T07:25")]), [lisbon])).toHaveLength(2);
  });

  const hotel = (address, start, end) => ({ ...SHOW, type: "hotel", title: "Hotel", address, start, end });
  const toParis = train("Berlin Hbf", "Paris Est", "2027-05-10T08:00");

  it.each([
    ["a flight and its hotel", [OUT], [hotel("Rua Nova 1, Lisbon", "2027-05-10", "2027-05-17")], 1],
    [
      "flights and their first hotel",
      [OUT, flight("LIS-BER", "05-30T07:25")],
      [hotel("Faro", "2027-05-10", "2027-05-12")],
      1,
    ],
    [
      "one hotel after another",
      [hotel("Faro", "2027-05-10", "2027-05-14")],
      [hotel("Porto", "2027-05-14", "2027-05-20")],
      1,
    ],
    ["the way out and the way back", [OUT], [flight("LIS-BER", "06-20T07:25")], 1],
    [
      "trains from two stations of a town",
      [toParis],
      [train("Paris Nord", "Bruxelles-Midi", "2027-05-14T09:00")],
      1,
    ],
    ["a return and the next trip", [OUT, BACK], [flight("BER-FCO", "05-18T09:00")], 2],
    ["only the way home and the next trip", [BACK], [flight("BER-FCO", "05-18T09:00")], 2],
    ["only the way out and the next trip", [OUT], [flight("BER-FCO", "05-18T09:00")], 2],
  ])("is continued or not, whichever comes first of %s", (_, one, other, count) => {
    expect(confirmed(reviewing(other), confirmed(reviewing(one)))).toHaveLength(count);
    expect(confirmed(reviewing(one), confirmed(reviewing(other)))).toHaveLength(count);
  });
});

it.each([
  ["03-28T02:30", "2027-03-28T03:30:00+02:00", "does not exist"],
  ["10-31T02:30", "2027-10-31T02:30:00+02:00", "comes twice"],
])("flags %s in Berlin, when the clocks change", (start, startAt, reason) => {
  const [{ steps }] = plansOf(reviewing([flight("BER-LIS", start)]));
  expect(steps).toMatchObject([{ after: { startAt }, reasons: [expect.stringContaining(reason)] }]);
});

describe("any findings", () => {
  const maybe = (...values) => fc.constantFrom(undefined, ...values);
  const wall = fc
    .tuple(
      fc.constantFrom("03-28", "05-10", "05-11", "10-31"),
      fc.constantFrom("", "T02:30", "T12:45", "T23:50"),
    )
    .map((parts) => parts.join(""));
  const details = fc.record({
    bookingRef: maybe("K7QX2M", "P4WD8N"),
    seat: maybe("14A", "20C"),
    cost: maybe({ amount: "318.40", currency: "EUR" }, { amount: "90", currency: "USD" }),
  });
  const flights = fc
    .tuple(
      fc.constantFrom("BER-LIS", "LIS-BER", "HND-EWR"),
      wall,
      fc.option(wall, { nil: undefined }),
      maybe("TP533", "TP9"),
      details,
    )
    .map(([route, start, end, number, fields]) => flight(route, start, end, { number, ...fields }));
  const visits = fc
    .tuple(
      fc.constantFrom("hotel", "event"),
      fc.constantFrom("Miradouro", "Fado night"),
      wall,
      maybe("Europe/Lisbon"),
      details,
    )
    .map(([type, title, start, startZone, fields]) => ({
      ...SHOW,
      type,
      title,
      start: `2027-${start}`,
      startZone,
      ...fields,
    }));
  const finding = fc.oneof(flights, visits);
  const findings = fc.array(finding, { minLength: 1, maxLength: 5 });

  it("give valid trips that hold their events, and remove none", () => {
    fc.assert(
      fc.property(findings, findings, (first, second) => {
        const before = confirmed(reviewing(first));
        const after = confirmed(reviewing(second), before);
        for (const record of after) {
          TripRecord.assert(JSON.parse(JSON.stringify(record)));
          expect(
            record.events.filter((event) => !endsInOrder(event) || isOutsideTrip(event, record.trip)),
          ).toEqual([]);
        }
        const idsOf = (trips) => trips.flatMap(({ events }) => events.map(({ id }) => id));
        expect(idsOf(after)).toEqual(expect.arrayContaining(idsOf(before)));
      }),
    );
  });

  it("change nothing when they come again", () => {
    fc.assert(
      fc.property(findings, finding, (earlier, later) => {
        const trips = confirmed(reviewing(earlier));
        expect(plansOf(reviewing(earlier), trips).filter(changesAnything)).toEqual([]);
        const updated = confirmed(reviewing([later]), trips);
        expect(plansOf(reviewing([later]), updated).filter(changesAnything)).toEqual([]);
      }),
    );
  });

  it("leave what the traveler edited or typed", () => {
    const own = {
      title: "To see Ada",
      startAt: "2027-05-10T13:10:00+02:00",
      seat: "1A",
      bookingRef: "K7QX2M",
    };
    const stored = aTrip({ events: [aFlight({ ...own, editedFields: ["startAt", "seat"] })] });
    fc.assert(
      fc.property(findings, (found) => {
        const record = confirmed(reviewing(found), [stored]).find(({ trip }) => trip.id === stored.trip.id);
        expect(record.events[0]).toMatchObject(own);
      }),
    );
  });
});
