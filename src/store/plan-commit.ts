import { derivedFolderOf } from "../domain/documents/paths";
import type { Pace } from "../domain/pace";
import type { Library } from "../domain/records/library";
import { seal } from "./envelope";
import { filesOf, nameOfKey, type Part, parsePart, partKey, splitLibrary } from "./parts";

interface CommitPlan {
  /** Every readable part after the commit, by key. */
  parts: Map<string, Part>;
  writes: [key: string, text: string][];
  doomedKeys: string[];
  doomedFiles: string[];
}

// An everyday save never waits for a timer. A whole restore lets the screen draw.
const PARTS_IN_ONE_GO = 10;

export const withDerived = (path: string): string[] => [path, derivedFolderOf(path)];

/** What must be written and deleted to get from the stored parts to `library`. */
export async function planCommit(
  stored: ReadonlyMap<string, Part>,
  library: Library,
  revision: number,
  pace: Pace,
  stagedFiles: string[] = [],
): Promise<CommitPlan> {
  const keyByName = new Map([...stored.keys()].map((key) => [nameOfKey(key), key]));
  const parts = new Map<string, Part>();
  const writes: CommitPlan["writes"] = [];
  for (const [name, part] of splitLibrary(library)) {
    const storedKey = keyByName.get(name);
    if (storedKey && stored.get(storedKey) === part) {
      parts.set(storedKey, part);
      continue;
    }
    const text = seal(part);
    // What would not load must not be saved.
    parsePart(name, text);
    const key = partKey(name, revision);
    parts.set(key, part);
    writes.push([key, text]);
    if (writes.length > PARTS_IN_ONE_GO) await pace();
  }
  const replaced = [...stored].filter(([key]) => !parts.has(key));
  const droppedFiles = new Set([...stagedFiles, ...replaced.flatMap(([, part]) => filesOf(part))]);
  // Unchanged parts count too, since two trips may point to one file.
  for (const part of parts.values()) for (const path of filesOf(part)) droppedFiles.delete(path);
  return {
    parts,
    writes,
    doomedKeys: replaced.map(([key]) => key),
    doomedFiles: [...droppedFiles].flatMap(withDerived),
  };
}
