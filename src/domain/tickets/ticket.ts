import { isStay } from "../events/category";
import type { Attachment, TicketLabel } from "../records/attachment";
import type { TripEvent } from "../records/event";
import type { TripRecord } from "../records/library";
import { coveringFirst } from "./coverage";
import { type Leg, legFor } from "./leg-match";

export interface Bearer {
  traveler?: string;
  seat?: string;
}

/** One thing to show at a gate: one code of a document, or a document that has none. */
export interface Ticket extends Bearer {
  key: string;
  attachment: Attachment;
  label?: TicketLabel;
  event?: TripEvent;
  /** The one of the label's legs that `event` is. */
  leg?: Leg;
}

type TripContents = Pick<TripRecord, "events" | "attachments">;

export function ticketsIn(attachment: Attachment): Ticket[] {
  if (!attachment.tickets?.length) return [{ key: attachment.id, attachment }];
  return attachment.tickets.map((label) => ({
    key: `${attachment.id} ${label.codeKey}`,
    attachment,
    label,
    traveler: label.traveler,
    seat: label.seat,
  }));
}

/** A label's own seat is that of its first leg. */
export const isLaterLeg = ({ label, leg }: Ticket): boolean => leg !== undefined && leg !== label?.legs?.[0];

/** An advert's code beside another, or one that names no journey beside codes that do. */
function isSideCode({ attachment, label }: Ticket): boolean {
  const [main] = attachment.tickets ?? [];
  return label?.mayBeAdvert ? !main?.mayBeAdvert : !label?.legs?.length && Boolean(main?.legs?.length);
}

/** A show's only code may be a short link. That of a flight or a stay is an advert, so its pages are shown. */
function withoutLoneAdvert(attachment: Attachment, event: TripEvent): Ticket[] {
  const isAdvert = attachment.tickets?.[0]?.mayBeAdvert && (event.type === "flight" || isStay(event));
  return isAdvert ? [{ key: attachment.id, attachment }] : ticketsIn(attachment);
}

/** Its code is what a gate would scan. */
export const isScannable = (ticket: Ticket): boolean => ticket.label !== undefined && !isSideCode(ticket);

const RANK = { namesThisLeg: 0, scannable: 1, mayBeAdvert: 2, storedFile: 3, link: 4, sideCode: 5 };

function rankOf(ticket: Ticket): number {
  if (ticket.leg) return RANK.namesThisLeg;
  if (isScannable(ticket)) return ticket.label?.mayBeAdvert ? RANK.mayBeAdvert : RANK.scannable;
  if (ticket.label) return RANK.sideCode;
  return ticket.attachment.kind === "url" ? RANK.link : RANK.storedFile;
}

/** An event's tickets, best first, without the codes in its documents that are for another journey. */
export function ticketsFor({ events, attachments }: TripContents, event: TripEvent): Ticket[] {
  const matches = event.ticketIds
    .flatMap((ticketId) => attachments.find(({ id }) => id === ticketId) ?? [])
    .flatMap((attachment) => coveringFirst(withoutLoneAdvert(attachment, event), event, events))
    .map((ticket) => ({ ticket, leg: legFor(ticket.label?.legs ?? [], event, events) }));
  // A boarding pass is for its own flights alone. A rail ticket may cover legs that it does not name.
  const isExact = event.type === "flight" || matches.some(({ leg }) => typeof leg === "object");
  const tickets = matches
    .flatMap(({ ticket, leg }): Ticket[] => {
      if (leg === "elsewhere") return isExact ? [] : [{ ...ticket, event, seat: undefined }];
      const matched = { ...ticket, event, leg };
      return [isLaterLeg(matched) ? { ...matched, seat: leg?.seat } : matched];
    })
    .sort((a, b) => rankOf(a) - rankOf(b));
  // An event has one seat, which cannot be everyone's in a party.
  const [first, ...others] = tickets;
  const isParty = others.some(({ traveler }) => traveler && traveler !== first?.traveler);
  return first && !isParty ? [{ ...first, seat: first.seat ?? event.seat }, ...others] : tickets;
}

/** The document to open for an event: a boarding pass before the confirmation that was attached first. */
export const mainTicketId = (trip: TripContents, event: TripEvent): string | undefined =>
  ticketsFor(trip, event)[0]?.attachment.id ?? event.ticketIds[0];
