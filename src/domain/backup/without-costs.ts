import type { TripRecord } from "../records/library";

/** A trip as a companion may see it. A receipt stays only if it is also a ticket or the cover. */
export function withoutCosts({ trip, events, attachments, alerts, expenses }: TripRecord): TripRecord {
  const needed = new Set([trip.coverAttachmentId, ...events.flatMap(({ ticketIds }) => ticketIds)]);
  const receipts = new Set(expenses.map(({ receiptId }) => receiptId));
  return {
    trip: { ...trip, budget: undefined },
    events: events.map((event) => ({
      ...event,
      costAmount: undefined,
      costCurrency: undefined,
      settled: undefined,
    })),
    attachments: attachments.filter(({ id }) => needed.has(id) || !receipts.has(id)),
    alerts,
    expenses: [],
  };
}

export const hasCosts = ({ trip, events, expenses }: TripRecord): boolean =>
  Boolean(trip.budget) ||
  expenses.length > 0 ||
  events.some(({ costAmount, settled }) => costAmount ?? settled);
