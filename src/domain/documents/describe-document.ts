import { joinFacts } from "../join-facts";
import { plural } from "../plural";
import type { Attachment, AttachmentKind } from "../records/attachment";
import type { TripRecord } from "../records/library";
import { formatSize } from "./limits";

const KIND_NAMES: Record<AttachmentKind, string> = {
  image: "Image",
  pdf: "PDF",
  txt: "Text",
  office: "Office document",
  zip: "ZIP archive",
  url: "Link · needs a connection",
  pass: "Wallet pass",
  calendar: "Calendar file",
  email: "E-mail",
  html: "Web page",
};

/** "PDF · 120 KB · 4 codes". */
export const describeDocument = ({ kind, sizeBytes, tickets = [] }: Attachment): string =>
  joinFacts(
    KIND_NAMES[kind],
    sizeBytes && formatSize(sizeBytes),
    tickets.length > 0 && plural(tickets.length, "code"),
  );

/** What a document is for in its trip, such as "Ticket for TP533 BER → LIS". */
export function describeUse({ trip, events, expenses }: TripRecord, { id }: Attachment): string | undefined {
  const [first, ...others] = events.filter(({ ticketIds }) => ticketIds.includes(id));
  if (first) return `Ticket for ${first.title}${others.length > 0 ? ` and ${others.length} more` : ""}`;
  const expense = expenses.find(({ receiptId }) => receiptId === id);
  if (expense) return `Receipt for ${expense.title}`;
  return trip.coverAttachmentId === id ? "Cover of this trip" : undefined;
}
