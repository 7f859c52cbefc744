/** A failure whose message is written for the traveler. `detail` names the cause, and is shown beneath it. */
export class Refusal extends Error {
  readonly detail?: string;

  constructor(message: string, detail?: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "Refusal";
    this.detail = detail;
  }
}

/** A browser's QuotaExceededError may have only its name. */
export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message || error.name : String(error);

/** For a write that the device's storage turned down. */
export const unsaved = (what: string, cause: unknown): Refusal =>
  new Refusal(`Could not save ${what}`, `Check that the device has free space. (${reasonOf(cause)})`, {
    cause,
  });
