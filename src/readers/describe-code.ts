import { latin1toString } from "@exodus/bytes/single-byte.js";
import type { TicketLabel } from "../domain/records/attachment";
import type { Barcode } from "../domain/tickets/barcode";
import { parseBoardingPass } from "./boarding-pass/parse-boarding-pass";

export interface CodeDescription extends Omit<TicketLabel, "codeKey"> {
  /** Its contents are those of a boarding pass or a rail ticket. Any other code may still admit its holder. */
  isTicket: boolean;
}

/** Whose a code is and for which legs, as far as its own contents say. */
export function describeCode({ bytes }: Barcode): CodeDescription {
  const pass = parseBoardingPass(bytes);
  if (!pass) return { isTicket: latin1toString(bytes.subarray(0, 3)) === "#UT" };
  const legs = pass.legs.map(({ from, to, number, seat }) => ({ from, to, number, seat }));
  return { isTicket: true, traveler: pass.traveler, seat: legs[0]?.seat, legs };
}
