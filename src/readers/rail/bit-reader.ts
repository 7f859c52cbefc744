/** Takes the next `count` bits as an unsigned number, most significant first. Throws past the end. */
export type BitReader = (count: number) => number;

export function bitReader(bytes: Uint8Array): BitReader {
  let position = 0;
  return (count) => {
    let value = 0;
    for (const end = position + count; position < end; position++) {
      const byte = bytes[position >> 3];
      if (byte === undefined) throw new RangeError("The code ends too soon");
      value = value * 2 + ((byte >> (7 - (position & 7))) & 1);
    }
    return value;
  };
}
