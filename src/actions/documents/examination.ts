import type { Prepared } from "../../domain/documents/prepared";
import { Refusal } from "../../domain/refusal";
import type { Task } from "../../domain/task";
import type { PlacedCode } from "./label-codes";

/** All that one close reading of a file gives. */
export interface Examination extends Partial<Omit<Prepared, "codes">> {
  codes?: PlacedCode[];
  text?: string;
  thumbnail?: Uint8Array;
  pageImages?: Map<number, Uint8Array>;
  /** The one that opened it. */
  password?: string;
}

export interface ExamineOptions extends Task {
  /** Tried before asking. */
  password?: string;
  /** Resolves to nothing when the traveler gives up. */
  askPassword?(attempt: { wasWrong: boolean }): Promise<string | undefined>;
}

export class LockedPdf extends Refusal {
  constructor() {
    super("This PDF is locked", "Attach it again and enter its password.");
  }
}
