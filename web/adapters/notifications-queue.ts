import { type DBSchema, type IDBPDatabase, openDB } from "idb";
import type { PlannedNotification } from "../../src/domain/alerts/planned-notification";
import type { Instant } from "../../src/domain/time/dates";

interface Stores extends DBSchema {
  armed: { key: string; value: PlannedNotification };
}

/** A connection for each use, since Safari drops those of a tab in the background. */
async function withQueue<Result>(work: (queue: IDBPDatabase<Stores>) => Promise<Result>): Promise<Result> {
  const queue = await openDB<Stores>("armed-notifications", 1, {
    upgrade: (created) => void created.createObjectStore("armed", { keyPath: "id" }),
  });
  return work(queue).finally(() => queue.close());
}

/** The armed notifications. All tabs share them, so what one cancels no other can show. */
export const armedQueue = {
  ids: () => withQueue((queue) => queue.getAllKeys("armed")),
  put: (notification: PlannedNotification) => withQueue((queue) => queue.put("armed", notification)),
  remove: (id: string) => withQueue((queue) => queue.delete("armed", id)),
  clear: () => withQueue((queue) => queue.clear("armed")),
  /** One transaction reads and removes, so each notification goes to a single tab. */
  takeDue: (now: Instant) =>
    withQueue(async (queue) => {
      const { store, done } = queue.transaction("armed", "readwrite");
      const armed = (await store.getAll()).sort((a, b) => a.fireAt - b.fireAt);
      const due = armed.filter(({ fireAt }) => fireAt <= now);
      await Promise.all([done, ...due.map(({ id }) => store.delete(id))]);
      return { due, nextAt: armed[due.length]?.fireAt };
    }),
};
