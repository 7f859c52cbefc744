import { Refusal } from "../domain/refusal";

const STORE_VERSION = 1;

class NewerVersion extends Refusal {
  constructor() {
    super(
      "Your trips were saved by a newer version of this app",
      "Update the app to open them. Nothing was changed.",
    );
  }
}

export const seal = (data: unknown): string => JSON.stringify({ version: STORE_VERSION, data });

/** The data of a stored record, still to be validated. A later format's migrations belong here. */
export function unseal(text: string): unknown {
  const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
  if (typeof version === "number" && version > STORE_VERSION) throw new NewerVersion();
  if (version !== STORE_VERSION) throw new Error("It carries no version");
  return data;
}

/** What `parse` makes of a stored text, or nothing when that is missing or damaged. */
export function unlessDamaged<T>(text: string | undefined, parse: (text: string) => T): T | undefined {
  try {
    return text === undefined ? undefined : parse(text);
  } catch (error) {
    if (error instanceof NewerVersion) throw error;
    return undefined;
  }
}
