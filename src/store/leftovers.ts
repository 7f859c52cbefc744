import { ORIGINALS_FOLDER } from "../domain/documents/paths";
import type { Ledger } from "./ledger";
import { filesOf } from "./parts";
import { withDerived } from "./plan-commit";

/** What the traveler has chosen to give up: damaged records by their keys, and unknown files. */
export interface Leftovers {
  keys?: string[];
  paths?: string[];
}

/** `files/abc` for `files/abc/0.pdf`: the folder of the staging that brought a file in. */
export const batchOf = (path: string): string => path.split("/", 2).join("/");

/** Those of `paths` that no record, staging or deletion accounts for. */
function unaccounted({ root, parts }: Ledger, paths: string[]): string[] {
  const known = new Set([...[...parts.values()].flatMap(filesOf), ...root.stagings, ...root.doomedFiles]);
  return paths.filter((path) => !known.has(path) && !known.has(batchOf(path)));
}

export const findUnknownFiles = async (ledger: Ledger): Promise<string[]> =>
  unaccounted(ledger, await ledger.options.files.list(ORIGINALS_FOLDER));

export async function discardLeftovers(ledger: Ledger, { keys = [], paths = [] }: Leftovers): Promise<void> {
  const { root, damaged } = ledger;
  const doomedKeys = damaged.map(({ key }) => key).filter((key) => keys.includes(key));
  await ledger.replaceRoot({
    ...root,
    parts: root.parts.filter((key) => !doomedKeys.includes(key)),
    doomedKeys: [...root.doomedKeys, ...doomedKeys],
    doomedFiles: [...root.doomedFiles, ...unaccounted(ledger, paths).flatMap(withDerived)],
  });
}
