import { Immer } from "immer";
import { DERIVED_FOLDER, ORIGINALS_FOLDER } from "../domain/documents/paths";
import { GLANCE_KEY } from "../domain/gate/glance-key";
import { newId } from "../domain/ids";
import type { Library } from "../domain/records/library";
import type { Settings } from "../domain/records/settings";
import { isoInstant } from "../domain/time/dates";
import type { Unsubscribe } from "../ports/coordinator";
import type { Services } from "../ports/services";
import { seal } from "./envelope";
import { type DamagedRecord, loadParts, loadRoot } from "./load";
import { isPartKey, joinLibrary, nameOfKey, type Part, revisionOfKey } from "./parts";
import { planCommit, withDerived } from "./plan-commit";
import { EMPTY_ROOT, ROOT_KEY, type Root } from "./root";

/** Changes the library in place. It sees the latest records, and throwing from it saves nothing. */
export type Recipe = (library: Library) => void;

/** Files on their way in. They become the traveler's with `commit`, and are removed without it. */
export interface Staging {
  /** Resolves to the file's `localPath`. */
  add(extension: string, bytes: Uint8Array): Promise<string>;
  /** Staged files that the recipe leaves unused are removed. */
  commit(recipe: Recipe): Promise<void>;
}

export interface StoreOptions extends Pick<Services, "keyValues" | "files" | "coordinator" | "clock"> {
  firstSettings: Settings;
  /** The text of the record that the first paint is drawn from. */
  glanceOf?(library: Library): Promise<string | undefined>;
}

const STORE_LOCK = "store";
// Freezing would walk every trip on the first save.
const { produce } = new Immer({ autoFreeze: false });

export class Store {
  private root = EMPTY_ROOT;
  private rootText?: string;
  private parts = new Map<string, Part>();
  private current: Library;
  private unreadable: DamagedRecord[] = [];
  private readonly listeners = new Set<() => void>();

  private constructor(private readonly options: StoreOptions) {
    this.current = joinLibrary(new Map(), options.firstSettings);
  }

  static async open(options: StoreOptions): Promise<Store> {
    const store = new Store(options);
    await store.refresh();
    // A failed refresh is repeated, and reported, by the next commit.
    options.coordinator.onChange(() => store.refresh().catch(() => {}));
    return store;
  }

  readonly library = (): Library => this.current;

  readonly damaged = (): DamagedRecord[] => this.unreadable;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Catches up with what another copy of the app has committed. */
  refresh(): Promise<void> {
    return this.exclusive(async () => {});
  }

  /** Runs `work` on the latest records while no copy of the app can commit. `work` must not commit. */
  exclusive<T>(work: (library: Library) => Promise<T>): Promise<T> {
    return this.options.coordinator.withLock(STORE_LOCK, async () => {
      await this.reload();
      return work(this.current);
    });
  }

  /** All or nothing. The files of attachments that the recipe removes are deleted afterwards. */
  commit(recipe: Recipe): Promise<void> {
    return this.exclusive(() => this.apply(recipe));
  }

  /** Lets `work` bring files in without holding up other edits. */
  stage<T>(work: (staging: Staging) => Promise<T>): Promise<T> {
    const folder = `${ORIGINALS_FOLDER}/${newId()}`;
    const paths: string[] = [];
    // The lock tells other copies of the app that this staging is alive.
    return this.options.coordinator.withLock(folder, async () => {
      await this.exclusive(() => this.writeRoot({ ...this.root, stagings: [...this.root.stagings, folder] }));
      try {
        return await work({
          add: async (extension, bytes) => {
            const path = `${folder}/${paths.length}.${extension}`;
            paths.push(path);
            await this.options.files.write(path, bytes);
            return path;
          },
          commit: (recipe) => this.exclusive(() => this.apply(recipe, { folder, paths })),
        });
      } finally {
        // If this fails too, the next launch finds the staging dead and abandons it.
        await this.exclusive(() => this.abandon([folder])).catch(() => {});
      }
    });
  }

  /** Finishes what a stopped app left half done. */
  tidy(): Promise<void> {
    const { coordinator, keyValues } = this.options;
    return this.exclusive(async () => {
      const alive = await Promise.all(this.root.stagings.map((folder) => coordinator.isLocked(folder)));
      await this.abandon(this.root.stagings.filter((_, index) => !alive[index]));
      await this.sweep();
      const neverCommitted = (key: string) => isPartKey(key) && revisionOfKey(key) === this.root.revision + 1;
      await keyValues.remove((await keyValues.keys()).filter(neverCommitted));
      await this.keepGlanceTrue(this.current, async () => {});
    });
  }

  /** Deletes every record and file, damaged and unknown ones too. */
  eraseAll(): Promise<void> {
    const { keyValues, files, coordinator } = this.options;
    return this.exclusive(async () => {
      const paths = [...(await files.list(ORIGINALS_FOLDER)), ...(await files.list(DERIVED_FOLDER))];
      const batches = paths.map((path) => path.split("/", 2).join("/"));
      const doomedKeys = (await keyValues.keys()).filter((key) => key !== ROOT_KEY && key !== GLANCE_KEY);
      const root = {
        ...EMPTY_ROOT,
        revision: this.root.revision + 1,
        doomedKeys,
        doomedFiles: [...new Set(batches)],
      };
      await keyValues.remove([GLANCE_KEY]);
      await keyValues.set(ROOT_KEY, seal(root));
      await this.reload();
      coordinator.announceChange();
      await this.sweep();
    });
  }

  private async reload(): Promise<void> {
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
    this.unreadable = damaged;
    this.publish(parts, { ...joinLibrary(byName, firstSettings), changedAt: root.changedAt });
  }

  private async apply(recipe: Recipe, staged?: { folder: string; paths: string[] }): Promise<void> {
    const { keyValues, coordinator, clock } = this.options;
    if (staged && !this.root.stagings.includes(staged.folder))
      throw new Error("The data was reset meanwhile");
    const before = this.current;
    const changed = produce(before, (draft) => void recipe(draft));
    if (changed === before) return;
    const touchesRecords = changed.trips !== before.trips || changed.vault !== before.vault;
    const library = touchesRecords ? { ...changed, changedAt: isoInstant(clock.now()) } : changed;
    const revision = this.root.revision + 1;
    const plan = planCommit(this.parts, library, revision, staged?.paths);
    await keyValues.setMany(plan.writes);
    await this.keepGlanceTrue(library, async () => {
      await this.writeRoot({
        revision,
        parts: [...this.unreadable.map(({ key }) => key), ...plan.parts.keys()],
        stagings: this.root.stagings.filter((folder) => folder !== staged?.folder),
        doomedFiles: [...this.root.doomedFiles, ...plan.doomedFiles],
        doomedKeys: [...this.root.doomedKeys, ...plan.doomedKeys],
        changedAt: library.changedAt,
      });
      this.publish(plan.parts, library);
      coordinator.announceChange();
    });
    // The commit stands. What could not be deleted stays recorded, for the next sweep.
    await this.sweep().catch(() => {});
  }

  /** The glance is removed before the commit and written after it, so it may be missing but is never stale. */
  private async keepGlanceTrue(library: Library, commit: () => Promise<void>): Promise<void> {
    const { keyValues, glanceOf } = this.options;
    const glance = await glanceOf?.(library).catch(() => undefined);
    if (glance === (await keyValues.get(GLANCE_KEY))) return commit();
    await keyValues.remove([GLANCE_KEY]);
    await commit();
    if (glance !== undefined) await keyValues.set(GLANCE_KEY, glance).catch(() => {});
  }

  private async abandon(folders: string[]): Promise<void> {
    const { stagings, doomedFiles } = this.root;
    const dead = stagings.filter((folder) => folders.includes(folder));
    if (dead.length === 0) return;
    // Deleting comes first, since on a full disk the root could not be written before it.
    this.root = {
      ...this.root,
      stagings: stagings.filter((folder) => !dead.includes(folder)),
      doomedFiles: [...doomedFiles, ...dead.flatMap(withDerived)],
    };
    await this.sweep();
  }

  private async sweep(): Promise<void> {
    const { doomedFiles, doomedKeys } = this.root;
    for (const path of doomedFiles) await this.options.files.remove(path);
    if (doomedKeys.length > 0) await this.options.keyValues.remove(doomedKeys);
    this.root = { ...this.root, doomedFiles: [], doomedKeys: [] };
    // Keys are never used twice, so the stored root may go on listing them until the next commit.
    if (doomedFiles.length > 0) await this.writeRoot(this.root);
  }

  private async writeRoot(root: Root): Promise<void> {
    const text = seal(root);
    await this.options.keyValues.set(ROOT_KEY, text);
    this.root = root;
    this.rootText = text;
  }

  private publish(parts: Map<string, Part>, library: Library): void {
    this.parts = parts;
    this.current = library;
    for (const listener of [...this.listeners]) listener();
  }
}
