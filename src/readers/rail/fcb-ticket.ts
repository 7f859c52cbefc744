import Big from "big.js";
import type { Doubt, Finding } from "../../domain/intake/finding";
import { addDays, type IsoDate } from "../../domain/time/dates";
import { dayOfYear } from "../infer-year";
import { textOf } from "../loose-json";
import { moneyOf, personName, seatInCoach } from "../spelling";
import { bitReader } from "./bit-reader";
import { type FcbVersion, fcbTicket } from "./fcb-schema";
import { atMinute, openDateDoubt, type RailTicket, railLeg, type Station } from "./rail-ticket";

type Document = NonNullable<NonNullable<ReturnType<ReturnType<typeof fcbTicket>>["documents"]>[number]>;
type Reservation = NonNullable<Document["reservation"]>;
type OpenTicket = NonNullable<Document["openTicket"]>;
type Route = NonNullable<OpenTicket["returnRoute"]>;

// The first two of the tables that a ticket can take its station numbers from are UIC's.
const UIC_STATION_TABLES = 2;

const VERSIONS: Record<number, FcbVersion> = { 1: 1, 13: 1, 2: 2, 3: 3 };

const LOCAL_TRAINS_DOUBT: Doubt = {
  about: "place",
  reason: "The stations are those of the whole ticket. Local trains may run before or after this one.",
};

function endsOf(route: Route, table = 0): [Station, Station] {
  const inUicTable = (number?: number) => (table < UIC_STATION_TABLES ? number : undefined);
  return [
    { name: route.fromName, code: inUicTable(route.fromNumber) ?? route.fromText },
    { name: route.toName, code: inUicTable(route.toNumber) ?? route.toText },
  ];
}

function reservedLeg(reservation: Reservation, issuedOn: IsoDate): Finding {
  const { departureDay = 0, daysUnderway = 0, arrivalMinute, places, brand } = reservation;
  const date = addDays(issuedOn, departureDay);
  const number = textOf(reservation.trainText, reservation.trainNumber);
  return railLeg(...endsOf(reservation, reservation.stationTable), {
    start: atMinute(date, reservation.departureMinute),
    end: arrivalMinute === undefined ? undefined : atMinute(addDays(date, daysUnderway), arrivalMinute),
    number: brand && number && /^\d/.test(number) ? `${brand} ${number}` : number,
    seat: seatInCoach(places?.printed ?? (places?.texts ?? places?.numbers)?.join(", "), places?.coach),
  });
}

/** The trains that a ticket is tied to. */
const linkedTrains = (route: Route | undefined, issuedOn: IsoDate): Finding[] =>
  (route?.regions ?? []).flatMap(({ trainLink }) =>
    trainLink
      ? railLeg(...endsOf(trainLink), {
          start: atMinute(addDays(issuedOn, trainLink.departureDay), trainLink.departureMinute),
          number: textOf(trainLink.trainText, trainLink.trainNumber),
        })
      : [],
  );

/** Where the trains name no stations, the ticket's own stand at the two ends. */
function between(from: Station, to: Station, trains: Finding[]): Finding[] {
  return trains.map((train, at) => {
    if (train.origin || train.destination) return train;
    const { start, number, startZone } = train;
    const leg = railLeg(
      at === 0 ? from : {},
      at === trains.length - 1 ? to : {},
      { start, number },
      LOCAL_TRAINS_DOUBT,
    );
    return { ...leg, startZone: startZone ?? leg.startZone };
  });
}

function openLegs(ticket: OpenTicket, issuedOn: IsoDate): Finding[] {
  const [from, to] = endsOf(ticket, ticket.stationTable);
  const start = addDays(issuedOn, ticket.validFromDay ?? 0);
  const { validDays = 0, tariffs } = ticket;
  // A day ticket for a region has a name in place of a route. A season ticket is no journey.
  const title =
    from.name || from.code || validDays > 1 ? undefined : (tariffs?.[0]?.description ?? "Day ticket");
  const wholeRoute =
    from.name || from.code || title ? [railLeg(from, to, { start, title }, openDateDoubt(validDays))] : [];
  const outbound = linkedTrains(ticket, issuedOn);
  const inbound = linkedTrains(ticket.returnRoute, issuedOn);
  return [...(outbound.length > 0 ? between(from, to, outbound) : wholeRoute), ...between(to, from, inbound)];
}

/** Reads a Flexible Content Barcode, whose version 1.3 is written 13 or 1. Throws when it is cut short. */
export function readFcb(bytes: Uint8Array, written: number): RailTicket | undefined {
  const version = VERSIONS[written];
  if (!version) return undefined;
  const { issue, party, documents = [] } = fcbTicket(version)(bitReader(bytes));
  const issuedOn = dayOfYear(issue.day)(issue.year);
  if (!issuedOn) return undefined;
  const legs = documents.flatMap((document) => {
    const { reservation, openTicket } = document ?? {};
    const { price = 0, referenceText, referenceNumber } = reservation ?? openTicket ?? {};
    const bookingRef = textOf(issue.bookingRef, referenceText, referenceNumber);
    const cost = moneyOf(
      new Big(price).div(10 ** (issue.currencyDigits ?? 2)).toFixed(),
      issue.currency ?? "EUR",
    );
    const own = reservation
      ? [reservedLeg(reservation, issuedOn)]
      : openTicket
        ? openLegs(openTicket, issuedOn)
        : [];
    return own.map((leg, at) => ({ ...leg, bookingRef, cost: at === 0 ? cost : undefined }));
  });
  const travelers = party?.travelers?.flatMap(
    ({ firstName = "", lastName = "" }) => personName(`${firstName} ${lastName}`) ?? [],
  );
  return { travelers, legs };
}
