import { Refusal } from "../refusal";

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const MAX_FILE_BYTES = 50 * MEGABYTE;

/** Rounded up, so that a file just over a limit does not read as within it. */
export const formatSize = (bytes: number): string =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / KILOBYTE)} KB` : `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`;

export function checkFileSize(size: number): void {
  if (size <= MAX_FILE_BYTES) return;
  throw new Refusal(
    `This file is over the ${formatSize(MAX_FILE_BYTES)} limit`,
    `It is ${formatSize(size)}.`,
  );
}
