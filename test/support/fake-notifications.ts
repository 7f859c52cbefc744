import { signal } from "./fake-device";

export function fakeNotifications() {
  const taps = signal();
  const fake = {
    firesWhenClosed: true,
    armed: new Map(),
    status: "undetermined",
    /** What the traveler answers when asked. */
    answer: "granted",
    permission: async () => fake.status,
    async requestPermission() {
      if (fake.status === "undetermined") fake.status = fake.answer;
      return fake.status;
    },
    async openSettings() {},
    armedIds: async () => [...fake.armed.keys()],
    arm: async (notification) => void fake.armed.set(notification.id, notification),
    cancel: async (id) => void fake.armed.delete(id),
    cancelAll: async () => fake.armed.clear(),
    onOpen: taps.subscribe,
    tap: taps.emit,
  };
  return fake;
}
