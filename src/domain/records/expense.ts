import { type } from "arktype";
import { DateText, Id, InstantText, Line, Money, Settlement } from "./fields";

export const EXPENSE_CATEGORIES = [
  "transport",
  "lodging",
  "food",
  "activities",
  "shopping",
  "other",
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** A cost without an event. A negative amount is a refund. */
export const Expense = type({
  "...": Money,
  id: Id,
  tripId: Id,
  title: Line,
  date: DateText,
  category: type.enumerated(...EXPENSE_CATEGORIES),
  "settled?": Settlement,
  "receiptId?": Id,
  createdAt: InstantText,
  updatedAt: InstantText,
});
export type Expense = typeof Expense.infer;
