import { type } from "arktype";
import { fold } from "../fold";
import { MAX_OFFSET_DAYS, MAX_OFFSET_MINUTES } from "../records/alert";
import { MINUTES_IN } from "./offset";

/** An offset as it stands in a form. */
export const OffsetInput = type({ amount: "string", unit: "'minutes' | 'hours' | 'days'" });
export type OffsetInput = typeof OffsetInput.infer;

/** In minutes up to a few hours, and beyond that in the largest unit that fits. */
export function offsetInput(offsetMinutes: number): OffsetInput {
  const fits = (unit: OffsetInput["unit"], least: number) =>
    offsetMinutes % MINUTES_IN[unit] === 0 && offsetMinutes >= least * MINUTES_IN[unit];
  const unit = fits("days", 2) ? "days" : fits("hours", 4) ? "hours" : "minutes";
  return { amount: String(offsetMinutes / MINUTES_IN[unit]), unit };
}

export function readOffset({ amount, unit }: OffsetInput): { minutes?: number; problem?: string } {
  // Two decimals at most, since "1,440" could be either a fraction or over a thousand.
  const text = fold(amount).trim().replace(",", ".");
  if (!/^(\d+|\d*\.\d{1,2})$/.test(text)) return { problem: `Enter a number of ${unit}, such as 2 or 30` };
  const minutes = Math.round(Number(text) * MINUTES_IN[unit]);
  return minutes > MAX_OFFSET_MINUTES ? { problem: `Use at most ${MAX_OFFSET_DAYS} days` } : { minutes };
}
