import { customAlphabet } from "nanoid";

// Ids also name files, so they keep to one letter case.
const generate = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 16);

export const newId = (): string => generate();
