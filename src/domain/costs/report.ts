import type { Format } from "../format";
import type { Attachment } from "../records/attachment";
import type { TripRecord } from "../records/library";
import type { Cost } from "./cost";
import type { Pricing } from "./pricing";

export interface Report {
  record: TripRecord;
  costs: Cost[];
  pricing: Pricing;
  format: Format;
}

/** What follows the table. Tickets are asked for apart, since their codes may still be good for travel. */
export type Enclosures = "nothing" | "receipts" | "receipts-and-tickets";

export interface Enclosure {
  attachment: Attachment;
  /** The costs that it vouches for. */
  costs: Cost[];
}

export const reportName = ({ trip }: TripRecord): string => `Expenses ${trip.startDate} ${trip.destination}`;

/** In the order of the costs. A document that several share comes once. */
export function enclosuresOf(record: TripRecord, costs: Cost[], wanted: Enclosures): Enclosure[] {
  if (wanted === "nothing") return [];
  const attachments = new Map(record.attachments.map((attachment) => [attachment.id, attachment]));
  const enclosures = new Map<Attachment, Enclosure>();
  for (const cost of costs) {
    const ticketIds = (wanted === "receipts-and-tickets" && cost.event?.ticketIds) || [];
    for (const id of [cost.receiptId, ...ticketIds]) {
      const attachment = id && attachments.get(id);
      if (!attachment || attachment.kind === "url") continue;
      const enclosure = enclosures.get(attachment) ?? { attachment, costs: [] };
      enclosure.costs.push(cost);
      enclosures.set(attachment, enclosure);
    }
  }
  return [...enclosures.values()];
}
