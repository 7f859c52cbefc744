import { newId } from "../domain/ids";
import { reasonOf } from "../domain/refusal";
import type { KeyValueStore } from "../ports/key-value-store";
import { seal } from "./envelope";
import { isPartKey, nameOfKey, type Part, parsePart, revisionOfKey } from "./parts";
import { EMPTY_ROOT, parseRoot, RECOVERY_KEY, type Recovery, ROOT_KEY, type Root } from "./root";

/** A record that could not be read. It stays in storage, untouched, while the rest open. */
export interface DamagedRecord {
  key: string;
  reason: string;
}

export interface RecordStorage extends KeyValueStore {
  /** Where a second copy is kept: puts a part's sound text back, and resolves to it. */
  repair?(key: string): Promise<string | undefined>;
}

/** The newest revision of each part, for when the root that chose among them is lost. */
async function rebuildRoot(keyValues: KeyValueStore): Promise<Root> {
  const keys = (await keyValues.keys()).filter(isPartKey).sort((a, b) => revisionOfKey(a) - revisionOfKey(b));
  const newest = new Map(keys.map((key) => [nameOfKey(key), key]));
  const last = keys.at(-1);
  return { ...EMPTY_ROOT, revision: last ? revisionOfKey(last) : 0, parts: [...newest.values()].reverse() };
}

export async function loadRoot(keyValues: KeyValueStore, text: string | undefined): Promise<Root> {
  const stored = parseRoot(text);
  if (stored) return stored;
  if (text !== undefined) await keyValues.set(`damaged-root:${newId()}`, text);
  const root = await rebuildRoot(keyValues);
  if (root.parts.length > 0) await keyValues.set(RECOVERY_KEY, "root-rebuilt" satisfies Recovery);
  await keyValues.set(ROOT_KEY, seal(root));
  return root;
}

/** Reads the root's parts, by key. A key's text never changes, so those already `known` are not read again. */
export async function loadParts(keyValues: RecordStorage, root: Root, known: ReadonlyMap<string, Part>) {
  const unread = root.parts.filter((key) => !known.has(key));
  const texts = await keyValues.getMany(unread);
  const textOf = new Map(unread.map((key, index) => [key, texts[index]]));
  // Records that were set aside come first in the root. One that reads again must not displace its successor.
  const keyInUse = new Map(root.parts.map((key) => [nameOfKey(key), key]));
  const parts = new Map<string, Part>();
  const damaged: DamagedRecord[] = [];
  for (const key of root.parts) {
    const name = nameOfKey(key);
    if (keyInUse.get(name) !== key) {
      damaged.push({ key, reason: "A newer record has taken its place" });
      continue;
    }
    try {
      const text = textOf.get(key);
      const part = known.get(key) ?? (text === undefined ? undefined : parsePart(name, text));
      if (!part) throw new Error("It is missing from storage");
      parts.set(key, part);
    } catch (error) {
      const repaired = await keyValues.repair?.(key);
      if (repaired) parts.set(key, parsePart(name, repaired));
      else damaged.push({ key, reason: reasonOf(error) });
    }
  }
  return { parts, damaged };
}
