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

export const detailOf = (error: unknown): string | undefined =>
  error instanceof Refusal ? error.detail : undefined;

/** The reason and any detail as one run of sentences. */
export function explanationOf(error: unknown): string {
  const reason = reasonOf(error).replace(/\.?$/, ".");
  return `${reason} ${detailOf(error) ?? ""}`.trim();
}
