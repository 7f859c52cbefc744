import { useLocalSearchParams } from "expo-router";
import { StoredExpenseEditor } from "../../../../features/costs/expense-editor";
import { RouteTrip } from "../../../../features/trips/route-trip";

export default function ExpenseRoute() {
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  return <RouteTrip>{(record) => <StoredExpenseEditor record={record} expenseId={expenseId} />}</RouteTrip>;
}
