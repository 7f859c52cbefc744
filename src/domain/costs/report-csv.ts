import Big from "big.js";
import Papa from "papaparse";
import type { Format } from "../format";
import { roundedAmount } from "../money/format-money";
import { COST_CATEGORY_NAMES, type Cost } from "./cost";
import { homeValue } from "./pricing";
import type { Report } from "./report";
import { basisOf } from "./wording";

/** Without it, Excel reads the file in the system's old code page. */
const BYTE_ORDER_MARK = "\uFEFF";
const RATE_DIGITS = 8;

const FORMULA = /^[=+\-@＝＋－＠]/;
/** What a spreadsheet would turn into a number, date, truth value or error: 004512, 12E345, 3-4, MAR1, TRUE, #N/A. */
const LOOK_ALIKE =
  /^(\P{L}*\p{Nd}|\p{L}{3,}[\s./-]*\d\P{L}*([ap]m)?$|(true|false|wahr|falsch|vrai|faux)$|#)/iu;

/** Quotes do not keep a cell from being interpreted. An apostrophe disarms a formula, and an unseen tab keeps the rest. */
function textCell(text = ""): string {
  const trimmed = text.trim();
  if (FORMULA.test(trimmed)) return `'${trimmed}`;
  return LOOK_ALIKE.test(trimmed) ? `\t${trimmed}` : trimmed;
}

/** Excel splits at the system's list separator: a semicolon beside a decimal comma, and in Swiss and Arabic settings. */
const separatorOf = ({ locale, decimalMark }: Format) =>
  decimalMark() === "," || /^ar\b|-(CH|LI)\b/.test(locale) ? ";" : ",";

/** One row for each cost and no total, so that it can be sorted, filtered and summed. */
export function reportCsv({ record, costs, pricing, format }: Report): string {
  const decimalMark = format.decimalMark();
  const figure = (amount = "") => amount.replace(".", decimalMark);
  const fileNames = new Map(record.attachments.map(({ id, fileName }) => [id, fileName]));

  function row(cost: Cost) {
    const value = homeValue(cost, pricing);
    const { basis, rateDate = "" } = basisOf(cost, pricing, format);
    const rate = value && Number(cost.amount) !== 0 ? new Big(value.amount).div(cost.amount) : undefined;
    return {
      Date: cost.date,
      Description: textCell(cost.title),
      Category: COST_CATEGORY_NAMES[cost.category],
      Reference: textCell(cost.event?.bookingRef),
      Amount: figure(cost.amount),
      Currency: cost.currency,
      Rate: figure(rate?.prec(RATE_DIGITS).toFixed()),
      [`Amount in ${pricing.homeCurrency}`]: figure(value && roundedAmount(value)),
      Basis: basis,
      "Rate date": rateDate,
      Receipt: textCell(cost.receiptId && fileNames.get(cost.receiptId)),
    };
  }

  // A spreadsheet set to the other separator must not find a cell's start inside a text.
  const quotes = (cell: string) => /[,;\t]/.test(cell) && !/^-?\d+,\d+$/.test(cell);
  return `${BYTE_ORDER_MARK}${Papa.unparse(costs.map(row), { delimiter: separatorOf(format), quotes })}\r\n`;
}
