import { createMMKV } from "react-native-mmkv";
import { lazy } from "../../src/domain/lazy";
import type { KeyValueStore } from "../../src/ports/key-value-store";

// By default MMKV answers a failed checksum by discarding every record.
const storage = lazy(() => createMMKV({ id: "records", recoveryStrategy: "recover-on-error" }));

export const mmkvKeyValues: KeyValueStore = {
  get: async (key) => storage().getString(key),
  getMany: async (keys) => keys.map((key) => storage().getString(key)),
  set: async (key, value) => storage().set(key, value),
  async setMany(entries) {
    for (const [key, value] of entries) storage().set(key, value);
  },
  async remove(keys) {
    for (const key of keys) storage().remove(key);
  },
  keys: async () => storage().getAllKeys(),
};
