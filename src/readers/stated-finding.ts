import { type Doubt, type Finding, withDoubt } from "../domain/intake/finding";

export type Facts = Omit<Finding, "confidence" | "doubts">;

const STATED_CONFIDENCE = 0.95;

/** A finding from fields that were written for machines: a code, a pass, a calendar or markup. */
export const statedFinding = (facts: Facts, ...doubts: (Doubt | undefined)[]): Finding =>
  doubts.flatMap((doubt) => doubt ?? []).reduce(withDoubt, { ...facts, confidence: STATED_CONFIDENCE });
