import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { codeKeyOf } from "../../domain/documents/code-key";
import type { PreparedCode } from "../../domain/documents/prepared";
import type { Finding } from "../../domain/intake/finding";
import type { TicketLabel } from "../../domain/records/attachment";
import type { Barcode } from "../../domain/tickets/barcode";
import type { IsoDate } from "../../domain/time/dates";
import type { FoundCode } from "../../ports/document-engine";
import { codeFindings, describeCode } from "../../readers/describe-code";
import { describeBeside } from "./describe-beside";

export interface PlacedCode extends FoundCode {
  /** Index of the page, or of the pass, that carries it. */
  at: number;
  /** Reads what that page or pass tells. */
  readBeside?(today: IsoDate): Promise<Finding[]>;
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
export async function orderCodes(found: PlacedCode[], today: IsoDate): Promise<PreparedCode[]> {
  const distinct = new Map<string, { placed: PlacedCode; code: PreparedCode; rank: number }>();
  for (const placed of found) {
    const { drawing, at, format, bytes } = placed;
    const key = codeKeyOf(placed);
    if (!drawing || distinct.has(key)) continue;
    distinct.set(key, {
      placed,
      code: { key, format, base64: toBase64(bytes), drawing, at },
      rank: rankOf(placed),
    });
  }
  const ranked = [...distinct.values()].sort((a, b) => a.rank - b.rank);
  // A boarding pass names its flights itself.
  const unnamed = ranked.filter(({ placed, rank }) => rank !== RANK.advert && !describeCode(placed).legs);
  const printed: Finding[][] = [];
  for (const { placed, code, rank } of unnamed.length > 1 ? unnamed : []) {
    const peers = unnamed.filter((other) => other.code.at === code.at && other.rank === rank);
    // A page past the reader's limits leaves its codes undescribed.
    const page = printed[code.at] ?? (await placed.readBeside?.(today).catch(() => [])) ?? [];
    printed[code.at] = page;
    code.beside = describeBeside(codeFindings(placed.bytes, today), page, peers.length === 1);
  }
  return ranked.map(({ code }) => code);
}

export const labelCodes = (codes: PreparedCode[]): TicketLabel[] =>
  codes.map(({ key, format, base64, beside }) => {
    const barcode = { format, bytes: fromBase64(base64) };
    const { traveler = beside?.traveler, seat = beside?.seat, legs } = describeCode(barcode);
    const mayBeAdvert = rankOf(barcode) === RANK.advert || undefined;
    return { codeKey: key, traveler, seat, legs, covers: beside?.covers, mayBeAdvert };
  });
