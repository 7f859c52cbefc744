import { sortBy } from "es-toolkit/array/sortBy";
import { categoryOf, type EventCategory } from "../events/category";
import type { TripEvent } from "../records/event";
import type { Expense, ExpenseCategory } from "../records/expense";
import type { Money, Settlement } from "../records/fields";
import type { TripRecord } from "../records/library";
import { dateOf, type IsoDate } from "../time/dates";

/** An event's cost or an expense, as lists and reports see both. */
export interface Cost extends Money {
  /** The event's or the expense's. */
  id: string;
  tripId: string;
  title: string;
  date: IsoDate;
  category: ExpenseCategory;
  settled?: Settlement;
  receiptId?: Expense["receiptId"];
  event?: TripEvent;
}

export const COST_CATEGORY_NAMES: Record<ExpenseCategory, string> = {
  transport: "Transport",
  lodging: "Lodging",
  food: "Food",
  activities: "Activities",
  shopping: "Shopping",
  other: "Other",
};

const FILED_UNDER: Record<EventCategory, ExpenseCategory> = {
  flight: "transport",
  train: "transport",
  bus: "transport",
  ferry: "transport",
  car: "transport",
  hotel: "lodging",
  restaurant: "food",
  event: "activities",
  other: "other",
};

function eventCost(event: TripEvent, homeCurrency: string): Cost[] {
  // An imported amount may name no currency. The event editor shows it in the home currency too.
  const { id, tripId, title, settled, costAmount: amount, costCurrency: currency = homeCurrency } = event;
  if (!amount) return [];
  const category = FILED_UNDER[categoryOf(event)];
  return [{ id, tripId, title, amount, currency, settled, category, date: dateOf(event.startAt), event }];
}

/** Oldest first. */
export const costsOf = ({ events, expenses }: TripRecord, homeCurrency: string): Cost[] =>
  sortBy([...events.flatMap((event) => eventCost(event, homeCurrency)), ...expenses], ["date"]);

export const isRefund = ({ amount }: Money): boolean => Number(amount) < 0;
