import { Refusal } from "../domain/refusal";
import { limitPassed } from "./limits";

// A cause may quote the file, whose values can be of any length.
const MAX_CAUSE_LENGTH = 400;

export class InvalidExport extends Refusal {
  constructor(cause: string) {
    const shown = cause.length > MAX_CAUSE_LENGTH ? `${cause.slice(0, MAX_CAUSE_LENGTH)}…` : cause;
    super("This file isn't a valid trip export", shown);
  }
}

export function refusePastLimits(...extent: Parameters<typeof limitPassed>): void {
  const passed = limitPassed(...extent);
  if (passed) throw new InvalidExport(passed);
}
