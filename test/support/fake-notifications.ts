import { signal } from "./fake-device";

const IOS_LIMIT = 64;

export function fakeNotifications() {
  const taps = signal();
  const listedButDead = new Set();
  const fake = {
    firesWhenClosed: true,
    /** Those that would really fire. */
    armed: new Map(),
    status: "undetermined",
    /** What the traveler answers when asked. */
    answer: "granted",
    timesAsked: 0,
    permission: async () => fake.status,
    async requestPermission() {
      fake.timesAsked += 1;
      if (fake.status === "undetermined") fake.status = fake.answer;
      return fake.status;
    },
    async openSettings() {},
    armedIds: async () => [...new Set([...fake.armed.keys(), ...listedButDead])],
    async arm(notification) {
      if (fake.armed.size < IOS_LIMIT || fake.armed.has(notification.id))
        fake.armed.set(notification.id, notification);
      listedButDead.delete(notification.id);
    },
    async cancel(id) {
      fake.armed.delete(id);
      listedButDead.delete(id);
    },
    async cancelAll() {
      fake.armed.clear();
      listedButDead.clear();
    },
    onOpen: taps.subscribe,
    tap: taps.emit,
    /** As on Android: the alarms are gone, but their list remains. */
    forceStop() {
      for (const id of fake.armed.keys()) listedButDead.add(id);
      fake.armed.clear();
    },
    /** Fires, and returns, all that are due. */
    deliver(now) {
      const due = [...fake.armed.values()].filter(({ fireAt }) => fireAt <= now);
      for (const { id } of due) fake.armed.delete(id);
      return due;
    },
  };
  return fake;
}
