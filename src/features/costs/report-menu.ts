import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Lock from "lucide-react-native/icons/lock";
import Printer from "lucide-react-native/icons/printer";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Tickets from "lucide-react-native/icons/tickets";
import type { AppContext } from "../../actions/app-context";
import { printReport, shareReportCsv } from "../../actions/costs/expense-report";
import { freezeRates } from "../../actions/costs/settle-costs";
import { type Enclosures, enclosuresOf } from "../../domain/costs/report";
import { frozenAtRate } from "../../domain/costs/settle";
import { plural } from "../../domain/plural";
import { showMenu, showMessage } from "../../ui/sheets/dialogs";
import { withProgress } from "../../ui/sheets/progress";
import { toast } from "../../ui/toast";
import type { TripCosts } from "./use-costs";

async function print(app: AppContext, tripId: string, enclosures: Enclosures) {
  const leftOut = await withProgress("Making the report", (task) =>
    printReport(app, tripId, enclosures, task),
  );
  if (!leftOut?.length) return;
  await showMessage(
    `${plural(leftOut.length, "file")} could not be printed`,
    `The report only names ${leftOut.join(", ")}. You can share files from Documents.`,
  );
}

export function showReportMenu(app: AppContext, { record, costs, pricing }: TripCosts): Promise<void> {
  const tripId = record.trip.id;
  const receiptCount = enclosuresOf(record, costs, "receipts").length;
  const ticketCount = enclosuresOf(record, costs, "receipts-and-tickets").length - receiptCount;
  const floating = costs.filter((cost) => !cost.settled && frozenAtRate(cost, pricing));
  return showMenu("Expense report", [
    receiptCount > 0 && {
      label: "PDF with receipts",
      detail: plural(receiptCount, "receipt"),
      icon: ReceiptText,
      run: () => print(app, tripId, "receipts"),
    },
    ticketCount > 0 && {
      label: receiptCount > 0 ? "PDF with receipts and tickets" : "PDF with tickets",
      detail: `Adds ${plural(ticketCount, "document")} from events, codes included`,
      icon: Tickets,
      run: () => print(app, tripId, "receipts-and-tickets"),
    },
    { label: "PDF of the costs alone", icon: Printer, run: () => print(app, tripId, "nothing") },
    { label: "Spreadsheet (CSV)", icon: FileSpreadsheet, run: () => shareReportCsv(app, tripId) },
    floating.length > 0 && {
      label: "Freeze all rates",
      detail: `Keeps ${plural(floating.length, "cost")} at what you file today`,
      icon: Lock,
      run: () => freezeRates(app, tripId, floating, pricing).then(() => toast("Rates frozen")),
    },
  ]);
}
