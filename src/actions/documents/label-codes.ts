import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { codeKeyOf } from "../../domain/documents/code-key";
import type { PreparedCode } from "../../domain/documents/prepared";
import type { TicketLabel } from "../../domain/records/attachment";
import type { Barcode } from "../../domain/tickets/barcode";
import type { FoundCode } from "../../ports/document-engine";
import { describeCode } from "../../readers/describe-code";

export interface PlacedCode extends FoundCode {
  /** Index of the page, or of the pass, that carries it. */
  at: number;
}

const RANK = { knownTicket: 0, likelyTicket: 1, linear: 2, advert: 3 };

function rankOf({ format, bytes }: Barcode): number {
  if (describeCode({ format, bytes }).isTicket) return RANK.knownTicket;
  if (format === "code128") return RANK.linear;
  const text = String.fromCharCode(...bytes);
  // Some tickets are links too, but theirs hold a long serial number.
  const hasSerial = (text.match(/[a-z\d]{12,}/gi) ?? []).some((word) => /\d.*\d/.test(word));
  return /^(https?:\/\/|www\.)/i.test(text) && !hasSerial ? RANK.advert : RANK.likelyTicket;
}

/** Each distinct code that can be shown: tickets first, otherwise in the document's order. */
export function orderCodes(found: PlacedCode[]): PreparedCode[] {
  const distinct = new Map<string, { code: PreparedCode; rank: number }>();
  for (const { drawing, at, ...barcode } of found) {
    const key = codeKeyOf(barcode);
    if (!drawing || distinct.has(key)) continue;
    distinct.set(key, {
      code: { key, format: barcode.format, base64: toBase64(barcode.bytes), drawing, at },
      rank: rankOf(barcode),
    });
  }
  return [...distinct.values()].sort((a, b) => a.rank - b.rank).map(({ code }) => code);
}

export const labelCodes = (codes: PreparedCode[]): TicketLabel[] =>
  codes.map(({ key, format, base64 }) => {
    const { isTicket, ...description } = describeCode({ format, bytes: fromBase64(base64) });
    return { codeKey: key, ...description };
  });
