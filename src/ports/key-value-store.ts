/** Durable text under keys. One write is whole or absent; several writes share no transaction. */
export interface KeyValueStore {
  get(key: string): Promise<string | undefined>;
  getMany(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Rejects when the disk is full. */
  set(key: string, value: string): Promise<void>;
  /** When it rejects, any number of the entries may have been written. */
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  /** Keys that do not exist are passed over. */
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<string[]>;
}
