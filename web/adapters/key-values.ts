import type { KeyValueStore } from "../../src/ports/key-value-store";
import { database, putDurably } from "./database";

export const indexedDbKeyValues = (): KeyValueStore => ({
  get: async (key) => (await database()).get("records", key),
  async getMany(keys) {
    const { store } = (await database()).transaction("records");
    return Promise.all(keys.map((key) => store.get(key)));
  },
  set: (key, value) => putDurably("records", [[key, value]]),
  setMany: (entries) => putDurably("records", entries),
  async remove(keys) {
    const transaction = (await database()).transaction("records", "readwrite");
    await Promise.all([transaction.done, ...keys.map((key) => transaction.store.delete(key))]);
  },
  keys: async () => (await database()).getAllKeys("records"),
});
