import type { ExpenseDetails } from "../../domain/costs/expense-form";
import { isInUse, removeAttachment } from "../../domain/documents/attachments";
import type { Attachment } from "../../domain/records/attachment";
import type { Expense } from "../../domain/records/expense";
import { freshRecord } from "../../domain/records/fresh-record";
import { requireTrip, type TripRecord } from "../../domain/records/library";
import { Refusal } from "../../domain/refusal";
import { isoInstant } from "../../domain/time/dates";
import type { IncomingFile } from "../../ports/pickers";
import type { Needs } from "../app-context";
import { commitWithFile } from "../commit-with-file";
import type { Attacher, AttachOptions } from "../documents/stage-attachment";

/** A new receipt, or "none" to remove the old one. */
export type ReceiptChange = IncomingFile | "none";

type ExpenseRef = Pick<Expense, "id" | "tripId">;
type SaveOptions = AttachOptions & { receipt?: ReceiptChange };

function requireExpense({ expenses }: TripRecord, expenseId: string): Expense {
  const expense = expenses.find(({ id }) => id === expenseId);
  if (!expense) throw new Refusal("This expense no longer exists");
  return expense;
}

function replaceReceipt(record: TripRecord, expense: Expense, receipt?: Attachment): void {
  const oldId = expense.receiptId;
  expense.receiptId = receipt?.id;
  if (receipt) record.attachments.push(receipt);
  if (oldId && !isInUse(record, oldId)) removeAttachment(record, oldId);
}

function commitWithReceipt(
  app: Attacher,
  tripId: string,
  { receipt, ...options }: SaveOptions,
  edit: (record: TripRecord) => Expense,
): Promise<void> {
  const file = receipt === "none" ? undefined : receipt;
  return commitWithFile(app, tripId, { ...options, file }, (library, attachment) => {
    const record = requireTrip(library, tripId);
    const expense = edit(record);
    if (receipt) replaceReceipt(record, expense, attachment);
  });
}

export const createExpense = (
  app: Attacher,
  tripId: string,
  details: ExpenseDetails,
  options: SaveOptions = {},
): Promise<void> =>
  commitWithReceipt(app, tripId, options, ({ expenses }) => {
    const expense = { ...details, ...freshRecord(app.clock.now()), tripId };
    expenses.push(expense);
    return expense;
  });

export const updateExpense = (
  app: Attacher,
  { id, tripId }: ExpenseRef,
  changes: Partial<ExpenseDetails>,
  options: SaveOptions = {},
): Promise<void> =>
  commitWithReceipt(app, tripId, options, (record) => {
    const expense = requireExpense(record, id);
    // It was settled for the old price.
    if (changes.amount || changes.currency) delete expense.settled;
    return Object.assign(expense, changes, { updatedAt: isoInstant(app.clock.now()) });
  });

/** Its receipt goes with it, unless that is also a ticket, the cover or another's receipt. */
export const deleteExpense = ({ store }: Needs<"store">, { id, tripId }: ExpenseRef): Promise<void> =>
  store.commit((library) => {
    const record = requireTrip(library, tripId);
    replaceReceipt(record, requireExpense(record, id));
    record.expenses = record.expenses.filter((expense) => expense.id !== id);
  });
