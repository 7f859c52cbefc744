import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { costsOf } from "../../domain/costs/cost";
import { type Enclosures, enclosuresOf, type Report, reportName } from "../../domain/costs/report";
import { reportCsv } from "../../domain/costs/report-csv";
import { reportPage } from "../../domain/costs/report-page";
import { createFormat } from "../../domain/format";
import { requireTrip } from "../../domain/records/library";
import { stopIfCancelled, type Task } from "../../domain/task";
import type { Needs } from "../app-context";
import type { Preparer } from "../documents/prepare";
import { sendFile } from "../send-file";
import { printReceipts } from "./print-receipts";

function reportOf({ store, device }: Needs<"store" | "device">, tripId: string): Report {
  const library = store.library();
  const record = requireTrip(library, tripId);
  const { homeCurrency } = library.settings;
  return {
    record,
    costs: costsOf(record, homeCurrency),
    pricing: { homeCurrency, rates: library.rates },
    format: createFormat(device.region()),
  };
}

export async function shareReportCsv(
  app: Needs<"store" | "device" | "sharing">,
  tripId: string,
): Promise<void> {
  const report = reportOf(app, tripId);
  await sendFile(app, `${reportName(report.record)}.csv`, "text/csv", utf8fromStringLoose(reportCsv(report)));
}

/** Resolves to the names of the receipts that could not be printed. */
export async function printReport(
  app: Preparer & Needs<"sharing">,
  tripId: string,
  enclosures: Enclosures,
  task: Task = {},
): Promise<string[]> {
  const report = reportOf(app, tripId);
  const receipts = await printReceipts(app, enclosuresOf(report.record, report.costs, enclosures), task);
  stopIfCancelled(task);
  await app.sharing.printPage(reportName(report.record), reportPage(report, receipts));
  return receipts.filter((receipt) => "problem" in receipt).map(({ attachment }) => attachment.fileName);
}
