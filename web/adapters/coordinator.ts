import type { Coordinator } from "../../src/ports/coordinator";
import { listen } from "./listen";

export function tabCoordinator(): Coordinator {
  const channel = new BroadcastChannel("records-changed");
  return {
    withLock: async (name, work) => navigator.locks.request(name, work),
    isLocked: async (name) => ((await navigator.locks.query()).held ?? []).some((lock) => lock.name === name),
    announceChange: () => channel.postMessage(null),
    onChange: (listener) => listen(channel, ["message"], listener),
  };
}
