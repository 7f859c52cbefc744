import { formatSize, MEGABYTE } from "../domain/documents/limits";
import { Refusal } from "../domain/refusal";

/** What one file may ask of the readers. docs/reading.md lists these for the traveler. */
export const LIMITS = {
  /** Of everything unpacked from one file. */
  unpackedBytes: 100 * MEGABYTE,
  /** Of one page of HTML, calendar or JSON document. */
  markupBytes: 2 * MEGABYTE,
  /** More than any barcode can hold. */
  codeBytes: 4096,
  /** Files within files: a zip of e-mails that hold bundles of passes is 3 deep. */
  nesting: 5,
  parts: 100,
  htmlDepth: 500,
  /** Characters searched in a calendar entry's description, or in one field of a pass. */
  fieldLength: 20_000,
  pdfPages: 30,
  bookings: 500,
  seconds: 90,
};

export const tooLarge = (what: string, maxBytes: number): Refusal =>
  new Refusal(`${what} is larger than the ${formatSize(maxBytes)} that can be read`);

export function checkBookingCount(count: number): void {
  if (count > LIMITS.bookings)
    throw new Refusal(`This file lists more than the ${LIMITS.bookings} bookings that can be read`);
}
