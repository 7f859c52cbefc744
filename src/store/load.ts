import { newId } from "../domain/ids";
import { reasonOf } from "../domain/refusal";
import type { KeyValueStore } from "../ports/key-value-store";
import { NewerVersion, seal, unseal } from "./envelope";
import { isPartKey, nameOfKey, type Part, parsePart, revisionOfKey } from "./parts";
import { EMPTY_ROOT, ROOT_KEY, Root } from "./root";

/** A record that could not be read. It stays in storage, untouched, while the rest open. */
export interface DamagedRecord {
  key: string;
  reason: string;
}

/** The newest revision of each part, for when the root that chose among them is lost. */
async function rebuildRoot(keyValues: KeyValueStore): Promise<Root> {
  const keys = (await keyValues.keys()).filter(isPartKey).sort((a, b) => revisionOfKey(a) - revisionOfKey(b));
  const newest = new Map(keys.map((key) => [nameOfKey(key), key]));
  const last = keys[keys.length - 1];
  return { ...EMPTY_ROOT, revision: last ? revisionOfKey(last) : 0, parts: [...newest.values()].reverse() };
}

export async function loadRoot(keyValues: KeyValueStore, text: string | undefined): Promise<Root> {
  if (text !== undefined) {
    try {
      return Root.assert(unseal(text));
    } catch (error) {
      if (error instanceof NewerVersion) throw error;
      await keyValues.set(`damaged-root:${newId()}`, text);
    }
  }
  const root = await rebuildRoot(keyValues);
  await keyValues.set(ROOT_KEY, seal(root));
  return root;
}

/** Reads the root's parts, by key. A key's text never changes, so those already `known` are not read again. */
export async function loadParts(keyValues: KeyValueStore, root: Root, known: ReadonlyMap<string, Part>) {
  const unread = root.parts.filter((key) => !known.has(key));
  const texts = await keyValues.getMany(unread);
  const textOf = new Map(unread.map((key, index) => [key, texts[index]]));
  const parts = new Map<string, Part>();
  const damaged: DamagedRecord[] = [];
  for (const key of root.parts) {
    try {
      const text = textOf.get(key);
      const part = known.get(key) ?? (text === undefined ? undefined : parsePart(nameOfKey(key), text));
      if (!part) throw new Error("It is missing from storage");
      parts.set(key, part);
    } catch (error) {
      damaged.push({ key, reason: reasonOf(error) });
    }
  }
  return { parts, damaged };
}
