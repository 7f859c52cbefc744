/** A failure whose message is written for the traveler. `detail` names the cause, and is shown beneath it. */
export class Refusal extends Error {
  readonly detail?: string;

  constructor(message: string, detail?: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "Refusal";
    this.detail = detail;
  }
}

export const reasonOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
