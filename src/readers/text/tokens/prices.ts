import { isCurrency } from "../../../domain/money/currencies";
import { CURRENCY_SIGNS, parseAmount } from "../../../domain/money/parse-amount";
import type { Line, PriceToken } from "../page";
import { LETTERS } from "../words";
import { claim, inLineOrder } from "./claim";

const SIGNS = Object.keys(CURRENCY_SIGNS)
  .map((sign) => sign.replace("$", "\\$"))
  .join("|");
const UNIT = `(${SIGNS}|[A-Z]{3}|euros?|kr)`;
const FIGURE =
  "(\\d{1,3}(?:[ .,'’]\\d{3}|,\\d\\d(?=,)){1,4}(?:[.,]\\d\\d?)?|\\d{1,9}(?:[.,]\\d\\d?)?)(?![\\d:])";
const UNIT_LAST = new RegExp(
  `(?<![\\d${LETTERS}]|\\d[.,:])${FIGURE}(?:[.,]-)?\\s{0,12}${UNIT}(?![${LETTERS}\\d])`,
  "gi",
);
const UNIT_FIRST = new RegExp(
  `(?<![${LETTERS}\\d])${UNIT}[.):]{0,2}\\s{0,12}${FIGURE}(?![${LETTERS}])`,
  "gi",
);
/** An airport or a word, unless the figure has hundreds and decimals. */
const AMBIGUOUS_CODES = ["ALL", "TOP", "MAD", "BOB", "CUP", "PEN", "TRY", "SOS", "GEL", "MOP"];

/** `crown` is what "kr" stands for in the text's language. */
export function claimPrices(line: Line, crown?: string): PriceToken[] {
  const read = (figure = "", written = "") => {
    const unit = /^euro/i.test(written) ? "EUR" : /^kr$/i.test(written) ? (crown ?? "") : written;
    if (!isCurrency(unit) && !(unit.toUpperCase() in CURRENCY_SIGNS)) return undefined;
    if (AMBIGUOUS_CODES.includes(unit) && !/\d{3}[.,]\d\d$/.test(figure)) return undefined;
    // Few sellers print three decimals, so three digits after a mark are thousands, except in dinars.
    const decimalMark = /\.\d{3}$/.test(figure) ? "," : ".";
    const reading = parseAmount(`${figure}${unit}`, { currency: "", decimalMark });
    return "problem" in reading
      ? undefined
      : { money: { amount: reading.amount, currency: reading.currency } };
  };
  // In "2 € 40.00", the 2 is a count.
  const isCount = (end: number, figure = "") => /^\d\d?$/.test(figure) && /^ ?\d/.test(line.text.slice(end));
  return inLineOrder([
    ...claim(line, UNIT_LAST, ([figure, unit], { end }) =>
      isCount(end, figure) ? undefined : read(figure, unit),
    ),
    ...claim(line, UNIT_FIRST, ([unit, figure]) => read(figure, unit)),
  ]);
}
