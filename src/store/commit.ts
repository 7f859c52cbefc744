import { Immer } from "immer";
import { DERIVED_FOLDER } from "../domain/documents/paths";
import { GLANCE_KEY } from "../domain/gate/glance-key";
import { pacer } from "../domain/pace";
import type { Library } from "../domain/records/library";
import { isoInstant } from "../domain/time/dates";
import type { Ledger } from "./ledger";
import { isPartKey, nameOfKey, revisionOfKey } from "./parts";
import { planCommit } from "./plan-commit";
import { unsaved } from "./unsaved";

/** Changes the library in place. It sees the latest records, and throwing from it saves nothing. */
export type Recipe = (library: Library) => void;

interface Occasion {
  staged?: { folder: string; marker: string; paths: string[] };
  isUpkeep?: boolean;
}

// Freezing would walk every trip on the first save.
const { produce } = new Immer({ autoFreeze: false });

/** The glance is removed before the commit and written after it, so it may be missing but is never stale. */
export async function keepGlanceTrue(ledger: Ledger, library: Library, commit?: () => Promise<void>) {
  const { keyValues, glanceOf } = ledger.options;
  const glance = await glanceOf?.(library).catch(() => undefined);
  if (glance === (await keyValues.get(GLANCE_KEY))) return commit?.();
  await keyValues.remove([GLANCE_KEY]);
  await commit?.();
  if (glance !== undefined) await keyValues.set(GLANCE_KEY, glance).catch(() => {});
}

/** Removes the parts of commits that never reached their root, which a rebuilt root would take for real. */
export async function dropUncommitted(ledger: Ledger): Promise<void> {
  await ledger.reload();
  const { root, damaged, options } = ledger;
  const listed = new Set(root.parts);
  const damagedNames = new Set(damaged.map(({ key }) => nameOfKey(key)));
  const strays = (await options.keyValues.keys())
    .filter((key) => isPartKey(key) && !listed.has(key))
    .filter((key) => revisionOfKey(key) <= root.revision + 1 && !damagedNames.has(nameOfKey(key)));
  if (strays.length > 0) await options.keyValues.remove(strays);
}

export async function applyRecipe(
  ledger: Ledger,
  recipe: Recipe,
  { staged, isUpkeep }: Occasion = {},
): Promise<void> {
  const { root, library: before } = ledger;
  const { keyValues, files, coordinator, clock } = ledger.options;
  const changed = produce(before, (draft) => void recipe(draft));
  if (changed === before) return;
  const touchesRecords = changed.trips !== before.trips || changed.vault !== before.vault;
  const library = touchesRecords && !isUpkeep ? { ...changed, changedAt: isoInstant(clock.now()) } : changed;
  const revision = root.revision + 1;
  const plan = await planCommit(ledger.parts, library, revision, pacer(clock, {}), staged?.paths);
  async function write() {
    await keyValues.setMany(plan.writes);
    await keepGlanceTrue(ledger, library, async () => {
      await ledger.writeRoot({
        revision,
        parts: [...ledger.damaged.map(({ key }) => key), ...plan.parts.keys()],
        stagings: root.stagings.filter((folder) => folder !== staged?.folder),
        doomedFiles: [...root.doomedFiles, ...plan.doomedFiles, ...(staged ? [staged.marker] : [])],
        doomedKeys: [...root.doomedKeys, ...plan.doomedKeys],
        changedAt: library.changedAt,
      });
      ledger.publish(plan.parts, library);
      coordinator.announceChange();
    });
  }
  try {
    await write().catch(async (error: unknown) => {
      // Deleting is how a full disk is freed, and yet it needs a write. What can be rebuilt makes room for it.
      const rebuildable = staged ? [] : plan.doomedFiles.filter((path) => path.startsWith(DERIVED_FOLDER));
      if (rebuildable.length === 0) throw error;
      await Promise.all(rebuildable.map((path) => files.remove(path)));
      await write();
    });
  } catch (error) {
    await dropUncommitted(ledger).catch(() => {});
    throw unsaved(staged ? "file" : "the change", error);
  }
  // The commit stands, whatever becomes of the sweep.
  await ledger.sweep().catch(() => {});
}
