import { uniq } from "es-toolkit/array/uniq";
import { DERIVED_FOLDER, ORIGINALS_FOLDER } from "../domain/documents/paths";
import { GLANCE_KEY } from "../domain/gate/glance-key";
import type { Ledger } from "./ledger";
import { batchOf } from "./leftovers";
import { EMPTY_ROOT, ROOT_KEY } from "./root";
import { MARKERS_FOLDER } from "./staging";

export async function eraseEverything(ledger: Ledger): Promise<void> {
  const { keyValues, files } = ledger.options;
  // What can be rebuilt goes first, which on a full disk makes room for the root.
  await files.remove(DERIVED_FOLDER);
  const folders = [ORIGINALS_FOLDER, MARKERS_FOLDER];
  const paths = (await Promise.all(folders.map((folder) => files.list(folder)))).flat();
  const doomedKeys = (await keyValues.keys()).filter((key) => key !== ROOT_KEY && key !== GLANCE_KEY);
  await keyValues.remove([GLANCE_KEY]);
  // Batches and not the top folders, so that a sweep that finishes late spares the files added since.
  await ledger.replaceRoot({ ...EMPTY_ROOT, doomedKeys, doomedFiles: uniq(paths.map(batchOf)) });
  // Unlike a part's key, the others that were doomed here may be used again.
  await ledger.writeRoot(ledger.root);
}
