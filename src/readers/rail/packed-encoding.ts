// As much of ASN.1's unaligned packed encoding rules (ITU-T X.691) as rail tickets use.
import Big from "big.js";
import { decodeText } from "../../domain/decode-text";
import type { BitReader } from "./bit-reader";

export type Decoder<T> = (read: BitReader) => T;

/** A name that ends in `?` is OPTIONAL, or has a DEFAULT. */
type Fields = Record<string, Decoder<unknown>>;

type Decoded<F extends Fields> = {
  [K in keyof F as K extends `${string}?` ? never : K]: ReturnType<F[K]>;
} & {
  [K in keyof F as K extends `${infer Name}?` ? Name : never]?: ReturnType<NonNullable<F[K]>>;
};

const bitsFor = (valueCount: number) => 32 - Math.clz32(valueCount - 1);

const repeat = <T>(length: number, next: () => T): T[] => Array.from({ length }, next);

export const flag: Decoder<boolean> = (read) => read(1) === 1;

const length: Decoder<number> = (read) => (flag(read) ? read(15) : read(7));

export const range =
  (min: number, max: number): Decoder<number> =>
  (read) =>
    min + read(bitsFor(max - min + 1));

export const list =
  <T>(item: Decoder<T>, size = length): Decoder<T[]> =>
  (read) =>
    repeat(size(read), () => item(read));

export const octets: Decoder<Uint8Array> = (read) => Uint8Array.from(list(range(0, 255))(read));

export const utf8: Decoder<string> = (read) => decodeText(octets(read));

export const asciiOfSize =
  (size: Decoder<number>): Decoder<string> =>
  (read) =>
    String.fromCharCode(...list(range(0, 127), size)(read));

export const ascii = asciiOfSize(length);

/** In decimal digits, since a reference can take all of 64 bits. */
export const integer: Decoder<string> = (read) => {
  const [first = 0, ...rest] = octets(read);
  return rest
    .reduce((value, byte) => value.times(256).plus(byte), new Big(first < 128 ? first : first - 256))
    .toFixed();
};

export const enumerated = (valueCount: number): Decoder<number> => range(0, valueCount - 1);

export const extensibleEnumerated =
  (valueCount: number): Decoder<number> =>
  (read) =>
    flag(read) ? valueCount + read(7) : enumerated(valueCount)(read);

/** Stands for a field after the last one that is wanted. */
export const unread: Decoder<undefined> = () => undefined;

export const sequence =
  <F extends Fields>(fields: F): Decoder<Decoded<F>> =>
  (read) => {
    const present = Object.entries(fields).filter(([name]) => !name.endsWith("?") || flag(read));
    return Object.fromEntries(
      present.map(([name, field]) => [name.replace("?", ""), field(read)]),
    ) as Decoded<F>;
  };

export const extensibleSequence =
  <F extends Fields>(fields: F): Decoder<Decoded<F>> =>
  (read) => {
    const isExtended = flag(read);
    const value = sequence(fields)(read);
    const additions = isExtended ? repeat(read(7) + 1, () => flag(read)) : [];
    for (const isPresent of additions) if (isPresent) octets(read);
    return value;
  };

/** Stands for an alternative that is not described. Nothing tells how long it is, so it ends the reading. */
export const unknownRecord = (): never => {
  throw new RangeError("The code holds an unknown kind of record");
};

export const extensibleChoice =
  <F extends Fields>(
    leading: F,
    alternativeCount = Object.keys(leading).length,
  ): Decoder<Partial<Decoded<F>>> =>
  (read) => {
    const chosen = Object.entries(leading)[extensibleEnumerated(alternativeCount)(read)];
    if (!chosen) return unknownRecord();
    return { [chosen[0]]: chosen[1](read) } as Partial<Decoded<F>>;
  };
