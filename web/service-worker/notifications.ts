// TypeScript's worker types cannot share a program with the DOM's, so the little that is used is named here.
interface AppWindow {
  focus(): Promise<unknown>;
  postMessage(message: unknown): void;
}

interface NotificationClick extends Event {
  notification: Notification;
  waitUntil(work: Promise<unknown>): void;
}

declare const clients: {
  matchAll(options: { type: "window"; includeUncontrolled: boolean }): Promise<AppWindow[]>;
  openWindow(url: string): Promise<unknown>;
};

async function openInApp(path: string): Promise<unknown> {
  const [lastFocused] = await clients.matchAll({ type: "window", includeUncontrolled: true });
  if (!lastFocused) return clients.openWindow(path);
  // A message and not a navigation, which would throw away a half-filled form.
  lastFocused.postMessage({ tappedPath: path });
  return lastFocused.focus();
}

self.addEventListener("notificationclick", (event) => {
  const click = event as NotificationClick;
  click.notification.close();
  click.waitUntil(openInApp(click.notification.data.path));
});

export {};
