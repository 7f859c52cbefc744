import { ORIGINALS_FOLDER } from "../domain/documents/paths";
import { newId } from "../domain/ids";
import { lazy } from "../domain/lazy";
import { Refusal } from "../domain/refusal";
import { applyRecipe, type Recipe } from "./commit";
import type { Ledger } from "./ledger";
import { withDerived } from "./plan-commit";

/** Files on their way in. They become the traveler's with `commit`, and are removed without it. */
export interface Staging {
  /** Resolves to the file's `localPath`. */
  add(extension: string, bytes: Uint8Array): Promise<string>;
  /** Ends the staging. Staged files that the recipe leaves unused are removed. */
  commit(recipe: Recipe): Promise<void>;
}

export const MARKERS_FOLDER = "staging";

/**
 * A file that exists until its folder is committed. The root alone is no proof that a folder was abandoned:
 * one that went back in time still lists stagings that were committed later.
 */
const markerOf = (folder: string): string => `${MARKERS_FOLDER}${folder.slice(ORIGINALS_FOLDER.length)}`;

async function removeStaged({ options }: Ledger, folder: string): Promise<void> {
  for (const path of [...withDerived(folder), markerOf(folder)]) await options.files.remove(path);
}

const isOpen = ({ root }: Ledger, folder: string) => root.stagings.includes(folder);

const close = (ledger: Ledger, folder: string) =>
  ledger.writeRoot({ ...ledger.root, stagings: ledger.root.stagings.filter((open) => open !== folder) });

export function runStaging<T>(ledger: Ledger, work: (staging: Staging) => Promise<T>): Promise<T> {
  const { files, coordinator } = ledger.options;
  const folder = `${ORIGINALS_FOLDER}/${newId()}`;
  const marker = markerOf(folder);
  const mark = lazy(() => files.write(marker, Uint8Array.of(1)));
  const paths: string[] = [];
  let triedToCommit = false;

  const staging: Staging = {
    async add(extension, bytes) {
      const path = `${folder}/${paths.length}.${extension}`;
      paths.push(path);
      await mark();
      await files.write(path, bytes);
      return path;
    },
    commit: (recipe) =>
      ledger.exclusive(async () => {
        if (!isOpen(ledger, folder))
          throw new Refusal("Nothing was saved", "All data was deleted meanwhile.");
        triedToCommit = true;
        await applyRecipe(ledger, recipe, { staged: { folder, marker, paths } });
      }),
  };

  async function abandonUnlessCommitted() {
    if (triedToCommit && !isOpen(ledger, folder)) return;
    // Deleting comes first, since on a full disk the root could not be written before it.
    await removeStaged(ledger, folder);
    await close(ledger, folder);
  }

  // The lock tells other copies of the app that this staging is alive.
  return coordinator.withLock(folder, async () => {
    await ledger.exclusive(() =>
      ledger.writeRoot({ ...ledger.root, stagings: [...ledger.root.stagings, folder] }),
    );
    try {
      return await work(staging);
    } finally {
      // If this fails too, the next launch finds the staging dead and abandons it.
      await ledger.exclusive(abandonUnlessCommitted).catch(() => {});
    }
  });
}

export async function abandonDeadStagings(ledger: Ledger): Promise<void> {
  const { files, coordinator } = ledger.options;
  for (const folder of ledger.root.stagings) {
    if (await coordinator.isLocked(folder)) continue;
    if (await files.open(markerOf(folder))) await removeStaged(ledger, folder);
    await close(ledger, folder);
  }
}
