// One spelling for what every source writes in its own way, so that findings can be compared.
import { isCurrency } from "../domain/money/currencies";
import { parseAmount } from "../domain/money/parse-amount";
import { MAX_LINE_LENGTH, type Money } from "../domain/records/fields";

const TITLES = /( (MR|MRS|MS|MISS|MSTR|DR|PROF|CHD|INF))+$/i;
const FLIGHT = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])[ -]?0*([1-9]\d{0,3}[A-Z]?)$/;

export const singleSpaced = (text: string): string => text.replace(/\s+/g, " ").trim();

/** One line that a record can hold. It also keeps absurd values away from the searches for places and labels. */
export const asLine = (text: string): string => singleSpaced(text).normalize().slice(0, MAX_LINE_LENGTH);

export const withoutLeadingZeros = (text: string): string => text.replace(/^0+(?=\d)/, "");

export const capitalized = (name: string): string =>
  name === name.toUpperCase()
    ? name.toLowerCase().replace(/(^|[ '-])./g, (start) => start.toUpperCase())
    : name;

/** "Ana Silva" for `SILVA/ANA MRS` and for `Silva, Ana`. */
export function personName(written: string): string | undefined {
  const [family = "", given = ""] = singleSpaced(written).replace(TITLES, "").split(/[/,]/);
  return capitalized(singleSpaced(`${given} ${family}`)) || undefined;
}

/** One traveler, as a finding lists them. */
export function partyOf(written = ""): string[] | undefined {
  const name = personName(written);
  return name ? [name] : undefined;
}

/** `LH717` for `LH 0717`, and for `717` with its carrier. Nothing when it is no flight number. */
export function flightNumber(written = "", carrier = ""): string | undefined {
  const number = singleSpaced(written).toUpperCase();
  const match = FLIGHT.exec(
    /^\d+[A-Z]?$/.test(number) ? `${carrier.trim().toUpperCase()} ${number}` : number,
  );
  return match ? `${match[1]}${match[2]}` : undefined;
}

/** Everything shaped like a flight number, so also "A380" and "Q3 2027". */
export const flightNumbersIn = (text: string): string[] =>
  (text.match(/\b([A-Z][A-Z\d]|\d[A-Z]) ?\d{1,4}\b/g) ?? []).flatMap(
    (written) => flightNumber(written) ?? [],
  );

/** "Coach 7, seat 45", or the seat alone. */
export const seatInCoach = (seat: string | undefined, coach: string | undefined): string | undefined =>
  seat && coach
    ? `Coach ${withoutLeadingZeros(coach)}, seat ${withoutLeadingZeros(seat)}`
    : seat || undefined;

/** Nothing for a price that is zero, has no known currency, or could be read in two ways. */
export function moneyOf(price = "", currency = ""): Money | undefined {
  const reading = parseAmount(price, { currency: currency.toUpperCase(), decimalMark: "." });
  if ("problem" in reading || reading.byLocale) return undefined;
  return isCurrency(reading.currency) && Number(reading.amount) > 0 ? reading : undefined;
}

/** "Stalls, row F, seat 12", or an aircraft's "12F". */
export function seatInHall(seat?: string, row?: string, section?: string): string | undefined {
  if (!row && !section) return seat;
  if (row && seat && /^\d*[A-Z]$/.test(seat)) return /\d/.test(seat) ? seat : `${row}${seat}`;
  const block = section?.replace(/^([A-Z]{0,2}\d+[A-Z]?|[A-Z]{1,2})$/, "Block $1");
  return [block, row && `row ${row}`, seat && `seat ${seat}`]
    .filter(Boolean)
    .join(", ")
    .replace(/^row/, "Row");
}
