import { latin1toString } from "@exodus/bytes/single-byte.js";
import { decodeText } from "../../domain/decode-text";

/** A text at its place on the printed ticket, which has 15 rows of 72 columns. */
export interface LayoutField {
  row: number;
  column: number;
  text: string;
}

const LAYOUT_HEADER_LENGTH = 8;
const FIELD_HEADER_LENGTH = 13;
// Row, column, height, width, style and the text's length in bytes.
const FIELD_HEADER = /^(\d\d)(\d\d)\d{4}.(\d{4})$/;

/** The contents of a U_TLAY record, with a field for each line of text. */
export function parseTicketLayout(record: Uint8Array): { standard: string; fields: LayoutField[] } {
  const headers = latin1toString(record);
  const fields: LayoutField[] = [];
  for (let at = LAYOUT_HEADER_LENGTH; at < record.length;) {
    const [, row, column, length] = FIELD_HEADER.exec(headers.slice(at, at + FIELD_HEADER_LENGTH)) ?? [];
    if (!length) break;
    const start = at + FIELD_HEADER_LENGTH;
    at = start + Number(length);
    const lines = decodeText(record.subarray(start, at)).split("\n");
    fields.push(...lines.map((text, below) => ({ row: Number(row) + below, column: Number(column), text })));
  }
  return {
    standard: headers.slice(0, 4),
    fields: fields.sort((a, b) => a.row - b.row || a.column - b.column),
  };
}
