import { latin1toString } from "@exodus/bytes/single-byte.js";
import { unzlibSync } from "fflate";
import type { Finding } from "../../domain/intake/finding";
import { type IsoDate, makeDate } from "../../domain/time/dates";
import { tryParse } from "../../domain/try-parse";
import { textOf } from "../loose-json";
import { bitReader } from "./bit-reader";
import { company, numberOrText } from "./fcb-common-types";
import { readFcb } from "./fcb-ticket";
import { ascii, list, octets, range, sequence, unread } from "./packed-encoding";
import { type RailTicket, railLeg } from "./rail-ticket";
import { fullDatesIn, readRct2 } from "./rct2-ticket";
import { parseTicketLayout } from "./ticket-layout";

// The compressed records follow the issuer, its key, a signature whose size goes by version, and their length.
const RECORDS_START = new Map([
  ["OTI01", 68],
  ["#UT01", 68],
  ["#UT02", 82],
]);
const RECORD_HEADER_LENGTH = 12;
const RECORD_HEADER = /^(.{6})(\d\d)(\d{4})$/;
// The issuer, the ticket's key, and the day, month and year of issue.
const HEAD_RECORD = /^.{4}(.{20})(\d\d)(\d\d)(20\d\d)/;

const REFERENCE_IN_KEY = /^\w[\w-]+/;
const TICKET_IN_ORDER = /-\d$/;

function recordsIn(data: Uint8Array) {
  const records = new Map<string, { version: number; bytes: Uint8Array }>();
  for (let at = 0; at < data.length;) {
    const [, name = "", version, length] =
      RECORD_HEADER.exec(latin1toString(data.subarray(at, at + RECORD_HEADER_LENGTH))) ?? [];
    if (!(Number(length) >= RECORD_HEADER_LENGTH)) break;
    records.set(name, {
      version: Number(version),
      bytes: data.subarray(at + RECORD_HEADER_LENGTH, at + Number(length)),
    });
    at += Number(length);
  }
  return records;
}

/** A railway's own records have no common layout, but most spell out the first day of validity. */
function legFromOwnRecords(data: Uint8Array, issuedOn = ""): Finding[] {
  const start = fullDatesIn(latin1toString(data)).find((date) => date >= issuedOn);
  const reason = "The ticket's code is in its railway's own format, so this date is a guess.";
  return start ? [railLeg({}, {}, { start }, { about: "reading", reason })] : [];
}

/** UIC 918.3: signed, compressed records, of which the flexible content is preferred to the printed layout. */
export function readUic918(code: Uint8Array, today: IsoDate): RailTicket | undefined {
  const start = RECORDS_START.get(latin1toString(code.subarray(0, 5)));
  if (!start) return undefined;
  const data = tryParse(() => unzlibSync(code.subarray(start))) ?? new Uint8Array();
  const records = recordsIn(data);
  const [head, flexible, layout] = ["U_HEAD", "U_FLEX", "U_TLAY"].map((name) => records.get(name));
  const [, key = "", day, month, year] = HEAD_RECORD.exec(head ? latin1toString(head.bytes) : "") ?? [];
  const issuedOn = makeDate(Number(year), Number(month), Number(day));

  const content = flexible && tryParse(() => readFcb(flexible.bytes, flexible.version));
  const { standard, fields = [] } = layout ? parseTicketLayout(layout.bytes) : {};
  const printed = standard === "RCT2" ? readRct2(fields, today, issuedOn) : undefined;
  const legs = content?.legs.length
    ? content.legs
    : (printed?.legs ?? (content ? [] : legFromOwnRecords(data, issuedOn)));
  return {
    travelers: content?.travelers?.length ? content.travelers : printed?.travelers,
    legs: legs.map((leg) => ({
      ...leg,
      bookingRef: textOf(leg.bookingRef, REFERENCE_IN_KEY.exec(key)?.[0].replace(TICKET_IN_ORDER, "")),
    })),
  };
}

const unreadFields = (count: number): object =>
  Object.fromEntries(Array.from({ length: count }, (_, at) => [`unread${at}?`, unread]));

/** By the header's version, how many optional fields about keys and expiry follow the contents. */
const TRAILING_FIELD_COUNTS = new Map([
  ["U1", 5],
  ["U2", 9],
]);

/** UIC's newer envelope (IRS 90918-9, "DOSIPAS"), which is itself packed ASN.1. */
export function readUicDynamic(code: Uint8Array): RailTicket | undefined {
  const read = bitReader(code);
  const trailingCount = TRAILING_FIELD_COUNTS.get(
    sequence({ format: ascii, "signature?": unread })(read).format,
  );
  if (!trailingCount) return undefined;
  const signed = sequence({
    ...numberOrText("signer", company),
    "key?": range(0, 99_999),
    contents: list(sequence({ format: ascii, bytes: octets })),
    ...unreadFields(trailingCount),
  });
  const { contents } = sequence({ signed, "signature?": unread, "dynamic?": unread })(read).signed;
  const flexible = contents.find(({ format }) => format.startsWith("FCB"));
  return (flexible && readFcb(flexible.bytes, Number(flexible.format.slice(3)))) ?? { legs: [] };
}
