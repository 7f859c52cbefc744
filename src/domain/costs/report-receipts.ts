import { formatMoney } from "../money/format-money";
import { type Content, html } from "../print/html";
import type { Enclosure, Report } from "./report";

export interface ReceiptPicture {
  /** A data URI, since iOS prints no picture from a file's address. */
  uri: string;
  /** An upright photo, of which two fit side by side. */
  isSlip: boolean;
}

export type ReceiptContent = { pictures: ReceiptPicture[] } | { text: string } | { problem: string };
export type PrintedReceipt = Enclosure & ReceiptContent;

export const RECEIPT_STYLES = html`
  figure, .written { padding-bottom: 6mm; }
  figure img { border: 0.5pt solid var(--line); }
  .slip { display: inline-block; width: 50%; padding-right: 4mm; vertical-align: top; }
  .caption { padding-bottom: 1.5mm; font-size: 9pt; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; break-after: avoid; }
  .written pre { margin: 0; padding: 3mm; border: 0.5pt solid var(--line); font: inherit; font-size: 9pt; white-space: pre-wrap; }
`;

export const receiptMark = (index: number): string => `R${index + 1}`;

function receiptFigures(receipt: PrintedReceipt, index: number, { format }: Report): Content {
  const subject = receipt.costs
    .map((cost) => `${formatMoney(cost, format.locale)} · ${cost.title}`)
    .join("; ");
  const caption = (part = "") =>
    html`<p class="caption"><b>${receiptMark(index)}${part}</b> · ${subject}</p>`;
  if ("pictures" in receipt) {
    const { pictures, attachment } = receipt;
    return pictures.map(({ uri, isSlip }, page) => {
      const part = pictures.length > 1 ? `, page ${page + 1} of ${pictures.length}` : "";
      return html`<figure class="${isSlip && "slip"}">${caption(part)}<img class="sheet" alt="${attachment.fileName}" src="${uri}"></figure>`;
    });
  }
  const text =
    "text" in receipt ? receipt.text : `${receipt.attachment.fileName} is not shown. ${receipt.problem}`;
  return html`<div class="written together">${caption()}<pre>${text}</pre></div>`;
}

export const receiptsSection = (report: Report, receipts: PrintedReceipt[]): Content =>
  receipts.length > 0 &&
  html`<h2 class="new-page">Receipts</h2>${receipts.map((receipt, index) => receiptFigures(receipt, index, report))}`;
