import { newId } from "../ids";
import { type TripRecord, VAULT_ID, type Vault } from "../records/library";

type Kind = "trip" | "event" | "attachment" | "alert" | "expense" | "document";

/** Gives the id that a record is to have. */
type Claim = (kind: Kind, id: string) => string;

export const claimFresh: Claim = () => newId();

// These mean something else in an address, or in an attachment's tripId.
const RESERVED_IDS = [VAULT_ID, "new", ".", ".."];

/** The first record of a kind to claim an id keeps it, and later ones get a fresh one. */
export function firstComeClaims(): Claim {
  const taken = new Set<string>();
  return (kind, id) => {
    const key = `${kind}:${id}`;
    if (taken.has(key) || RESERVED_IDS.includes(id)) return newId();
    taken.add(key);
    return id;
  };
}

function renamed<Item extends { id: string }>(kind: Kind, items: Item[], claim: Claim, owner?: object) {
  const ids = new Map<string | undefined, string>();
  const records = items.map((item) => {
    const id = claim(kind, item.id);
    ids.set(item.id, id);
    return { ...item, ...owner, id };
  });
  return { records, ids, all: (old: string[]) => old.flatMap((id) => ids.get(id) ?? []) };
}

/** A copy with the ids that `claim` gives. Every reference follows, and one that points nowhere is dropped. */
export function relinkTrip(record: TripRecord, claim: Claim): TripRecord {
  const tripId = claim("trip", record.trip.id);
  const attachments = renamed("attachment", record.attachments, claim, { tripId });
  const events = renamed("event", record.events, claim, { tripId });
  return {
    trip: {
      ...record.trip,
      id: tripId,
      coverAttachmentId: attachments.ids.get(record.trip.coverAttachmentId),
    },
    attachments: attachments.records,
    events: events.records.map((event) => ({ ...event, ticketIds: attachments.all(event.ticketIds) })),
    alerts: renamed("alert", record.alerts, claim).records.flatMap((alert) =>
      events.all([alert.eventId]).map((eventId) => ({ ...alert, eventId })),
    ),
    expenses: renamed("expense", record.expenses, claim, { tripId }).records.map((expense) => ({
      ...expense,
      receiptId: attachments.ids.get(expense.receiptId),
    })),
  };
}

export function relinkVault(vault: Vault, claim: Claim): Vault {
  const scans = renamed("attachment", vault.attachments, claim);
  return {
    attachments: scans.records,
    documents: renamed("document", vault.documents, claim).records.map((document) => ({
      ...document,
      scanIds: scans.all(document.scanIds),
    })),
  };
}
