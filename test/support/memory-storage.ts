import { singleProcessCoordinator } from "../../phone/adapters/coordinator";
import { bytesSource } from "../../src/ports/file-store";

export function memoryKeyValues(entries = new Map()) {
  return {
    entries,
    get: async (key) => entries.get(key),
    getMany: async (keys) => keys.map((key) => entries.get(key)),
    set: async (key, value) => void entries.set(key, value),
    async setMany(pairs) {
      for (const [key, value] of pairs) entries.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) entries.delete(key);
    },
    keys: async () => [...entries.keys()],
  };
}

export function memoryFiles(entries = new Map()) {
  const below = (folder) => [...entries.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    entries,
    write: async (path, bytes) => void entries.set(path, new Uint8Array(bytes)),
    open: async (path) => (entries.has(path) ? bytesSource(entries.get(path)) : undefined),
    address: async (path) => (entries.has(path) ? { uri: `memory:///${path}`, release() {} } : undefined),
    async remove(path) {
      for (const doomed of [path, ...below(path)]) entries.delete(doomed);
    },
    list: async (folder) => below(folder),
    async clearCaches() {},
  };
}

/** Returns a maker of coordinators that share their locks and hear each other, as browser tabs do. */
export function tabCoordinators() {
  const locks = singleProcessCoordinator();
  const tabs = [];
  return () => {
    const listeners = new Set();
    tabs.push(listeners);
    return {
      ...locks,
      announceChange() {
        for (const listener of tabs.filter((tab) => tab !== listeners).flatMap((tab) => [...tab])) listener();
      },
      onChange(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  };
}
