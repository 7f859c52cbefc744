import { addDays, type IsoDate } from "../../domain/time/dates";
import { issueDate } from "../infer-year";
import { seatInCoach, withoutLeadingZeros } from "../spelling";
import { type BitReader, bitReader } from "./bit-reader";
import { type Decoder, flag, list, sequence } from "./packed-encoding";
import { atMinute, openDateDoubt, type RailTicket, railLeg, type Station } from "./rail-ticket";

const CODE_LENGTH = 114;
const VERSION = 3;
const KINDS = { reservation: 1, open: 2, group: 3 };
const MINUTES_IN_DAY = 24 * 60;

const bits =
  (count: number): Decoder<number> =>
  (read) =>
    read(count);

/** Six bits a character, counted from the space. */
const letters =
  (count: number): Decoder<string> =>
  (read) =>
    String.fromCharCode(...list(bits(6), () => count)(read).map((letter) => letter + 32)).trim();

const numberedStations = sequence({ table: bits(4), from: bits(28), to: bits(28) });
const letteredStations = sequence({ from: letters(5), to: letters(5) });

function stations(read: BitReader): [Station, Station] {
  const { from, to } = (flag(read) ? letteredStations : numberedStations)(read);
  return [{ code: from }, { code: to }];
}

const header = sequence({
  version: bits(4),
  issuer: bits(14),
  key: bits(4),
  kind: bits(5),
  partyAndClass: bits(21),
  ticketNumber: letters(14),
  lastDigitOfYear: bits(4),
  dayOfYear: bits(9),
});
const reservation = sequence({
  subkind: bits(2),
  stations,
  day: bits(9),
  minute: bits(11),
  train: letters(5),
  coach: bits(10),
  seat: letters(3),
});
const openTicket = sequence({ includesReturn: flag, firstDay: bits(9), lastDay: bits(9), stations });

/** The Small Structured Barcode, version 3, of the EU's railway agency (TAP TSI B.12). */
export function readSmallStructured(code: Uint8Array, today: IsoDate): RailTicket | undefined {
  // Text that starts with a digit has the same first four bits, but no zero bytes.
  if (code.length !== CODE_LENGTH || !code.includes(0)) return undefined;
  const read = bitReader(code);
  const { version, kind, ticketNumber, ...issued } = header(read);
  const issuedOn = issueDate(issued, today);
  if (version !== VERSION || issued.lastDigitOfYear > 9 || !issuedOn) return undefined;
  const bookingRef = ticketNumber || undefined;
  if (kind === KINDS.reservation) {
    const { stations: ends, day, minute, train, coach, seat } = reservation(read);
    const date = addDays(issuedOn, day);
    const start = minute < MINUTES_IN_DAY ? atMinute(date, minute) : date;
    const number = withoutLeadingZeros(train) || undefined;
    return {
      legs: [railLeg(...ends, { start, number, seat: seatInCoach(seat, String(coach || "")), bookingRef })],
    };
  }
  if (kind !== KINDS.open && kind !== KINDS.group) return undefined;
  const { stations: ends, firstDay, lastDay } = openTicket(read);
  return {
    legs: [
      railLeg(...ends, { start: addDays(issuedOn, firstDay), bookingRef }, openDateDoubt(lastDay - firstDay)),
    ],
  };
}
