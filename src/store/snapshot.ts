import { type } from "arktype";
import { decodeText } from "../domain/decode-text";
import { newId } from "../domain/ids";
import { type FileStore, readFile } from "../ports/file-store";
import type { KeyValueStore } from "../ports/key-value-store";
import { seal, unlessDamaged, unseal } from "./envelope";
import { nameOfKey, parsePart } from "./parts";
import { EMPTY_ROOT, Root } from "./root";

const FOLDER = "snapshot";
const INDEX_PREFIX = `${FOLDER}/index-`;

/** It leaves out the root's stagings and deletions, so no snapshot, however old, can have a file deleted. */
const Index = type({
  "...": Root.pick("revision", "parts", "changedAt"),
  /** A part's key holds an imported id, so it never names the part's file. */
  paths: type(["string", "string"]).array(),
});
type Index = typeof Index.infer;

/** A second copy of the records, one file a part. No file is written twice, since a write may be torn. */
export class Snapshot {
  private index?: Index;
  private indexPath?: string;
  private pathByKey = new Map<string, string>();

  private constructor(
    private readonly files: FileStore,
    private readonly onDisk: Set<string>,
  ) {}

  static async open(files: FileStore): Promise<Snapshot> {
    const paths = await files.list(FOLDER);
    const snapshot = new Snapshot(files, new Set(paths));
    for (const path of paths.filter((path) => path.startsWith(INDEX_PREFIX))) {
      const index = unlessDamaged(await snapshot.read(path), (text) => Index.assert(unseal(text)));
      if (index && index.revision >= (snapshot.index?.revision ?? 0)) snapshot.adopt(index, path);
    }
    return snapshot;
  }

  root(): Root | undefined {
    if (!this.index) return undefined;
    const { revision, parts, changedAt } = this.index;
    return { ...EMPTY_ROOT, revision, parts, changedAt };
  }

  /** A part's text, if the snapshot's own copy is sound. */
  async textOf(key: string): Promise<string | undefined> {
    const path = this.pathByKey.get(key);
    const text = path && (await this.read(path));
    return unlessDamaged(text, (sound) => parsePart(nameOfKey(key), sound)) && text;
  }

  /** Copies the parts that it lacks, then the index that makes them count, then removes what is outdated. */
  async catchUp({ revision, parts, changedAt }: Root, source: KeyValueStore): Promise<void> {
    const paths: Index["paths"] = [];
    for (const key of parts) {
      const path = this.pathByKey.get(key) ?? (await this.copy(key, source));
      if (path) paths.push([key, path]);
    }
    if (revision !== this.index?.revision || paths.some(([key]) => !this.pathByKey.has(key))) {
      const index = { revision, parts, changedAt, paths };
      this.adopt(index, await this.write(INDEX_PREFIX, seal(index)));
    }
    const inUse = new Set([this.indexPath, ...this.pathByKey.values()]);
    for (const path of [...this.onDisk].filter((path) => !inUse.has(path))) {
      await this.files.remove(path);
      this.onDisk.delete(path);
    }
  }

  async erase(): Promise<void> {
    this.index = undefined;
    this.pathByKey.clear();
    await this.files.remove(FOLDER);
    this.onDisk.clear();
  }

  private adopt(index: Index, indexPath: string): void {
    this.index = index;
    this.indexPath = indexPath;
    this.pathByKey = new Map(index.paths.filter(([, path]) => this.onDisk.has(path)));
  }

  private async copy(key: string, source: KeyValueStore): Promise<string | undefined> {
    const text = await source.get(key);
    return text && this.write(`${FOLDER}/part-`, text);
  }

  private async read(path: string): Promise<string | undefined> {
    const bytes = await readFile(this.files, path);
    return bytes && decodeText(bytes);
  }

  private async write(prefix: string, text: string): Promise<string> {
    const path = `${prefix}${newId()}`;
    this.onDisk.add(path);
    await this.files.write(path, new TextEncoder().encode(text));
    return path;
  }
}
