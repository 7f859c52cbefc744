import { type } from "arktype";
import { filled, formRules, NOT_A_DATE, tooLong } from "../form-rules";
import { MoneyInput, moneyInput, moneyOf, requiredMoneyProblem } from "../money/money-input";
import { EXPENSE_CATEGORIES, type Expense } from "../records/expense";
import { MAX_LINE_LENGTH } from "../records/fields";
import type { TripRecord } from "../records/library";
import { type IsoDate, isIsoDate } from "../time/dates";
import { tripStatus } from "../trips/status";
import { COST_CATEGORY_NAMES } from "./cost";
import { likelyCurrency } from "./likely-currency";

export type ExpenseDetails = Pick<Expense, "amount" | "currency" | "title" | "date" | "category">;

export const ExpenseForm = type({
  money: MoneyInput,
  category: type.enumerated(...EXPENSE_CATEGORIES),
  title: "string",
  date: "string",
}).narrow(
  formRules((form) => ({
    money: requiredMoneyProblem(form.money),
    title: tooLong(form.title, MAX_LINE_LENGTH),
    date: !isIsoDate(form.date) && NOT_A_DATE,
  })),
);
export type ExpenseForm = typeof ExpenseForm.infer;

export const blankExpense = (record: TripRecord, today: IsoDate, homeCurrency: string): ExpenseDetails => ({
  amount: "",
  currency: likelyCurrency(record, today) ?? homeCurrency,
  title: "",
  date: tripStatus(record.trip, today) === "Past" ? record.trip.endDate : today,
  category: "food",
});

export function expenseForm(expense: ExpenseDetails, decimalMark: MoneyInput["decimalMark"]): ExpenseForm {
  const { category, date, title } = expense;
  // A title that only names the category goes on following it.
  return {
    money: moneyInput(expense, decimalMark),
    category,
    date,
    title: title === COST_CATEGORY_NAMES[category] ? "" : title,
  };
}

export const expenseDetails = ({ money, category, date, title }: ExpenseForm): ExpenseDetails => ({
  ...(moneyOf(money) ?? { amount: "", currency: money.currency }),
  category,
  date,
  title: filled(title) ?? COST_CATEGORY_NAMES[category],
});
