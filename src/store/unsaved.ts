import { Refusal, reasonOf } from "../domain/refusal";
import { Cancelled } from "../domain/task";

/** For a write that the device's storage turned down. */
export const unsaved = (what: string, cause: unknown): Refusal =>
  new Refusal(`Could not save ${what}`, `Check that the device has free space. (${reasonOf(cause)})`, {
    cause,
  });

/** Gives any failure of storage its message for the traveler. */
export function refuseUnsaved(error: unknown): never {
  if (error instanceof Refusal || error instanceof Cancelled) throw error;
  throw unsaved("file", error);
}
