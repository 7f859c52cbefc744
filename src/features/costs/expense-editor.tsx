import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { createExpense, type ReceiptChange, updateExpense } from "../../actions/costs/save-expense";
import { changedFields } from "../../domain/changes";
import { COST_CATEGORY_NAMES } from "../../domain/costs/cost";
import { blankExpense, ExpenseForm, expenseDetails, expenseForm } from "../../domain/costs/expense-form";
import { hasMinus, withOtherSign } from "../../domain/money/money-input";
import { EXPENSE_CATEGORIES, type Expense } from "../../domain/records/expense";
import type { TripRecord } from "../../domain/records/library";
import { routes } from "../../domain/routes";
import type { Task } from "../../domain/task";
import { Button } from "../../ui/button";
import { RowGroup } from "../../ui/card";
import { ChoiceChips } from "../../ui/chips";
import { DateField } from "../../ui/fields/date-time-fields";
import { FieldFrame } from "../../ui/fields/field-frame";
import { MoneyField } from "../../ui/fields/money-field";
import { TextField } from "../../ui/fields/text-field";
import { useEditor } from "../../ui/fields/use-editor";
import { useLeaveGuard } from "../../ui/fields/use-leave-guard";
import { goBack } from "../../ui/navigation";
import { Page } from "../../ui/page";
import { SwitchRow } from "../../ui/row";
import { withProgress } from "../../ui/sheets/progress";
import { useSurroundings } from "../../ui/surroundings";
import { askPassword } from "../documents/ask-password";
import { useApp } from "../shell/app-context";
import { Missing } from "../shell/missing";
import { CATEGORY_LOOKS } from "./category-look";
import { ReceiptField } from "./receipt-field";
import { UnsettledWarning } from "./unsettled-warning";
import { usePricing } from "./use-costs";

const CATEGORY_CHOICES = EXPENSE_CATEGORIES.map((value) => ({
  value,
  label: COST_CATEGORY_NAMES[value],
  icon: CATEGORY_LOOKS[value].glyph,
}));

export function ExpenseEditor({ record, expense }: { record: TripRecord; expense?: Expense }) {
  const app = useApp();
  const { format, today } = useSurroundings();
  const { homeCurrency } = usePricing();
  const [initial] = useState(() =>
    expenseForm(expense ?? blankExpense(record, today, homeCurrency), format.decimalMark()),
  );
  const { field, values, ...editor } = useEditor(ExpenseForm, () => initial);
  const [receipt, setReceipt] = useState<ReceiptChange>();
  const markSaved = useLeaveGuard(editor.hasEdits || receipt !== undefined);
  const parent = routes.tripCosts(record.trip.id);
  const changes = changedFields(expenseDetails(initial), expenseDetails(values));

  async function save(form: ExpenseForm, task?: Task) {
    const options = { ...task, receipt, askPassword };
    if (expense) await updateExpense(app, expense, changes, options);
    else await createExpense(app, record.trip.id, expenseDetails(form), options);
    markSaved();
    goBack(parent);
  }

  const submit = () =>
    editor.submit((form) =>
      receipt && receipt !== "none"
        ? withProgress("Saving the receipt", (task) => save(form, task))
        : save(form),
    );

  return (
    <Page
      title={expense ? "Edit expense" : "New expense"}
      parent={parent}
      onSubmit={submit}
      footer={<Button grow label="Save" busy={editor.isSaving} onPress={submit} />}
    >
      <MoneyField label="Amount" autoFocus={!expense} {...field("money")} />
      {expense?.settled && (changes.amount || changes.currency) ? (
        <UnsettledWarning settled={expense.settled} />
      ) : null}
      <FieldFrame label="Category">
        <ChoiceChips label="Category" options={CATEGORY_CHOICES} {...field("category")} />
      </FieldFrame>
      <TextField label="Description" placeholder="Optional" {...field("title")} />
      <DateField label="Date" near={initial.date} {...field("date")} />
      <RowGroup>
        <ReceiptField
          stored={record.attachments.find(({ id }) => id === expense?.receiptId)}
          change={receipt}
          onChange={setReceipt}
        />
        <SwitchRow
          icon={Undo2}
          title="Refund"
          value={hasMinus(values.money)}
          onChange={() => editor.change({ money: withOtherSign(values.money) })}
        />
      </RowGroup>
    </Page>
  );
}

export function StoredExpenseEditor({ record, expenseId }: { record: TripRecord; expenseId: string }) {
  const expense = record.expenses.find(({ id }) => id === expenseId);
  return expense ? <ExpenseEditor record={record} expense={expense} /> : <Missing what="expense" />;
}
