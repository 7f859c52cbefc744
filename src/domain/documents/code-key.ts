import type { Barcode } from "../tickets/barcode";

const fnv1a = (hash: number, byte: number) => Math.imul(hash ^ byte, 0x01000193) >>> 0;
const FNV_OFFSET = 0x811c9dc5;

/** Names a code by its contents. Exports hold these keys, so the recipe must never change. */
export const codeKeyOf = ({ format, bytes }: Barcode): string =>
  [
    format,
    bytes.reduce(fnv1a, FNV_OFFSET).toString(36),
    bytes.reduceRight(fnv1a, FNV_OFFSET).toString(36),
  ].join("-");
