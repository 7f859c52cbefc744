import { LATEST_DELIVERY_MS, type PlannedNotification } from "../../src/domain/alerts/planned-notification";
import type { Notifications, Permission } from "../../src/ports/notifications";
import { listen } from "./listen";
import { armedQueue } from "./notifications-queue";

// Timers stand still while a computer sleeps, and overflow after 24 days, so the clock is read this often.
const LONGEST_WAIT_MS = 20_000;

// Safari on an iPhone has notifications only for an app on the Home Screen.
const isSupported = () => "Notification" in window;

async function permission(): Promise<Permission> {
  if (!isSupported()) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

async function activeWorker(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active && isSupported() ? registration : undefined;
}

export function browserNotifications(): Notifications {
  // The service worker reports a tap with a message, and a page's own notification does the same.
  const taps: EventTarget = navigator.serviceWorker ?? new EventTarget();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function show({ id, title, body, path }: PlannedNotification): Promise<void> {
    const options = { body, tag: id, data: { path }, icon: "/icons/icon-192.png", requireInteraction: true };
    const worker = await activeWorker();
    // Chrome on Android refuses the constructor, and only a worker hears a tap once the tab has closed.
    if (worker) return worker.showNotification(title, options);
    const shown = new Notification(title, options);
    shown.onclick = () => {
      window.focus();
      shown.close();
      taps.dispatchEvent(new MessageEvent("message", { data: { tappedPath: path } }));
    };
  }

  function deliverIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(deliver, Math.min(delayMs, LONGEST_WAIT_MS));
  }

  async function deliver(): Promise<void> {
    // Set first, so that a failure below is tried again.
    deliverIn(LONGEST_WAIT_MS);
    const now = Date.now();
    const { due, nextAt } = await armedQueue.takeDue(now);
    if (nextAt !== undefined) deliverIn(nextAt - Date.now());
    for (const notification of due.filter(({ fireAt }) => now - fireAt < LATEST_DELIVERY_MS))
      await show(notification).catch(() => armedQueue.put(notification));
  }

  deliverIn(0);
  return {
    firesWhenClosed: false,
    permission,
    async requestPermission() {
      if (isSupported()) await Notification.requestPermission();
      return permission();
    },
    onPermissionChange(listener) {
      const listening = navigator.permissions
        .query({ name: "notifications" })
        .then((status) => listen(status, ["change"], listener))
        // Refused where there are no notifications, and so nothing to hear of.
        .catch(() => undefined);
      return () => void listening.then((stop) => stop?.());
    },
    armedIds: armedQueue.ids,
    async arm(notification) {
      await armedQueue.put(notification);
      deliverIn(0);
    },
    cancel: armedQueue.remove,
    async cancelAll() {
      await armedQueue.clear();
      for (const shown of (await (await activeWorker())?.getNotifications()) ?? []) shown.close();
    },
    onOpen: (listener) =>
      listen(taps, ["message"], (event) => {
        const path = (event as MessageEvent).data?.tappedPath;
        if (typeof path === "string") listener(path);
      }),
  };
}
