import { GLANCE_KEY } from "../domain/gate/glance-key";
import type { FileStore } from "../ports/file-store";
import type { KeyValueStore } from "../ports/key-value-store";
import { seal } from "./envelope";
import type { RecordStorage } from "./load";
import { parseRoot, RECOVERY_KEY, type Recovery, ROOT_KEY, type Root } from "./root";
import { Snapshot } from "./snapshot";

const RECOVERED = [RECOVERY_KEY, "from-snapshot" satisfies Recovery] as const;

/** Every commit stores the settings, so only "Delete all data" leaves a used store with no parts. */
const isErased = (root: Root) => root.revision > 0 && root.parts.length === 0;

/** Brings back a store whose root is missing, damaged or older than the snapshot's. */
async function recover(primary: KeyValueStore, snapshot: Snapshot): Promise<void> {
  const stored = parseRoot(await primary.get(ROOT_KEY));
  const saved = snapshot.root();
  if (!saved || saved.revision <= (stored?.revision ?? 0)) return;
  const sound: [string, string][] = [];
  for (const key of saved.parts) {
    const text = await snapshot.textOf(key);
    if (text) sound.push([key, text]);
  }
  // A whole older state is better than a newer one with holes.
  if (stored && sound.length < saved.parts.length) return;
  await primary.remove(isErased(saved) ? await primary.keys() : [GLANCE_KEY]);
  if (!isErased(saved)) await primary.setMany([...sound, RECOVERED]);
  await primary.set(ROOT_KEY, seal(saved));
}

/**
 * Keeps a snapshot of the records in `files`, for a store that can lose them: MMKV empties itself when its
 * checksum fails, and a power cut can cost its latest writes. For one copy of the app at a time.
 */
export function withSnapshots(primary: KeyValueStore, files: FileStore): RecordStorage {
  let opened: Snapshot | undefined;
  let soundRootText: string | undefined;

  async function snapshot(): Promise<Snapshot> {
    opened ??= await Snapshot.open(files);
    return opened;
  }

  async function follow(text: string | undefined): Promise<void> {
    soundRootText = text;
    const root = parseRoot(text);
    // The commit stands without its snapshot, which catches up with the next one.
    if (root?.revision) await (await snapshot()).catchUp(root, primary).catch(() => {});
  }

  return {
    getMany: (keys) => primary.getMany(keys),
    setMany: (entries) => primary.setMany(entries),
    remove: (keys) => primary.remove(keys),
    keys: () => primary.keys(),
    async get(key) {
      const text = await primary.get(key);
      if (key !== ROOT_KEY || (text !== undefined && text === soundRootText)) return text;
      await recover(primary, await snapshot());
      await follow(await primary.get(ROOT_KEY));
      return soundRootText;
    },
    async set(key, text) {
      const root = key === ROOT_KEY ? parseRoot(text) : undefined;
      // Beforehand, so that no failure can leave a snapshot of what was erased.
      if (root && isErased(root)) await (await snapshot()).erase();
      await primary.set(key, text);
      if (root) await follow(text);
    },
    async repair(key) {
      const text = await (await snapshot()).textOf(key);
      if (text) await primary.setMany([[key, text], RECOVERED]).catch(() => {});
      return text;
    },
  };
}
