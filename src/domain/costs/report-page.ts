import { joinFacts } from "../join-facts";
import { formatMoney } from "../money/format-money";
import { describeRate } from "../money/rates";
import { type Content, html } from "../print/html";
import { printablePage } from "../print/printable-page";
import { COST_CATEGORY_NAMES, type Cost, isRefund } from "./cost";
import { homeValue } from "./pricing";
import { type Report, reportName } from "./report";
import { type PrintedReceipt, RECEIPT_STYLES, receiptMark, receiptsSection } from "./report-receipts";
import { breakdownOf, type Total, totalOf } from "./totals";
import { basisOf, describeGap, formatTotal } from "./wording";

const STYLES = html`
  header { display: flex; justify-content: space-between; align-items: flex-start; gap: 8mm; margin-bottom: 4mm; padding-bottom: 4mm; border-bottom: 1.5pt solid var(--accent); }
  .grand { font-size: 22pt; font-weight: 700; line-height: 1.15; }
  .warning { margin-bottom: 3mm; padding: 2mm 3mm; border: 1pt solid var(--ink); }
  .note { color: var(--muted); font-size: 8pt; }
  .short, thead th { white-space: nowrap; }
  .sum > * { border-top: 1pt solid var(--ink); border-bottom: 0; font-weight: 700; }
  td { vertical-align: baseline; }
  .category { display: inline-block; margin: 0 8mm 4mm 0; }
  ${RECEIPT_STYLES}
`;

const labelOf = (name: string, { missingRates }: Total) =>
  missingRates.length > 0 ? `${name} (incomplete)` : name;

function costRows({ costs, pricing, format }: Report, receipts: PrintedReceipt[]): Content {
  const decimalMark = format.decimalMark();
  const marks = new Map<Cost, string[]>();
  for (const [index, receipt] of receipts.entries()) {
    for (const cost of receipt.costs) marks.set(cost, [...(marks.get(cost) ?? []), receiptMark(index)]);
  }
  return costs.map((cost) => {
    const value = homeValue(cost, pricing);
    const { basis, rateDate } = basisOf(cost, pricing, format);
    const receipt = marks.has(cost) && `Receipt ${marks.get(cost)?.join(", ")}`;
    return html`<tr>
      <td class="short">${format.date(cost.date)}</td>
      <td>${cost.title}<p class="note">${joinFacts(COST_CATEGORY_NAMES[cost.category], isRefund(cost) && "Refund", cost.event?.bookingRef, receipt)}</p></td>
      <td class="note short"><p>${value && describeRate(cost, value, decimalMark)}</p>${joinFacts(basis, rateDate && format.date(rateDate))}</td>
      <td class="figure">${formatMoney(cost, format.locale)}</td>
      <td class="figure">${formatMoney(value, format.locale)}</td>
    </tr>`;
  });
}

const categoryTotals = ({ costs, pricing, format }: Report): Content =>
  breakdownOf(costs, pricing).map(
    ({ category, total }) =>
      html`<div class="category"><p class="label">${labelOf(COST_CATEGORY_NAMES[category], total)}</p><b>${formatTotal(total, format.locale)}</b></div>`,
  );

export function reportPage(report: Report, receipts: PrintedReceipt[]): string {
  const { record, costs, pricing, format } = report;
  const { trip } = record;
  const total = totalOf(costs, pricing);
  const [totalLabel, totalFigure] = [labelOf("Total", total), formatTotal(total, format.locale)];
  const gap = describeGap(total);
  const hasConversions = costs.some(({ currency }) => currency !== pricing.homeCurrency);
  const body = html`
    <header>
      <div><p class="label">Expense report</p><h1>${trip.destination}</h1><p class="muted">${format.dateRange(trip.startDate, trip.endDate)}</p></div>
      <div class="figure"><p class="label">${totalLabel}</p><p class="grand">${totalFigure}</p></div>
    </header>
    <section>${categoryTotals(report)}</section>
    ${total.usesSamples && html`<p class="warning"><b>Sample rates.</b> These conversions use made-up rates. Do not file them.</p>`}
    ${gap && html`<p class="warning"><b>Incomplete.</b> ${gap}</p>`}
    <table>
      <thead><tr><th>Date</th><th>Description</th><th>Conversion</th><th class="figure">Amount</th><th class="figure">In ${pricing.homeCurrency}</th></tr></thead>
      <tbody>
        ${costRows(report, receipts)}
        <tr class="sum"><th colspan="4">${totalLabel}</th><td class="figure">${totalFigure}</td></tr>
      </tbody>
    </table>
    ${hasConversions && html`<p class="note">Totals are summed before rounding, so they can differ slightly from the sum of the lines.</p>`}
    ${receiptsSection(report, receipts)}`;
  return printablePage({ title: reportName(record), styles: STYLES, body });
}
