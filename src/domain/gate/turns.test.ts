import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { anEvent, aTrip } from "../../../test/support/records";
import { DAY_MS, dateOf, HOUR_MS, MINUTE_MS } from "../time/dates";
import { stampAt } from "../time/zones";
import { claimOf } from "./claim";
import { nextClaim, turnsFrom } from "./turns";

/** "10 08:00" is 08:00 UTC on 10 May 2027, and "10" that day with no time. */
const stamp = (when) => `2027-05-${when.length > 2 ? `${when.replace(" ", "T")}:00+00:00` : when}`;

const made =
  (type) =>
  (title, start, end, fields = {}) =>
    anEvent({
      type,
      title,
      startAt: stamp(start),
      endAt: end && stamp(end),
      startTimeZone: "UTC",
      ticketIds: ["ticket"],
      ...fields,
    });
const [flight, train, hotel, outing] = ["flight", "train", "hotel", "event"].map(made);
const NO_TICKET = { ticketIds: [] };
const between = (from, to) => ({ origin: { name: from, code: from }, destination: { name: to, code: to } });

function expectCards(events, titleByMoment) {
  const trips = [aTrip({ events })];
  const shown = Object.keys(titleByMoment).map((when) => [
    when,
    nextClaim(trips, Date.parse(stamp(when)))?.event.title,
  ]);
  expect(Object.fromEntries(shown)).toEqual(titleByMoment);
}

describe("the Next card", () => {
  test("shows the coming event until its end", () =>
    expectCards([flight("Out", "10 08:00", "10 14:00"), flight("Back", "14 08:00", "14 14:00")], {
      "01 00:00": "Out",
      "10 13:59": "Out",
      "10 14:00": "Back",
      "14 14:00": undefined,
    }));

  test("goes to a connection when the leg before it lands", () =>
    expectCards([flight("Second", "10 10:00", "10 13:00"), flight("First", "10 08:00", "10 09:05")], {
      "10 09:04": "First",
      "10 09:05": "Second",
    }));

  test("keeps a train's ticket for the exit barrier, unless a connection waits", () =>
    expectCards(
      [
        train("Out", "10 08:00", "10 09:00"),
        train("On", "10 09:20", "10 10:00"),
        train("Back", "10 18:00", "10 22:00"),
      ],
      { "10 09:00": "On", "10 10:29": "On", "10 10:30": "Back", "10 22:29": "Back", "10 22:30": undefined },
    ));

  test("goes to a connection halfway when the landing is not known", () =>
    expectCards([train("First", "10 08:00"), train("Second", "10 09:00")], {
      "10 08:29": "First",
      "10 08:30": "Second",
    }));

  test.each([undefined, "10 08:50"])("keeps a departure that may be delayed, with the end %s", (end) =>
    expectCards(
      [
        flight("Hop", "10 08:00", end),
        hotel("Hotel", "10", "14"),
        outing("Coffee", "10 10:00", undefined, NO_TICKET),
      ],
      {
        "10 08:01": "Hop",
        "10 10:59": "Hop",
        "10 11:00": "Coffee",
        "10 13:00": "Hotel",
      },
    ),
  );

  test("shows a stay on the way to it, and what follows once checked in", () =>
    expectCards(
      [
        flight("Out", "10 08:00", "10 12:00"),
        hotel("Hotel", "10", "14"),
        outing("Fado", "12 20:00", "12 22:00"),
        flight("Back", "14 09:00", "14 13:00"),
      ],
      {
        "10 07:00": "Out",
        "10 12:30": "Hotel",
        "11 01:00": "Hotel",
        "11 09:00": "Fado",
        "12 22:00": "Back",
        "14 08:00": "Back",
      },
    ));

  test("keeps a stay when nothing else is near", () =>
    expectCards([hotel("Hotel", "10", "14"), flight("Next trip", "28 09:00")], {
      "13 12:00": "Hotel",
      "15 00:00": "Next trip",
    }));

  test("moves from one hotel to the next on the day", () =>
    expectCards([hotel("Lisbon", "10", "12"), hotel("Porto", "12", "14")], {
      "11 20:00": "Lisbon",
      "12 10:00": "Porto",
    }));

  test("lets an all-day event last its local day, around what has a time", () =>
    expectCards(
      [
        outing("Fair", "10", undefined, { startTimeZone: "America/New_York" }),
        train("Shuttle", "10 15:00", "10 18:00"),
      ],
      {
        "10 11:59": "Fair",
        "10 12:00": "Shuttle",
        "11 03:59": "Fair",
        "11 04:00": undefined,
      },
    ));

  test("does not let a plan without a ticket hide a boarding pass", () =>
    expectCards(
      [outing("Workshop", "10 09:00", "10 18:00", NO_TICKET), flight("Home", "10 19:00", "10 21:00")],
      {
        "10 08:00": "Workshop",
        "10 09:00": "Home",
      },
    ));

  test("shows the train home before a conference ends", () =>
    expectCards([outing("Conference", "08 09:00", "10 18:00"), train("Home", "10 17:00", "10 21:00")], {
      "10 09:00": "Conference",
      "10 14:00": "Home",
    }));

  test("orders boarding passes that tell no time by where they connect", () =>
    expectCards(
      [
        flight("Third", "10", undefined, { ...between("HEL", "HND"), startTimeZone: "Europe/Helsinki" }),
        flight("Second", "10", undefined, { ...between("FRA", "HEL"), startTimeZone: "Europe/Berlin" }),
        flight("First", "10", undefined, { ...between("LIS", "FRA"), startTimeZone: "Europe/Lisbon" }),
      ],
      { "09 20:00": "First", "10 06:00": "First" },
    ));

  test("goes by boarding times where passes tell no departure", () => {
    const boarding = (title, time) => flight(title, "10", undefined, { boardingAt: stamp(`10 ${time}`) });
    expectCards([boarding("Second", "11:30"), boarding("First", "07:30")], {
      "10 09:29": "First",
      "10 09:30": "Second",
      "10 23:59": "Second",
    });
  });

  test("starts a day trip that tells no times with the leg entered first", () =>
    expectCards(
      [
        flight("Out", "10", undefined, { ...between("LIS", "FRA"), startTimeZone: "Europe/Lisbon" }),
        flight("Back", "10", undefined, { ...between("FRA", "LIS"), startTimeZone: "Europe/Berlin" }),
      ],
      { "10 06:00": "Out" },
    ));

  test("goes to a connection that tells no time when its feeder lands", () =>
    expectCards(
      [
        flight("Second", "10", undefined, between("FRA", "HEL")),
        flight("First", "10 08:00", "10 10:00", between("LIS", "FRA")),
      ],
      {
        "10 02:00": "First",
        "10 10:00": "Second",
      },
    ));
});

describe("for any itinerary", () => {
  const FIRST = Date.parse("2027-03-25T00:00:00Z");
  const QUARTER_MS = 15 * MINUTE_MS;
  const moments = fc.nat(800).map((quarters) => FIRST + quarters * QUARTER_MS);
  const events = fc
    .record({
      type: fc.constantFrom("flight", "train", "hotel", "event"),
      zone: fc.constantFrom("Europe/Berlin", "Pacific/Kiritimati", "Pacific/Pago_Pago"),
      start: moments,
      quarters: fc.option(fc.nat(300)),
      isTimed: fc.boolean(),
      ticketIds: fc.constantFrom([], ["ticket"]),
      places: fc.shuffledSubarray(["BER", "LIS", "FRA"], { minLength: 2 }),
    })
    .map(({ type, zone, start, quarters, isTimed, ticketIds, places }) => {
      const at = (instant) => (isTimed ? stampAt(instant, zone) : dateOf(stampAt(instant, zone)));
      const endAt = quarters === null ? undefined : at(start + quarters * QUARTER_MS);
      return anEvent({
        type,
        ticketIds,
        startAt: at(start),
        startTimeZone: zone,
        endAt,
        ...between(...places),
      });
    });
  const forAnyMoment = (check) =>
    fc.assert(
      fc.property(fc.array(events, { maxLength: 8 }), moments, moments, (list, now, other) => {
        const record = aTrip({ events: list });
        const alive = record.events.map((event) => claimOf(record, event)).filter(({ until }) => until > now);
        check({ trips: [record], now, other, alive, shown: nextClaim([record], now) });
      }),
      { numRuns: 500 },
    );

  test("there is a card exactly while something is not over", () =>
    forAnyMoment(({ alive, shown }) => {
      if (alive.length === 0) expect(shown).toBeUndefined();
      else expect(alive.map(({ event }) => event)).toContain(shown.event);
    }));

  test("a stay never hides a departure whose code is due", () =>
    forAnyMoment(({ alive, shown, now }) => {
      const isDue = alive.some(({ role, start }) => role === "departure" && start - now <= DAY_MS);
      expect(isDue && shown.role === "stay").toBe(false);
    }));

  test("turns worked out in advance say what would be worked out on the spot", () =>
    forAnyMoment(({ trips, now, other }) => {
      const turn = turnsFrom(trips, now, 80).find(({ from, until }) => from <= other && other < until);
      if (turn || other >= now) expect(turn?.claim.event).toBe(nextClaim(trips, other)?.event);
    }));

  test("turns end, and do not go wrong, where a crowded library is no longer looked at", () => {
    const hourly = (_, hour) =>
      anEvent({ type: "train", startAt: stampAt(FIRST + hour * HOUR_MS, "UTC"), startTimeZone: "UTC" });
    const trips = [aTrip({ events: Array.from({ length: 400 }, hourly) })];
    const shown = turnsFrom(trips, FIRST, 400).map(({ claim }) => claim.event);
    expect(shown.length).toBeGreaterThan(100);
    expect(shown).toEqual(trips[0].events.slice(0, shown.length));
  });
});
