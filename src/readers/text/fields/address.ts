import { textOf } from "../layout/rows";
import { type Line, linesBetween } from "../page";
import { zoneOfPlace } from "../places/zone-of-place";
import { mentions } from "../tokens/labels";
import type { Meaning } from "../vocabulary/language";
import { type Field, fieldsIn } from "./label-values";

const REACH = 40;
const VENUE_LINES = 9;
const MAX_LENGTH = 120;
const STREET =
  /\d.*,|,.*\d|\b\d{4,5} [A-ZÀ-Þ]|^\d{1,5} [A-Z]\S* (?:\S+ )?(?:St|Street|Ave|Avenue|Road|Rd|Blvd|Lane)\b|〒/;

/** Lines within reach of a booking's date, the nearest first. */
export const linesNear = (lines: Line[], anchor: Line): Line[] =>
  linesBetween(lines, anchor.index - REACH, anchor.index + REACH).sort(
    (a, b) => Math.abs(a.index - anchor.index) - Math.abs(b.index - anchor.index),
  );

/** "Hotel:" and a cell that says only "Hotel" are labels. "Hotel Avenida" is a name. */
function standsAlone({ line, label }: Field<unknown>): boolean {
  const rest = line.text.slice(label.end).replace(/^ name/i, "");
  const opensCell = /(^[^A-Za-z]*|\t| {2})$/.test(line.text.slice(0, label.start));
  return /^ ?[:\]】]/.test(rest) || (opensCell && /^($|\t| {2})/.test(rest));
}

/** The free text that a label gives. */
export const labelledText = (near: Line[], lines: Line[], meaning: Meaning): string | undefined =>
  fieldsIn(near, lines, meaning, (text) => {
    const value = text.replace(/^name:? ?/i, "");
    return value.length <= MAX_LENGTH && !/:$|@|^#/.test(value) ? value : undefined;
  }).find(standsAlone)?.value;

export function addressOn(line: Line): string | undefined {
  if (line.isProse || line.dates.length + line.times.length + line.prices.length > 0) return undefined;
  if (mentions(line, "lodging", "nights", "seat", "row", "reference", "order", "traveler")) return undefined;
  return line.cells
    .map((cell) => textOf(line, cell))
    .find(
      (text) =>
        text.length <= MAX_LENGTH &&
        !/[:©]/.test(text) &&
        STREET.test(text) &&
        (zoneOfPlace(text) || /\d{4}/.test(text)),
    );
}

export function addressNear(near: Line[], lines: Line[]): string | undefined {
  const line = near.find(addressOn);
  return labelledText(near, lines, "address") ?? (line && addressOn(line));
}

/** A short line close to the date that names a hall or a town: "Albert Hall, Manchester". */
export function venueNear(near: Line[]): string | undefined {
  const names = near
    .slice(0, VENUE_LINES)
    .filter((line) => !line.isProse && !/[\d:!]/.test(line.text) && !line.isCaption);
  return (
    names.find((line) => mentions(line, "hall")) ?? names.find((line) => zoneOfPlace(line.text))
  )?.text.trim();
}
