import type { Finding } from "../../domain/intake/finding";
import { daysBetween, type IsoDate, makeDate } from "../../domain/time/dates";
import { firstSinceIssue, inferYear, type YearlyDay } from "../infer-year";
import { moneyOf, personName, seatInCoach, singleSpaced } from "../spelling";
import { openDateDoubt, type RailTicket, railLeg } from "./rail-ticket";
import type { LayoutField } from "./ticket-layout";

// Where UIC's RCT2 layout prints each thing. Issuers stray by a column or two.
const ROWS = { traveler: 0, validity: [2, 3], journeys: [6, 7], train: 8, price: 13 };
const COLUMNS = {
  departure: [0, 12],
  from: [12, 31],
  to: [31, 51],
  arrival: [51, 64],
  left: [0, 51],
  right: [51, 72],
  train: [0, 17],
  coach: [17, 31],
  seat: [31, 72],
} as const;

const DAY_AND_TIME = /^(\d\d)[./-](\d\d)(?:\S* ([01]\d|2[0-3])[.:h]([0-5]\d))?/;
const FULL_DATE = /(\d\d)[./](\d\d)[./](?:20)?(\d\d)/g;

export const fullDatesIn = (text: string): IsoDate[] =>
  [...text.matchAll(FULL_DATE)].flatMap(
    ([, day, month, year]) => makeDate(Number(`20${year}`), Number(month), Number(day)) ?? [],
  );

/** A field that runs across the ticket is split at its wide gaps. Stars fill what is left empty. */
const cellsOf = (fields: LayoutField[]): LayoutField[] =>
  fields.flatMap(({ row, column, text }) =>
    [
      ...text
        .replace(/\*|-+>/g, (filler) => " ".repeat(filler.length))
        .matchAll(/\d\d[.:/]\d\d\S*|\S+( (?!\d\d[.:/]\d\d)\S+)*/g),
    ].map((cell) => ({ row, column: column + cell.index, text: cell[0] })),
  );

function dayAndTime(text: string): { day: YearlyDay; time: string } {
  const [, day, month, hours, minutes] = DAY_AND_TIME.exec(text) ?? [];
  return {
    day: (year) => makeDate(year, Number(month), Number(day)),
    time: hours ? `T${hours}:${minutes}` : "",
  };
}

export function readRct2(fields: LayoutField[], today: IsoDate, issuedOn?: IsoDate): RailTicket {
  const cells = cellsOf(fields);
  const textAt = (row: number, [from, to]: readonly [number, number]) =>
    singleSpaced(
      cells
        .flatMap((cell) => (cell.row === row && cell.column >= from && cell.column < to ? cell.text : []))
        .join(" "),
    );

  const validity = ROWS.validity.map((row) => textAt(row, COLUMNS.left)).join(" ");
  const [validFrom, validUntil] = fullDatesIn(validity);

  const legAt = (row: number, isOutbound: boolean): Finding[] => {
    const [from, to] = [{ name: textAt(row, COLUMNS.from) }, { name: textAt(row, COLUMNS.to) }];
    if (!from.name || !to.name) return [];
    const departure = dayAndTime(textAt(row, COLUMNS.departure));
    const start = inferYear(departure.day, today, validFrom ?? issuedOn);
    if (!start) {
      if (!isOutbound || !validFrom) return [];
      return [
        railLeg(
          from,
          to,
          { start: validFrom },
          openDateDoubt(daysBetween(validFrom, validUntil ?? validFrom)),
        ),
      ];
    }
    const arrival = dayAndTime(textAt(row, COLUMNS.arrival));
    const arrivalDate = arrival.time && firstSinceIssue(arrival.day, start.date);
    const end = arrivalDate ? arrivalDate + arrival.time : undefined;
    return [railLeg(from, to, { start: start.date + departure.time, end }, start.doubt)];
  };

  const [first, ...others] = ROWS.journeys.flatMap((row, at) => legAt(row, at === 0));
  const [, digits, brand = ""] =
    /\b(\d{1,5})(?: ([A-Z]{1,4})\b| |$)/.exec(textAt(ROWS.train, COLUMNS.train)) ?? [];
  const figuresAt = (columns: readonly [number, number]) =>
    /\d+([ ,-]+\d+)*/.exec(textAt(ROWS.train, columns))?.[0];
  // Without a time of arrival the ticket is for no one train, and this row lists its route.
  const train =
    first?.end && digits
      ? {
          number: `${brand} ${digits}`.trim(),
          seat: seatInCoach(figuresAt(COLUMNS.seat), figuresAt(COLUMNS.coach)),
        }
      : {};
  const [, currency, price] = /\b([A-Z]{3}) ?(\d[\d.,]*)/.exec(textAt(ROWS.price, COLUMNS.right)) ?? [];
  const traveler = personName(textAt(ROWS.traveler, COLUMNS.right));
  return {
    travelers: traveler && !/\d/.test(traveler) ? [traveler] : undefined,
    legs: first ? [{ ...first, ...train, cost: moneyOf(price, currency) }, ...others] : [],
  };
}
