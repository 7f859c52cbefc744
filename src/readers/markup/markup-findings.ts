import { type Doubt, type Finding, withDoubt } from "../../domain/intake/finding";
import { dateOf, hasTime, type IsoDate, timeOf } from "../../domain/time/dates";
import { checkBookingCount } from "../limits";
import { type LocalTime, localTime } from "../local-time";
import { moneyOf, personName, seatInCoach, seatInHall } from "../spelling";
import { statedFinding } from "../stated-finding";
import { datesIn, timesIn } from "../text/short-text";
import { THING_READERS } from "./reserved-things";
import { allItems, type SchemaItem, schemaItem } from "./schema-item";

interface Surroundings {
  today: IsoDate;
  /** The times of day in the visible text, which settle a time whose offset is not its place's. */
  printedTimes?: () => string[];
}

// schema.org and Gmail name some properties differently, and issuers mix the two.
const STARTS = [
  "departureTime",
  "checkinTime",
  "checkinDate",
  "pickupTime",
  "startTime",
  "startDate",
  "departureDay",
];
const ENDS = ["arrivalTime", "checkoutTime", "checkoutDate", "dropoffTime", "endTime", "endDate"];

const UNBOOKED_DOUBT: Doubt = {
  about: "reading",
  reason: "The file describes this, but holds no booking for it.",
};

const kindOf = ({ type }: SchemaItem) =>
  /(Event|Festival)$/.test(type)
    ? "Event"
    : type.replace(/(Reservation|Trip|Business)$/, "").replace("Hotel", "Lodging");

function seatOf(reservation: SchemaItem): string | undefined {
  const seat = reservation.item("reservedTicket").item("ticketedSeat");
  const [section, row, number] = [
    seat.text("seatSection") ?? reservation.text("venueSection"),
    seat.text("seatRow") ?? reservation.text("venueRow"),
    seat.text("seatNumber") ?? reservation.text("venueSeat", "airplaneSeat"),
  ];
  return kindOf(reservation) === "Train" ? seatInCoach(number, section) : seatInHall(number, row, section);
}

function bookingDetails(reservation: SchemaItem) {
  const ticket = reservation.item("reservedTicket");
  return {
    bookingRef: reservation.text("reservationNumber", "reservationId", "confirmationNumber"),
    travelers: reservation
      .items("underName")
      .flatMap(
        (person) =>
          personName(
            person.text("name") ?? `${person.text("givenName") ?? ""} ${person.text("familyName") ?? ""}`,
          ) ?? [],
      ),
    seat: seatOf(reservation),
    cost: [reservation, reservation.item("totalPrice"), ticket]
      .map((priced) => moneyOf(priced.text("totalPrice", "price"), priced.text("priceCurrency")))
      .find(Boolean),
    cancelled: /cancel/i.test(reservation.text("reservationStatus") ?? ""),
  };
}

/** For issuers that write "10/05/2027 8:00 PM" where ISO 8601 belongs. */
function spelledOutTime(text: string | undefined, today: IsoDate): LocalTime | undefined {
  if (!text) return undefined;
  const [[reading], [time]] = [datesIn(text, today), timesIn(text)];
  return reading && { wall: time ? `${reading.date}T${time}` : reading.date, doubt: reading.doubts[0] };
}

function findingsOf(
  thing: SchemaItem,
  reservation: SchemaItem,
  { today, printedTimes }: Surroundings,
): Finding[] {
  const facts = (THING_READERS.get(kindOf(reservation)) ?? THING_READERS.get(kindOf(thing)))?.(
    thing,
    reservation,
  );
  if (!facts) return [];
  const timeNamed = (names: string[], zone: string | undefined) => {
    const written = reservation.time(...names) ?? thing.time(...names);
    if (!written)
      return spelledOutTime(
        reservation.text(...names) ?? thing.text(...names),
        dateOf((reservation.time(...STARTS, ...ENDS) ?? thing.time(...STARTS, ...ENDS))?.wall ?? today),
      );
    // A system that has only the date of a stay or a visit writes midnight. In UTC that is also a concert's hour.
    const isOnlyDate =
      timeOf(written.wall) === "00:00" && (facts.type === "hotel" || !(facts.origin || written.isUtc));
    return localTime(isOnlyDate ? { wall: dateOf(written.wall) } : written, zone, {
      trustsInstant: false,
      printedTimes,
    });
  };
  const [start, boarding] = [STARTS, ["boardingTime"]].map((names) => timeNamed(names, facts.startZone));
  const end = timeNamed(ENDS, facts.endZone);
  const startWall = start?.wall ?? (boarding && dateOf(boarding.wall));
  if (!startWall) return [];
  const times = {
    start: startWall,
    startZone: start?.zone ?? facts.startZone,
    end: end?.wall,
    endZone: end?.zone ?? facts.endZone,
    boarding: boarding && hasTime(boarding.wall) ? boarding.wall : undefined,
  };
  return [
    statedFinding(
      { ...facts, ...times, ...bookingDetails(reservation) },
      start?.doubt ?? end?.doubt ?? boarding?.doubt,
    ),
  ];
}

/** The reservations in schema.org markup. */
export function markupFindings(json: unknown, surroundings: Surroundings): Finding[] {
  const items = allItems(json);
  const reserved = items
    .filter(({ type }) => type.endsWith("Reservation"))
    .flatMap((reservation) => reservation.items("reservationFor").map((thing) => ({ thing, reservation })));
  checkBookingCount(reserved.length);
  if (reserved.length > 0) {
    const whole = items.find(({ type }) => type === "ReservationPackage");
    return reserved
      .flatMap(({ thing, reservation }) => findingsOf(thing, reservation, surroundings))
      .map((finding) => ({
        ...finding,
        bookingRef: finding.bookingRef ?? (whole && bookingDetails(whole).bookingRef),
      }));
  }
  // A page about one concert is worth offering. A list of them is an advert.
  const [only, ...others] = items.filter((item) => THING_READERS.has(kindOf(item)));
  if (!only || others.length > 0) return [];
  return findingsOf(only, schemaItem({}), surroundings).map((finding) => withDoubt(finding, UNBOOKED_DOUBT));
}
