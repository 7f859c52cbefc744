import type { Library } from "../domain/records/library";
import type { Settings } from "../domain/records/settings";
import type { Services } from "../ports/services";
import { seal } from "./envelope";
import { type DamagedRecord, loadParts, loadRoot } from "./load";
import { joinLibrary, nameOfKey, type Part } from "./parts";
import { EMPTY_ROOT, ROOT_KEY, type Root } from "./root";

export interface StoreOptions extends Pick<Services, "keyValues" | "files" | "coordinator" | "clock"> {
  firstSettings: Settings;
  /** The text of the record that the first paint is drawn from. */
  glanceOf?(library: Library): Promise<string | undefined>;
}

const STORE_LOCK = "store";

/** This copy of the app's view of what is stored. Whatever changes it runs inside `exclusive`. */
export class Ledger {
  root = EMPTY_ROOT;
  parts = new Map<string, Part>();
  damaged: DamagedRecord[] = [];
  library: Library;
  readonly listeners = new Set<() => void>();
  private rootText?: string;

  constructor(readonly options: StoreOptions) {
    this.library = joinLibrary(new Map(), options.firstSettings);
  }

  exclusive<T>(work: () => Promise<T>): Promise<T> {
    return this.options.coordinator.withLock(STORE_LOCK, async () => {
      await this.reload();
      return work();
    });
  }

  async reload(): Promise<void> {
    const { keyValues, firstSettings } = this.options;
    const text = await keyValues.get(ROOT_KEY);
    if (text !== undefined && text === this.rootText) return;
    const root = await loadRoot(keyValues, text);
    // A store that went back in time may have reused its keys.
    const known = root.revision < this.root.revision ? new Map() : this.parts;
    const { parts, damaged } = await loadParts(keyValues, root, known);
    const byName = new Map([...parts].map(([key, part]) => [nameOfKey(key), part]));
    this.root = root;
    this.rootText = text;
    if (damaged.length > 0 || this.damaged.length > 0) this.damaged = damaged;
    this.publish(parts, { ...joinLibrary(byName, firstSettings), changedAt: root.changedAt });
  }

  async writeRoot(root: Root): Promise<void> {
    const text = seal(root);
    await this.options.keyValues.set(ROOT_KEY, text);
    this.root = root;
    this.rootText = text;
  }

  /** Commits a root that gives records or files up, and deletes them. */
  async replaceRoot(root: Root): Promise<void> {
    await this.options.keyValues.set(ROOT_KEY, seal({ ...root, revision: this.root.revision + 1 }));
    await this.reload();
    this.options.coordinator.announceChange();
    await this.sweep();
  }

  publish(parts: Map<string, Part>, library: Library): void {
    this.parts = parts;
    this.library = library;
    for (const listener of [...this.listeners]) listener();
  }

  /** Deletes what the root has doomed. When that fails it all stays recorded, for the next sweep. */
  async sweep(): Promise<void> {
    const { files, keyValues } = this.options;
    const { doomedFiles, doomedKeys } = this.root;
    if (doomedKeys.length > 0) await keyValues.remove(doomedKeys);
    // A part's key is never used twice, so the stored root may go on listing it until the next commit.
    this.root = { ...this.root, doomedKeys: [] };
    if (doomedFiles.length === 0) return;
    await Promise.all(doomedFiles.map((path) => files.remove(path)));
    await this.writeRoot({ ...this.root, doomedFiles: [] });
  }
}
