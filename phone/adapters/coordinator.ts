import pLimit, { type LimitFunction } from "p-limit";
import type { Coordinator } from "../../src/ports/coordinator";

/** A phone runs one copy of the app, so its locks live in memory and there is nobody to tell of a change. */
export function singleProcessCoordinator(): Coordinator {
  const locks = new Map<string, { queue: LimitFunction; users: number }>();
  return {
    async withLock(name, work) {
      const lock = locks.get(name) ?? { queue: pLimit(1), users: 0 };
      locks.set(name, lock);
      lock.users += 1;
      try {
        return await lock.queue(work);
      } finally {
        lock.users -= 1;
        if (lock.users === 0) locks.delete(name);
      }
    },
    isLocked: async (name) => locks.has(name),
    announceChange() {},
    onChange: () => () => {},
  };
}
