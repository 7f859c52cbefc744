import { ExpenseEditor } from "../../../../features/costs/expense-editor";
import { RouteTrip } from "../../../../features/trips/route-trip";

export default function NewExpenseRoute() {
  return <RouteTrip>{(record) => <ExpenseEditor record={record} />}</RouteTrip>;
}
