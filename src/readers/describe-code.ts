import type { Finding } from "../domain/intake/finding";
import type { TicketLabel } from "../domain/records/attachment";
import type { Barcode } from "../domain/tickets/barcode";
import type { IsoDate } from "../domain/time/dates";
import { boardingPassFindings } from "./boarding-pass/boarding-pass-findings";
import { parseBoardingPass } from "./boarding-pass/parse-boarding-pass";
import { parseRailCode } from "./rail/parse-rail-code";

export interface CodeDescription extends Omit<TicketLabel, "codeKey"> {
  /** Its contents are those of a boarding pass or a rail ticket. Any other code may still admit its holder. */
  isTicket: boolean;
}

// A description holds no dates, so any day in a leap year serves to read them by.
const ANY_DAY = "2028-07-01";

/** Whose a code is and for which flights, as far as its own contents say. */
export function describeCode({ bytes }: Barcode): CodeDescription {
  const pass = parseBoardingPass(bytes);
  if (pass) {
    const legs = pass.legs.map(({ from, to, number, seat }) => ({ from, to, number, seat }));
    return { isTicket: true, traveler: pass.traveler, seat: legs[0]?.seat, legs };
  }
  const rail = parseRailCode(bytes, ANY_DAY);
  if (!rail) return { isTicket: false };
  // No legs are given, since a rail ticket is also good on connections that its code does not list.
  const seats = rail.legs.flatMap(({ seat }) => seat ?? []);
  return { isTicket: true, traveler: rail.travelers?.[0], seat: seats.length === 1 ? seats[0] : undefined };
}

/** The legs in a boarding pass's or a rail ticket's code. */
export function codeFindings(bytes: Uint8Array, today: IsoDate): Finding[] {
  const pass = parseBoardingPass(bytes);
  if (pass) return boardingPassFindings(pass, today);
  const { legs = [], travelers } = parseRailCode(bytes, today) ?? {};
  return legs.map((leg) => ({ ...leg, travelers }));
}
