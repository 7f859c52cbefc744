import { latin1toString } from "@exodus/bytes/single-byte.js";
import type { ShortIssueDate } from "../infer-year";
import { LIMITS } from "../limits";
import { flightNumber, personName, withoutLeadingZeros } from "../spelling";

export interface BoardingLeg {
  bookingRef?: string;
  from: string;
  to: string;
  /** `LH717`. */
  number?: string;
  /** From 1 to 366. The code holds no year, time or zone. */
  dayOfYear?: number;
  seat?: string;
}

export interface BoardingPass {
  traveler?: string;
  legs: BoardingLeg[];
  issued?: ShortIssueDate;
}

// The layout of IATA Resolution 792: a header, then for each leg a fixed part and a tail of stated size.
const HEADER_LENGTH = 23;
const LEG_LENGTH = 37;
const HEADER = /^M([1-9])(.{20})./;
const LEG = /^(.{7})([A-Z]{3})([A-Z]{3})([A-Z\d]{2}[A-Z\d ])([\d ]{4}[A-Z\d ])([\d ]{3}).(.{4}).{6}(..)/;
const ISSUE_DATE = /^>.([\dA-F]{2})...(\d)(\d{3})/i;
// The issue date ends at this place in the fields that a pass carries once.
const ISSUE_DATE_END = 7;

const asDayOfYear = (digits: string) => {
  const day = Number(digits);
  return day >= 1 && day <= 366 ? day : undefined;
};

// Infants and standby travelers have a word such as INF or GATE here.
const asSeat = (field: string) =>
  /^0*[1-9]\d*[A-Z]$/.test(field.trim()) ? withoutLeadingZeros(field.trim()) : undefined;

function issueDateIn(tail: string): ShortIssueDate | undefined {
  const [, size = "0", yearDigit, day = ""] = ISSUE_DATE.exec(tail) ?? [];
  const dayOfYear = asDayOfYear(day);
  if (!dayOfYear || Number.parseInt(size, 16) < ISSUE_DATE_END) return undefined;
  return { lastDigitOfYear: Number(yearDigit), dayOfYear };
}

/** Nothing when the bytes are no IATA bar-coded boarding pass. */
export function parseBoardingPass(bytes: Uint8Array): BoardingPass | undefined {
  if (bytes.length > LIMITS.codeBytes) return undefined;
  const code = latin1toString(bytes);
  const [, legCount = "0", name = ""] = HEADER.exec(code) ?? [];
  const pass: BoardingPass = { traveler: personName(name), legs: [] };
  let at = HEADER_LENGTH;
  while (pass.legs.length < Number(legCount)) {
    // Some issuers trim the blank fields at the end.
    const match = LEG.exec(code.slice(at).padEnd(LEG_LENGTH));
    if (!match) break;
    const [, reference = "", from = "", to = "", carrier = "", flight = "", day = "", seat = "", size = ""] =
      match;
    pass.legs.push({
      bookingRef: reference.trim() || undefined,
      from,
      to,
      number: flightNumber(flight, carrier),
      dayOfYear: asDayOfYear(day),
      seat: asSeat(seat),
    });
    const tailStart = at + LEG_LENGTH;
    at = tailStart + (Number(`0x${size}`) || 0);
    pass.issued ??= issueDateIn(code.slice(tailStart, at));
  }
  return pass.legs.length > 0 ? pass : undefined;
}
